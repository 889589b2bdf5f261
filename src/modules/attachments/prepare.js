import { fileType, HEAD_BYTES } from './fileType.js';
import { convertedName } from './names.js';
import { canStrip, stripTags } from './stripTags.js';
import { toBase64 } from '../../../protocol/bytes.js';
import { LIMITS, MB } from '../../../protocol/limits.js';
import { failure } from '../failure.js';

const JPEG = 'image/jpeg';
const PHOTO_BYTES = 100 * MB;
// A thumbnail travels in its record, so every device has it before the file.
const THUMBNAIL_CHARS = 6000;

// Each is tried in turn, until the picture is small enough.
const PHOTO_STEPS = [4096, 2896, 2048].map((edge) => ({ edge, quality: 0.85 }));
const THUMBNAIL_STEPS = [176, 128, 96, 64].map((edge) => ({ edge, quality: 0.55 }));

const drawWithin = async (picture, area, steps, limit) => {
  for (const { edge, quality } of steps) {
    const scale = Math.min(1, edge / Math.max(area.width, area.height));
    const [width, height] = [area.width, area.height].map((side) => Math.max(1, Math.round(side * scale)));
    const bytes = stripTags(await picture.toJpeg({ area, height, quality, width }), JPEG);
    if (bytes.length <= limit) return bytes;
  }

  return undefined;
};

const thumbnailOf = async (picture) => {
  const side = Math.min(picture.width, picture.height);
  const [originX, originY] = [picture.width, picture.height].map((length) => Math.floor((length - side) / 2));
  const square = { height: side, originX, originY, width: side };
  const bytes = await drawWithin(picture, square, THUMBNAIL_STEPS, (THUMBNAIL_CHARS * 3) / 4);

  return bytes && toBase64(bytes);
};

const preparePicture = async (source, { mime }, picture) => {
  const { name, size } = source;
  const thumbnail = await thumbnailOf(picture);
  if (canStrip(mime) && size <= LIMITS.fileBytes)
    return { bytes: stripTags(await source.read(size), mime), mime, name, thumbnail };

  const whole = { height: picture.height, originX: 0, originY: 0, width: picture.width };
  const bytes = await drawWithin(picture, whole, PHOTO_STEPS, LIMITS.fileBytes);
  if (!bytes) throw failure('too-large', { size });

  return { bytes, mime: JPEG, name: convertedName(name), thumbnail };
};

const prepareFile = async (source, openPicture) => {
  const { name, photo, size } = source;
  if (size === 0) throw failure('empty');

  const type = fileType(await source.read(Math.min(size, HEAD_BYTES)));
  if (!type) throw failure('unsupported');

  const scalable = type.kind === 'picture' && size <= PHOTO_BYTES;
  if (size > LIMITS.fileBytes && !(scalable && photo)) throw failure('too-large', { scalable, size });
  if (type.kind === 'pdf') return { bytes: await source.read(size), mime: type.mime, name };

  const picture = await openPicture(source.uri).catch(() => {
    throw canStrip(type.mime) ? failure('unreadable') : failure('format', { format: type.extension.toUpperCase() });
  });

  return preparePicture(source, type, picture).finally(picture.close);
};

// Turns what a picker gave into the bytes to encrypt and the record's data. Only a `photo` is ever scaled down.
const prepare = async (source, openPicture) => {
  const { bytes, ...data } = await prepareFile(source, openPicture);

  return { bytes, data: { ...data, size: bytes.length } };
};

export { prepare };
