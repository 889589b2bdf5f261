import { readAll } from './sealed.js';
import { readSnapshot, shardOf, SHARDS } from './snapshot.js';
import { mapInBatches } from '../async.js';
import { emptyData } from '../context.js';
import { foldFamilies } from '../outbox/foldFamilies.js';
import { rootOf } from '../outbox/steps.js';
import { openRow } from '../records/envelope.js';
import { withRow } from '../records/rows.js';
import { showChanges } from '../records/view.js';

const loadRows = async (vault) => {
  const shards = await readSnapshot(vault);
  const held = new Map();
  shards?.forEach((shard) => shard.forEach((rows) => held.set(rows[0].id, rows)));

  vault.stamp = vault.meta.snapshot ?? 0;
  if (!shards) vault.dirtyShards = new Set(SHARDS);

  const since = shards ? vault.stamp : 0;
  const stored = await vault.ports.database.all('SELECT stamp, envelope FROM envelopes WHERE stamp > ?', [since]);
  for (const row of await mapInBatches(stored, ({ envelope }) => openRow(vault, JSON.parse(envelope)))) {
    held.set(row.id, withRow(held.get(row.id), row));
    vault.dirtyShards.add(shardOf(row.id));
  }
  vault.stamp = stored.reduce((newest, { stamp }) => Math.max(newest, stamp), vault.stamp);

  return held;
};

const loadQueues = async (vault) => {
  const queues = new Map();
  for (const [, step] of await readAll(vault, 'outbox')) {
    if (!queues.has(rootOf(step))) queues.set(rootOf(step), []);
    queues.get(rootOf(step)).push(step);
  }

  return queues;
};

// Reads the device's data into a scratch copy first, so that a failed read changes nothing.
const load = async (vault, identity, keyBytes) => {
  const data = { ...emptyData(), deviceKey: await vault.ports.cipher.importKey(keyBytes), identity };
  const loading = { ...vault, ...data };

  loading.meta = { ...data.meta, ...Object.fromEntries(await readAll(loading, 'meta')) };
  const [held, queues] = await Promise.all([loadRows(loading), loadQueues(loading)]);
  loading.queues = queues;
  showChanges(loading, held, foldFamilies(loading, { held, meta: loading.meta, queues }).folds);

  Object.keys(data).forEach((name) => (vault[name] = loading[name]));
  vault.locked = false;
};

export { load };
