import { setImmediate } from 'node:timers/promises';

import { findMembership, requireMember } from './access.js';
import { changeHousehold, EMPTY } from './change.js';
import { claimsOf, storeEntry } from './entries.js';
import { settleGrants } from './grants.js';
import { setHousehold, welcomeNewcomers } from './newcomers.js';
import { checkEntry } from '../../protocol/checkEntry.js';
import { hashOf, storedHead } from '../../protocol/roster.js';
import { id as idSchema } from '../../protocol/schemas.js';
import { findAccount } from '../accounts/account.js';
import { insist } from '../Refusal.js';

// Checks the entries that the server lacks, outside the lock and one per turn, since a long chain takes seconds.
const checkChain = async (db, household, entries) => {
  const stored = await db
    .selectFrom('entries')
    .select('hash')
    .where('household', '=', household)
    .orderBy('position')
    .execute();
  const shared = entries.slice(0, stored.length);
  insist(
    shared.every((entry, position) => hashOf(entry) === stored[position].hash),
    'fork',
  );

  let last = shared.length ? storedHead(shared) : undefined;
  const added = [];

  for (const entry of entries.slice(shared.length)) {
    last = checkEntry(last, entry);
    added.push([entry, last]);
    await setImmediate();
  }

  return { added, base: stored.at(-1)?.hash ?? null, last };
};

const storeChain = async (change, { input: { grants, replace, revive }, member }, { added, last }) => {
  const { db, head: before, household } = change;

  if (household.marker) {
    if (!revive || !(await findMembership(db, household.id, member))) await requireMember(db, change, member);
    await db.deleteFrom('memberships').where('household', '=', household.id).execute();
    household.marker = null;
  }
  insist(household.genesis === last.genesis, 'fork');

  const current = (await findAccount(db, member)).household;
  insist(replace || !current || current === household.id, 'other-household');

  for (const [entry, after] of added) await storeEntry(change, entry, after);
  if (!change.head.members[member]) return;

  await welcomeNewcomers(change, before);
  await setHousehold(db, member, household.id);
  await settleGrants(change, grants);
};

const uploadHousehold = async (context, call) => {
  const { entries } = call.input;
  const { data: id } = idSchema.safeParse(claimsOf(entries[0]).household);
  insist(id, 'bad-entry', { message: 'The first entry names no household.' });

  const chain = await checkChain(context.db, id, entries);
  insist(chain.last.members[call.member], 'no-household');

  const create = (db) =>
    db
      .insertInto('households')
      .values({ ...EMPTY, genesis: chain.last.genesis, id, seq: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  const store = async (change) => {
    const overtaken = change.household.headHash !== chain.base;
    if (!overtaken) await storeChain(change, call, chain);

    return overtaken;
  };

  if (await changeHousehold(context, id, store, create)) await uploadHousehold(context, call);
};

export { uploadHousehold };
