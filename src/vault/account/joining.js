import { installation } from './install.js';
import { fetchHousehold } from './session.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { headOf } from '../context.js';
import { signAs } from '../identity/identity.js';
import { verifyEntries } from '../roster/chain.js';
import { commit, commitMeta } from '../storage/commit.js';
import { request, settle } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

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

const setStatus = (vault, status) =>
  commitMeta(vault, ({ joining }) => ({ joining: joining && { ...joining, status } }));

// The proof names the first roster entry, so it is signed only once the person has compared the words.
const confirmJoin = async (vault) => {
  const proof = signAs(vault.identity, STATEMENT.join(vault.meta.joining.genesis, vault.identity));

  await request(vault, 'POST', '/join/confirm', { body: { proof } });
  await setStatus(vault, 'waiting');
};

const cancelJoin = async (vault) => {
  if (vault.meta.joining?.status !== 'declined') await request(vault, 'DELETE', '/join');
  await commitMeta(vault, () => ({ joining: null }));
};

// Asks whether this account has been admitted, declined, or given a household by another of its devices.
const checkAccount = async (vault) => {
  const { epoch, identity, meta } = vault;
  const answer = await request(vault, 'GET', '/account');
  const awaited = meta.joining ? answer.household === meta.joining.household : answer.household && !headOf(vault);

  if (awaited) {
    const found = await fetchHousehold(vault, meta.account, answer.household, identity.member);
    if (meta.joining && found.heads[0].hash !== meta.joining.genesis) throw new VaultError('bad-entry');

    await settle(vault, epoch, async () =>
      commit(vault, await installation(vault, { ...found, bring: meta.joining?.bring ?? true })),
    );
  } else if (meta.joining && !answer.joining && vault.meta.joining === meta.joining) {
    await setStatus(vault, 'declined');
  }
};

const dismissRemoval = (vault) => commitMeta(vault, () => ({ removed: null }));

export { cancelJoin, checkAccount, confirmJoin, dismissRemoval, join, joiningOf, joinWords };
