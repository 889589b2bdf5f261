import { bytesOf, closing, loseNextReply, startServer, syncedItem, titlesOf, twoDevices, until } from './support.js';
import { DAY_MS } from '../../../protocol/limits.js';
import { addDevice, addItem, attach, createAdmin, editItem, signIn, syncAll } from '../testing/index.js';

test('a second device gets the household and its items from the phrase', async () => {
  const { first, id, second } = await syncedItem();

  expect(second.getState().household).toEqual(first.getState().household);
  expect(second.getState().household.name).toBe('Maple');
  expect(second.getRecord(id).data.title).toBe('Valve');
  expect(second.getState().sync).toMatchObject({ status: 'synced', waiting: 0 });
});

test('an offline edit is marked, survives a restart and goes when the network is back', async () => {
  const { first, id, second } = await syncedItem();

  first.offline = true;
  await editItem(first, id, { title: 'Main valve' });
  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });
  expect(first.getState().sync).toMatchObject({ status: 'offline', waiting: 1 });

  await first.restart();
  expect(first.getRecord(id)).toMatchObject({ data: { title: 'Main valve' }, unsent: true });

  first.offline = false;
  await syncAll(first, second);
  expect(titlesOf(second)).toEqual(['Main valve']);
  expect(first.getRecord(id).unsent).toBeFalsy();
  expect((await second.history(id)).map(({ data }) => data.title)).toEqual(['Valve']);
});

test('open devices keep in step by themselves', async () => {
  const server = await startServer();
  const first = closing(await createAdmin(server, { manual: false }));
  const second = closing(await addDevice(first, { manual: false }));

  const id = await addItem(first, 'Valve');
  const file = await attach(first, id, bytesOf(100));
  await until(
    second,
    ({ transfers }) => second.getRecord(file) && !transfers[file] && second.ports.files.stored.size > 0,
  );

  second.offline = true;
  expect(await second.readFile(file)).toEqual(bytesOf(100));
});

test.each([
  ['emptied', (server) => server.restore()],
  ['restored from an older backup', (server, backup) => server.restore(backup)],
])('S1: 20 items stay at their newest when the server is %s', async (_, damage) => {
  const { first, second, server } = await twoDevices();
  const ids = [];
  for (let index = 0; index < 10; index += 1) ids.push(await addItem(first, `Old ${index}`));
  await first.syncNow();
  const backup = await server.snapshot();

  for (const id of ids) await editItem(first, id, { title: `Edited ${ids.indexOf(id)}` });
  for (let index = 0; index < 10; index += 1) await addItem(first, `New ${index}`);
  const file = await attach(first, ids[0], bytesOf(50));
  await syncAll(first, second);
  const titles = titlesOf(first);

  await damage(server, backup);
  for (const device of [second, first]) {
    await device.syncNow().catch(() => signIn(device, 'parent@example.com'));
    await device.syncNow();
  }

  const third = await addDevice(first);
  expect(titles).toHaveLength(20);
  [first, second, third].forEach((device) => expect(titlesOf(device)).toEqual(titles));
  expect(await third.readFile(file)).toEqual(bytesOf(50));
  expect(await third.history(ids[0])).toHaveLength(1);
});

test('S2: a lost reply makes no copy, even if someone has edited since', async () => {
  const { first, id, second } = await syncedItem();

  await editItem(first, id, { title: 'One' });
  loseNextReply(first);
  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });
  await second.syncNow();
  await editItem(second, id, { title: 'Two' });
  await syncAll(second, first);

  expect(titlesOf(first)).toEqual(['Two']);
  expect(titlesOf(second)).toEqual(['Two']);
});

test('S2: three offline edits make one item', async () => {
  const { first, id, second } = await syncedItem();

  for (const title of ['One', 'Two', 'Three']) await editItem(first, id, { title });
  await syncAll(first, second);

  expect(titlesOf(second)).toEqual(['Three']);
  expect((await second.history(id)).map(({ data }) => data.title)).toEqual(['Two', 'One', 'Valve']);
});

test('S3: a change that arrives while the editor is open survives the save', async () => {
  const { first, id, second } = await syncedItem();
  const opened = first.getRecord(id).data;

  await editItem(second, id, { title: 'Theirs' });
  await syncAll(second, first);
  const { copies } = await editItem(first, id, { title: 'Mine' }, opened);
  await syncAll(first, second);

  expect(titlesOf(second)).toEqual(['Mine (copy)', 'Theirs']);
  expect(second.getRecord(copies[id]).conflictOf).toBe(id);
});

test('S4: an edit and an attachment made apart are both kept, with no copy', async () => {
  const { first, id, second } = await syncedItem();

  await editItem(first, id, { title: 'New number' });
  const file = await attach(second, id, bytesOf(20));
  await syncAll(second, first);

  expect(titlesOf(first)).toEqual(['New number']);
  expect(first.getRecord(file).parent).toBe(id);
  expect(await first.readFile(file)).toEqual(bytesOf(20));
});

test.each([200, 401, 403])('S6: a proxy that answers %i with a page counts as offline', async (status) => {
  const { first, id } = await syncedItem();

  await editItem(first, id, { title: 'Waiting' });
  first.intercept = async () => new Response('<h1>Welcome, guest</h1>', { status });
  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });

  expect(first.getState().sync).toMatchObject({ problem: null, status: 'offline', waiting: 1 });
  expect(first.getState().account.signedIn).toBe(true);
});

test('S7: opening and saving do not wait for a server that never answers', async () => {
  const device = closing(await createAdmin(await startServer(), { manual: false }));
  let asked = 0;
  device.intercept = (url, { signal }) =>
    new Promise((resolve, reject) => {
      asked += 1;
      signal.addEventListener('abort', reject);
    });

  await device.restart();
  await addItem(device, 'First');
  await addItem(device, 'Second');

  expect(asked).toBeGreaterThan(0);
  expect(titlesOf(device)).toEqual(['First', 'Second']);
});

test('a 401 signs the device out and keeps its queue', async () => {
  const { first, id, second, server } = await syncedItem();

  await editItem(first, id, { title: 'Kept' });
  server.fault({ status: 401 });
  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'signed-out' });
  expect(first.getState().sync).toMatchObject({ problem: 'signed-out', waiting: 1 });

  server.fault();
  await signIn(first, 'parent@example.com');
  await syncAll(first, second);
  expect(titlesOf(second)).toEqual(['Kept']);
});

test('an app that is too old is told so, and keeps its queue', async () => {
  const { first, id } = await syncedItem();
  const newer = await startServer({ oldestApp: 2 });

  await editItem(first, id, { title: 'Kept' });
  first.intercept = (url, options) => newer.fetch(url, options);
  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'outdated' });

  expect(first.getState().sync).toMatchObject({ problem: 'outdated', status: 'attention', waiting: 1 });
});

test("trash is purged after 30 days by the server's clock, not the device's", async () => {
  let skew = 0;
  const server = await startServer({ now: () => Date.now() + skew });
  const device = await createAdmin(server);
  const id = await addItem(device, 'Old');
  await attach(device, id, bytesOf(9));
  await device.apply([{ id, type: 'trash' }]);
  await device.syncNow();

  device.ports.clock = { ...device.ports.clock, now: () => Date.now() + 400 * DAY_MS };
  skew = 29 * DAY_MS;
  await device.syncNow();
  expect(titlesOf(device, 'trashed')).toEqual(['Old']);

  skew = 31 * DAY_MS;
  await device.syncNow();
  expect(device.getRecords()).toEqual([]);
  expect([server.files.size, device.ports.files.stored.size]).toEqual([0, 0]);
});
