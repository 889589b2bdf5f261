import { descends } from './ancestry.js';

const rowIn = (rows, category) => rows?.find((row) => row.category === category);

const withRow = (rows, row) => (rows ? [...rows.filter(({ category }) => category !== row.category), row] : [row]);

const supersedes = (row, other) => !row.locked && !other.locked && descends(row, other) && !descends(other, row);

const rank = ({ locked, state }) => (state === 'moved' ? 2 : 0) + (locked ? 1 : 0);

// An id has a row in each category that it has been in. This is the one that says where the record is now.
const currentRow = (rows) =>
  !rows || rows.length < 2
    ? rows?.[0]
    : rows.filter((row) => !rows.some((other) => supersedes(other, row))).sort((a, b) => rank(a) - rank(b))[0];

const tombstone = ({ ancestry, category, id, kind, parent, version }, state) => ({
  ancestry,
  blob: null,
  category,
  history: [],
  id,
  kind,
  parent,
  state,
  version,
});

export { currentRow, rowIn, supersedes, tombstone, withRow };
