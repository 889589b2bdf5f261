import { checklist, payment } from '../../../test/plans.js';
import { addRecords } from '../../support/index.js';
import { inDays } from '../household.js';

const addPlans = async (vault) => {
  const data = { endDate: inDays(37), startDate: inDays(30), title: 'A week at the lake with all of the cousins' };
  const [trip] = await addRecords(vault, [{ category: 'travel_accounts', data, kind: 'trip' }]);
  const flight = { confirmation: 'QX7R2M', endsAt: null, location: 'Terminal 2', title: 'Flight out', type: 'flight' };

  await addRecords(vault, [
    { data: { ...flight, startsAt: `${inDays(30)}T09:15` }, kind: 'entry', parent: trip },
    checklist('Leaving the house for a week or longer', ['Close the water at the lever in the basement', 'Alarm']),
    payment({ amount: '11840.00', nextDue: inDays(12), payee: 'Riverside Mutual Building Society' }),
    payment({ amount: '64.20', kind: 'utility', nextDue: inDays(-2), payee: 'City water' }),
  ]);
};

const plans = async ({ open, seed }) => {
  const admin = await seed();
  const { page, tap, visit } = await open(admin);
  const openTab = (name) => page.getByRole('tab', { name }).click();

  for (const name of ['Checklists', 'Trips', 'Payments']) {
    await openTab(name);
    await visit(`${name.toLowerCase()}-empty`, /^New /);
  }

  await addPlans(admin.vault);
  await visit('payments', 'City water');
  await tap(/^Riverside/);
  await visit('payment', 'Mark paid');
  await tap('Edit');
  await visit('editPayment', 'Payee');
  await tap('Back', 'Back');

  await openTab('Trips');
  await visit('trips', 'A week');
  await tap(/^A week/);
  await visit('trip', 'Flight out');
  await tap(/^Flight out/);
  await visit('editItinerary', 'Location');
  await tap('Back', 'Edit');
  await visit('editTrip', 'Start date');
  await tap('Back', 'Back');

  await openTab('Checklists');
  await visit('checklists', 'Leaving');
  await tap(/^Leaving/);
  await page.getByRole('checkbox', { name: 'Alarm' }).click();
  await visit('checklist', '1/2');
  await tap('Edit');
  await visit('editChecklist', 'Title');
  await tap('Back', 'Back');

  await openTab('Home');
  await visit('home-due', 'City water');
  await tap('Settings', /^Subscription/);
  await visit('paywall', 'Subscribe');
};

export { plans };
