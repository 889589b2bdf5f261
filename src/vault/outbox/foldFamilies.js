import { fold } from './fold.js';
import { rootOf } from './steps.js';
import { newestKey } from '../../../protocol/roster.js';
import { currentRow } from '../records/rows.js';
import { intendedHead } from '../roster/intents.js';

const addTo = (index, key, id) => index.set(key, (index.get(key) ?? new Set()).add(id));

const indexRows = (vault, held) =>
  held.forEach((rows, id) => {
    if (rows[0]?.parent) addTo(vault.children, rows[0].parent, id);
    for (const { conflictOf } of rows) if (conflictOf) addTo(vault.copies, conflictOf, id);
  });

// Folds `queues` as they will stand once `held` and `meta` are stored, and then the families that conflicts add to.
const foldFamilies = (vault, { held, meta, queues }) => {
  indexRows(vault, held);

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
    copiesOf: (original) => [...(vault.copies.get(original) ?? [])].filter((id) => rowOf(id)?.conflictOf === original),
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
      const home = rootOf(step);
      const steps = waiting.get(home) ?? result.folds.get(home)?.steps ?? vault.queues.get(home) ?? [];
      if (!steps.some(({ key }) => key === step.key)) waiting.set(home, [...steps, step]);
    }
  }

  return result;
};

export { foldFamilies };
