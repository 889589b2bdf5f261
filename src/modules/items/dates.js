import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { isCalendarDate } from './fields.js';

const NEAR_DAYS = 60;

// A secret date would show on Home and on the lock screen, so it reminds of nothing.
const expiries = (items, last = '9999') => {
  const found = [];

  for (const record of items) {
    for (const { key, kind, label, secret, value } of record.data?.fields ?? []) {
      if (kind === 'expiry' && !secret && value <= last && isCalendarDate(value)) {
        found.push({ date: value, key, label, record });
      }
    }
  }

  return found.sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0));
};

const daysUntil = (date, now) => differenceInCalendarDays(parseISO(date), now);

const nearExpiries = (items, now) => expiries(items, formatISO(addDays(now, NEAR_DAYS), { representation: 'date' }));

export { daysUntil, expiries, NEAR_DAYS, nearExpiries };
