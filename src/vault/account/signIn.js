import { initialise, loadAs } from './device.js';
import { cleanName } from './household.js';
import { gather, installation } from './install.js';
import { joiningOf } from './joining.js';
import { fetchHousehold, prove, proveSuccessor } from './session.js';
import { headOf, interrupt, newId } from '../context.js';
import { readWrappedKey } from '../identity/deviceKey.js';
import { deriveIdentity, randomIdentity, writeIdentity } from '../identity/identity.js';
import { nominate, succeed } from '../identity/succeed.js';
import { publish } from '../state.js';
import { commit, commitMeta } from '../storage/commit.js';
import { reconcile } from '../sync/reconcile.js';
import { request } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

const phrases = () => import('../identity/phrase.js');

const identityOf = async (text) => deriveIdentity((await phrases()).seedOf(text));

const isOtherKey = ({ reason }) => reason === 'other-email' || reason === 'unknown-key';

const asWrongPhrase = (error) => Promise.reject(isOtherKey(error) ? new VaultError('wrong-phrase') : error);

const accountFrom = ({ server, token }, { email, name }, phraseConfirmed) => ({
  email,
  name,
  phraseConfirmed,
  server,
  token,
});

// Everything is fetched before anything is stored, so a failure leaves the device as it was.
const arrive = async (vault, session, identity, answer, phraseConfirmed) => {
  const found = answer.household && (await fetchHousehold(vault, session, answer.household, identity.member));
  const joining = await joiningOf(answer);

  await vault.exclusive(async () => {
    const account = accountFrom(session, answer, phraseConfirmed);
    if (!vault.identity) await initialise(vault, identity, account);

    const change = found ? await installation(vault, found) : { meta: { joining } };
    await commit(vault, { ...change, meta: { ...change.meta, account } });
  });
  vault.signIn = undefined;
};

// Signing in never wipes. A vault that has not had an account starts to sync, unless the email has another household.
const resume = async (vault, session, known) => {
  const { identity, meta } = vault;
  const answer = await prove(vault, session, identity, meta.account.name);
  const { household } = headOf(vault) ?? {};

  if (!household) {
    await arrive(vault, session, identity, answer, meta.account.phraseConfirmed);

    return known && !answer.household && !answer.joining;
  }

  const another = known && answer.household !== household && !meta.sync.enabled;
  await vault.exclusive(async () => {
    interrupt(vault);
    vault.status.problem = null;
    await commit(vault, { meta: { account: accountFrom(session, answer, meta.account.phraseConfirmed) } });
    if (!meta.account.email && !another) await reconcile(vault, { enabled: true, revive: true });
  });

  return another;
};

const serverInfo = (vault, server) => request(vault, 'GET', '/health', { server });

const requestCode = (vault, { email, server }) => request(vault, 'POST', '/auth/code', { body: { email }, server });

const verifyCode = async (vault, { code, email, server }) => {
  // A code works once, so a second try after a failure further on carries on with the token that it bought.
  const attempt = JSON.stringify([code, email, server]);
  if (vault.signIn?.attempt !== attempt) {
    vault.signIn = {
      ...(await request(vault, 'POST', '/auth/verify', { body: { code, email }, server })),
      attempt,
      server,
    };
  }

  const { known, ...session } = vault.signIn;
  if (vault.identity) return { known: await resume(vault, session, known) };

  // On iOS the seed outlives a reinstall. Whether its phrase was ever written down does not.
  const answer =
    vault.leftover &&
    (await prove(vault, session, vault.leftover).catch((error) =>
      isOtherKey(error) ? undefined : Promise.reject(error),
    ));
  if (answer) await arrive(vault, session, vault.leftover, answer, false);

  return { known: known && !answer };
};

const startIdentity = async (vault, { name }) => {
  if (vault.identity || vault.locked) throw new VaultError('invalid');

  const identity = randomIdentity(vault.ports);
  const account = { name: cleanName(name), phraseConfirmed: false };
  if (vault.signIn)
    return arrive(vault, vault.signIn, identity, await prove(vault, vault.signIn, identity, account.name), false);

  return vault.exclusive(async () => {
    await initialise(vault, identity, account);
    publish(vault);
  });
};

// The data may be a copy from another phone's backup, and two phones must share neither a write counter nor a session.
const unlockWith = (vault, identity) =>
  vault.exclusive(async () => {
    if (!(await loadAs(vault, identity, await readWrappedKey(vault.ports)))) throw new VaultError('wrong-phrase');

    const account = { ...vault.meta.account, phraseConfirmed: true, token: undefined };
    await commit(vault, { meta: { account, device: newId(vault) } });
    await writeIdentity(vault.ports, 'identity', identity);
  });

// Becomes the identity of another phrase, under the same email, and takes up its household.
const switchIdentity = async (vault, text, { bring } = {}) => {
  const identity = await identityOf(text);
  const { account, session } = await proveSuccessor(vault, identity).catch(asWrongPhrase);
  if (!account.household) throw new VaultError('wrong-phrase');

  const found = await fetchHousehold(vault, session, account.household, identity.member);
  if (bring) await gather(vault);
  await vault.exclusive(async () => {
    await nominate(vault, identity);
    const change = await installation(vault, { ...found, bring });
    await succeed(vault, { ...change, meta: { ...change.meta, account: accountFrom(session, account, true) } });
  });
};

const enterPhrase = async (vault, text) => {
  if (vault.identity) return switchIdentity(vault, text, { bring: true });

  const identity = await identityOf(text);
  if (vault.locked) return unlockWith(vault, identity);
  if (!vault.signIn) throw new VaultError('signed-out');

  return arrive(vault, vault.signIn, identity, await prove(vault, vault.signIn, identity).catch(asWrongPhrase), true);
};

const checkPhrase = async ({ identity }, text) => {
  if ((await identityOf(text)).seed !== identity.seed) throw new VaultError('wrong-phrase');

  return true;
};

const getPhrase = async ({ identity }) => (await phrases()).phraseOf(identity);

const confirmPhrase = (vault) =>
  commitMeta(vault, ({ account }) => ({ account: { ...account, phraseConfirmed: true } }));

export {
  checkPhrase,
  confirmPhrase,
  enterPhrase,
  getPhrase,
  identityOf,
  requestCode,
  serverInfo,
  startIdentity,
  switchIdentity,
  unlockWith,
  verifyCode,
};
