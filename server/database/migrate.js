import { Migrator } from 'kysely';

import * as first from './migrations/001-first.js';

// A released migration never changes. Add the next one here.
const MIGRATIONS = { '001-first': first };

// Every table of the newest schema, and its primary key.
const TABLES = Object.fromEntries(Object.entries(first.SCHEMA).map(([name, { key }]) => [name, key]));

const migrate = async ({ db, schema }) => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, migrationTableSchema: schema, provider }).migrateToLatest();

  if (error) throw new Error(`The database could not be brought up to date: ${error.message}`, { cause: error });
};

export { migrate, TABLES };
