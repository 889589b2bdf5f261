import { dequal } from 'dequal';

import { copyId, rehome } from './conflicts.js';
import { beside, COPIED, hasUnseenChild, obstacle, replacement, withChildren } from './steps.js';
import { deriveId } from '../../../protocol/bytes.js';
import { hasContent } from '../../../protocol/records.js';
import { canSee, reveals } from '../../../protocol/roster.js';
import { descends, joinAncestry } from '../records/ancestry.js';

// A `restore` step holds a whole copy that the server lacks, holds older, or has replaced with something unreadable.

const keepBoth = (step, current, conflictOf = step.id) => {
  const id = copyId(step.id, step.copy);
  const copy = { ...step.copy, conflictOf, id, left: undefined };
  const { carried, kind, parent, parentData } = step;

  return {
    divert: [[step.id, { data: copy.data, id, parent, whole: current.state !== 'live' }]],
    steps: [
      replacement(step, 'copy', {
        carried,
        children: [],
        copy,
        id,
        ifAbsent: true,
        kind,
        parent,
        parentData,
        type: 'restore',
      }),
    ],
  };
};

const place = (family, step, copy, context) => {
  if (!copy.parent) return withChildren(family, copy);
  if (!hasContent(copy)) return { writes: [{ ...copy, category: family.get(copy.id)?.category ?? copy.category }] };

  const parent = family.get(copy.parent);
  if (obstacle(parent)) return { blocked: obstacle(parent) };
  // With its category went the copy of its parent that would have been put back there.
  if (reveals(context.head, copy.category, parent.category) && !canSee(context.head, context.member, copy.category)) {
    return { blocked: 'access' };
  }
  if (parent.state === 'live' || (parent.state === 'trashed' && copy.state === 'trashed')) {
    return { writes: [beside(parent, copy)] };
  }

  const isNews = copy.state === 'live' && copy.kind !== 'tick' && !dequal(family.get(copy.id)?.data, copy.data);
  const file = copy.blob ? { blob: copy.blob, fileKey: copy.fileKey } : undefined;

  return isNews ? rehome(step, { data: copy.data, file }, parent, context) : {};
};

// The move that the server lost. Its actor is derived, so it counts once however many devices make it.
const moveAgain = (step, current) => {
  const { ancestry, category, id, kind } = step.copy;
  const move = { category, from: current.category, id, kind, parent: null, restored: true, type: 'move' };

  return { ...replacement(step, 'move', move), actor: deriveId('move', id, Object.entries(ancestry).sort()) };
};

// Neither version descends from the other. In different categories, both end up in the one that fewer people see.
const diverged = (step, current, { head }) => {
  const { copy } = step;
  const hides = !copy.parent && reveals(head, copy.category, current.category);
  const placed = hides ? step : { ...step, copy: { ...copy, category: current.category } };
  const { divert, steps = [] } = dequal(copy.data, current.data) ? {} : keepBoth(placed, current);

  return { divert, steps: hides ? [moveAgain(step, current), ...steps] : steps };
};

const restore = (family, step, context) => {
  const { copy } = step;
  const found = family.get(step.id);
  if (found?.locked === 'key') return { blocked: 'locked', writes: [copy] };

  const current = found?.locked ? undefined : found;
  // Nobody chose to delete a spare copy, so it does not stand for this conflict having been settled.
  if (current?.spare && step.ifAbsent) return keepBoth(step, current, copy.conflictOf);
  if (current?.state === 'moved' && step.stranded) return { blocked: 'elsewhere' };
  if (current && (step.ifAbsent || descends(current, copy))) return {};

  const newer = !current || descends(copy, current);
  // Only someone who sees where the record went can put it there.
  if (copy.state === 'moved') return newer && (found || context.behind) ? { blocked: 'elsewhere', writes: [copy] } : {};
  if (newer && (copy.state === 'live' || !hasUnseenChild(family, step))) return place(family, step, copy, context);

  if (!hasContent(copy)) return {};
  if (COPIED.has(copy.kind) && current?.state !== 'moved') {
    return current ? diverged(step, current, context) : place(family, step, copy, context);
  }
  if (dequal(copy.data, current?.data)) return {};
  if (current?.state === 'moved') return { blocked: 'elsewhere', writes: [copy] };

  return hasContent(current) && copy.at > current.at
    ? place(family, step, { ...copy, ancestry: joinAncestry(copy.ancestry, current.ancestry) }, context)
    : {};
};

export { restore };
