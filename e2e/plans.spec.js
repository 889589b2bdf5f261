import { addRecords, expect, setOffline, synced, test } from './support/index.js';
import { tickChange } from '../src/modules/checklists.js';
import { shiftDay, today } from '../src/modules/days.js';
import { markPaid } from '../src/modules/payments.js';
import { checklist, notes, payment } from '../test/plans.js';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name }).click();

const fill = async (page, values) => {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
};

const choose = async (page, label, option) => {
  await button(page, new RegExp(`^${label}`)).click();
  await button(page, option).click();
};

const liveRecords = (vault, kind) =>
  vault.getRecords().filter((record) => record.kind === kind && record.state === 'live');

test('acceptance 7, acceptance 8: a payment keeps its day, is paid once, and is announced on Home', async ({
  openPhone,
  seed,
}) => {
  const admin = await seed();
  await addRecords(admin.vault, [
    payment({ amount: '64.20', kind: 'utility', nextDue: shiftDay(today(), 1), payee: 'City water' }),
    payment({ amount: '810.00', kind: 'insurance', nextDue: shiftDay(today(), 40), payee: 'Car insurance' }),
    payment({ amount: '9.99', kind: 'subscription', nextDue: '2099-12-01', payee: 'Music' }),
  ]);
  const page = await openPhone(admin);

  await expect(text(page, 'A payment is due')).toBeVisible();
  await expect(text(page, 'City water: Due tomorrow')).toBeVisible();
  await button(page, 'See payments').click();

  await button(page, 'New payment').click();
  await fill(page, { Amount: '1,432.10', Payee: 'Home loan', 'Next due': '2099-01-31' });
  await choose(page, 'Kind', 'Mortgage');
  await button(page, 'Save').click();
  await expect(page.getByText('no thousands separator')).toBeVisible();
  await fill(page, { Amount: '1432,1' });
  await button(page, 'Save').click();
  await expect(button(page, /Home loan.*\$1,432\.10/)).toBeVisible();

  await openTab(page, 'Home');
  await expect(button(page, /City water|Car insurance|Home loan|Music/)).toHaveText([
    /City water/,
    /Car insurance/,
    /Home loan/,
  ]);
  await button(page, /Home loan/).click();
  const loan = () => liveRecords(admin.vault, 'payment').filter(({ data }) => data.payee === 'Home loan');
  await expect.poll(() => loan().length).toBe(1);

  await setOffline(page);
  await admin.vault.apply([markPaid(loan()[0])]);
  await synced(admin.vault);
  await button(page, 'Mark paid').click();
  await expect(text(page, 'Feb 28, 2099')).toBeVisible();
  await setOffline(page, false);

  // The edit is sent after the second "Mark paid", so once it arrives both have been counted.
  await button(page, 'Edit').click();
  await fill(page, { Note: 'From the joint account' });
  await button(page, 'Save').click();
  await expect
    .poll(() => loan().map(({ data }) => data))
    .toMatchObject([{ nextDue: '2099-02-28', note: 'From the joint account' }]);

  await button(page, 'Mark paid').click();
  await button(page, 'Mark it too').click();
  await expect(text(page, 'Mar 31, 2099')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, 'Feb 28, 2099')).toBeVisible();

  await button(page, 'Delete').click();
  await expect(button(page, /Music/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Home loan/)).toBeVisible();
});

test('acceptance 9, D4: a flight outside the trip is refused, and times stay as typed in another zone', async ({
  openPhone,
  seed,
}) => {
  const admin = await seed();
  const page = await openPhone(admin, { timezoneId: 'Asia/Tokyo' });

  await openTab(page, 'Trips');
  await button(page, 'New trip').first().click();
  await fill(page, { Title: 'Lisbon', 'Start date': '2027-06-05', 'End date': '2027-06-04' });
  await button(page, 'Save').click();
  await expect(text(page, 'The trip can’t end before it starts.')).toBeVisible();
  await fill(page, { 'End date': '2027-06-08' });
  await button(page, 'Save').click();
  await button(page, /Lisbon/).click();

  await button(page, 'Add to itinerary').click();
  await fill(page, {
    Title: 'Flight home',
    Starts: '2027-06-12T00:30',
    Location: 'Terminal 1',
    'Confirmation number': '00X7QK',
  });
  await button(page, 'Save').click();
  await expect(text(page, 'This is outside the trip. Choose a day from Jun 4, 2027 to Jun 9, 2027.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Nothing planned yet')).toBeVisible();

  await button(page, 'Add to itinerary').click();
  await fill(page, {
    Title: 'Flight home',
    Starts: '2027-06-09T00:30',
    Location: 'Terminal 1',
    'Confirmation number': '00X7QK',
  });
  await button(page, 'Save').click();
  await button(page, 'Add to itinerary').click();
  await choose(page, 'Type', 'Lodging');
  await fill(page, { Title: 'Flat by the river', Starts: '2027-06-05T15:00', Ends: '2027-06-07T11:00' });
  await button(page, 'Save').click();

  await button(page, 'Add a packing list').click();
  await fill(page, { 'Entry 1': 'Passports' });
  await page.keyboard.press('Enter');
  await expect(field(page, 'Entry 2')).toBeFocused();
  await page.keyboard.type('Sun cream');
  await button(page, 'Save').click();
  await expect(button(page, /Packing for Lisbon.*0\/2/)).toBeVisible();

  await button(page, 'Edit').click();
  await fill(page, { 'End date': '2027-06-07' });
  await choose(page, 'Category', 'Family Procedures');
  await button(page, 'Save').click();
  await expect(text(page, '1 entry is outside the trip’s dates')).toBeVisible();

  const abroad = await openPhone(admin, { timezoneId: 'America/Los_Angeles' });
  await openTab(abroad, 'Trips');
  await button(abroad, /Lisbon.*Jun 5, 2027 – Jun 7, 2027/).click();
  await expect(abroad.getByRole('heading', { name: /June/ })).toHaveText(['Saturday, June 5', 'Wednesday, June 9']);
  await expect(button(abroad, /Flight home.*12:30\sAM.*00X7QK.*Outside the trip’s dates/)).toBeVisible();
});

test('acceptance 12: a teen ticks beside an adult without a conflict, and Reset all gives 0/10', async ({
  openPhone,
  seed,
}) => {
  const admin = await seed();
  const jobs = [
    'Water off',
    'Heating low',
    'Bins out',
    'Windows',
    'Back door',
    'Cat fed',
    'Plants',
    'Post',
    'Lights',
    'Alarm',
  ];
  const [id] = await addRecords(admin.vault, [checklist('Leaving the house', jobs)]);
  const page = await openPhone(await admin.addMember('Robin', 'teen'));

  await openTab(page, 'Checklists');
  await expect(button(page, /Leaving the house/)).toBeVisible();
  await expect(button(page, 'New checklist')).toHaveCount(0);
  await button(page, /Leaving the house/).click();
  await expect(text(page, '0/10')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);

  await setOffline(page);
  for (const name of jobs.slice(0, 3)) await page.getByRole('checkbox', { name }).click();
  await admin.vault.apply(['entry2', 'entry3', 'entry4'].map((entry) => tickChange(id, entry, true)));
  await synced(admin.vault);
  await setOffline(page, false);
  await expect(text(page, '5/10')).toBeVisible();

  await button(page, 'Reset all').click();
  await expect(text(page, '0/10')).toBeVisible();
  await expect.poll(() => liveRecords(admin.vault, 'tick').map(({ data }) => data.done)).toEqual(Array(5).fill(false));
  expect(liveRecords(admin.vault, 'checklist')).toHaveLength(1);
});

test('acceptance 10: the 101st item opens the Paywall and is added after a purchase; checklists are not counted', async ({
  openPhone,
  seed,
}) => {
  const admin = await seed({ items: notes(100) });
  const [id] = await addRecords(admin.vault, [checklist('Bedtime', ['Teeth', 'Story'])]);
  await admin.vault.apply([tickChange(id, 'entry0', true)]);
  const page = await openPhone(admin);

  await openTab(page, 'Checklists');
  await button(page, 'New checklist').click();
  await page.getByText('Copy “Bedtime”').click();
  await button(page, 'Save').click();
  await expect(button(page, /Bedtime/)).toHaveText([/Bedtime.*1\/2/, /Copy of Bedtime.*0\/2/]);

  await openTab(page, 'Home');
  await button(page, 'Add item').click();
  await expect(text(page, 'The Free plan holds 100 items.')).toBeVisible();
  await expect(text(page, 'This server is in test mode. No money is charged.')).toBeVisible();
  await button(page, 'Subscribe for $2.99 a month').click();

  await button(page, /^Note/).click();
  await fill(page, { Title: 'Gate code' });
  await button(page, 'Save').click();
  await expect.poll(() => admin.vault.getState().plan).toMatchObject({ name: 'premium', totals: { items: 101 } });
});
