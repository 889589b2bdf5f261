import { reconcile } from './reconcile.js';
import { settle } from './request.js';
import { stopSync } from './stopSync.js';
import { STATEMENT, verify } from '../../../protocol/signing.js';
import { headOf } from '../context.js';
import { alignRoster } from '../roster/align.js';
import { publish } from '../state.js';
import { commit } from '../storage/commit.js';

const isGenuine = ({ household, members }, marker) => {
  try {
    return verify(members[marker.by].signKey, STATEMENT.erase(household, marker.at), marker.signature);
  } catch {
    return false;
  }
};

// The server's word alone drops nothing: only a signed entry or marker does.
const remedy = async (vault, error, epoch) => {
  const { marker, reason, session } = error;
  if (vault.epoch !== epoch) throw error;

  if (reason === 'reset') return settle(vault, epoch, () => reconcile(vault));
  if (reason === 'no-household' || reason === 'removed' || (reason === 'erased' && vault.meta.sync.revive)) {
    return alignRoster(vault);
  }
  if (reason === 'erased' && isGenuine(headOf(vault), marker)) {
    const notice = { data: {}, id: marker.by, type: 'erased' };
    await vault.erasing;

    // Sync is off already if it was this device that asked.
    return settle(
      vault,
      epoch,
      () => vault.meta.sync.enabled && stopSync(vault, { notices: [...vault.meta.notices, notice] }),
    );
  }
  if (reason === 'signed-out') {
    await vault.exclusive(() => {
      const { account } = vault.meta;

      return (
        session === `Bearer ${account?.token}` && commit(vault, { meta: { account: { ...account, token: undefined } } })
      );
    });
  }

  throw error;
};

// Runs one sync task. Gives undefined after a failure that was put right or no longer matters, and shows any other.
const attempt = async (vault, task) => {
  const { epoch } = vault;

  try {
    return await task().catch((error) => remedy(vault, error, epoch).then(() => undefined));
  } catch (error) {
    if (vault.epoch !== epoch) return undefined;

    vault.status.problem = error.reason ?? 'failed';
    publish(vault);
    throw error;
  }
};

export { attempt };
