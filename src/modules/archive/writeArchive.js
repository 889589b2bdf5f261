import { ARCHIVE } from './format.js';
import { toBytes } from '../../../protocol/bytes.js';
import { fileType } from '../attachments/fileType.js';
import { fileNameOf } from '../attachments/names.js';
import { failure } from '../failure.js';
import { titleOf } from '../items/index.js';
import { printable } from '../pages/printable.js';
import { binderSheet, childrenBy } from '../pages/sheets.js';
import { TEXT } from '../strings/index.js';

// The number keeps equal names apart. The JSON has the name as typed.
const pathOf = (name, bytes, number) =>
  `files/${String(number).padStart(3, '0')} ${fileNameOf(name, fileType(bytes) ?? { extension: 'bin' })}`;

// The mark of a conflict copy lives outside its data, and would be lost with it.
const dataOf = (record) => {
  const name = record.kind === 'payment' ? 'payee' : 'title';

  return record.conflictOf && name in record.data ? { ...record.data, [name]: titleOf(record) } : record.data;
};

const indexOf = ({ day, household, paths, records }) => {
  const ticksOf = childrenBy(records.filter(({ data, kind }) => kind === 'tick' && data.done));
  const kept = records.filter(({ id, kind }) => !['attachment', 'name', 'tick'].includes(kind) || paths.has(id));

  return {
    format: ARCHIVE.format,
    version: ARCHIVE.version,
    exported: day,
    household: household.name,
    categories: household.categories.map((each) => ({
      id: each.id,
      kind: each.kind,
      name: TEXT.common.categoryName(each),
    })),
    records: [...kept.filter(({ parent }) => !parent), ...kept.filter(({ parent }) => parent)].map((record) => ({
      id: record.id,
      kind: record.kind,
      category: record.category,
      parent: record.parent ?? undefined,
      pinned: record.pinned || undefined,
      data: dataOf(record),
      ticked: record.kind === 'checklist' ? ticksOf(record.id).map(({ data }) => data.entry) : undefined,
      file: paths.get(record.id),
    })),
  };
};

// Gives `missing`, the names of the files that this device could not get, and `locked`, the records that did not open.
const writeArchive = async (vault, sink, { day, onProgress }) => {
  const { household } = vault.getState();
  const live = vault.getRecords().filter(({ state }) => state === 'live');
  const records = live.filter(({ locked }) => !locked);
  const attachments = records.filter(({ kind }) => kind === 'attachment');

  if (attachments.reduce((sum, { data }) => sum + data.size, 0) > ARCHIVE.fileBytes) {
    throw failure('export-too-large');
  }

  const { zipWriter } = await import('./zip.js');
  const zip = zipWriter(sink);
  const paths = new Map();
  const missing = [];

  for (const [index, { data, id }] of attachments.entries()) {
    const bytes = await vault.readFile(id).catch(() => null);

    if (bytes) await zip.add(paths.set(id, pathOf(data.name, bytes, index + 1)).get(id), bytes);
    else missing.push(data.name);
    onProgress?.((index + 1) / attachments.length);
  }

  const content = { day, household, paths, records };
  await zip.add(ARCHIVE.index, toBytes(JSON.stringify(indexOf(content), null, 2)), { deflate: true });
  await zip.add(ARCHIVE.binder, toBytes(await printable(binderSheet(content))), { deflate: true });
  await zip.end();

  return { locked: live.length - records.length, missing };
};

export { writeArchive };
