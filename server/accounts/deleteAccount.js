import { findAccount, householdsOf } from './account.js';
import { isAdmin } from '../../protocol/roster.js';
import { memberCount } from '../households/access.js';
import { changeHousehold } from '../households/change.js';
import { clearHousehold, eraseWithMarker } from '../households/erase.js';
import { withdraw } from '../households/joining.js';
import { appendEntry } from '../households/roster.js';
import { insist } from '../Refusal.js';

const depart = async (context, change, { input: { entry, marker }, member }) => {
  const { head } = change;
  if (!head?.members[member]) return;
  if (marker && (!entry || memberCount(head) === 1)) return eraseWithMarker(change, member, marker);

  const others = Object.keys(head.members).filter((id) => id !== member);
  insist(entry || !others.length || others.some((id) => isAdmin(head, id)), 'last-admin');
  insist(entry, 'invalid', { message: 'The account has a household, so it needs an entry or a marker.' });

  await appendEntry(context, change, member, { entry }, (after) =>
    insist(!after.members[member], 'bad-entry', { message: 'The entry does not remove the caller.' }),
  );
};

// A household that this person had alone before joining another would otherwise stay for ever.
const clearIfAlone = async (change, member) => {
  if (memberCount(change.head) !== 1 || !change.head.members[member]) return;

  await clearHousehold(change);
  await change.db.deleteFrom('memberships').where('household', '=', change.household.id).execute();
};

// Each step can be repeated, so a call that was cut short is finished by the next.
const deleteAccount = async (context, call) => {
  const { member } = call;
  const { household } = await findAccount(context.db, member);

  if (household) await changeHousehold(context, household, (change) => depart(context, change, call));
  for (const id of await householdsOf(context.db, member)) {
    await changeHousehold(context, id, (change) => clearIfAlone(change, member));
  }
  await withdraw(context, call);

  await context.database.transact(async (db) => {
    for (const table of ['sessions', 'accounts']) await db.deleteFrom(table).where('member', '=', member).execute();
  });
};

export { deleteAccount };
