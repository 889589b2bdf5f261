import { entriesOf } from './entries.js';
import { termsOf } from './fold.js';

// Where a term was found, best first. An item ranks by its worst term, and then by the sum.
const TITLE_START = 0;
const TITLE_WORD = 1;
const IN_TITLE = 2;
const TEMPLATE_WORD = 3;
const BODY_WORD = 4;
const IN_BODY = 5;
const NOWHERE = -1;

const MAX_RESULTS = 100;
const MAX_TERMS = 12;

const placeOf = (entry, term, word) => {
  if (entry.title.includes(term)) {
    const at = entry.title.indexOf(word);

    return at === 0 ? TITLE_START : at > 0 ? TITLE_WORD : IN_TITLE;
  }
  if (entry.words.includes(word)) return TEMPLATE_WORD;
  if (!entry.body.includes(term)) return NOWHERE;

  return entry.body.includes(word) ? BODY_WORD : IN_BODY;
};

const byTitle = (a, b) => (a.title < b.title ? -1 : a.title > b.title ? 1 : 0);

// Sorting thousands of matches would take longer than finding them, so only those that can be shown are kept.
const firstByTitle = (entries, count) => {
  let kept = entries.slice(0, count).sort(byTitle);
  let last = kept.at(-1);

  for (let index = count; index < entries.length; index += 1) {
    if (entries[index].title >= last.title) continue;

    if (kept.push(entries[index]) === 2 * count) {
      kept = kept.sort(byTitle).slice(0, count);
      last = kept.at(-1);
    }
  }

  return kept.sort(byTitle).slice(0, count);
};

const lastSearches = new WeakMap();

// Typing on can only lose matches, so a keystroke looks among those of the one before.
const candidatesFor = (records, terms) => {
  const last = lastSearches.get(records);
  const narrows = last?.terms.length > 0 && last.terms.every((term, at) => terms[at]?.startsWith(term));

  return narrows ? last.matches : entriesOf(records).entries;
};

// Plain loops: with no JIT, a callback for each item costs more than the search in it.
const searchTerms = (records, terms) => {
  const entries = candidatesFor(records, terms);
  const words = terms.map((term) => ` ${term}`);
  const ranks = [];
  const matches = [];

  for (let index = 0; terms.length && index < entries.length; index += 1) {
    const entry = entries[index];
    let worst = TITLE_START;
    let sum = 0;

    for (let at = 0; at < terms.length && worst !== NOWHERE; at += 1) {
      const place = placeOf(entry, terms[at], words[at]);
      if (place === NOWHERE || place > worst) worst = place;
      sum += place;
    }
    if (worst === NOWHERE) continue;

    const rank = 2 * (worst * IN_BODY * terms.length + sum) + (entry.record.pinned ? 0 : 1);
    (ranks[rank] ??= []).push(entry);
    matches.push(entry);
  }
  lastSearches.set(records, { matches, terms });

  const items = [];
  ranks.forEach((ranked) => {
    const room = MAX_RESULTS - items.length;
    if (room) items.push(...firstByTitle(ranked, room).map(({ record }) => record));
  });

  return { items, terms, total: matches.length };
};

// `records` is the engine's list of records. Gives the best `items`, and the `total` that match.
const searchItems = (records, query) => searchTerms(records, termsOf(query).slice(0, MAX_TERMS));

export { MAX_RESULTS, searchItems, searchTerms };
