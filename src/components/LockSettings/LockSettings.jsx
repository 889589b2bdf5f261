import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { LOCK_MINUTES } from '../../modules/appLock';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectAccount } from '../../store';
import { selectLock, selectLockOn, selectUnlockMethod } from '../../store/lock';
import { keepLock, lockApp, setLockOn } from '../../store/lockActions';
import { Choice } from '../Choice';
import { useAttempt } from '../hooks/useAttempt';
import { useNewPin } from '../hooks/useNewPin';
import { useUnlock } from '../hooks/useUnlock';
import { Section } from '../Section';
import { Setting } from '../Setting';
import { Toggle } from '../Toggle';

const OPTIONS = LOCK_MINUTES.map((value) => ({ text: TEXT.lock.minutes(value), value }));

const LockSettings = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const newPin = useNewPin();
  const unlock = useUnlock();
  const { phraseConfirmed } = useSelector(selectAccount);
  const { kept } = useSelector(selectLock);
  const method = useSelector(selectUnlockMethod);
  const on = useSelector(selectLockOn);

  const handleToggle = async (enabled) => {
    if (method === 'none') return newPin();
    if (enabled || (await unlock())) await attempt(() => dispatch(setLockOn(enabled)));
  };

  const handleChangePin = async () => (await unlock()) && newPin();

  return (
    <Section small title={TEXT.lock.section}>
      <Toggle
        caption={method === 'device' ? TEXT.lock.deviceCaption : TEXT.lock.pinCaption}
        glyph={GLYPH.lock}
        label={TEXT.lock.title}
        value={on}
        onChange={handleToggle}
      />
      {on && (
        <Choice
          label={TEXT.lock.after}
          options={OPTIONS}
          value={kept.minutes}
          onChange={(minutes) => attempt(() => dispatch(keepLock({ minutes })))}
        />
      )}
      {method === 'pin' && <Setting glyph={GLYPH.passcode} title={TEXT.lock.changePin} onPress={handleChangePin} />}
      {on && <Setting glyph={GLYPH.timer} title={TEXT.lock.lockNow} onPress={() => dispatch(lockApp())} />}
      <Setting
        caption={TEXT.account.settings[phraseConfirmed ? 'phraseCaption' : 'phraseUnconfirmed']}
        glyph={GLYPH.phrase}
        title={TEXT.account.settings.phrase}
        onPress={() => navigation.navigate('phrase')}
      />
    </Section>
  );
};

export { LockSettings };
