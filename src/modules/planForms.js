import { z } from 'zod';

import { decimalsOf, isCurrency, parseAmount } from './amounts.js';
import { MAX_ENTRIES, MAX_ENTRY_CHARS } from './checklists.js';
import { formatDay, isDay, isDayTime } from './days.js';
import { FREQUENCIES, MAX_REMIND_DAYS, PAYMENT_KINDS } from './payments.js';
import { TEXT } from './strings/index.js';
import { allowedDays, ENTRY_TYPES, fitsTrip } from './trips.js';

const MAX_TITLE_CHARS = 200;
const MAX_NOTE_CHARS = 2000;

const { errors: ERROR } = TEXT.plans;

// Counts characters as people do, so that an emoji is one.
const text = (max) =>
  z
    .string()
    .trim()
    .refine((value) => [...value].length <= max, ERROR.tooLong(max));
const title = (missing) => text(MAX_TITLE_CHARS).min(1, missing);
const day = z.string().refine(isDay, ERROR.day);

// Each schema keeps the fields that it does not know, so those from a newer app survive an edit.
const checklistSchema = z.looseObject({
  title: title(ERROR.title),
  entries: z
    .array(z.looseObject({ text: text(MAX_ENTRY_CHARS) }))
    .transform((entries) => entries.filter((entry) => entry.text))
    .refine((entries) => entries.length > 0, ERROR.noEntries)
    .refine((entries) => entries.length <= MAX_ENTRIES, ERROR.manyEntries(MAX_ENTRIES)),
});

const tripSchema = z
  .looseObject({ title: title(ERROR.title), startDate: day, endDate: day })
  .refine(({ endDate, startDate }) => endDate >= startDate, { path: ['endDate'], error: ERROR.endDate });

const entrySchema = (trip) => {
  const { first, last } = allowedDays(trip);
  const time = z
    .string()
    .refine(isDayTime, ERROR.time)
    .refine((value) => fitsTrip(value, trip), ERROR.outsideTrip(formatDay(first), formatDay(last)));

  return (
    z
      .looseObject({
        type: z.enum(ENTRY_TYPES),
        title: title(ERROR.title),
        startsAt: time,
        endsAt: z.preprocess((value) => value || null, time.nullable()),
        location: text(MAX_TITLE_CHARS),
        confirmation: text(MAX_TITLE_CHARS),
      })
      // Times are local to each place, so a flight west can land before it left.
      .refine(({ endsAt, startsAt, type }) => !endsAt || endsAt >= startsAt || type === 'flight', {
        path: ['endsAt'],
        error: ERROR.endTime,
      })
  );
};

// `opened` is the payment before the edit. A new due date brings its own day of the month.
const paymentSchema = (opened) =>
  z
    .looseObject({
      payee: title(ERROR.payee),
      amount: z.string(),
      currency: z.string().trim().toUpperCase().refine(isCurrency, ERROR.currency),
      kind: z.enum(PAYMENT_KINDS),
      frequency: z.enum(FREQUENCIES),
      nextDue: day,
      remindDaysBefore: z.coerce
        .string()
        .trim()
        .refine((value) => /^\d+$/.test(value) && Number(value) <= MAX_REMIND_DAYS, ERROR.remindDays(MAX_REMIND_DAYS))
        .transform(Number),
      note: text(MAX_NOTE_CHARS),
    })
    .superRefine(
      ({ amount, currency }, context) => {
        if (parseAmount(amount, currency)) return;
        context.addIssue({ code: 'custom', path: ['amount'], message: ERROR.amount(decimalsOf(currency)) });
      },
      { when: ({ value }) => isCurrency(value.currency) },
    )
    .transform((data) => ({
      ...data,
      amount: parseAmount(data.amount, data.currency),
      ...(opened && opened.nextDue !== data.nextDue && { dueDay: null }),
    }));

// Gives `data` to save, or `errors`: the first message for each field, by its path.
const checkForm = (schema, values) => {
  const { data, error } = schema.safeParse(values);
  if (!error) return { data };

  return { errors: Object.fromEntries(error.issues.map(({ message, path }) => [path.join('.'), message]).reverse()) };
};

export { checkForm, checklistSchema, entrySchema, paymentSchema, tripSchema };
