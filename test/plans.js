// Records for `addRecords`.
const payment = (data) => ({
  kind: 'payment',
  category: 'mortgage',
  data: {
    payee: 'Home loan',
    amount: '1432.10',
    currency: 'USD',
    kind: 'mortgage',
    frequency: 'monthly',
    remindDaysBefore: 3,
    lastPaidAt: null,
    note: '',
    ...data,
  },
});

const checklist = (title, texts) => ({
  kind: 'checklist',
  category: 'procedures',
  data: { title, trip: null, entries: texts.map((text, index) => ({ id: `entry${index}`, text })) },
});

const notes = (count) => Array.from({ length: count }, (_, index) => ({ title: `Note ${index + 1}` }));

export { checklist, notes, payment };
