import fc from 'fast-check';

import { DEFAULT_CATEGORIES } from '../../../../protocol/roster.js';
import { createStandIn } from '../../../../server/testing/standIn.js';
import { addDevice, categoryId, createAdmin, syncAll } from '../../../vault/testing/index.js';
import {
  changeField,
  FIELD_KINDS,
  formOf,
  ITEM_LIMITS,
  itemData,
  itemProblems,
  moreFields,
  moveField,
  newForm,
  removeField,
  suggestionsFor,
  templateFields,
  templateOf,
  TEMPLATES,
  withFields,
} from '../index.js';

const labels = ({ fields }) => fields.map(({ label }) => label);

describe('the catalogue', () => {
  test('covers the eight item types, with known kinds, unique keys and icons that exist', () => {
    const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json');

    expect([...new Set(TEMPLATES.map(({ type }) => type))].sort()).toEqual([
      'account',
      'code',
      'contact',
      'credential',
      'document',
      'location',
      'medical',
      'note',
    ]);
    for (const { glyph, id } of TEMPLATES) {
      const fields = templateFields(id);

      expect(Object.keys(glyphs)).toContain(glyph);
      expect(new Set(fields.map(({ key }) => key)).size).toBe(fields.length);
      expect(fields.filter(({ kind }) => !FIELD_KINDS[kind])).toEqual([]);
    }
  });

  test.each(DEFAULT_CATEGORIES)('%s suggests items whose values fit their templates', (kind) => {
    expect(suggestionsFor(kind).length).toBeGreaterThan(2);
    for (const suggestion of suggestionsFor(kind)) {
      const { fields, template } = itemData(newForm(suggestion));

      expect(templateOf(template).id).toBe(suggestion.template);
      expect(Object.fromEntries(fields.map(({ key, value }) => [key, value]))).toEqual(suggestion.values);
    }
  });
});

describe('the form', () => {
  test('fields are added, renamed, reordered and removed, and empty ones are not stored', () => {
    let form = newForm({ template: 'wifi', title: 'Home', values: { network: 'Maple', password: 'x' } });
    form = withFields(form, [{ label: 'Guest', secret: true, value: 'y' }, { label: 'Blank' }]);
    form = moveField(changeField(form, 'network', { label: 'SSID' }), 'own1', -1);

    expect(labels(itemData(form))).toEqual(['SSID', 'Guest', 'Password']);
    expect(labels(itemData(removeField(form, 'password')))).toEqual(['SSID', 'Guest']);
    expect(labels(moveField(form, 'network', -1))).toEqual(labels(form));
    expect(moreFields(withFields(form, moreFields(form)))).toEqual([]);
  });

  test('a main field that was left empty comes back in its place', () => {
    const saved = itemData(newForm({ template: 'login', values: { password: 'x', site: 'example.org' } }));

    expect(labels(formOf(saved))).toEqual(['Site', 'Username', 'Password']);
  });

  test('repeated and missing keys become unique', () => {
    const fields = ['a', 'a', undefined, 'own1'].map((key) => ({ key, label: 'Field', value: 'x' }));

    expect(itemData({ fields }).fields.map(({ key }) => key)).toEqual(['a', 'own2', 'own3', 'own1']);
  });

  test('what a newer app wrote survives an edit', () => {
    const field = { colour: 'red', key: 'k', kind: 'totp', label: 'Code', secret: true, value: 'x' };
    const data = { about: '', fields: [field], notes: '', tags: ['a'], template: 'boat', title: 'T', type: 'vessel' };

    expect(itemData(formOf(data))).toEqual(data);
  });

  test('no value is refused for its format', () => {
    const fields = Object.keys(FIELD_KINDS).map((kind) => ({ kind, label: kind, value: 'ask Gran (after 6) №7' }));

    expect(itemProblems(itemData({ fields, title: 'x' }))).toEqual({});
  });

  test('each limit is told at its place', () => {
    const long = (name) => 'x'.repeat(ITEM_LIMITS[name] + 1);
    const many = (length, value) => Array.from({ length }, () => ({ label: 'Field', value }));
    const problems = (parts) => itemProblems(itemData({ title: 'x', ...parts }));

    expect(problems({ title: ' \n' })).toEqual({ title: expect.stringContaining('Give it a title') });
    expect(problems({ title: long('title') })).toEqual({ title: 'Use up to 200 characters. This has 201.' });
    expect(problems({ title: long('title').slice(1) })).toEqual({});
    expect(Object.keys(problems({ about: long('about'), notes: long('notes') }))).toEqual(['about', 'notes']);
    expect(problems({ fields: [{ key: 'k', label: 'L', value: long('value') }] })).toEqual({
      'field:k': 'Use up to 20,000 characters. This has 20,001.',
    });
    expect(problems({ fields: [{ key: 'k', label: '', value: 'x' }] })).toEqual({
      'field:k': 'Give this field a name.',
    });
    expect(problems({ fields: many(101, 'x') })).toEqual({ item: expect.stringContaining('100 fields') });
    expect(problems({ fields: many(3, '水'.repeat(ITEM_LIMITS.value)) })).toEqual({
      item: expect.stringContaining('128 KB'),
    });
  });
});

test('any text comes back from the form, the envelope, the server and storage as it was typed', async () => {
  const standIn = await createStandIn();
  const first = await createAdmin(standIn, { name: 'Alex' });
  const second = await addDevice(first);
  const category = categoryId(first, 'home_utilities');

  // UTF-16 units reach halves of surrogate pairs, which no UTF-8 encoder keeps.
  const units = fc.integer({ max: 0xffff, min: 0 }).map((unit) => String.fromCharCode(unit));
  const text = fc.oneof(
    ...['binary', 'grapheme', units].map((unit) => fc.string({ maxLength: 20, minLength: 1, unit })),
    fc.constantFrom('\0', ' pass ', '0042', '\ufeffa', 'a\r\nb', 'e\u0301'),
  );
  const typed = fc.record({ about: text, label: text, notes: text, title: text, value: text });

  await fc.assert(
    fc.asyncProperty(typed, async ({ about, label, notes, title, value }) => {
      const id = first.newId();
      const form = changeField({ ...newForm({ template: 'wifi', title }), about, notes }, 'password', { label, value });
      await first.apply([{ type: 'create', id, kind: 'item', category, data: itemData(form) }]);
      await syncAll(first, second);
      await first.apply([{ type: 'trash', id }]);

      const { fields, ...others } = formOf(second.getRecord(id).data);
      expect([others, fields[1]]).toMatchObject([
        { about, notes, title },
        { label, value },
      ]);
    }),
    { numRuns: 60, seed: 3 },
  );
  await standIn.close();
});
