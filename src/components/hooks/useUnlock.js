import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { useDialog } from './useDialog';
import { TEXT } from '../../modules/strings';
import { askDevice } from '../../services/lock';
import { selectUnlockMethod } from '../../store/lock';
import { PinSheet } from '../PinEntry';

// Resolves true after a fresh unlock, or at once on a device that has neither a screen lock nor a PIN.
const useUnlock = () => {
  const dialog = useDialog();
  const store = useStore();

  return useCallback(async () => {
    const method = selectUnlockMethod(store.getState());
    if (method === 'pin') return Boolean(await dialog(PinSheet));

    return method === 'none' || askDevice(TEXT.lock.prompt);
  }, [dialog, store]);
};

export { useUnlock };
