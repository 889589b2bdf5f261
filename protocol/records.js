import { toBytes } from './bytes.js';
import { levelOf } from './roster.js';

const RECORD_FORMAT = 1;

// Each child kind, and the kind of its parent.
const PARENT_KIND = { attachment: 'item', entry: 'trip', tick: 'checklist' };
const KINDS = ['checklist', 'item', 'name', 'payment', 'trip', ...Object.keys(PARENT_KIND)];
const STATES = ['live', 'trashed', 'moved', 'purged'];

const hasContent = ({ state }) => state === 'live' || state === 'trashed';

// Everything that the server can read is bound to the ciphertext, so it can change none of it unnoticed.
const associatedData = (household, { blob, category, format, id, keyId, kind, parent, state, version, writeId }) =>
  toBytes(
    JSON.stringify([
      'household/v1/record',
      format,
      household,
      category,
      kind,
      id,
      parent,
      version,
      writeId,
      keyId,
      state,
      blob && [blob.size, blob.sha256],
    ]),
  );

// `replaced` is the row that the write would replace, if there is one.
const mayWrite = (head, member, { category, kind, state }, replaced) => {
  const level = levelOf(head, member, category);

  if (kind === 'name') return level === 'edit' && head.members[member].role === 'admin';
  if (level !== 'view') return level === 'edit';

  return kind === 'tick' && state === 'live' && (!replaced || replaced.state === 'live');
};

export { associatedData, hasContent, KINDS, mayWrite, PARENT_KIND, RECORD_FORMAT, STATES };
