const MAX_ENTRIES = 200;
const MAX_ENTRY_CHARS = 200;

const tickChange = (parent, entry, done) => ({ type: 'tick', parent, entry, done });

// `ticked` is a set of entry ids. It may name entries that have since been removed.
const tickedEntries = ({ entries }, ticked) => entries.filter(({ id }) => ticked?.has(id));

const progressOf = (data, ticked) => ({ done: tickedEntries(data, ticked).length, total: data.entries.length });

const resetChanges = ({ data, id }, ticked) =>
  tickedEntries(data, ticked).map((entry) => tickChange(id, entry.id, false));

export { MAX_ENTRIES, MAX_ENTRY_CHARS, progressOf, resetChanges, tickChange };
