import { changeHousehold } from '../households/change.js';

// Premium lasts until the latest of the owner's grant and the household's purchases.
const settlePremium = async ({ db, household, nextSeq }) => {
  const purchases = await db
    .selectFrom('purchases')
    .select('paidUntil')
    .where('household', '=', household.id)
    .execute();
  const until = Math.max(household.grantedUntil ?? 0, ...purchases.map(({ paidUntil }) => paidUntil)) || null;

  if (until !== household.premiumUntil) nextSeq();
  household.premiumUntil = until;
};

const grantPremium = (context, id, until) =>
  changeHousehold(context, id, (change) => {
    if (!change.household) throw new Error(`There is no household ${id}.`);

    change.household.grantedUntil = until;
    change.nextSeq();

    return settlePremium(change);
  });

export { grantPremium, settlePremium };
