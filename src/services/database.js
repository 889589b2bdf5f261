import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { SET_UP, WEB_SET_UP } from './database.constants';
import { rethrowDiskFull } from './modules/diskFull';
import { openAlone } from './soleUser';

let connecting;

const connect = async () => {
  const connection = await openDatabaseAsync('vault.db');
  await connection.execAsync(Platform.OS === 'web' ? WEB_SET_UP : SET_UP);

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
