import { useCallback } from 'react';

import { Confirm } from '../Confirm';
import { useDialog } from './useDialog';

const useConfirm = () => {
  const dialog = useDialog();

  return useCallback(async (props) => Boolean(await dialog(Confirm, props)), [dialog]);
};

export { useConfirm };
