import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { phone, setNetwork } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';
import { sees, tap, tapAs, typeIn } from '../../../test/taps';
import { store, vault } from '../../store';
import { lockApp } from '../../store/lockActions';

const dataOf = (kind) => vault.getRecords().flatMap((each) => (each.kind === kind ? [each.data] : []));

const pickDate = async (label, localTime) => {
  const date = new Date(localTime);
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await tap(new RegExp(`^${label}: `));

  if (Platform.OS === 'ios') {
    fireEvent(await waitFor(() => screen.UNSAFE_getByProps({ display: 'inline' })), 'valueChange', {}, date);
    await tap('Done');
  }
  await screen.findByRole('button', { name: new RegExp(`^${label}: \\w+ ${date.getDate()}, ${date.getFullYear()}`) });
};

test('a trip takes its days and times from the system’s pickers, and its packing list is ticked', async () => {
  await renderApp();
  await tapAs(Platform.OS === 'ios' ? 'button' : 'tab', 'Trips');
  await tap('New trip');
  await typeIn('Title', 'Lisbon');
  await pickDate('Start date', '2099-06-05T00:00');
  await pickDate('End date', '2099-06-08T23:59');
  await tap('Save', /Lisbon/, 'Add to itinerary');

  await typeIn('Title', 'Flight home');
  await pickDate('Starts', '2099-06-12T00:30');
  await tap('Save');
  await sees(/This is outside the trip/);
  await pickDate('Starts', '2099-06-08T23:45');
  await tap('Save', 'Add a packing list');
  expect(dataOf('trip')).toMatchObject([{ endDate: '2099-06-08', startDate: '2099-06-05' }]);
  expect(dataOf('entry')).toMatchObject([{ startsAt: '2099-06-08T23:45' }]);

  await typeIn('Entry 1', 'Passports');
  await tap('Save', /^Packing for Lisbon/);
  await tapAs('checkbox', 'Passports');
  await sees('1/1');
});

test('with no signal, an item is added, a spreadsheet in an old encoding is imported, and search finds both', async () => {
  await renderApp();
  setNetwork('NONE');
  await tap('Add item', 'Wi-Fi');
  await typeIn('Title', 'Attic router');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Attic router' });

  const sheet = Buffer.from('Name;Password\r\nCafé router;0042\r\nShed;7\r\n', 'latin1');
  phone.picks = [{ bytes: new Uint8Array(sheet), name: 'codes.csv' }];
  await tap('Back', 'Settings', /^Import/, 'Choose a file', 'Import 2 entries');
  await sees('Imported 2 entries');

  await tap('Back', 'Back');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'router');
  await screen.findByRole('button', { name: /^Café router/ });
  expect(screen.getByRole('button', { name: /^Attic router/ })).toBeOnTheScreen();
});

if (Platform.OS === 'android')
  test('the back button asks before a changed form, closes a sheet, and moves nothing under the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const pressBack = () => DeviceEventEmitter.emit('hardwareBackPress');
    phone.biometrics = 'accepts';
    await renderApp();
    await tap('Add item', 'Wi-Fi');
    await typeIn('Title', 'Attic router');

    pressBack();
    await screen.findByRole('button', { name: 'Discard' });

    phone.biometrics = 'refuses';
    store.dispatch(lockApp());
    await sees(/^Not unlocked/);
    pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);

    phone.biometrics = 'accepts';
    await tap('Unlock');
    await screen.findByRole('button', { name: 'Discard' });
    pressBack();
    expect(await screen.findByDisplayValue('Attic router')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
