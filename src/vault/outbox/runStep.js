import { dequal } from 'dequal';

import { conflictCopy, rehome } from './conflicts.js';
import { restore } from './restore.js';
import { advance, carriesContent, COPIED, hasUnseenChild, obstacle, withChildren } from './steps.js';
import { LIMITS } from '../../../protocol/limits.js';
import { hasContent } from '../../../protocol/records.js';
import { reveals } from '../../../protocol/roster.js';
import { tombstone } from '../records/rows.js';

const write = (copy, step, changes) => ({ writes: [advance(copy, step, changes)] });

const authored = ({ at, author }, data) => ({ at, author, data });

const fresh = (step, category) => {
  const { conflictOf, data, file, id, kind, parent, pinned } = step;
  const blank = { ancestry: {}, blob: null, category, history: [], id, kind, parent, state: 'live', version: 0 };

  return write(blank, step, { ...authored(step, data), ...file, addedBy: file && step.author, conflictOf, pinned });
};

const create = (family, step, context) => {
  if (family.has(step.id)) return step.file && family.get(step.id).state === 'moved' ? { blocked: 'elsewhere' } : {};

  if (!step.parent) {
    // Until it is sent, a conflict copy goes wherever its original has gone.
    const original = step.conflictOf && !step.placed && context.rowOf(step.conflictOf);

    return original?.state === 'moved' ? { blocked: 'elsewhere' } : fresh(step, original?.category ?? step.category);
  }

  const parent = family.get(step.parent);
  if (obstacle(parent)) return { blocked: obstacle(parent) };

  return parent.state === 'live' ? fresh(step, parent.category) : rehome(step, step, parent, context);
};

const tick = (family, step, context) => {
  const [checklist, current] = [family.get(step.parent), family.get(step.id)];
  const blocked = obstacle(checklist) || (current && obstacle(current));

  if (blocked) return { blocked };
  if (checklist.state !== 'live') return {};
  if (!current) return create(family, step, context);

  return current.state !== 'live' || dequal(current.data, step.data)
    ? {}
    : write(current, step, authored(step, step.data));
};

// A delete goes through only if the record is as its author saw it.
const deleting = (change) => (current, step, family) => {
  if (!hasContent(current) || (step.type === 'trash' && current.state === 'trashed')) return {};

  const revived = step.state === 'trashed' && current.state === 'live';
  if (revived || !dequal(current.data, step.base) || hasUnseenChild(family, step)) {
    return step.unasked ? {} : { notice: { data: current.data, id: step.id, kind: step.kind, type: 'delete-dropped' } };
  }

  return withChildren(family, advance(change(current, step), step), step);
};

const ON_RECORD = {
  clearHistory: (current, step) => (hasContent(current) ? write(current, step, { history: [], newer: [] }) : {}),

  edit: (current, step, family, context) => {
    const live = current.state === 'live';
    if (live && dequal(current.data, step.data)) return {};

    if (COPIED.has(step.kind) && !(live && dequal(current.data, step.base))) {
      const parent = family.get(step.parent);

      return parent && parent.state !== 'live'
        ? rehome(step, step, parent, context)
        : conflictCopy(step, current, context);
    }

    const newer = step.kind === 'item' ? [authored(current, current.data), ...(current.newer ?? [])] : [];

    return live ? write(current, step, { ...authored(step, step.data), newer: newer.slice(0, LIMITS.history) }) : {};
  },

  keep: (current, step) => (current.conflictOf ? write(current, step, { conflictOf: undefined }) : {}),

  move: (current, step, family, { behind, head }) => {
    const { category, from = current.category } = step;
    // Of two moves made apart, the one that fewer people see stands.
    if (current.category !== from && reveals(head, current.category, category)) return {};
    // The steps after it may have to wait for a later page, and still need to know where they belong.
    if (!hasContent(current)) return { blocked: behind && 'pending', movedTo: category };
    if (current.category === category) return {};

    return { ...withChildren(family, advance(current, step, { category }), step), movedTo: category };
  },

  patch: (current, step) =>
    current.state === 'live' &&
    Object.entries(step.expect ?? {}).every(([name, value]) => dequal(current.data[name], value))
      ? write(current, step, authored(step, { ...current.data, ...step.set }))
      : {},

  pin: (current, step) =>
    hasContent(current) && Boolean(current.pinned) !== step.pinned ? write(current, step, { pinned: step.pinned }) : {},

  purge: deleting((current, { spare }) => ({ ...tombstone(current, 'purged'), spare })),

  trash: deleting((current, { at }) => ({ ...current, state: 'trashed', trashedAt: at })),

  untrash: (current, step, family) =>
    current.state === 'trashed' && (!step.parent || family.get(step.parent)?.state === 'live')
      ? withChildren(
          family,
          advance(current, step, { state: 'live', trashedAt: undefined, withParent: undefined }),
          step,
        )
      : {},
};

const onRecord = (family, step, context) => {
  const current = family.get(step.id);

  return obstacle(current) ? { blocked: obstacle(current) } : ON_RECORD[step.type](current, step, family, context);
};

const ignoresEarlierEdit = ({ base, data, id, kind, type }, { typed }) =>
  type === 'edit' && COPIED.has(kind) && typed.has(id) && ![base, data].some((one) => dequal(one, typed.get(id)));

// A pin, a tick or a delete for a record that has gone out of sight has nothing left to say. A move still says where
// whatever was typed after it belongs.
const stillMatters = (step, { queue }) =>
  step.type === 'restore' ||
  carriesContent(step) ||
  (step.type === 'move' && queue.some((later) => later.n > step.n && carriesContent(later)));

const runStep = (family, step, context) => {
  const outcome = ({ create, restore, tick }[step.type] ?? onRecord)(family, step, context);
  const outOfReach = !context.behind && (outcome.blocked === 'access' || outcome.blocked === 'elsewhere');

  // What the member wrote, and can now neither see nor put back, is shown as "Not synced".
  if (outOfReach && step.own && !step.carried && !outcome.writes) return { steps: [{ ...step, carried: true }] };

  // "Not synced" shows one version of each record, so a second needs a record of its own.
  if (outOfReach && ignoresEarlierEdit(step, context)) return conflictCopy(step, { state: 'live' }, context);

  return outOfReach && !stillMatters(step, context) ? {} : outcome;
};

export { runStep };
