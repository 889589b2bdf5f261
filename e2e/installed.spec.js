import { cpSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { expect, expectAccessible, installed, signIn, synced, test } from './support/index.js';
import { filesUnder } from '../scripts/lib/filesUnder.js';
import { writeServiceWorker } from '../scripts/lib/installable.js';
import { inRoot } from '../scripts/lib/shell.js';
import { createStandIn } from '../server/testing/standIn.js';
import { TEXT } from '../src/modules/strings/index.js';

const DIST = inRoot('dist');
const ITEMS = [
  { template: 'shutoff', title: 'Water shutoff', values: { where: 'Behind the washing machine' } },
  { template: 'wifi', title: 'Home Wi-Fi', pinned: true },
];

const isAppFile = (file) => !/(\.br|\.gz|\.sources|sw\.js)$/.test(file);

test('the installed app cold-starts and finds an item with the network off', async ({
  playwright,
  launchOptions,
  seed,
  server,
  watch,
}, testInfo) => {
  const startBrowser = async (offline) => {
    const profile = testInfo.outputPath('profile');
    const context = await playwright.chromium.launchPersistentContext(profile, { ...launchOptions, offline });
    watch(context);
    const page = await context.newPage();
    await page.addInitScript(() => {
      if (!isSecureContext) return;
      const persist = navigator.storage.persist.bind(navigator.storage);
      navigator.storage.persist = () => (window.askedToPersist = true) && persist();
    });
    await page.goto(server.url);

    return page;
  };

  const alex = await seed({ items: ITEMS });
  await synced(alex.vault);
  const first = await startBrowser(false);
  await signIn(first, server, alex);
  await installed(first);

  const devtools = await first.context().newCDPSession(first);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  expect(await first.evaluate(() => window.askedToPersist)).toBe(true);

  // The HTTP cache could hide a file that the service worker lacks.
  await devtools.send('Network.clearBrowserCache');
  await first.context().close();
  await server.stop();

  const page = await startBrowser(true);
  await page.getByRole('searchbox').fill('burst pipe');
  await page.getByRole('button', { name: /Water shutoff/ }).click();
  await expect(page.getByText('Behind the washing machine').last()).toBeVisible();

  const paths = filesUnder(DIST)
    .filter(isAppFile)
    .map((file) => `/${relative(DIST, file).replaceAll(sep, '/')}`);
  const statuses = await page.evaluate(
    (all) => Promise.all(all.map(async (path) => (await fetch(path)).status)),
    paths,
  );
  expect(paths).toEqual(expect.arrayContaining([expect.stringMatching(/\.wasm$/), expect.stringMatching(/\.ttf$/)]));
  expect(statuses).toEqual(paths.map(() => 200));

  await page.goto(`${server.url}/join?code=ABCD2345`);
  await expect(page.getByRole('heading').first()).toBeVisible();

  await page.context().close();
});

test('a second tab takes over, and the first says so and can take it back', async ({ openPhone, seed }) => {
  const { elsewhere } = TEXT.common.opening;
  const first = await openPhone(await seed({ items: ITEMS }));
  const second = await first.context().newPage();

  await second.goto('/');

  await expect(second.getByText('Home Wi-Fi')).toBeVisible();
  await expect(first.getByText(elsewhere.title)).toBeVisible();
  await expect(first.getByText('Home Wi-Fi')).toHaveCount(0);
  await first.bringToFront();
  await expectAccessible(first);

  await first.getByRole('button', { name: elsewhere.action }).click();

  await expect(first.getByText('Home Wi-Fi')).toBeVisible();
  await expect(second.getByText(elsewhere.title)).toBeVisible();

  // A form that keeps no draft holds on to the vault until the other tab has been told. Nobody answers a hidden tab.
  const payee = first.getByRole('textbox', { name: TEXT.plans.payee });
  first.on('dialog', (dialog) => dialog.dismiss());
  await first.getByRole('tab', { name: TEXT.plans.payments }).click();
  await first.getByRole('button', { name: TEXT.plans.newPayment }).first().click();
  await payee.fill('Water company');
  await second.reload();
  await expect(second.getByText(elsewhere.text)).toBeVisible();
  await expect(payee).toHaveValue('Water company');

  await second.getByRole('button', { name: elsewhere.action }).click();

  await expect(second.getByText('Home Wi-Fi')).toBeVisible();
  await expect(first.getByText(elsewhere.title)).toBeVisible();
});

test('a new version waits while the app is in use, and takes over at the next start', async ({ browser }, testInfo) => {
  const { signIn: words, welcome } = TEXT.account;
  const webDir = testInfo.outputPath('web');
  const release = async (version) => {
    rmSync(webDir, { force: true, recursive: true });
    cpSync(DIST, webDir, { filter: isAppFile, recursive: true });
    const index = join(webDir, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<html', `<html data-version="${version}"`));
    await writeServiceWorker(webDir);
  };

  await release(1);
  const standIn = await createStandIn({ webDir });
  const page = await browser.newPage();
  await page.goto(await standIn.listen());
  await installed(page);
  await page.getByRole('button', { name: welcome.signIn }).click();
  await page.getByRole('textbox', { name: words.emailLabel }).fill('half-typed@');

  await release(2);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect.poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting))).toBe(true);

  await expect(page.locator('html')).toHaveAttribute('data-version', '1');
  await expect(page.getByRole('textbox', { name: words.emailLabel })).toHaveValue('half-typed@');

  page.on('dialog', (dialog) => dialog.accept());
  await page.reload({ waitUntil: 'commit' });

  await expect(page.locator('html')).toHaveAttribute('data-version', '2');
  await expect(page.getByRole('button', { name: welcome.signIn })).toBeVisible();

  await page.close();
  await standIn.close();
});

test('a cipher that fails to load is not taken for a lost key, and can be tried again', async ({ openPhone, seed }) => {
  const page = await openPhone(await seed({ items: ITEMS }), { serviceWorkers: 'block' });
  await page.route(/heavyWork/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(TEXT.common.opening.failed.title)).toBeVisible();

  await page.unroute(/heavyWork/);
  await page.getByRole('button', { name: TEXT.common.retry }).click();
  await expect(page.getByText('Home Wi-Fi')).toBeVisible();
});

test('Home loads at most 500 KB of compressed JavaScript', async ({ openPhone, seed }, testInfo) => {
  const page = await openPhone(await seed({ items: ITEMS }), { serviceWorkers: 'block' });
  const paths = new Set();
  page.on('request', (request) => paths.add(new URL(request.url()).pathname));

  await page.reload();
  await expect(page.getByText('Home Wi-Fi')).toBeVisible();

  const scripts = [...paths].filter((path) => /\.m?js$/.test(path));
  const bytes = scripts.reduce((sum, path) => sum + statSync(join(DIST, `${path}.br`)).size, 0);
  testInfo.annotations.push({ type: 'bytes', description: `${bytes} in ${scripts.length} files` });

  expect(scripts).toContainEqual(expect.stringContaining('/worker-'));
  expect(bytes).toBeLessThanOrEqual(500_000);
});
