import { openValue } from './fields.js';

// A burst pipe is the likeliest reason to look, and does the most damage by the minute.
const URGENCY = ['Water', 'Gas', 'Electricity'];

// Water is tried last, because a "Water heater breaker" stops no leak.
const IN_TITLE = [
  ['Electricity', /\b(electric|breaker|fuse|power)/i],
  ['Gas', /\b(gas|propane)\b/i],
  ['Water', /\b(water|stop ?(cock|tap))/i],
];

const WHOLE_HOUSE = /\b(mains?|stop ?(cock|tap))\b|^(water|gas) shut[ -]?off$/i;

// Only the title is required, so it may be all that says what a shutoff is for.
const utilityOf = (data) => openValue(data, 'utility') || IN_TITLE.find(([, words]) => words.test(data.title))?.[0];

const urgency = ({ data }) => {
  const index = URGENCY.indexOf(utilityOf(data));

  return index < 0 ? URGENCY.length : index;
};

const standing = ({ data, pinned }) => (pinned ? 0 : WHOLE_HOUSE.test(data.title) ? 1 : 2);

const byUrgency = (a, b) => urgency(a) - urgency(b) || standing(a) - standing(b);

export { byUrgency, utilityOf };
