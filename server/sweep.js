import { DAY_MS } from '../protocol/limits.js';
import { recheckPurchases } from './billing/purchases.js';
import { removeLitter } from './blobs/litter.js';

const SWEEP_MS = 5 * 60 * 1000;
// An old invite is kept for a while, to be told apart from a mistyped one.
const EXPIRED_INVITE_MS = 30 * DAY_MS;

// Upkeep that any number of processes may do at once.
const sweep = async (context) => {
  const { db } = context;
  const now = context.now();

  await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('counters').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('invites')
    .where('expiresAt', '<=', now - EXPIRED_INVITE_MS)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('member', 'is', null)
    .where('signedInAt', '<=', now - DAY_MS)
    .execute();

  // What was deleted lingers in the write-ahead log.
  await context.database.emptyLog();

  const litter = await db.selectFrom('litter').select('name').where('dueAt', '<=', now).limit(1000).execute();
  await removeLitter(
    context,
    litter.map(({ name }) => name),
  );
  await recheckPurchases(context);
};

// Gives a function that stops it.
const startSweeping = (context) => {
  const run = () => sweep(context).catch(context.report);
  let running = run();
  const timer = setInterval(() => (running = running.then(run)), SWEEP_MS);

  return () => {
    clearInterval(timer);

    return running;
  };
};

export { startSweeping, sweep };
