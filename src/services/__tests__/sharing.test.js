import { phone } from '../../../test/phone';
import { shareBytes } from '../shareBytes';

const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  phone.diskFull = false;
  phone.shared.length = 0;
});

test.each(['Policy [2031].pdf', 'Póliza #2 50% {a^b}.pdf', "Nan's will; v2 & co.pdf"])('%s is shared', async (name) => {
  await shareBytes(BYTES, { mime: 'application/pdf', name });

  expect(phone.shared).toEqual([{ bytes: BYTES, mimeType: 'application/pdf', name }]);
});

test('a file that did not fit on the disk is not shared', async () => {
  phone.diskFull = true;

  await expect(shareBytes(BYTES, { name: 'Policy.pdf' })).rejects.toMatchObject({ reason: 'disk-full' });
  expect(phone.shared).toEqual([]);
});
