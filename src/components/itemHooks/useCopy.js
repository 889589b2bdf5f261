import { TEXT } from '../../modules/strings';
import { copyBriefly } from '../../services/clipboard';
import { useToast } from '../hooks';

const useCopy = () => {
  const toast = useToast();

  return (text, label) =>
    copyBriefly(text).then(
      () => toast(TEXT.vault.field.copied(label)),
      () => toast(TEXT.vault.field.copyFailed, { error: true }),
    );
};

export { useCopy };
