import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { join } from 'node:path';

// Resolves once every file of the app is cached, so that it can start with no network.
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const setOffline = async (page, offline = true) => {
  if (offline) await installed(page);
  await page.context().setOffline(offline);
};

const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

  expect(faults).toEqual([]);
};

// Does nothing unless SCREENSHOTS names a folder, so that tests can mark the screens that are worth a look.
const screenshot = async (page, name) => {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;

  test.slow();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    await page.screenshot({ animations: 'disabled', path: join(folder, `${name}-${colorScheme}.png`) });
  }
};

export { expectAccessible, installed, screenshot, setOffline };
