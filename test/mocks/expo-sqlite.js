jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => {},
}));

// The native classes, on a real SQLite.
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => {
  const Database = require('better-sqlite3');
  const { Platform } = require('react-native');

  const { phone } = require('../phone');

  const fromColumn = (value) => (Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value);
  // iOS binds every number as a double.
  const toParameter = (value) => (Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value);

  class NativeStatement {
    async runAsync(database, values, blobs, positional) {
      const named = Object.entries({ ...values, ...blobs }).map(([key, value]) => [key, toParameter(value)]);
      const params = positional ? named.map(([, value]) => value) : [Object.fromEntries(named)];

      if (!this.statement.reader) {
        if (phone.diskFull) throw new Error('Error code 13: database or disk is full');
        const { changes, lastInsertRowid } = this.statement.run(...params);

        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }

      if (phone.failingReads > 0) {
        phone.failingReads -= 1;
        throw new Error('Error code 10: disk I/O error');
      }
      this.rows = Array.from(this.statement.raw().all(...params), (row) => Array.from(row, fromColumn));

      return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
    }

    async getAllAsync() {
      return this.rows?.splice(0) ?? [];
    }

    async getColumnNamesAsync() {
      return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
    }

    async finalizeAsync() {
      this.statement = undefined;
    }
  }

  class NativeDatabase {
    constructor(path) {
      this.path = path;
    }

    async initAsync() {
      if (!phone.databases.has(this.path)) phone.databases.set(this.path, new Database(':memory:'));
      this.connection = phone.databases.get(this.path);
    }

    async execAsync(sql) {
      this.connection.exec(sql);
    }

    async prepareAsync(nativeStatement, sql) {
      nativeStatement.statement = this.connection.prepare(sql);
    }
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/documents/SQLite',
    ensureDatabasePathExistsAsync: async () => {},
  };
});
