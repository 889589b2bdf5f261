import { adopt } from './adopt.js';
import { headAt, readEntries, sharedLength, verifyEntries } from './chain.js';
import { newGrants, sealGrants } from './grants.js';
import { isAdmin } from '../../../protocol/roster.js';
import { headOf } from '../context.js';
import { reconcile } from '../sync/reconcile.js';
import { request, seenBy, settle } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

// Gives undefined if the server has lost a commit that this device has `seen`.
const fetchEntries = (vault, seen) =>
  request(vault, 'GET', seen ? `/roster?seen=${seen}` : '/roster').then(
    ({ entries }) => entries ?? [],
    (error) => {
      if (seen && error.reason === 'reset') return undefined;

      const absent = error.reason === 'no-household' || (error.reason === 'erased' && vault.meta.sync.revive);
      if (!absent) throw error;

      return [];
    },
  );

const upload = (vault, entries) => {
  const { keys, sync } = vault.meta;
  const head = headOf(vault);
  const grants = isAdmin(head, vault.identity.member)
    ? sealGrants(vault.ports, head, keys, newGrants(undefined, head))
    : [];

  return request(vault, 'POST', '/households', {
    body: { entries, grants, replace: sync.replace, revive: sync.revive },
  });
};

const forked = (vault, theirs) => {
  vault.status.fork = { theirs };

  return new VaultError('fork');
};

// Compares the server's whole chain with this device's: takes what follows it, sends what the server lacks, or stops.
const alignRoster = async (vault) => {
  const { epoch } = vault;
  const { hashes, head } = vault.meta.roster;
  const [ours, theirs] = [await readEntries(vault), await fetchEntries(vault, seenBy(vault.meta.sync))];
  // A restore is noted before any entry takes rows away, since some of them may now exist only here.
  if (!theirs) {
    const noted = await settle(vault, epoch, () => reconcile(vault).then(() => true));

    return noted && alignRoster(vault);
  }

  const shared = sharedLength(hashes, theirs);
  if (shared === theirs.length && shared < hashes.length) {
    await upload(vault, ours).catch((error) => {
      throw error.reason === 'fork' ? forked(vault, []) : error;
    });
  } else if (shared < theirs.length) {
    if (shared === 0) throw new VaultError('bad-entry');

    const heads = await verifyEntries(headAt(ours, shared), theirs.slice(shared));
    const diverged = shared < hashes.length;
    // A branch is given up only for an entry that names it, signed by someone who is an admin on it too.
    if (diverged && !heads.some(({ by, merged }) => merged?.includes(head.hash) && isAdmin(head, by))) {
      throw forked(vault, theirs);
    }

    await settle(vault, epoch, async () => {
      if (headOf(vault).hash !== head.hash) return;
      if (diverged) await reconcile(vault);
      await adopt(vault, theirs.slice(shared), heads);
    });
  }
  vault.status.fork = null;
};

export { alignRoster };
