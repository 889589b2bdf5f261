import React from 'react';
import { useSelector } from 'react-redux';

import { Change } from './components/Change';
import { Notices } from './components/Notices';
import { Problem } from './components/Problem';
import { Summary } from './components/Summary';
import { Button, ListScreen, useAttempt } from '../../components';
import { useSignedIn } from '../../components/hooks/useSignedIn';
import { useSyncSwitch } from '../../components/hooks/useSyncSwitch';
import { Rotation } from '../../components/Rotation';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectHousehold, selectSync, vault } from '../../store';
import { selectConflicts, selectWaiting } from '../../store/sync';

const Sync = () => {
  const attempt = useAttempt();
  const signedIn = useSignedIn();
  const switchSync = useSyncSwitch();
  const hasHousehold = Boolean(useSelector(selectHousehold));
  const { enabled, problem, refused } = useSelector(selectSync);
  const conflicts = useSelector(selectConflicts);
  const waiting = useSelector(selectWaiting);

  const sections = Object.entries({ refused, conflicts, waiting })
    .filter(([, data]) => data.length > 0)
    .map(([key, data]) => ({ data, key, title: TEXT.sync.sections[key] }));

  const handleSync = async () => {
    if (!(await signedIn())) return;

    // Waking ends any back-off, so that live updates resume as well.
    vault.wake();
    await attempt(() => vault.syncNow());
  };

  return (
    <ListScreen
      footer={
        hasHousehold && (
          <Button accent glyph={GLYPH.sync} onPress={enabled ? handleSync : () => switchSync(true)}>
            {enabled ? TEXT.sync.now : TEXT.sync.turnOn}
          </Button>
        )
      }
      renderItem={({ item, section }) => <Change group={section.key} record={item} />}
      sections={sections}
      title={TEXT.sync.title}
    >
      {hasHousehold && <Summary />}
      {problem && <Problem key={problem} reason={problem} />}
      <Rotation />
      <Notices />
    </ListScreen>
  );
};

export { Sync };
