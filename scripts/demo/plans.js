import { inDays } from './items.js';
import { addRecords } from '../../test/seed.js';

const payment = (category, payee, amount, kind, days) => ({
  kind: 'payment',
  category,
  data: {
    payee,
    amount,
    currency: 'USD',
    kind,
    frequency: 'monthly',
    nextDue: inDays(days),
    remindDaysBefore: 3,
    note: '',
  },
});

const entry = (parent, type, title, startsAt, location, confirmation) => ({
  kind: 'entry',
  parent,
  data: { type, title, startsAt, endsAt: null, location, confirmation },
});

const addPlans = async (vault) => {
  const checklist = (category, title, texts, trip = null) => ({
    kind: 'checklist',
    category,
    data: { title, trip, entries: texts.map((text) => ({ id: vault.newId(), text })) },
  });

  const [trip] = await addRecords(vault, [
    {
      kind: 'trip',
      category: 'travel_accounts',
      data: { title: 'A week at the lake', startDate: inDays(30), endDate: inDays(37) },
    },
  ]);

  await addRecords(vault, [
    entry(trip, 'flight', 'Flight out', `${inDays(30)}T09:15`, 'Terminal 2', 'QX7R2M'),
    entry(trip, 'lodging', 'The cabin', `${inDays(30)}T16:00`, '4 Shore Road', '88213'),
    entry(trip, 'flight', 'Flight home', `${inDays(37)}T17:40`, 'Main terminal', 'QX7R2M'),
    checklist('travel_accounts', 'Packing', ['Passports', 'Both injectors', 'Inhaler', 'Swimsuits', 'Chargers'], trip),
    checklist('procedures', 'Leaving the house for a week', [
      'Close the water',
      'Empty the fridge',
      'Take Biscuit to Grandma',
      'Set the alarm',
    ]),
    payment('mortgage', 'Mortgage', '1840.00', 'mortgage', 12),
    payment('home_utilities', 'Electricity', '126.40', 'utility', 2),
    payment('financial_legal', 'Home insurance', '94.00', 'insurance', 20),
  ]);
};

export { addPlans };
