import { fireEvent, screen } from '@testing-library/react-native';

import { synced, until } from '../../../test/household';
import { node, nodeRequire } from '../../../test/outsideJest';
import { phone } from '../../../test/phone';
import { checklist, payment } from '../../../test/plans';
import { renderApp } from '../../../test/renderApp';
import { addItems, addRecords } from '../../../test/seed';
import { sees, signInAs, tap, typeIn } from '../../../test/taps';
import { vault } from '../../store';
import { writeBackup } from '../../store/backup';

const { addDevice, addItem, admit, createAdmin, syncAll } = nodeRequire('../src/vault/testing/index.js');

const LOCKED = 'Locked – ask an admin to re-share';
const TRIP = { kind: 'trip', data: { endDate: '2027-06-08', startDate: '2027-06-05', title: 'Lisbon' } };

const heading = (name) => screen.findByRole('heading', { name });
const titles = (device = vault) =>
  device
    .getRecords()
    .map(({ data }) => data.title)
    .sort();

const refuseWith = (reason, status) =>
  jest
    .spyOn(node, 'fetch')
    .mockImplementation(
      async () => new node.Response(JSON.stringify({ reason }), { headers: { 'x-household-api': '1' }, status }),
    );

afterEach(() => jest.restoreAllMocks());

test('what does not open is listed as locked on every tab, and opens once an admin has saved it again', async () => {
  const { admin, server } = await renderApp({ role: 'adult' });

  await vault.close();
  const [id] = await addItems(admin, [{ template: 'shutoff', title: 'Water' }]);
  const others = await addRecords(admin, [
    checklist('Go-bag', ['Torch']),
    payment({ nextDue: '2027-01-31' }),
    { ...TRIP, category: 'travel_accounts' },
  ]);
  await synced(admin);
  await server.db
    .updateTable('records')
    .set({ body: 'A'.repeat(400) })
    .where('id', 'in', [id, ...others])
    .execute();
  await vault.open();
  await synced(vault);

  for (const tab of ['Checklists', 'Trips', 'Payments']) {
    fireEvent.press(await screen.findByLabelText(tab));
    await heading(tab);
    await tap(new RegExp(`^${LOCKED}`));
    await heading(LOCKED);
    await tap('Back');
  }
  fireEvent.press(await screen.findByLabelText('Home'));
  await tap(/^Home & Utilities/, new RegExp(`^${LOCKED}`));
  await heading(LOCKED);

  const { data } = admin.getRecord(id);
  await admin.apply([{ base: data, data: { ...data, title: 'Water shutoff' }, id, type: 'edit' }]);
  await heading('Water shutoff');
});

test('Sync says why it has stopped and what to do, and the vault stays as it was', async () => {
  const { admin, server } = await renderApp({ items: [{ title: 'Spare key' }], role: 'adult' });
  const ways = () => ['Make a backup', 'Start a new household from this copy'].filter((way) => screen.queryByText(way));
  const syncShows = async (title) => {
    await tap('Sync now');
    await sees(title);
  };
  await tap('Sync: Up to date');

  phone.diskFull = true;
  await addItems(admin, [{ title: 'Boiler' }]);
  await synced(admin);
  await syncShows('This device is out of space');
  phone.diskFull = false;
  await admin.close();

  server.context.settings.oldestApp = 2;
  await syncShows('This app is too old for the server');
  expect(ways()).toEqual([]);
  server.context.settings.oldestApp = 1;

  refuseWith('bad-entry', 400);
  await syncShows('The server’s answer was not trusted');
  expect(ways()).toEqual(['Make a backup']);

  const refusing = refuseWith('erased', 410);
  await syncShows('The server says that this household was erased');
  expect(ways()).toHaveLength(2);
  await tap('Make a backup');
  await heading('Back up');

  refusing.mockRestore();
  await tap('Back', 'Sync now');
  await sees('This device and the server hold the same.');
  expect(titles()).toEqual(['Boiler', 'Spare key']);
});

test('a device that its owner left behind by joining elsewhere keeps everything, and follows when asked', async () => {
  const { server } = await renderApp({ items: [{ title: 'Spare key' }], online: true });
  const family = await createAdmin(server, { household: 'Oak Lane', name: 'Sam' });
  const laptop = await addDevice({ ...vault, server });

  await vault.close();
  await admit(family, laptop);
  await syncAll(laptop, family);
  await vault.open();
  await tap(/^Sync: Sync is off/);
  await sees('The server’s copy was erased');
  await addItem(vault, 'Typed here since');

  await tap('Turn on sync');
  await sees('Your account has another household');
  await tap('Switch to that household');
  await sees('Its members: Sam, Alex.');
  await tap(/^Switch, and bring/);
  await until(vault, ({ household }) => household.name === 'Oak Lane');
  await synced(vault);

  await family.syncNow();
  expect(titles(family)).toEqual(['Spare key', 'Typed here since']);
});

test('a vault that is kept apart syncs as a household of its own, and a server with no store says who grants Premium', async () => {
  const { server } = await renderApp({
    fresh: true,
    online: true,
    prepare: async () => {
      await vault.startIdentity({ name: 'Alex' });
      await vault.createHousehold({ name: 'Maple Street', sync: false });
      await addItem(vault, 'Spare key');
    },
  });
  const other = await createAdmin(server, { email: 'alex@example.com', household: 'Oak Lane', name: 'Alex' });
  await addItem(other, 'Boiler');
  await other.syncNow();

  await tap('Settings', /^On this device only$/);
  await signInAs('alex@example.com', server);
  await tap('Keep this vault apart');
  await screen.findByRole('switch', { checked: true, name: 'Cloud sync' });
  await synced(vault);
  await other.syncNow();
  expect([titles(), titles(other)]).toEqual([['Spare key'], ['Boiler']]);

  server.context.stores.test = undefined;
  await tap(/^Subscription/);
  await sees('There is no app store here');
  expect(screen.getByText('household-server grant-premium alex@example.com')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

test('someone who has given their name but has no household yet can restore a backup', async () => {
  await renderApp({ items: [{ title: 'Spare key' }] });
  const phrase = (await vault.getPhrase()).join(' ');
  const parts = [];
  await writeBackup(async (bytes) => parts.push(bytes));
  phone.picks.push({ bytes: Buffer.concat(parts), name: 'maple.hkovault' });
  await vault.signOut();

  await tap('Use on this device only');
  await typeIn('Your name', 'Alex');
  await tap('Continue');
  await heading('Hello, Alex');
  await tap('Restore a backup', 'Choose a file');
  await typeIn('Recovery phrase', phrase);
  await tap('Back', 'Keep editing', 'Restore');

  await heading('Maple Street');
  expect(titles()).toEqual(['Spare key']);
});
