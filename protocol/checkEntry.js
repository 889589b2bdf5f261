import { dequal } from 'dequal';
import nacl from 'tweetnacl';

import { fromBase64 } from './bytes.js';
import { canSee, hashOf, isAdmin, losesReader, memberIdOf } from './roster.js';
import { entryBody, signedEntry } from './schemas.js';
import { STATEMENT, verify } from './signing.js';

class EntryError extends Error {
  constructor(message, reason = 'bad-entry') {
    super(message);
    this.reason = reason;
  }
}

const demand = (condition, message, reason) => {
  if (!condition) throw new EntryError(message, reason);
};

// Any scalar takes a low-order point to zero, which would make a grant readable by everyone.
const isSoundBoxKey = (boxKey) => nacl.scalarMult(new Uint8Array(32).fill(1), fromBase64(boxKey)).some(Boolean);

const parse = (entry) => {
  try {
    const body = JSON.parse(signedEntry.parse(entry).body);

    return entryBody.parse(body);
  } catch {
    throw new EntryError('The roster entry is malformed.');
  }
};

const checkMembers = (before, after) => {
  for (const [id, member] of Object.entries(after.members)) {
    const known = before?.members[id];

    if (known) {
      demand(dequal({ ...known, role: member.role }, member), 'Only the role of a member can change.');
    } else {
      demand(id === memberIdOf(member.signKey) && isSoundBoxKey(member.boxKey), 'A member has an unusable key.');
      demand(
        !before || (member.proof && verify(member.signKey, STATEMENT.join(before.genesis, member), member.proof)),
        'A new member did not sign for this household.',
      );
    }
  }

  demand(
    Object.keys(after.members).some((id) => isAdmin(after, id)),
    'A household needs an admin.',
    'last-admin',
  );
};

const checkCategories = (before, after) => {
  const hidden = Object.values(after.categories).filter(({ kind }) => kind === 'household');
  demand(
    hidden.length === 1 && dequal(hidden[0].access, { adult: 'view', teen: 'view' }),
    'Every member views the household category, and only admins edit it.',
  );

  for (const [id, { keys, kind, stale }] of Object.entries(before?.categories ?? {})) {
    const next = after.categories[id];
    demand(
      next?.kind === kind && keys.every((key, index) => next.keys[index] === key),
      'Categories and their keys stay in the roster.',
    );

    const rotated = next.keys.length > keys.length;
    demand(!rotated || canSee(after, after.by, id), 'Nobody makes a key that they are about to lose.');
    demand(next.stale === (!rotated && (stale || losesReader(before, after, id))), 'A due rotation must be recorded.');
  }
};

const checkLeaving = (before, after) => {
  const others = Object.entries(before.members).filter(([id]) => id !== after.by);
  const settings = ({ categories, merged, teenEdit }) => ({
    categories: Object.entries(categories).map(([id, { access, keys }]) => [id, access, keys]),
    merged,
    teenEdit,
  });

  demand(
    dequal(after.members, Object.fromEntries(others)) &&
      dequal(settings(after), settings({ ...before, merged: undefined })),
    'A member who is not an admin can only leave.',
  );
};

// Returns the head that `entry` makes on top of `before` (undefined for the first entry), or throws an EntryError.
const checkEntry = (before, entry) => {
  const hash = hashOf(entry ?? {});
  const after = { ...parse(entry), genesis: before?.genesis ?? hash, hash };

  demand(
    before
      ? after.index === before.index + 1 && after.prev === before.hash && after.household === before.household
      : after.index === 0 && after.prev === null && Object.keys(after.members).length === 1,
    'The roster entry does not follow the one before it.',
  );

  const signer = (before ?? after).members[after.by];
  demand(signer && verify(signer.signKey, STATEMENT.entry(entry.body), entry.signature), 'The signature is wrong.');

  if (before && !isAdmin(before, after.by)) checkLeaving(before, after);
  checkMembers(before, after);
  checkCategories(before, after);

  return after;
};

export { checkEntry, EntryError };
