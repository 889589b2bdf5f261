import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { synced, until } from '../../../test/household';
import { nodeRequire } from '../../../test/outsideJest';
import { phone, setAppState, setNetwork } from '../../../test/phone';
import { addAttachment, addItems } from '../../../test/seed';

const { addDevice, signIn } = nodeRequire('../src/vault/testing/index.js');

let app;

// A new process on the same phone: fresh modules, and the same database, files and keychain.
const launch = async () => {
  await app?.vault.close();
  phone.events.removeAllListeners();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.isolateModules(() => (app = require('..')));

  await app.store.dispatch(app.openVault());
};

const select = (selector, ...args) => app[selector](app.store.getState(), ...args);

const startHousehold = async (server) => {
  await launch();
  if (server) await signIn({ ...app.vault, server }, 'alex@example.com');
  await app.vault.startIdentity({ name: 'Alex' });
  await app.vault.createHousehold({ name: 'Maple Street', sync: Boolean(server) });
};

const stored = () => [...phone.databases.values()].map((database) => database.serialize().toString('base64'));

afterEach(() => app.vault.signOut());
afterAll(() => app.vault.close());

test('V10: 1,500 items of 5 KB are all there after a restart', async () => {
  const items = Array.from({ length: 1500 }, (_, index) => ({
    title: `${index}`,
    notes: `${index} `.padEnd(5120, 'x'),
  }));
  await startHousehold();
  await app.vault.setEntitlement(Date.now() + 60 * 60 * 1000);
  const ids = await addItems(app.vault, items);

  await launch();

  expect(select('selectLive', 'item')).toHaveLength(1500);
  expect(ids.filter((id, index) => select('selectRecord', id).data.notes !== items[index].notes)).toEqual([]);
});

test('V11: a failed first read gives an error and a retry, and overwrites nothing', async () => {
  await startHousehold();
  const [id] = await addItems(app.vault, [{ title: 'Water shutoff' }]);
  await app.vault.close();
  const before = { databases: stored(), keychain: [...phone.keychain] };

  phone.failingReads = 1;
  await launch();

  expect(select('selectOpening')).toBe('failed');
  expect({ databases: stored(), keychain: [...phone.keychain] }).toEqual(before);

  await app.store.dispatch(app.openVault());

  expect(select('selectOpening')).toBe('open');
  expect(select('selectRecord', id).data.title).toBe('Water shutoff');
});

test('the store shows the engine’s own objects, and a list changes only when its records do', async () => {
  await startHousehold();
  const [kept, dropped] = await addItems(app.vault, [{ title: 'Kept' }, { title: 'Dropped' }]);
  await app.vault.apply([{ type: 'trash', id: dropped }]);
  const items = select('selectLive', 'item');

  const photo = await addAttachment(app.vault, kept, { bytes: Uint8Array.of(1), mime: 'image/png', name: 'a.png' });

  expect(select('selectRecords')).toBe(app.vault.getRecords());
  expect(select('selectLive', 'item')).toBe(items);
  expect(items.map(({ id }) => id)).toEqual([kept]);
  expect(select('selectChildren', kept).map(({ id }) => id)).toEqual([photo]);
  expect(select('selectTrashed').map(({ id }) => id)).toEqual([dropped]);
});

test('a start removes the readable copy that a crash left in the cache', async () => {
  const copy = new File(Paths.cache, 'ImagePicker', 'passport.jpg');
  copy.create({ intermediates: true });

  await launch();

  expect(copy.exists).toBe(false);
});

test('settings outlive a restart, and are all that AsyncStorage holds', async () => {
  await startHousehold();
  await addItems(app.vault, [{ title: 'Water shutoff' }]);
  const written = new Promise((resolve) => {
    const write = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockImplementation((key, text) => write(key, text).then(() => /dark/.test(text) && resolve()));
  });

  app.store.dispatch(app.setSetting({ theme: 'dark' }));
  await written;
  await launch();

  expect(select('selectSetting', 'theme')).toBe('dark');
  expect(await AsyncStorage.getAllKeys()).toEqual(['persist:settings']);
  expect(await AsyncStorage.getItem('persist:settings')).not.toMatch(/Water|Maple|Alex/);
});

test('an item and its file, saved with no signal, reach another device once the network is back', async () => {
  const standIn = await nodeRequire('../server/testing/standIn.js').createStandIn();
  const server = { url: await standIn.listen() };
  const bytes = Uint8Array.of(1, 2, 3, 0);
  await startHousehold(server);
  await synced(app.vault);
  const wake = jest.spyOn(app.vault, 'wake');

  setNetwork('NONE');
  const [item] = await addItems(app.vault, [{ title: 'Water shutoff' }]);
  const photo = await addAttachment(app.vault, item, { bytes, mime: 'image/png', name: 'valve.png' });
  await until(app.vault, ({ sync }) => sync.status === 'offline');
  setNetwork('WIFI');
  expect(wake).toHaveBeenCalledTimes(1);
  await until(app.vault, ({ sync, transfers }) => sync.status === 'synced' && !transfers[photo]);

  const other = await addDevice({ ...app.vault, server });
  expect(other.getRecord(item).data.title).toBe('Water shutoff');
  expect([...(await other.readFile(photo))]).toEqual([...bytes]);

  setAppState('background');
  setAppState('active');
  expect(wake).toHaveBeenCalledTimes(2);

  await Promise.all([other.close(), app.vault.close()]);
  await standIn.close();
  await launch();
});
