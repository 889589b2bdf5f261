import { replacement } from './steps.js';
import { deriveId } from '../../../protocol/bytes.js';

// Every id here is derived, so a retry, or another device that meets the same conflict, makes no second copy.

const copyId = (id, { at, author, data }) => deriveId('copy', id, author, at, data);

// What was typed after a move belongs where its author put it, wherever the server still has the original.
const placeOf = (original, { movedTo }) =>
  movedTo ? { category: movedTo, placed: true } : { category: original.category };

const conflictCopy = (step, current, context) => {
  const id = copyId(step.id, step);
  const { data, kind, parent, parentData } = step;
  const copy = {
    ...placeOf(current, context),
    conflictOf: step.id,
    data,
    id,
    kind,
    parent,
    parentData,
    type: 'create',
  };

  return {
    divert: [[step.id, { data, id, parent, whole: current.state !== 'live' }]],
    steps: [replacement(step, 'copy', copy)],
  };
};

// A child whose parent was deleted goes, under a new id, to a conflict copy of that parent.
const rehome = (step, { data, file }, parent, context) => {
  const { behind, copiesOf, diverted, movedTo, rowOf } = context;
  // The child's own row may be on a later page.
  if (behind) return { blocked: 'pending' };

  // Several devices may hold a child that is being restored, and one of them may have found it a home already.
  const idIn = (home) => deriveId('copy', step.id, home, data);
  const found = copiesOf(parent.id).find((home) => rowOf(idIn(home)));
  if (found) return { divert: [[step.id, { data, id: idIn(found), parent: found, whole: true }]] };

  const existing = diverted.get(parent.id);
  const home = existing ?? {
    data: parent.data ?? step.parentData,
    id: deriveId('home', parent.id + (movedTo ?? '')),
    parent: null,
    whole: true,
  };
  const id = idIn(home.id);
  const shell = { ...home, ...placeOf(parent, context), conflictOf: parent.id, kind: parent.kind, type: 'create' };
  const child = { data, file, id, kind: step.kind, parent: home.id, parentData: home.data, type: 'create' };

  return {
    divert: [
      [parent.id, home],
      [step.id, { data, id, parent: home.id, whole: true }],
    ],
    steps: [...(existing ? [] : [replacement(step, 'home', shell)]), replacement(step, 'child', child)],
  };
};

export { conflictCopy, copyId, rehome };
