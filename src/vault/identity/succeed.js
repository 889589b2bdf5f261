import { readWrappedKey, unwrapKey, wrapKey } from './deviceKey.js';
import { writeIdentity } from './identity.js';
import { commit } from '../storage/commit.js';

const promote = async (ports, identity) => {
  await writeIdentity(ports, 'identity', identity);
  await ports.keystore.remove('successor');
};

// The next identity waits in its own slot until the data is wrapped for it, so a crash always leaves one that opens.
const nominate = async (vault, identity) => {
  await writeIdentity(vault.ports, 'successor', identity);
  vault.successor = identity;
};

const rewrap = async ({ identity, ports, successor }) => {
  const bytes = await unwrapKey(ports, identity, await readWrappedKey(ports));

  return ['UPDATE device_key SET sealed = ?', [await wrapKey(ports, successor, bytes)]];
};

// Hands the device's data to the nominated identity, together with `change`. Call it inside `exclusive`.
const succeed = async (vault, change) => {
  const { identity, successor } = vault;
  const { successorToken: token, ...account } = vault.meta.account;
  const statements = [...(change.statements ?? []), await rewrap(vault)];
  const predecessors = [...vault.meta.predecessors, identity.member];
  const meta = { account: { ...account, phraseConfirmed: false, token }, predecessors, ...change.meta };

  vault.identity = successor;
  await commit(vault, { ...change, meta, statements }).catch((error) => {
    vault.identity = identity;
    throw error;
  });
  vault.successor = null;
  await promote(vault.ports, successor);
};

export { nominate, promote, succeed };
