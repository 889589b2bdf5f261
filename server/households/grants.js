import { requireAdmin } from './access.js';
import { changeAsMember } from './change.js';
import { visibleCategories } from '../../protocol/roster.js';
import { insertAll } from '../database/chunks.js';

const nameOf = ({ category, keyId, member }) => `${member}${category}${keyId}`;
const byName = (grants) => new Map(grants.map((grant) => [nameOf(grant), grant]));

const dueGrants = (head) =>
  Object.keys(head.members).flatMap((member) =>
    visibleCategories(head, member).flatMap((category) =>
      head.categories[category].keys.map((keyId) => ({ member, category, keyId })),
    ),
  );

const heldGrants = (db, household) =>
  db.selectFrom('grants').select(['member', 'category', 'keyId']).where('household', '=', household).execute();

const missingGrants = async (db, head) => {
  const held = byName(await heldGrants(db, head.household));

  return dueGrants(head).filter((grant) => !held.has(nameOf(grant)));
};

// Brings the stored grants in line with the head: drops those that it forbids, and adds the offered ones that it lacks.
const settleGrants = async ({ db, head, household, nextSeq }, offered) => {
  const due = byName(dueGrants(head));

  for (const grant of await heldGrants(db, household.id)) {
    if (due.delete(nameOf(grant))) continue;

    await db
      .deleteFrom('grants')
      .where((where) => where.and({ household: household.id, ...grant }))
      .execute();
  }

  const added = offered.filter((grant) => due.delete(nameOf(grant)));
  await insertAll(
    db,
    'grants',
    added.map((grant) => ({ ...grant, household: household.id, seq: nextSeq() })),
  );
  household.grantsMissing = due.size;
};

const supplyGrants = (context, call) =>
  changeAsMember(context, call, (change) => {
    requireAdmin(change.head, call.member);

    return settleGrants(change, call.input.grants);
  });

const rejectGrants = (context, call) =>
  changeAsMember(context, call, async ({ db, household, nextSeq }) => {
    const { numDeletedRows } = await db
      .deleteFrom('grants')
      .where('household', '=', household.id)
      .where('member', '=', call.member)
      .where('keyId', 'in', call.input.keyIds)
      .executeTakeFirst();
    if (!numDeletedRows) return;

    household.grantsMissing += Number(numDeletedRows);
    nextSeq();
  });

export { missingGrants, rejectGrants, settleGrants, supplyGrants };
