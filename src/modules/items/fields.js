import { formatDay, isDay } from '../days.js';

// Every value is text, whatever its kind. `exact` kinds are typed with no help from the keyboard.
const FIELD_KINDS = {
  text: {},
  long: { multiline: true },
  password: { exact: true, generates: 'password' },
  code: { exact: true, generates: 'pin' },
  pin: { exact: true, generates: 'pin', keyboard: 'number-pad' },
  phone: { exact: true, keyboard: 'phone-pad' },
  email: { exact: true, keyboard: 'email-address' },
  url: { exact: true, keyboard: 'url' },
  address: { multiline: true },
  date: { calendar: true },
  expiry: { calendar: true },
  number: { exact: true, keyboard: 'number-pad' },
  amount: { keyboard: 'numbers-and-punctuation' },
  list: { lines: true, multiline: true },
  steps: { lines: true, multiline: true },
  choice: {},
};

const kindOf = ({ kind }) => FIELD_KINDS[kind] ?? FIELD_KINDS.text;

const displayValue = (field) => (kindOf(field).calendar && isDay(field.value) ? formatDay(field.value) : field.value);

const linesOf = ({ value }) => value.split(/\r?\n/).filter((line) => line.trim());

const fieldOf = (data, key) => data.fields.find((field) => field.key === key);

// A secret never stands in a summary, a name or a grouping.
const openValue = (data, key) => {
  const field = fieldOf(data, key);

  return field && !field.secret ? field.value : '';
};

const mainSecret = (data) =>
  data?.fields.find(({ kind, secret }) => secret && kind === 'password') ?? data?.fields.find(({ secret }) => secret);

// Spaces that nobody can see, in a value that has to be typed exactly.
const edgeSpaces = (field) => {
  if (!field.secret && !kindOf(field).generates) return undefined;

  const leading = /^\s/.test(field.value);
  const trailing = /\s$/.test(field.value);

  return leading && trailing ? 'both' : leading ? 'leading' : trailing ? 'trailing' : undefined;
};

export { displayValue, edgeSpaces, FIELD_KINDS, fieldOf, kindOf, linesOf, mainSecret, openValue };
