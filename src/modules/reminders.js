import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { formatDay, shiftDay, toDay } from './days.js';
import { expiries, titleOf } from './items/index.js';
import { advance } from './payments.js';
import { TEXT } from './strings/index.js';

// iOS keeps 64 pending notifications.
const MAX_REMINDERS = 60;
const REMIND_AT = '09:00';
const EXPIRY_NOTICE_DAYS = [30, 7, 0];

// A series is its next reminder and, if it repeats, a way to the one after. The text shows on the lock screen, so it
// holds a name and a date and nothing else. A medical item's name is left out too.
const paymentSeries = (id, data) => ({
  day: shiftDay(data.nextDue, -data.remindDaysBefore),
  describe: () => ({
    id: `${id}/${data.nextDue}`,
    title: TEXT.plans.paymentReminder(data.payee, data.remindDaysBefore),
    body: formatDay(data.nextDue),
  }),
  next: () => paymentSeries(id, { ...data, ...advance(data) }),
});

const expirySeries = (expiry, [notice, ...later]) => ({
  day: shiftDay(expiry.day, -notice),
  describe: () => ({
    id: `${expiry.record.id}/${expiry.key}/${notice}`,
    title: expiry.record.data.type === 'medical' ? TEXT.plans.medicalReminder : titleOf(expiry.record),
    body: TEXT.plans.expiryReminder(expiry.label, formatDay(expiry.day)),
  }),
  next: () => (later.length ? expirySeries(expiry, later) : undefined),
});

const skipTo = (day, start) => {
  let series = start;
  while (series && series.day < day) series = series.next();

  return series;
};

// The soonest reminders after `now`, each at 09:00 in `zone`. A payment's later dates are included, paid or not.
const planReminders = ({ items, now, payments, zone }) => {
  // Two days back is in the past in every zone.
  const past = shiftDay(toDay(now), -2);
  const waiting = new Set(
    [
      ...payments.map(({ data, id }) => paymentSeries(id, data)),
      ...expiries(items)
        .filter(({ day }) => day >= past)
        .map((expiry) => expirySeries(expiry, EXPIRY_NOTICE_DAYS)),
    ]
      .map((series) => skipTo(past, series))
      .filter(Boolean),
  );
  const reminders = [];

  while (waiting.size && reminders.length < MAX_REMINDERS) {
    const soonest = [...waiting].reduce((best, series) => (series.day < best.day ? series : best));
    const at = fromZonedTime(`${soonest.day}T${REMIND_AT}`, zone).getTime();
    // No time in a zone that Intl does not know is ever after `now`, and a payment's dates never run out.
    if (Number.isNaN(at)) throw new RangeError('Unknown time zone');
    if (at > now) reminders.push({ ...soonest.describe(), at });

    const next = soonest.next();
    waiting.delete(soonest);
    if (next) waiting.add(next);
  }

  return reminders;
};

export { planReminders };
