import { gather, installation } from './install.js';
import { LIMITS } from '../../../protocol/limits.js';
import { DEFAULT_CATEGORIES, isAdmin } from '../../../protocol/roster.js';
import { headOf, newId } from '../context.js';
import { applyNow, enqueue } from '../outbox/apply.js';
import { buildEntry, memberEntry } from '../roster/buildEntry.js';
import { householdCategory, intendedHead, newCategory } from '../roster/intents.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

const CLOSED_TO_TEENS = ['financial_legal', 'mortgage'];

const cleanName = (text) => {
  const name = text.replace(/\s+/g, ' ').trim();
  if (name.length === 0 || name.length > LIMITS.nameChars) throw new VaultError('invalid');

  return name;
};

// A category's name is a record in it, under the category's own id.
const naming = (id, data) => ({ category: id, data, id, kind: 'name', parent: null, type: 'create' });

const found = async (vault, name, options) => {
  const { entry, head, keys } = await buildEntry(vault, undefined, (draft) => {
    draft.household = newId(vault);
    draft.members[vault.identity.member] = memberEntry({ ...vault.identity, name: vault.meta.account.name }, 'admin');
    draft.categories[newId(vault)] = newCategory('household', { adult: 'view', teen: 'view' });

    for (const kind of DEFAULT_CATEGORIES) {
      draft.categories[newId(vault)] = newCategory(kind, {
        adult: 'edit',
        teen: CLOSED_TO_TEENS.includes(kind) ? 'none' : 'view',
      });
    }
  });
  const named = naming(householdCategory(head), { name: cleanName(name) });

  const change = await installation(vault, { ...options, entries: [entry], heads: [head], keys });
  const { meta, queues } = enqueue(vault, [named], change.queues);
  await commit(vault, { ...change, meta: { ...change.meta, ...meta }, queues });
};

const createHousehold = (vault, { name, sync }) =>
  vault.exclusive(() => {
    if (headOf(vault)) throw new VaultError('other-household');

    return found(vault, name, { sync: { enabled: Boolean(sync && vault.meta.account.token) } });
  });

// The way out of a fork that no admin can end: a new household of one, from this device's copy.
const startAfresh = async (vault) => {
  await gather(vault);
  await vault.exclusive(() =>
    found(vault, vault.names.get(householdCategory(headOf(vault)))?.data?.name ?? vault.meta.account.name, {
      bring: true,
      sync: { enabled: vault.meta.sync.enabled, replace: true },
    }),
  );
};

const addCategory = (vault, name) =>
  vault.exclusive(async () => {
    if (!isAdmin(headOf(vault), vault.identity.member)) throw new VaultError('access');
    if (Object.keys(intendedHead(vault.meta).categories).length >= LIMITS.categories) throw new VaultError('too-large');

    const id = newId(vault);
    await applyNow(vault, [naming(id, { name: cleanName(name) })], { meta: { intents: [...vault.meta.intents, id] } });

    return id;
  });

const patchName = (vault, id, set) =>
  vault.exclusive(async () => {
    await applyNow(vault, [vault.names.has(id) ? { id, set, type: 'patch' } : naming(id, set)]);
  });

const renameCategory = async (vault, id, name) => patchName(vault, id, { name: cleanName(name) });

const renameHousehold = (vault, name) => renameCategory(vault, householdCategory(headOf(vault)), name);

const orderCategories = (vault, order) => patchName(vault, householdCategory(headOf(vault)), { order });

export { addCategory, cleanName, createHousehold, orderCategories, renameCategory, renameHousehold, startAfresh };
