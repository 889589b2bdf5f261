import { startInstalledApp } from './installation.web';
import { failure } from './modules/failure';

const LOCK = 'household-database';
const GAVE_WAY = 'gave-way';
const BUSY_RELOADS = 'busy-reloads';
const MAX_BUSY_RELOADS = 5;
const ASK_EVERY_MS = 250;
const GIVE_UP_MS = 20_000;

const channel = new BroadcastChannel(LOCK);
let workerStarted = false;

// expo-sqlite's worker holds its files until the page goes, and cannot start twice. So letting go is a reload.
const reload = () => new Promise(() => location.reload());

const giveWay = () => {
  sessionStorage.setItem(GAVE_WAY, 'yes');
  channel.close();
  reload();
};

const takeOver = async () => {
  const asking = setInterval(() => channel.postMessage('take over'), ASK_EVERY_MS);

  try {
    await new Promise((granted, refused) => {
      const holdForever = () => new Promise(() => granted());
      navigator.locks.request(LOCK, { signal: AbortSignal.timeout(GIVE_UP_MS) }, holdForever).catch(refused);
    });
  } catch (error) {
    throw failure('elsewhere', error);
  } finally {
    clearInterval(asking);
  }
  channel.onmessage = giveWay;
};

// The worker of a page that has just gone can hold the files a moment longer than the page held the lock.
const retryIfBusy = (error) => {
  const reloads = Number(sessionStorage.getItem(BUSY_RELOADS));
  if (!/NoModificationAllowed|InvalidState/.test(error.message) || reloads >= MAX_BUSY_RELOADS) throw error;

  sessionStorage.setItem(BUSY_RELOADS, reloads + 1);
  return reload();
};

// Only one tab can have the database open. The newest takes it, and the one before says so until it is asked again.
const openAlone = async (open) => {
  if (!isSecureContext) throw failure('insecure');
  if (workerStarted) return reload();

  if (sessionStorage.getItem(GAVE_WAY)) {
    sessionStorage.removeItem(GAVE_WAY);
    throw failure('elsewhere');
  }

  await takeOver();
  workerStarted = true;
  await startInstalledApp();

  const connection = await open().catch(retryIfBusy);
  sessionStorage.removeItem(BUSY_RELOADS);

  return connection;
};

export { openAlone };
