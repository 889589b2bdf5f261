import { entriesOf } from './entries.js';
import { fold } from './fold.js';
import { displayValue } from '../items/fields.js';
import { summaryOf, titleOf } from '../items/titles.js';
import { TEXT } from '../strings/index.js';

const LEAD_CHARS = 24;
const EXCERPT_CHARS = 120;

// Folding changes lengths, but never shortens a longer prefix, so halving finds the place in the original.
const unfolded = (text, foldedIndex) => {
  let low = 0;
  let high = text.length;

  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(text.slice(0, middle)).length <= foldedIndex) low = middle;
    else high = middle - 1;
  }

  return low;
};

const rangesOf = (text, terms) => {
  const folded = fold(text);

  return terms
    .map((term) => ({
      at: ` ${folded}`.includes(` ${term}`) ? ` ${folded}`.indexOf(` ${term}`) : folded.indexOf(term),
      term,
    }))
    .filter(({ at }) => at >= 0)
    .map(({ at, term }) => [unfolded(text, at), unfolded(text, at + term.length)])
    .sort(([a], [b]) => a - b);
};

// `text` cut into parts, each with whether it `matches` a term.
const highlighted = (text, terms) => {
  const parts = [];
  let done = 0;

  for (const [start, end] of rangesOf(text, terms)) {
    if (end <= done) continue;

    parts.push(
      { matches: false, text: text.slice(done, start) },
      { matches: true, text: text.slice(Math.max(start, done), end) },
    );
    done = end;
  }

  return [...parts, { matches: false, text: text.slice(done) }].filter((part) => part.text);
};

const excerpt = (text, terms) => {
  const [[at] = [0]] = rangesOf(text, terms);
  const start = Math.max(0, at - LEAD_CHARS);
  const cut = text
    .slice(start, start + EXCERPT_CHARS)
    .replace(/\p{Cs}/gu, '')
    .replace(/\s+/g, ' ');

  return start ? `…${cut}` : cut;
};

// A line that says why an item was found, or undefined where its title says so.
const reasonFor = (records, record, terms) => {
  const title = fold(titleOf(record));
  const sought = terms.filter((term) => !title.includes(term));
  if (!sought.length) return undefined;

  const { about, fields, notes } = record.data;
  const holds = (text) => sought.some((term) => fold(text).includes(term));
  const places = [
    ...fields.filter(({ secret }) => !secret).map((field) => [field.label, field.value, displayValue(field)]),
    [TEXT.vault.about, about ?? ''],
    [TEXT.vault.notes, notes ?? ''],
    ...(entriesOf(records).files.get(record.id) ?? []).map(({ data }) => [TEXT.vault.search.file, data.name]),
  ];

  const [label, text, shown = text] = places.find(([, value]) => holds(value)) ?? [];
  if (label !== undefined) return `${label}: ${excerpt(shown, sought)}`;

  const field = fields.find((candidate) => holds(candidate.label));
  if (field) return field.secret ? field.label : `${field.label}: ${excerpt(displayValue(field), [])}`;

  return TEXT.vault.search.related(summaryOf(record), sought[0]);
};

export { highlighted, reasonFor };
