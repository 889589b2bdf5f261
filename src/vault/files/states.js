import { MB, SEAL_OVERHEAD } from '../../../protocol/limits.js';
import { headOf } from '../context.js';

const METERED_BYTES = 5 * MB + SEAL_OVERHEAD;

const attachmentsOf = (vault) => [...vault.attachments.values()];

// An upload's answer is believed only until the next pull: a status alone could be a proxy's.
const isUploaded = ({ meta, status }, id) => status.traffic.uploaded.get(id) === meta.sync.missingBlobs;

const isUrgent = (vault, { category, id, parent }) =>
  vault.status.traffic.asked.has(id) ||
  vault.shown.get(parent)?.pinned ||
  headOf(vault)?.categories[category]?.kind === 'emergency_medical';

// What an attachment is waiting for, or undefined if it is everywhere that it should be.
const stateOf = (vault, attachment, missing) => {
  const { blob, id } = attachment;
  const { enabled } = vault.meta.sync;
  const { full, metered } = vault.status.traffic;
  const here = vault.files.has(blob.sha256);
  const there = enabled && vault.held.has(id) && (!missing.has(id) || isUploaded(vault, id));

  if (here && (there || !enabled)) return undefined;
  if (!here && !there) return 'waiting';
  if (metered && blob.size > METERED_BYTES && !isUrgent(vault, attachment)) return 'wifi';
  if (here) return 'unsent';

  return full.has(id) ? 'disk-full' : 'queued';
};

const transfersOf = (vault) => {
  const { moving } = vault.status.traffic;
  const missing = new Set(vault.meta.sync.missingBlobs);
  const transfers = {};

  for (const attachment of attachmentsOf(vault)) {
    const state = stateOf(vault, attachment, missing);
    if (state) transfers[attachment.id] = moving.get(attachment.id) ?? { progress: 0, state };
  }

  return transfers;
};

export { attachmentsOf, isUrgent, transfersOf };
