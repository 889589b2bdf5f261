import jpeg from 'jpeg-js';

import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { addAttachment, expect, expectAccessible, setOffline, synced, test } from './support/index.js';
import { filesUnder } from '../scripts/lib/filesUnder.js';
import { faxedPage, japanesePage, pdfOf, scannedPage } from '../test/pdfs.js';
import { heicHeaded, join, PLACE, plainJpeg, taggedJpeg, taggedPng, taggedWebp } from '../test/pictures.js';

const TEN_MB = 10_485_760;
// Real files under other licences, so they are read where they lie.
const SAMPLES = resolve('../shared/samples/attachments');
const VALVE = { pinned: true, template: 'shutoff', title: 'Water valve', values: { where: 'Behind the boiler' } };

const button = (page, name) => page.getByRole('button', { exact: true, name }).last();
const tap = async (page, ...names) => {
  for (const name of names) await button(page, name).click();
};
const row = (name, state = '') => new RegExp(`^Open ${name}.*${state}$`);

const refusals = (page) => page.getByRole('alert').filter({ hasText: 'Not attached' });

const pinchOut = async (page, factor) => {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, reach) =>
    browser.send('Input.dispatchTouchEvent', {
      touchPoints: reach ? [-reach, reach].map((offset, id) => ({ id, x: 195 + offset, y: 400 })) : [],
      type,
    });

  await touch('touchStart', 40);
  await touch('touchMove', 40 * factor);
  await touch('touchEnd');
};

const pick = async (page, files, source = /Choose a file/) => {
  await tap(page, 'Attach a photo or PDF');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, source)]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      buffer,
      mimeType: /\.jpg$/.test(name) ? 'image/jpeg' : 'application/octet-stream',
      name,
    })),
  );
};

const pictureSize = async (page, name) => {
  const picture = page.getByRole('img', { name });
  await expect(picture).toBeVisible();

  return picture.evaluate(({ naturalHeight, naturalWidth }) => [naturalWidth, naturalHeight]);
};

// Scrolls to a page of the open PDF, and gives the share of its pixels that are dark.
const inkOn = async (page, number) => {
  const sheet = page.getByRole('group', { name: new RegExp(`^Page ${number} of`) });
  await sheet.evaluate((element) => element.scrollIntoView());

  return sheet.locator('canvas').evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);

    return data.filter((value, at) => at % 4 === 0 && value < 50).length / (data.length / 4);
  });
};

const attachmentsOf = ({ vault }) =>
  vault.getRecords().filter(({ kind, state }) => kind === 'attachment' && state === 'live');

// Everything that the browser keeps for the app, bar the app's own files, as one text.
const storedBy = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const text = (value) =>
      ArrayBuffer.isView(value) ? new TextDecoder('latin1').decode(value) : JSON.stringify(value);
    const walk = async (folder) => {
      for await (const entry of folder.values())
        if (entry.kind === 'directory') await walk(entry);
        else found.push(text(new Uint8Array(await (await entry.getFile()).arrayBuffer())));
    };
    const found = [JSON.stringify([localStorage, sessionStorage, history.state, location.href])];

    await walk(await navigator.storage.getDirectory());
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames)
        found.push(...(await done(database.transaction(table).objectStore(table).getAll())).map(text));
      database.close();
    }

    return found.join('').replace(/[^ -~]+/g, ' ');
  });

test('A1, A2: files attach offline, lose their location, open, and are stored nowhere in the clear', async ({
  openPhone,
  seed,
  server,
}) => {
  const alex = await seed({ items: [VALVE] });
  const page = await openPhone(alex);
  const policy = pdfOf([{ text: 'Zanzibar policy' }, faxedPage()], { script: 'app.alert(1)' });
  page.on('dialog', () => expect('a script ran').toBeUndefined());

  await setOffline(page);
  await tap(page, /^Water valve/, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Main valve');
  await pick(page, {
    'Póliza #2 50%': policy,
    'big.pdf': pdfOf([], { size: TEN_MB + 1 }),
    'card.jpg': heicHeaded(),
    'empty.pdf': join(''),
    'label.png': taggedPng(),
    'meter.webp': taggedWebp(),
    'valve.jpg': taggedJpeg({ plain: plainJpeg(640, 320) }),
  });
  await expect(refusals(page)).toContainText([/10\.1 MB/, /cannot read HEIC/, /is empty/]);
  await refusals(page).last().scrollIntoViewIfNeeded();
  await expectAccessible(page);

  await tap(page, 'Options for valve.jpg', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Quetzal tap');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(button(page, row('Quetzal tap', 'Added when you save'))).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Main valve' })).toBeVisible();
  await expect(button(page, row('Quetzal tap', 'waiting to upload'))).toBeVisible();

  await tap(page, row('Quetzal tap'));
  expect(await pictureSize(page, 'Quetzal tap')).toEqual([320, 640]);
  const picture = page.getByRole('img', { name: 'Quetzal tap' });
  const [{ width }, address] = [await picture.boundingBox(), await picture.getAttribute('src')];
  await tap(page, 'Zoom in');
  expect((await picture.boundingBox()).width).toBeCloseTo(width * 2, 0);
  await page.getByRole('region', { name: 'Quetzal tap' }).dblclick();
  await expect(page.getByText('100%')).toBeVisible();
  await pinchOut(page, 2.5);
  await expect(page.getByText('250%')).toBeVisible();
  await tap(page, 'Back', row('Póliza'));
  expect(await page.evaluate((url) => fetch(url).then(Boolean, () => false), address)).toBe(false);

  await expect(page.getByRole('group', { name: 'Page 1 of 2' })).toHaveText('Zanzibar policy');
  expect(await inkOn(page, 2)).toBeGreaterThan(0.95);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share')]);
  expect(download.suggestedFilename()).toBe('Póliza #2 50%.pdf');
  expect(readFileSync(await download.path())).toEqual(policy);
  const parsers = () => page.workers().filter((worker) => worker.url().includes('pdfParser'));
  expect(parsers()).toHaveLength(1);
  await tap(page, 'Back');
  await expect.poll(parsers).toEqual([]);

  await setOffline(page, false);
  await expect(page.getByRole('button', { name: /^Open .*On this device$/ })).toHaveCount(4);
  await synced(alex.vault);
  expect(attachmentsOf(alex)).toHaveLength(4);
  for (const { id } of attachmentsOf(alex)) expect(join(await alex.vault.readFile(id)).includes(PLACE)).toBe(false);

  const { data, id } = attachmentsOf(alex).find((each) => each.data.name === 'Quetzal tap');
  const plain = new RegExp(`Zanzibar|Quetzal|liza #2|%PDF|JFIF|IHDR|image/|${data.thumbnail.slice(0, 12)}`);
  const onServer = join(server.log(), ...filesUnder(server.dataDir).map((file) => readFileSync(file)));
  for (const stored of [onServer.toString('latin1'), await storedBy(page)]) {
    expect(stored.includes(id)).toBe(true);
    expect(stored.match(plain)?.[0]).toBeUndefined();
  }

  await tap(page, 'Options for label.png', 'Remove');
  await expect(button(page, row('label.png'))).toHaveCount(0);
  await tap(page, 'Undo', row('label.png'));
  expect(await pictureSize(page, 'label.png')).toEqual([1, 2]);
});

test('a device that synced and went offline opens a 10 MB scan that it never viewed; a full plan opens the Paywall', async ({
  openPhone,
  seed,
}) => {
  const alex = await seed({ items: [VALVE] });
  const attach = (name, bytes) => addAttachment(alex.vault, alex.ids[0], { bytes, mime: 'application/pdf', name });
  await attach('Deeds', pdfOf([1, 2, 3, 4].map(scannedPage), { size: TEN_MB }));
  await attach('Torn', join('%PDF-1.7 and nothing more'));
  await attach('Japanese', pdfOf([japanesePage('90ms-RKSJ-H', '\x90\x85'), japanesePage('EUC-H', '\xbf\xe5')]));
  for (let count = 3; count < 9; count += 1) await attach(`Receipt ${count}`, pdfOf([{ text: 'Paid' }]));
  const page = await openPhone(alex, { deviceScaleFactor: 2 });

  await tap(page, /^Water valve/);
  await expect(page.getByRole('button', { name: /^Open .*On this device$/ })).toHaveCount(9);
  await setOffline(page);
  await page.reload();
  await tap(page, /^Water valve/, row('Deeds'));
  for (const number of [1, 2, 3, 4]) expect((await inkOn(page, number)) / 0.00887).toBeCloseTo(number, 0);
  await expect(page.getByText('Page 4 of 4')).toBeVisible();
  await tap(page, 'Back', row('Torn'));
  await expect(page.getByRole('heading', { name: 'This file cannot be shown' })).toBeVisible();
  await tap(page, 'Back', row('Japanese'));
  await expect(page.getByRole('group', { name: 'Page 1 of 2' })).toHaveText('水');
  await expect(page.getByRole('alert')).toContainText('Some of this PDF cannot be shown');
  await tap(page, 'Back');

  const noise = jpeg.encode({ data: randomBytes(4400 * 800 * 4), height: 800, width: 4400 }, 100).data;
  expect(noise.length).toBeGreaterThan(TEN_MB);
  await pick(page, { 'wall.jpg': taggedJpeg({ plain: noise }) }, 'Photo library');
  await tap(page, row('wall.jpg'));
  expect(await pictureSize(page, 'wall.jpg')).toEqual([745, 4096]);

  await tap(page, 'Back', 'Attach a photo or PDF');
  await expect(page.getByRole('heading', { name: /Premium/ }).first()).toBeVisible();
});

test('real photos and PDFs open, and a locked PDF asks for its password', async ({ openPhone, seed }) => {
  test.skip(!existsSync(SAMPLES), `There is no ${SAMPLES}`);
  const page = await openPhone(await seed({ items: [VALVE] }), { deviceScaleFactor: 2 });
  const files = filesUnder(SAMPLES).map((file) => [file.slice(SAMPLES.length + 1), readFileSync(file)]);

  await tap(page, /^Water valve/);
  await pick(page, Object.fromEntries(files));
  await expect(refusals(page)).toContainText('cannot read HEIC');
  await expect(page.getByRole('button', { name: /^Open .*On this device$/ })).toHaveCount(5);

  for (const [name, size] of Object.entries({ landscape_6: [600, 450], smile: [16, 16] })) {
    await tap(page, row(name));
    expect(await pictureSize(page, name)).toEqual(size);
    await tap(page, 'Back');
  }

  for (const [name, pages] of Object.entries({ google: 1, libreoffice: 1, pdflatex: 4 })) {
    await tap(page, row(name));
    if (name === 'libreoffice') {
      await page.getByLabel('PDF password').fill('wrong');
      await tap(page, 'Open');
      await expect(page.getByText('That password did not open it.')).toBeVisible();
      await page.getByLabel('PDF password').fill('openpassword');
      await tap(page, 'Open');
    }
    await expect(page.getByText(`Page 1 of ${pages}`)).toBeVisible();
    for (let number = 1; number <= pages; number += 1) expect(await inkOn(page, number)).toBeGreaterThan(0);
    await tap(page, 'Back');
  }
});
