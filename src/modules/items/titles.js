import { kindOf } from './fields.js';
import { utilityOf } from './shutoffs.js';
import { GLYPH } from '../icons.js';
import { memoByIdentity } from '../memoByIdentity.js';
import { templateOf } from './templates/index.js';
import { fold } from '../search/fold.js';
import { TEXT } from '../strings/index.js';

const titleOf = ({ conflictOf, data, locked }) => {
  if (locked) return TEXT.common.locked;

  const title = data.title ?? data.payee ?? data.name ?? '';

  return conflictOf ? TEXT.vault.conflictCopy(title) : title;
};

const glyphOf = ({ data }) => {
  if (!data) return GLYPH.lock;

  const { glyph, glyphs } = templateOf(data.template);

  return glyphs?.get(utilityOf(data)) ?? glyph;
};

// The second line of a row: who it is about, and the first thing in it that is no secret.
const summaryOf = ({ data }) => {
  if (!data) return '';

  const first = data.fields.find((field) => !field.secret && field.kind !== 'choice' && !kindOf(field).calendar);
  const detail = first ? first.value.slice(0, 120).split('\n')[0] : templateOf(data.template).name;

  return [data.about, detail].filter(Boolean).join(' · ');
};

// Intl.Collator crosses into Java for each comparison on Android. Padding puts "Box 2" before "Box 10".
const sortKey = memoByIdentity((record) =>
  fold(titleOf(record).trim()).replace(/\d+/g, (digits) => digits.padStart(12, '0')),
);

const sortItems = (items) =>
  items
    .map((item) => ({ item, key: `${item.locked ? 2 : item.pinned ? 0 : 1}${sortKey(item)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);

export { glyphOf, sortItems, summaryOf, titleOf };
