import { rotationOnly } from './exif.js';
import { toBytes } from '../../../protocol/bytes.js';
import { latin1, viewOf } from '../bytes.js';

const HEADER_BYTES = 12;
const DRAWING = ['ALPH', 'ANIM', 'ANMF', 'ICCP', 'VP8 ', 'VP8L', 'VP8X'];
const FLAG = { exif: 0x08, xmp: 0x04 };

const chunkHeader = (name, length) => {
  const header = Uint8Array.of(...toBytes(name), 0, 0, 0, 0);
  viewOf(header).setUint32(4, length, true);

  return header;
};

const stripWebp = (bytes) => {
  const view = viewOf(bytes);
  const end = Math.min(8 + view.getUint32(4, true), bytes.length);
  const chunks = [];
  let rotation;

  for (let at = HEADER_BYTES; at + 8 <= end; ) {
    const length = view.getUint32(at + 4, true);
    const chunk = bytes.subarray(at, at + 8 + length + (length % 2));
    const name = latin1(chunk, 0, 4);

    if (name === 'EXIF') rotation = rotationOnly(chunk.subarray(8));
    if (DRAWING.includes(name)) chunks.push(chunk);
    at += chunk.length;
  }

  // The extended format's first chunk announces which tags follow.
  if (latin1(bytes, HEADER_BYTES, 4) === 'VP8X' && chunks.length > 0) {
    chunks[0] = Uint8Array.from(chunks[0]);
    chunks[0][8] = (chunks[0][8] & ~(FLAG.exif | FLAG.xmp)) | (rotation ? FLAG.exif : 0);
    if (rotation) chunks.push(chunkHeader('EXIF', rotation.length), rotation);
  }

  const size = chunks.reduce((sum, { length }) => sum + length, 4);

  return [chunkHeader('RIFF', size), toBytes('WEBP'), ...chunks];
};

export { stripWebp };
