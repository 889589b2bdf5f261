import { testStore } from './billing/testStore.js';
import { BoundedMap } from './BoundedMap.js';
import { createWakeups } from './sync/wakeups.js';

// An error's other fields can quote a row or a request, so only these are logged.
const logError = ({ code, stack }, route) =>
  process.stderr.write(`${JSON.stringify({ time: new Date().toISOString(), route, code, stack })}\n`);

// What every handler is given. It holds no state that another process would need.
const createContext = ({ blobs, codes, database, now = () => Date.now(), report = logError, settings, stores }) => ({
  blobs,
  codes,
  database,
  db: database.db,
  heads: new BoundedMap(5000),
  now,
  pushQueues: new Map(),
  report,
  settings,
  stores: { ...stores, test: settings.publicUrl ? undefined : testStore },
  wakeups: createWakeups(),
});

export { createContext };
