import { join } from './pictures.js';

const stream = (dictionary, data) => join(`<< ${dictionary} /Length ${data.length} >>\nstream\n`, data, '\nendstream');

const assemble = (objects, padding) => {
  const parts = [join('%PDF-1.7\n', Buffer.alloc(padding, ' '), '\n')];
  const offsets = objects.map((object, index) => {
    const offset = parts.reduce((sum, { length }) => sum + length, 0);
    parts.push(join(`${index + 1} 0 obj\n`, object, '\nendobj\n'));

    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const [body, count] = [Buffer.concat(parts), objects.length + 1];
  const start = String(body.length).padStart(10, '0');

  return join(
    body,
    `xref\n0 ${count}\n0000000000 65535 f \n${offsets.join('')}`,
    `trailer\n<< /Size ${count} /Root 1 0 R >>\nstartxref\n${start}\n%%EOF\n`,
  );
};

// Each page is `{ text, font }` or `{ image }`. `script` asks to be run on opening, and `size` pads the file to that length.
const pdfOf = (pages, { script, size } = {}) => {
  const first = (index) => 3 + index * 3;
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${script ? `/OpenAction << /S /JavaScript /JS (${script}) >>` : ''} >>`,
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${first(index)} 0 R`).join(' ')}] >>`,
    ...pages.flatMap(({ font, image, text }, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${first(index) + 1} 0 R
        /Resources << /${image ? 'XObject' : 'Font'} << /R ${first(index) + 2} 0 R >> >> >>`,
      stream('', image ? '612 0 0 792 0 0 cm /R Do' : `BT /R 36 Tf 60 700 Td (${text}) Tj ET`),
      image ?? font ?? '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ]),
  ];

  return assemble(objects, size ? size - assemble(objects, 0).length : 0);
};

const greyImage = (width, height, options, data) =>
  stream(`/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceGray ${options}`, data);

// 2.5 MB of pixels: a ruled page, with as many black squares at its top as its number.
const scannedPage = (number) => {
  const [width, height] = [1400, 1812];
  const pixels = Buffer.alloc(width * height, 235);
  const fill = (x, y, across, down, grey) => {
    for (let row = y; row < y + down; row += 1) pixels.fill(grey, row * width + x, row * width + x + across);
  };

  for (let square = 0; square < number; square += 1) fill(120 + square * 200, 120, 150, 150, 0);
  for (let y = 400; y < 1700; y += 70) fill(120, y, 900 + ((y * 7) % 260), 18, 90);

  return { image: greyImage(width, height, '/BitsPerComponent 8', pixels) };
};

// A black page in the fax coding that scanners use. Each 1 bit repeats the row above.
const faxedPage = () => ({
  image: greyImage(
    64,
    64,
    '/BitsPerComponent 1 /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 64 /Rows 64 /BlackIs1 true >>',
    Buffer.alloc(8, 0xff),
  ),
});

// Text in a font that is not embedded, so that reading it takes the character map named by `encoding`.
const japanesePage = (encoding, text) => ({
  font: `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /${encoding} /DescendantFonts [
    << /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >>
    /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >> >> ] >>`,
  text,
});

export { faxedPage, japanesePage, pdfOf, scannedPage };
