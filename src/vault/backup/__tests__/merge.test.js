import { alone, backUp, bytesOf, contentOf, phraseOf, sourceOf, titlesOf } from './helpers.js';
import { createStandIn } from '../../../../server/testing/standIn.js';
import {
  addDevice,
  addItem,
  addMember,
  attach,
  categoryId,
  createAdmin,
  createDevice,
  createPerson,
  editItem,
  signIn,
  syncAll,
} from '../../testing/index.js';
import { restoreBackup } from '../index.js';

let server;

beforeEach(async () => (server = await createStandIn()));
afterEach(() => server.close());

const restoredCopy = async (owner, bytes) => {
  const device = await createDevice(owner.server);
  await restoreBackup(device, sourceOf(bytes), { phrase: await phraseOf(owner) });

  return device;
};

test('a restore overwrites nothing newer and doubles nothing, however often it runs', async () => {
  const admin = await createAdmin(server);
  const adult = await addMember(admin, 'adult');
  const [wifi, alarm] = [await addItem(admin, 'Wi-Fi'), await addItem(admin, 'Alarm')];
  await syncAll(admin, adult);
  await addItem(admin, 'Unsent at the time');
  const { bytes } = await backUp(admin);

  await editItem(adult, wifi, { title: 'Wi-Fi, new router' });
  await adult.apply([{ id: alarm, type: 'trash' }]);
  await syncAll(admin, adult);
  const before = contentOf(admin);

  for (let round = 0; round < 2; round += 1) {
    await restoreBackup(admin, sourceOf(bytes));
    await syncAll(admin, adult);
  }

  expect(titlesOf(adult)).toEqual(['Unsent at the time', 'Wi-Fi, new router']);
  expect([contentOf(admin), contentOf(adult)]).toEqual([before, before]);
});

test('a file that has not reached this device is fetched, or named as missing', async () => {
  const first = await createAdmin(server, { name: 'Other' });
  const second = await addDevice(first);
  await attach(first, await addItem(first, 'Deed'), bytesOf(100), 'deed.pdf');
  await first.syncNow();
  second.intercept = (url, options, send) =>
    url.includes('/attachments/') ? Promise.reject(new TypeError('Network request failed')) : send(url, options);
  await second.syncNow().catch(() => {});

  expect((await backUp(second)).missing).toEqual(['deed.pdf']);
  second.intercept = undefined;
  expect((await backUp(second)).missing).toEqual([]);
});

test('an old backup on a new device signs in, takes what is newer and sends what the server never had', async () => {
  const admin = await createAdmin(server);
  const adult = await addMember(admin, 'adult');
  const [wifi, gone] = [await addItem(admin, 'Wi-Fi'), await addItem(admin, 'Erased later')];
  await syncAll(admin, adult);
  const photo = bytesOf(300);
  const file = await attach(admin, await addItem(admin, 'Never sent'), photo);
  const { bytes } = await backUp(admin);
  await editItem(adult, wifi, { title: 'Wi-Fi, new router' });
  await adult.apply([{ id: gone, state: 'live', type: 'purge' }]);
  await adult.syncNow();

  const device = await restoredCopy(admin, bytes);
  await signIn(device, 'parent@example.com');
  await syncAll(device, adult);

  expect(titlesOf(adult)).toEqual(['Never sent', 'Wi-Fi, new router']);
  expect(contentOf(device)).toEqual(contentOf(adult));
  expect(await adult.readFile(file)).toEqual(photo);
});

test('synced records keep their history and files, and refill a server that lost everything', async () => {
  const admin = await createAdmin(server);
  const valve = await addItem(admin, 'Valve');
  const photo = bytesOf(300);
  const file = await attach(admin, valve, photo);
  await admin.syncNow();
  await editItem(admin, valve, { title: 'Main valve' });
  await admin.syncNow();
  const { bytes } = await backUp(admin);
  await server.restore();

  const device = await restoredCopy(admin, bytes);
  expect(await device.history(valve)).toEqual(await admin.history(valve));
  await signIn(device, 'parent@example.com');
  await syncAll(device);
  const next = await addDevice(device);

  expect(contentOf(next)).toEqual(contentOf(admin));
  expect((await next.history(valve)).map(({ data }) => data.title)).toContain('Valve');
  expect(await next.readFile(file)).toEqual(photo);
});

test('a backup gives back nothing from a category that has since been taken away', async () => {
  const admin = await createAdmin(server);
  const adult = await addMember(admin, 'adult');
  await addItem(admin, 'Loan', { kind: 'mortgage' });
  await addItem(admin, 'Valve');
  await syncAll(admin, adult);
  const { bytes } = await backUp(adult);
  await admin.setAccess({ access: { [categoryId(admin, 'mortgage')]: { adult: 'none', teen: 'none' } } });
  await syncAll(admin, adult);

  await restoreBackup(adult, sourceOf(bytes));
  await syncAll(adult, admin);

  expect([titlesOf(adult), titlesOf(admin)]).toEqual([['Valve'], ['Loan', 'Valve']]);
});

test.each([
  ['older, then newer', [0, 1]],
  ['newer, then older', [1, 0]],
])('two backups of a device with no server give the newest state: %s', async (_, order) => {
  const owner = await alone();
  const [valve, gone] = [await addItem(owner, 'Valve'), await addItem(owner, 'Erased')];
  const backups = [await backUp(owner)];
  await editItem(owner, valve, { title: 'Main valve' });
  await owner.apply([{ id: gone, state: 'live', type: 'purge' }]);
  await addItem(owner, 'Cabin key', { category: await owner.addCategory('Cabin') });
  backups.push(await backUp(owner));

  const device = await restoredCopy(owner, backups[order[0]].bytes);
  await restoreBackup(device, sourceOf(backups[order[1]].bytes));
  await restoreBackup(owner, sourceOf(backups[0].bytes));

  expect(titlesOf(owner)).toEqual(['Cabin key', 'Main valve']);
  expect(contentOf(device)).toEqual(contentOf(owner));
});

test('edits made on both sides since they parted are both kept', async () => {
  const owner = await alone();
  const valve = await addItem(owner, 'Valve');
  const device = await restoredCopy(owner, (await backUp(owner)).bytes);
  await editItem(owner, valve, { title: 'Here' });
  await editItem(device, valve, { title: 'There' });
  const { bytes } = await backUp(owner);

  await restoreBackup(device, sourceOf(bytes));
  await restoreBackup(device, sourceOf(bytes));

  expect(titlesOf(device)).toEqual(['Here', 'There']);
});

test('a backup from another household comes in beside what is there, once', async () => {
  const old = await createAdmin(server, { name: 'Before' });
  const photo = bytesOf(300);
  const key = await addItem(old, 'Cabin key', { category: await old.addCategory('Cabin') });
  await attach(old, key, photo);
  await old.syncNow();
  await editItem(old, key, { title: 'Cabin keys' });
  await addItem(old, 'Loan', { kind: 'mortgage' });
  const { bytes } = await backUp(old);
  const admin = await createAdmin(server);
  await addItem(admin, 'Valve');

  for (let round = 0; round < 2; round += 1) {
    await restoreBackup(admin, sourceOf(bytes), { phrase: await phraseOf(old) });
    await syncAll(admin);
  }
  const next = await addDevice(admin);
  const find = (test) => contentOf(next).find(test);

  expect(titlesOf(next)).toEqual(['Cabin keys', 'Loan', 'Valve']);
  expect(next.getState().household.categories.flatMap(({ name }) => name ?? [])).toEqual(['Cabin']);
  expect(find(({ data }) => data.title === 'Loan').category).toBe(categoryId(next, 'mortgage'));
  expect(await next.readFile(find(({ parent }) => parent).id)).toEqual(photo);
});

test('someone who started afresh and has no household becomes the backup’s owner again', async () => {
  const owner = await alone();
  await addItem(owner, 'Valve');
  const device = await createPerson(undefined, { name: 'Again' });

  await restoreBackup(device, sourceOf((await backUp(owner)).bytes), { phrase: await phraseOf(owner) });
  await device.restart();

  expect(await phraseOf(device)).toBe(await phraseOf(owner));
  expect(titlesOf(device)).toEqual(['Valve']);
});

test('a teen’s backup holds what a teen sees, and restoring it leaves nothing waiting to be sent', async () => {
  const admin = await createAdmin(server);
  const teen = await addMember(admin, 'teen');
  await addItem(admin, 'Loan', { kind: 'mortgage' });
  await addItem(admin, 'Valve');
  await syncAll(admin, teen);

  const device = await restoredCopy(teen, (await backUp(teen)).bytes);
  expect(titlesOf(device)).toEqual(['Valve']);
  expect(device.getState().sync.refused).toEqual([]);
  await signIn(device, 'teen@example.com');
  await syncAll(device);

  expect(device.getState().sync).toMatchObject({ refused: [], status: 'synced', waiting: 0 });
});
