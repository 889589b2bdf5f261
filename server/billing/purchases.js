import { settlePremium } from './premium.js';
import { DAY_MS } from '../../protocol/limits.js';
import { readAsMember } from '../households/access.js';
import { changeAsMember } from '../households/change.js';
import { insist } from '../Refusal.js';
import { fingerprint } from '../secrets.js';

const HOUR_MS = DAY_MS / 24;
// Both stores keep trying a failed payment for up to 60 days.
const RETRY_MS = 60 * DAY_MS;

// Daily for refunds, and hourly from just before the paid time ends, so that a renewal leaves no gap.
const nextCheck = (paidUntil, now) => {
  if (now > paidUntil + RETRY_MS) return null;
  if (now > paidUntil + DAY_MS) return now + DAY_MS;

  return Math.max(now + HOUR_MS, Math.min(now + DAY_MS, paidUntil - HOUR_MS));
};

const verifyPurchase = async (context, call) => {
  const receipt = call.input;
  const store = context.stores[receipt.store];
  await readAsMember(context, call);
  insist(store, 'bad-receipt', { message: 'This server does not take purchases from that store.' });

  const now = context.now();
  const { paidUntil, reference } = await store.verify(receipt, { household: call.household, now });
  const status = { checkAt: store.recheck ? nextCheck(paidUntil, now) : null, paidUntil };

  return changeAsMember(context, call, async (change) => {
    const { db, household } = change;
    const bound = await db
      .insertInto('purchases')
      .values({
        ...status,
        household: household.id,
        id: fingerprint(receipt.store, reference),
        reference,
        store: receipt.store,
      })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(status).where('purchases.household', '=', household.id),
      )
      .returning('id')
      .executeTakeFirst();
    insist(bound, 'receipt-used');
    await settlePremium(change);

    return { premiumUntil: household.premiumUntil };
  });
};

export { verifyPurchase };
