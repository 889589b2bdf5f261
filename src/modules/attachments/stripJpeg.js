import { EXIF_PREFIX, rotationOnly } from './exif.js';
import { toBytes } from '../../../protocol/bytes.js';
import { latin1 } from '../bytes.js';

const MARKER = { comment: 0xfe, end: 0xd9, exif: 0xe1, scan: 0xda };
// The application segments that say how to draw the colours.
const DRAWING = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

const isNote = (marker) => (marker >= 0xe0 && marker <= 0xef) || marker === MARKER.comment;

// Stuffed bytes, padding and restart markers do not start a segment.
const nextSegment = (bytes, from) => {
  for (let at = bytes.indexOf(0xff, from); at >= 0 && at + 1 < bytes.length; at = bytes.indexOf(0xff, at + 1)) {
    const marker = bytes[at + 1];
    if (marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd8)) return at;
  }

  return bytes.length;
};

const keptOfNote = (marker, segment) => {
  const startsWith = (prefix) => latin1(segment, 4, prefix.length) === prefix;
  if (DRAWING[marker] && startsWith(DRAWING[marker])) return [segment];

  const rotation = marker === MARKER.exif && startsWith(EXIF_PREFIX) && rotationOnly(segment.subarray(4));

  return rotation ? [Uint8Array.of(0xff, marker, 0, 8 + rotation.length), toBytes(EXIF_PREFIX), rotation] : [];
};

// It stops at the end marker: phones append further pictures and video, each with a location of its own.
const stripJpeg = (bytes) => {
  const parts = [bytes.subarray(0, 2)];

  for (let at = nextSegment(bytes, 2); at < bytes.length; ) {
    const marker = bytes[at + 1];
    if (marker === MARKER.end) return [...parts, bytes.subarray(at, at + 2)];

    const end = at + 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
    const next = nextSegment(bytes, end);
    const segment = bytes.subarray(at, marker === MARKER.scan ? next : end);
    parts.push(...(isNote(marker) ? keptOfNote(marker, segment) : [segment]));
    at = next;
  }

  return parts;
};

export { stripJpeg };
