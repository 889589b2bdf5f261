import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../../../protocol/limits';
import { synced, until } from '../../../../test/household';
import { nodeRequire } from '../../../../test/outsideJest';
import { phone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { addItems, addRecords } from '../../../../test/seed';
import { sees, signInAs, tap, tapAs } from '../../../../test/taps';
import { vault } from '../../../store';

const ALARM = { template: 'code', title: 'Alarm', values: { code: '0042' } };
const TRIP = {
  category: 'travel_accounts',
  data: { endDate: '2027-06-08', startDate: '2027-06-05', title: 'Lisbon' },
  kind: 'trip',
};

const rowsOn = async (server) => (await server.db.selectFrom('records').selectAll().execute()).length;
const live = () => vault.getRecords().filter(({ state }) => state === 'live');

const edit = (device, id, change, base = device.getRecord(id).data) =>
  device.apply([{ base, data: { ...base, ...change }, id, type: 'edit' }]);

// The phone hears nothing of what happens elsewhere until it has made its own change.
const whileAway = async (server, { elsewhere, here }) => {
  await vault.close();
  await elsewhere();
  server.fault({ fail: true });
  await vault.open();
  await here();
  server.fault();
  vault.wake();
};

test('the switch erases the server’s copy, catches up again, and stays on once there are two members', async () => {
  const { addMember, server } = await renderApp({ items: [ALARM], online: true });

  await tap('Settings');
  await tapAs('switch', 'Cloud sync');
  await tap(/^Turn off and erase/);
  await sees('Sync is off, and the server’s copy is erased');
  expect(await rowsOn(server)).toBe(0);

  await tap('Sign out');
  await sees('Your whole vault, since sync is off');
  await tap('Sign out and lose this', 'Cancel', 'Back');
  expect(live()).toHaveLength(1);

  await tapAs('switch', 'Cloud sync');
  await sees('Up to date');
  expect(await rowsOn(server)).toBe(2);

  await addMember('Robin', 'adult');
  await screen.findByRole('switch', { checked: true, disabled: true, name: 'Cloud sync' });
});

test('a vault on this device only says so, and turning sync on signs in first', async () => {
  const { server } = await renderApp({
    fresh: true,
    online: true,
    prepare: async () => {
      await vault.startIdentity({ name: 'Alex' });
      await vault.createHousehold({ name: 'Maple' });
      await addItems(vault, [ALARM]);
    },
  });

  await tap('Sync: Sync is off · This device holds the only current copy', 'Turn on sync');
  await signInAs('alex@example.com', server);
  await sees('Up to date');
  expect(await rowsOn(server)).toBe(2);

  await tap('Back', 'Settings', 'Sign out');
  await sees('First, keep your recovery phrase');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeDisabled();

  await vault.confirmPhrase();
  server.fault({ fail: true });
  await addItems(vault, [{ title: 'Unsent' }]);
  await sees('1 change that did not reach the server');

  server.fault();
  vault.wake();
  await sees('Nothing will be lost');
  await tap('Sign out');
  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(await rowsOn(server)).toBe(3);
  expect([live(), phone.keychain.has('identity')]).toEqual([[], false]);
});

test('conflicts of any kind are settled from Sync: either version, both, or a copy of what was deleted', async () => {
  await renderApp({
    prepare: async () => {
      const [alarm, note] = await addItems(vault, [ALARM, { title: 'Bins' }]);
      const [trip] = await addRecords(vault, [TRIP]);
      const [oldTrip, oldAlarm, oldNote] = [trip, alarm, note].map(vault.getRecord);

      await edit(vault, trip, { endDate: '2027-06-09' });
      await edit(vault, trip, { endDate: '2027-06-10' }, oldTrip.data);
      await edit(vault, alarm, { notes: 'Hall' });
      await edit(vault, alarm, { notes: 'Porch' }, oldAlarm.data);
      await vault.apply([{ id: note, type: 'trash' }]);
      await edit(vault, note, { notes: 'Tuesdays' }, oldNote.data);
    },
  });

  await tap(/3 to review$/, /^Lisbon \(conflict copy\)/);
  await screen.findByRole('heading', { name: 'End date' });
  await tap('Keep the conflict copy', /^Alarm \(conflict copy\)/, 'Keep both', /^Bins \(conflict copy\)/);
  await sees('Tuesdays');
  await tap('Keep this copy');
  await screen.findByRole('button', { name: 'Turn on sync' });

  expect(live().filter(({ conflictOf }) => conflictOf)).toEqual([]);
  expect(
    live()
      .map(({ data }) => `${data.title} ${data.notes ?? data.endDate}`)
      .sort(),
  ).toEqual(['Alarm Hall', 'Alarm Porch', 'Bins Tuesdays', 'Lisbon 2027-06-10']);
});

test('what a removed member had not sent stays readable, masked, until they discard it', async () => {
  const { admin, ids, server } = await renderApp({ items: [ALARM], role: 'adult' });
  const { member } = vault.getState().account;

  await whileAway(server, {
    elsewhere: () => admin.removeMember(member),
    here: () => edit(vault, ids[0], { notes: 'Behind the coats' }),
  });

  await sees(/^Sam removed you/);
  await tap('Review', /^Alarm/);
  await sees('Behind the coats');
  expect(screen.queryByText('0042')).toBeNull();
  await tap('Discard');
  await sees('Discard this change?');
  await tap('Discard');
  await until(vault, ({ sync }) => sync.refused.length === 0);
});

test('a dropped delete is told, and what the plan refused goes by itself after an upgrade', async () => {
  const items = Array.from({ length: 99 }, (_, index) => ({ title: `Box ${index}` }));
  const { admin, ids, server } = await renderApp({ items, role: 'adult' });

  await whileAway(server, {
    elsewhere: () =>
      Promise.all([addItems(admin, [ALARM]), edit(admin, ids[0], { notes: 'Tools' })]).then(() => synced(admin)),
    here: () =>
      Promise.all([addItems(vault, [{ title: 'One too many' }]), vault.apply([{ id: ids[0], type: 'trash' }])]),
  });

  await tap(/^Sync: Needs attention/);
  await sees('“Box 0” was not deleted');
  await tap('Dismiss', /^One too many/, 'See Premium');
  await server.grantPremium(vault.getState().household.id, Date.now() + DAY_MS);
  await until(vault, ({ sync }) => sync.status === 'synced' && sync.notices.length === 0);
  await synced(admin);
  expect(admin.getRecords().filter(({ state }) => state === 'live')).toHaveLength(101);
});

test.each([
  ['admin', 'Settle it', ['Alex', 'Sam']],
  ['adult', 'Start a new household from this copy', ['Alex']],
])('after a fork, an %s is offered “%s”', async (role, way, members) => {
  const { admin, server } = await renderApp({ items: [ALARM], role });
  const [{ id }] = vault.getState().household.categories;

  // This phone sees a change that the restored server forgets. A new device of the admin then makes another.
  await synced(admin);
  const before = await server.snapshot();
  await admin.setAccess({ teenEdit: true });
  await synced(vault);
  await Promise.all([admin.close(), vault.close()]);
  await server.restore(before);
  const other = await nodeRequire('../src/vault/testing/index.js').addDevice(admin);
  await other.setAccess({ access: { [id]: { teen: 'none' } } });
  await vault.open();

  await tap('Sync: Needs attention');
  await sees('The server has a different list of members');
  await tap(way);
  if (role === 'adult') await tap('Start a new one');

  await until(vault, ({ sync }) => sync.status === 'synced');
  expect(
    vault
      .getState()
      .household.members.map(({ name }) => name)
      .sort(),
  ).toEqual(members);
  expect(live().map(({ data }) => data.title)).toEqual(['Alarm']);
});
