import { readEntries } from '../households/entries.js';
import { insist } from '../Refusal.js';

const findAccount = async (db, member) => {
  const account = await db.selectFrom('accounts').selectAll().where('member', '=', member).executeTakeFirst();
  insist(account, 'signed-out');

  return account;
};

const findJoin = (db, member) => db.selectFrom('joins').selectAll().where('member', '=', member).executeTakeFirst();

// The households whose head holds this member.
const householdsOf = async (db, member) => {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('households', 'households.id', 'memberships.household')
    .select('id')
    .where('member', '=', member)
    .where('removedBy', 'is', null)
    .where('headHash', 'is not', null)
    .orderBy('rosterLength', 'desc')
    .execute();

  return rows.map(({ id }) => id);
};

const describeAccount = async ({ db }, { member }) => {
  // An approval ends the request and sets the household at once. In this order, it never looks like a refusal.
  const request = await findJoin(db, member);
  const { email, household, name } = await findAccount(db, member);
  const [genesis] = request ? await readEntries(db, request.household, 0, 1) : [];
  const waiting = genesis && household !== request.household;

  return {
    email,
    name,
    member,
    household,
    joining: waiting ? { household: request.household, genesis, confirmed: request.proof !== null } : null,
  };
};

export { describeAccount, findAccount, findJoin, householdsOf };
