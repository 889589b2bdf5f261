import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectCopyOf } from '../../store/sync';
import { Banner } from '../Banner';

const { notice, review } = TEXT.sync.conflict;

const ConflictNotice = ({ record }) => {
  const navigation = useNavigation();
  const id = useSelector((state) => (record.conflictOf ? record.id : selectCopyOf(state, record.id)?.id));

  return id ? (
    <Banner
      accent
      action={{ text: review, onPress: () => navigation.navigate('conflict', { id }) }}
      glyph={GLYPH.conflict}
      text={record.conflictOf ? notice.copy : notice.original}
      title={notice.title}
    />
  ) : null;
};

ConflictNotice.propTypes = { record: PropTypes.object.isRequired };

export { ConflictNotice };
