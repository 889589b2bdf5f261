import { bytesOf, closing, loseNextReply, recordsOf, startServer, titlesOf, twoDevices, until } from './support.js';
import { DAY_MS } from '../../../protocol/limits.js';
import { addDevice, addItem, attach, categoryId, createAdmin, editItem, signIn, syncAll } from '../testing/index.js';

const syncedItem = async (title = 'Valve') => {
  const devices = await twoDevices();
  const id = await addItem(devices.first, title);
  await syncAll(devices.first, devices.second);

  return { ...devices, id };
};

describe('sync', () => {
  test('a second device gets the household and its items from the phrase', async () => {
    const { first, id, second } = await syncedItem();

    expect(second.getState().household).toEqual(first.getState().household);
    expect(second.getState().household.name).toBe('Maple');
    expect(second.getRecords()[id].data.title).toBe('Valve');
    expect(second.getState().sync).toMatchObject({ status: 'synced', waiting: 0 });
  });

  test('an offline edit is marked, survives a restart and goes when the network is back', async () => {
    const { first, id, second } = await syncedItem();

    first.offline = true;
    await editItem(first, id, { title: 'Main valve' });
    await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });
    expect(first.getState().sync).toMatchObject({ status: 'offline', waiting: 1 });

    await first.restart();
    expect(first.getRecords()[id]).toMatchObject({ data: { title: 'Main valve' }, unsent: true });

    first.offline = false;
    await syncAll(first, second);
    expect(titlesOf(second)).toEqual(['Main valve']);
    expect(first.getRecords()[id].unsent).toBeFalsy();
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
      ({ transfers }, records) => records[file] && !transfers[file] && second.ports.files.stored.size > 0,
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
    const opened = first.getRecords()[id].data;

    await editItem(second, id, { title: 'Theirs' });
    await syncAll(second, first);
    const { copies } = await editItem(first, id, { title: 'Mine' }, opened);
    await syncAll(first, second);

    expect(titlesOf(second)).toEqual(['Mine (copy)', 'Theirs']);
    expect(second.getRecords()[copies[id]].conflictOf).toBe(id);
  });

  test('S4: an edit and an attachment made apart are both kept, with no copy', async () => {
    const { first, id, second } = await syncedItem();

    await editItem(first, id, { title: 'New number' });
    const file = await attach(second, id, bytesOf(20));
    await syncAll(second, first);

    expect(titlesOf(first)).toEqual(['New number']);
    expect(first.getRecords()[file].parent).toBe(id);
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
    expect(device.getRecords()).toEqual({});
    expect([server.files.size, device.ports.files.stored.size]).toEqual([0, 0]);
  });
});

describe('conflicts', () => {
  test("the server's copy wins, and later edits of the loser stay in one copy", async () => {
    const { first, id, second } = await syncedItem();

    await editItem(first, id, { title: 'Theirs' });
    await editItem(second, id, { title: 'Mine 1' });
    await editItem(second, id, { title: 'Mine 2' });
    await syncAll(first, second);

    [first, second].forEach((device) => expect(titlesOf(device)).toEqual(['Mine 2 (copy)', 'Theirs']));
  });

  test('the same edit twice, or a pin beside an edit, makes no copy', async () => {
    const { first, id, second } = await syncedItem();

    await first.apply([{ id, pinned: true, type: 'pin' }]);
    await editItem(first, id, { title: 'Same' });
    await editItem(second, id, { title: 'Same' });
    await editItem(second, id, { title: 'Later' });
    await syncAll(first, second);

    expect(titlesOf(first)).toEqual(['Later']);
    expect(first.getRecords()[id].pinned).toBe(true);
  });

  test('an edit and an attachment for a deleted item become one copy', async () => {
    const { first, id, second } = await syncedItem();

    await first.apply([{ id, state: 'live', type: 'purge' }]);
    await attach(second, id, bytesOf(5));
    await editItem(second, id, { title: 'Still needed' });
    await syncAll(first, second);

    const [file] = recordsOf(first, 'attachment');
    expect(titlesOf(first)).toEqual(['Still needed (copy)']);
    expect(file.parent).toBe(recordsOf(first)[0].id);
    expect(await first.readFile(file.id)).toEqual(bytesOf(5));
  });

  test.each([
    ['edited', (device, id) => editItem(device, id, { title: 'Valve', notes: 'New' })],
    ['given an attachment', (device, id) => attach(device, id, bytesOf(5))],
  ])('deleting an item that was %s since is dropped, with a notice', async (_, change) => {
    const { first, id, second } = await syncedItem();

    await change(first, id);
    await second.apply([{ id, type: 'trash' }]);
    await syncAll(first, second);

    expect(titlesOf(first)).toEqual(['Valve']);
    expect(second.getState().sync.notices).toMatchObject([{ id, type: 'delete-dropped' }]);
  });

  test('deleting a trip whose entry was edited since is dropped', async () => {
    const { first, second } = await twoDevices();
    const [trip, entry] = [first.newId(), first.newId()];
    await first.apply([
      { category: categoryId(first), data: { title: 'Trip' }, id: trip, kind: 'trip', type: 'create' },
      { data: { title: 'Flight' }, id: entry, kind: 'entry', parent: trip, type: 'create' },
    ]);
    await syncAll(first, second);

    first.ports.clock = { ...first.ports.clock, now: () => Date.now() + 1000 };
    await editItem(first, entry, { title: 'Later flight' });
    await second.apply([{ id: trip, type: 'trash' }]);
    await syncAll(first, second);
    expect(recordsOf(second, 'entry').map(({ data }) => data.title)).toEqual(['Later flight']);

    await second.apply([{ id: trip, type: 'trash' }]);
    await syncAll(second, first);
    expect(recordsOf(first, 'entry', 'trashed')).toHaveLength(1);
  });

  test('an edit follows a move, with its conflict copy and attachments', async () => {
    const { first, id, second } = await syncedItem();
    const category = categoryId(first, 'mortgage');

    await editItem(first, id, { title: 'Theirs' });
    await first.apply([{ category, id, type: 'move' }]);
    await editItem(second, id, { title: 'Mine' });
    await attach(second, id, bytesOf(5));
    await syncAll(first, second);

    expect(Object.values(first.getRecords()).map((record) => record.category)).toEqual([category, category, category]);
  });

  test("merging gives the original the chosen data and the copy's attachments", async () => {
    const { first, id, second } = await syncedItem();
    await editItem(first, id, { title: 'Theirs' });
    await editItem(second, id, { title: 'Mine' });
    await syncAll(first, second);
    const copy = recordsOf(first).find(({ conflictOf }) => conflictOf);
    await attach(first, copy.id, bytesOf(5));

    await first.resolveConflict(copy.id, { ...copy.data, title: 'Merged' });
    await first.apply([{ id: copy.id, type: 'purge' }]);
    await syncAll(first, second);

    const [file] = recordsOf(second, 'attachment');
    expect(titlesOf(second)).toEqual(['Merged']);
    expect(file.parent).toBe(id);
    expect(await second.readFile(file.id)).toEqual(bytesOf(5));
  });

  test('a patch with an expectation counts once when two devices make it', async () => {
    const { first, second } = await twoDevices();
    const id = first.newId();
    await first.apply([{ category: categoryId(first), data: { due: 1 }, id, kind: 'payment', type: 'create' }]);
    await syncAll(first, second);

    for (const device of [first, second])
      await device.apply([{ expect: { due: 1 }, id, set: { due: 2 }, type: 'patch' }]);
    await first.apply([{ expect: { due: 2 }, id, set: { due: 3 }, type: 'patch' }]);
    await syncAll(first, second);

    expect(recordsOf(second, 'payment').map(({ data }) => data)).toEqual([{ due: 3 }]);
  });

  test('what a full plan refuses stays on the device, and goes after an upgrade', async () => {
    const { first, second, server } = await twoDevices();
    for (let index = 0; index < 99; index += 1) await addItem(first, `Item ${index}`);
    await syncAll(first, second);

    await addItem(first, 'Hundredth');
    const id = await addItem(second, 'One too many');
    await syncAll(first, second);
    expect(second.getState().sync.refused).toMatchObject([{ data: { title: 'One too many' }, id, reason: 'limit' }]);
    await expect(addItem(first, 'More')).rejects.toMatchObject({ reason: 'limit', total: 'items' });

    await server.grantPremium(first.getState().household.id, Date.now() + DAY_MS);
    await syncAll(second, first);
    expect(titlesOf(first)).toHaveLength(101);
    expect(second.getState().sync.status).toBe('synced');
  });
});
