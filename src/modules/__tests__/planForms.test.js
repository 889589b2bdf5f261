import { progressOf, resetChanges } from '../checklists.js';
import { checkForm, checklistSchema, entrySchema, paymentSchema, tripSchema } from '../planForms.js';
import { groupByDay, isOutside } from '../trips.js';

const faults = (schema, values) => Object.keys(checkForm(schema, values).errors ?? {}).sort();

describe('checklists', () => {
  const list = (...texts) => ({ title: 'Leaving', entries: texts.map((text, index) => ({ id: `e${index}`, text })) });

  test('hold 1 to 200 entries of 1 to 200 characters', () => {
    expect(faults(checklistSchema, list(...Array(200).fill('🧳'.repeat(200))))).toEqual([]);
    expect(faults(checklistSchema, list(...Array(201).fill('a')))).toEqual(['entries']);
    expect(faults(checklistSchema, list(' '))).toEqual(['entries']);
    expect(faults(checklistSchema, list('', 'a'.repeat(201)))).toEqual(['entries.1.text']);
  });

  test('lose their blank rows and keep fields from a newer app', () => {
    expect(checkForm(checklistSchema, { ...list('', 'Keys'), colour: 'red' }).data).toEqual({
      colour: 'red',
      entries: [{ id: 'e1', text: 'Keys' }],
      title: 'Leaving',
    });
  });

  test('neither count nor reset the tick of a removed entry', () => {
    const [data, ticked] = [list('Keys', 'Cat'), new Set(['e1', 'removed'])];

    expect(progressOf(data, ticked)).toEqual({ done: 1, total: 2 });
    expect(resetChanges({ data, id: 'c' }, ticked)).toEqual([{ type: 'tick', parent: 'c', entry: 'e1', done: false }]);
  });
});

describe('trips', () => {
  const trip = { title: 'Lisbon', startDate: '2027-06-05', endDate: '2027-06-08' };
  const entry = (startsAt, endsAt, type = 'car') => ({
    confirmation: '',
    endsAt,
    location: '',
    startsAt,
    title: 'A',
    type,
  });

  test('end on or after the day that they start', () => {
    expect(faults(tripSchema, { ...trip, endDate: '2027-06-05' })).toEqual([]);
    expect(faults(tripSchema, { ...trip, endDate: '2027-06-04' })).toEqual(['endDate']);
  });

  test.each([
    [entry('2027-06-04T00:00', '2027-06-09T23:59'), []],
    [entry('2027-06-03T23:59', ''), ['startsAt']],
    [entry('2027-06-12T10:00', null), ['startsAt']],
    [entry('2027-06-08T10:00', '2027-06-10T00:00'), ['endsAt']],
    [entry('2027-06-06T10:00', '2027-06-06T09:00'), ['endsAt']],
    [entry('2027-06-06T17:00', '2027-06-06T10:00', 'flight'), []],
    [entry('', ''), ['startsAt']],
  ])('check the times of %j', (values, fields) => expect(faults(entrySchema(trip), values)).toEqual(fields));

  test('group entries by day, and flag those that new dates leave outside', () => {
    const [late, early, next] = ['05T18:00', '05T07:00', '08T09:00'].map((at) => ({ data: entry(`2027-06-${at}`) }));
    const locked = { locked: true };

    expect(groupByDay([locked, next, late, early])).toEqual([
      { day: '2027-06-05', data: [early, late] },
      { day: '2027-06-08', data: [next] },
      { day: undefined, data: [locked] },
    ]);
    expect([early, next].map(({ data }) => isOutside(data, { ...trip, endDate: '2027-06-06' }))).toEqual([false, true]);
  });
});

describe('payments', () => {
  const payment = {
    amount: '1432.10',
    currency: 'USD',
    dueDay: 31,
    frequency: 'monthly',
    kind: 'mortgage',
    nextDue: '2027-02-28',
    note: '',
    payee: 'Lender',
    remindDaysBefore: 3,
  };

  test('keep their original day through an edit, until the date is changed', () => {
    const edit = (values) => checkForm(paymentSchema(payment), { ...payment, ...values }).data;

    expect(edit({ amount: '1432,1', currency: 'usd', remindDaysBefore: '3' })).toEqual(payment);
    expect(edit({ nextDue: '2027-04-30' }).dueDay).toBeNull();
  });

  test('name every fault at once', () => {
    const bad = { ...payment, amount: '', nextDue: '', payee: ' ', remindDaysBefore: '15' };

    expect(faults(paymentSchema(), bad)).toEqual(['amount', 'nextDue', 'payee', 'remindDaysBefore']);
    expect(faults(paymentSchema(), { ...payment, currency: '$' })).toEqual(['currency']);
  });
});
