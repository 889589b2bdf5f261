import fc from 'fast-check';

import { DAY_MS } from '../../../../protocol/limits.js';
import { recordsById } from '../../__tests__/support.js';
import { categoryId, createPerson, editItem, nodeCipher } from '../../testing/index.js';
import { packAll, unpackAll } from '../shapes.js';

const throughJson = (value) => JSON.parse(JSON.stringify(value));

test('any JSON comes back exactly from its shapes, with its keys in order', () => {
  const key = fc.constantFrom('kind', 'label', 'secret', 'value', '__proto__', 'constructor', '0', '');
  const value = fc.anything({ key, maxDepth: 3, values: [fc.jsonValue({ maxDepth: 0 }), fc.constant(undefined)] });

  fc.assert(
    fc.property(fc.array(fc.dictionary(key, value)), (rows) => {
      expect(JSON.stringify(unpackAll(throughJson(packAll(rows))))).toBe(JSON.stringify(rows));
    }),
    { numRuns: 300, seed: 1 },
  );
});

test('a growing vault opens from its snapshot, and whole when a part is lost or a rewrite is cut short', async () => {
  const cipher = nodeCipher();
  const opens = jest.spyOn(cipher, 'open');
  const device = await createPerson(undefined, { cipher });
  const { database } = device.ports;
  await device.createHousehold({ name: 'Maple', sync: false });
  await device.setEntitlement(Date.now() + DAY_MS);

  const add = async (count) => {
    const item = (index) => ({
      category: categoryId(device),
      data: { fields: [], title: `Box ${index}` },
      kind: 'item',
    });

    await device.apply(
      Array.from({ length: count }, (_, index) => ({ ...item(index), id: device.newId(), type: 'create' })),
    );
    await device.syncNow();
  };
  const parts = () => database.sqlite.prepare('SELECT count(*) FROM snapshot').pluck().get();
  // Gives how many values were decrypted to open the same records again.
  const reopen = async () => {
    const before = throughJson(recordsById(device));
    opens.mockClear();
    await device.restart();
    expect(recordsById(device)).toEqual(before);

    return opens.mock.calls.length;
  };

  await add(300);
  await device.refreshSnapshot();
  expect(parts()).toBe(1);
  expect(await reopen()).toBeLessThan(20);

  await add(50);
  database.sqlite.exec(`CREATE TRIGGER cut BEFORE INSERT ON snapshot WHEN (SELECT count(*) FROM snapshot) > 0
    BEGIN SELECT RAISE(ABORT, 'cut short'); END`);
  await expect(device.refreshSnapshot()).rejects.toMatchObject({ message: 'cut short' });
  expect(await reopen()).toBeGreaterThan(350);

  database.sqlite.exec('DROP TRIGGER cut');
  await device.refreshSnapshot();
  await editItem(device, device.getRecords()[0].id, { title: 'Edited' });
  await device.syncNow();
  expect(parts()).toBe(2);
  expect(await reopen()).toBeLessThan(20);

  database.sqlite.exec('DELETE FROM snapshot WHERE name = (SELECT max(name) FROM snapshot)');
  expect(await reopen()).toBeGreaterThan(350);
  await device.refreshSnapshot();
  expect(await reopen()).toBeLessThan(20);
});
