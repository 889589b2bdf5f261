import { hasContent } from '../../../protocol/records.js';
import { isAdmin } from '../../../protocol/roster.js';
import { emptyStatus, headOf, interrupt, NO_SYNC } from '../context.js';
import { transferAll } from '../files/transfers.js';
import { restoreSteps, withRestores } from '../outbox/rescue.js';
import { carriesContent } from '../outbox/steps.js';
import { withHistory } from '../records/history.js';
import { copyOf } from '../records/view.js';
import { storedChain } from '../roster/chain.js';
import { categoryOfKind, intendedHead } from '../roster/intents.js';
import { publish } from '../state.js';
import { isConnected, pullAll } from '../sync/rounds.js';

// Steps that bring another household's records into `head`'s. They keep their ids and ancestry, so bringing them
// twice adds nothing. Custom categories come too for an admin; for anyone else, their records go where teens do not
// see them by default.
const carry = (vault, copies, from, head, member) => {
  const intents = new Set();
  const placeOf = (id) => {
    const { kind } = from.categories[id];
    if (head.categories[id]) return id;
    if (kind !== 'custom') return categoryOfKind(head, kind);
    if (!isAdmin(head, member)) return categoryOfKind(head, 'financial_legal');
    intents.add(id);

    return id;
  };

  const brought = copies
    .filter((copy) => hasContent(copy) && !copy.locked)
    .filter(
      ({ category, kind }) => kind !== 'name' || (from.categories[category].kind === 'custom' && isAdmin(head, member)),
    )
    .map((copy) => ({ ...copy, category: placeOf(copy.category), left: undefined }));

  return { intents, placeOf, steps: restoreSteps(vault, brought).map((step) => ({ ...step, carried: true })) };
};

// Fetches what only the server has of the present household, before its records are brought to another. Gives true if
// the device now has all of it. Only a failure that may pass holds up the move.
const gather = async (vault) => {
  if (!isConnected(vault)) return false;

  const succeeds = (task) =>
    task.then(
      () => true,
      (error) => {
        if (!['disk-full', 'offline'].includes(error.reason)) return false;

        vault.status.gatherProblem = error.reason;
        publish(vault);
        throw error;
      },
    );
  const pulled = await succeeds(pullAll(vault));

  return (await succeeds(transferAll(vault, { everything: true }))) && pulled;
};

/**
 * The change that makes a verified chain this device's household, in place of any other. With `bring`, the present
 * records wait in the outbox until the new household has them. Call it inside `exclusive`, and commit the result.
 */
const installation = async (vault, options) => {
  const { bring, entries, former, heads, keys = {}, member = vault.identity.member, sync } = options;
  const { receipt } = vault.meta;
  const from = intendedHead(vault.meta);
  const { lazy, roster } = storedChain(undefined, entries, heads);
  const shown = bring && from ? [...vault.names.values(), ...vault.records] : [];
  const { intents, steps } = carry(vault, await withHistory(vault, shown), from, roster.head, member);

  // Of the waiting steps, only typed content that is not in view, and so is not brought along, is still needed.
  const isKept = (step) => carriesContent(step) && (!from || (bring && !copyOf(vault, step.id)));
  const kept = new Map([...vault.queues].map(([root, queue]) => [root, queue.filter(isKept)]));

  interrupt(vault);
  vault.refusals.clear();
  vault.status = emptyStatus();

  return {
    dropped: Object.keys(headOf(vault)?.categories ?? {}),
    lazy,
    meta: {
      former: former || null,
      intents: [...intents],
      joining: null,
      keys,
      notices: [],
      receipt: receipt && { ...receipt, due: true },
      removed: null,
      roster: { ...roster, names: { ...(bring && vault.meta.roster?.names), ...roster.names } },
      sync: { ...NO_SYNC, behind: sync.enabled, ...sync },
    },
    queues: new Map([...kept, ...withRestores(kept, steps)]),
  };
};

export { carry, gather, installation };
