import { startInstalledApp } from './installation.web';
import { stopWarning, wouldLoseText } from './unload.web';
import { failure } from '../modules/failure';

const LOCK = 'household-database';
const GAVE_WAY = 'gave-way';
const BUSY_RELOADS = 'busy-reloads';
const MAX_BUSY_RELOADS = 5;
const ASK_EVERY_MS = 250;
const GIVE_UP_MS = 20_000;

const channel = new BroadcastChannel(LOCK);
let workerStarted = false;
// Whoever tries again has been told about the other tab, and about saving there first.
let told = false;

// expo-sqlite's worker holds its files until the page goes, and cannot start twice. So letting go is a reload.
const reload = () => new Promise(() => location.reload());

const elsewhere = (cause) => {
  told = true;

  return failure('elsewhere', { cause });
};

const giveWay = ({ data }) => {
  if (!data.told && wouldLoseText()) return channel.postMessage({ refused: true });

  // The browser's own question would wait unseen in this tab, and hold up the other.
  stopWarning();
  sessionStorage.setItem(GAVE_WAY, 'yes');
  channel.close();
  reload();
};

const takeOver = async () => {
  const wait = new AbortController();
  const asking = setInterval(() => channel.postMessage({ told }), ASK_EVERY_MS);
  const deadline = setTimeout(() => wait.abort(), GIVE_UP_MS);
  channel.onmessage = ({ data }) => data.refused && wait.abort();

  try {
    await new Promise((granted, refused) => {
      const holdForever = () => new Promise(() => granted());
      navigator.locks.request(LOCK, { signal: wait.signal }, holdForever).catch(refused);
    });
  } catch (error) {
    throw elsewhere(error);
  } finally {
    clearInterval(asking);
    clearTimeout(deadline);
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
    throw elsewhere();
  }

  await takeOver();
  workerStarted = true;
  await startInstalledApp();

  const connection = await open().catch(retryIfBusy);
  sessionStorage.removeItem(BUSY_RELOADS);

  return connection;
};

export { openAlone };
