import { templateFields, templateOf } from './templates/index.js';

const blank = ({ key, kind, label, secret }, value = '') => ({ key, kind, label, secret, value });

const freeKey = (isTaken) => {
  let number = 1;
  while (isTaken(`own${number}`)) number += 1;

  return `own${number}`;
};

// Keys name the rows of a form and pair the fields of two versions, so each is used once.
const completeFields = (fields) => {
  const given = new Set(fields.map(({ key }) => key));
  const used = new Set();

  return fields.map(({ key, kind = 'text', label = '', secret = false, value = '', ...others }) => {
    const own = key && !used.has(key) ? key : freeKey((free) => given.has(free) || used.has(free));
    used.add(own);

    return { ...others, key: own, kind, label, secret, value };
  });
};

const withDefaults = ({ about = '', fields = [], notes = '', template = 'note', title = '', type, ...others }) => ({
  ...others,
  about,
  fields: completeFields(fields),
  notes,
  template,
  title,
  type: type ?? templateOf(template).type,
});

// What is stored for a form, or for the parts that an importer found. Text is never trimmed or normalised.
const itemData = (form) => {
  const data = withDefaults(form);

  return { ...data, fields: data.fields.filter(({ value }) => value !== '') };
};

const lacking = (form, fields) => fields.filter(({ key }) => !form.fields.some((field) => field.key === key));

const withFields = (form, fields) => ({ ...form, fields: completeFields([...form.fields, ...fields]) });

const newForm = ({ template, title, values = {} }) =>
  withDefaults({
    fields: templateOf(template).fields.map((field) => blank(field, values[field.key])),
    template,
    title,
  });

// The main fields that were left empty come back, each before the field that follows it in the template.
const formOf = (data) => {
  const form = withDefaults(data);
  const order = templateFields(form.template).map(({ key }) => key);
  const fields = [...form.fields];

  for (const field of lacking(form, templateOf(form.template).fields)) {
    const later = fields.findIndex(({ key }) => order.indexOf(key) > order.indexOf(field.key));
    fields.splice(later < 0 ? fields.length : later, 0, blank(field));
  }

  return { ...form, fields };
};

const moreFields = (form) => lacking(form, templateFields(form.template)).map((field) => blank(field));

const optionsOf = (template, key) => templateFields(template).find((field) => field.key === key)?.options;

const changeField = (form, key, change) => ({
  ...form,
  fields: form.fields.map((field) => (field.key === key ? { ...field, ...change } : field)),
});

const removeField = (form, key) => ({ ...form, fields: form.fields.filter((field) => field.key !== key) });

const moved = (list, from, step) => {
  const rest = list.filter((_, index) => index !== from);
  const to = Math.max(0, from + step);

  return [...rest.slice(0, to), list[from], ...rest.slice(to)];
};

const moveField = (form, key, step) => ({
  ...form,
  fields: moved(
    form.fields,
    form.fields.findIndex((field) => field.key === key),
    step,
  ),
});

export { changeField, formOf, itemData, moreFields, moved, moveField, newForm, optionsOf, removeField, withFields };
