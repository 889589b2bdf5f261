import { STATEMENT } from '../../../protocol/signing.js';
import { newId } from '../context.js';
import { signAs } from '../identity/identity.js';
import { verifyEntries } from '../roster/chain.js';
import { request } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

// Binds a token to an identity. With a `name`, a key that the server does not know gets a new account.
const prove = (vault, { server, token }, identity, name) => {
  const { origin } = new URL(server);
  const { boxKey, signKey } = identity;
  const device = { id: vault.meta.device ?? (vault.deviceId ??= newId(vault)), name: vault.ports.deviceName };
  const signature = signAs(identity, STATEMENT.session(token, origin));

  return request(vault, 'POST', '/auth/key', {
    body: { boxKey, device, name, origin, signature, signKey },
    server,
    token,
  });
};

// A session for another identity under the same email.
const proveSuccessor = async (vault, identity, name) => {
  const { token } = await request(vault, 'POST', '/auth/successor');
  const session = { server: vault.meta.account.server, token };

  return { account: await prove(vault, session, identity, name), session };
};

// The checker has verified each member's own signature, on the first entry or on their proof. So a chain that ends
// with this member in it is one that they signed for.
const fetchHousehold = async (vault, { server, token }, household, member) => {
  const { entries } = await request(vault, 'GET', '/roster', { household, server, token });
  const heads = await verifyEntries(undefined, entries);
  if (!heads.at(-1)?.members[member] || heads[0].household !== household) throw new VaultError('bad-entry');

  return { entries, heads, member, sync: { enabled: true, first: true } };
};

export { fetchHousehold, prove, proveSuccessor };
