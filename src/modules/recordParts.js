import { formatAmount } from './amounts.js';
import { formatDayTime } from './days.js';
import { TEXT } from './strings/index.js';

const { plans, sync, vault } = TEXT;

const part = (key, label, value, kind = 'text') => ({ id: key, key, kind, label, value: value || '' });

const moment = (dayTime) => dayTime && formatDayTime(dayTime);

const PARTS = {
  attachment: ({ name }) => [part('name', sync.parts.file, name)],

  checklist: ({ entries = [], title }) => [
    part('title', plans.title, title),
    part('entries', sync.parts.entries, entries.map(({ text }) => text).join('\n'), 'list'),
  ],

  entry: (data) => [
    part('title', plans.title, data.title),
    part('type', plans.type, plans.entryTypes[data.type]),
    part('startsAt', plans.startsAt, moment(data.startsAt)),
    part('endsAt', plans.endsAt, moment(data.endsAt)),
    part('location', plans.location, data.location),
    part('confirmation', plans.confirmation, data.confirmation),
  ],

  // Two people can each add a field and get the same key for it, so the label is part of what names one.
  item: ({ about, fields = [], notes, title }) => [
    part('title', plans.title, title),
    part('about', vault.about, about),
    ...fields.map((field) => ({ ...field, field, id: JSON.stringify([field.key, field.label]) })),
    part('notes', vault.notes, notes, 'long'),
  ],

  name: ({ name }) => [part('name', sync.kinds.name, name)],

  payment: (data) => [
    part('payee', plans.payee, data.payee),
    part('amount', plans.amount, data.amount && formatAmount(data)),
    part('kind', plans.kind, plans.kinds[data.kind]),
    part('frequency', plans.frequency, plans.frequencies[data.frequency]),
    part('nextDue', plans.nextDue, data.nextDue, 'date'),
    part('reminder', plans.reminder, data.remindDaysBefore >= 0 && plans.reminderIs(data.remindDaysBefore)),
    part('note', plans.note, data.note, 'long'),
  ],

  trip: ({ endDate, startDate, title }) => [
    part('title', plans.title, title),
    part('startDate', plans.startDate, startDate, 'date'),
    part('endDate', plans.endDate, endDate, 'date'),
  ],
};

// What a person wrote in a record of any kind, as fields that can be shown and compared.
const partsOf = ({ data, kind }) => (PARTS[kind]?.(data) ?? []).filter(({ value }) => value);

export { partsOf };
