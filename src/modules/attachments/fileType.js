import { latin1 } from '../bytes.js';

// A PDF's header may follow other bytes, as long as it is within this many.
const HEAD_BYTES = 1024;

const picture = (mime, signature) => ({ kind: 'picture', mime, signature });

const TYPES = [
  { ...picture('image/jpeg', /^\xff\xd8\xff/), extension: 'jpg' },
  { ...picture('image/png', /^\x89PNG\r\n/), extension: 'png' },
  { ...picture('image/webp', /^RIFF.{4}WEBP/s), extension: 'webp' },
  { ...picture('image/gif', /^GIF8[79]a/), extension: 'gif' },
  { ...picture('image/avif', /^.{4}ftypavi[fs]/s), extension: 'avif' },
  { ...picture('image/heic', /^.{4}ftyp(he[iv][cmsx]|mif1|msf1)/s), extension: 'heic' },
  { ...picture('image/tiff', /^(II\*\0|MM\0\*)/), extension: 'tiff' },
  { ...picture('image/bmp', /^BM.{4}\0{4}/s), extension: 'bmp' },
  // A zip can hold a PDF near its start without being one.
  { extension: 'pdf', kind: 'pdf', mime: 'application/pdf', signature: /^(?!PK).*%PDF-\d/s },
];

// What the bytes are, whatever their name or their sender claims. Undefined if it is no picture or PDF.
const fileType = (bytes) => {
  const head = latin1(bytes, 0, HEAD_BYTES);

  return TYPES.find(({ signature }) => signature.test(head));
};

export { fileType, HEAD_BYTES };
