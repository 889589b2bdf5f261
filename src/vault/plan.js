import { headOf } from './context.js';
import { planAt, PLANS } from '../../protocol/limits.js';

const planOf = (vault) => {
  const { entitlement, sync } = vault.meta;
  const premiumUntil = (sync.enabled ? sync.premiumUntil : Math.max(entitlement, sync.premiumUntil)) || null;
  const name = planAt(premiumUntil, vault.ports.clock.now() + vault.status.clockSkew);
  const { held, shown } = vault.counts;
  // The server's total includes what this member cannot see.
  const total = (kind) =>
    shown[kind] + (sync.enabled && !sync.behind ? Math.max(0, sync.totals[kind] - held[kind]) : 0);

  return {
    limits: PLANS[name],
    name,
    premiumUntil,
    totals: {
      attachments: total('attachments'),
      items: total('items'),
      members: Object.keys(headOf(vault)?.members ?? {}).length,
    },
  };
};

export { planOf };
