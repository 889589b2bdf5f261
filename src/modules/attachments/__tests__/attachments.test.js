import crc32 from 'crc-32';
import fc from 'fast-check';
import jpeg from 'jpeg-js';

import { pdfOf } from '../../../../test/pdfs.js';
import { heicHeaded, join, PLACE, plainJpeg, taggedJpeg, taggedPng, taggedWebp } from '../../../../test/pictures.js';
import { TEXT } from '../../strings/index.js';
import { afterChanges, changesOf, withChange } from '../draft.js';
import { fileType } from '../fileType.js';
import { fileNameOf } from '../names.js';
import { prepare } from '../prepare.js';
import { stripTags } from '../stripTags.js';

const TEN_MB = 10_485_760;
const ONLY_ROTATION_6 = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
const TAGGED = [
  ['image/jpeg', taggedJpeg()],
  ['image/jpeg', taggedJpeg({ little: false })],
  ['image/png', taggedPng()],
  ['image/webp', taggedWebp()],
];

const strip = (bytes, mime) => Buffer.from(stripTags(bytes, mime));

describe('tags', () => {
  test.each(TAGGED)('%s loses its location and keeps its rotation', (mime, bytes) => {
    const stripped = strip(bytes, mime);

    expect(fileType(bytes).mime).toBe(mime);
    expect([bytes.includes(PLACE), stripped.includes(PLACE)]).toEqual([true, false]);
    expect(stripped.includes(ONLY_ROTATION_6)).toBe(true);
    expect(strip(stripped, mime)).toEqual(stripped);
  });

  test('a JPEG keeps every byte of its picture', () => {
    expect(strip(taggedJpeg({ orientation: 1 }), 'image/jpeg')).toEqual(plainJpeg());
    expect(jpeg.decode(strip(taggedJpeg(), 'image/jpeg')).data).toEqual(jpeg.decode(plainJpeg()).data);
  });

  test('the rewritten PNG chunk and WebP header are valid', () => {
    const [png, webp] = [strip(taggedPng(), 'image/png'), strip(taggedWebp(), 'image/webp')];
    const at = png.indexOf('eXIf');

    expect(png.readInt32BE(at + 30)).toBe(crc32.buf(png.subarray(at, at + 30)));
    expect([webp.readUInt32LE(4), webp[20]]).toEqual([webp.length - 8, 0x08]);
  });

  test.each(TAGGED)('%s that is cut short or has a wrong byte never throws', (mime, bytes) => {
    const place = fc.integer({ max: bytes.length - 1, min: 12 });

    fc.assert(
      fc.property(place, place, fc.nat(255), (length, at, value) => {
        const harmed = Buffer.from(bytes).fill(value, at, at + 1);
        [harmed, harmed.subarray(0, length)].forEach((each) => expect(strip(each, mime).length).toBeGreaterThan(0));
      }),
      { numRuns: 300, seed: 4 },
    );
  });
});

describe('prepare', () => {
  const sourceOf = (bytes, others) => ({
    name: 'file',
    read: jest.fn(async (length) => bytes.subarray(0, length)),
    size: bytes.length,
    ...others,
  });
  const undecodable = () => Promise.reject(new Error('No decoder'));
  const messageOf = (source) => prepare(source, undecodable).then(() => 'accepted', TEXT.files.refusal);

  test('A2: a PDF of exactly 10 MB with an odd name and no type is accepted as it is', async () => {
    const pdf = pdfOf([{ text: 'Policy' }], { size: TEN_MB });
    const { bytes, data } = await prepare(sourceOf(pdf, { name: 'Póliza #2 50%' }));

    expect(data).toEqual({ mime: 'application/pdf', name: 'Póliza #2 50%', size: TEN_MB });
    expect(pdf.equals(bytes)).toBe(true);
  });

  test.each([
    [pdfOf([]), { size: TEN_MB + 1 }, /is 10\.1 MB, and the limit is 10 MB\. Attach a smaller/],
    [pdfOf([]), { photo: true, size: 3e9 }, /limit is 10 MB/],
    [taggedJpeg(), { size: TEN_MB + 1 }, /Photo library to have it scaled down/],
    [taggedJpeg(), { photo: true, size: 3e9 }, /limit is 10 MB\. Attach a smaller/],
    [join(''), {}, /is empty/],
    [join('<svg onload="alert(1)"/>'), { name: 'valve.jpg' }, /not a PDF or a picture/],
    [join('PK\x03\x04', pdfOf([])), { name: 'policy.pdf' }, /not a PDF or a picture/],
    [join('\0\0\0\x18ftypmp42'), { size: 3e9 }, /not a PDF or a picture/],
    [join('\xff\xd8\xff'), {}, /damaged/],
    [heicHeaded(), { name: 'card.jpg' }, /cannot read HEIC pictures\. Save it as a JPEG/],
  ])('refusal %# names its cause, having read at most 1 KB', async (bytes, others, message) => {
    const source = sourceOf(bytes, others);

    expect(await messageOf(source)).toMatch(message);
    expect(Math.max(0, ...source.read.mock.calls.flat())).toBeLessThanOrEqual(1024);
  });

  test('a photo and its thumbnail shrink until they fit', async () => {
    // A picture so noisy that it takes a byte for each pixel.
    const toJpeg = jest.fn(async ({ height, width }) => join('\xff\xd8\xff\xda\0\x02', Buffer.alloc(width * height)));
    const picture = { close: jest.fn(), height: 6000, toJpeg, width: 8000 };
    const { data } = await prepare(
      sourceOf(taggedPng(), { name: 'a.PNG', photo: true, size: 2e7 }),
      async () => picture,
    );

    expect(data).toMatchObject({ mime: 'image/jpeg', name: 'a.jpg', size: 2896 * 2172 + 6 });
    expect(data.thumbnail.length).toBeLessThanOrEqual(6000);
    expect(toJpeg.mock.calls[0][0].area).toEqual({ height: 6000, originX: 1000, originY: 0, width: 6000 });
    expect(picture.close).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['Póliza #2 50%', 'Póliza #2 50%.pdf'],
  ['../../a:b.JPG', '_._.._a_b.pdf'],
  ['run.exe', 'run.exe.pdf'],
  ['.pdf', '_.pdf'],
  ['🔑'.repeat(200), `${'🔑'.repeat(60)}.pdf`],
])('%s is shared under a safe name', (name, shared) => expect(fileNameOf(name, { extension: 'pdf' })).toBe(shared));

test("a form's draft keeps one change for each file, and drops those that events have overtaken", () => {
  const file = (id, others) => ({ data: { name: id }, id, ...others });
  const saved = ['kept', 'renamed', 'removed', 'purged'].map((id) => file(id, { state: 'live' }));
  const rename = (id) => ({ id, set: { name: `${id} 2` }, type: 'patch' });
  const draft = [
    file('new', { type: 'create' }),
    file('mistake', { type: 'create' }),
    ...['new', 'renamed', 'removed', 'purged'].map(rename),
    ...['mistake', 'removed'].map((id) => ({ id, type: 'trash' })),
  ].reduce(withChange, []);
  const records = Object.fromEntries(saved.slice(0, 3).map((record) => [record.id, record]));

  expect(afterChanges(saved, draft).map(({ data }) => data.name)).toEqual(['kept', 'renamed 2', 'purged 2', 'new 2']);
  expect(changesOf(draft, 'item', (id) => records[id])).toEqual([
    { data: { name: 'new 2' }, id: 'new', parent: 'item', type: 'create' },
    rename('renamed'),
    { id: 'removed', type: 'trash' },
  ]);
});
