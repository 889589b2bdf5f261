import crc32 from 'crc-32';
import { inflateSync } from 'fflate';

import { toText } from '../../../protocol/bytes.js';
import { MB } from '../../../protocol/limits.js';
import { viewOf } from '../bytes.js';

const END = { bytes: 22, searched: 22 + 0xffff, signature: 0x06054b50 };
const LISTED = { bytes: 46, signature: 0x02014b50 };
const LOCAL_BYTES = 30;
const DEFLATED = 8;

const readDirectory = async ({ read, size }) => {
  const length = Math.min(size, END.searched);
  const tail = viewOf(await read(size - length, length));
  let at = length - END.bytes;
  while (tail.getUint32(at, true) !== END.signature) at -= 1;

  return read(tail.getUint32(at + 16, true), Math.min(tail.getUint32(at + 12, true), MB));
};

// fflate lists a ZIP only when all of it is in memory, and its streaming reader mistakes bytes inside a stored photo
// for the photo's end. So entries are found through the central directory. Anything malformed throws.
const zipReader = async (source) => {
  const directory = await readDirectory(source);
  const view = viewOf(directory);
  const entries = new Map();

  for (let at = 0; at < directory.length; ) {
    if (view.getUint32(at, true) !== LISTED.signature) throw new Error('Bad ZIP directory');
    const [name, extra, comment] = [28, 30, 32].map((offset) => view.getUint16(at + offset, true));
    const [crc, packed, size, start] = [16, 20, 24, 42].map((offset) => view.getUint32(at + offset, true));
    const path = toText(directory.subarray(at + LISTED.bytes, at + LISTED.bytes + name));

    entries.set(path, { crc, method: view.getUint16(at + 10, true), packed, size, start });
    at += LISTED.bytes + name + extra + comment;
  }

  return {
    paths: [...entries.keys()],
    read: async (path) => {
      const { crc, method, packed, size, start } = entries.get(path);
      const local = viewOf(await source.read(start, LOCAL_BYTES));
      const offset = start + LOCAL_BYTES + local.getUint16(26, true) + local.getUint16(28, true);
      const stored = await source.read(offset, packed);
      const bytes = method === DEFLATED ? inflateSync(stored, { out: new Uint8Array(size) }) : stored;
      if (crc32.buf(bytes) >>> 0 !== crc) throw new Error('Bad ZIP checksum');

      return bytes;
    },
    sizeOf: (path) => Math.max(entries.get(path).size, entries.get(path).packed),
  };
};

export { zipReader };
