import { request } from './request.js';
import { isAdmin, newestKey } from '../../../protocol/roster.js';
import { eraseFormer, isAlone } from '../account/erasure.js';
import { headOf } from '../context.js';
import { tidy } from '../outbox/tidy.js';
import { changeRoster } from '../roster/changeRoster.js';
import { sealGrants } from '../roster/grants.js';
import { intendedHead } from '../roster/intents.js';
import { commitMeta } from '../storage/commit.js';

// A category needs a new key once it has lost a reader, and also if no admin was left holding its newest one.
const needsKey = ({ meta }, head, id) => head.categories[id].stale || !meta.keys[newestKey(head, id)];

const extendRoster = async (vault) => {
  const head = headOf(vault);
  if (!head || !isAdmin(head, vault.identity.member) || !(vault.meta.sync.enabled || isAlone(vault))) return false;
  if (vault.meta.intents.length === 0 && !Object.keys(head.categories).some((id) => needsKey(vault, head, id)))
    return false;

  await changeRoster(vault, ['POST', '/roster'], (draft) => {
    const { categories } = intendedHead(vault.meta);

    for (const id of Object.keys(draft.categories))
      draft.categories[id].stale ||= newestKey(draft, id) === newestKey(head, id) && needsKey(vault, head, id);
    for (const id of vault.meta.intents) draft.categories[id] ??= categories[id];
  });

  return true;
};

const repairGrants = async (vault) => {
  const { missingGrants, rejectedKeys } = vault.status;
  if (rejectedKeys.length > 0)
    await request(vault, 'POST', '/grants/reject', { body: { keyIds: [...new Set(rejectedKeys)] } });

  const grants = sealGrants(vault.ports, headOf(vault), vault.meta.keys, missingGrants);
  if (grants.length > 0) await request(vault, 'POST', '/grants', { body: { grants } });

  if (vault.status.missingGrants === missingGrants) vault.status.missingGrants = [];
  rejectedKeys.length = 0;
};

const resendReceipt = async (vault) => {
  const { due, ...body } = vault.meta.receipt ?? {};
  if (!due) return;

  // A store that cannot be reached must not hold up sync; "Restore purchases" sends the receipt again.
  await request(vault, 'POST', '/subscription/verify', { body }).catch((error) => {
    if (error.reason === 'offline') throw error;
  });
  await commitMeta(vault, () => ({ receipt: body }));
};

// What a device does by itself once it is up to date. Gives true if it changed the roster.
const upkeep = async (vault) => {
  const { roster, sync } = vault.meta;
  if (!roster || sync.behind || vault.status.fork) return false;

  if (sync.enabled) {
    await resendReceipt(vault);
    await repairGrants(vault);
    await eraseFormer(vault);
  }
  await tidy(vault);

  return extendRoster(vault);
};

export { upkeep };
