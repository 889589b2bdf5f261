import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { synced, until } from '../../../../test/household';
import { nodeRequire } from '../../../../test/outsideJest';
import { setNetwork } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { addItems } from '../../../../test/seed';
import { sees, signInAs, tap, tapAs, typeIn } from '../../../../test/taps';
import { appLink, readInvite } from '../../../modules/invites';
import { vault } from '../../../store';

const { addDevice, createAdmin, createPerson } = nodeRequire('../src/vault/testing/index.js');

const titlesOn = (device) => device.getRecords().map(({ data }) => data.title);
const namesIn = (device) =>
  device
    .getState()
    .household.members.map(({ name }) => name)
    .sort();

test('a link leads someone with a vault of their own through joining, and their items come along', async () => {
  const { server } = await renderApp({
    fresh: true,
    online: true,
    prepare: async () => {
      await vault.startIdentity({ name: 'Robin' });
      await vault.createHousehold({ name: 'Flat' });
      await addItems(vault, [{ title: 'Bike lock' }]);
    },
  });
  const admin = await createAdmin(server, { name: 'Sam' });
  const { code } = await admin.invite();
  const url = appLink({ code, server: server.url });

  Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
  await tap('Sign in to join');
  await signInAs('robin@example.com');
  await tap('Join');
  await sees('Check the words');
  await admin.decline((await admin.listMembers()).pending[0].id);
  await sees('Your request was declined');
  await tap('Continue');

  for (const [typed, message] of [
    ['abc', /^An invite code has eight/],
    ['2222 2222', /^That code was not found/],
    [code, 'This code has expired'],
  ]) {
    await typeIn('Invite code', typed);
    await tap('Join');
    await sees(message);
  }

  await typeIn('Invite code', (await admin.invite()).code.toLowerCase());
  await tap('Join', 'The words match');
  await sees('Waiting for approval');
  const [{ id, words }] = (await admin.listMembers()).pending;
  for (const word of Object.values(words).flat()) await sees(word);
  await admin.approve(id, 'admin');

  await screen.findByRole('heading', { name: 'Maple' });
  await synced(vault);
  await admin.syncNow();
  expect(titlesOn(admin)).toEqual(['Bike lock']);

  await tap('Settings', /^Members/);
  await screen.findByRole('heading', { name: 'As an admin, keep your phrase safe' });
  await vault.confirmPhrase();
  await screen.findByRole('button', { name: 'Invite someone' });
});

test('an admin shares an invite, declines, meets the member limit, and hands over before leaving', async () => {
  const { addMember, server } = await renderApp({ online: true });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await tap('Settings', /^Members/, 'Invite someone', 'Share invite');
  const { code, server: address } = readInvite(share.mock.calls[0][0].message);
  expect(address).toBe(server.url);

  const stranger = await createPerson(server, { name: 'Stranger' });
  await stranger.join(code);
  await tap(/^Stranger/, 'Decline');
  await sees('Decline Stranger?');
  await tap('Decline');
  await until(vault, ({ sync }) => sync.pendingMembers === 0);
  await stranger.syncNow();
  expect(stranger.getState().joining.status).toBe('declined');

  const robin = await addMember('Robin', 'adult');
  for (const name of ['Jamie', 'Kit']) await addMember(name, 'teen');
  await tap('Invite someone');
  await screen.findByRole('heading', { name: /Premium/ });
  await tap(/^(Back|Close)$/);
  await sees(/reached the limit of its plan/);

  await tap('Back', 'Leave household');
  await sees('You are the only admin');
  await tap('Members', /^Robin/);
  await tapAs('radio', 'Admin');
  await tap('Change role');
  await sees('Robin is now an admin');
  await tap('Back', 'Back', 'Leave household', 'Leave');
  await screen.findByRole('button', { name: /^Create a household/ });
  await synced(robin);
  expect(namesIn(robin)).toEqual(['Jamie', 'Kit', 'Robin']);
});

test('Edit for teens switches their editing on, and the switch takes it away', async () => {
  const { addMember } = await renderApp({ online: true });
  const teen = await addMember('Jamie', 'teen');
  const teenHas = (level) => until(teen, ({ household }) => household.categories[0].level === level);

  await tap('Settings', 'Role Access', 'Home & Utilities, Teen: View', /^Edit/);
  await screen.findByRole('switch', { checked: true, name: 'Teens can edit' });
  await tap('Save');
  await teenHas('edit');
  await sees('Role access saved');

  await tapAs('switch', 'Teens can edit');
  await screen.findByRole('button', { name: 'Home & Utilities, Teen: View' });
  await tap('Save');
  await teenHas('view');
});

test('an admin renames the household for everyone', async () => {
  const { addMember } = await renderApp({ household: 'Mapel', online: true });
  const adult = await addMember('Robin', 'adult');

  await tap('Settings', /^Rename household/);
  await typeIn('Household name', ' ');
  await tap('Save');
  await sees('Enter a name of 1 to 60 characters.');
  await typeIn('Household name', 'Maple ');
  await tap('Save');

  await waitFor(() => expect(adult.getState().household.name).toBe('Maple'));
});

test('a lost device is signed out, a stolen identity replaced, and the account deleted', async () => {
  const items = [{ template: 'code', title: 'Alarm', values: { code: '0482' } }];
  const { server } = await renderApp({ items, online: true });
  const lost = await addDevice({ ...vault, server }, { deviceName: 'Old phone' });
  const phrase = await vault.getPhrase();

  await tap('Settings', 'Signed-in devices', 'Sign out Old phone');
  await sees(/This erases nothing on that device/);
  await tap('Sign out');
  await waitFor(() => expect(screen.queryByText('Old phone')).toBeNull());
  await expect(lost.syncNow()).rejects.toMatchObject({ reason: 'signed-out' });

  await tap('Replace my identity', 'Replace');
  await screen.findByRole('heading', { name: 'Your recovery phrase' });
  await synced(vault);
  expect(await vault.getPhrase()).not.toEqual(phrase);
  expect(titlesOn(vault)).toEqual(['Alarm']);

  await vault.confirmPhrase();
  await tap('Back');
  await sees(/^Alex’s old devices get nothing new/);
  await screen.findByRole('button', { name: /^Alarm/ });
  expect(screen.queryByText(/did not make the removal/)).toBeNull();
  await tap('Back', 'Back', /^Members/);
  await sees('Alex’s old devices');

  await tap('Back', 'Delete account');
  await sees('“Maple Street” is deleted');
  await tap('Delete account', 'Delete');
  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(await server.db.selectFrom('records').selectAll().execute()).toEqual([]);
});

test('a device whose identity was replaced elsewhere takes the new phrase, and sends what it had not', async () => {
  const { server } = await renderApp({ items: [{ title: 'Bins' }], online: true });
  const other = await addDevice({ ...vault, server });
  setNetwork('NONE');
  await addItems(vault, [{ title: 'Gate' }]);
  await other.replaceIdentity();
  await other.syncNow();
  setNetwork('WIFI');

  await sees('Your identity was replaced');
  await sees('1 change of yours had not been sent');
  await tap('Review');
  await sees('You are no longer in its household');
  await tap('Back', 'Enter a recovery phrase');
  await typeIn('Recovery phrase', (await vault.getPhrase()).join(' '));
  await tap('Open my vault');
  await sees('That is a recovery phrase, but not the one for this vault.');
  await typeIn('Recovery phrase', (await other.getPhrase()).join(' '));
  await tap('Open my vault');

  await screen.findByRole('heading', { name: 'Maple Street' });
  await synced(vault);
  await other.syncNow();
  expect(titlesOn(other).sort()).toEqual(['Bins', 'Gate']);
});
