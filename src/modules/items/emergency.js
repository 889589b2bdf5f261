import { openValue } from './fields.js';
import { byUrgency } from './shutoffs.js';
import { HEALTH, NO, YES } from './templates/index.js';
import { sortItems } from './titles.js';
import { fold } from '../search/fold.js';

// The order in which a hospital desk asks.
const CARD_ORDER = ['medical', 'allergy', 'medication', 'healthInsurance', 'insurance'];

// The name runs to the last apostrophe, so "Ann’s mother’s pills" are not Ann’s.
const PROFILE_OF = /^(.+)['’]s? (?:medical|health|profile)\b/i;
const THING_OF = /^(.+)['’]s? \S/i;

const place = ({ data }) => CARD_ORDER.indexOf(data.template);

const isCover = ({ data }) =>
  data.template === 'healthInsurance' || (data.template === 'insurance' && openValue(data, 'kind') === HEALTH);

const isMedical = (item) => isCover(item) || ['medical', 'allergy', 'medication'].includes(item.data.template);

const spaced = (text) =>
  ` ${fold(text)
    .split(/[\s,;.&/()、]+/)
    .join(' ')} `;

const nameKey = (name = '') => name.trim().normalize('NFC').toLowerCase();

const profileName = ({ template, title }) => (template === 'medical' ? PROFILE_OF.exec(title)?.[1] : undefined);

// A plan is left out, because "Ann’s work plan" may cover the whole family.
const nameInTitle = (item) => {
  const { template, title } = item.data;
  if (template === 'medical') return profileName(item.data) ?? title;

  return isCover(item) ? undefined : THING_OF.exec(title)?.[1];
};

// A medical item joins a card only by name: a guess could put one person's allergy on another's card.
const peopleOf = (items) => {
  const cards = new Map();
  const cardFor = (key, name) => cards.get(key) ?? cards.set(key, { items: [], key, name }).get(key);

  const subjects = new Set(items.map(({ data }) => nameKey(data.about?.trim() || profileName(data))));

  for (const item of items) {
    const { about, template, title } = item.data;
    const titled = nameInTitle(item)?.trim();
    const name = about?.trim() || (subjects.has(nameKey(titled)) && titled);

    if (name) cardFor(nameKey(name), name).items.push(item);
    else if (template === 'medical') cardFor(`${fold(title)} ${item.id}`, title).items.push(item);
    else if (!isCover(item)) cardFor('', '').items.push(item);
  }

  const names = [...cards.values()].filter(({ name }) => name).map((card) => ({ card, words: spaced(card.name) }));

  // Comparing every policy with every name would grow with the square of the vault.
  const byFirstWord = new Map();
  for (const each of names) {
    const [, first] = each.words.split(' ');
    (byFirstWord.get(first) ?? byFirstWord.set(first, []).get(first)).push(each);
  }

  const unnamed = [];

  for (const cover of items.filter(isCover)) {
    const covered = spaced(openValue(cover.data, 'covered'));
    const named = [...new Set(covered.split(' '))]
      .flatMap((word) => byFirstWord.get(word) ?? [])
      .filter(({ words }) => covered.includes(words))
      .map(({ card }) => card);
    const own = cover.data.about?.trim() && cards.get(nameKey(cover.data.about));

    named.filter((card) => card !== own).forEach((card) => card.items.push(cover));
    if (!named.length && !cover.data.about?.trim()) unnamed.push(cover);
  }

  // The one plan that names nobody is the family's, and shows for everyone who has none of their own.
  const uninsured = unnamed.length === 1 ? names.filter(({ card }) => !card.items.some(isCover)) : [];
  uninsured.forEach(({ card }) => card.items.push(...unnamed));
  if (unnamed.length && !uninsured.length) cardFor('', '').items.push(...unnamed);

  return [...cards.values()].sort((a, b) => !a.name - !b.name || Number(a.key > b.key) - Number(a.key < b.key));
};

// `items` are the live items that this member sees. The card with an empty name holds what names nobody.
const emergencyOf = (items, categories) => {
  const readable = items.filter(({ locked }) => !locked);
  const those = (test) => sortItems(readable.filter(test));
  const emergency = categories.find(({ kind }) => kind === 'emergency_medical')?.id;

  const isEmergencyContact = ({ category, data }) => {
    if (data.template !== 'contact') return false;

    const answer = openValue(data, 'emergency');

    return answer === YES || (answer !== NO && category === emergency);
  };

  return {
    contacts: those(isEmergencyContact),
    people: peopleOf(those(isMedical).sort((a, b) => place(a) - place(b))),
    plans: those(({ data }) => data.template === 'plan'),
    shutoffs: those(({ data }) => data.template === 'shutoff').sort(byUrgency),
  };
};

export { emergencyOf };
