import { useCallback, useEffect, useState } from 'react';

import { billingProblem } from '../../../components/hooks/useRestore';
import { chooseBilling } from '../../../store/premium';

const fetchOffer = async () => {
  try {
    const billing = await chooseBilling();

    return { billing, plans: await billing?.getPlans() };
  } catch (error) {
    return { problem: billingProblem(error) };
  }
};

// `offer` is undefined while it loads. Then it has `billing` and its `plans`, a `problem`, or with no store neither.
const useOffer = () => {
  const [offer, setOffer] = useState();

  const load = useCallback(async () => setOffer(await fetchOffer()), []);

  useEffect(() => {
    load();
  }, [load]);

  return { load, offer };
};

export { useOffer };
