import fc from 'fast-check';

import { bytesOf, startServer, titlesOf, twoDevices } from './support.js';
import { LIMITS } from '../../../protocol/limits.js';
import { addDevice, addItem, attach, createAdmin, createDevice, editItem, signIn, syncAll } from '../testing/index.js';

const sql = (device) => device.ports.database.sqlite;

// Someone who chose "Use on this device only", with a server in reach for later.
const deviceOnly = async (server) => {
  const device = await createDevice(server);
  await device.startIdentity({ name: 'Parent' });
  await device.createHousehold({ name: 'Oak', sync: false });

  return device;
};

describe('storage', () => {
  test('any text comes back exactly, from the outbox, an envelope and the snapshot', async () => {
    const device = await deviceOnly();
    const anyText = fc.string({ unit: fc.integer({ max: 0xffff, min: 0 }).map((code) => String.fromCharCode(code)) });
    const texts = [
      ...fc.sample(anyText, { numRuns: 40, seed: 1 }),
      ...fc.sample(fc.string({ unit: 'grapheme' }), { numRuns: 40, seed: 2 }),
    ];
    const ids = [];
    for (const title of texts) ids.push(await addItem(device, title));

    for (const store of [() => {}, () => device.syncNow(), () => device.refreshSnapshot()]) {
      await store();
      await device.restart();
      expect(ids.map((id) => device.getRecord(id).data.title)).toEqual(texts);
    }
  });

  test.each([
    ['is out of date', () => {}],
    ['is damaged', (device) => sql(device).exec("UPDATE snapshot SET sealed = x'00'")],
    ['is gone', (device) => sql(device).exec('DELETE FROM snapshot')],
  ])('nothing is lost when the snapshot %s', async (_, damage) => {
    const device = await deviceOnly();
    const ids = [];
    for (let index = 0; index < 40; index += 1) ids.push(await addItem(device, `Item ${index}`));
    await device.syncNow();
    await device.refreshSnapshot();
    await editItem(device, ids[0], { title: 'Edited' });
    await device.apply([{ id: ids[1], state: 'live', type: 'purge' }]);
    await device.syncNow();
    const titles = titlesOf(device);

    damage(device);
    await device.restart();

    expect(titles).toHaveLength(39);
    expect(titlesOf(device)).toEqual(titles);
  });

  test('a save that fails changes nothing, and says so', async () => {
    const device = await deviceOnly();
    const id = await addItem(device, 'Valve');
    sql(device).pragma(`max_page_count = ${sql(device).pragma('page_count', { simple: true })}`);

    await expect(editItem(device, id, { notes: 'x'.repeat(90000) })).rejects.toMatchObject({ reason: 'disk-full' });

    expect(device.getRecord(id).data.notes).toBeUndefined();
  });

  test('an item over the size limit is refused, and history keeps the last 20 versions', async () => {
    const device = await deviceOnly();
    const id = await addItem(device, '0');
    await expect(editItem(device, id, { notes: 'x'.repeat(LIMITS.dataBytes) })).rejects.toMatchObject({
      reason: 'too-large',
    });

    for (let version = 1; version <= 25; version += 1) {
      await editItem(device, id, { title: String(version) });
      if (version % 7 === 0) await device.syncNow();
    }
    expect((await device.history(id)).map(({ data }) => Number(data.title))).toEqual(
      Array.from({ length: 20 }, (_, index) => 24 - index),
    );

    await device.apply([{ id, type: 'clearHistory' }]);
    await device.syncNow();
    expect(await device.history(id)).toEqual([]);
  });

  test('data without its key waits for the right phrase', async () => {
    const [device, other] = [await deviceOnly(), await deviceOnly()];
    await addItem(device, 'Valve');
    const phrase = await device.getPhrase();

    device.ports.keystore.values.clear();
    await device.restart();
    expect(device.getState().stage).toBe('needs-phrase');
    await expect(device.startIdentity({ name: 'New' })).rejects.toMatchObject({ reason: 'invalid' });
    await expect(device.enterPhrase((await other.getPhrase()).join(' '))).rejects.toMatchObject({
      reason: 'wrong-phrase',
    });
    await expect(device.enterPhrase(phrase.with(10, 'tabel').join(' '))).rejects.toMatchObject({ position: 11 });
    await expect(device.enterPhrase(phrase.slice(1).join(' '))).rejects.toMatchObject({ count: 23 });

    await device.enterPhrase(phrase.map((word, index) => `${index + 1}. ${word.toUpperCase()}`).join(',\r\n'));
    expect(titlesOf(device)).toEqual(['Valve']);
  });

  test('a database from a newer app is left alone', async () => {
    const device = await deviceOnly();
    sql(device).pragma('user_version = 99');

    await expect(device.restart()).rejects.toMatchObject({ reason: 'outdated' });
  });
});

describe('optional sync', () => {
  test('a device-only vault makes no request, and signing in later uploads all of it', async () => {
    const device = await deviceOnly(await startServer());
    device.intercept = jest.fn();
    const file = await attach(
      device,
      await addItem(device, 'Key safe', { category: await device.addCategory('Cabin') }),
      bytesOf(8),
    );
    await device.syncNow();
    expect(await device.onlyHere()).toEqual({ changes: 0, everything: true, files: 0 });
    expect(device.intercept).not.toHaveBeenCalled();

    device.intercept = undefined;
    await signIn(device, 'parent@example.com');
    await device.syncNow();

    const second = await addDevice(device);
    expect(second.getState().household).toEqual(device.getState().household);
    expect(await second.readFile(file)).toEqual(bytesOf(8));
  });

  test('signing in where the email has a household wipes neither, and the two can be joined', async () => {
    const server = await startServer();
    const existing = await createAdmin(server);
    await addItem(existing, 'Theirs');
    await existing.syncNow();
    const device = await deviceOnly(server);
    await addItem(device, 'Mine');

    expect(await signIn(device, 'parent@example.com')).toEqual({ known: true });
    await syncAll(device, existing);
    expect([titlesOf(device), titlesOf(existing)]).toEqual([['Mine'], ['Theirs']]);

    await device.switchIdentity((await existing.getPhrase()).join(' '), { bring: true });
    await device.restart();
    await syncAll(device, existing);
    expect([titlesOf(device), titlesOf(existing)]).toEqual([
      ['Mine', 'Theirs'],
      ['Mine', 'Theirs'],
    ]);
  });

  test("erasing the server's copy first fetches all of it, and other devices keep theirs", async () => {
    const { first, second, server } = await twoDevices();
    const file = await attach(second, await addItem(second, 'Valve'), bytesOf(8));
    await second.syncNow();

    await first.setSync(false, { erase: true });
    await second.syncNow();

    expect(server.files.size).toBe(0);
    expect(await first.readFile(file)).toEqual(bytesOf(8));
    expect(second.getState().sync).toMatchObject({ notices: [{ type: 'erased' }], status: 'off' });
    expect(titlesOf(second)).toEqual(['Valve']);

    await addItem(first, 'While off');
    await first.setSync(true);
    await first.syncNow();
    expect(titlesOf(await addDevice(first))).toEqual(['Valve', 'While off']);
  });

  test('signing out says what only this device has, then leaves nothing behind', async () => {
    const { first } = await twoDevices();
    first.offline = true;
    await attach(first, await addItem(first, 'Valve'), bytesOf(8));
    expect(await first.onlyHere()).toEqual({ changes: 2, everything: false, files: 1 });

    first.offline = false;
    expect(await first.onlyHere()).toEqual({ changes: 0, everything: false, files: 0 });
    await first.signOut();
    await first.restart();

    expect(first.getState().stage).toBe('new');
    expect([first.ports.keystore.values.size, first.ports.files.stored.size]).toEqual([0, 0]);
    expect(sql(first).prepare('SELECT count(*) FROM envelopes').pluck().get()).toBe(0);
  });

  test('a seed that outlived a reinstall signs in without the phrase', async () => {
    const { first, server } = await twoDevices();
    await addItem(first, 'Valve');
    await first.syncNow();

    const reinstalled = await createDevice(server, { keystore: first.ports.keystore });
    await signIn(reinstalled, 'parent@example.com');
    await reinstalled.syncNow();

    expect(titlesOf(reinstalled)).toEqual(['Valve']);
  });
});
