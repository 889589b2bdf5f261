import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is 'YYYY-MM-DD' and a time 'YYYY-MM-DDTHH:mm'. Neither has a zone, so both stay as typed wherever the phone
// goes, and both sort as text.
const DAY = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TIME = /^T([01]\d|2[0-3]):[0-5]\d$/;

const dayOf = (dayTime) => dayTime.slice(0, 10);

const isDay = (text) => DAY.test(text) && isValid(parseISO(text));

const isDayTime = (text) => isDay(dayOf(text)) && TIME.test(text.slice(10));

const toDay = (date) => lightFormat(date, 'yyyy-MM-dd');

const toDayTime = (date) => lightFormat(date, "yyyy-MM-dd'T'HH:mm");

const today = () => toDay(new Date());

const shiftDay = (day, days) => toDay(addDays(parseISO(day), days));

const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));

// Read and shown as UTC, which has no gap in spring to move a time out of.
const formatter = (options) => {
  let format;

  return (text) => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });

    return format.format(parseISO(`${text}${text.includes('T') ? '' : 'T00:00'}Z`));
  };
};

const formatDay = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatWeekday = formatter({ day: 'numeric', month: 'long', weekday: 'long' });
const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
const formatDayTime = (dayTime) => `${formatDay(dayTime)}, ${formatTime(dayTime)}`;

// These two take milliseconds, and show them in the device's own zone.
const formatDayAt = (at) => formatDay(toDay(at));
const formatMoment = (at) => formatDayTime(toDayTime(at));

// Orders records by a day or time in their data. One that does not open has none, and goes last.
const byDate = (field) => (first, second) => {
  const [a, b] = [first, second].map(({ data }) => data?.[field] ?? '9');

  return Number(a > b) - Number(a < b);
};

export {
  byDate,
  dayOf,
  daysBetween,
  formatDay,
  formatDayAt,
  formatDayTime,
  formatMoment,
  formatTime,
  formatWeekday,
  isDay,
  isDayTime,
  shiftDay,
  toDay,
  today,
  toDayTime,
};
