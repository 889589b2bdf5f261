import pg from 'pg';

import { migrate } from '../database/migrate.js';
import { openPostgres } from '../database/postgres.js';
import { openSqlite } from '../database/sqlite.js';
import { randomHex } from '../secrets.js';

let emptyImage;

const migrateOnce = async () => {
  const database = openSqlite(':memory:');
  await migrate(database);

  const image = database.handle.serialize();
  await database.close();

  return image;
};

const runOnce = async (databaseUrl, statement) => {
  const client = new pg.Client(databaseUrl);

  await client.connect();
  await client.query(statement).finally(() => client.end());
};

// An address whose tables are apart from those of every other test.
const createScratchSchema = async (databaseUrl) => {
  const schema = `test_${randomHex(8)}`;
  const url = new URL(databaseUrl);

  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  await runOnce(databaseUrl, `create schema ${schema}`);

  return {
    cutConnections: () =>
      runOnce(
        databaseUrl,
        `select pg_terminate_backend(pid) from pg_stat_activity where application_name = '${schema}'`,
      ),
    drop: () => runOnce(databaseUrl, `drop schema ${schema} cascade`),
    url: url.href,
  };
};

const openScratchDatabase = async (databaseUrl) => {
  if (!databaseUrl) return openSqlite(await (emptyImage ??= migrateOnce()));

  const { drop, url } = await createScratchSchema(databaseUrl);
  const database = await openPostgres(url);
  await migrate(database);

  return { ...database, close: () => database.close().then(drop) };
};

export { createScratchSchema, openScratchDatabase };
