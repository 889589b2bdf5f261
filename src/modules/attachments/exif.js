import { latin1, viewOf } from '../bytes.js';

const EXIF_PREFIX = 'Exif\0\0';
const ORIENTATION = 0x0112;
const ENTRY_BYTES = 12;

const orientationOf = (tiff) => {
  if (tiff.length < 8) return undefined;

  const view = viewOf(tiff);
  const little = latin1(tiff, 0, 2) === 'II';
  const table = view.getUint32(4, little);
  if (table + 2 > tiff.length) return undefined;

  const end = Math.min(table + 2 + view.getUint16(table, little) * ENTRY_BYTES, tiff.length);
  for (let at = table + 2; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at, little) === ORIENTATION) return view.getUint16(at + 8, little);
  }

  return undefined;
};

// A new Exif block that holds the rotation of `exif` and nothing else, or undefined for an upright picture.
const rotationOnly = (exif) => {
  const orientation = orientationOf(exif.subarray(latin1(exif, 0, 6) === EXIF_PREFIX ? 6 : 0));
  if (!(orientation >= 2 && orientation <= 8)) return undefined;

  const header = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entry = [ORIENTATION >> 8, ORIENTATION & 0xff, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];

  return Uint8Array.of(...header, 0, 1, ...entry, 0, 0, 0, 0);
};

export { EXIF_PREFIX, rotationOnly };
