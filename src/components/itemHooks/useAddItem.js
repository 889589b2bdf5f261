import { useNavigation } from '@react-navigation/native';

import { failure } from '../../modules/failure';
import { vault } from '../../store';
import { useAttempt } from '../hooks';

// Meets the plan's limit before anything is typed, and goes on to the form after a purchase.
const useAddItem = () => {
  const navigation = useNavigation();
  const attempt = useAttempt();

  const checkRoom = () => {
    const { limits, totals } = vault.getState().plan;
    if (totals.items >= limits.items) throw failure('limit', { total: 'items' });
  };

  return async (params) => {
    const { ok } = await attempt(checkRoom);
    if (ok) navigation.navigate(params.template ? 'editItem' : 'pickTemplate', params);
  };
};

export { useAddItem };
