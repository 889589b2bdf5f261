import { alignRoster } from './align.js';
import { buildEntry } from './buildEntry.js';
import { readEntries, sharedLength } from './chain.js';
import { keepKeys } from './changeRoster.js';
import { isAdmin, LEVELS, ROLES, storedHead } from '../../../protocol/roster.js';
import { request } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

const lower = (scale, first, second) => scale[Math.min(scale.indexOf(first), scale.indexOf(second))];

const bodiesFrom = (entries, index) => entries.slice(index).map(({ body }) => JSON.parse(body));

// Someone whom a branch once held and no longer does was removed on it.
const removedOn = (bodies) =>
  bodies.flatMap(({ members }) => Object.keys(members)).filter((id) => !bodies.at(-1).members[id]);

const joinBranches = (draft, ours, removed) => {
  for (const [id, member] of Object.entries(ours.members)) {
    draft.members[id] = {
      ...(draft.members[id] ?? member),
      role: lower(ROLES, member.role, (draft.members[id] ?? member).role),
    };
  }
  removed.forEach((id) => delete draft.members[id]);

  for (const [id, category] of Object.entries(ours.categories)) {
    const { access, keys } = draft.categories[id] ?? category;

    draft.categories[id] = {
      access: {
        adult: lower(LEVELS, access.adult, category.access.adult),
        teen: lower(LEVELS, access.teen, category.access.teen),
      },
      keys: [...new Set([...keys, ...category.keys])],
      kind: category.kind,
    };
  }
  Object.values(draft.categories).forEach((category) => (category.stale = true));
  draft.teenEdit &&= ours.teenEdit;
};

// Puts an entry on the server's branch that names this one, keeps every removal, the lower access and all keys,
// and rotates.
const endFork = async (vault) => {
  const failure = await alignRoster(vault).catch((error) => error);
  if (!failure) return;
  if (failure.reason !== 'fork') throw failure;

  const { theirs } = vault.status.fork;
  const { hashes, head } = vault.meta.roster;
  const { member } = vault.identity;
  if (theirs.length === 0 || !isAdmin(head, member) || !isAdmin(storedHead(theirs), member))
    throw new VaultError('access');

  const shared = sharedLength(hashes, theirs);
  const branches = [await readEntries(vault), theirs].map((entries) => bodiesFrom(entries, shared - 1));
  const { entry, grants, keys } = await buildEntry(vault, storedHead(theirs), (draft) => {
    joinBranches(draft, head, branches.flatMap(removedOn));
    draft.merged = [
      ...new Set([...hashes.slice(shared), ...branches[0].slice(1).flatMap(({ merged = [] }) => merged)]),
    ];
  });

  await keepKeys(vault, keys);
  await request(vault, 'POST', '/roster', { body: { entry, grants: grants() } });
  await alignRoster(vault);
};

export { endFork };
