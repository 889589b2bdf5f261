import * as z from 'zod/mini';

import { decimalsOf, isCurrency, parseAmount } from './amounts.js';
import { MAX_ENTRIES, MAX_ENTRY_CHARS } from './checklists.js';
import { formatDay, isDay, isDayTime } from './days.js';
import { FREQUENCIES, MAX_REMIND_DAYS, PAYMENT_KINDS } from './payments.js';
import { TEXT } from './strings/index.js';
import { allowedDays, ENTRY_TYPES, fitsTrip } from './trips.js';

const MAX_TITLE_CHARS = 200;
const MAX_NOTE_CHARS = 2000;

const { errors: ERROR } = TEXT.plans;

const rule = (passes, error, field) => z.refine(passes, { error, path: field && [field] });

// Counted by code point, so that an emoji is not two characters.
const text = (max) =>
  z.string().check(
    z.trim(),
    rule((value) => [...value].length <= max, ERROR.tooLong(max)),
  );
const title = (missing) => text(MAX_TITLE_CHARS).check(rule(Boolean, missing));
const day = z.string().check(rule(isDay, ERROR.day));

// Each schema keeps the fields that it does not know, so those from a newer app survive an edit.
const checklistSchema = z.looseObject({
  title: title(ERROR.title),
  entries: z.array(z.looseObject({ text: text(MAX_ENTRY_CHARS) })).check(
    z.overwrite((entries) => entries.filter((entry) => entry.text)),
    z.minLength(1, ERROR.noEntries),
    z.maxLength(MAX_ENTRIES, ERROR.manyEntries(MAX_ENTRIES)),
  ),
});

const tripSchema = z
  .looseObject({ title: title(ERROR.title), startDate: day, endDate: day })
  .check(rule(({ endDate, startDate }) => endDate >= startDate, ERROR.endDate, 'endDate'));

const entrySchema = (trip) => {
  const { first, last } = allowedDays(trip);
  const time = z.string().check(
    rule(isDayTime, ERROR.time),
    rule((value) => fitsTrip(value, trip), ERROR.outsideTrip(formatDay(first), formatDay(last))),
  );
  // Times are local to each place, so a flight west can land before it left.
  const inOrder = ({ endsAt, startsAt, type }) => !endsAt || endsAt >= startsAt || type === 'flight';

  return z
    .looseObject({
      type: z.enum(ENTRY_TYPES),
      title: title(ERROR.title),
      startsAt: time,
      endsAt: z.pipe(
        z.transform((value) => value || null),
        z.nullable(time),
      ),
      location: text(MAX_TITLE_CHARS),
      confirmation: text(MAX_TITLE_CHARS),
    })
    .check(rule(inOrder, ERROR.endTime, 'endsAt'));
};

const isNotice = (value) => /^\d+$/.test(value) && Number(value) <= MAX_REMIND_DAYS;

const paymentFields = z
  .looseObject({
    payee: title(ERROR.payee),
    amount: z.string(),
    currency: z.string().check(z.trim(), z.toUpperCase(), rule(isCurrency, ERROR.currency)),
    kind: z.enum(PAYMENT_KINDS),
    frequency: z.enum(FREQUENCIES),
    nextDue: day,
    remindDaysBefore: z.coerce.string().check(z.trim(), rule(isNotice, ERROR.remindDays(MAX_REMIND_DAYS))),
    note: text(MAX_NOTE_CHARS),
  })
  .check(
    rule(
      ({ amount, currency }) => !isCurrency(currency) || parseAmount(amount, currency),
      ({ input }) => ERROR.amount(decimalsOf(input.currency)),
      'amount',
    ),
  );

// `opened` is the payment before the edit. A new due date brings its own day of the month.
const paymentSchema = (opened) =>
  z.pipe(
    paymentFields,
    z.transform((data) => ({
      ...data,
      amount: parseAmount(data.amount, data.currency),
      remindDaysBefore: Number(data.remindDaysBefore),
      ...(opened && opened.nextDue !== data.nextDue && { dueDay: null }),
    })),
  );

// Gives `data` to save, or `errors`: the first message for each field, by its path.
const checkForm = (schema, values) => {
  const { data, error } = schema.safeParse(values);
  if (!error) return { data };

  return { errors: Object.fromEntries(error.issues.map(({ message, path }) => [path.join('.'), message]).reverse()) };
};

export { checkForm, checklistSchema, entrySchema, paymentSchema, tripSchema };
