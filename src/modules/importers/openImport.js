import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';

import { IMPORT_LIMITS } from './limits.js';
import { readArchive } from './readArchive.js';
import { readBitwarden } from './readBitwarden.js';
import { readCsv } from './readCsv.js';
import { refusal } from './refusal.js';
import { toText } from '../../../protocol/bytes.js';
import { MB } from '../../../protocol/limits.js';
import { ARCHIVE } from '../archive/format.js';
import { BACKUP_MAGIC } from '../backupFile.js';
import { latin1 } from '../bytes.js';
import { TEXT } from '../strings/index.js';

const { refused, skips } = TEXT.transfer;
const ZIP = 'PK\x03\x04';
const OTHER_KINDS = [
  [BACKUP_MAGIC, refused.backup],
  ['%PDF-', refused.pdf],
  ['\x89PNG', refused.picture],
  ['\xff\xd8\xff', refused.picture],
  ['\xd0\xcf\x11\xe0', refused.workbook],
  ['\x03\xd9\xa2\x9a', refused.keePass],
  ['{\\rtf', refused.otherKind],
];

const attempt = async (read, message) => {
  try {
    return await read();
  } catch {
    throw refusal(message);
  }
};

const openJson = async (text, files) => {
  const json = await attempt(() => JSON.parse(text), refused.brokenJson);

  if (json?.format === ARCHIVE.format) return (_, onProgress) => readArchive(json, files, onProgress);
  if (json?.encrypted === true) throw refusal(refused.encrypted);
  if (!Array.isArray(json?.items)) throw refusal(refused.otherJson);

  return (_, onProgress) => readBitwarden(json, onProgress);
};

const openZip = async (source) => {
  const { zipReader } = await import('../archive/zip.js');
  const zip = await attempt(() => zipReader(source), refused.damagedZip);
  const index = zip.paths.find((path) => `/${path}`.endsWith(`/${ARCHIVE.index}`));

  if (!index) {
    const isWorkbook = zip.paths.some((path) => /^(xl\/|Index\/|content\.xml$)/.test(path));
    throw refusal(isWorkbook ? refused.workbook : refused.otherZip);
  }
  if (zip.sizeOf(index) > ARCHIVE.indexBytes) throw refusal(refused.tooBig(ARCHIVE.indexBytes / MB));

  // Unpacking and packing again puts everything inside a folder.
  const folder = index.slice(0, -ARCHIVE.index.length);
  const read = (path) => attempt(() => zip.read(folder + path), refused.damagedZip);

  return openJson(toText(await read(ARCHIVE.index)), {
    has: (path) => zip.paths.includes(folder + path),
    read,
    sizeOf: (path) => zip.sizeOf(folder + path),
  });
};

const openReader = async (source) => {
  const start = latin1(await source.read(0, 8), 0, 8);
  const [, otherKind] = OTHER_KINDS.find(([magic]) => start.startsWith(magic)) ?? [];

  if (otherKind) throw refusal(otherKind);
  if (start.startsWith(ZIP)) return openZip(source);
  if (source.size > IMPORT_LIMITS.textBytes) throw refusal(refused.tooBig(IMPORT_LIMITS.textBytes / MB));

  const bytes = await source.read(0, source.size);
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');

  if (text.includes('\0')) throw refusal(refused.notText);
  if (/^\s*<[?!a-z]/i.test(text)) throw refusal(refused.markup);

  return /^\s*(\{|\[\s*[[\]{"])/.test(text) ? openJson(text) : (...values) => readCsv(text, ...values);
};

const sortOut = ({ found, ...rest }) => {
  const rows = new Map();
  const entries = [];
  const skipped = [];

  for (const each of found) {
    const first = !each.id && rows.get(each.data?.origin);

    if (each.reason) skipped.push(each);
    else if (first) skipped.push({ reason: skips.sameAs(first), row: each.row, title: each.data.title });
    else {
      rows.set(each.data.origin, each.row);
      entries.push(each);
    }
  }
  if (!found.length) throw refusal(refused.empty);

  return { ...rest, entries, skipped };
};

// `source` is `{ size, read(offset, length) }`. Resolves to a function from the user's corrections to what the file
// holds, so that a preview can change without reading the file again. Either may reject with a refusal.
const openImport = async (source) => {
  const read = await openReader(source);

  return async (choices = {}, onProgress) => sortOut(await read(choices, onProgress));
};

export { openImport };
