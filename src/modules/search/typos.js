import { entriesOf } from './entries.js';
import { MAX_RESULTS, searchItems, searchTerms } from './search.js';
import { memoByIdentity } from '../memoByIdentity.js';
import { mapInSlices } from '../slices.js';

const MIN_LETTERS = 4;
const MAX_LETTERS = 24;
const TWO_TYPOS_FROM = 7;
const MAX_GUESSES = 4;

// Scripts that put spaces between words. A number with a wrong digit is another number, so digits are left out.
const WORD = /[a-z\u00c0-\u052f]{3,}/g;

// The vault's words and their beginnings, so that a typo is forgiven before the word is finished.
const vocabularyOf = memoByIdentity(async (records) => {
  const { default: SearchableMap } = await import('minisearch/SearchableMap');
  const vocabulary = new SearchableMap();
  const seen = new Set();

  await mapInSlices(entriesOf(records).entries, ({ body, title, words }) => {
    for (const word of `${title}${words}${body}`.match(WORD) ?? []) {
      if (seen.has(word)) continue;

      seen.add(word);
      for (let end = Math.min(word.length, MAX_LETTERS); end >= Math.min(word.length, MIN_LETTERS); end -= 1) {
        vocabulary.set(word.slice(0, end), true);
      }
    }
  });

  return vocabulary;
});

// Two letters in the wrong order are one slip of the thumb, and two edits to MiniSearch.
const swapsOf = (term) =>
  Array.from({ length: term.length - 1 }, (_, at) => term.slice(0, at) + term[at + 1] + term[at] + term.slice(at + 2));

const guessesFor = (vocabulary, term) => {
  const near = [...vocabulary.fuzzyGet(term, term.length < TWO_TYPOS_FROM ? 1 : 2)].map(([word, [, edits]]) => ({
    edits,
    word,
  }));
  const swapped = swapsOf(term)
    .filter((word) => vocabulary.has(word))
    .map((word) => ({ edits: 1, word }));
  const guesses = [...swapped, ...near].sort((a, b) => a.edits - b.edits || b.word.length - a.word.length);

  return guesses.filter(({ edits }) => edits === guesses[0].edits).map(({ word }) => word);
};

const isWord = (term) => term.length >= MIN_LETTERS && term.length <= MAX_LETTERS && term.match(WORD)?.[0] === term;

// Like `searchItems`, for a query that found nothing. The first call builds the vocabulary, in short slices.
const searchForgiving = async (records, query) => {
  const exact = searchItems(records, query);
  if (exact.total) return exact;

  const unknown = exact.terms.filter((term) => !searchTerms(records, [term]).total);
  if (!unknown.length || !unknown.every(isWord)) return exact;

  const vocabulary = await vocabularyOf(records);
  const queries = exact.terms.reduce(
    (starts, term) => {
      const guesses = unknown.includes(term) ? guessesFor(vocabulary, term) : [term];

      return starts.flatMap((start) => guesses.map((guess) => [...start, guess])).slice(0, MAX_GUESSES);
    },
    [[]],
  );
  const found = queries.map((terms) => searchTerms(records, terms)).filter(({ total }) => total);
  const items = [...new Set(found.flatMap((result) => result.items))];

  return {
    items: items.slice(0, MAX_RESULTS),
    terms: [...new Set(found.flatMap(({ terms }) => terms))],
    total: Math.max(items.length, ...found.map(({ total }) => total)),
  };
};

export { searchForgiving };
