import { findMembership, memberCount, readHousehold, requireAdmin, requireMember } from './access.js';
import { changeAsMember } from './change.js';
import { claimsOf, readEntries, storeEntry } from './entries.js';
import { settleGrants } from './grants.js';
import { dropJoin, welcomeNewcomers } from './newcomers.js';
import { checkEntry } from '../../protocol/checkEntry.js';
import { planAt, PLANS } from '../../protocol/limits.js';
import { isAdmin } from '../../protocol/roster.js';
import { findJoin } from '../accounts/account.js';
import { insist } from '../Refusal.js';
import { requireSeen } from '../sync/commits.js';

const requireSeats = ({ now }, { premiumUntil }, count) =>
  insist(count <= PLANS[planAt(premiumUntil, now())].members, 'limit', { total: 'members' });

// `expect` is the calling route's own test of the head that the entry makes.
const appendEntry = async (context, change, member, { entry, grants = [] }, expect) => {
  const { head: before, household } = change;
  const { prev = before.hash } = claimsOf(entry);
  insist(prev === before.hash, 'stale');

  const after = checkEntry(before, entry);
  insist(after.by === member, 'bad-entry', { message: 'The entry is signed by someone else.' });
  await expect?.(after);
  if (memberCount(after) > memberCount(before) && !after.merged) requireSeats(context, household, memberCount(after));

  await storeEntry(change, entry, after);
  await welcomeNewcomers(change, before);
  await settleGrants(change, isAdmin(before, member) ? grants : []);
};

const changeRoster = (context, call) =>
  changeAsMember(context, call, (change) => appendEntry(context, change, call.member, call.input));

const changeAsAdmin = (context, call, expect) =>
  changeAsMember(context, call, (change) => {
    requireAdmin(change.head, call.member);

    return appendEntry(context, change, call.member, call.input, (after) => expect?.(change, after));
  });

const changeAccess = (context, call) => changeAsAdmin(context, call);

const approveMember = (context, call) =>
  changeAsAdmin(context, call, async ({ db, household }, after) => {
    insist((await findJoin(db, call.id))?.household === household.id, 'not-found');
    insist(after.members[call.id], 'bad-entry', { message: 'The entry does not admit this member.' });
  });

const changeMember = (context, call) =>
  call.id === call.member
    ? changeRoster(context, call)
    : changeAsAdmin(context, call, ({ head }) => insist(head.members[call.id], 'not-found'));

const declineMember = (context, call) =>
  changeAsMember(context, call, async ({ db, head, household, nextSeq }) => {
    requireAdmin(head, call.member);
    insist(await dropJoin(db, household.id, call.id), 'not-found');
    nextSeq();
  });

const getRoster = async (context, call) => {
  const { db } = context;
  const view = await readHousehold(context, call.household);
  const membership = view.head && (await findMembership(db, call.household, call.member));
  if (!membership) await requireMember(db, view, call.member);
  await requireSeen(db, view.household, call.input.seen);

  const length = Math.min(view.household.rosterLength, (membership?.removedBy ?? Infinity) + 1);

  return { entries: await readEntries(db, call.household, 0, length) };
};

export { appendEntry, approveMember, changeAccess, changeMember, changeRoster, declineMember, getRoster, requireSeats };
