import { strFromU8, unzipSync } from 'fflate';

import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { addAttachment, expect, expectAccessible, setOffline, synced, test } from './support/index.js';
import { ITEMS } from '../scripts/demo/items.js';
import { addPlans } from '../scripts/demo/plans.js';

const button = (page, name) => page.getByRole('button', { name });

const pick = async (page, name, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file/).click();
  await (await chooser).setFiles({ buffer: Buffer.from(buffer), mimeType: 'application/octet-stream', name });
};

const save = async (page) => {
  const download = page.waitForEvent('download');
  await button(page, 'Save the file').click();

  return readFile(await (await download).path());
};

// Gives the page that went to the printer.
const print = async (page) => {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) =>
      new MutationObserver(([{ addedNodes }]) => resolve(addedNodes[0].srcdoc)).observe(document.body, {
        childList: true,
      }),
    );
  });
  await button(page, /^Print$/).click();

  return page.evaluate(() => window.printed);
};

test('a backup restores every item and file in a fresh profile, with the server stopped', async ({
  openPhone,
  seed,
  server,
}) => {
  const alex = await seed({ items: ITEMS });
  await addPlans(alex.vault);
  const files = new Map();
  for (const [index, size] of [3_000_000, 1000].entries()) {
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)]);
    const file = { bytes, mime: 'application/pdf', name: `Scan ${index}.pdf` };
    files.set(await addAttachment(alex.vault, alex.ids[index], file), bytes);
  }
  await expect.poll(() => alex.vault.getState().transfers).toEqual({});

  const old = await openPhone(alex);
  await button(old, 'Settings').click();
  await button(old, /^Back up/).click();
  const backup = await save(old);
  await expect(old.getByText('Backup made')).toBeVisible();

  const page = await openPhone();
  await setOffline(page);
  await server.stop();
  await button(page, 'Restore a backup').click();

  await pick(page, 'cut.hkovault', backup.subarray(0, -1000));
  await page.getByLabel('Recovery phrase').fill(alex.phrase.join(' '));
  await button(page, /^Restore$/).click();
  await expect(page.getByRole('alert')).toContainText('incomplete or has been altered');
  await expectAccessible(page);

  await pick(page, 'household.hkovault', backup);
  await button(page, /^Restore$/).click();
  await expect(page.getByText('Your backup is restored')).toBeVisible();
  await page.reload();

  await button(page, 'Settings').click();
  await button(page, /^Readable export/).click();
  await expect(page.getByText('This file is not encrypted')).toBeVisible();
  const zip = unzipSync(await save(page));
  const { records } = JSON.parse(strFromU8(zip['household.json']));
  const byId = (list) => Object.fromEntries(list.map(({ category, data, id }) => [id, { category, data }]));
  const seeded = alex.vault.getRecords().filter(({ kind }) => !['name', 'tick'].includes(kind));

  expect(byId(records)).toEqual(byId(seeded));
  for (const [id, bytes] of files) expect(bytes.equals(zip[records.find((each) => each.id === id).file])).toBe(true);
});

test('I3: a spreadsheet is previewed, corrected, imported once and undone, offline', async ({ openPhone, seed }) => {
  const alex = await seed();
  await alex.addMember('Sam', 'adult');
  const page = await openPhone(alex);
  const sheet = Buffer.from(
    'Our codes\r\nName;Password;Shelf;Phone\r\nCafé Wi-Fi;0042;Top;\r\nShed;"open"ed;;\r\nPlumber;;;555-0102\r\n',
    'latin1',
  );
  await setOffline(page);
  await button(page, 'Settings').click();
  await button(page, /^Import/).click();

  await pick(page, 'policy.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('This is a PDF');

  await pick(page, 'codes.csv', sheet);
  await expect(
    page.getByText(/Financial & Legal is seen by (Alex, Sam|Sam, Alex). Teens cannot see it./),
  ).toBeVisible();
  await expect(page.getByText('Row 4')).toBeVisible();
  await expect(page.getByText('0042')).toHaveCount(0);
  await button(page, 'Correct the columns').click();
  await page.getByRole('checkbox', { name: 'Shelf' }).click();
  await expect(page.getByText('Shelf: Top')).toBeVisible();
  await button(page, 'Import 2 entries').click();
  await expect(page.getByText('Imported 2 entries')).toBeVisible();

  await pick(page, 'codes.csv', sheet);
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  await button(page, /^Back$/).click();

  const titles = () => alex.vault.getRecords().flatMap(({ data }) => data.title ?? []);
  await setOffline(page, false);
  await expect.poll(() => titles().sort()).toEqual(['Café Wi-Fi', 'Plumber']);

  await button(page, 'Undo this import').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Undo this import' }).click();
  await expect.poll(titles).toEqual([]);
});

test('V3: the sheet prints text as typed, and only the secrets that were ticked, now and next time', async ({
  openPhone,
  seed,
}) => {
  const typed = '<b>x&amp;y';
  const alex = await seed({
    items: [
      { notes: typed, template: 'wifi', title: 'Home Wi-Fi', values: { network: 'Maple', password: 'wifi-secret' } },
      { template: 'code', title: 'Alarm', values: { code: 'alarm-secret' } },
      { template: 'shutoff', title: 'Water shutoff', values: { where: 'Under the stairs' } },
    ],
  });
  await addPlans(alex.vault);
  await synced(alex.vault);
  const page = await openPhone(alex);
  const tick = (name) => page.getByRole('checkbox', { name }).click();

  await button(page, /^Hand over/).click();
  for (const name of ['Alarm', 'Home Wi-Fi', /Print the secret “Password”/, /QR code/]) await tick(name);
  await button(page, 'Preview 2 selected').click();
  await expect(page.getByText(typed)).toBeVisible();
  const html = await print(page);

  // Opening the screen again reads the ticks back, which shows that they are stored before the reload.
  await button(page, /^Back$/).click();
  await expect(async () => {
    await button(page, /^Back$/).click();
    await button(page, /^Hand over/).click();
    await expect(page.getByRole('checkbox', { name: /QR code/ })).toBeChecked();
  }).toPass();

  await page.reload();
  await button(page, /^Hand over/).click();
  await button(page, 'Preview 2 selected').click();
  expect(await print(page)).toBe(html);

  const paper = await page.context().newPage();
  await paper.setContent(html);
  await expect(paper.locator('body')).toContainText(typed);
  await expect(paper.locator('body')).toContainText('wifi-secret');
  await expect(paper.getByRole('img', { name: 'Scan to join' })).toBeVisible();
  expect(html).not.toMatch(/alarm-secret|Water shutoff/);
});
