import { isBlank } from './csvRows.js';
import { csvSourceOf } from './csvSources.js';
import { csvTable } from './csvTable.js';
import { fieldNamed } from './foundField.js';
import { foundItem } from './foundItem.js';
import { rowChecker } from './rowChecker.js';
import { columnKey, mentionsSecret, NOTES, TITLES } from './vocabulary.js';
import { mapInSlices } from '../slices.js';
import { TEXT } from '../strings/index.js';

const { labels, skips } = TEXT.transfer;

const firstNamed = (columns, names) => names.map((each) => columns.find(({ name }) => name === each)).find(Boolean);

const describeColumns = ({ body, names }, source, secrets = {}) => {
  const columns = names
    .map((name, index) => ({ ...fieldNamed(name || labels.column(index + 1)), index, name: columnKey(name) }))
    .filter(({ name }) => !source.used.includes(name) && !source.leftOut.includes(name))
    .filter(({ index }) => body.some(({ cells }) => !isBlank(cells[index])));
  const notes = firstNamed(columns, NOTES);

  return columns.map((column) => {
    const own = column === notes ? { ...column, label: labels.notes, notes: true, secret: false } : column;

    return column.index in secrets ? { ...own, chosen: true, secret: secrets[column.index] } : own;
  });
};

// With no column that is named like a title, the first that could be one is taken. -1 stands for the site's name.
const titleColumn = (columns, source, body) => {
  const named = firstNamed(columns, TITLES);
  const worded = ({ index }) => body.some(({ cells }) => /[^\d\s.,/-]/.test(cells[index] ?? ''));
  const first = columns.find(
    (column) =>
      !column.folder && !column.notes && column.kind !== 'password' && !mentionsSecret(column.label) && worded(column),
  );

  return named?.index ?? (source.untitled || first?.kind === 'url' ? -1 : first?.index ?? -1);
};

// `choices` are the user's corrections: `hasHeader`, `title` (a column's index) and `secrets` (booleans by index).
const readCsv = async (text, choices, onProgress) => {
  const table = csvTable(text, choices.hasHeader);
  const { above, body, hasHeader, isFamiliar, names } = table;
  const keys = names.map(columnKey);
  const source = csvSourceOf(keys);
  const columns = describeColumns(table, source, choices.secrets);
  const title = choices.title ?? titleColumn(columns, source, body);
  const flawOf = rowChecker(table);

  const readRow = (line) => {
    const { cells, number: row } = line;
    const reason = flawOf(line);
    if (reason) return { reason, row };

    const special = source.read(Object.fromEntries(keys.map((key, index) => [key, cells[index] ?? ''])));
    if (special.reason) return { reason: special.reason, row, title: cells[title] };

    const valued = columns.map((column) => ({
      ...column,
      value: special.cells?.get(column.name) ?? cells[column.index],
    }));
    const others = valued.filter(({ index }) => index !== title);
    const notes = others.find((column) => column.notes);
    const extra = special.fields ?? [];

    return foundItem({
      fields: [...others.filter((column) => column !== notes), ...extra],
      identity: [...valued, ...extra].flatMap(({ label, value }) => (value ? [`${label}\n${value}`] : [])).sort(),
      notes: notes && { ...notes, secret: notes.secret || Boolean(special.secretNotes) },
      pinned: special.pinned,
      row,
      template: special.template,
      title: cells[title],
    });
  };

  const rows = await mapInSlices(body, readRow, onProgress);

  return {
    found: [...above.map(({ number }) => ({ reason: skips.aboveHeader, row: number })), ...rows],
    leftOut: names.filter((_, index) => source.leftOut.includes(keys[index])),
    source: source.name,
    table: {
      columns: columns.map(({ index, kind, label, secret }) => ({ index, kind, label, secret })),
      hasHeader,
      isFamiliar,
      title,
    },
  };
};

export { readCsv };
