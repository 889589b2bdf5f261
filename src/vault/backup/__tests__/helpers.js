import { randomBytes } from 'node:crypto';

import { createPerson } from '../../testing/index.js';
import { writeBackup } from '../index.js';

const bytesOf = (length) => new Uint8Array(randomBytes(length));
const phraseOf = async (device) => (await device.getPhrase()).join(' ');
const sourceOf = (bytes) => ({
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  size: bytes.length,
});

const backUp = async (device) => {
  const parts = [];
  const { missing } = await writeBackup(device, async (part) => parts.push(part));

  return { bytes: Buffer.concat(parts), missing };
};

const contentOf = (device) =>
  device
    .getRecords()
    .filter(({ kind }) => kind !== 'name')
    .map(({ category, data, id, parent, pinned, state }) => ({ category, data, id, parent, pinned, state }))
    .sort((a, b) => a.id.localeCompare(b.id));

const titlesOf = (device) =>
  contentOf(device)
    .filter(({ data, state }) => data.title && state === 'live')
    .map(({ data }) => data.title)
    .sort();

const alone = async () => {
  const device = await createPerson();
  await device.createHousehold({ name: 'Maple', sync: false });

  return device;
};

export { alone, backUp, bytesOf, contentOf, phraseOf, sourceOf, titlesOf };
