import { useAttempt, useToast } from './index';
import { vault } from '../../store';

// Saves `changes`, then shows `message` with a way to save `reverse`. Resolves to whether they were saved.
const useUndoable = () => {
  const attempt = useAttempt();
  const toast = useToast();

  return async ({ changes, message, reverse }) => {
    const { ok } = await attempt(() => vault.apply(changes));
    if (ok) toast(message, { undo: () => attempt(() => vault.apply(reverse)) });

    return ok;
  };
};

export { useUndoable };
