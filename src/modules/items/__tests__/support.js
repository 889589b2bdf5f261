import { itemData, templateFields } from '../index.js';

let count = 0;

// A live item as the engine shows it. `values` fills the template's fields by key.
const item = (template, title, values = {}, { about, fields = [], notes, ...others } = {}) => {
  const filled = templateFields(template).map(({ key, kind, label, secret }) => ({
    key,
    kind,
    label,
    secret,
    value: values[key],
  }));

  return {
    data: itemData({ about, fields: [...filled, ...fields], notes, template, title }),
    id: `id${(count += 1)}`,
    kind: 'item',
    state: 'live',
    ...others,
  };
};

export { item };
