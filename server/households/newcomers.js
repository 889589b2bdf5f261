import { absentFrom } from './entries.js';

const sharesHousehold = async (db, member) =>
  Boolean(
    await db
      .selectFrom('accounts')
      .innerJoin('memberships', 'memberships.household', 'accounts.household')
      .select('memberships.member')
      .where('accounts.member', '=', member)
      .where('memberships.member', '!=', member)
      .where('removedBy', 'is', null)
      .limit(1)
      .executeTakeFirst(),
  );

const setHousehold = (db, member, household) =>
  db.updateTable('accounts').set({ household }).where('member', '=', member).execute();

const dropJoin = async (db, household, member) => {
  const { numDeletedRows } = await db
    .deleteFrom('joins')
    .where((where) => where.and({ household, member }))
    .executeTakeFirst();

  return numDeletedRows > 0;
};

// A proof of joining never expires, so an old one must not pull someone out of the family that they have since joined.
const welcomeNewcomers = async ({ db, head, household }, before) => {
  for (const member of absentFrom(before, head)) {
    const asked = await dropJoin(db, household.id, member);

    if (asked || !(await sharesHousehold(db, member))) await setHousehold(db, member, household.id);
  }
};

export { dropJoin, setHousehold, sharesHousehold, welcomeNewcomers };
