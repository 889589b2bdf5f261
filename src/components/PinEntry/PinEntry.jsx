import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { pinWait } from '../../modules/appLock';
import { TEXT } from '../../modules/strings';
import { selectLock } from '../../store/lock';
import { tryPin } from '../../store/lockActions';
import { Button } from '../Button';
import { useBusy } from '../hooks/useBusy';
import { PinField } from '../PinField';
import { View } from '../View';

const SECOND_MS = 1000;

const PinEntry = ({ onUnlock }) => {
  const dispatch = useDispatch();
  const { kept } = useSelector(selectLock);
  const [pin, setPin] = useState('');
  const [error, setError] = useState();
  const [, setTick] = useState(0);

  const seconds = Math.ceil(pinWait(kept, Date.now()) / SECOND_MS);
  const waiting = seconds > 0;

  useEffect(() => {
    if (!waiting) return;
    setError();
    const timer = setInterval(() => setTick((tick) => tick + 1), SECOND_MS);

    return () => clearInterval(timer);
  }, [waiting]);

  const [handleSubmit] = useBusy(async () => {
    if (waiting || !pin) return;
    setError();
    if (await dispatch(tryPin(pin))) return onUnlock();

    setPin('');
    setError(TEXT.lock.wrongPin);
  });

  return (
    <View gap>
      <PinField
        autoFocus
        blurOnSubmit={false}
        error={waiting ? TEXT.lock.wait(seconds) : error}
        label={TEXT.lock.pin}
        value={pin}
        onChange={setPin}
        onSubmit={handleSubmit}
      />
      <Button accent disabled={waiting} onPress={handleSubmit}>
        {TEXT.lock.unlock}
      </Button>
    </View>
  );
};

PinEntry.propTypes = { onUnlock: PropTypes.func.isRequired };

export { PinEntry };
