import { useNavigation } from '@react-navigation/native';

import { vault } from '../../store';

const isSignedIn = () => vault.getState().account.signedIn;

// Resolves to whether there is a session, after a visit to Sign in if there was none.
const useSignedIn = () => {
  const navigation = useNavigation();

  return async (params) =>
    isSignedIn() ||
    new Promise((resolve) => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve(isSignedIn());
      });
      navigation.navigate('signIn', params);
    });
};

export { useSignedIn };
