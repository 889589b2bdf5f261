import { dequal } from 'dequal';

import { queuesOf, tickId } from './steps.js';
import { toBytes } from '../../../protocol/bytes.js';
import { COUNTED, LIMITS } from '../../../protocol/limits.js';
import { mayWrite, PARENT_KIND } from '../../../protocol/records.js';
import { newId } from '../context.js';
import { planOf } from '../plan.js';
import { copyOf } from '../records/view.js';
import { intendedHead } from '../roster/intents.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// Values are compared with what comes back from storage, so they go through JSON first.
const plain = (value) => JSON.parse(JSON.stringify(value));

// Finds a record's conflict copies, with at most one pass over the vault however many records are asked about.
const copyFinder = ({ records }) => {
  let copies;

  return (id) => (copies ??= records.filter(({ conflictOf }) => conflictOf)).filter((copy) => copy.conflictOf === id);
};

const familyIds = (vault, root) => [
  ...(vault.children.get(root) ?? []),
  ...(vault.folds.get(root)?.shown.keys() ?? []),
];

// When each itinerary entry of a trip was last written.
const entriesOf = (vault, root) =>
  Object.fromEntries(
    familyIds(vault, root)
      .map((id) => copyOf(vault, id))
      .filter((copy) => copy?.kind === 'entry')
      .map(({ at, id }) => [id, at]),
  );

// An item keeps 20 earlier versions in its envelope, so it has less room than the other kinds.
const checkSize = ({ data, kind, set }, current) => {
  const bytes = toBytes(JSON.stringify(data ?? { ...current?.data, ...set })).length;
  if (bytes > LIMITS.dataBytes * (kind === 'item' ? 1 : 2)) throw new VaultError('too-large');
};

const checkPlan = (vault, steps) => {
  const { limits, totals } = planOf(vault);

  for (const [kind, total] of Object.entries(COUNTED)) {
    const added = steps.filter((step) => step.type === 'create' && step.kind === kind && !step.exempt).length;
    if (added > 0 && totals[total] + added > limits[total]) throw new VaultError('limit', { total });
  }
};

// Adds the changes that one change implies.
const expand = (vault, change, copiesOf) => {
  const current = copyOf(vault, change.id);

  if (change.type === 'move') return [change, ...copiesOf(change.id).map(({ id }) => ({ ...change, id }))];
  if (change.type === 'untrash' && copyOf(vault, current?.parent)?.state === 'trashed') {
    return [{ id: current.parent, type: 'untrash' }, change];
  }
  if (change.type === 'tick') {
    const { done, entry, parent } = change;

    return [{ data: { done, entry }, id: tickId(parent, entry), kind: 'tick', parent, type: 'tick' }];
  }
  if (change.type === 'edit' && !dequal(current?.data, change.base)) {
    // The editor was opened on a version that has since become a conflict copy.
    const copy = copiesOf(change.id).find(({ data }) => dequal(data, change.base));
    if (copy) return [{ ...change, id: copy.id }];
  }

  return [change];
};

// `made` holds the records that earlier changes of the same list create.
const describe = (vault, head, change, made) => {
  const known = (id) => made.get(id) ?? copyOf(vault, id) ?? vault.held.get(id)?.[0];
  const isNew = change.type === 'create' || change.type === 'tick';
  const current = isNew ? { ...change, parent: change.parent ?? null } : known(change.id);
  // What was typed is kept even if its record went out of sight while the editor was open.
  if (!current && change.type === 'edit') return { kind: 'item', ...change, parent: null };

  const parent = current?.parent && known(current.parent);
  if (!current || (isNew && parent?.kind !== PARENT_KIND[current.kind])) throw new VaultError('not-found');

  const { kind, state = 'live' } = current;
  const categories = [parent?.category ?? current.category, ...(change.type === 'move' ? [change.category] : [])];
  if (!categories.every((category) => mayWrite(head, vault.identity.member, { category, kind, state: 'live' }))) {
    throw new VaultError('access');
  }
  if (change.data || change.set) checkSize({ ...change, kind }, current);
  if (isNew) made.set(change.id, current);

  const step = { ...change, kind, parent: current.parent };
  if (change.type === 'move') step.from = current.category;
  if (change.data && parent && kind !== 'tick') step.parentData = parent.data;

  return change.type === 'trash' || change.type === 'purge'
    ? {
        ...step,
        base: current.data,
        children: [...familyIds(vault, change.id), ...made.keys()],
        entries: entriesOf(vault, change.id),
        // A purge is for the Trash unless it says otherwise, so it spares what someone has restored meanwhile.
        state: change.state ?? (change.type === 'purge' ? 'trashed' : state),
      }
    : step;
};

// `queues`, with `steps` after what waits there or in the outbox.
const withSteps = (vault, queues, steps) =>
  new Map([...queues, ...queuesOf(steps, (root) => queues.get(root) ?? vault.queues.get(root))]);

// Turns described changes into steps at the end of their queues.
const enqueue = (vault, changes, queues = new Map()) => {
  const at = vault.ports.clock.now();
  // The counter never falls below the clock, so it keeps rising even if the system restores an old copy of the app.
  let counter = Math.max(vault.meta.counter, at);
  const stamp = { actor: vault.meta.device, at, author: vault.identity.member };
  const steps = changes.map((change) => ({ ...change, ...stamp, key: newId(vault), n: (counter += 1) }));

  return { meta: { counter }, queues: withSteps(vault, queues, steps) };
};

// A tick replaces a waiting one that says the same, or a list that is ticked daily with no network would grow slower
// with each. One that says the opposite stays, since the server may have taken it and the reply been lost.
const withoutRepeats = (vault, changes, queues) => {
  const trimmed = new Map(queues);

  for (const { data, id, parent } of changes.filter(({ type }) => type === 'tick')) {
    const isNeeded = (step) => step.id !== id || step.type !== 'tick' || step.data.done !== data.done;
    trimmed.set(parent, (trimmed.get(parent) ?? vault.queues.get(parent) ?? []).filter(isNeeded));
  }

  return trimmed;
};

// Call it inside `exclusive`. `meta` and `queues` are stored in the same transaction.
const applyNow = (vault, changes, { meta = {}, queues } = {}) => {
  const head = intendedHead({ ...vault.meta, ...meta });
  if (!head) throw new VaultError('no-household');

  const [made, copiesOf] = [new Map(), copyFinder(vault)];
  const described = plain(changes)
    .flatMap((change) => expand(vault, change, copiesOf))
    .map((change) => describe(vault, head, change, made));
  checkPlan(vault, described);

  const queued = enqueue(vault, described, withoutRepeats(vault, described, queues));
  const attached = described.map(({ file }) => file?.blob.sha256).filter(Boolean);
  const staged = attached.length > 0 && { staged: vault.meta.staged.filter((name) => !attached.includes(name)) };

  return commit(vault, { meta: { ...meta, ...queued.meta, ...staged }, queues: queued.queues });
};

const apply = (vault, changes) => vault.exclusive(() => applyNow(vault, changes));

export { apply, applyNow, enqueue, familyIds, withSteps };
