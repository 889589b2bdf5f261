import { readAll } from './sealed.js';
import { readSnapshot, shardOf, SHARDS } from './snapshot.js';
import { mapInBatches } from '../async.js';
import { emptyData } from '../context.js';
import { foldFamilies } from '../outbox/foldFamilies.js';
import { queuesOf } from '../outbox/steps.js';
import { openRow } from '../records/envelope.js';
import { withRow } from '../records/rows.js';
import { showChanges } from '../records/view.js';

const loadRows = async (vault) => {
  const cached = await readSnapshot(vault);
  const held = new Map();
  const hold = (row) => held.set(row.id, withRow(held.get(row.id), row));
  cached?.forEach(hold);

  vault.stamp = vault.meta.snapshot ?? 0;
  if (!cached) vault.dirtyShards = new Set(SHARDS);

  const since = cached ? vault.stamp : 0;
  const stored = await vault.ports.database.all('SELECT stamp, envelope FROM envelopes WHERE stamp > ?', [since]);
  for (const row of await mapInBatches(stored, ({ envelope }) => openRow(vault, JSON.parse(envelope)))) {
    hold(row);
    vault.dirtyShards.add(shardOf(row.id));
  }
  vault.stamp = stored.reduce((newest, { stamp }) => Math.max(newest, stamp), vault.stamp);

  return held;
};

const loadQueues = async (vault) => queuesOf((await readAll(vault, 'outbox')).map(([, step]) => step));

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
