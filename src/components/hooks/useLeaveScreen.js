import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

// Closes this screen after a wait, or puts the screen `name` in its place. Meanwhile it may have been left or covered,
// and with no target the stack would close whatever is on top instead.
const useLeaveScreen = () => {
  const navigation = useNavigation();
  const { key } = useRoute();

  return useCallback(
    (name, params) => {
      const { key: target, routes } = navigation.getState();
      const action = name ? StackActions.replace(name, params) : CommonActions.goBack();
      if (routes.some((route) => route.key === key)) navigation.dispatch({ ...action, target });
    },
    [key, navigation],
  );
};

export { useLeaveScreen };
