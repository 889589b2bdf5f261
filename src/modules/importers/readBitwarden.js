import { fieldNamed } from './foundField.js';
import { foundItem } from './foundItem.js';
import { IMPORT_LIMITS } from './limits.js';
import { refusal } from './refusal.js';
import { mapInSlices } from '../slices.js';
import { TEXT } from '../strings/index.js';

const { labels, refused, skips } = TEXT.transfer;
const TEMPLATES = { 1: 'login', 2: 'note', 3: 'card', 4: 'identity' };
const HIDDEN = 1;
const CARD = {
  cardholderName: { key: 'holder', kind: 'text', secret: false },
  code: { key: 'securityCode', label: labels.securityCode },
  expMonth: { kind: 'text', label: labels.expiryMonth, secret: false },
  expYear: { kind: 'text', label: labels.expiryYear, secret: false },
  number: { key: 'number' },
};
const READ = ['collectionIds', 'deletedDate', 'favorite', 'fields', 'folderId', 'name', 'notes', 'reprompt'];
const BOOKKEEPING = ['creationDate', 'id', 'key', 'organizationId', 'revisionDate', 'secureNote', 'type'];
const LEFT_OUT = { fido2Credentials: labels.passkeys, passwordHistory: labels.oldPasswords };

const isObject = (value) => typeof value === 'object' && value !== null;
const listOf = (value) => (Array.isArray(value) ? value.filter(isObject) : []);
const textOf = (value) => (isObject(value) ? JSON.stringify(value) : String(value ?? ''));
const spaced = (key) => key.replace(/([a-z])([A-Z\d])/g, '$1 $2');

// Walks whatever an item holds, so that a type from a newer Bitwarden still comes in, masked.
const partsOf = (object, own = {}) =>
  Object.entries(object).flatMap(([key, value]) => {
    if (key in LEFT_OUT || (Array.isArray(value) && !value.length)) return [];
    if (key === 'uris') return listOf(value).map(({ uri }) => ({ ...fieldNamed('uri'), value: textOf(uri) }));

    return { ...fieldNamed(spaced(key)), ...own[key], value: textOf(value) };
  });

// People keep PINs in visible fields too, so a field is shown only if it is visible and its name is harmless.
const customField = ({ name, type, value }) => {
  const label = textOf(name).trim() || labels.other;
  const { kind, secret } = fieldNamed(label);

  return { kind, label, secret: secret || Number(type) === HIDDEN, value: textOf(value) };
};

const readBitwarden = async ({ collections, folders, items }, onProgress) => {
  if (items.length > IMPORT_LIMITS.rows) throw refusal(refused.tooManyRows(IMPORT_LIMITS.rows));

  const folderNames = new Map([...listOf(folders), ...listOf(collections)].map(({ id, name }) => [id, name]));

  const readItem = (item, index) => {
    const row = index + 1;
    if (!isObject(item)) return { reason: skips.unreadable, row };

    const title = textOf(item.name);
    if (item.deletedDate || item.archivedDate) {
      return { reason: item.deletedDate ? skips.deleted : skips.archived, row, title };
    }

    const parts = Object.entries(item)
      .filter(([key]) => !READ.includes(key) && !BOOKKEEPING.includes(key) && !(key in LEFT_OUT))
      .flatMap(([key, value]) =>
        isObject(value) ? partsOf(value, key === 'card' ? CARD : {}) : partsOf({ [key]: value }),
      );
    const inFolders = [item.folderId, item.collectionIds].flat().flatMap((id) => folderNames.get(id) ?? []);
    const fields = [
      ...parts,
      ...listOf(item.fields).map(customField),
      { ...fieldNamed('folder'), value: inFolders.join(', ') },
    ].filter(({ value }) => value);
    const notes = { secret: Number(item.reprompt) > 0, value: textOf(item.notes) };

    return foundItem({
      fields,
      identity: [title, notes.value, ...fields.map(({ label, value }) => `${label}\n${value}`).sort()],
      notes,
      pinned: item.favorite === true,
      row,
      template: TEMPLATES[item.type] ?? 'note',
      title,
    });
  };

  const held = (key) => listOf(items).some((item) => (item[key] ?? item.login?.[key])?.length);

  return {
    found: await mapInSlices(items, readItem, onProgress),
    leftOut: Object.keys(LEFT_OUT).flatMap((key) => (held(key) ? LEFT_OUT[key] : [])),
    source: 'Bitwarden',
  };
};

export { readBitwarden };
