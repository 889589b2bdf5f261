import { fromBase64, toBase64, toBytes, toText } from '../../../protocol/bytes.js';
import { associatedData, hasContent, KINDS, RECORD_FORMAT, STATES } from '../../../protocol/records.js';
import { newestKey } from '../../../protocol/roster.js';
import { headOf } from '../context.js';

const PREFIX = 4;
const MIN_PADDING = 256;
const ID = /^[0-9a-f]{32}$/;
const HASH = /^[0-9a-f]{64}$/;

// Fields of a copy that are in the header, or that only this device knows. All others are encrypted.
const NOT_CONTENT = new Set(
  'blob category format id keyId kind parent state version writeId hasHistory left newer receivedAt seq unsent'.split(
    ' ',
  ),
);

const headerOf = ({ blob, category, format, id, keyId, kind, parent, state, version, writeId }) => ({
  blob,
  category,
  format,
  id,
  keyId,
  kind,
  parent,
  state,
  version,
  writeId,
});

// Ids become file names and keys of objects, so they are checked before anything else looks at them.
const isWellFormed = (envelope) =>
  ID.test(envelope?.id) &&
  ID.test(envelope.category) &&
  (envelope.parent === null || ID.test(envelope.parent)) &&
  (envelope.blob === null || HASH.test(envelope.blob?.sha256)) &&
  KINDS.includes(envelope.kind) &&
  STATES.includes(envelope.state) &&
  typeof envelope.body === 'string';

// Rounds the length up to 256 bytes, or to a 16th of its power of two, so that a size says little about a secret.
const pad = (content) => {
  const bytes = toBytes(JSON.stringify(content));
  const length = PREFIX + bytes.length;
  const unit = Math.max(MIN_PADDING, 2 ** (Math.floor(Math.log2(length)) - 4));
  const padded = new Uint8Array(Math.ceil(length / unit) * unit);

  new DataView(padded.buffer).setUint32(0, bytes.length);
  padded.set(bytes, PREFIX);

  return padded;
};

const unpad = (padded) => {
  const length = new DataView(padded.buffer, padded.byteOffset).getUint32(0);

  return JSON.parse(toText(padded.subarray(PREFIX, PREFIX + length)));
};

// A key counts only for the category that the roster lists it under.
const keyFor = (vault, category, keyId) => {
  const key = headOf(vault)?.categories[category]?.keys.includes(keyId) && vault.meta.keys[keyId];
  if (key && !vault.importedKeys.has(key)) vault.importedKeys.set(key, vault.ports.cipher.importKey(fromBase64(key)));

  return key && vault.importedKeys.get(key);
};

const openContent = async (vault, envelope) => {
  const key = await keyFor(vault, envelope.category, envelope.keyId);
  const associated = associatedData(headOf(vault).household, envelope);

  return unpad(await vault.ports.cipher.open(key, fromBase64(envelope.body), associated));
};

// History stays in the envelope until it is asked for.
const rowOf = (envelope, { history, ...content }) =>
  Object.assign(content, headerOf(envelope), {
    hasHistory: history?.length > 0,
    receivedAt: envelope.at,
    seq: envelope.seq,
  });

// A row that does not open is `locked`: by a `key` or a newer app that may yet come, or because it is `damaged`.
const openRow = async (vault, envelope) => {
  if (envelope.format > RECORD_FORMAT || !keyFor(vault, envelope.category, envelope.keyId)) {
    return rowOf(envelope, { locked: 'key' });
  }

  const content = await openContent(vault, envelope).catch(() => undefined);
  const sound = content?.ancestry && (content.data || !hasContent(envelope));

  return rowOf(envelope, sound ? content : { locked: 'damaged' });
};

// Seals a copy, whole with its history, under its category's newest key.
const sealCopy = async (vault, copy) => {
  const head = headOf(vault);
  const header = headerOf({ ...copy, format: RECORD_FORMAT, keyId: newestKey(head, copy.category) });
  const content = Object.fromEntries(Object.entries(copy).filter(([name]) => !NOT_CONTENT.has(name)));
  const key = await keyFor(vault, header.category, header.keyId);
  const sealed = await vault.ports.cipher.seal(key, pad(content), associatedData(head.household, header));

  return { content, envelope: { ...header, body: toBase64(sealed) } };
};

export { isWellFormed, openContent, openRow, rowOf, sealCopy };
