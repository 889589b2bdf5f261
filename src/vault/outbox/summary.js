import { contentOf } from './steps.js';
import { copyOf } from '../records/view.js';

// Reasons that pass by themselves. A step held up by one is waiting, not refused.
const PASSING = new Set(['locked', 'pending']);

// How many changes are on their way, and those that cannot go. A newer copy that a viewer keeps is neither.
const summariseOutbox = (vault) => {
  const refused = new Map();
  let waiting = 0;

  vault.folds.forEach(({ blocked, ready }) => {
    waiting += ready.length;
    blocked.forEach((reason, step) => {
      if (step.type === 'restore' && !step.carried) return;
      if (step.type === 'move' && (step.restored || !copyOf(vault, step.id))) return;
      if (PASSING.has(reason)) return void (waiting += 1);

      const { id, kind } = step;
      const data = contentOf(step).data ?? refused.get(id)?.data ?? copyOf(vault, id)?.data ?? step.base ?? {};
      refused.set(id, { data, id, kind, reason });
    });
  });

  return { refused: [...refused.values()], waiting };
};

export { summariseOutbox };
