import { useAttempt, useToast } from './index';
import { TEXT } from '../../modules/strings';
import { restorePremium } from '../../store/premium';

const billingProblem = (error) => TEXT.plans.billingProblems[error.reason] ?? TEXT.common.problem(error);

// Gives a function that restores the purchases of the Billing that `choose` resolves to.
const useRestore = (choose) => {
  const attempt = useAttempt();
  const toast = useToast();

  const restore = async () => {
    const billing = await choose();

    return billing && restorePremium(billing);
  };

  return async () => {
    const { ok, value } = await attempt(restore, {
      onError: (_, error) => toast(billingProblem(error), { error: true }),
    });
    if (ok) toast(value ? TEXT.plans.restored : TEXT.plans.nothingToRestore);
  };
};

export { billingProblem, useRestore };
