import { deriveId } from '../../../protocol/bytes.js';
import { fileType } from '../attachments/fileType.js';
import { tickChange } from '../checklists.js';
import { refusal } from './refusal.js';
import { mapInSlices } from '../slices.js';
import { TEXT } from '../strings/index.js';

const LAST_IMPORT = 'lastImport';
const BATCH = 50;

const batches = (list) =>
  Array.from({ length: Math.ceil(list.length / BATCH) }, (_, index) => list.slice(index * BATCH, (index + 1) * BATCH));

const markOf = (data) => deriveId('imported', data).slice(0, 12);

const categoryIds = async (vault, fresh) => {
  const ids = new Map();

  for (const category of new Set(fresh.flatMap((entry) => entry.category ?? []))) {
    // A category of this household carries this member's level; one that is only in the file does not.
    ids.set(category, category.level ? category.id : await vault.addCategory(category.name));
  }

  return ids;
};

// What is about to be written is noted first, so that an import that stops half way can be undone or run again.
const runImport = async (vault, { files, fresh, ids: held, name, onProgress }) => {
  const staged = new Map();
  const saved = new Set();

  try {
    // Every file is read and checked before the first record is written.
    for (const entry of fresh.filter(({ kind }) => kind === 'attachment')) {
      const bytes = await files.read(entry.file);
      if (fileType(bytes)?.mime !== entry.data.mime) throw refusal(TEXT.transfer.refused.wrongFile(entry.data.name));

      staged.set(entry, { file: await vault.stageFile(bytes), size: bytes.length });
      onProgress?.(staged.size / (2 * fresh.length));
    }

    const categories = await categoryIds(vault, fresh);
    const newIds = new Map(await mapInSlices(fresh, (entry) => [entry, vault.newId()]));
    const ids = new Map([...held, ...fresh.map((entry) => [entry.id, newIds.get(entry)])]);

    const createOf = (entry) => {
      const { category, data, kind, parent, pinned } = entry;
      const { file, size } = staged.get(entry) ?? {};

      return {
        type: 'create',
        id: newIds.get(entry),
        kind,
        data: { ...data, ...(file && { size }), ...(data.trip && { trip: ids.get(data.trip) ?? null }) },
        pinned,
        ...(parent ? { file, parent: ids.get(parent) } : { category: categories.get(category) }),
      };
    };
    const ticksOf = (entry) => (entry.ticked ?? []).map((ticked) => tickChange(newIds.get(entry), ticked, true));

    const marks = Object.fromEntries(await mapInSlices(fresh.map(createOf), ({ data, id }) => [id, markOf(data)]));
    await vault.writeLocal(LAST_IMPORT, { marks, name });

    for (const batch of batches(fresh)) {
      await vault.apply(batch.map(createOf));
      batch.forEach((entry) => saved.add(entry));
      for (const ticks of batch.map(ticksOf).filter(({ length }) => length)) await vault.apply(ticks);
      onProgress?.((fresh.length + saved.size) / (2 * fresh.length));
    }
  } finally {
    for (const [entry, { file }] of staged) if (!saved.has(entry)) await vault.unstageFile(file);
  }
};

// The records of the last import that are still in the vault, or undefined.
const lastImport = async (vault) => {
  const { marks = {}, name } = (await vault.readLocal(LAST_IMPORT)) ?? {};
  const records = vault.getRecords().filter(({ id, state }) => marks[id] && state === 'live');

  return records.length ? { marks, name, records } : undefined;
};

// What somebody has edited or added to since goes to the Trash, so an undo loses no work. The rest is erased.
const undoImport = async (vault) => {
  const { marks, records = [] } = (await lastImport(vault)) ?? {};
  const touched = new Set(
    vault
      .getRecords()
      .filter(
        ({ data, id, kind, parent }) =>
          kind !== 'tick' && (marks?.[id] || marks?.[parent]) && marks[id] !== markOf(data),
      )
      .flatMap(({ id, parent }) => [id, parent]),
  );
  const tops = records.filter(({ parent }) => !marks[parent]);

  for (const batch of batches(tops)) {
    await vault.apply(batch.map(({ id, state }) => ({ type: touched.has(id) ? 'trash' : 'purge', id, state })));
  }
  await vault.writeLocal(LAST_IMPORT, undefined);

  return { trashed: tops.filter(({ id }) => touched.has(id)).length };
};

export { lastImport, runImport, undoImport };
