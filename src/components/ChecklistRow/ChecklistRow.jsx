import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { progressOf } from '../../modules/checklists';
import { GLYPH } from '../../modules/icons';
import { titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectCategory } from '../../store';
import { selectTicked } from '../../store/plans';
import { Row } from '../Row';

const ChecklistRow = ({ record }) => {
  const navigation = useNavigation();
  const category = useSelector((state) => selectCategory(state, record.category));
  const ticked = useSelector(selectTicked)[record.id];
  const progress = record.data && progressOf(record.data, ticked);

  return (
    <Row
      accent={progress && progress.done === progress.total}
      caption={category && TEXT.common.categoryName(category)}
      detail={progress && TEXT.plans.progress(progress)}
      glyph={progress ? GLYPH.checklist : GLYPH.lock}
      title={titleOf(record)}
      onPress={() => navigation.navigate('checklist', { id: record.id })}
    />
  );
};

ChecklistRow.propTypes = {
  record: PropTypes.object.isRequired,
};

export { ChecklistRow };
