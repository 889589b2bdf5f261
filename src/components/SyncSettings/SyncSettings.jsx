import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectSync } from '../../store';
import { selectIsShared } from '../../store/family';
import { selectSyncSummary } from '../../store/sync';
import { useBusy } from '../hooks';
import { useSyncSwitch } from '../hooks/useSyncSwitch';
import { Section } from '../Section';
import { Setting } from '../Setting';
import { Toggle } from '../Toggle';

const { settings, title } = TEXT.sync;

const SyncSettings = () => {
  const navigation = useNavigation();
  const { enabled } = useSelector(selectSync);
  const summary = useSelector(selectSyncSummary);
  const fixed = useSelector(selectIsShared) && enabled;
  const [handleChange, busy] = useBusy(useSyncSwitch());

  return (
    <Section small title={title}>
      <Toggle
        caption={fixed ? settings.shared : enabled ? settings.on : settings.off}
        disabled={fixed || busy}
        glyph={GLYPH.sync}
        label={settings.label}
        value={enabled}
        onChange={handleChange}
      />
      {enabled && (
        <Setting
          caption={summary.line}
          glyph={summary.glyph}
          title={settings.status}
          onPress={() => navigation.navigate('sync')}
        />
      )}
    </Section>
  );
};

export { SyncSettings };
