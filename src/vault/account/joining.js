import { checkAccount } from './moving.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { signAs } from '../identity/identity.js';
import { verifyEntries } from '../roster/chain.js';
import { commitMeta } from '../storage/commit.js';
import { request } from '../sync/request.js';

const joiningOf = async ({ joining }) => {
  if (!joining) return null;

  const [{ hash, household }] = await verifyEntries(undefined, [joining.genesis]);

  return { genesis: hash, household, status: joining.confirmed ? 'waiting' : 'comparing' };
};

// The code only buys "pending". The present vault stays as it is until an admin has approved.
const join = async (vault, code, { bring = true } = {}) => {
  const answer = await request(vault, 'POST', '/join', { body: { code: code.replace(/[\s-]/g, '') } });
  const joining = { ...(await joiningOf(answer)), bring };

  await commitMeta(vault, () => ({ joining }));
};

const joinWords = async ({ identity, meta }) =>
  (await import('../identity/phrase.js')).comparisonWords(meta.joining.genesis, identity);

// The proof names the first roster entry, so it is signed only once the person has compared the words.
const confirmJoin = async (vault) => {
  const proof = signAs(vault.identity, STATEMENT.join(vault.meta.joining.genesis, vault.identity));

  await request(vault, 'POST', '/join/confirm', { body: { proof } });
  await commitMeta(vault, ({ joining }) => ({ joining: joining && { ...joining, status: 'waiting' } }));
};

const cancelJoin = async (vault) => {
  if (vault.meta.joining?.status !== 'declined') await request(vault, 'DELETE', '/join');
  await commitMeta(vault, () => ({ joining: null }));
  // An admin may have approved just before. If this fails, the device asks again when it next wakes.
  await checkAccount(vault).catch(() => {});
};

const dismissRemoval = (vault) => commitMeta(vault, () => ({ removed: null }));

export { cancelJoin, confirmJoin, dismissRemoval, join, joiningOf, joinWords };
