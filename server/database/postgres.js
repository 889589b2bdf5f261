import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const RECONNECT_MS = 500;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

// The query that was running reports the same failure, and the pool replaces the connection.
const ignore = () => {};

const openPostgres = async (connectionString) => {
  const config = { connectionString, connectionTimeoutMillis: 10000, keepAlive: true, types };
  const pool = new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  const [{ schema }] = (await sql`select current_schema() as schema`.execute(db)).rows;
  const channel = `household_${schema}`;
  let listener;
  let retry;
  let closed = false;

  const listen = async (wakeups) => {
    listener = new pg.Client(config)
      .on('error', ignore)
      .on('notification', ({ payload }) => wakeups.wake(payload))
      .once('end', () => {
        if (!closed) retry = setTimeout(() => listen(wakeups).catch(ignore), RECONNECT_MS);
      });

    await listener.connect();
    await listener.query(`listen ${pg.escapeIdentifier(channel)}`);
    // Commits made while nobody listened were not announced.
    wakeups.wakeAll();
  };

  return {
    db,
    // PostgreSQL looks after its own log.
    emptyLog: async () => {},
    schema,
    transact: (job) => db.transaction().execute(job),
    announce: (transaction, household) => sql`select pg_notify(${channel}, ${household})`.execute(transaction),
    listen,
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listener?.end(), db.destroy()]);
    },
  };
};

export { openPostgres };
