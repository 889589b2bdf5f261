import { dequal } from 'dequal';

import { copyId, rehome } from './conflicts.js';
import { beside, COPIED, hasUnseenChild, obstacle, replacement, withChildren } from './steps.js';
import { hasContent } from '../../../protocol/records.js';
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
  if (parent.state === 'live' || (parent.state === 'trashed' && copy.state === 'trashed')) {
    return { writes: [beside(parent, copy)] };
  }

  const isNews = copy.state === 'live' && copy.kind !== 'tick' && !dequal(family.get(copy.id)?.data, copy.data);
  const file = copy.blob ? { blob: copy.blob, fileKey: copy.fileKey } : undefined;

  return isNews ? rehome(step, { data: copy.data, file }, parent, context) : {};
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

  if (!hasContent(copy) || dequal(copy.data, current?.data)) return {};
  if (current?.state === 'moved') return { blocked: 'elsewhere', writes: [copy] };
  if (COPIED.has(copy.kind)) return current ? keepBoth(step, current) : place(family, step, copy, context);

  return hasContent(current) && copy.at > current.at
    ? place(family, step, { ...copy, ancestry: joinAncestry(copy.ancestry, current.ancestry) }, context)
    : {};
};

export { restore };
