import { LIMITS } from '../../protocol/limits.js';
import { insist } from '../Refusal.js';

// What an entry claims, before it is checked. Empty for a body that is not JSON.
const claimsOf = ({ body }) => {
  try {
    return JSON.parse(body) ?? {};
  } catch {
    return {};
  }
};

const readEntries = async (db, household, from, to) => {
  if (from >= to) return [];

  const rows = await db
    .selectFrom('entries')
    .select('entry')
    .where('household', '=', household)
    .where('position', '>=', from)
    .where('position', '<', to)
    .orderBy('position')
    .execute();

  return rows.map(({ entry }) => JSON.parse(entry));
};

const admit = (db, household, member) =>
  db
    .insertInto('memberships')
    .values({ household, member })
    .onConflict((conflict) => conflict.columns(['household', 'member']).doUpdateSet({ removedBy: null }))
    .execute();

const dismiss = async (db, household, member, removedBy) => {
  const own = (where) => where.and({ household, member });

  await db.updateTable('memberships').set({ removedBy }).where(own).execute();
  await db.updateTable('accounts').set({ household: null }).where(own).execute();
};

const absentFrom = (head, other) => Object.keys(other?.members ?? {}).filter((member) => !head?.members[member]);

// Stores an entry that passed checkEntry, where `after` is the head that it makes.
const storeEntry = async (change, entry, after) => {
  const { db, head: before, household } = change;
  const text = JSON.stringify(entry);

  household.rosterBytes += text.length;
  // A device must be able to upload the whole chain again in one request.
  insist(household.rosterBytes <= LIMITS.requestBytes, 'storage');

  await db
    .insertInto('entries')
    .values({ entry: text, hash: after.hash, household: household.id, position: after.index })
    .execute();
  for (const member of absentFrom(before, after)) await admit(db, household.id, member);
  for (const member of absentFrom(after, before)) await dismiss(db, household.id, member, after.index);

  Object.assign(household, { headHash: after.hash, rosterLength: after.index + 1 });
  change.head = after;
  change.nextSeq();
};

export { absentFrom, claimsOf, readEntries, storeEntry };
