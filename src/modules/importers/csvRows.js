import Papa from 'papaparse';

import { IMPORT_LIMITS } from './limits.js';

// Each new start may meet the same stray quotes again, so their total bounds the work.
const MAX_STRAY_QUOTES = 10000;

const isBlank = (cell = '') => cell.trim() === '';

// One stray quote makes a CSV parser swallow the rows after it, so parsing starts again on the following line.
const csvRows = (text, delimiter, maxRows) => {
  const rows = [];
  let number = 0;
  let broken = 0;
  let strays = 0;
  let rest = text;

  while (rest && broken <= IMPORT_LIMITS.brokenRows && strays <= MAX_STRAY_QUOTES) {
    const part = rest;
    let start = 0;
    rest = '';

    Papa.parse(part, {
      delimiter,
      newline: '\n',
      step: ({ data: cells, errors, meta }, parser) => {
        number += 1;
        if (errors.length) {
          broken += 1;
          strays += errors.length;
          rows.push({ broken: true, cells: [], number });
          rest = part.slice(part.indexOf('\n', start) + 1 || part.length);
        } else if (!cells.every(isBlank)) rows.push({ cells, number });

        start = meta.cursor;
        if (rows.length >= maxRows) rest = '';
        if (errors.length || rows.length >= maxRows) parser.abort();
      },
    });
  }

  return { gaveUp: rest !== '', rows };
};

export { csvRows, isBlank };
