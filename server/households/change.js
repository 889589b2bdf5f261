import { SqliteAdapter } from 'kysely';

import { loadHead, requireMember, selectHousehold } from './access.js';
import { removeLitter } from '../blobs/litter.js';
import { prepared } from '../database/prepared.js';
import { randomTag } from '../secrets.js';

// The changing columns of a household that holds nothing.
const EMPTY = {
  attachments: 0,
  bytes: 0,
  grantsMissing: 0,
  headHash: null,
  items: 0,
  marker: null,
  premiumUntil: null,
  rosterBytes: 0,
  rosterLength: 0,
};
const COLUMNS = [...Object.keys(EMPTY), 'grantedUntil', 'seq', 'tag'];

const saveHousehold = prepared((db, values) =>
  db
    .updateTable('households')
    .set(Object.fromEntries(COLUMNS.map((column) => [column, values[column]])))
    .where('id', '=', values.id),
);

const saveCommit = prepared((db, { id, seq, tag }) => db.insertInto('commits').values({ household: id, seq, tag }));

// A device that is further behind than this is told `reset`, and compares its records afresh.
const REMEMBERED = 100000;

const forgetOldCommits = (db, { id, seq }) =>
  db
    .deleteFrom('commits')
    .where('household', '=', id)
    .where('seq', '<', seq - REMEMBERED)
    .execute();

// In SQLite a write transaction already locks the whole file.
const forUpdate = (db, query) => (db.getExecutor().adapter instanceof SqliteAdapter ? query : query.forUpdate());

const lockHousehold = prepared((db, values) => forUpdate(db, selectHousehold(db, values)));

const runLocked = async ({ database, heads }, db, id, job) => {
  const [household] = await lockHousehold(db, { id });
  const before = household?.seq;
  const head = await loadHead({ db, heads }, household);
  const change = { db, head, household, litter: [], nextSeq: () => ++household.seq };

  const result = await job(change);
  const committed = household?.seq !== before;

  if (committed) {
    household.tag = randomTag();
    await saveHousehold(db, household);
    await saveCommit(db, household);
    if (Math.floor(household.seq / REMEMBERED) > Math.floor(before / REMEMBERED)) await forgetOldCommits(db, household);
    await database.announce(db, id);
  }

  return { committed, litter: change.litter, result };
};

// Runs `job` in a transaction that holds the household's row, so its numbers become visible in the order they were
// taken. What the job sets on `change.household` is saved if it took a number. `prepare` runs before the lock.
const changeHousehold = async (context, id, job, prepare) => {
  const { committed, litter, result } = await context.database.transact(async (db) => {
    await prepare?.(db);

    return runLocked(context, db, id, job);
  });

  if (committed) context.wakeups.wake(id);
  await removeLitter(context, litter);

  return result;
};

const changeAsMember = (context, call, job) =>
  changeHousehold(context, call.household, async (change) => {
    await requireMember(change.db, change, call.member);

    return job(change);
  });

export { changeAsMember, changeHousehold, EMPTY };
