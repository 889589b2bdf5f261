import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';

import { createGroupCommit } from './groupCommit.js';
import { shortcuts } from './prepared.js';
import { BoundedMap } from '../BoundedMap.js';

// `source` is a path, or the bytes of a database to hold in memory.
const openSqlite = (source) => {
  const handle = new Database(source);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  // On macOS a plain fsync stops at the drive's cache.
  handle.pragma('fullfsync = ON');
  handle.pragma('secure_delete = ON');
  handle.pragma('temp_store = MEMORY');
  // Commits rewrite the same few pages, so copying them out of the log every 32 MB saves most of the copying.
  handle.pragma('wal_autocheckpoint = 8000');

  const statements = new BoundedMap(200);
  const prepare = (text) => statements.get(text) ?? statements.set(text, handle.prepare(text)).get(text);
  const run = (text, parameters = []) => {
    const statement = prepare(text);
    if (statement.reader) return statement.all(parameters);

    statement.run(parameters);

    return [];
  };

  const db = new Kysely({ dialect: new SqliteDialect({ database: { close: () => {}, prepare } }) });
  // While a transaction is open, a query from outside it would see what is not yet on the disk.
  shortcuts.set(db, (text, parameters) => (handle.inTransaction ? undefined : run(text, parameters)));

  // It does not wait for a backup that is reading the file, since every request would wait with it.
  const emptyLog = async () => {
    const patience = handle.pragma('busy_timeout', { simple: true });

    handle.pragma('busy_timeout = 0');
    try {
      handle.pragma('wal_checkpoint(TRUNCATE)');
    } finally {
      handle.pragma(`busy_timeout = ${patience}`);
    }
  };

  return {
    db,
    emptyLog: () => db.connection().execute(emptyLog),
    handle,
    transact: createGroupCommit(db, { rollBack: () => handle.inTransaction && run('rollback'), run }),
    // Only one process serves the file, so there is nobody else to wake.
    announce: async () => {},
    listen: async () => {},
    close: () => db.connection().execute(async () => handle.close()),
  };
};

export { openSqlite };
