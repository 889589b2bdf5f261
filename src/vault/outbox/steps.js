import { deriveId } from '../../../protocol/bytes.js';
import { hasContent } from '../../../protocol/records.js';
import { joinAncestry } from '../records/ancestry.js';
import { tombstone } from '../records/rows.js';

/*
 * A step is one intended change: { key, type, id, kind, parent, actor, n, author, at, ... }. `actor` is the device and
 * `n` its write counter. A family is a record with its children, as a Map by id. Running a step on a family gives:
 *
 *   { writes }           the copies that it changes
 *   { blocked }          a reason to wait; `writes`, if any, are only shown
 *   { steps, divert }    steps that replace it, and where later steps for the same record must go
 *   { notice } or {}     nothing: it is done with
 *
 * A move also gives `movedTo`, the category in which the steps after it were made.
 */

// Kinds whose concurrent edits both survive. For the others the later edit wins.
const COPIED = new Set(['checklist', 'entry', 'item', 'payment', 'trip']);

const rootOf = ({ id, parent }) => parent ?? id;

// Queues by root: each is what `start` gives for that root, followed by its share of `steps`.
const queuesOf = (steps, start = () => []) => {
  const queues = new Map();
  for (const step of steps) {
    if (!queues.has(rootOf(step))) queues.set(rootOf(step), [...(start(rootOf(step)) ?? [])]);
    queues.get(rootOf(step)).push(step);
  }

  return queues;
};

const tickId = (checklist, entry) => deriveId('tick', checklist, entry);

// Steps that hold something that a person typed or attached, and so are never dropped unseen.
const carriesContent = (step) => step.type === 'create' || step.type === 'edit' || Boolean(step.carried);

// A live copy that this device's user last wrote, or whose file they attached.
const isOwn = ({ identity, meta }, { addedBy, author, kind, state }) =>
  state === 'live' &&
  kind !== 'tick' &&
  [author, addedBy].some((member) => member === identity.member || meta.predecessors.includes(member));

const contentOf = (step) => step.copy ?? { ...step.file, data: step.data };

const advance = (copy, step, changes) => ({
  ...copy,
  ...changes,
  ancestry: joinAncestry(copy.ancestry, { [step.actor]: step.n }),
  version: copy.version + 1,
});

const childrenOf = (family, { id }) => [...family.values()].filter((copy) => copy.parent === id && hasContent(copy));

// A child as it must be beside this parent; the same object if it already is.
const beside = (parent, child) => {
  const placed = child.category === parent.category ? child : { ...child, category: parent.category };

  if (parent.state === 'purged') return tombstone(placed, 'purged');
  if (parent.state === 'trashed' && child.state === 'live') {
    return { ...placed, state: 'trashed', trashedAt: parent.trashedAt, withParent: true };
  }
  if (parent.state === 'live' && child.withParent) {
    return { ...placed, state: 'live', trashedAt: undefined, withParent: undefined };
  }

  return placed;
};

// Writes a record, and the children that have to follow it. A restore passes no step, and so adds no ancestry.
const withChildren = (family, parent, step) => {
  const moving = childrenOf(family, parent).filter((child) => beside(parent, child) !== child);
  if (moving.some(({ locked }) => locked)) return { blocked: 'locked' };

  const children = moving.map((child) => beside(parent, child));

  return { writes: [parent, ...(step ? children.map((child) => advance(child, step)) : children)] };
};

// Someone added a child, or edited an itinerary entry, that the author of this step had not seen.
const hasUnseenChild = (family, step) =>
  childrenOf(family, step).some(
    ({ at, id, kind, state }) =>
      kind !== 'tick' && state === 'live' && (!step.children.includes(id) || (step.entries?.[id] ?? at) !== at),
  );

// Why a step cannot run on this copy yet, if it cannot.
const obstacle = (copy) => {
  if (!copy) return 'access';
  if (copy.state === 'moved') return 'elsewhere';

  return copy.locked && 'locked';
};

const replacement = (step, name, fields) => {
  const { actor, at, author, key, n } = step;

  return { ...fields, actor, at, author, exempt: true, key: deriveId('step', key, name), n };
};

export {
  advance,
  beside,
  carriesContent,
  contentOf,
  COPIED,
  hasUnseenChild,
  isOwn,
  obstacle,
  queuesOf,
  replacement,
  rootOf,
  tickId,
  withChildren,
};
