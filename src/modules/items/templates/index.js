import { health } from './health.js';
import { home } from './home.js';
import { money } from './money.js';
import { notes } from './notes.js';

const TEMPLATES = [...home, ...health, ...money, ...notes];

const BY_ID = new Map(TEMPLATES.map((template) => [template.id, template]));

// A template from a newer app shows as a note, with all its fields.
const templateOf = (id) => BY_ID.get(id) ?? BY_ID.get('note');

const templatesFor = (categoryKind) => {
  const rank = ({ categories }) => categories.indexOf(categoryKind);

  return TEMPLATES.filter((template) => rank(template) >= 0).sort((a, b) => rank(a) - rank(b));
};

const commonTemplates = () =>
  ['wifi', 'shutoff', 'contact', 'medical', 'login', 'code', 'insurance', 'note'].map(templateOf);

const templateFields = (id) => [...templateOf(id).fields, ...templateOf(id).more];

export { NO, YES } from './field.js';
export { SECURITY } from './home.js';
export { HEALTH } from './money.js';
export { commonTemplates, templateFields, templateOf, TEMPLATES, templatesFor };
