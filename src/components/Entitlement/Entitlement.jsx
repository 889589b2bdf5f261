import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectSync } from '../../store';
import { refreshPremium } from '../../store/premium';
import { useReturns } from '../hooks/useReturns';

const Entitlement = () => {
  const syncing = useSelector((state) => selectSync(state).enabled);
  const returns = useReturns();

  useEffect(() => {
    // Out of reach of the store or the server, the plan stays as it is until the next return.
    refreshPremium().catch(() => {});
  }, [returns, syncing]);

  return null;
};

export { Entitlement };
