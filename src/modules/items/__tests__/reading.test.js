import { randomBytes } from 'node:crypto';

import { item } from './support.js';
import {
  audienceChange,
  audienceOf,
  changedLabels,
  edgeSpaces,
  emergencyOf,
  expiries,
  generate,
  glyphOf,
  linkOf,
  nearExpiries,
  sortItems,
  summaryOf,
  titleOf,
  wifiCode,
} from '../index.js';

const titles = (items) => items.map(titleOf);

test('every kind of record has a title', () => {
  expect(
    titles([
      { data: { title: 'Trip' } },
      { conflictOf: 'x', data: { payee: 'Bank' } },
      { data: { name: 'a.pdf' } },
      { locked: true },
    ]),
  ).toEqual(['Trip', 'Bank (conflict copy)', 'a.pdf', 'Locked – ask an admin to re-share']);
});

test('items sort pinned first, then by title as a person would', () => {
  const items = [
    { locked: true },
    ...['box 10', 'Zinc', 'Éclair', 'Box 2'].map((title) => item('note', title)),
    item('note', 'Yak', {}, { pinned: true }),
  ];

  expect(titles(sortItems(items)).slice(0, 5)).toEqual(['Yak', 'Box 2', 'box 10', 'Éclair', 'Zinc']);
});

test('a summary holds no secret', () => {
  expect(summaryOf(item('code', 'Alarm', { code: '0042' }, { about: 'Cabin' }))).toBe('Cabin · Security code');
  expect(summaryOf(item('shutoff', 'Water', { utility: 'Water', where: 'Cellar\nleft' }))).toBe('Cellar');
});

test('V2: spaces at the edges of a code are pointed out', () => {
  const spaces = (value) => edgeSpaces({ kind: 'code', value });

  expect([' pass ', ' a', 'a\u00a0', 'a b', '0042'].map(spaces)).toEqual([
    'both',
    'leading',
    'trailing',
    undefined,
    undefined,
  ]);
});

test.each([
  [{ network: 'Maple', password: '0042' }, 'WIFI:T:WPA;S:Maple;P:0042;;'],
  [{ network: 'a;b:c,"d\\', password: ' ;\\ ' }, String.raw`WIFI:T:WPA;S:a\;b\:c\,\"d\\;P: \;\\ ;;`],
  [{ hidden: 'Yes', network: 'Café', password: 'x', security: 'WEP' }, 'WIFI:T:WEP;S:Café;P:x;H:true;;'],
  [{ network: 'Guest', password: 'old', security: 'No password' }, 'WIFI:T:nopass;S:Guest;;'],
  [{ network: 'Maple' }, undefined],
  [{ password: 'x' }, undefined],
  [{ network: 'Maple', password: 'x'.repeat(5000) }, undefined],
])('Wi-Fi code %#', (values, code) => {
  expect(wifiCode(item('wifi', 'Wi-Fi', values).data)).toBe(code);
});

test.each([
  ['phone', '(555) 010-0123', 'tel:5550100123'],
  ['phone', '+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['phone', '+1 555 010 0123 ext. 12', 'tel:+15550100123,12'],
  ['phone', '24/7: 555-0100 or 555-0199', 'tel:5550100'],
  ['phone', '555-0100 / 555-0199', 'tel:5550100'],
  ['phone', '555-0100 (24 hours)', 'tel:5550100'],
  ['phone', '555-0100 - 24 hours', 'tel:5550100'],
  ['phone', '555-0100/555-0199', 'tel:5550100'],
  ['phone', '030/123456', 'tel:030123456'],
  ['phone', '1-800-PLUMBER', 'tel:18007586237'],
  ['phone', '０３-１２３４-５６７８', 'tel:0312345678'],
  ['phone', '555 - 0100 (ext 4)', 'tel:5550100,4'],
  ['phone', '01 99 00 12 34', 'tel:0199001234'],
  ['phone', '911', 'tel:911'],
  ['phone', '911 (24/7)', 'tel:911'],
  ['phone', 'ask next door', undefined],
  ['email', 'Pat <pat+home@example.org>', 'mailto:pat%2Bhome@example.org'],
  ['email', 'a@example.org?bcc=b@example.org', 'mailto:a@example.org'],
  ['email', 'none', undefined],
  ['url', ' example.org/a?b=c ', 'https://example.org/a?b=c'],
  ['url', 'HTTP://example.org', 'http://example.org'],
  ['url', '192.168.1.1:8080', 'http://192.168.1.1:8080'],
  ['url', 'javascript:alert(1)', undefined],
  ['url', 'javascript://example.org/%0aalert(1)', undefined],
  ['url', 'file:///etc/hosts', undefined],
  ['url', 'intent://example.org#Intent;end', undefined],
  ['url', 'the bank’s app', undefined],
  ['address', '1 Elm St #2\nA & B', 'geo:0,0?q=1%20Elm%20St%20%232%2C%20A%20%26%20B'],
  ['text', 'https://example.org', undefined],
  ['constructor', 'javascript:alert(1)', undefined],
])('%s %j opens %s', (kind, value, link) => {
  expect(linkOf({ kind, value }, 'android')).toBe(link);
});

test('dates that matter are near or past, soonest first, and never secret', () => {
  const hidden = { kind: 'expiry', label: 'Hidden', secret: true, value: '2027-01-02' };
  const items = [
    item('identity', 'Passport', { expires: '2027-03-02', issued: '2017-03-02' }, { fields: [hidden] }),
    item('vehicle', 'Car', { inspection: '2027-03-03', registration: '2026-12-01' }),
    item('card', 'Card', { expires: '04/27' }),
    { locked: true },
  ];

  expect(nearExpiries(items, '2027-01-01').map(({ day }) => day)).toEqual(['2026-12-01', '2027-03-02']);
  expect(expiries(items)).toHaveLength(3);
});

test('Emergency gathers shutoffs, contacts, the plan, and one card for each person', () => {
  const { contacts, people, plans, shutoffs } = emergencyOf(
    [
      item('shutoff', 'Water'),
      item('plan', 'Fire'),
      item('contact', 'Plumber', { emergency: 'Yes' }),
      item('contact', 'Hairdresser'),
      item('contact', 'Gran', {}, { category: 'e' }),
      item('contact', 'Dentist', { emergency: 'No' }, { category: 'e' }),
      item('medication', 'Aspirin', {}, { about: 'ann ' }),
      item('medical', 'Profile', {}, { about: 'Ann' }),
      item('allergy', 'Nuts', {}, { about: 'Anna' }),
      item('allergy', 'Latex'),
      item('insurance', 'Cover', { covered: 'Anna, Tom', kind: 'Health' }),
      item('insurance', 'House', { covered: 'Ann', kind: 'Home' }),
      { locked: true },
    ],
    [{ id: 'e', kind: 'emergency_medical' }],
  );

  expect([shutoffs, plans, contacts].map(titles)).toEqual([['Water'], ['Fire'], ['Gran', 'Plumber']]);
  expect(people.map(({ items, name }) => [name, ...titles(items)])).toEqual([
    ['Ann', 'Profile', 'Aspirin'],
    ['Anna', 'Nuts', 'Cover'],
    ['', 'Latex'],
  ]);
});

test('the water shutoff comes first, and a profile titled with just a name is on that person’s card', () => {
  const { people, shutoffs } = emergencyOf(
    [
      item('shutoff', 'Boiler oil'),
      item('shutoff', 'Breaker panel', { utility: 'Electricity' }),
      item('shutoff', 'Gas meter', { utility: 'Gas' }),
      item('shutoff', 'Stopcock', { utility: 'Water' }),
      item('medical', 'Chris '),
      item('medical', 'Chris’s mother'),
      item('allergy', 'Penicillin', {}, { about: 'chris' }),
    ],
    [],
  );

  expect(titles(shutoffs)).toEqual(['Stopcock', 'Gas meter', 'Breaker panel', 'Boiler oil']);
  expect(people.map(({ items, name }) => [name, items.length])).toEqual([
    ['Chris', 2],
    ['Chris’s mother', 1],
  ]);
});

test('a shutoff with no utility chosen is placed by its title, and the main one leads unless another is pinned', () => {
  const order = (...items) => titles(emergencyOf(items, []).shutoffs);
  const main = item('shutoff', 'Main water valve');
  const breaker = item('shutoff', 'A water heater breaker');
  const tap = (others) => item('shutoff', 'Garden tap', { utility: 'Water' }, others);

  expect(order(breaker, item('shutoff', 'Gas meter'), tap(), main)).toEqual([
    'Main water valve',
    'Garden tap',
    'Gas meter',
    'A water heater breaker',
  ]);
  expect(order(main, tap({ pinned: true }))).toEqual(['Garden tap', 'Main water valve']);
  expect([main, breaker].map(glyphOf)).toEqual(['water', 'flash']);
});

test('a title that says whose it is puts an item on that person’s card, and on nobody else’s', () => {
  const { people } = emergencyOf(
    [
      item('medical', 'Sofia’s medical profile'),
      item('medication', 'Inhaler', {}, { about: 'Sofia' }),
      item('medical', "James' health"),
      item('allergy', 'James’s peanut allergy'),
      item('medication', 'Sofia’s old tablets', {}, { about: 'James' }),
      item('medication', 'Sofia’s mother’s pills'),
      item('medication', 'Children’s ibuprofen'),
      item('healthInsurance', 'James’s work plan'),
    ],
    [],
  );

  expect(people.map(({ items, name }) => [name, ...titles(items)])).toEqual([
    ['James', "James' health", 'James’s peanut allergy', 'Sofia’s old tablets', 'James’s work plan'],
    ['Sofia', 'Sofia’s medical profile', 'Inhaler', 'James’s work plan'],
    ['', 'Children’s ibuprofen', 'Sofia’s mother’s pills'],
  ]);
});

test('the one health plan that names nobody shows for everyone who has none of their own', () => {
  const cards = (...items) => emergencyOf(items, []).people.map((card) => [card.name, ...titles(card.items)]);
  const ann = item('allergy', 'Nuts', {}, { about: 'Ann' });
  const gran = item('healthInsurance', 'Senior', {}, { about: 'Gran' });
  const family = item('healthInsurance', 'Family', { covered: 'All of us' });

  expect(cards(ann, gran, family)).toEqual([
    ['Ann', 'Nuts', 'Family'],
    ['Gran', 'Senior'],
  ]);
  expect(cards(ann, family, item('healthInsurance', 'Other'))).toEqual([
    ['Ann', 'Nuts'],
    ['', 'Family', 'Other'],
  ]);
});

test('who sees an item is told by name, or by role while nobody else has joined', () => {
  const household = { names: { a: 'Alex', b: 'Bo', c: 'Cy' } };
  const category = (...readers) => ({ access: { adult: 'edit', teen: 'none' }, readers });

  expect(audienceOf(household, 'a', category('a', 'b', 'c'))).toBe('You, Bo and Cy can see this.');
  expect(audienceOf(household, 'a', category('a'))).toBe(
    'Only you can see this. Adults who join your household will see it too.',
  );
  expect(audienceChange(household, category('a', 'b'), category('a', 'c'))).toBe(
    'Cy will now see it. Bo will no longer see it.',
  );
});

test('a change is named by its labels alone', () => {
  const before = item('wifi', 'Home', { network: 'Maple', password: 'a', router: 'Hall' });
  const after = item('wifi', 'Home', { network: 'Maple', password: 'b' }, { notes: 'New' });

  expect(changedLabels(before.data, after.data)).toEqual(['Password', 'Where the router is', 'Notes']);
});

describe('the generator', () => {
  test('a password has every class of character and no look-alikes', () => {
    for (let run = 0; run < 200; run += 1) {
      expect(generate('password', { randomBytes, size: 8 })).toMatch(
        /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*\W)[^0O1lI]{8}$/,
      );
    }
  });

  test('every digit is equally likely, and a leading zero stays', () => {
    let next = 65530;
    const counting = () => [(next %= 65536) >> 8, next++ & 255];
    const pin = generate('pin', { randomBytes: counting, size: 65530 * 2 });

    expect(pin.slice(0, 4)).toBe('0123');
    expect([...'0123456789'].map((digit) => pin.split(digit).length - 1)).toEqual(Array(10).fill(13106));
  });

  test('a passphrase is made of the words that it is handed', () => {
    expect(generate('passphrase', { randomBytes, size: 4, words: ['oak', 'elm'] })).toMatch(
      /^((oak|elm)-){3}(oak|elm)$/,
    );
  });
});
