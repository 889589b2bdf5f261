const inDays = (days) => ['today', 'tomorrow'][days] ?? `in ${days} days`;

const errors = {
  amount: (decimals) => `Enter an amount above zero, like ${(1250).toFixed(decimals)}, with no thousands separator.`,
  currency: 'Enter a three-letter code, like USD or EUR.',
  day: 'Choose a date.',
  endDate: 'The trip can’t end before it starts.',
  endTime: 'This can’t end before it starts.',
  manyEntries: (max) => `A checklist holds up to ${max} entries.`,
  noEntries: 'Add at least one entry.',
  outsideTrip: (first, last) => `This is outside the trip. Choose a day from ${first} to ${last}.`,
  payee: 'Enter who gets paid.',
  remindDays: (max) => `Enter a number from 0 to ${max}.`,
  time: 'Choose a date and a time.',
  title: 'Enter a title.',
  tooLong: (max) => `Use ${max} characters or fewer.`,
};

const plans = {
  errors,
  expiryReminder: (label, day) => `${label}: ${day}`,
  paymentReminder: (payee, days) => `${payee} is due ${inDays(days)}`,
};

export { plans };
