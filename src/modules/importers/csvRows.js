import Papa from 'papaparse';

const isBlank = (cell = '') => cell.trim() === '';

// One stray quote makes a CSV parser swallow the rows after it, so parsing starts again on the following line.
const csvRows = (text, delimiter, { maxBroken, maxRows }) => {
  const rows = [];
  let number = 0;
  let broken = 0;
  let rest = text;

  while (rest && broken <= maxBroken) {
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
          rows.push({ broken: true, cells: [], number });
          rest = part.slice(part.indexOf('\n', start) + 1 || part.length);
        } else if (!cells.every(isBlank)) rows.push({ cells, number });

        start = meta.cursor;
        if (rows.length >= maxRows) rest = '';
        if (errors.length || rows.length >= maxRows) parser.abort();
      },
    });
  }

  return rows;
};

export { csvRows, isBlank };
