import { emptyStatus, interrupt } from '../context.js';
import { commit } from '../storage/commit.js';

// Ends all traffic. Call it inside `exclusive`.
const stopSync = (vault, meta) => {
  interrupt(vault);
  vault.refusals.clear();
  vault.status = emptyStatus();

  return commit(vault, {
    meta: { ...meta, sync: { ...vault.meta.sync, behind: false, enabled: false, first: false } },
    refold: true,
  });
};

export { stopSync };
