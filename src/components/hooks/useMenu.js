import { useCallback } from 'react';

import { Menu } from '../Menu';
import { useDialog } from './useDialog';

const useMenu = () => {
  const dialog = useDialog();

  return useCallback(
    async (props) => {
      const option = await dialog(Menu, props);
      option?.onPress?.();

      return option?.value;
    },
    [dialog],
  );
};

export { useMenu };
