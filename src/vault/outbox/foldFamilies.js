import { fold } from './fold.js';
import { newestKey } from '../../../protocol/roster.js';
import { currentRow } from '../records/rows.js';
import { intendedHead } from '../roster/intents.js';

const indexChildren = (vault, held) =>
  held.forEach(([row], id) => {
    if (!row?.parent) return;
    if (!vault.children.has(row.parent)) vault.children.set(row.parent, new Set());
    vault.children.get(row.parent).add(id);
  });

// Folds `queues` as they will stand once `held` and `meta` are stored, and then the families that conflicts add to.
const foldFamilies = (vault, { held, meta, queues }) => {
  indexChildren(vault, held);

  const rowOf = (id) => currentRow(held.get(id) ?? vault.held.get(id));
  const familyOf = (root) =>
    new Map(
      [root, ...(vault.children.get(root) ?? [])]
        .map(rowOf)
        .filter(Boolean)
        .map((row) => [row.id, row]),
    );
  const head = intendedHead(meta);
  const rules = {
    behind: meta.sync.behind,
    copiesOf: (original) => [...vault.held.keys(), ...held.keys()].filter((id) => rowOf(id)?.conflictOf === original),
    hasKey: (category) => newestKey(head, category) in meta.keys,
    head,
    member: vault.identity.member,
    pending: meta.intents,
    refusals: vault.refusals,
    rowOf,
    syncing: meta.sync.enabled,
  };

  const waiting = new Map(queues);
  if (held.size > 0) {
    vault.queues.forEach(
      (steps, root) => held.has(steps[0].conflictOf) && !waiting.has(root) && waiting.set(root, steps),
    );
  }

  const result = { copies: {}, folds: new Map(), notices: [] };
  // A Map's iterator also visits entries that are set while it runs.
  for (const [root, queue] of waiting) {
    const next = fold(root, queue, familyOf(root), rules);

    waiting.delete(root);
    result.folds.set(root, next);
    result.notices.push(...next.notices);
    Object.assign(result.copies, next.copies);

    for (const step of next.spawned) {
      const home = step.parent ?? step.id;
      const steps = waiting.get(home) ?? result.folds.get(home)?.steps ?? vault.queues.get(home) ?? [];
      if (!steps.some(({ key }) => key === step.key)) waiting.set(home, [...steps, step]);
    }
  }

  return result;
};

export { foldFamilies };
