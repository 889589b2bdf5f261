import { looksSecret, mentionsSecret } from './vocabulary.js';
import { deriveId } from '../../../protocol/bytes.js';
import { itemData, itemProblems } from '../items/index.js';
import { TEXT } from '../strings/index.js';

const { labels, skips } = TEXT.transfer;
const URL_WITH_SECRET = /\/\/[^/\s:]*:[^/\s]*@|^otpauth:|[?&#]\w{0,30}(token|key|pass|secret|code)\w{0,30}=/i;

const siteName = (url = '') => url.match(/^(?:[a-z][\w+.-]*:\/\/)?(?:[^/]*@)?(?:www\.)?([^/?#:]+)/i)?.[1];

const templateFor = (fields) => {
  if (fields.some(({ key, kind }) => kind === 'password' || key === 'username')) return 'login';

  return fields.some(({ kind }) => kind === 'phone') ? 'contact' : 'note';
};

// A harmless column can still hold a secret: "gate code 1234" under Location, or "1234" beside the title "Gate code".
const holdsSecret = ({ folder, kind, value }, hinted) => {
  if (kind === 'url') return URL_WITH_SECRET.test(value);
  if (kind === 'long') return hinted || looksSecret(value);

  return kind === 'text' && !folder && (hinted || mentionsSecret(value));
};

const firstProblem = (data) => {
  const [place, message] = Object.entries(itemProblems(data))[0] ?? [];
  const label = data.fields.find(({ key }) => place === `field:${key}`)?.label ?? labels[place];

  return message && skips.invalid(label?.slice(0, 40), message);
};

// Turns the parts that a reader found into an entry, or into `{ row, reason }`. A field that is `chosen` keeps the
// user's word on whether it is secret. `identity` is whatever marks the same row in a later import.
const foundItem = ({ fields: all, identity, notes, pinned = false, row, template, title: named }) => {
  const given = all.filter(({ value }) => value);
  const title = named?.trim() || siteName(given.find(({ kind }) => kind === 'url')?.value);
  if (!title) return { reason: skips.noTitle, row };

  const hinted = mentionsSecret(title) && !given.some(({ secret }) => secret);
  const isSecret = (field) => field.secret || (!field.chosen && holdsSecret(field, hinted));
  const note = { ...notes, kind: 'long', label: labels.notes, value: notes?.value ?? '' };
  // An item's notes are never masked, so notes with a secret in them become a field.
  const masksNote = note.value !== '' && isSecret(note);
  const fields = [...given.filter(({ folder }) => !folder), ...(masksNote ? [note] : [])]
    .concat(given.filter(({ folder }) => folder))
    .map((field) => ({
      key: field.key,
      kind: field.value.includes('\n') ? 'long' : field.kind,
      label: field.label,
      secret: isSecret(field),
      value: field.value,
    }));

  const data = itemData({
    fields,
    notes: masksNote ? '' : note.value,
    origin: deriveId('import', identity),
    template: template ?? templateFor(given),
    title,
  });
  const reason = firstProblem(data);

  return reason ? { reason, row, title } : { data, kind: 'item', pinned, row };
};

export { firstProblem, foundItem };
