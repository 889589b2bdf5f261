import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Row } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectHousehold } from '../../../store';

const { deleted, kinds, refused } = TEXT.sync;

const GROUPS = {
  conflicts: { glyph: GLYPH.conflict, route: 'conflict' },
  refused: { glyph: GLYPH.syncProblem, route: 'refused' },
  waiting: { glyph: GLYPH.upload },
};

const Change = ({ group, record }) => {
  const navigation = useNavigation();
  const hasHousehold = useSelector((state) => Boolean(selectHousehold(state)));

  const { glyph, route } = GROUPS[group];
  const kind = kinds[record.kind];
  const caption = record.state === 'trashed' ? deleted(kind) : kind;
  const why = hasHousehold ? refused.why(record.reason) : refused.noHousehold;

  return (
    <Row
      caption={record.reason ? why.title : caption}
      error={Boolean(record.reason)}
      glyph={glyph}
      title={titleOf(record) || kind}
      onPress={route && (() => navigation.navigate(route, { id: record.id }))}
    />
  );
};

Change.propTypes = { group: PropTypes.string.isRequired, record: PropTypes.object.isRequired };

export { Change };
