import { CommonActions, useNavigation } from '@react-navigation/native';

import { useAttempt, useToast } from '../../../components';

// Runs the command that settles a conflict, and leaves. A screen below that showed the copy shows `survivor` instead.
const useSettle = (copy) => {
  const attempt = useAttempt();
  const navigation = useNavigation();
  const toast = useToast();

  return async (command, { message, survivor }) => {
    if (!(await attempt(command)).ok) return;

    toast(message);
    if (!navigation.isFocused()) return;

    navigation.dispatch((state) => {
      const routes = state.routes.slice(0, -1).flatMap((route) => {
        if (route.params?.id !== copy.id || survivor === copy.id) return route;

        return survivor ? { name: route.name, params: { id: survivor } } : [];
      });

      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  };
};

export { useSettle };
