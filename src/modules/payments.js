import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

import { daysBetween, shiftDay, toDay, today } from './days.js';

const MONTHS = { monthly: 1, quarterly: 3, yearly: 12 };
const FREQUENCIES = ['weekly', ...Object.keys(MONTHS)];
const PAYMENT_KINDS = ['mortgage', 'utility', 'insurance', 'subscription', 'other'];
const MAX_REMIND_DAYS = 14;

const onDay = (month, day) => toDay(setDate(month, Math.min(day, getDaysInMonth(month))));

// `dueDay` remembers the 31st through a shorter month. It counts only while the due date still agrees with it.
const dueDayOf = ({ dueDay, nextDue }) => {
  const due = parseISO(nextDue);

  return dueDay && onDay(due, dueDay) === nextDue ? dueDay : due.getDate();
};

// The payment's schedule, one period on.
const advance = ({ dueDay, frequency, nextDue }) => {
  if (frequency === 'weekly') return { dueDay: null, nextDue: shiftDay(nextDue, 7) };
  const day = dueDayOf({ dueDay, nextDue });

  return { dueDay: day, nextDue: onDay(addMonths(parseISO(nextDue), MONTHS[frequency]), day) };
};

// It names the due date that it pays, so it counts once however many people send it.
const markPaid = ({ data, id }, paidOn = today()) => ({
  type: 'patch',
  id,
  expect: { frequency: data.frequency, nextDue: data.nextDue },
  set: { ...advance(data), lastPaidAt: paidOn },
});

// `record` is the payment as it was when `markPaid` made `change`.
const undoPaid = (change, { data }) => ({
  ...change,
  expect: { frequency: data.frequency, nextDue: change.set.nextDue },
  set: { dueDay: data.dueDay ?? null, lastPaidAt: data.lastPaidAt ?? null, nextDue: data.nextDue },
});

// Tomorrow's payment is always due, even if its reminder is for the day itself.
const isDue = ({ nextDue, remindDaysBefore }, day) => daysBetween(day, nextDue) <= Math.max(remindDaysBefore, 1);

export { advance, FREQUENCIES, isDue, markPaid, MAX_REMIND_DAYS, PAYMENT_KINDS, undoPaid };
