import { itemData, newForm } from '../../items/index.js';
import { extrasOf } from '../blocks.js';
import { pageOf } from '../page.js';
import { binderSheet, handOverSheet, recoverySheet } from '../sheets.js';

const day = '2027-01-06';
const household = { categories: [{ id: 'home', kind: 'home_utilities' }], name: 'Maple' };

const record = (id, data, kind = 'item') => ({ category: 'home', data, id, kind, state: 'live' });
const item = (template, title, values, more) =>
  record(title, itemData({ ...newForm({ template, title, values }), ...more }));
const print = (records, picks, more) =>
  pageOf(handOverSheet({ day, household, picks, records, title: 'Sheet', ...more }));

const wifi = item('wifi', 'Wi-Fi', { network: 'MapleNet', password: 'first-secret' });
wifi.data.fields.push({ key: 'own1', kind: 'code', label: 'Admin', secret: true, value: 'second-secret' });
const [password, admin, code] = extrasOf(wifi, []).map(({ mark }) => mark);

test('secrets and the Wi-Fi code are left out unless each is ticked', () => {
  const shown = (marks) =>
    ['MapleNet', 'first-secret', 'second-secret', '<svg'].filter((text) =>
      print([wifi], { 'Wi-Fi': marks }).includes(text),
    );

  expect(shown([])).toEqual(['MapleNet']);
  expect(shown([password])).toEqual(['MapleNet', 'first-secret']);
  expect(shown([admin])).toEqual(['MapleNet', 'second-secret']);
  expect(shown([code])).toEqual(['MapleNet', '<svg']);
  expect(print([wifi], {})).not.toContain('MapleNet');
});

test('a remembered tick does not pass to another secret', () => {
  const fields = [{ key: 'own1', kind: 'code', label: 'Safe', secret: true, value: 'third-secret' }];

  expect(print([record('Wi-Fi', { ...wifi.data, fields })], { 'Wi-Fi': [admin] })).not.toContain('third-secret');
});

test('V3: text is printed as typed, wherever it stands on any page', () => {
  const typed = '<b>x&amp;y"\'</title>';
  const fields = ['text', 'steps', 'list'].map((kind) => ({ kind, label: typed, value: typed }));
  const records = [
    record('a', itemData({ about: typed, fields, notes: typed, title: typed })),
    record('b', { entries: [{ id: '1', text: typed }], title: typed }, 'checklist'),
    { ...record('c', { mime: 'application/pdf', name: typed }, 'attachment'), parent: 'a' },
  ];
  const own = { categories: [{ id: 'home', kind: 'custom', name: typed }], name: typed };
  const pages = [
    [print(records, { a: [], b: [] }, { household: own, intro: typed, title: typed }), 16],
    [pageOf(binderSheet({ day, household: own, paths: new Map([['c', `files/${typed}`]]), records })), 14],
    [pageOf(recoverySheet({ account: { email: typed, name: typed, server: typed }, day, words: ['a'] })), 3],
  ];

  for (const [page, times] of pages) {
    expect(page).not.toContain('<b>');
    expect(page.split('&lt;b&gt;x&amp;amp;y&quot;&#39;&lt;/title&gt;')).toHaveLength(times + 1);
  }
});

test('a hand-over sheet opens with what a sitter needs, and prints each record once', () => {
  const records = [wifi, item('code', 'Alarm', {}), item('allergy', 'Peanuts', {}), item('babysitter', 'Evening', {})];
  const page = print(records, { Alarm: [], Evening: [], Peanuts: [], 'Wi-Fi': [] });

  expect([...page.matchAll(/<h3>(.*?)</g)].map(([, text]) => text)).toEqual(['Evening', 'Peanuts', 'Wi-Fi', 'Alarm']);
});

test('the emergency sheet is grouped as the Emergency view is', () => {
  const records = [item('allergy', 'Peanuts', {}, { about: 'Ada' }), item('shutoff', 'Water', {})];
  const page = print(records, { Peanuts: [], Water: [] }, { emergency: true });

  expect([...page.matchAll(/<h[23]>(.*?)</g)].map(([, text]) => text)).toEqual([
    'Shutoffs',
    'Water',
    'Medical: Ada',
    'Peanuts',
  ]);
});
