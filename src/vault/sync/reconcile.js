import { headOf, interrupt } from '../context.js';
import { rescue, withRestores } from '../outbox/rescue.js';
import { commit } from '../storage/commit.js';

// Forgets what the server was thought to hold. Every row becomes a restore step, which the next pull settles by
// ancestry; those that remain are uploaded. Call it inside `exclusive`.
const reconcile = async (vault, syncChanges) => {
  const { receipt, sync } = vault.meta;

  interrupt(vault);
  vault.refusals.clear();
  vault.status.waits.clear();
  await commit(vault, {
    dropped: Object.keys(headOf(vault).categories),
    meta: {
      receipt: receipt && { ...receipt, due: true },
      sync: { ...sync, behind: true, cursor: 0, pulled: null, pushed: null, ...syncChanges },
    },
    queues: withRestores(vault.queues, await rescue(vault, [...vault.held.keys()])),
    refold: true,
  });
};

export { reconcile };
