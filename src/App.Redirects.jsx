import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { intent } from './screens/routes/intent';
import { watchBackButton } from './services/backButton';
import { selectSync } from './store';
import { selectLocked } from './store/lock';

const ROUTE_FOR_PROBLEM = { limit: 'paywall', 'signed-out': 'signIn' };

// The screens that open by themselves, once the navigator is ready.
const Redirects = () => {
  const navigation = useNavigation();
  const locked = useSelector(selectLocked);
  const problem = useSelector((state) => selectSync(state)?.problem);

  const open = useCallback(
    (name, params) => {
      const { routeNames, routes } = navigation.getRootState();
      if (routeNames.includes(name) && !routes.some((route) => route.name === name)) navigation.navigate(name, params);
    },
    [navigation],
  );

  useEffect(() => {
    open(intent.route?.name, intent.route?.params);
    intent.route = undefined;
  }, [open]);

  useEffect(() => open(ROUTE_FOR_PROBLEM[problem]), [open, problem]);

  useEffect(() => (locked ? undefined : watchBackButton(navigation)), [locked, navigation]);

  return null;
};

export { Redirects };
