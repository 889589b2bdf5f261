import { clear, remove, transact, upsert } from './database.js';
import { storeValues } from './sealed.js';
import { shardOf, SHARDS } from './snapshot.js';
import { foldFamilies } from '../outbox/foldFamilies.js';
import { rootOf } from '../outbox/steps.js';
import { withRow } from '../records/rows.js';
import { showChanges } from '../records/view.js';
import { publish } from '../state.js';

const KEPT_NOTICES = 20;

const nextRows = (vault, put, dropped) => {
  const held = new Map();

  if (dropped.length > 0) {
    vault.held.forEach((rows, id) => {
      const kept = rows.filter(({ category }) => !dropped.includes(category));
      if (kept.length < rows.length) held.set(id, kept);
    });
  }
  for (const { row } of put) held.set(row.id, withRow(held.get(row.id) ?? vault.held.get(row.id), row));

  return held;
};

// Steps are stored in order, so a queue that changed other than at its end is written again whole.
const outboxChanges = (before, after) => {
  const [old, next] = [new Set(before), new Set(after)];
  const kept = before.filter((step) => next.has(step));
  const appended = kept.every((step, index) => after[index] === step);

  return [
    ...before.filter((step) => !appended || !next.has(step)).map(({ key }) => [key]),
    ...after.filter((step) => !appended || !old.has(step)).map((step) => [step.key, step]),
  ];
};

/**
 * The one way in which stored state changes: a single transaction, and only then memory and the view. Call it inside
 * `exclusive`.
 *
 * `meta` and `lazy` hold sealed values by name; `put` holds { envelope, row }; `dropped` lists categories whose rows
 * go; `queues` holds new step lists by root; `refold` judges every queue again; `statements` are run as well.
 */
const commit = async (vault, change) => {
  const { dropped = [], lazy = {}, put = [], refold = false, statements = [] } = change;
  const metaChanges = { ...change.meta, ...(dropped.length > 0 && { snapshot: null }) };
  const held = nextRows(vault, put, dropped);
  const stamp = vault.stamp + 1;

  const queues = new Map([...(refold ? vault.queues : []), ...(change.queues ?? [])]);
  for (const root of put.map(({ row }) => rootOf(row))) {
    if (vault.queues.has(root) && !queues.has(root)) queues.set(root, vault.queues.get(root));
  }

  const { copies, folds, notices } = foldFamilies(vault, { held, meta: { ...vault.meta, ...metaChanges }, queues });
  if (notices.length > 0) {
    metaChanges.notices = [...(metaChanges.notices ?? vault.meta.notices), ...notices].slice(-KEPT_NOTICES);
  }
  const steps = [...folds].flatMap(([root, fold]) => outboxChanges(vault.queues.get(root) ?? [], fold.steps));

  await transact(vault.ports.database, [
    ...statements,
    ...remove('envelopes', 'category', dropped),
    ...(dropped.length > 0 ? [clear('snapshot')] : []),
    ...upsert(
      'envelopes',
      ['id', 'category', 'stamp', 'envelope'],
      put.map(({ envelope }) => [envelope.id, envelope.category, stamp, JSON.stringify(envelope)]),
    ),
    ...(await storeValues(vault, 'outbox', steps)),
    ...(await storeValues(vault, 'meta', Object.entries(metaChanges))),
    ...(await storeValues(vault, 'lazy', Object.entries(lazy))),
  ]);

  vault.meta = { ...vault.meta, ...metaChanges };
  vault.stamp = stamp;
  (dropped.length > 0 ? SHARDS : put.map(({ row }) => shardOf(row.id))).forEach((name) => vault.dirtyShards.add(name));
  folds.forEach(({ steps }, root) => (steps.length > 0 ? vault.queues.set(root, steps) : vault.queues.delete(root)));
  showChanges(vault, held, folds);
  publish(vault);
  vault.onChange?.();

  return { copies };
};

// For a change of meta values alone. `changes` is given the current values.
const commitMeta = (vault, changes) => vault.exclusive(() => commit(vault, { meta: changes(vault.meta) }));

export { commit, commitMeta };
