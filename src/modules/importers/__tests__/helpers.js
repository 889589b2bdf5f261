import Papa from 'papaparse';

import { openImport } from '../index.js';

const sourceOf = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));

  return { read: async (offset, length) => bytes.slice(offset, offset + length), size: bytes.length };
};

// Fields by label, with a star after the label of a secret.
const plain = ({ data: { fields, notes, title } }) => ({
  title,
  ...Object.fromEntries(fields.map(({ label, secret, value }) => [secret ? `${label}*` : label, value])),
  ...(notes && { notes }),
});

const read = async (content, choices) => {
  const result = await (await openImport(sourceOf(content)))(choices);

  return { ...result, items: result.entries.filter(({ kind }) => kind === 'item').map(plain) };
};

const csv = (rows, options) => Papa.unparse(rows, { newline: '\n', ...options });

export { csv, read };
