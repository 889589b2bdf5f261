import { bytesOf, loseNextReply, memberOf, recordsOf, startServer, titlesOf, twoDevices } from './support.js';
import { MB } from '../../../protocol/limits.js';
import {
  addDevice,
  addItem,
  addMember,
  attach,
  categoryId,
  createAdmin,
  createDevice,
  editItem,
  nodeDatabase,
  signIn,
  syncAll,
} from '../testing/index.js';

// An adult on mobile data has attached a file that is too large to go without Wi-Fi.
const fileWaitingForWifi = async () => {
  const admin = await createAdmin(await startServer());
  const adult = await addMember(admin, 'adult', { isMetered: async () => true });
  const closed = categoryId(admin, 'financial_legal');
  await admin.setAccess({ access: { [closed]: { adult: 'none' } } });
  const item = await addItem(adult, 'Deed');
  const file = await attach(adult, item, bytesOf(6 * MB));
  await syncAll(adult, admin);
  await admin.apply([{ id: file, set: { name: 'deed.pdf' }, type: 'patch' }]);
  await syncAll(admin, adult);

  return { admin, adult, closed, file, item };
};

describe('a file that only one phone has', () => {
  test('outlives a move to a category closed to that phone, and arrives when it is opened again', async () => {
    const { admin, adult, closed, file, item } = await fileWaitingForWifi();

    await admin.apply([{ category: closed, id: item, type: 'move' }]);
    await syncAll(admin, adult);
    expect(adult.getState().sync.refused).toMatchObject([{ data: { name: 'deed.pdf' }, id: file }]);

    await admin.setAccess({ access: { [closed]: { adult: 'view' } } });
    await adult.syncNow({ asked: file });
    expect(adult.getState().sync.refused).toEqual([]);
    expect(await admin.readFile(file)).toHaveLength(6 * MB);
  });

  test.each([
    ['the reply to its record was lost', (adult) => loseNextReply(adult)],
    [
      "a hotel's page answered its upload",
      (adult, file) => {
        adult.ports.isMetered = async () => false;
        adult.intercept = (url, options, send) => {
          if (!url.endsWith(file)) return send(url, options);
          Object.assign(adult, { intercept: undefined, offline: true });

          return new Response('<h1>Welcome, guest</h1>');
        };
      },
    ],
    [
      'the server was restored',
      async (adult) => {
        await adult.syncNow();
        const backup = await adult.server.snapshot();
        await addItem(adult, 'Later');
        await adult.syncNow();
        await adult.server.restore(backup);
        adult.offline = true;
      },
    ],
  ])('outlives such a move when %s', async (_, mishap) => {
    const { admin, adult, closed, item } = await fileWaitingForWifi();
    const file = await attach(adult, item, bytesOf(6 * MB, 1));
    await mishap(adult, file);
    await expect(adult.syncNow()).rejects.toMatchObject({ reason: 'offline' });
    adult.offline = false;

    await admin.syncNow();
    await admin.apply([{ category: closed, id: item, type: 'move' }]);
    await syncAll(admin, adult);
    expect(adult.getState().sync.refused.map(({ id }) => id)).toContain(file);

    await admin.setAccess({ access: { [closed]: { adult: 'view' } } });
    await adult.syncNow({ asked: file });
    expect(adult.getState().sync.refused).toEqual([]);
    expect(await admin.readFile(file)).toHaveLength(6 * MB);
  });

  test('outlives the removal of its member, who can save it elsewhere', async () => {
    const { admin, adult, file } = await fileWaitingForWifi();

    await admin.removeMember(memberOf(adult));
    await adult.syncNow();
    await adult.createHousehold({ name: 'Flat' });
    await adult.refile(file, categoryId(adult));

    expect(await adult.readFile(recordsOf(adult, 'attachment')[0].id)).toHaveLength(6 * MB);
  });

  test.each(['leave', 'onlyHere'])('is sent before %s', async (command) => {
    const { admin, adult, file } = await fileWaitingForWifi();

    await adult[command]();

    expect(await admin.readFile(file)).toHaveLength(6 * MB);
  });

  test('that a proxy refuses is counted, and does not stop its member from leaving', async () => {
    const { adult, file } = await fileWaitingForWifi();
    adult.intercept = (url, options, send) =>
      options.method === 'PUT' ? new Response('<html>', { status: 413 }) : send(url, options);

    expect(await adult.onlyHere()).toMatchObject({ files: 1 });
    await adult.leave();

    expect(adult.getState()).toMatchObject({ stage: 'no-household', sync: { refused: [{ id: file }] } });
  });

  test('is still counted after a pull that was answered before its record went', async () => {
    const { first, second } = await twoDevices();
    const item = await addItem(first, 'Deed');
    await first.syncNow();
    let release;
    const held = new Promise((answered) => {
      first.intercept = async (url, options, send) => {
        const response = await send(url, options);
        if (!release) await new Promise((resolve) => answered((release = resolve)));
        else if (options.method === 'POST') first.offline = true;

        return response;
      };
    });
    const slow = first.syncNow().catch(() => {});
    await held;

    const file = await attach(first, item, bytesOf(9));
    await first.syncNow().catch(() => {});
    release();
    await Promise.all([slow, second.syncNow()]);

    expect(second.getState().transfers[file].state).toBe('waiting');
    expect(await first.onlyHere()).toMatchObject({ files: 1 });
  });

  test('that keeps failing does not hold up the next', async () => {
    const admin = await createAdmin(await startServer());
    const item = await addItem(admin, 'Deed');
    const [large, small] = [await attach(admin, item, bytesOf(2 * MB)), await attach(admin, item, bytesOf(9))];
    admin.intercept = (url, options, send) =>
      options.body?.length > MB ? Promise.reject(new TypeError('Network request failed')) : send(url, options);

    await admin.syncNow().catch(() => {});
    await admin.syncNow().catch(() => {});

    expect(admin.getState().transfers[small]).toBeUndefined();
    expect(admin.getState().transfers[large].state).toBe('unsent');
  });
});

test('an item whose move is refused stays in view, and what was typed after the move stays off the server', async () => {
  const admin = await createAdmin(await startServer());
  const adult = await addMember(admin, 'adult');
  const [home, closed] = [categoryId(admin), categoryId(admin, 'financial_legal')];
  const id = await addItem(admin, 'Safe');
  await syncAll(admin, adult);

  await adult.apply([{ category: closed, id, type: 'move' }]);
  await editItem(adult, id, { notes: 'Code 1234' });
  await admin.setAccess({ access: { [closed]: { adult: 'none' } } });
  await syncAll(adult, admin);

  expect(adult.getRecord(id)).toMatchObject({ category: home, data: { notes: 'Code 1234' }, unsent: true });
  expect(adult.getState().sync.refused).toMatchObject([{ data: { title: 'Safe' }, id, reason: 'access' }]);
  expect(admin.getRecord(id).data.notes).toBeUndefined();

  await adult.discard(id);
  expect(adult.getRecord(id)).toMatchObject({ category: home, data: admin.getRecord(id).data });
});

test('two versions of an item that has gone out of sight are both "Not synced", and both arrive later', async () => {
  const admin = await createAdmin(await startServer());
  const adult = await addMember(admin, 'adult');
  const id = await addItem(admin, 'Safe');
  await syncAll(admin, adult);
  const opened = adult.getRecord(id).data;

  await editItem(adult, id, { title: 'Typo' });
  await editItem(adult, id, { title: 'Saved first' });
  await admin.setAccess({ access: { [categoryId(admin)]: { adult: 'none' } } });
  await adult.syncNow();
  await editItem(adult, id, { title: 'From an older draft' }, opened);
  expect(adult.getState().sync.refused.map(({ data }) => data.title)).toEqual(['Saved first', 'From an older draft']);

  await admin.setAccess({ access: { [categoryId(admin)]: { adult: 'edit' } } });
  await syncAll(adult, admin);
  expect(titlesOf(admin)).toEqual(['From an older draft (copy)', 'Saved first']);
});

test('emptying the Trash spares what someone restored while the question was open', async () => {
  const { first, second } = await twoDevices();
  const id = await addItem(first, 'Valve');
  await first.apply([{ id, type: 'trash' }]);
  await syncAll(first, second);

  await second.apply([{ id, type: 'untrash' }]);
  await syncAll(second, first);
  await first.apply([{ id, type: 'purge' }]);
  await syncAll(first, second);

  expect(titlesOf(second)).toEqual(['Valve']);
  expect(first.getState().sync.notices).toMatchObject([{ id, type: 'delete-dropped' }]);
});

test("a phone restored from another phone's backup does not share its write counter", async () => {
  const first = await createAdmin(await startServer());
  const id = await addItem(first, 'Valve');
  await first.syncNow();
  const database = nodeDatabase(first.ports.database.sqlite.serialize());
  const clone = await createDevice(first.server, { database });
  await clone.enterPhrase((await first.getPhrase()).join(' '));
  expect(clone.getState().account.signedIn).toBe(false);
  await signIn(clone, 'parent@example.com');

  await editItem(clone, id, { title: 'On the new phone' });
  await editItem(first, id, { title: 'On the old phone' });
  await syncAll(first, clone);

  expect(titlesOf(first)).toEqual(['On the new phone (copy)', 'On the old phone']);
});

test('a backup with an edit that was sent since makes no copy, even before the device has compared', async () => {
  const device = await createAdmin(await startServer());
  const id = await addItem(device, 'First');
  await device.syncNow();
  await editItem(device, id, { title: 'Second' });
  const copy = await device.exportCopy();
  await editItem(device, id, { title: 'Third' });
  await device.syncNow();

  await device.setSync(false);
  await device.setSync(true);
  await device.importCopy(copy);
  await device.syncNow();

  expect(titlesOf(device)).toEqual(['Third']);
});

describe('a conflict copy that only repeats its original', () => {
  // Two versions of one item meet after a restore, and after a second restore the other one gets there first.
  const afterTwoRestores = async (between) => {
    const { first, second, server } = await twoDevices();
    const [third, late] = [await addDevice(first), await addDevice(first)];
    const id = await addItem(first, 'Old');
    await syncAll(first, second, third, late);
    const backup = await server.snapshot();

    await editItem(first, id, { title: 'Mine' });
    await syncAll(first, third);
    await server.restore(backup);
    await editItem(second, id, { title: 'Theirs' });
    await syncAll(second, late, first);
    await between?.(first);
    await server.restore(backup);
    await syncAll(third, first, second);

    return { backup, first, late, second, server, third };
  };

  test('is dropped, and its version is kept again if a later restore displaces the original', async () => {
    const { backup, first, late, second, server, third } = await afterTwoRestores();
    await syncAll(first, second, third);
    expect(titlesOf(second)).toEqual(['Mine', 'Theirs (copy)']);
    expect(titlesOf(second, 'trashed')).toEqual([]);

    await server.restore(backup);
    await syncAll(late, first, second, third);
    expect(titlesOf(late)).toEqual(['Mine (copy)', 'Theirs']);
  });

  test('stays if it has a file of its own', async () => {
    const { second } = await afterTwoRestores((device) =>
      attach(device, recordsOf(device).find(({ conflictOf }) => conflictOf).id, bytesOf(9)),
    );

    expect(titlesOf(second)).toEqual(['Mine', 'Mine (copy)', 'Theirs (copy)']);
    expect(await second.readFile(recordsOf(second, 'attachment')[0].id)).toEqual(bytesOf(9));
  });
});
