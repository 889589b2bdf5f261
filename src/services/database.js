import { openDatabaseAsync } from 'expo-sqlite';

import { rethrowDiskFull } from './modules/diskFull';
import { openAlone } from './soleUser';

// A commit is on the disk before it resolves (iOS needs fullfsync for that), and deleted rows leave no trace.
const SET_UP = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

let connecting;

const connect = async () => {
  const connection = await openDatabaseAsync('vault.db');
  await connection.execAsync(SET_UP);

  return connection;
};

const withConnection = (query) => {
  connecting ??= openAlone(connect).catch((error) => {
    connecting = undefined;
    throw error;
  });

  return connecting.then(query).catch(rethrowDiskFull);
};

const database = {
  exec: (sql) => withConnection((connection) => connection.execAsync(sql)),
  run: (sql, params = []) => withConnection((connection) => connection.runAsync(sql, params)),
  all: (sql, params = []) => withConnection((connection) => connection.getAllAsync(sql, params)),
};

export { database };
