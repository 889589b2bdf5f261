import nacl from 'tweetnacl';

import { fromBase64, toBase64 } from '../../../protocol/bytes.js';
import { canSee, keyIdOf } from '../../../protocol/roster.js';

const { nonceLength } = nacl.box;

const once = (compute) => {
  const known = new Map();

  return (name) => (known.has(name) ? known : known.set(name, compute(name))).get(name);
};

// Seals keys only to members whom this device's own verified head lets see them, whoever asked. One throwaway key
// pair serves the batch, so the cost is one public-key operation for each member.
const sealGrants = ({ cipher }, head, keys, wanted) => {
  const allowed = wanted.filter(
    ({ category, keyId, member }) =>
      canSee(head, member, category) && head.categories[category].keys.includes(keyId) && keys[keyId],
  );
  if (allowed.length === 0) return [];

  const pair = nacl.box.keyPair.fromSecretKey(cipher.randomBytes(32));
  const sharedWith = once((member) => nacl.box.before(fromBase64(head.members[member].boxKey), pair.secretKey));

  return allowed.map(({ category, keyId, member }) => {
    const nonce = cipher.randomBytes(nonceLength);
    const box = nacl.box.after(fromBase64(keys[keyId]), nonce, sharedWith(member));

    return {
      category,
      from: toBase64(pair.publicKey),
      keyId,
      member,
      sealed: toBase64(Uint8Array.of(...nonce, ...box)),
    };
  });
};

// The grants that `after` calls for and `before` did not.
const newGrants = (before, after) =>
  Object.keys(after.members).flatMap((member) =>
    Object.entries(after.categories).flatMap(([category, { keys }]) =>
      keys
        .filter(
          (keyId) => !(before && canSee(before, member, category) && before.categories[category].keys.includes(keyId)),
        )
        .map((keyId) => ({ category, keyId, member })),
    ),
  );

// A key is accepted only if its hash is the one that the roster lists.
const openGrants = (identity, head, held, grants) => {
  const sharedWith = once((from) => nacl.box.before(fromBase64(from), fromBase64(identity.boxSecret)));
  const open = ({ from, sealed }) => {
    try {
      const bytes = fromBase64(sealed);

      return toBase64(
        nacl.box.open.after(bytes.subarray(nonceLength), bytes.subarray(0, nonceLength), sharedWith(from)),
      );
    } catch {
      return undefined;
    }
  };
  const result = { keys: {}, rejected: [] };

  for (const grant of grants) {
    const { category, keyId } = grant;
    if (held[keyId] || !canSee(head, identity.member, category) || !head.categories[category].keys.includes(keyId))
      continue;

    const key = open(grant);
    if (key && keyIdOf(key) === keyId) result.keys[keyId] = key;
    else result.rejected.push(keyId);
  }

  return result;
};

export { newGrants, openGrants, sealGrants };
