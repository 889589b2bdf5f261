import crc32 from 'crc-32';

import { rotationOnly } from './exif.js';
import { toBytes } from '../../../protocol/bytes.js';
import { latin1, viewOf } from '../bytes.js';

const SIGNATURE_BYTES = 8;
// A chunk's length, name and checksum.
const FRAME_BYTES = 12;
// CgBI marks the variant that Apple's tools write.
const DRAWING = 'CgBI IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT pHYs acTL fcTL fdAT'.split(' ');

const exifChunk = (exif) => {
  const chunk = new Uint8Array(FRAME_BYTES + exif.length);
  chunk.set([...toBytes('eXIf'), ...exif], 4);
  viewOf(chunk).setUint32(0, exif.length);
  viewOf(chunk).setInt32(chunk.length - 4, crc32.buf(chunk.subarray(4, -4)));

  return chunk;
};

const stripPng = (bytes) => {
  const view = viewOf(bytes);
  const parts = [bytes.subarray(0, SIGNATURE_BYTES)];

  for (let at = SIGNATURE_BYTES, name; name !== 'IEND' && at + FRAME_BYTES <= bytes.length; ) {
    const chunk = bytes.subarray(at, at + FRAME_BYTES + view.getUint32(at));
    name = latin1(chunk, 4, 4);

    const rotation = name === 'eXIf' && rotationOnly(chunk.subarray(8, -4));
    if (rotation) parts.push(exifChunk(rotation));
    if (DRAWING.includes(name)) parts.push(chunk);
    at += chunk.length;
  }

  return parts;
};

export { stripPng };
