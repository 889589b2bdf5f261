import { firstChoices, mergeItem, pairParts } from '../conflicts.js';
import { itemData } from '../items/index.js';

const item = (fields, others) => ({ data: itemData({ fields, title: 'Alarm', ...others }), kind: 'item' });

const merged = (original, copy, choose = {}) => {
  const pairs = pairParts(original, copy);
  const chosen = Object.entries(choose).map(([label, side]) => [pairs.find((pair) => pair.label === label).id, side]);

  return mergeItem(original, copy, { ...firstChoices(pairs), ...Object.fromEntries(chosen) });
};

test('two fields that were added under one key both survive a merge, with keys of their own', () => {
  const data = merged(item([{ label: 'Garage', value: '0042' }]), item([{ label: 'Shed', value: ' 77 ' }]));

  expect(data.fields.map(({ label, value }) => [label, value])).toEqual([
    ['Garage', '0042'],
    ['Shed', ' 77 '],
  ]);
  expect(new Set(data.fields.map(({ key }) => key)).size).toBe(2);
});

test('a disagreement has no default, and what one version keeps secret stays secret', () => {
  const original = item([{ key: 'code', label: 'Code', value: '1111' }]);
  const copy = item([{ key: 'code', label: 'Code', secret: true, value: '2222' }]);
  const [title, code] = pairParts(original, copy);

  expect(Object.keys(firstChoices([title, code]))).toEqual(['title']);
  expect([code.original.secret, code.copy.secret]).toEqual([true, true]);
  expect(merged(original, copy, { Code: 'original' }).fields).toMatchObject([{ secret: true, value: '1111' }]);
});

test('a merge can drop what one version has, and keeps what a newer app wrote', () => {
  const original = item([], { notes: 'Old note', tags: ['a'] });
  const copy = item([{ hint: 'new', label: 'Code', value: '1' }], { colour: 'red', title: 'House alarm' });

  expect(merged(original, copy, { Notes: 'copy', Title: 'copy' })).toMatchObject({
    colour: 'red',
    fields: [{ hint: 'new', value: '1' }],
    notes: '',
    tags: ['a'],
    title: 'House alarm',
  });
});
