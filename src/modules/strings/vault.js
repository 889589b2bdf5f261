const number = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

const vault = {
  about: 'About',
  conflictCopy: (title) => `${title} (conflict copy)`,
  notes: 'Notes',

  invalid: {
    noLabel: 'Give this field a name.',
    noTitle: 'Give it a title, so that you can find it again.',
    tooLarge: (kilobytes) =>
      `An item holds up to ${kilobytes} KB of text. Split it in two, or attach the text as a PDF.`,
    tooLong: (max, length) => `Use up to ${number(max)} characters. This has ${number(length)}.`,
    tooManyFields: (max) => `An item holds up to ${max} fields. Split it in two.`,
  },

  search: {
    file: 'File',
    related: (template, term) => `${template}, related to “${term}”`,
  },
};

export { vault };
