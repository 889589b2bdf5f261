import { isConnected, maySend, pullAll, sendAll } from './rounds.js';
import { LIMITS } from '../../../protocol/limits.js';
import { checkAccount } from '../account/moving.js';
import { transferAll } from '../files/transfers.js';
import { emptyLog } from '../storage/database.js';
import { refreshSnapshot } from '../storage/snapshot.js';

const BACKOFF_MS = { first: 500, most: 60000 };
const JOIN_POLL_MS = 2000;
const QUIET_MS = 2000;
// A slow link gets more time with each failure, up to this many times the usual.
const MOST_PATIENCE = 16;

// Runs `task` whenever it is kicked, one run at a time. After a failure it backs off, and kicks wait for that.
// With a `delay` it runs only once kicks have stopped for that long.
const createWorker = ({ clock }, task, delay = 0) => {
  let [again, failures, running, timer] = [false, 0, false, undefined];

  const rest = () => {
    clock.clearTimeout(timer);
    timer = undefined;
  };

  const later = (wait) => {
    rest();
    timer = clock.setTimeout(() => {
      timer = undefined;
      run();
    }, wait);
  };

  const run = async () => {
    [again, running] = [false, true];
    try {
      const next = await task({ patience: Math.min(2 ** failures, MOST_PATIENCE), retrying: failures > 0 });
      failures = 0;
      if (next > 0) later(next);
      else again ||= next === 0;
    } catch {
      later(Math.min(BACKOFF_MS.first * 2 ** failures, BACKOFF_MS.most));
      failures += 1;
    }
    running = false;
    if (again) kick();
  };

  const kick = () => {
    if (running) again = true;
    else if (delay) later(delay);
    else if (timer === undefined) run();
  };

  return { kick, rest };
};

const whenQuiet = async (vault) => {
  // Each page of a long pull would outdate the whole snapshot again.
  if (!vault.meta.sync.behind) await refreshSnapshot(vault);
  await vault.exclusive(() => vault.opened && emptyLog(vault.ports.database));
};

// Keeps the device in step by itself: one worker each for pulling, sending, files, the account and quiet moments.
const startBackground = (vault) => {
  let [accountChecked, polled] = [false, false];

  const workers = [
    createWorker(vault.ports, async ({ patience, retrying }) => {
      if (!isConnected(vault)) return undefined;

      // The first pull answers at once, so that the status is soon known.
      const wait = polled && !retrying ? LIMITS.waitSeconds : 0;
      polled = true;
      await pullAll(vault, { patience, wait });
      if (retrying) wake();

      return 0;
    }),
    createWorker(vault.ports, async (options) => {
      const sent = maySend(vault) && (await sendAll(vault, options));
      // The poll has shown that a failed push did arrive, and only an answer takes the failure off the status.
      if (options.retrying && !sent && vault.status.problem) await pullAll(vault, options);
    }),
    createWorker(vault.ports, async () => void (vault.opened && vault.identity && (await transferAll(vault)))),
    createWorker(vault.ports, async () => {
      const { account, joining, roster, sync } = vault.meta;
      const isJoining = ['comparing', 'waiting'].includes(joining?.status);
      // Once after each start and wake, since another device may have given the account a household.
      const isDue = !accountChecked && account?.token && (sync.enabled || !roster);
      if (!vault.opened || !(isJoining || isDue)) return undefined;

      accountChecked = true;
      await checkAccount(vault);

      return isJoining ? JOIN_POLL_MS : undefined;
    }),
    createWorker(vault.ports, () => whenQuiet(vault), QUIET_MS),
  ];

  const kick = () => vault.opened && workers.forEach((worker) => worker.kick());
  const rest = () => workers.forEach((worker) => worker.rest());
  const wake = () => {
    rest();
    kick();
  };

  return { kick, rest, restart: () => ((accountChecked = polled = false), wake()) };
};

export { startBackground };
