import { useDialog } from './useDialog';
import { useToast } from './useToast';
import { TEXT } from '../../modules/strings';
import { NewPinSheet } from '../NewPin';

const useNewPin = () => {
  const dialog = useDialog();
  const toast = useToast();

  return async () => {
    const done = Boolean(await dialog(NewPinSheet));
    if (done) toast(TEXT.lock.pinSet);

    return done;
  };
};

export { useNewPin };
