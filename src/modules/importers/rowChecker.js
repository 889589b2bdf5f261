import { isBlank } from './csvRows.js';
import { TEXT } from '../strings/index.js';

const { skips } = TEXT.transfer;
const TOTAL = /^(grand )?(total|totals|sum|summe|gesamt|totale|totaal):?$/i;

// Gives a function that says why a row of this table is not an entry, if it is not.
const rowChecker = ({ body, names }) => {
  const width = names.length;
  const usual = body.map(({ cells }) => cells.length).sort((a, b) => a - b)[Math.floor((body.length - 1) / 2)];
  const heading = names.join().toLowerCase();

  return (line) => {
    const { broken, cells } = line;
    if (broken) return skips.quote;

    // A separator too many moves the cells after it, and could move a password into plain sight.
    const tooMany = cells.length > Math.max(width, usual) || !cells.slice(width).every((cell) => isBlank(cell));

    if (tooMany) return skips.overlong(cells.length, width);
    if (cells.length === 1) return skips.notSeparated;
    if (cells.join().toLowerCase() === heading) return skips.headerAgain;

    return line === body.at(-1) && TOTAL.test(cells[0].trim()) ? skips.total : undefined;
  };
};

export { rowChecker };
