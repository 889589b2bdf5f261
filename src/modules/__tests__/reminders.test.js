import { shiftDay } from '../days.js';
import { itemData } from '../items/index.js';
import { planReminders } from '../reminders.js';

const payment = (id, data) => ({
  id,
  data: { amount: '1432.10', frequency: 'monthly', note: 'PIN 7731', payee: 'Lender', remindDaysBefore: 0, ...data },
});

const item = (template, title, secret = false) => ({
  id: title,
  kind: 'item',
  data: itemData({ fields: [{ kind: 'expiry', label: 'Expires', secret, value: '2027-05-31' }], template, title }),
});

const plan = ({ now, ...input }) =>
  planReminders({ items: [], payments: [], zone: 'UTC', now: Date.parse(now), ...input });

const times = (reminders) => reminders.map(({ at }) => new Date(at).toISOString().slice(0, 16));

test('D3: reminders are at 09:00 on both sides of a clock change, and follow the zone', () => {
  const payments = [payment('a', { nextDue: '2027-03-13' }), payment('b', { nextDue: '2027-03-14' })];
  const firstTwo = (zone) => times(plan({ now: '2027-03-01T00:00Z', payments, zone })).slice(0, 2);

  expect(firstTwo('America/New_York')).toEqual(['2027-03-13T14:00', '2027-03-14T13:00']);
  expect(firstTwo('Asia/Tokyo')).toEqual(['2027-03-13T00:00', '2027-03-14T00:00']);
});

test('D5: of 100 reminders the soonest 60 are planned, and later ones as those pass', () => {
  const days = Array.from({ length: 100 }, (_, index) => shiftDay('2027-02-01', index));
  const payments = days.map((nextDue) => payment(nextDue, { frequency: 'yearly', nextDue })).reverse();
  const at = days.map((day) => `${day}T09:00`);

  expect(times(plan({ now: '2027-01-31T12:00Z', payments }))).toEqual(at.slice(0, 60));
  expect(times(plan({ now: '2027-02-10T09:00Z', payments }))).toEqual(at.slice(10, 70));
});

test('a payment that nobody marks paid still reminds of its coming dates, without its amount or note', () => {
  const payments = [payment('a', { nextDue: '2026-08-31', remindDaysBefore: 3 })];
  const reminders = plan({ now: '2027-02-01T00:00Z', payments });

  expect(times(reminders).slice(0, 2)).toEqual(['2027-02-25T09:00', '2027-03-28T09:00']);
  expect(reminders[0].title).toBe('Lender is due in 3 days');
  expect(reminders.map(({ body, title }) => title + body).join()).not.toMatch(/432|7731/);
});

test('an expiry reminds 30 days ahead, 7 days ahead and on the day', () => {
  const items = [item('identity', 'Passport')];

  expect(times(plan({ items, now: '2027-01-01T00:00Z' }))).toEqual([
    '2027-05-01T09:00',
    '2027-05-24T09:00',
    '2027-05-31T09:00',
  ]);
  expect(plan({ items, now: '2027-05-31T09:01Z' })).toEqual([]);
});

test('the lock screen names neither a medicine nor a secret date', () => {
  const items = [item('identity', 'Passport'), item('medication', 'Sertraline'), item('card', 'Visa', true)];

  expect(plan({ items, now: '2027-05-31T00:00Z' }).map(({ title }) => title)).toEqual([
    'Passport',
    'A medical date is coming up',
  ]);
});

test('a zone that the system names and Intl does not know is an error', () => {
  const input = { items: [item('identity', 'Passport')], now: '2027-03-01T00:00Z', zone: 'Etc/Unknown' };

  expect(() => plan(input)).toThrow('Unknown time zone');
  expect(() => plan({ ...input, payments: [payment('a', { nextDue: '2027-03-13' })] })).toThrow('Unknown time zone');
});
