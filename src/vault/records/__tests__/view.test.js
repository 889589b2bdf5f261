import { family, memberOf } from '../../__tests__/support.js';
import { addItem, editItem, syncAll } from '../../testing/index.js';

test('a rotation gives the screens no new list of records, and the next edit does', async () => {
  const { admin, members } = await family('adult', 'teen');
  const [stays, goes] = members;
  const id = await addItem(admin, 'Valve');
  await syncAll(admin, stays);
  const [{ keyId }, lists] = [admin.getRecord(id), [admin.getRecords(), stays.getRecords()]];

  await admin.removeMember(memberOf(goes));
  await syncAll(admin, stays);
  [admin, stays].forEach((device, index) => {
    expect(device.getRecord(id).keyId).not.toBe(keyId);
    expect(device.getRecords()).toBe(lists[index]);
  });

  await editItem(stays, id, { title: 'Main valve' });
  await syncAll(stays, admin);
  expect(admin.getRecords().map(({ data }) => data.title)).toEqual(['Main valve']);
});
