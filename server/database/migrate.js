import { Migrator } from 'kysely';

import * as first from './migrations/001-first.js';

// A released migration never changes. Add the next one here.
const MIGRATIONS = { '001-first': first };

// Every table of the newest schema.
const TABLES = [
  'accounts',
  'blobs',
  'codes',
  'commits',
  'counters',
  'entries',
  'grants',
  'households',
  'invites',
  'joins',
  'litter',
  'memberships',
  'purchases',
  'records',
  'sessions',
];

const migrate = async ({ db, schema }) => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, migrationTableSchema: schema, provider }).migrateToLatest();

  if (error) throw new Error(`The database could not be brought up to date: ${error.message}`, { cause: error });
};

export { migrate, TABLES };
