import { isAlone, markerOf, requestErasure } from './erasure.js';
import { checkAccount } from './moving.js';
import { transferAll } from '../files/transfers.js';
import { reconcile } from '../sync/reconcile.js';
import { isConnected, pullAll, syncText } from '../sync/rounds.js';
import { stopSync } from '../sync/stopSync.js';
import { VaultError } from '../VaultError.js';

const syncNow = async (vault, options) => {
  const { account, joining, roster } = vault.meta;

  if (account?.token && (!roster || vault.status.moved || (joining && joining.status !== 'declined'))) {
    await checkAccount(vault);
  }
  await syncText(vault);
  await transferAll(vault, options);
  if (isConnected(vault) && vault.meta.sync.missingBlobs.length > 0) await pullAll(vault);
};

// Before a member or a device goes: every change and every file, on mobile data too.
const sendEverything = (vault) => syncNow(vault, { downloads: false, everything: true });

const startSync = (vault) =>
  vault.exclusive(() => {
    if (!vault.meta.account.token) throw new VaultError('signed-out');

    return vault.meta.sync.enabled || reconcile(vault, { enabled: true, revive: true });
  });

// The server's copy is erased only once this device holds all of it, files included.
const eraseServerCopy = async (vault) => {
  await startSync(vault);
  await syncNow(vault, { everything: true });
  if (!isAlone(vault)) throw new VaultError('not-alone');

  await requestErasure(vault, '/household', { marker: markerOf(vault) });
};

const setSync = async (vault, enabled, { erase } = {}) => {
  if (enabled) return void (await startSync(vault));
  if (!isAlone(vault)) throw new VaultError('not-alone');

  const { notices, sync } = vault.meta;
  const stop = () => vault.exclusive(() => stopSync(vault, { notices }));
  if (erase) {
    await eraseServerCopy(vault).catch(async (error) => {
      if (!sync.enabled) await stop();
      throw error;
    });
  }

  return void (await stop());
};

export { sendEverything, setSync, startSync, syncNow };
