import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirm } from './useConfirm';
import { TEXT } from '../../modules/strings';
import { warnBeforeUnload } from '../../services/unload';

// Asks before a changed form is left. The function that it returns lets the next departure through, after a save.
const useLeaveGuard = (dirty, { onDiscard } = {}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  useEffect(() => (dirty ? warnBeforeUnload() : undefined), [dirty]);

  usePreventRemove(Boolean(dirty), async ({ data }) => {
    if (!released.current) {
      if (!(await confirm({ ...TEXT.common.leave, action: TEXT.common.discard, danger: true }))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
};

export { useLeaveGuard };
