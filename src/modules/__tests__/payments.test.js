import fc from 'fast-check';

import { formatAmount, parseAmount } from '../amounts.js';
import { advance, isDue, markPaid, undoPaid } from '../payments.js';

const dueDates = (frequency, nextDue, count) => {
  let data = { frequency, nextDue };

  return Array.from({ length: count }, () => {
    data = { ...data, ...advance(data) };

    return data.nextDue;
  });
};

describe('due dates', () => {
  test('D1: a monthly payment from 31 January falls on 28 February and returns to the 31st', () => {
    expect(dueDates('monthly', '2027-01-31', 4)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']);
  });

  test('D2: quarterly and yearly payments keep their original day', () => {
    expect(dueDates('quarterly', '2026-11-30', 2)).toEqual(['2027-02-28', '2027-05-30']);
    expect(dueDates('yearly', '2028-02-29', 4)).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
  });

  test('a weekly payment crosses the year', () => {
    expect(dueDates('weekly', '2026-12-24', 2)).toEqual(['2026-12-31', '2027-01-07']);
  });

  test('a remembered day that the due date no longer agrees with is ignored', () => {
    expect(advance({ dueDay: 31, frequency: 'monthly', nextDue: '2027-02-15' }).nextDue).toBe('2027-03-15');
  });

  test.each([
    ['2027-01-01', 0, true],
    ['2027-01-11', 0, true],
    ['2027-01-12', 0, false],
    ['2027-01-13', 3, true],
    ['2027-01-14', 3, false],
  ])('on 10 January, due %s with %i days of notice is due: %s', (nextDue, remindDaysBefore, due) => {
    expect(isDue({ nextDue, remindDaysBefore }, '2027-01-10')).toBe(due);
  });
});

test('marking paid names the date that it pays, and undoing it names the date that it set', () => {
  const record = { id: 'p', data: { frequency: 'monthly', lastPaidAt: '2026-12-30', nextDue: '2027-01-31' } };
  const paid = markPaid(record, '2027-01-29');

  expect(paid).toEqual({
    type: 'patch',
    id: 'p',
    expect: { frequency: 'monthly', nextDue: '2027-01-31' },
    set: { dueDay: 31, lastPaidAt: '2027-01-29', nextDue: '2027-02-28' },
  });
  expect(undoPaid(paid, record)).toEqual({
    type: 'patch',
    id: 'p',
    expect: { frequency: 'monthly', nextDue: '2027-02-28' },
    set: { dueDay: null, lastPaidAt: '2026-12-30', nextDue: '2027-01-31' },
  });
});

describe('amounts', () => {
  test.each([
    ['1250', 'USD', '1250.00'],
    ['19,9', 'EUR', '19.90'],
    ['.5', 'USD', '0.50'],
    [' 1 250.10 ', 'USD', '1250.10'],
    ['980', 'JPY', '980'],
    ['1.005', 'KWD', '1.005'],
  ])('%s %s is kept as %s', (text, currency, amount) => expect(parseAmount(text, currency)).toBe(amount));

  test.each(['', '0', '0.00', '-5', '1e3', '1,250', '1,250.00', '1.005', '$5', '123456789012'])(
    '"%s" is refused',
    (text) => expect(parseAmount(text, 'USD')).toBeUndefined(),
  );

  test('every amount that is accepted is shown digit for digit', () => {
    const showsEveryDigit = (units) => {
      const amount = parseAmount(`${units / 1000n}.${`${units % 1000n}`.padStart(3, '0')}`, 'KWD');

      expect(BigInt(formatAmount({ amount, currency: 'KWD' }).replace(/\D/g, ''))).toBe(units);
    };

    fc.assert(fc.property(fc.bigInt({ min: 1n, max: 10n ** 14n - 1n }), showsEveryDigit), { seed: 7 });
  });
});
