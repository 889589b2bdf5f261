import { wipe } from './device.js';
import { checkAccount } from './joining.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { headOf } from '../context.js';
import { attachmentsOf, transferAll } from '../files/transfers.js';
import { signAs } from '../identity/identity.js';
import { carriesContent } from '../outbox/steps.js';
import { buildEntry } from '../roster/buildEntry.js';
import { commitMeta } from '../storage/commit.js';
import { reconcile } from '../sync/reconcile.js';
import { request } from '../sync/request.js';
import { isConnected, pullAll, syncText } from '../sync/rounds.js';
import { stopSync } from '../sync/stopSync.js';
import { VaultError } from '../VaultError.js';

const FAREWELL_MS = 3000;

const isAlone = (vault) => Object.keys(headOf(vault).members).length === 1;

const markerOf = (vault) => {
  const at = vault.ports.clock.now();

  return {
    at,
    by: vault.identity.member,
    signature: signAs(vault.identity, STATEMENT.erase(headOf(vault).household, at)),
  };
};

// The open poll hears of the erasure first, and stopping sync would cut off this request's own answer.
const requestErasure = (vault, path, body) => {
  const answer = request(vault, 'DELETE', path, { body });
  vault.erasing = answer.catch(() => {});

  return answer;
};

const syncNow = async (vault, options) => {
  const { account, joining, roster } = vault.meta;

  if (account?.token && (!roster || (joining && joining.status !== 'declined'))) await checkAccount(vault);
  await syncText(vault);
  await transferAll(vault, options);
  if (isConnected(vault) && vault.meta.sync.missingBlobs.length > 0) await pullAll(vault);
};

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

// What signing out would lose, after one more try at sending it.
const onlyHere = async (vault) => {
  await syncNow(vault, { everything: vault.meta.sync.missingBlobs.length > 0 || vault.queues.size > 0 }).catch(
    () => {},
  );

  const { roster, sync } = vault.meta;
  const isOwn = (step) => carriesContent(step) || step.author === vault.identity.member;
  const isUnsent = ({ blob, id }) =>
    vault.files.has(blob.sha256) && (!vault.held.has(id) || sync.missingBlobs.includes(id));

  return {
    changes: [...vault.folds.values()].flatMap(({ ready, steps }) =>
      steps.filter((step) => isOwn(step) || ready.includes(step)),
    ).length,
    everything: Boolean(roster) && !sync.enabled,
    files: sync.enabled ? attachmentsOf(vault).filter(isUnsent).length : 0,
  };
};

const signOut = async (vault) => {
  if (vault.meta.account?.token) await request(vault, 'POST', '/auth/out', { timeout: FAREWELL_MS }).catch(() => {});
  await wipe(vault);
};

const farewell = async (vault) => {
  const head = headOf(vault);
  if (!head) return {};
  if (isAlone(vault)) return { marker: markerOf(vault) };

  return { entry: (await buildEntry(vault, head, (draft) => delete draft.members[vault.identity.member])).entry };
};

const deleteAccount = async (vault) => {
  if (vault.meta.account.email) {
    await syncText(vault);
    await requestErasure(vault, '/account', await farewell(vault));
  }
  await wipe(vault);
};

const listDevices = async (vault) => (await request(vault, 'GET', '/devices')).devices;

const signOutDevice = (vault, id) => request(vault, 'DELETE', `/devices/${id}`);

// The receipt is kept, to be sent again if the server is ever restored to a time before it.
const verifyPurchase = async (vault, receipt) => {
  const { premiumUntil } = await request(vault, 'POST', '/subscription/verify', { body: receipt });

  await commitMeta(vault, ({ sync }) => ({ receipt, sync: { ...sync, premiumUntil } }));
  await syncText(vault).catch(() => {});

  return { premiumUntil };
};

const setEntitlement = (vault, premiumUntil) => commitMeta(vault, () => ({ entitlement: premiumUntil ?? null }));

const dismissNotice = (vault, id) =>
  commitMeta(vault, ({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));

export {
  deleteAccount,
  dismissNotice,
  listDevices,
  onlyHere,
  setEntitlement,
  setSync,
  signOut,
  signOutDevice,
  startSync,
  syncNow,
  verifyPurchase,
};
