import { replacement } from './steps.js';
import { deriveId } from '../../../protocol/bytes.js';

// Every id here is derived, so a retry, or another device that meets the same conflict, makes no second copy.

const copyId = (id, { at, author, data }) => deriveId('copy', id, author, at, data);

const conflictCopy = (step, current) => {
  const id = copyId(step.id, step);
  const { data, kind, parent, parentData } = step;
  const copy = { category: current.category, conflictOf: step.id, data, id, kind, parent, parentData, type: 'create' };

  return {
    divert: [[step.id, { data, id, parent, whole: current.state !== 'live' }]],
    steps: [replacement(step, 'copy', copy)],
  };
};

// A child whose parent was deleted goes, under a new id, to a conflict copy of that parent.
const rehome = (step, { data, file }, parent, { behind, copiesOf, diverted, rowOf }) => {
  // The child's own row may be on a later page.
  if (behind) return { blocked: 'pending' };

  // Several devices may hold a child that is being restored, and one of them may have found it a home already.
  const idIn = (home) => deriveId('copy', step.id, home, data);
  const found = copiesOf(parent.id).find((home) => rowOf(idIn(home)));
  if (found) return { divert: [[step.id, { data, id: idIn(found), parent: found, whole: true }]] };

  const existing = diverted.get(parent.id);
  const home = existing ?? {
    data: parent.data ?? step.parentData,
    id: deriveId('home', parent.id),
    parent: null,
    whole: true,
  };
  const id = idIn(home.id);
  const shell = { ...home, category: parent.category, conflictOf: parent.id, kind: parent.kind, type: 'create' };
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
