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

  return {
    db,
    handle,
    transact: createGroupCommit(db, { rollBack: () => handle.inTransaction && run('rollback'), run }),
    // Only one process serves the file, so there is nobody else to wake.
    announce: async () => {},
    listen: async () => {},
    close: () => db.connection().execute(async () => handle.close()),
  };
};

export { openSqlite };
