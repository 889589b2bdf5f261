import jpeg from 'jpeg-js';

import { toBase64 } from '../../protocol/bytes.js';
import { addRecords } from '../../test/seed.js';

// A red lever on a copper pipe, back to front. Each part is a colour, then left, top, right and bottom in hundredths.
const PARTS = [
  [[214, 210, 200], 0, 0, 100, 100],
  [[120, 116, 110], 0, 86, 100, 100],
  [[184, 115, 51], 0, 52, 100, 62],
  [[214, 148, 88], 0, 54, 100, 56],
  [[168, 134, 52], 26, 49, 58, 65],
  [[205, 170, 80], 32, 46, 52, 68],
  [[130, 130, 135], 39, 36, 45, 46],
  [[200, 30, 30], 36, 30, 84, 37],
];

const draw = (edge) => {
  const data = Buffer.alloc(edge * edge * 4);

  for (const [colour, ...sides] of PARTS) {
    const [left, top, right, bottom] = sides.map((side) => Math.round((side * edge) / 100));
    for (let row = top; row < bottom; row += 1)
      data.fill(Buffer.from([...colour, 255]), (row * edge + left) * 4, (row * edge + right) * 4);
  }

  return jpeg.encode({ data, height: edge, width: edge }, 70).data;
};

const addValvePicture = async (vault, parent) => {
  const bytes = draw(800);
  const data = { mime: 'image/jpeg', name: 'The red lever.jpg', size: bytes.length, thumbnail: toBase64(draw(128)) };

  await addRecords(vault, [{ kind: 'attachment', data, file: await vault.stageFile(bytes), parent }]);
};

export { addValvePicture };
