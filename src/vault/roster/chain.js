import { hashOf, storedHead } from '../../../protocol/roster.js';
import { readValues } from '../storage/sealed.js';
import { VaultError } from '../VaultError.js';

const entryName = (index) => `entry/${index}`;

const readEntries = (vault) =>
  readValues(
    vault,
    'lazy',
    (vault.meta.roster?.hashes ?? []).map((_, index) => entryName(index)),
  );

// The head after each of `entries`. The checker is loaded only when there is an entry to check.
const verifyEntries = async (before, entries) => {
  const { checkEntry } = await import('../../../protocol/checkEntry.js');
  const heads = [];

  try {
    for (const entry of entries) heads.push(checkEntry(heads.at(-1) ?? before, entry));
  } catch (error) {
    throw new VaultError(error.reason === 'last-admin' ? 'last-admin' : 'bad-entry');
  }

  return heads;
};

const sharedLength = (hashes, entries) => {
  const index = entries.findIndex((entry, position) => hashOf(entry) !== hashes[position]);

  return index < 0 ? entries.length : index;
};

const headAt = (entries, length) => (length > 0 ? storedHead(entries.slice(0, length)) : undefined);

// What `commit` stores so that verified entries replace the chain from their first index on.
const storedChain = (roster, entries, heads) => {
  const hashes = [...(roster?.hashes.slice(0, heads[0].index) ?? []), ...heads.map(({ hash }) => hash)];
  const members = heads.flatMap((head) => Object.entries(head.members));
  const names = { ...roster?.names, ...Object.fromEntries(members.map(([id, { name }]) => [id, name])) };

  return {
    lazy: Object.fromEntries(
      entries.map(({ body, signature }, position) => [entryName(heads[position].index), { body, signature }]),
    ),
    roster: { hashes, head: heads.at(-1), names },
  };
};

export { headAt, readEntries, sharedLength, storedChain, verifyEntries };
