import { setTimeout as sleep } from 'node:timers/promises';

import { createInjectedFetch } from './injectedFetch.js';
import { createMemoryStore } from './memoryStore.js';
import { openScratchDatabase } from './scratchDatabase.js';
import { grantPremium } from '../billing/premium.js';
import { createContext } from '../context.js';
import { insertAll } from '../database/chunks.js';
import { inKeyOrder, TABLES } from '../database/tables.js';
import { createApp } from '../http/createApp.js';
import { Refusal } from '../Refusal.js';
import { readSettings } from '../settings.js';

const ANY_CODE = { redeem: async () => true, send: async () => {} };
const FAULT_REASONS = { 401: 'signed-out', 403: 'limit', 410: 'expired' };
const DEFAULTS = { ...readSettings({}), rateLimits: false };

// The real server on a scratch database, for tests only: it accepts any six-digit code.
const createStandIn = async ({ blobs, codes = ANY_CODE, databaseUrl, now, report, stores, ...overrides } = {}) => {
  const files = new Map();
  const database = await openScratchDatabase(databaseUrl);
  const settings = { ...DEFAULTS, ...overrides };
  const context = createContext({
    blobs: blobs ?? createMemoryStore(files),
    codes,
    database,
    now,
    report,
    settings,
    stores,
  });
  const app = await createApp(context);
  let fault;
  let listening;

  app.addHook('onRequest', async (request, reply) => {
    // The web app's own files are spared.
    if (!fault || !request.routeOptions.config.api) return;

    const { delay, fail, status } = fault;
    if (delay) await sleep(delay, undefined, { ref: false });
    if (status) throw new Refusal(FAULT_REASONS[status]);
    if (fail) reply.hijack().raw.destroy(new Error('The stand-in is set to fail.'));
  });
  await app.ready();

  const snapshot = () =>
    database.transact(async (db) => {
      const tables = {};
      for (const table of Object.keys(TABLES)) tables[table] = await inKeyOrder(db, table).execute();

      return { files: new Map(files), tables };
    });

  const restore = async (state) => {
    await database.transact(async (db) => {
      for (const table of Object.keys(TABLES)) {
        await db.deleteFrom(table).execute();
        await insertAll(db, table, state?.tables[table] ?? []);
      }
      files.clear();
      state?.files.forEach((bytes, name) => files.set(name, bytes));
    });
    context.wakeups.endAll();
  };

  return {
    context,
    db: database.db,
    files,
    url: settings.publicUrl ?? 'https://stand-in.test',
    fetch: createInjectedFetch(app),
    listen: () => (listening ??= app.listen({ host: '127.0.0.1', port: 0 })),
    fault: (next) => {
      fault = next;
      if (next) context.wakeups.endAll();
    },
    snapshot,
    restore,
    grantPremium: (household, until) => grantPremium(context, household, until),
    close: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await database.close();
    },
  };
};

export { createStandIn };
