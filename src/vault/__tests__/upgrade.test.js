import { readFileSync } from 'node:fs';

import { bytesOf, recordsById, recordsOf, titlesOf } from './support.js';
import { createDevice, memoryFiles, memoryKeystore, nodeDatabase } from '../testing/index.js';

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url).pathname);

// Never write a fixture again: it stands for the data on people's devices. Add one for each new version.
test.each(['version-1'])('a device stored by %s opens whole, with and without its snapshot', async (version) => {
  const { files, keystore } = JSON.parse(fixture(`${version}.json`));
  const stored = Object.entries(files).map(([name, text]) => [name, Buffer.from(text, 'base64')]);
  const device = await createDevice(undefined, {
    database: nodeDatabase(fixture(`${version}.sqlite`)),
    files: memoryFiles(undefined, new Map(stored)),
    keystore: memoryKeystore(new Map(Object.entries(keystore))),
  });
  const cached = recordsById(device);

  device.ports.database.sqlite.exec('DELETE FROM snapshot');
  await device.restart();

  const { household, sync } = device.getState();
  const [file] = recordsOf(device, 'attachment');
  expect(recordsById(device)).toEqual(cached);
  expect([household.name, household.categories.at(-1).name, sync.waiting]).toEqual(['Maple', 'Cabin', 1]);
  expect([titlesOf(device), titlesOf(device, 'trashed')]).toEqual([['Key safe', 'Main valve', 'Unsent'], ['Old']]);
  expect(await device.readFile(file.id)).toEqual(bytesOf(8));
  expect(await device.history(file.parent)).toMatchObject([{ data: { title: 'Valve' } }]);
  expect(await device.readLocal('note')).toBe('Half typed');
});
