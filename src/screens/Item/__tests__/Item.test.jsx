import { act, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import { synced, until } from '../../../../test/household';
import { phone, setAppState } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { categoryId } from '../../../../test/seed';
import { tap, typeIn } from '../../../../test/taps';
import { vault } from '../../../store';
import { listDrafts } from '../../../store/drafts';

const SECRET = 'a"b\'c--d...';
const WIFI = { pinned: true, template: 'wifi', title: 'Home Wi-Fi', values: { network: 'Maple', password: SECRET } };

const input = (label) => screen.findByLabelText(label);
const everythingDrawn = () =>
  JSON.stringify(screen.toJSON(), (key, value) =>
    key === 'props' ? Object.values(value).filter((prop) => typeof prop === 'string') : value,
  );
const isDrawn = (text) => everythingDrawn().includes(JSON.stringify(text).slice(1, -1));

test('V8: a secret is masked until tapped and again on return; V1: an edit keeps its bytes', async () => {
  const { ids } = await renderApp({ items: [WIFI] });

  await tap('Copy Password of Home Wi-Fi');
  await waitFor(async () => expect(await getStringAsync()).toBe(SECRET));

  await tap(/^Home Wi-Fi/);
  await screen.findByRole('button', { name: 'Show Password' });
  expect(isDrawn(SECRET)).toBe(false);

  await tap('Show Password');
  await screen.findByText(SECRET);
  await act(() => setAppState('background'));
  await act(() => setAppState('active'));
  expect(isDrawn(SECRET)).toBe(false);

  await tap('Edit');
  await typeIn('Title', 'Upstairs');
  expect(isDrawn(SECRET)).toBe(false);
  await tap('Show Password');
  expect((await input('Password')).props).toMatchObject({
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    keyboardType: Platform.select({ android: 'visible-password', ios: 'ascii-capable' }),
    spellCheck: false,
    value: SECRET,
  });

  await tap('Save');
  await screen.findByRole('heading', { name: 'Upstairs' });
  expect(vault.getRecord(ids[0]).data.fields[1].value).toBe(SECRET);
});

test('fields have their keyboards and open other apps, and a failed save loses nothing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp();

  await tap('Add your first item');
  await tap('Contact');
  await tap('More fields');
  await typeIn('Title', 'Plumber');
  await typeIn('Phone', '555-0100 ext. 4');
  await typeIn('Email', 'pat@example.org');
  await typeIn('Address', '1 Elm St');
  expect((await input('Phone')).props.keyboardType).toBe('phone-pad');
  expect((await input('Email')).props.keyboardType).toBe('email-address');

  // Leaving the app stores the draft at once, since the system may then kill it.
  await act(() => setAppState('background'));
  expect(await listDrafts()).toMatchObject([{ form: { title: 'Plumber' } }]);
  await act(() => setAppState('active'));

  phone.diskFull = true;
  await tap('Save');
  await screen.findByText(/^Not saved\. This device is out of space/);
  phone.diskFull = false;
  await tap('Save');

  await tap('Call 555-0100 ext. 4');
  await tap('Write to pat@example.org');
  await tap('Open 1 Elm St in maps');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:5550100,4',
    'mailto:pat@example.org',
    Platform.select({ android: 'geo:0,0?q=1%20Elm%20St', ios: 'https://maps.apple.com/?q=1%20Elm%20St' }),
  ]);
  expect(await listDrafts()).toEqual([]);
});

test('a teen reads and copies, is offered no change, and finds nothing that is closed to them', async () => {
  const { admin } = await renderApp({ items: [WIFI, { template: 'bank', title: 'Savings' }], role: 'teen' });
  await synced(admin);

  await screen.findByRole('button', { name: /^Home & Utilities/ });
  expect(screen.queryByText('Financial & Legal')).toBeNull();
  expect(screen.queryByLabelText('Add item')).toBeNull();

  await typeIn('Search', 'savings');
  await screen.findByText('Nothing found');
  await typeIn('Search', '');

  await tap(/^Home & Utilities/);
  await screen.findByRole('heading', { name: 'Home & Utilities' });
  expect(screen.queryByLabelText('Add item')).toBeNull();

  await tap(/^Home Wi-Fi/);
  await screen.findByRole('button', { name: 'Copy Password' });
  expect(screen.queryByRole('button', { name: /^(Edit|Unpin|More)$/ })).toBeNull();
});

test('with no server, what has lain in the trash for 30 days goes only after a question', async () => {
  const { ids } = await renderApp({ items: [WIFI], prepare: ({ ids: [id] }) => vault.apply([{ id, type: 'trash' }]) });
  const now = Date.now.bind(Date);
  const later = jest.spyOn(Date, 'now').mockImplementation(() => now() + 31 * 24 * 60 * 60 * 1000);

  await tap('Settings');
  await tap(/^Trash/);
  await screen.findByText('1 thing has been here for over 30 days.');
  await tap('Delete for good');
  await screen.findByText('This cannot be undone.');
  expect(vault.getRecord(ids[0]).state).toBe('trashed');

  await tap('Delete for good');
  await screen.findByText('The trash is empty');
  expect(vault.getRecord(ids[0])).toBeUndefined();
  later.mockRestore();
});

test('an edit that is saved after its category has closed leads to where it is kept', async () => {
  const { admin } = await renderApp({ items: [WIFI], role: 'adult' });
  await tap(/^Home Wi-Fi/);
  await tap('Edit');
  await typeIn('Notes', 'In the attic');

  await admin.setAccess({ access: { [categoryId(admin)]: { adult: 'none' } } });
  await until(vault, ({ household }) => household.categories.length === 6);
  await tap('Save');
  await screen.findByText('Your change is kept on this device');
  await tap('Review');

  expect(await screen.findByText('In the attic')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save to another category' })).toBeOnTheScreen();
});
