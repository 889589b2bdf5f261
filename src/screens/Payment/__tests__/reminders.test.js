import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { phone } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { synced } from '../../../../test/household';
import { setAppState } from '../../../../test/phone';
import { payment } from '../../../../test/plans';
import { renderApp } from '../../../../test/renderApp';
import { addRecords } from '../../../../test/seed';
import { tap } from '../../../../test/taps';
import { shiftDay, today } from '../../../modules/days';
import { vault } from '../../../store';

const scheduled = () => [...phone.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

const expectFirst = (localTime) =>
  waitFor(() => expect(new Date(scheduled()[0]?.trigger.date)).toEqual(new Date(localTime)));

const reopen = () => ['background', 'active'].forEach(setAppState);

const adding = (...records) => ({ prepare: () => addRecords(vault, records) });

beforeEach(() => phone.reset());
afterEach(() => jest.restoreAllMocks());

test('acceptance 7: paying 31 January gives the last day of February, and a reminder 3 days earlier at 09:00', async () => {
  phone.status = 'granted';
  await renderApp(adding(payment({ nextDue: '2099-01-31' })));
  await expectFirst('2099-01-28T09:00');

  await tap(/Home loan/);
  await tap('Mark paid');

  expect(await screen.findByText('Feb 28, 2099')).toBeOnTheScreen();
  await expectFirst('2099-02-25T09:00');
  expect(scheduled()[0].content).toEqual({ body: 'Feb 28, 2099', sound: true, title: 'Home loan is due in 3 days' });

  await tap('Undo');
  await expectFirst('2099-01-28T09:00');

  await vault.signOut();
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('acceptance 8: with notifications denied, a payment due tomorrow shows a banner until they are allowed', async () => {
  phone.status = 'denied';
  await renderApp(adding(payment({ nextDue: shiftDay(today(), 1), remindDaysBefore: 0 })));

  expect(await screen.findByText('A payment is due')).toBeOnTheScreen();
  expect(scheduled()).toEqual([]);

  phone.status = 'granted';
  reopen();
  await expectFirst(`${shiftDay(today(), 1)}T09:00`);
  expect(screen.queryByText('A payment is due')).toBeNull();
});

test('notifications are asked for on saving a payment, once, and after a refusal Settings leads to the system', async () => {
  phone.answer = 'denied';
  await renderApp(adding(payment({ nextDue: '2099-01-31' })));
  await tap(/Home loan/);
  expect(phone.asked).toBe(0);

  for (const note of ['Refused here', 'Not asked again']) {
    await tap('Edit');
    fireEvent.changeText(await screen.findByLabelText('Note'), note);
    await tap('Save');
    await screen.findByText(note);
    await waitFor(() => expect(phone.asked).toBe(1));
  }

  await tap('Back');
  await tap('Settings');
  await tap(/^Notifications/);
  expect([phone.asked, Linking.openSettings.mock.calls.length]).toEqual([1, 1]);
});

test('Settings asks for notifications too, and on Android a silenced channel brings the banner back', async () => {
  const day = shiftDay(today(), 1);
  await renderApp(adding(payment({ nextDue: day, remindDaysBefore: 0 })));
  await screen.findByText('A payment is due');
  await tap('Settings');
  await tap(/^Notifications/);
  await expectFirst(`${day}T09:00`);
  expect(screen.queryByText('A payment is due', { includeHiddenElements: true })).toBeNull();
  if (Platform.OS === 'ios') return;

  phone.channelOff = true;
  reopen();
  await screen.findByText('A payment is due', { includeHiddenElements: true });
});

test('D3, D5: a synced payment is scheduled, then moved to a new zone and topped up when the app is opened', async () => {
  phone.status = 'granted';
  const { admin } = await renderApp({ role: 'adult' });
  await addRecords(admin, [payment({ frequency: 'weekly', nextDue: '2099-03-01', remindDaysBefore: 0 })]);
  await synced(admin);
  await expectFirst('2099-03-01T09:00');
  await waitFor(() => expect(scheduled()).toHaveLength(60));

  const options = Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...options, timeZone: 'Asia/Kathmandu' });
  reopen();
  await expectFirst('2099-03-01T09:00+05:45');

  const realNow = Date.now;
  const ahead = Date.parse('2099-03-10T00:00Z') - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ahead);
  reopen();
  await expectFirst('2099-03-15T09:00+05:45');
  await waitFor(() => expect(scheduled()).toHaveLength(60));
});
