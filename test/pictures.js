import crc32 from 'crc-32';
import jpeg from 'jpeg-js';

import { deflateSync } from 'node:zlib';

// It stands in every place where a picture can say where it was taken.
const PLACE = 'Secret Street 48.8584N';

const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));

const integer = (value, length, little) => {
  const bytes = Buffer.alloc(length);
  bytes[little ? 'writeUIntLE' : 'writeUIntBE'](value, 0, length);

  return bytes;
};

// A TIFF block with a rotation and a table of GPS tags.
const exif = (orientation, little = true) => {
  const [short, long] = [2, 4].map((length) => (value) => integer(value, length, little));
  const table = (...entries) => join(short(entries.length), ...entries, long(0));
  const entry = (tag, type, count, value) => join(short(tag), short(type), long(count), value);

  return join(
    little ? 'II' : 'MM',
    short(42),
    long(8),
    table(entry(0x0112, 3, 1, join(short(orientation), short(0))), entry(0x8825, 4, 1, long(38))),
    table(entry(0x001c, 7, PLACE.length, long(56))),
    PLACE,
  );
};

// Red on the left and blue on the right, so that a rotation shows.
const plainJpeg = (width = 64, height = 32) => {
  const data = Buffer.alloc(width * height * 4);
  for (let at = 0; at < width * height; at += 1) data[at * 4 + (at % width < width / 2 ? 0 : 2)] = 255;

  return jpeg.encode({ data, height, width }, 90).data;
};

const segment = (marker, ...parts) => join([0xff, marker], integer(join(...parts).length + 2, 2), ...parts);

// `tail` follows the picture, as the video of a motion photo does.
const taggedJpeg = ({ little, orientation = 6, plain = plainJpeg(), tail = PLACE } = {}) =>
  join(
    plain.subarray(0, 2),
    segment(0xe1, 'Exif\0\0', exif(orientation, little)),
    segment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', PLACE),
    segment(0xed, 'Photoshop 3.0\0', PLACE),
    plain.subarray(2, -2),
    segment(0xfe, PLACE),
    plain.subarray(-2),
    tail,
  );

const pngChunk = (name, data) =>
  join(integer(data.length, 4), name, data, integer(crc32.buf(join(name, data)) >>> 0, 4));

// Two pixels, red and blue.
const taggedPng = () =>
  join(
    '\x89PNG\r\n\x1a\n',
    pngChunk('IHDR', join(integer(2, 4), integer(1, 4), [8, 2, 0, 0, 0])),
    pngChunk('eXIf', exif(6)),
    pngChunk('IDAT', deflateSync(Buffer.from([0, 255, 0, 0, 0, 0, 255]))),
    pngChunk('tEXt', `Location\0${PLACE}`),
    pngChunk('IEND', ''),
    PLACE,
  );

const riffChunk = (name, data) => join(name, integer(data.length, 4, true), data, data.length % 2 ? [0] : []);

// One grey pixel.
const taggedWebp = () =>
  riffChunk(
    'RIFF',
    join(
      'WEBP',
      riffChunk('VP8X', [0x0c, 0, 0, 0, 0, 0, 0, 0, 0, 0]),
      riffChunk('VP8L', [0x2f, 0, 0, 0, 0, 0x07, 0x50, 0xc0, 0x02, 0x16, 0xb0, 0xff, 0x81, 0x88, 0xe8, 0x7f, 0]),
      riffChunk('EXIF', exif(6)),
      riffChunk('XMP ', `${PLACE}!`),
    ),
  );

// A HEIC file's first box. What follows is not HEVC: the phone's mock reads it as the JPEG that it is.
const heicHeaded = () => join(integer(24, 4), 'ftypheic\0\0\0\0mif1heic', taggedJpeg());

export { heicHeaded, join, PLACE, plainJpeg, taggedJpeg, taggedPng, taggedWebp };
