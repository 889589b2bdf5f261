import { clear, transact, upsert } from './database.js';
import { openAscii, sealText, storeValues } from './sealed.js';
import { packAll, unpackAll } from './shapes.js';

// The opened rows, sealed in bulk so that start-up decrypts a few parts instead of every record. It is only a cache:
// `meta.snapshot` is the stamp up to which it is complete, and later envelopes are opened on top of it.
const ROWS_PER_PART = 320;

// Ids fall evenly into 256 shards, and a part holds a share of those.
const SHARDS = Array.from({ length: 256 }, (_, shard) => shard);

const shardOf = (id) => parseInt(id.slice(0, 2), 16) & 0xff;

const partsFor = (rows) => Math.min(SHARDS.length, 2 ** Math.ceil(Math.log2(Math.max(1, rows / ROWS_PER_PART))));

// A part is sealed under its name, so one from another format or another division is never taken for it.
const nameOf = (part, parts) => `ascii-shapes/${part}/${parts}`;

// JSON in ASCII alone, which a phone turns back into text far sooner than UTF-8.
const asciiJson = (value) =>
  JSON.stringify(value).replace(/[\u0080-\uffff]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

const partNames = async ({ ports }) =>
  (await ports.database.all('SELECT name FROM snapshot', [])).map(({ name }) => name);

// One part at a time, so that the screen can draw between them. Gives undefined unless every part is there and opens.
const readSnapshot = async (vault) => {
  const stored = vault.meta.snapshot === null ? [] : await vault.ports.database.all('SELECT * FROM snapshot', []);
  const rows = [];

  for (let part = 0; part < stored.length; part += 1) {
    const row = stored.find(({ name }) => name === nameOf(part, stored.length));
    const text = row && (await openAscii(vault, 'snapshot', row).catch(() => undefined));
    if (!text) return undefined;

    rows.push(unpackAll(JSON.parse(text)));
  }

  return stored.length > 0 ? rows.flat() : undefined;
};

const markComplete = async (vault, stamp, statements = []) => {
  await transact(vault.ports.database, [...statements, ...(await storeValues(vault, 'meta', [['snapshot', stamp]]))]);
  vault.meta = { ...vault.meta, snapshot: stamp };
};

const writePart = async (vault, part, parts) => {
  const rows = [];
  vault.held.forEach((copies, id) => shardOf(id) % parts === part && rows.push(...copies));

  const name = nameOf(part, parts);
  const sealed = await sealText(vault, 'snapshot', name, asciiJson(packAll(rows)));

  await transact(vault.ports.database, upsert('snapshot', ['name', 'sealed'], [[name, sealed]]));
  SHARDS.forEach((shard) => shard % parts === part && vault.dirtyShards.delete(shard));
};

// Writes one part, and gives true if that was the last.
const refreshPart = async (vault) => {
  const [shard] = vault.dirtyShards;
  if (!vault.opened || !vault.identity || shard === undefined) return true;

  const parts = partsFor(vault.held.size);
  const names = Array.from({ length: parts }, (_, part) => nameOf(part, parts));
  if (!(await partNames(vault)).every((name) => names.includes(name))) {
    await markComplete(vault, null, [clear('snapshot')]);
    vault.dirtyShards = new Set(SHARDS);
  }

  await writePart(vault, shard % parts, parts);
  if (vault.dirtyShards.size === 0) await markComplete(vault, vault.stamp);

  return vault.dirtyShards.size === 0;
};

// The lock is taken for each part, so that a save never waits behind the whole vault.
const refreshSnapshot = async (vault) => {
  for (let done = false; !done; ) done = await vault.exclusive(() => refreshPart(vault));
};

export { readSnapshot, refreshSnapshot, shardOf, SHARDS };
