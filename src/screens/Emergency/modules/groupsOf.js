import { TEXT } from '../../../modules/strings';

// A person's items are rows of the list that join up into one card, so that a long card is virtualised too.
const group = (key, title, items, joined) => ({
  data: items.map((item, index) => ({
    closes: !joined || index === items.length - 1,
    id: item.id,
    item,
    opens: !joined || index === 0,
    person: joined && title,
  })),
  isPerson: Boolean(joined),
  key,
  title,
});

const groupsOf = ({ contacts, people, plans, shutoffs }) => {
  const words = TEXT.vault.emergency;

  return [
    group('shutoffs', words.shutoffs, shutoffs),
    group('contacts', words.contacts, contacts),
    group('plans', words.plans, plans),
    ...people.map(({ items, key, name }) => group(`person ${key}`, name || words.unnamed, items, true)),
  ].filter(({ data }) => data.length);
};

export { groupsOf };
