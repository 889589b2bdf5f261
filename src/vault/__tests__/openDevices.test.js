import { setImmediate } from 'node:timers/promises';

import { closing, startServer, titlesOf, until } from './support.js';
import { addDevice, addItem, addMember, categoryId, createAdmin, realClock, syncAll } from '../testing/index.js';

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

test('retries back off to a minute, and start again at once on waking', async () => {
  const timers = new Set();
  const clock = {
    ...realClock,
    clearTimeout: (timer) => timers.delete(timer),
    setTimeout: (task, wait) => [...timers.add({ task, wait })].at(-1),
  };
  const device = closing(await createAdmin(await startServer(), { clock }));
  device.offline = true;
  await device.restart(OPEN);

  const waits = [];
  while (waits.length < 10) {
    [...timers].forEach((timer) => timers.delete(timer) && timer.task());
    await setImmediate();
    waits.push(Math.min(...[...timers].map(({ wait }) => wait)));
  }
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16000, 32000, 60000, 60000, 60000]);

  await addItem(device, 'Valve');
  await setImmediate();
  device.offline = false;
  device.wake();
  await until(device, ({ sync }) => sync.status === 'synced');
});

test('an open device with sync off makes no request, and catches up both ways when it is turned on', async () => {
  const first = await createAdmin(await startServer());
  const second = closing(await addDevice(first, OPEN));
  await second.setSync(false);
  second.intercept = jest.fn((url, options, send) => send(url, options));

  await addItem(first, 'Valve');
  await addItem(second, 'Fuse box');
  second.wake();
  await syncAll(first, second);
  expect(second.intercept).not.toHaveBeenCalled();

  await second.setSync(true);
  await until(second, ({ sync }) => sync.status === 'synced');
  await first.syncNow();
  [first, second].forEach((device) => expect(titlesOf(device)).toEqual(['Fuse box', 'Valve']));
});

test('a lost device that is signed out from another stops syncing at once, and erases nothing', async () => {
  const first = await createAdmin(await startServer());
  await addItem(first, 'Valve');
  await first.syncNow();
  const lost = closing(await addDevice(first, OPEN));

  await first.signOutDevice((await first.listDevices()).find(({ current }) => !current).id);
  await addItem(first, 'New code');
  await first.syncNow();
  await until(lost, ({ sync }) => sync.problem === 'signed-out');

  expect(titlesOf(lost)).toEqual(['Valve']);
});
