import React, { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { DeviceUnlock } from './DeviceUnlock';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';
import { selectUnlockMethod } from '../../../store/lock';
import { unlockApp } from '../../../store/lockActions';
import { Button } from '../../Button';
import { Logo } from '../../Logo';
import { NewPin } from '../../NewPin';
import { PhraseForm } from '../../PhraseForm';
import { PinEntry } from '../../PinEntry';
import { Screen } from '../../Screen';
import { Text } from '../../Text';
import { View } from '../../View';
import { style } from '../Lock.style';

const leaveApp = () => {
  BackHandler.exitApp();

  return true;
};

const LockScreen = () => {
  const dispatch = useDispatch();
  const method = useSelector(selectUnlockMethod);
  const [step, setStep] = useState('unlock');

  // Android's back button would otherwise move through the screens under the lock.
  useEffect(
    () => (Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', leaveApp).remove : undefined),
    [],
  );

  useEffect(() => (method === 'device' ? Keyboard.dismiss() : undefined), [method]);

  const handleUnlock = () => dispatch(unlockApp());

  const handlePhrase = async (text) => {
    await vault.checkPhrase(text);
    if (method === 'pin') setStep('newPin');
    else handleUnlock();
  };

  if (step === 'phrase')
    return (
      <Screen title={TEXT.account.enter.title} onBack={() => setStep('unlock')}>
        <PhraseForm action={TEXT.lock.unlock} onSubmit={handlePhrase} />
      </Screen>
    );

  return (
    <Screen>
      <View gap style={style.middle}>
        <Logo />
        <Text center heading title>
          {step === 'newPin' ? TEXT.lock.pinTitle : TEXT.lock.locked}
        </Text>
        {step === 'newPin' ? (
          <NewPin />
        ) : (
          <>
            {method === 'pin' ? <PinEntry onUnlock={handleUnlock} /> : <DeviceUnlock onUnlock={handleUnlock} />}
            <Button plain small onPress={() => setStep('phrase')}>
              {TEXT.lock.forgot}
            </Button>
          </>
        )}
      </View>
    </Screen>
  );
};

export { LockScreen };
