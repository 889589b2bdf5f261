import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { IMPORT_LIMITS, openImport } from '../index.js';
import { csv, read } from './helpers.js';

const HEADER = ['Name', 'Username', 'Password', 'PIN', 'Phone', 'Notes'];
const ROWS = [
  ['Café Wi-Fi', 'müller', 'x"y, z;€', '0042', '555-0100', 'Router in the hall'],
  ['Gas', 'a\tb', ' pass ', '', '', 'By the door\nKey in the drawer'],
  ['Plumber', '', '', '', '555-0102', ''],
];
const ITEMS = [
  {
    title: 'Café Wi-Fi',
    Username: 'müller',
    'Password*': 'x"y, z;€',
    'PIN*': '0042',
    Phone: '555-0100',
    notes: 'Router in the hall',
  },
  { title: 'Gas', Username: 'a\tb', 'Password*': ' pass ', notes: 'By the door\nKey in the drawer' },
  { title: 'Plumber', Phone: '555-0102' },
];
const TEXT = csv([HEADER, ...ROWS]);
const EMPTY = HEADER.map(() => '');

test.each([
  ['as it is', TEXT],
  ['semicolons', csv([HEADER, ...ROWS], { delimiter: ';' })],
  ['tabs', csv([HEADER, ...ROWS], { delimiter: '\t' })],
  ['a space after each comma', csv([HEADER, ...ROWS], { delimiter: ', ' })],
  ['a space before unquoted cells only', csv([HEADER, ...ROWS], { delimiter: ', ' }).replaceAll(', "', ',"')],
  ['every cell quoted', csv([HEADER, ...ROWS], { quotes: true })],
  ['Excel’s separator line', `sep=;\n${csv([HEADER, ...ROWS], { delimiter: ';' })}`],
  ['a byte order mark', `\ufeff${TEXT}`],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16, big end first', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from(TEXT.replace('€', '\x80'), 'latin1')],
  ['an upper-case header', csv([HEADER.map((name) => name.toUpperCase()), ...ROWS])],
  ['a lower-case header', csv([HEADER.map((name) => name.toLowerCase()), ...ROWS])],
  ['title rows', `Our passwords, codes and numbers\nUpdated,2027-01-01\n\n${TEXT}`],
  ['a padded title row', csv([['Our passwords', ...EMPTY.slice(1)], EMPTY, HEADER, ...ROWS], { delimiter: ';' })],
  ['empty rows', `\n${csv([HEADER, EMPTY, ROWS[0], [], ROWS[1], ROWS[2], EMPTY])}\n\n`],
  ['an empty first column', csv([HEADER, ...ROWS].map((row) => ['', ...row]))],
  ['CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['CR', TEXT.replaceAll('\n', '\r')],
  ['a total and a footer', `\`\`\`\n${TEXT}\nPrinted at home\nTotal,,,,3,`],
])('a spreadsheet with %s gives the same items', async (_, content) => {
  const { entries, items } = await read(content);

  expect(items).toEqual(ITEMS);
  expect(entries.map(({ data }) => data.origin)).toEqual((await read(TEXT)).entries.map(({ data }) => data.origin));
});

test('any password comes in exactly, and masked', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ minLength: 1, unit: fc.constantFrom(...'a0 ,;|\t"\'\n\\=é水') }), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t'),
      async (passwords, delimiter) => {
        const rows = passwords.map((password, index) => [`Entry ${index}`, password, 'x']);
        const { items } = await read(csv([['Name', 'Password', 'Username'], ...rows], { delimiter }));

        expect(items).toEqual(rows.map(([title, password]) => ({ title, Username: 'x', 'Password*': password })));
      },
    ),
    { numRuns: 200, seed: 8 },
  ));

test('I1: doubled quotes become one each', async () => {
  expect((await read('name,password\nSafe,"x""""y"')).items).toEqual([{ title: 'Safe', 'Password*': 'x""y' }]);
});

test('I2: a note keeps both its lines', async () => {
  expect((await read('name,notes\nBins,"Monday\nby seven"')).items[0].notes).toBe('Monday\nby seven');
});

test.each([
  ['an unclosed quote', 'Bad,"oops,x', /quotation mark/],
  ['a stray quote', 'Bad,"o"ops,x', /quotation mark/],
  ['an unquoted comma', 'Bad,half,of it,', /4 cells for 3 columns/],
  ['no title', ',secret,x', /no title/],
  ['a title past the limit', `${'t'.repeat(201)},secret,x`, /200 characters/],
  ['the content of an earlier row', 'One,1,a', /same as row 2/],
])('I3: a row with %s is named by number and the rest come in', async (_, bad, reason) => {
  const { items, skipped } = await read(`name,password,notes\nOne,1,a\n\n${bad}\nTwo,"2,2",b\nThree,3,c\n`);

  expect(items.map(({ title }) => title)).toEqual(['One', 'Two', 'Three']);
  expect(skipped).toEqual([expect.objectContaining({ reason: expect.stringMatching(reason), row: 4 })]);
});

test('I4: a router’s two passwords are both masked', async () => {
  const { items } = await read('Item,Network,Wi-Fi password,Admin password\nRouter,Maple,one,two');

  expect(items).toEqual([{ title: 'Router', Network: 'Maple', 'Wi-Fi password*': 'one', 'Admin password*': 'two' }]);
});

test('a secret is masked wherever it stands', async () => {
  const { items } = await read(
    csv([
      ['What', 'Location', 'URL', 'Notes', 'Sonstiges'],
      ['Gate', 'Side door, code 4411', '', '', ''],
      ['Alarm code', '', '', '1234', ''],
      ['Camera', 'Porch', 'http://admin:hunter@10.0.0.2', 'k3y-9f8e7d', 'anything'],
    ]),
  );

  expect(items).toEqual([
    { title: 'Gate', 'Location*': 'Side door, code 4411' },
    { title: 'Alarm code', 'Notes*': '1234' },
    {
      title: 'Camera',
      Location: 'Porch',
      'Site*': 'http://admin:hunter@10.0.0.2',
      'Sonstiges*': 'anything',
      'Notes*': 'k3y-9f8e7d',
    },
  ]);
});

test('a file with no header keeps its first row, and no value becomes a label', async () => {
  expect((await read('Garage,4411\nShed,0042')).items).toEqual([
    { title: 'Garage', 'Column 2*': '4411' },
    { title: 'Shed', 'Column 2*': '0042' },
  ]);
});

test('the user’s corrections change the title and the secrets, and the row stays the same row', async () => {
  const text = 'Owner,Thing,Size\nSam,Bike,26';
  const guessed = await read(text);
  const corrected = await read(text, { secrets: { 0: true, 2: false }, title: 1 });

  expect(guessed.items).toEqual([{ title: 'Sam', 'Thing*': 'Bike', 'Size*': '26' }]);
  expect(corrected.items).toEqual([{ title: 'Bike', 'Owner*': 'Sam', Size: '26' }]);
  expect(corrected.entries[0].data.origin).toBe(guessed.entries[0].data.origin);
});

test.each([
  ['nothing', '', /no entries/],
  ['only a header', 'name,password\n', /no entries/],
  ['prose', 'Dear Sam\nThe key is under the mat, as ever\nSee you\nBye', /no columns/],
  ['a PDF', '%PDF-1.7', /PDF/],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /picture/],
  ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<x/>') }), /Excel/],
  ['half a ZIP', zipSync({ 'household.json': strToU8('{}') }).subarray(0, 60), /incomplete/],
  ['XML', '<?xml version="1.0"?><KeePassFile/>', /XML/],
  ['a backup', 'HKOVAULT\0\x01', /Restore a backup/],
  ['other JSON', '[{"a":1}]', /neither/],
  ['half a JSON file', '{"items": [', /incomplete/],
  ['too many rows', `name,pin\n${'a,1\n'.repeat(IMPORT_LIMITS.rows + 1)}`, /10,000 rows/],
  ['quotes broken throughout', `name,pin\n${'"a"b,1\n'.repeat(500)}`, /Too many rows have a quotation/],
])('a file that holds %s is refused by name', async (_, content, message) => {
  await expect(read(content)).rejects.toMatchObject({
    message: expect.stringMatching(message),
    reason: 'refused-file',
  });
});

test('a file past the size limit is refused from its first bytes', async () => {
  const source = { read: jest.fn(async () => strToU8('name,pin')), size: IMPORT_LIMITS.textBytes + 1 };

  await expect(openImport(source)).rejects.toThrow('10 MB');
  expect(source.read.mock.calls).toEqual([[0, 8]]);
});
