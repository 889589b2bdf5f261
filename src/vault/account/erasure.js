import { STATEMENT } from '../../../protocol/signing.js';
import { headOf } from '../context.js';
import { signAs } from '../identity/identity.js';
import { commitMeta } from '../storage/commit.js';
import { request } from '../sync/request.js';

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

// A household of one that its member has left for another is erased once the new one has all that was brought.
const eraseFormer = async (vault) => {
  const { former, sync } = vault.meta;
  if (!former) return;

  const isBringing =
    [...vault.queues.values()].some((steps) => steps.some(({ carried }) => carried)) ||
    sync.missingBlobs.some((id) => vault.files.has(vault.shown.get(id)?.blob?.sha256));
  if (isBringing) return;

  const { household, marker } = former;
  await request(vault, 'DELETE', '/household', { body: { marker }, household }).catch((error) => {
    if (!['erased', 'no-household', 'not-alone', 'removed'].includes(error.reason)) throw error;
  });
  await commitMeta(vault, (meta) => (meta.former === former ? { former: null } : {}));
};

export { eraseFormer, isAlone, markerOf, requestErasure };
