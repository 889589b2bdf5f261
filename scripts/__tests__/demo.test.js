import { addDevice } from '../../src/vault/testing/index.js';
import { startSample } from '../demo/household.js';

test('a new device finds the whole sample household on the demo’s server', async () => {
  const { close, person } = await startSample();
  const device = await addDevice(person.vault);
  const picture = device.getRecords().find(({ kind }) => kind === 'attachment');
  const bytes = await device.readFile(picture.id);
  await close();

  const { categories, members } = device.getState().household;
  const items = device.getRecords().filter(({ kind }) => kind === 'item');

  expect(items).toHaveLength(40);
  expect(new Set(items.map(({ category }) => category))).toEqual(new Set(categories.map(({ id }) => id)));
  expect([device.getRecord(picture.parent).data.title, bytes.length]).toEqual(['Water shutoff', picture.data.size]);
  expect(members.map(({ role }) => role).sort()).toEqual(['admin', 'adult', 'teen']);
});
