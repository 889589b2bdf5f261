import { dequal } from 'dequal';

import { fieldOf } from './fields.js';
import { TEXT } from '../strings/index.js';

// The names of what differs between two versions, and none of the values.
const changedLabels = (before, after) => {
  const parts = { about: TEXT.vault.about, notes: TEXT.vault.notes, title: TEXT.vault.form.title };

  return [
    ...after.fields.filter((field) => !dequal(field, fieldOf(before, field.key))).map(({ label }) => label),
    ...before.fields.filter(({ key }) => !fieldOf(after, key)).map(({ label }) => label),
    ...Object.keys(parts)
      .filter((part) => (before[part] ?? '') !== (after[part] ?? ''))
      .map((part) => parts[part]),
  ];
};

export { changedLabels };
