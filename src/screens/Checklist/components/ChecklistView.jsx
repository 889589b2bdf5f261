import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Button, Checkbox, ListScreen, Progress, Text, useAttempt, View } from '../../../components';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { useUndoable } from '../../../components/hooks/useUndoable';
import { progressOf, resetChanges, tickChange } from '../../../modules/checklists';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';
import { selectTicked } from '../../../store/plans';

const ChecklistView = ({ header, record }) => {
  const attempt = useAttempt();
  const ticked = useSelector(selectTicked)[record.id];
  const undoable = useUndoable();
  const progress = progressOf(record.data, ticked);

  const handleReset = () => {
    const changes = resetChanges(record, ticked);

    return undoable({
      changes,
      message: TEXT.plans.resetDone,
      reverse: changes.map((tick) => ({ ...tick, done: true })),
    });
  };

  const renderEntry = ({ item }) => (
    <Checkbox
      strike
      label={item.text}
      value={Boolean(ticked?.has(item.id))}
      onChange={(done) => attempt(() => vault.apply([tickChange(record.id, item.id, done)]))}
    />
  );

  return (
    <ListScreen {...header} data={record.data.entries} renderItem={renderEntry}>
      <ConflictNotice record={record} />
      <View row spaceBetween>
        <Text bold subtitle>
          {TEXT.plans.progress(progress)}
        </Text>
        <Button outlined small disabled={!progress.done} glyph={GLYPH.reset} onPress={handleReset}>
          {TEXT.plans.resetAll}
        </Button>
      </View>
      <Progress label={TEXT.plans.progressLabel(progress)} value={progress.done / progress.total} />
    </ListScreen>
  );
};

ChecklistView.propTypes = {
  header: PropTypes.object.isRequired,
  record: PropTypes.object.isRequired,
};

export { ChecklistView };
