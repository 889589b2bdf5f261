import { byDate, dayOf, formatDay, shiftDay } from './days.js';

const ENTRY_TYPES = ['flight', 'lodging', 'car', 'activity', 'other'];

// An itinerary may run a day over at each end, for a night flight.
const allowedDays = ({ endDate, startDate }) => ({ first: shiftDay(startDate, -1), last: shiftDay(endDate, 1) });

const fitsTrip = (dayTime, trip) => {
  const { first, last } = allowedDays(trip);

  return dayOf(dayTime) >= first && dayOf(dayTime) <= last;
};

const isOutside = ({ endsAt, startsAt }, trip) => [startsAt, endsAt].some((time) => time && !fitsTrip(time, trip));

// Entries that do not open have no day, and come last.
const groupByDay = (entries) => {
  const days = new Map();
  for (const entry of [...entries].sort(byDate('startsAt'))) {
    const day = entry.data && dayOf(entry.data.startsAt);
    if (!days.has(day)) days.set(day, []);
    days.get(day).push(entry);
  }

  return [...days].map(([day, data]) => ({ day, data }));
};

const formatTripDays = ({ endDate, startDate }) => [...new Set([startDate, endDate])].map(formatDay).join(' – ');

export { allowedDays, ENTRY_TYPES, fitsTrip, formatTripDays, groupByDay, isOutside };
