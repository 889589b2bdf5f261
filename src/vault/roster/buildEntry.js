import { verifyEntries } from './chain.js';
import { newGrants, sealGrants } from './grants.js';
import { toBase64 } from '../../../protocol/bytes.js';
import { canSee, isAdmin, keyIdOf, losesReader, ROSTER_FORMAT } from '../../../protocol/roster.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { signAs } from '../identity/identity.js';

/**
 * Signs the entry that follows `before`. `change` edits a copy of its { members, categories, teenEdit }, and sets
 * `stale` on a category to force a rotation. Every category that is new or has lost a reader gets a new key, unless
 * the signer is about to lose it: then it stays `stale` for the next admin.
 */
const buildEntry = async (vault, before, change) => {
  const { identity, ports } = vault;
  const { categories = {}, household, members = {}, teenEdit = false } = JSON.parse(JSON.stringify(before ?? {}));
  const draft = { categories, household, members, teenEdit };
  change(draft);

  const keys = {};
  for (const [id, category] of Object.entries(draft.categories)) {
    const due = !before?.categories[id] || category.stale || losesReader(before, draft, id);
    const rotates = due && isAdmin(before ?? draft, identity.member) && canSee(draft, identity.member, id);

    if (rotates) {
      const key = toBase64(ports.cipher.randomBytes(32));
      keys[keyIdOf(key)] = key;
      category.keys.push(keyIdOf(key));
    }
    category.stale = due && !rotates;
  }

  const body = JSON.stringify({
    ...draft,
    at: ports.clock.now(),
    by: identity.member,
    format: ROSTER_FORMAT,
    index: before ? before.index + 1 : 0,
    prev: before?.hash ?? null,
  });
  const entry = { body, signature: signAs(identity, STATEMENT.entry(body)) };
  const [head] = await verifyEntries(before, [entry]);
  const grants = () => sealGrants(ports, head, { ...vault.meta.keys, ...keys }, newGrants(before, head));

  return { entry, grants, head, keys };
};

const memberEntry = ({ boxKey, name, proof, signKey }, role) => ({ boxKey, name, proof, role, signKey });

export { buildEntry, memberEntry };
