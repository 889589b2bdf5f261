import { settlePremium } from './premium.js';
import { DAY_MS } from '../../protocol/limits.js';
import { findAccount } from '../accounts/account.js';
import { findMembership, readAsMember } from '../households/access.js';
import { changeAsMember, changeHousehold } from '../households/change.js';
import { insist } from '../Refusal.js';
import { fingerprint } from '../secrets.js';

const HOUR_MS = DAY_MS / 24;
// Both stores keep trying a failed payment for up to 60 days.
const RETRY_MS = 60 * DAY_MS;

// Daily for refunds, and hourly from just before the paid time ends, for renewals.
const nextCheck = (paidUntil, now) => {
  if (now > paidUntil + RETRY_MS) return null;
  if (now > paidUntil + DAY_MS) return now + DAY_MS;

  return Math.max(now + HOUR_MS, Math.min(now + DAY_MS, paidUntil - HOUR_MS));
};

// A purchase follows whoever holds its receipt out of a household that they have been in, and into their present one.
// Gives the household that loses it, if there is one.
const claimPurchase = async (db, id, { household, member }) => {
  const earlier = await db.selectFrom('purchases').select('household').where('id', '=', id).executeTakeFirst();
  if (!earlier || earlier.household === household) return undefined;

  insist(await findMembership(db, earlier.household, member), 'receipt-used');
  insist((await findAccount(db, member)).household === household, 'receipt-used');
  await db
    .updateTable('purchases')
    .set({ household })
    .where((where) => where.and({ ...earlier, id }))
    .execute();

  return earlier.household;
};

const verifyPurchase = async (context, call) => {
  const receipt = call.input;
  const store = context.stores[receipt.store];
  await readAsMember(context, call);
  insist(store, 'bad-receipt', { message: 'This server does not take purchases from that store.' });

  const now = context.now();
  const { paidUntil, reference, replaces } = await store.verify(receipt, { household: call.household, now });
  const status = { checkAt: store.recheck ? nextCheck(paidUntil, now) : null, paidUntil };
  const losers = new Set();

  const answer = await changeAsMember(context, call, async (change) => {
    const { db, household } = change;
    // A change of plan on Google Play has a new token, and is still the same subscription.
    for (const token of [replaces, reference].filter(Boolean)) {
      losers.add(await claimPurchase(db, fingerprint(receipt.store, token), call));
    }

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
  for (const id of losers) if (id) await changeHousehold(context, id, settlePremium);

  return answer;
};

const recheck = async (context, { checkAt, household, id, paidUntil: known, reference, store }) => {
  const now = context.now();
  const update = (db, fields) => db.updateTable('purchases').set(fields).where('id', '=', id);

  // Moving the time first claims the check among processes, and spaces out the tries while a store is down.
  const claim = update(context.db, { checkAt: nextCheck(known, now) }).where('checkAt', '=', checkAt);
  if (!(await claim.executeTakeFirst()).numUpdatedRows || !context.stores[store]) return;

  const paidUntil = await context.stores[store].recheck(reference, now);

  await changeHousehold(context, household, async (change) => {
    await update(change.db, { checkAt: nextCheck(paidUntil, now), paidUntil }).execute();
    await settlePremium(change);
  });
};

const recheckPurchases = async (context) => {
  const due = await context.db
    .selectFrom('purchases')
    .selectAll()
    .where('checkAt', '<=', context.now())
    .orderBy('checkAt')
    .limit(100)
    .execute();

  for (const purchase of due) await recheck(context, purchase).catch(context.report);
};

export { recheckPurchases, verifyPurchase };
