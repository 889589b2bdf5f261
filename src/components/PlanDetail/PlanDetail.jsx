import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectRecord } from '../../store';
import { selectMayEdit } from '../../store/plans';
import { Empty } from '../Empty';
import { useDeletePlan } from '../hooks/useDeletePlan';
import { useLeaveScreen } from '../hooks/useLeaveScreen';
import { RefusedNotice } from '../RefusedNotice';
import { Screen } from '../Screen';

// Draws `view` for a record that is there and opens, and hands it the header that every such detail shares.
const PlanDetail = ({ editor, id, view: Detail }) => {
  const deletePlan = useDeletePlan();
  const leave = useLeaveScreen();
  const navigation = useNavigation();
  const record = useSelector((state) => selectRecord(state, id));
  const mayEdit = useSelector((state) => selectMayEdit(state, record));

  if (record?.state !== 'live' || record.locked) {
    return (
      <Screen>
        {record?.locked ? (
          <Empty glyph={GLYPH.lock} title={TEXT.common.locked} />
        ) : (
          <Empty glyph={GLYPH.trash} text={TEXT.plans.goneText} title={TEXT.plans.gone} />
        )}
        <RefusedNotice id={id} />
      </Screen>
    );
  }

  const handleDelete = async () => {
    if (await deletePlan(record)) leave();
  };

  const actions = [
    { glyph: GLYPH.trash, label: TEXT.common.delete, onPress: handleDelete },
    { glyph: GLYPH.edit, label: TEXT.common.edit, solid: true, onPress: () => navigation.navigate(editor, { id }) },
  ];

  return (
    <Detail header={{ actions: mayEdit ? actions : [], title: titleOf(record) }} mayEdit={mayEdit} record={record} />
  );
};

PlanDetail.propTypes = {
  editor: PropTypes.string.isRequired,
  id: PropTypes.string.isRequired,
  view: PropTypes.elementType.isRequired,
};

export { PlanDetail };
