import Database from 'better-sqlite3';

import { join } from 'node:path';

import { foundIn, readFolder, readStorage, recordTraffic } from './plaintext.js';
import { expect, newEmail, test } from './support/index.js';

const CATEGORIES = [
  'Home & Utilities',
  'Emergency & Medical',
  'Financial & Legal',
  'Mortgage',
  'Services & Professionals',
  'Family Procedures',
  'Travel & Accounts',
];

const press = (page, name) => page.getByRole('button', { exact: true, name }).click();
const field = (page, name) => page.getByRole('textbox', { exact: true, name });
const heading = (page, name) => page.getByRole('heading', { exact: true, name });

const enterCode = async (page, server, email) => {
  await press(page, 'Sign in with email');
  await field(page, 'Email').fill(email);
  await press(page, 'Send code');
  await field(page, 'Six-digit code').fill(await server.codeFor(email));
  await press(page, 'Sign in');
};

const readPhrase = async (page) => {
  await expect(page.getByTestId('phrase-word')).toHaveCount(24);

  return page.getByTestId('phrase-word').allTextContents();
};

const confirmPhrase = async (page, words) => {
  for (const position of [3, 11, 19]) await field(page, `Word ${position}`).fill(words[position - 1]);
  await press(page, 'Create household');
};

test('acceptance 1: a new user signs in, confirms the phrase and gets seven empty categories', async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();

  await test.step('an unreachable server', async () => {
    await press(page, 'Sign in with email');
    await expect(page.getByText('Codes appear in the terminal')).toBeVisible();
    await field(page, 'Email').fill(email);
    await server.stop();
    await press(page, 'Send code');
    await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
    await expect(field(page, 'Email')).toHaveValue(email);
    await server.start();
    await press(page, 'Send code');
  });

  await test.step('a wrong code', async () => {
    const code = await server.codeFor(email);
    const wrong = code === '000000' ? '000001' : '000000';
    await field(page, 'Six-digit code').fill(wrong);
    await press(page, 'Sign in');
    await expect(page.getByRole('alert')).toContainText('That code is not right');
    await expect(field(page, 'Six-digit code')).toHaveValue(wrong);
    await field(page, 'Six-digit code').fill(code);
    await press(page, 'Sign in');
  });

  await field(page, 'Your name').fill('Alex');
  await press(page, 'Continue');
  await expect(heading(page, 'Hello, Alex')).toBeVisible();
  await page.getByRole('button', { name: 'Create a household' }).click();
  await expect(page.getByRole('switch', { name: 'Keep an encrypted copy on the server' })).toBeChecked();
  await field(page, 'Household name').fill('Maple');
  await press(page, 'Continue');

  const words = await readPhrase(page);
  await expect(page.getByText('the data cannot be recovered')).toBeVisible();
  await press(page, 'I have written it down');
  await confirmPhrase(page, words.with(10, 'mistaken'));
  await expect(page.getByRole('alert')).toHaveText('This is not word 11 of your phrase.');
  await expect(field(page, 'Word 19')).toHaveValue(words[18]);
  await confirmPhrase(page, words);

  await expect(heading(page, 'Maple')).toBeVisible();
  for (const name of CATEGORIES) await expect(page.getByRole('button', { name })).toContainText('0 items');
  await expect(page.getByText('0 items')).toHaveCount(7);

  await press(page, 'Settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Maple')).toBeVisible();
});

test('acceptance 4: an item reaches a second device, and is plaintext nowhere on the way', async ({
  openPhone,
  server,
}) => {
  const planted = {
    household: 'Quillfeather Cottage',
    label: 'Zanzibar cupboard key',
    network: 'Marmalade-Orchard-5G',
    password: 'tr0ub4dor & Wolfsbane!',
    title: 'Gooseberry attic Wi-Fi',
    value: 'Behind the xylophone case',
  };
  const email = newEmail();
  const page = await openPhone();
  const traffic = recordTraffic(page.context());

  await enterCode(page, server, email);
  await field(page, 'Your name').fill('Alex');
  await press(page, 'Continue');
  await page.getByRole('button', { name: 'Create a household' }).click();
  await field(page, 'Household name').fill(planted.household);
  await press(page, 'Continue');
  const words = await readPhrase(page);
  await press(page, 'I have written it down');
  await confirmPhrase(page, words);

  await page.getByRole('button', { name: 'Home & Utilities' }).click();
  await press(page, 'Add item');
  await page.getByRole('button', { name: /^Wi-Fi/ }).click();
  await field(page, 'Network name').fill(planted.network);
  await field(page, 'Password').fill(planted.password);
  await press(page, 'Add a field');
  await field(page, 'Field name').fill(planted.label);
  await press(page, 'Add field');
  await field(page, planted.label).fill(planted.value);

  await test.step('an empty title', async () => {
    await field(page, 'Title').fill('');
    await press(page, 'Save');
    await expect(page.getByText('Give it a title')).toBeVisible();
    await expect(field(page, 'Network name')).toHaveValue(planted.network);
  });

  await field(page, 'Title').fill(planted.title);
  await press(page, 'Save');
  await expect(field(page, 'Title')).toBeHidden();

  const expectItem = async (device) => {
    await expect(heading(device, planted.household)).toBeVisible();
    await device.getByRole('button', { name: /^Home & Utilities.*1 item/ }).click();
    await device.getByRole('button', { name: planted.title }).first().click();
    await press(device, 'Show Password');
    for (const name of ['label', 'network', 'password', 'value'])
      await expect(device.getByText(planted[name]).last()).toBeVisible();
  };

  const trafficSoFar = await traffic();
  await page.reload();
  await expectItem(page);

  const second = await openPhone();
  const secondTraffic = recordTraffic(second.context());
  await enterCode(second, server, email);

  await test.step('a mistyped word', async () => {
    const mistyped = words.with(6, 'notaword').join(' ');
    await field(second, 'Recovery phrase').fill(mistyped);
    await press(second, 'Open my vault');
    await expect(second.getByRole('alert')).toContainText('Word 7 ');
    await expect(field(second, 'Recovery phrase')).toHaveValue(mistyped);
  });

  await field(second, 'Recovery phrase').fill(words.join(' '));
  await press(second, 'Open my vault');
  await expectItem(second);

  const database = new Database(join(server.dataDir, 'server.sqlite'), { readonly: true });
  const rows = database.prepare("SELECT body FROM records WHERE kind = 'item'").pluck().all();
  database.close();
  expect(rows.length).toBeGreaterThan(0);

  const secrets = [...Object.values(planted), words.slice(0, 4).join(' ')];
  expect(
    foundIn(
      rows.map((body) => Buffer.from(body)),
      secrets,
    ),
  ).toEqual([]);

  // Each place holds something that is no secret, which shows that the search really reads it.
  const places = [
    [readFolder(server.dataDir), email],
    [[Buffer.from(server.log())], email],
    [[...trafficSoFar, ...(await traffic())], email],
    [await secondTraffic(), email],
    [await readStorage(page), 'SQLite format 3'],
    [await readStorage(second), 'SQLite format 3'],
  ];
  for (const [buffers, known] of places) expect(foundIn(buffers, [known, ...secrets])).toEqual([known]);
});

test('the search for plaintext finds text wherever an encoding puts it', () => {
  const text = 'Quillfeather Cottage';

  for (const encoding of ['utf8', 'base64', 'hex'])
    for (const before of ['', '{', '{"'])
      expect(
        foundIn([Buffer.from(Buffer.from(`${before}${text}"}`).toString(encoding))], [text, 'Some other words']),
      ).toEqual([text]);
});

test('V12: data without its key asks for the phrase, and is all there afterwards', async ({
  openPhone,
  seed,
  server,
}) => {
  const admin = await seed({ items: [{ pinned: true, title: 'Spare key' }] });
  const page = await openPhone(admin);
  await expect(page.getByText('Spare key')).toBeVisible();

  await page.evaluate(() => void indexedDB.deleteDatabase('keystore'));
  await page.reload();
  await expect(page.getByText('its key is not')).toBeVisible();
  await page.reload();
  await field(page, 'Recovery phrase').fill(`${'abandon '.repeat(23)}art`);
  await press(page, 'Open my vault');
  await expect(page.getByRole('alert')).toContainText('not the one for this vault');

  await server.stop();
  await field(page, 'Recovery phrase').fill(admin.phrase.join(' '));
  await press(page, 'Open my vault');
  // The data may be another phone's, so its session is not used.
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await press(page, 'Back to my vault');
  await expect(page.getByText('Spare key')).toBeVisible();
});
