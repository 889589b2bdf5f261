import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Comparison } from './components/Comparison';
import { Orphan } from './components/Orphan';
import { Empty, Screen } from '../../components';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectRecord } from '../../store';
import { selectMayEdit } from '../../store/plans';

const { conflict } = TEXT.sync;

const isOpen = (record) => record?.state === 'live' && !record.locked;

const Conflict = ({ route }) => {
  const copy = useSelector((state) => selectRecord(state, route.params.id));
  const original = useSelector((state) => selectRecord(state, copy?.conflictOf));
  const mayEdit = useSelector((state) => selectMayEdit(state, copy));

  if (!isOpen(copy) || !copy.conflictOf)
    return (
      <Screen>
        <Empty glyph={GLYPH.done} text={conflict.settledText} title={conflict.settled} />
      </Screen>
    );

  // A choice is about the values that were on screen, so a further edit to either version clears the choices.
  return isOpen(original) ? (
    <Comparison copy={copy} key={`${original.at} ${copy.at}`} mayEdit={mayEdit} original={original} />
  ) : (
    <Orphan copy={copy} mayEdit={mayEdit} />
  );
};

Conflict.propTypes = { route: PropTypes.object.isRequired };

export { Conflict };
