import { applyPushes } from './applyPushes.js';
import { markOf, requireSeen } from './commits.js';
import { toRow } from './rows.js';
import { requireMember } from '../households/access.js';
import { changeHousehold } from '../households/change.js';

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

// Pushes that wait for the same household's lock take it together, and become one commit.
const queueFor = (context, id) => {
  const { pushQueues } = context;
  if (pushQueues.has(id)) return pushQueues.get(id);

  const queue = { pushes: [] };
  const close = () => pushQueues.get(id) === queue && pushQueues.delete(id);

  pushQueues.set(id, queue);
  queue.stored = changeHousehold(
    context,
    id,
    (change) => (close(), storePushes(context, change, queue.pushes)),
  ).finally(close);

  return queue;
};

const push = async (context, { household: id, input, member }) => {
  const operations = input.operations.map(({ exempt, writes }) => ({
    exempt,
    writes: writes.map(({ base, envelope }) => ({ base, row: toRow(id, envelope) })),
  }));
  const own = { member, operations, seen: input.seen };
  const queue = queueFor(context, id);

  queue.pushes.push(own);
  const household = await queue.stored;
  if (own.error) throw own.error;

  return { mark: markOf(household), now: context.now(), results: own.results };
};

export { push };
