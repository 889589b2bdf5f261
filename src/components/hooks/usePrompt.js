import { useCallback } from 'react';

import { Prompt } from '../Prompt';
import { useDialog } from './useDialog';

const usePrompt = () => {
  const dialog = useDialog();

  return useCallback((props) => dialog(Prompt, props), [dialog]);
};

export { usePrompt };
