import { fold } from './fold.js';
import { utilityOf } from '../items/shutoffs.js';
import { templateOf } from '../items/templates/index.js';
import { titleOf } from '../items/titles.js';
import { memoByIdentity } from '../memoByIdentity.js';
import { mapInSlices } from '../slices.js';

const templateWords = memoByIdentity(({ name, words }) => fold(` ${name} ${words}`));

// "Stopcock" belongs to a shutoff that is for water. If that is not known, it belongs to one that mentions water, or
// that mentions no utility at all.
const relatedWords = ({ assumesRelated, related }, data, text) => {
  const topics = Object.keys(related);
  const subject = (assumesRelated && utilityOf(data)?.toLowerCase()) || text;
  const mentioned = topics.filter((topic) => subject.includes(topic));

  return (mentioned.length || !assumesRelated ? mentioned : topics).map((topic) => ` ${related[topic]}`).join('');
};

// A secret's value never enters an entry, so nothing later can match or show it. Each word follows a space.
const entryOf = memoByIdentity((record) => {
  const { about, fields, notes, template: id } = record.data;
  const template = templateOf(id);

  let text = ` ${about ?? ''} ${notes ?? ''}`;
  for (let index = 0; index < fields.length; index += 1) {
    const field = fields[index];
    text += field.secret ? ` ${field.label}` : ` ${field.label} ${field.value}`;
  }

  const title = ` ${fold(titleOf(record))}`;
  const body = fold(text);
  const words = template.related
    ? templateWords(template) + relatedWords(template, record.data, title + body)
    : templateWords(template);

  return { body, record, title, words };
});

const isSearched = ({ locked, state }) => state === 'live' && !locked;

const foldedName = memoByIdentity(({ data }) => ` ${fold(data.name)}`);

// Not an index: one list of folded text, which a keystroke scans with the engine's native string search.
const entriesOf = memoByIdentity((records) => {
  const entries = [];
  const files = new Map();

  for (let index = 0; index < records.length; index += 1) {
    const record = records[index];
    if (!isSearched(record)) continue;

    if (record.kind === 'item') entries.push(entryOf(record));
    else if (record.kind === 'attachment') files.set(record.parent, [...(files.get(record.parent) ?? []), record]);
  }

  const withFiles = (entry) => {
    const attached = files.get(entry.record.id);

    return attached ? { ...entry, body: entry.body + attached.map(foldedName).join('') } : entry;
  };

  return { entries: files.size ? entries.map(withFiles) : entries, files };
});

// Folds the items' text ahead of the first keystroke, without holding up the screen.
const prepareSearch = (records) =>
  mapInSlices(records, (record) => record.kind === 'item' && isSearched(record) && entryOf(record));

export { entriesOf, prepareSearch };
