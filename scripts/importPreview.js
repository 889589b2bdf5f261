import { open } from 'node:fs/promises';
import { resolve } from 'node:path';

import { openImport } from '../src/modules/importers/index.js';
import { titleOf } from '../src/modules/items/index.js';
import { TEXT } from '../src/modules/strings/index.js';

const { labels } = TEXT.transfer;

const describe = (entry) => {
  const { about, fields = [], notes, type } = entry.data;
  const texts = [
    { label: labels.about, value: about },
    { label: labels.notes, value: notes },
  ].filter(({ value }) => value);

  return {
    title: titleOf(entry),
    type: entry.kind === 'item' ? type : entry.kind,
    fields: [...fields, ...texts].map(({ label, secret = false, value }) => ({ label, value, secret })),
  };
};

const preview = async (path) => {
  // npm runs scripts from the package's root, wherever it was called from.
  const file = await open(resolve(process.env.INIT_CWD ?? '.', path));

  try {
    const { size } = await file.stat();
    const read = async (offset, length) => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);

      return buffer.subarray(0, bytesRead);
    };
    const { entries, leftOut, skipped } = await (await openImport({ read, size }))();

    if (leftOut.length) console.error(TEXT.transfer.import.leftOut(leftOut));

    return { items: entries.map(describe), skipped: skipped.map(({ reason, row }) => ({ row, reason })) };
  } finally {
    await file.close();
  }
};

try {
  if (process.argv.length !== 3) throw new Error('Usage: npm run -s import:preview -- FILE');
  console.log(JSON.stringify(await preview(process.argv[2]), null, 2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
