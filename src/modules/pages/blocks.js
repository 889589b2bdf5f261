import { formatAmount } from '../amounts.js';
import { byDate, formatDay, formatDayTime } from '../days.js';
import { displayValue, kindOf, linesOf, titleOf, wifiCode } from '../items/index.js';
import { TEXT } from '../strings/index.js';
import { formatTripDays } from '../trips.js';

const { plans, transfer, vault } = TEXT;
const WIFI_CODE = 'wifiCode';

const filled = (rows) => rows.filter(({ value }) => value);

// A remembered tick names its field by key and label, so it never passes to another secret that takes the key.
const secretMark = ({ key, label }) => `${key}:${label}`;

const fieldRow = (field) => ({
  exact: field.secret || Boolean(kindOf(field).generates),
  label: field.label,
  secret: field.secret,
  value: displayValue(field),
  ...(kindOf(field).lines && { lines: linesOf(field), numbered: field.kind === 'steps' }),
});

const isPicture = ({ data, kind }) => kind === 'attachment' && data?.mime.startsWith('image/');

// What an item prints only when it is ticked. The QR code holds the password, and a photo may show anything.
const extrasOf = ({ data }, children) => [
  ...data.fields
    .filter(({ secret }) => secret)
    .map((field) => ({ label: transfer.handOver.secret(field.label), mark: secretMark(field) })),
  ...(wifiCode(data) ? [{ label: transfer.handOver.wifiCode, mark: WIFI_CODE }] : []),
  ...children.filter(isPicture).map(({ data, id }) => ({ label: transfer.handOver.pickPhoto(data.name), mark: id })),
];

const itemBlock = ({ data }, children, shows) => ({
  caption: data.about,
  pictures: children.filter((child) => isPicture(child) && shows(child.id)).map(({ data, id }) => ({ ...data, id })),
  rows: filled([
    ...data.fields.filter((field) => !field.secret || shows(secretMark(field))).map(fieldRow),
    { label: vault.notes, value: data.notes },
  ]),
  wifi: shows(WIFI_CODE) ? wifiCode(data) : undefined,
});

const checklistBlock = ({ data }, ticks) => ({
  entries: data.entries.map(({ id, text }) => ({
    done: ticks.some((tick) => tick.data.entry === id && tick.data.done),
    text,
  })),
});

const tripBlock = ({ data }, entries) => ({
  caption: formatTripDays(data),
  rows: [...entries].sort(byDate('startsAt')).map(({ data: entry }) => ({
    label: formatDayTime(entry.startsAt),
    value: [
      `${plans.entryTypes[entry.type]}: ${entry.title}`,
      entry.location,
      entry.endsAt && `${plans.endsAt} ${formatDayTime(entry.endsAt)}`,
      entry.confirmation && plans.confirmationIs(entry.confirmation),
    ]
      .filter(Boolean)
      .join('\n'),
  })),
});

const paymentBlock = ({ data }) => ({
  caption: plans.kinds[data.kind],
  rows: filled([
    { label: plans.amount, value: formatAmount(data) },
    { label: plans.frequency, value: plans.frequencies[data.frequency] },
    { label: plans.nextDue, value: formatDay(data.nextDue) },
    { label: plans.lastPaid, value: data.lastPaidAt && formatDay(data.lastPaidAt) },
    { label: plans.note, value: data.note },
  ]),
});

const BLOCKS = { checklist: checklistBlock, item: itemBlock, payment: paymentBlock, trip: tripBlock };

// `shows(mark)` says whether one of the record's extras is printed.
const blockOf = (record, children, shows) => ({
  id: record.id,
  title: titleOf(record),
  ...BLOCKS[record.kind](record, children, shows),
});

export { blockOf, extrasOf, isPicture };
