import { BATCH, chunks } from '../async.js';
import { VaultError } from '../VaultError.js';

// Append only: a released migration never changes.
const MIGRATIONS = [
  `CREATE TABLE device_key (one INTEGER PRIMARY KEY CHECK (one = 1), sealed BLOB NOT NULL);
   CREATE TABLE meta (name TEXT PRIMARY KEY, sealed BLOB NOT NULL);
   CREATE TABLE lazy (name TEXT PRIMARY KEY, sealed BLOB NOT NULL);
   CREATE TABLE outbox (position INTEGER PRIMARY KEY, name TEXT NOT NULL UNIQUE, sealed BLOB NOT NULL);
   CREATE TABLE snapshot (name TEXT PRIMARY KEY, sealed BLOB NOT NULL);
   CREATE TABLE envelopes (
     id TEXT NOT NULL, category TEXT NOT NULL, stamp INTEGER NOT NULL, envelope TEXT NOT NULL,
     PRIMARY KEY (id, category)
   );
   CREATE INDEX envelopes_by_stamp ON envelopes (stamp);`,
];
const TABLES = ['device_key', 'meta', 'lazy', 'outbox', 'snapshot', 'envelopes'];

const marks = (count) => Array(count).fill('?').join(',');

// Deleted rows linger until the write-ahead log is emptied. What was stored stands if this fails, and the next quiet
// moment tries again. Call it inside `exclusive`.
const emptyLog = (database) => database.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});

// A whole table goes when access is lost or the device is wiped, and then nothing may linger.
const isClearing = ([sql]) => /^DELETE FROM \w+$/.test(sql);

const transact = async (database, statements) => {
  if (statements.length === 0) return;

  await database.exec('BEGIN IMMEDIATE');
  try {
    for (const [sql, params] of statements) await (params ? database.run(sql, params) : database.exec(sql));
    await database.exec('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await database.exec('ROLLBACK').catch(() => {});
    throw /database or disk is full/.test(error.message) ? new VaultError('disk-full') : error;
  }
  if (statements.some(isClearing)) await emptyLog(database);
};

const migrate = async (database) => {
  const [{ user_version: version }] = await database.all('PRAGMA user_version', []);
  if (version > MIGRATIONS.length) throw new VaultError('outdated');

  await transact(
    database,
    MIGRATIONS.slice(version).map((sql, index) => [`${sql} PRAGMA user_version = ${version + index + 1};`]),
  );
};

const upsert = (table, columns, rows) =>
  chunks(rows, BATCH).map((batch) => [
    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${batch.map(() => `(${marks(columns.length)})`)}`,
    batch.flat(),
  ]);

const remove = (table, column, values) =>
  chunks(values, BATCH).map((batch) => [`DELETE FROM ${table} WHERE ${column} IN (${marks(batch.length)})`, batch]);

const select = async (database, table, column, values) => {
  const rows = [];
  for (const batch of chunks(values, BATCH)) {
    rows.push(...(await database.all(`SELECT * FROM ${table} WHERE ${column} IN (${marks(batch.length)})`, batch)));
  }

  return rows;
};

const clear = (table) => [`DELETE FROM ${table}`];

export { clear, emptyLog, migrate, remove, select, TABLES, transact, upsert };
