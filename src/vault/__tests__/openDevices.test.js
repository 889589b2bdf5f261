import { closing, startServer, titlesOf, until } from './support.js';
import { addDevice, addItem, addMember, categoryId, createAdmin } from '../testing/index.js';

const OPEN = { manual: false };

test('an admin device that learns of a rotation before its grant does not rotate again', async () => {
  const admin = await createAdmin(await startServer());
  const second = await addDevice(admin);
  await addMember(admin, 'teen');
  await second.syncNow();
  await admin.setAccess({ access: { [categoryId(admin)]: { teen: 'none' } } });

  // Its own change is refused as stale, so it takes the new entry from the roster, which carries no grants.
  await second.setAccess({ teenEdit: true });
  expect(second.getState().sync.status).toBe('waiting');
  await second.syncNow();

  expect((await second.exportCopy()).entries).toHaveLength(4);
});

test('an open device that deletes the only account is wiped', async () => {
  const admin = closing(await createAdmin(await startServer(), OPEN));

  await admin.deleteAccount();

  expect(admin.getState().stage).toBe('new');
});

test("an open device that erases the server's copy gets no notice of it", async () => {
  const admin = closing(await createAdmin(await startServer(), OPEN));
  await addItem(admin, 'Valve');

  await admin.setSync(false, { erase: true });
  await until(admin, ({ sync }) => sync.status === 'off');

  expect([admin.getState().sync.notices, titlesOf(admin)]).toEqual([[], ['Valve']]);
});
