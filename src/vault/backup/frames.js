import { concatBytes } from '@noble/hashes/utils.js';

import { toBytes, toHex } from '../../../protocol/bytes.js';
import { MB, SEAL_OVERHEAD } from '../../../protocol/limits.js';
import { BACKUP_MAGIC } from '../../modules/backupFile.js';
import { viewOf } from '../../modules/bytes.js';
import { VaultError } from '../VaultError.js';

// docs/backup-format.md describes these bytes.
const VERSION = 1;
const MAGIC = toBytes(BACKUP_MAGIC);
const AT = { version: 8, key: 10, checksum: 70, end: 78 };
const PREFIX_BYTES = 5;
const MAX_FRAME_BYTES = 16 * MB;

const FRAME = { copy: 1, file: 2, end: 3 };

const same = (one, other) => toHex(one) === toHex(other);

const bigEndian = (number, length) => {
  const bytes = new Uint8Array(4);
  viewOf(bytes).setUint32(0, number);

  return bytes.subarray(4 - length);
};

// It only tells a damaged header from somebody else's phrase. The frames' tags are what authenticates the header.
const checksumOf = async (cipher, start) => (await cipher.sha256(start)).subarray(0, AT.end - AT.checksum);

// A frame opens only as its own type and at its own place in its own file.
const associated = (header, index, prefix) => concatBytes(header, bigEndian(index, 4), prefix);

// Writes the header, and gives a function that appends one frame. Each backup has a random key of its own.
const frameWriter = async (cipher, personalKey, sink) => {
  const keyBytes = cipher.randomBytes(32);
  const key = await cipher.importKey(keyBytes);
  const label = concatBytes(MAGIC, bigEndian(VERSION, 2));
  const start = concatBytes(label, await cipher.seal(personalKey, keyBytes, label));
  const header = concatBytes(start, await checksumOf(cipher, start));
  let index = 0;

  await sink(header);

  return async (type, bytes) => {
    // A backup that could not be read back must not be made.
    if (bytes.length + SEAL_OVERHEAD > MAX_FRAME_BYTES) throw new VaultError('too-large');

    const prefix = concatBytes(bigEndian(type, 1), bigEndian(bytes.length + SEAL_OVERHEAD, 4));
    await sink(prefix);
    await sink(await cipher.seal(key, bytes, associated(header, index++, prefix)));
  };
};

const readHeader = async (cipher, source) => {
  const header = await source.read(0, AT.end);
  if (!same(header.subarray(0, AT.version), MAGIC)) throw new VaultError('not-backup');

  const checksum = await checksumOf(cipher, header.slice(0, AT.checksum));
  if (!same(header.subarray(AT.checksum), checksum)) throw new VaultError('damaged-backup');
  if (viewOf(header).getUint16(AT.version) !== VERSION) throw new VaultError('newer-backup');

  return header;
};

// The backup's own key, or undefined if it was sealed for another person.
const unwrapKey = (cipher, personalKey, header) =>
  cipher.open(personalKey, header.slice(AT.key, AT.checksum), header.slice(0, AT.key)).then(
    (bytes) => cipher.importKey(bytes),
    () => undefined,
  );

// Holds one frame at a time. It resolves only at an authentic last frame, so a file that is cut anywhere rejects.
const readFrames = async ({ cipher, header, key, source }, onFrame) => {
  let offset = AT.end;

  for (let index = 0; offset + PREFIX_BYTES <= source.size; index += 1) {
    const prefix = await source.read(offset, PREFIX_BYTES);
    const length = viewOf(prefix).getUint32(1);
    offset += PREFIX_BYTES + length;
    if (length > MAX_FRAME_BYTES || offset > source.size) break;

    const sealed = await source.read(offset - length, length);
    const bytes = await cipher.open(key, sealed, associated(header, index, prefix)).catch(() => undefined);
    if (!bytes) break;
    if (prefix[0] === FRAME.end && offset === source.size) return;

    await onFrame(prefix[0], bytes, offset / source.size);
  }

  throw new VaultError('damaged-backup');
};

export { FRAME, frameWriter, readFrames, readHeader, unwrapKey };
