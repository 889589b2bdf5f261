import { storedChain } from './chain.js';
import { householdCategory } from './intents.js';
import { canSee, isAdmin, newestKey, visibleCategories } from '../../../protocol/roster.js';
import { headOf, interrupt, NO_SYNC } from '../context.js';
import { succeed } from '../identity/succeed.js';
import { strandedSteps, withRestores } from '../outbox/rescue.js';
import { isOwn } from '../outbox/steps.js';
import { commit } from '../storage/commit.js';

// Rows that go are gone from the outbox's restore steps too. What the member wrote stays, as "Not synced", and so
// does an attachment whose file never reached the server.
const queuesWithout = (vault, dropped) => {
  const remaining = (step) => {
    if (step.restored && dropped.includes(step.category)) return [];
    if (step.type !== 'restore' || step.carried || !dropped.includes(step.copy.category)) return [step];

    return isOwn(vault, step.copy) ? [{ ...step, carried: true }] : [];
  };
  const queues = new Map([...vault.queues].map(([root, steps]) => [root, steps.flatMap(remaining)]));

  const stranded = strandedSteps(vault, ({ category }) => dropped.includes(category));

  return new Map([...queues, ...withRestores(queues, stranded)]);
};

// What to tell a member whom `heads` no longer list. Someone who left needs no telling.
const removalIn = (vault, heads) => {
  const { member } = vault.identity;
  const chain = [headOf(vault), ...heads];
  const last = chain.findLastIndex(({ members }) => members[member]);
  const [before, { by, members }] = chain.slice(last);
  const household = vault.names.get(householdCategory(headOf(vault)))?.data?.name ?? '';
  if (by !== member) return { by: (members[by] ?? before.members[by])?.name ?? '', household };

  return Object.keys(members).some((id) => !before.members[id]) ? { household, replaced: true } : null;
};

const dropHousehold = (vault, heads) => {
  const dropped = Object.keys(headOf(vault).categories);
  const queues = queuesWithout(vault, dropped);
  vault.meta.intents.forEach((id) => queues.set(id, []));
  const removed = removalIn(vault, heads);

  interrupt(vault);

  return commit(vault, {
    dropped,
    meta: { intents: [], keys: {}, notices: [], receipt: null, removed, roster: null, sync: NO_SYNC },
    queues,
    statements: [["DELETE FROM lazy WHERE name LIKE 'entry/%'"]],
  });
};

/**
 * Stores verified entries, and with them everything that they give or take away. Call it inside `exclusive`.
 * `newKeys` are those that this device made for them.
 */
const adopt = async (vault, entries, heads, newKeys) => {
  const [before, after] = [headOf(vault), heads.at(-1)];
  const formerMember = vault.identity.member;

  const replaced = !after.members[formerMember] && after.members[vault.successor?.member];
  const { member } = replaced ? vault.successor : vault.identity;
  if (!after.members[member]) return dropHousehold(vault, heads);

  const visible = visibleCategories(after, member);
  const dropped = Object.keys(before.categories).filter(
    (id) => canSee(before, formerMember, id) && !visible.includes(id),
  );
  const gained = visible.some((id) => before.categories[id] && !canSee(before, formerMember, id));
  const lostKeys = dropped.flatMap((id) => before.categories[id].keys);
  const keys = Object.entries({ ...vault.meta.keys, ...newKeys }).filter(([id]) => !lostKeys.includes(id));
  const { lazy, roster } = storedChain(vault.meta.roster, entries, heads);
  const queues = dropped.length > 0 ? queuesWithout(vault, dropped) : new Map();

  // Someone who is no longer an admin cannot add a category. Its name goes, and its records are "Not synced".
  const intents = vault.meta.intents.filter((id) => !after.categories[id]);
  if (!isAdmin(after, member)) intents.splice(0).forEach((id) => queues.set(id, []));

  // Earlier pulls left out a category that has just opened, so they start again. A new key's grant comes with the next
  // pull, and until then the key must not count as lost, or two admin devices would replace each other's for ever.
  const awaitsKey = visible.some((id) => !keys.some(([keyId]) => keyId === newestKey(after, id)));
  const catchUp = vault.meta.sync.enabled && (gained || awaitsKey) && { behind: true, ...(gained && { cursor: 0 }) };

  Object.assign(vault.status, { rotationDue: true, stuck: new WeakSet() });
  vault.status.waits.clear();
  vault.refusals.clear();
  await (replaced ? succeed : commit)(vault, {
    dropped,
    lazy,
    meta: {
      intents,
      keys: Object.fromEntries(keys),
      roster,
      sync: { ...vault.meta.sync, ...catchUp },
    },
    queues,
    refold: true,
  });
};

export { adopt };
