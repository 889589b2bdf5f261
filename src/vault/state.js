import { dequal } from 'dequal';

import { transfersOf } from './files/states.js';
import { summariseOutbox } from './outbox/summary.js';
import { planOf } from './plan.js';
import { householdCategory, intendedHead } from './roster/intents.js';
import { canSee, CATEGORY_KINDS, levelOf, visibleCategories } from '../../protocol/roster.js';

// Failures that the next try may not meet, and that need nothing from the user.
const PASSING = new Set(['offline', 'rate-limited', 'unavailable']);

const stageOf = ({ identity, locked, meta, opened }) => {
  if (!opened) return 'closed';
  if (locked) return 'needs-phrase';
  if (!identity) return 'new';
  if (!meta.roster) return 'no-household';

  return meta.sync.first ? 'loading' : 'ready';
};

const accountOf = ({ identity, meta }) => {
  const { email = null, name = null, phraseConfirmed = false, server = null, token } = meta.account ?? {};

  return { email, member: identity?.member ?? null, name, phraseConfirmed, server, signedIn: Boolean(token) };
};

const householdOf = ({ identity, meta, names }) => {
  const head = intendedHead(meta);
  if (!head) return null;

  const { name = '', order = [] } = names.get(householdCategory(head))?.data ?? {};
  const members = Object.keys(head.members);
  const place = ({ id, kind }) =>
    order.includes(id) ? order.indexOf(id) : order.length + CATEGORY_KINDS.indexOf(kind);

  return {
    categories: visibleCategories(head, identity.member)
      .filter((id) => id !== householdCategory(head))
      .map((id) => ({
        access: head.categories[id].access,
        id,
        kind: head.categories[id].kind,
        level: levelOf(head, identity.member, id),
        name: names.get(id)?.data?.name,
        readers: members.filter((member) => canSee(head, member, id)),
      }))
      .sort((a, b) => place(a) - place(b)),
    id: head.household,
    members: members.map((id) => ({ id, name: head.members[id].name, role: head.members[id].role })),
    name,
    names: meta.roster.names,
    role: head.members[identity.member].role,
    teenEdit: head.teenEdit,
  };
};

const syncOf = (vault) => {
  const { account, notices, sync } = vault.meta;
  const { clockSkew, pendingMembers, rotating } = vault.status;
  const { refused, waiting } = summariseOutbox(vault);
  const heard = vault.status.moved ? 'other-household' : vault.status.problem;
  const failure = sync.enabled ? (account.token ? heard : 'signed-out') : null;
  const problem = PASSING.has(failure) ? null : failure;

  const status = [
    [!sync.enabled, 'off'],
    [problem || refused.length > 0, 'attention'],
    [failure, 'offline'],
    [waiting > 0 || sync.behind, 'waiting'],
    [true, 'synced'],
  ].find(([holds]) => holds)[1];

  const { enabled, lastSyncAt } = sync;

  return {
    clockSkew,
    enabled,
    lastSyncAt,
    notices,
    pendingMembers,
    problem,
    refused,
    rotating,
    status,
    waiting: enabled ? waiting : 0,
  };
};

const stateOf = (vault) => ({
  account: accountOf(vault),
  household: householdOf(vault),
  joining: vault.meta.joining && { problem: vault.status.gatherProblem, status: vault.meta.joining.status },
  plan: planOf(vault),
  removed: vault.meta.removed,
  stage: stageOf(vault),
  sync: syncOf(vault),
  transfers: transfersOf(vault),
});

// Tells listeners, if anything has changed. Parts that did not change keep their identity.
const publish = (vault) => {
  const { records, state } = vault.published ?? {};
  const parts = Object.entries(stateOf(vault)).map(([name, part]) => [
    name,
    dequal(state?.[name], part) ? state[name] : part,
  ]);
  const same = parts.every(([name, part]) => state?.[name] === part);

  vault.published = { records: vault.records, state: same ? state : Object.fromEntries(parts) };
  if (!same || records !== vault.records) vault.listeners.forEach((listener) => listener());
};

export { publish };
