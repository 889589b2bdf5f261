import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const sourceOf = (value) => {
  if (value instanceof Markup) return value.source;

  return Array.isArray(value) ? value.map(sourceOf).join('') : escapeHtml(value || '');
};

// Whatever is put into this template is text, unless this template made it.
const markup = (parts, ...values) => new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));

export { markup };
