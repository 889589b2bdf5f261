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
const rehome = (step, { data, file }, parent, { behind, diverted }) => {
  // The child's own row may be on a later page.
  if (behind) return { blocked: 'pending' };

  // Several devices may hold a child that is being restored, and all of them must choose the same home.
  const shared = step.type === 'restore';
  const existing = !shared && diverted.get(parent.id);
  const home = existing || {
    data: parent.data ?? step.parentData,
    id: deriveId('home', parent.id),
    parent: null,
    whole: true,
  };
  const id = deriveId('copy', step.id, home.id, data);
  const shell = { ...home, category: parent.category, conflictOf: parent.id, kind: parent.kind, type: 'create' };
  const child = { data, file, id, kind: step.kind, parent: home.id, parentData: home.data, type: 'create' };

  return {
    divert: [...(shared ? [] : [[parent.id, home]]), [step.id, { data, id, parent: home.id, whole: true }]],
    steps: [...(existing ? [] : [replacement(step, 'home', shell)]), replacement(step, 'child', child)],
  };
};

export { conflictCopy, copyId, rehome };
