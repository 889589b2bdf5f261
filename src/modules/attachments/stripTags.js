import { stripJpeg } from './stripJpeg.js';
import { stripPng } from './stripPng.js';
import { stripWebp } from './stripWebp.js';

// Each keeps the parts that draw the picture, and its rotation, so a tag that is invented later is dropped too.
const STRIPPERS = { 'image/jpeg': stripJpeg, 'image/png': stripPng, 'image/webp': stripWebp };

const canStrip = (mime) => mime in STRIPPERS;

// The picture with the same pixels and no location, camera, date or comment.
const stripTags = (bytes, mime) => {
  const parts = STRIPPERS[mime](bytes);
  const stripped = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));

  let at = 0;
  for (const part of parts) {
    stripped.set(part, at);
    at += part.length;
  }

  return stripped;
};

export { canStrip, stripTags };
