import { applyPushes } from './applyPushes.js';
import { markOf, requireSeen } from './commits.js';
import { toRow } from './rows.js';
import { requireMember } from '../households/access.js';
import { changeHousehold } from '../households/change.js';

// A queue that has waited this long may be on a dead connection, so later pushes start another.
const GATHER_MS = 100;

// A push that is refused keeps its `error`, and holds up no other.
const storePushes = async (context, change, pushes) => {
  for (const push of pushes) {
    try {
      await requireMember(change.db, change, push.member);
      await requireSeen(change.db, change.household, push.seen);
    } catch (error) {
      push.error = error;
    }
  }

  const admitted = pushes.filter(({ error }) => !error);
  if (admitted.length > 0) await applyPushes(context, change, admitted);

  return change.household;
};

// Pushes that wait for the same household's lock under the same `key` take it together, and become one commit.
const queueFor = (context, id, key) => {
  const { now, pushQueues } = context;
  const open = pushQueues.get(key);
  if (open && Math.abs(now() - open.since) < GATHER_MS) return open;

  const queue = { pushes: [], since: now() };
  const close = () => pushQueues.get(key) === queue && pushQueues.delete(key);
  const store = (change) => {
    close();

    return storePushes(context, change, queue.pushes);
  };

  pushQueues.set(key, queue);
  queue.stored = changeHousehold(context, id, store).finally(close);

  return queue;
};

const hasAttachment = ({ writes }) => writes.some(({ row }) => row.kind === 'attachment');

const push = async (context, { household: id, input, member }) => {
  const operations = input.operations.map(({ exempt, writes }) => ({
    exempt,
    writes: writes.map(({ base, envelope }) => ({ base, row: toRow(id, envelope) })),
  }));
  const own = { member, operations, seen: input.seen };
  // A push that may free a file goes alone, since its answer waits for the file store.
  const queue = queueFor(context, id, operations.some(hasAttachment) ? own : id);

  queue.pushes.push(own);
  const household = await queue.stored;
  if (own.error) throw own.error;

  return { mark: markOf(household), now: context.now(), results: own.results };
};

export { push };
