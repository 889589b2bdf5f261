import * as account from './account/account.js';
import { backupKey, exportCopy, importCopy } from './account/copy.js';
import { open } from './account/device.js';
import {
  addCategory,
  createHousehold,
  orderCategories,
  renameCategory,
  renameHousehold,
  startAfresh,
} from './account/household.js';
import { cancelJoin, confirmJoin, dismissRemoval, join, joinWords } from './account/joining.js';
import * as members from './account/members.js';
import { findOtherHousehold, followAccount } from './account/moving.js';
import {
  checkPhrase,
  confirmPhrase,
  enterPhrase,
  getPhrase,
  requestCode,
  serverInfo,
  startIdentity,
  switchIdentity,
  verifyCode,
} from './account/signIn.js';
import { setSync, syncNow } from './account/syncSwitch.js';
import { createContext, interrupt, newId } from './context.js';
import { keepSealedFile, stageFile, unstageFile } from './files/sealedFiles.js';
import { readFile } from './files/transfers.js';
import { apply } from './outbox/apply.js';
import { discard, refile, resolveConflict } from './outbox/review.js';
import { historyOf } from './records/history.js';
import { endFork } from './roster/endFork.js';
import { publish } from './state.js';
import { readLocal, writeLocal } from './storage/local.js';
import { refreshSnapshot } from './storage/snapshot.js';
import { startBackground } from './sync/background.js';

// Each takes the engine's state first. docs/architecture.md describes them.
const COMMANDS = {
  ...account,
  ...members,
  addCategory,
  apply,
  backupKey,
  cancelJoin,
  checkPhrase,
  confirmJoin,
  confirmPhrase,
  createHousehold,
  discard,
  dismissRemoval,
  endFork,
  enterPhrase,
  exportCopy,
  findOtherHousehold,
  followAccount,
  getPhrase,
  history: historyOf,
  importCopy,
  join,
  joinWords,
  keepSealedFile,
  newId,
  orderCategories,
  readFile,
  readLocal,
  refile,
  refreshSnapshot,
  renameCategory,
  renameHousehold,
  requestCode,
  resolveConflict,
  serverInfo,
  setSync,
  stageFile,
  startAfresh,
  startIdentity,
  switchIdentity,
  syncNow,
  unstageFile,
  verifyCode,
  writeLocal,
};

// With `manual`, nothing runs by itself, and the caller decides when to `syncNow`.
const createVault = (ports, { manual = false } = {}) => {
  const vault = createContext(ports);
  const background = manual ? undefined : startBackground(vault);

  vault.onChange = background?.kick;
  publish(vault);

  return {
    ...Object.fromEntries(Object.entries(COMMANDS).map(([name, command]) => [name, command.bind(null, vault)])),

    cipher: ports.cipher,

    close: async () => {
      vault.opened = false;
      interrupt(vault);
      await Promise.all([vault.sending, vault.transferring, vault.exclusive].map((lock) => lock(() => {})));
      background?.rest();
    },

    getRecord: (id) => vault.shown.get(id),

    getRecords: () => vault.published.records,

    getState: () => vault.published.state,

    open: async () => {
      await open(vault);
      // The first screen is drawn before any background work starts.
      if (background) ports.clock.setTimeout(background.kick, 0);
    },

    readSealedFile: (name) => ports.files.read(name),

    subscribe: (listener) => {
      vault.listeners.add(listener);

      return () => vault.listeners.delete(listener);
    },

    // A poll that was open while the network changed may never answer, so it starts again.
    wake: () => {
      vault.wakes += 1;
      vault.poll?.abort();
      background?.restart();
    },
  };
};

export { createVault };
