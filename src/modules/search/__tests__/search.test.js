import fc from 'fast-check';

import { item } from '../../items/__tests__/support.js';
import { titleOf } from '../../items/index.js';
import { highlighted, reasonFor, searchForgiving, searchItems } from '../index.js';

const policy = item('insurance', 'House cover', { insurer: 'Northgate Mutual', number: 'zebra77', phone: '555-0142' });
const RECORDS = [
  item('wifi', 'Upstairs', { network: 'Maple5G', password: 'correcthorse' }),
  item('note', 'Wi-Fi at the cabin'),
  item('shutoff', 'Main valve', { utility: 'Water', where: 'Cellar' }),
  item('shutoff', 'Gas valve'),
  item('note', 'Garden', {}, { about: 'Gran', notes: 'Open the valve before you water the Straße bed' }),
  item('note', 'Old valve', {}, { state: 'trashed' }),
  { id: 'locked', kind: 'item', locked: true, state: 'live' },
  { data: { title: 'valve list' }, id: 'list', kind: 'checklist', state: 'live' },
  policy,
  { data: { name: 'Schedule.pdf' }, id: 'file', kind: 'attachment', parent: policy.id, state: 'live' },
];

const find = (query, records = RECORDS) => searchItems(records, query).items.map(titleOf);
const forgive = async (query) => (await searchForgiving(RECORDS, query)).items.map(titleOf);
const reason = (query) => {
  const { items, terms } = searchItems(RECORDS, query);

  return reasonFor(RECORDS, items[0], terms);
};

test.each([
  ['wifi', ['Wi-Fi at the cabin', 'Upstairs'], undefined],
  ['wi fi', ['Wi-Fi at the cabin', 'Upstairs'], undefined],
  ['stopcock', ['Main valve'], 'Cellar · related to “stopcock”'],
  ['pipes leaking', ['Main valve'], 'Cellar · related to “pipes”'],
  ['smell', ['Gas valve'], 'Shutoff · related to “smell”'],
  ['valve', ['Gas valve', 'Main valve', 'Garden'], undefined],
  ['cellar valve', ['Main valve'], 'Where it is: Cellar'],
  ['5550142', ['House cover'], 'Claims phone: 555-0142'],
  ['policy number', ['House cover'], 'Policy number'],
  ['schedule', ['House cover'], 'File: Schedule.pdf'],
  ['gran', ['Garden'], 'About: Gran'],
  ['strasse', ['Garden'], 'Notes: …ve before you water the Straße bed'],
])('%s finds %j and says why', (query, found, why) => {
  expect(find(query)).toEqual(found);
  expect(reason(query)).toBe(why);
});

test('"burst pipe" finds the shutoffs that may stop water, and no other', () => {
  const records = ['Breaker box', 'Water heater breaker', 'Cellar lever', 'Water'].map((title) =>
    item('shutoff', title),
  );

  expect(find('burst pipe', records)).toEqual(['Cellar lever', 'Water']);
});

test('"doctor" finds a pediatrician, and no other contact', () => {
  const records = [item('contact', 'Pediatrician'), item('contact', 'Plumber')];

  expect(find('doctor', records)).toEqual(['Pediatrician']);
});

test('V4: case and accents are ignored, in composed and decomposed form', () => {
  for (const form of ['NFC', 'NFD']) {
    const title = 'Überlauf café'.normalize(form);
    const records = [item('note', title)];

    for (const query of ['uber', 'ÜBER', 'ÜBER'.normalize('NFD'), 'cafe', 'café'])
      expect(find(query, records)).toEqual([title]);
    expect(highlighted(title, ['cafe']).at(-1)).toEqual({ matches: true, text: 'café'.normalize(form) });
  }
});

test('V5: text without spaces is found by any part', () => {
  const records = [item('note', '水道の元栓'), item('note', 'ガスの元栓'), item('note', '수도 밸브')];

  expect(['水', '元栓', 'ｶﾞｽ', '밸'].map((query) => find(query, records).length)).toEqual([1, 2, 1, 1]);
});

test('a typo is forgiven, in an unfinished word too, but not in a number', async () => {
  expect(await forgive('celar')).toEqual(['Main valve']);
  expect(await forgive('gas vlave')).toEqual(['Gas valve']);
  expect(await forgive('nortgat')).toEqual(['House cover']);
  expect(await forgive('stopcok')).toEqual(['Main valve']);
  expect(await forgive('5550143')).toEqual([]);
  expect(await forgive('qqqqq')).toEqual([]);
});

test('a secret is never matched, exactly or nearly, nor shown', async () => {
  for (const query of ['correcthorse', 'correcthors', 'corecthorse', 'zebra77'])
    expect(await forgive(query)).toEqual([]);
  expect(reason('password')).toBe('Password');
});

test('a value that becomes secret stops matching', () => {
  const open = item('note', 'Shed', {}, { fields: [{ label: 'Code', value: 'heron' }] });
  const hidden = { ...open, data: { ...open.data, fields: [{ ...open.data.fields[0], secret: true }] } };

  expect([open, hidden].map((record) => find('heron', [record]))).toEqual([['Shed'], []]);
});

test('of 5,000 matches the best 100 come back, pinned first and then by title', () => {
  const titles = Array.from({ length: 5000 }, (_, index) => `Box ${String((index * 7919) % 5000).padStart(4, '0')}`);
  const records = titles.map((title) => item('note', title, {}, { pinned: title === 'Box 4000' }));

  expect(searchItems(records, 'box').total).toBe(5000);
  expect(find('box', records)).toEqual(['Box 4000', ...[...titles].sort().slice(0, 99)]);
});

test('what was typed before never changes what a query finds', () => {
  const keystroke = fc.constantFrom(...'valewi -5', 'valve', 'Backspace');

  fc.assert(
    fc.property(fc.array(keystroke, { maxLength: 12 }), (keystrokes) => {
      let query = '';
      for (const key of keystrokes) {
        query = key === 'Backspace' ? query.slice(0, -1) : query + key;
        expect(searchItems(RECORDS, query)).toEqual(searchItems([...RECORDS], query));
      }
    }),
    { numRuns: 200, seed: 4 },
  );
});

test('any title is found by itself, and highlighting loses none of it', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1, unit: 'grapheme' }), (text) => {
      const title = `a${text}`;
      const { terms, total } = searchItems([item('note', title)], title);

      expect(total).toBe(1);
      expect(
        highlighted(title, terms)
          .map((part) => part.text)
          .join(''),
      ).toBe(title);
    }),
    { numRuns: 300, seed: 3 },
  );
});
