import { Factory as createApi } from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-api';

export * from '../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

// expo-sqlite's web worker keeps each blob as a view of SQLite's own memory, which the next row overwrites, so a query
// returns wrong bytes. Metro hands the worker this file instead, which copies each blob as it is read.
const Factory = (module) => {
  const api = createApi(module);
  const viewOfBlob = api.column_blob;

  api.column_blob = (statement, column) => viewOfBlob(statement, column).slice();

  return api;
};

export { Factory };
