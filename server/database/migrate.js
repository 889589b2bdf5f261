import { Migrator } from 'kysely';

import * as first from './migrations/001-first.js';

// A released migration never changes. Add the next one here.
const MIGRATIONS = { '001-first': first };

const migrate = async ({ db, schema }) => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, migrationTableSchema: schema, provider }).migrateToLatest();

  if (error) throw new Error(`The database could not be brought up to date: ${error.message}`, { cause: error });
};

export { migrate };
