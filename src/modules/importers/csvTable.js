import { csvRows, isBlank } from './csvRows.js';
import { IMPORT_LIMITS } from './limits.js';
import { refusal } from './refusal.js';
import { isColumnName } from './vocabulary.js';
import { TEXT } from '../strings/index.js';

const { refused } = TEXT.transfer;
const DELIMITERS = [',', ';', '\t', '|'];
const LEAD_ROWS = 20;
const LEAD_CHARS = 20000;
const EXCEL_HINT = /^"?sep=(.)"?[,;\t]*\n/i;

const filled = ({ cells }) => cells.filter((cell) => !isBlank(cell)).length;
const named = ({ cells }) => cells.filter(isColumnName).length;
const best = (list, score) => list.reduce((top, each) => (score(each) > score(top) ? each : top));

// Titles and dates may stand above the header. It comes no later than the first of the fullest rows.
const findHeader = (rows) => {
  const lead = rows.slice(0, LEAD_ROWS);
  const fullest = best(lead, filled);
  const above = lead.slice(0, lead.indexOf(fullest));
  const candidates = [...above.filter((row) => named(row) > 1 || filled(row) > filled(fullest) / 2), fullest];

  return best(candidates, named);
};

const findLayout = (text) => {
  const scored = DELIMITERS.map((delimiter) => {
    const { rows } = csvRows(text, delimiter, LEAD_ROWS);
    const header = findHeader(rows.length ? rows : [{ cells: [] }]);
    const alike = rows.filter(({ cells }) => cells.length === header.cells.length).length;

    const score = header.cells.length > 1 ? named(header) * LEAD_ROWS + alike + filled(header) / 100 : 0;

    return { delimiter, padded: score > 0 && header.cells.slice(1).every((cell) => cell.startsWith(' ')), score };
  });

  return best(scored, ({ score }) => score);
};

// A file typed by hand may put a space after each separator, in its header too. Quoted values keep theirs.
const unpadded = (text, delimiter) => {
  const pattern = new RegExp(`(^|[${delimiter}]) ?("[^"]*(?:""[^"]*)*")(?=[${delimiter}]|$)|[${delimiter}] `, 'gm');

  return text.replace(pattern, (_, lead, quoted) => (quoted ? lead + quoted : delimiter));
};

// Gives the rows around the header. `hasHeader` overrides the guess at whether the file names its columns.
const csvTable = (source, hasHeader) => {
  const lines = source.replace(/\r\n?/g, '\n');
  const text = lines.replace(EXCEL_HINT, '');
  const layout = findLayout(text.slice(0, LEAD_CHARS));
  const delimiter = lines.match(EXCEL_HINT)?.[1] ?? layout.delimiter;
  const tight = layout.padded ? unpadded(text, layout.delimiter) : text;
  const { columns, rows: maxRows } = IMPORT_LIMITS;
  const { gaveUp, rows } = csvRows(tight, delimiter, maxRows + LEAD_ROWS + 1);

  if (!rows.length) throw refusal(refused.empty);
  if (gaveUp) throw refusal(refused.brokenRows);

  const first = findHeader(rows);
  const split = rows.filter(({ broken, cells }) => broken || cells.length > 1);
  if (filled(first) < 2 || (named(first) < 2 && split.length < rows.length / 2)) throw refusal(refused.notTable);

  const headed = hasHeader ?? (named(first) > 1 || !first.cells.some((cell) => /[\d@]/.test(cell)));
  const at = headed ? rows.indexOf(first) : -1;
  const body = rows.slice(at + 1);
  const width = headed ? first.cells.length : best(rows, ({ cells }) => cells.length).cells.length;

  if (body.length > maxRows) throw refusal(refused.tooManyRows(maxRows));
  if (width > columns) throw refusal(refused.tooManyColumns(columns));

  return {
    above: rows.slice(0, Math.max(at, 0)),
    body,
    hasHeader: headed,
    isFamiliar: named(first) > 1,
    names: Array.from({ length: width }, (_, index) => (headed ? first.cells[index].trim() : '')),
  };
};

export { csvTable };
