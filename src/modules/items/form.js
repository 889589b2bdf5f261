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

const formOf = (data) => {
  const form = withDefaults(data);

  return withFields(
    form,
    lacking(form, templateOf(form.template).fields).map((field) => blank(field)),
  );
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
