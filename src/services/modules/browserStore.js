import { openDB } from 'idb';

const TABLE = 'values';

// One IndexedDB table, whose writes resolve once they are on the disk.
const browserStore = (name) => {
  let connection;

  const connect = async () =>
    (connection ??= await openDB(name, 1, {
      upgrade: (database) => database.createObjectStore(TABLE),
      terminated: () => (connection = undefined),
    }));

  const commit = async (change) => {
    const transaction = (await connect()).transaction(TABLE, 'readwrite', { durability: 'strict' });
    await Promise.all([change(transaction.store), transaction.done]);
  };

  return {
    get: async (key) => (await connect()).get(TABLE, key),
    keys: async () => (await connect()).getAllKeys(TABLE),
    put: (key, value) => commit((table) => table.put(value, key)),
    remove: (key) => commit((table) => table.delete(key)),
  };
};

export { browserStore };
