import { FRAME, frameWriter } from './frames.js';
import { toBytes, toHex } from '../../../protocol/bytes.js';
import { MB } from '../../../protocol/limits.js';
import { breathe } from '../../modules/slices.js';

// Small, because encoding a part holds up the screen.
const PART_CHARS = MB / 4;
const NOT_HERE = ['disk-full', 'downloading', 'queued', 'wifi'];

// Files that are still on the server come first, if it can be reached.
const fetchAbsent = async (vault) => {
  const absent = Object.entries(vault.getState().transfers).filter(([, { state }]) => NOT_HERE.includes(state));

  for (const [id] of absent) {
    const failure = await vault.readFile(id).then(
      () => undefined,
      (error) => error,
    );
    if (failure?.reason === 'offline') return;
  }
};

// Each frame is a JSON object. A long list is spread over several, which a reader joins in order.
const writeCopy = async (write, copy) => {
  for (const [name, value] of Object.entries(copy)) {
    const writePart = (json) => write(FRAME.copy, toBytes(`{${JSON.stringify(name)}:${json}}`));
    if (!Array.isArray(value)) {
      await writePart(JSON.stringify(value ?? null));
      continue;
    }

    let part = [];
    let chars = 0;
    for (const each of value) {
      part.push(JSON.stringify(each));
      chars += part.at(-1).length;
      if (chars < PART_CHARS) continue;

      await writePart(`[${part.join()}]`);
      await breathe();
      [part, chars] = [[], 0];
    }
    await writePart(`[${part.join()}]`);
  }
};

// Passes the backup to `sink` piece by piece. Gives `missing`: the names of the files that this device lacks.
const writeBackup = async (vault, sink, { onProgress } = {}) => {
  await fetchAbsent(vault);

  const { cipher } = vault;
  const attachments = vault.getRecords().filter(({ blob, locked }) => blob && !locked);
  const copy = await vault.exportCopy();
  const write = await frameWriter(cipher, await vault.backupKey(), sink);
  const written = new Set();

  await writeCopy(write, copy);
  for (const [index, name] of copy.files.entries()) {
    const sealed = await vault.readSealedFile(name).catch(() => undefined);

    if (sealed && toHex(await cipher.sha256(sealed)) === name) {
      await write(FRAME.file, sealed);
      written.add(name);
    }
    onProgress?.((index + 1) / copy.files.length);
  }
  await write(FRAME.end, toBytes('end'));

  return { missing: attachments.filter(({ blob }) => !written.has(blob.sha256)).map(({ data }) => data.name) };
};

export { writeBackup };
