import { transact } from './database.js';
import { readAll, storeValues } from './sealed.js';

// The opened rows, sealed in bulk so that start-up decrypts 16 values instead of every record. It is only a cache:
// `meta.snapshot` is the stamp up to which it is complete, and later envelopes are opened on top of it.
const SHARDS = [...'0123456789abcdef'];

const shardOf = (id) => id[0];

const readSnapshot = async (vault) => {
  const shards = vault.meta.snapshot === null ? [] : await readAll(vault, 'snapshot').catch(() => []);

  return shards.length === SHARDS.length ? shards.map(([, rows]) => rows) : undefined;
};

const writeShard = async (vault, shard) => {
  const rows = [];
  vault.held.forEach((copies, id) => shardOf(id) === shard && rows.push(copies));

  await transact(vault.ports.database, await storeValues(vault, 'snapshot', [[shard, rows]]));
  vault.dirtyShards.delete(shard);
};

// One shard at a time, so that a save never waits behind the whole vault.
const refreshSnapshot = async (vault) => {
  for (let done = false; !done; ) {
    done = await vault.exclusive(async () => {
      const [shard] = vault.dirtyShards;
      if (!vault.opened || !vault.identity || !shard) return true;

      await writeShard(vault, shard);
      if (vault.dirtyShards.size > 0) return false;

      await transact(vault.ports.database, await storeValues(vault, 'meta', [['snapshot', vault.stamp]]));
      vault.meta = { ...vault.meta, snapshot: vault.stamp };

      return true;
    });
  }
};

export { readSnapshot, refreshSnapshot, shardOf, SHARDS };
