import { SCHEMA } from './migrations/001-first.js';

// Every table of the newest schema, and its primary key. A migration that adds a table adds it here, for backups.
const TABLES = Object.fromEntries(Object.entries(SCHEMA).map(([name, { key }]) => [name, key]));

const inKeyOrder = (db, table) =>
  TABLES[table].reduce((query, column) => query.orderBy(column), db.selectFrom(table).selectAll());

export { inKeyOrder, TABLES };
