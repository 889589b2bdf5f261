import { isAdmin } from '../../protocol/roster.js';
import { prepared } from '../database/prepared.js';
import { insist, Refusal } from '../Refusal.js';

const selectHousehold = (db, { id }) => db.selectFrom('households').selectAll().where('id', '=', id);
const findHousehold = prepared(selectHousehold);

const findMembership = (db, household, member) =>
  db
    .selectFrom('memberships')
    .select('removedBy')
    .where('household', '=', household)
    .where('member', '=', member)
    .executeTakeFirst();

// A hash names one head for ever, so this cache needs no word from other processes.
const loadHead = async ({ db, heads }, household) => {
  if (!household?.headHash) return undefined;

  const { genesis, headHash: hash, id, rosterLength } = household;
  if (heads.has(hash)) return heads.get(hash);

  const row = await db
    .selectFrom('entries')
    .select('entry')
    .where('household', '=', id)
    .where('position', '=', rosterLength - 1)
    .where('hash', '=', hash)
    .executeTakeFirst();
  insist(row, 'unavailable');

  return heads.set(hash, { ...JSON.parse(JSON.parse(row.entry).body), genesis, hash }).get(hash);
};

const readHousehold = async (context, id) => {
  const [household] = await findHousehold(context.db, { id });

  return { head: await loadHead(context, household), household };
};

const requireMember = async (db, { head, household }, member) => {
  if (head?.members[member]) return;

  insist(household && (await findMembership(db, household.id, member)), 'no-household');

  throw household.marker ? new Refusal('erased', { marker: JSON.parse(household.marker) }) : new Refusal('removed');
};

const requireAdmin = (head, member) => insist(isAdmin(head, member), 'access');

const readAsMember = async (context, call) => {
  const view = await readHousehold(context, call.household);
  await requireMember(context.db, view, call.member);

  return view;
};

const memberCount = (head) => Object.keys(head?.members ?? {}).length;

export {
  findMembership,
  loadHead,
  memberCount,
  readAsMember,
  readHousehold,
  requireAdmin,
  requireMember,
  selectHousehold,
};
