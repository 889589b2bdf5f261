import { Linking } from 'react-native';

import { TEXT } from '../../modules/strings';
import { useToast } from '../hooks';

const useOpenLink = () => {
  const toast = useToast();

  return (link) => Linking.openURL(link).catch(() => toast(TEXT.vault.field.openFailed, { error: true }));
};

export { useOpenLink };
