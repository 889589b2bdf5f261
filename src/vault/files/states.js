import { MB, SEAL_OVERHEAD } from '../../../protocol/limits.js';
import { headOf } from '../context.js';

const METERED_BYTES = 5 * MB + SEAL_OVERHEAD;

// Attachments are listed again only when one of them has changed.
const attachmentsOf = (vault) => {
  vault.attachments ??= Object.values(vault.records).filter(({ blob, locked }) => blob && !locked);

  return vault.attachments;
};

// What the transfers of this run of the app have learnt. Each map and set is by attachment id.
const trafficOf = ({ status }) =>
  (status.traffic ??= { asked: new Set(), full: new Set(), metered: false, moving: new Map(), uploaded: new Map() });

const isUrgent = (vault, { category, id, parent }) =>
  trafficOf(vault).asked.has(id) ||
  vault.records[parent]?.pinned ||
  headOf(vault)?.categories[category]?.kind === 'emergency_medical';

// What an attachment is waiting for, or undefined if it is everywhere that it should be.
const stateOf = (vault, attachment, missing) => {
  const { blob, id } = attachment;
  const { enabled, missingBlobs } = vault.meta.sync;
  const { full, metered, uploaded } = trafficOf(vault);
  const here = vault.files.has(blob.sha256);
  // An upload's answer is believed only until the next pull: a status alone could be a proxy's.
  const there = enabled && vault.held.has(id) && (!missing.has(id) || uploaded.get(id) === missingBlobs);

  if (here && (there || !enabled)) return undefined;
  if (!here && !there) return 'waiting';
  if (metered && blob.size > METERED_BYTES && !isUrgent(vault, attachment)) return 'wifi';
  if (here) return 'unsent';

  return full.has(id) ? 'disk-full' : 'queued';
};

const transfersOf = (vault) => {
  const { moving } = trafficOf(vault);
  const missing = new Set(vault.meta.sync.missingBlobs);
  const transfers = {};

  for (const attachment of attachmentsOf(vault)) {
    const state = stateOf(vault, attachment, missing);
    if (state) transfers[attachment.id] = moving.get(attachment.id) ?? { progress: 0, state };
  }

  return transfers;
};

export { attachmentsOf, isUrgent, trafficOf, transfersOf };
