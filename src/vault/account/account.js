import { wipe } from './device.js';
import { isAlone, markerOf, requestErasure } from './erasure.js';
import { checkAccount } from './moving.js';
import { sendEverything } from './syncSwitch.js';
import { headOf } from '../context.js';
import { attachmentsOf } from '../files/states.js';
import { carriesContent } from '../outbox/steps.js';
import { buildEntry } from '../roster/buildEntry.js';
import { commitMeta } from '../storage/commit.js';
import { request } from '../sync/request.js';
import { isConnected, syncText } from '../sync/rounds.js';

const FAREWELL_MS = 3000;

// What signing out would lose, after one more try at sending it.
const onlyHere = async (vault) => {
  await sendEverything(vault).catch(() => {});
  if (isConnected(vault)) await checkAccount(vault).catch(() => {});

  const { roster, sync } = vault.meta;
  const isOwn = (step) => carriesContent(step) || step.author === vault.identity.member;
  const isUnsent = ({ blob, id }) =>
    vault.files.has(blob.sha256) && (!vault.held.has(id) || sync.missingBlobs.includes(id));

  return {
    changes: [...vault.folds.values()].flatMap(({ ready, steps }) =>
      steps.filter((step) => isOwn(step) || ready.includes(step)),
    ).length,
    everything: Boolean(roster) && (!sync.enabled || vault.status.moved),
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

export { deleteAccount, dismissNotice, listDevices, onlyHere, setEntitlement, signOut, signOutDevice, verifyPurchase };
