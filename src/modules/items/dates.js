import { isDay, shiftDay } from '../days.js';

const NEAR_DAYS = 60;

// A secret date would show on Home and on the lock screen, so it reminds of nothing.
const expiries = (items, lastDay = '9999') => {
  const found = [];

  for (const record of items) {
    for (const { key, kind, label, secret, value } of record.data?.fields ?? []) {
      if (kind === 'expiry' && !secret && value <= lastDay && isDay(value)) {
        found.push({ day: value, key, label, record });
      }
    }
  }

  return found.sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
};

const nearExpiries = (items, today) => expiries(items, shiftDay(today, NEAR_DAYS));

export { expiries, nearExpiries };
