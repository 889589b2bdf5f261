import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useConfirm } from './useConfirm';
import { TEXT } from '../../modules/strings';
import { warnBeforeUnload } from '../../services/unload';

// Asks before a changed form is left. The function that it returns lets the next departure through, after a save.
// While `saving`, it stays without asking: the save closes it, or shows why it failed.
const useLeaveGuard = (dirty, { drafted, question = TEXT.common.leave, saving, onDiscard } = {}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  useEffect(() => (dirty ? warnBeforeUnload({ drafted }) : undefined), [dirty, drafted]);

  usePreventRemove(Boolean(dirty), async ({ data }) => {
    if (!released.current) {
      if (saving || !(await confirm({ action: TEXT.common.discard, danger: true, ...question }))) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
};

export { useLeaveGuard };
