import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Resolves once every file of the app is cached, so that it can start with no network.
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const setOffline = async (page, offline = true) => {
  if (offline) await installed(page);
  await page.context().setOffline(offline);
};

// What axe finds serious or critical, by all of its rules or by one.
const axeFaults = async (page, rule) => {
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (rule ? axe.withRules(rule) : axe).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
};

// For a state that the tour of every screen does not reach.
const expectAccessible = async (page) => expect(await axeFaults(page)).toEqual([]);

export { axeFaults, expectAccessible, installed, setOffline };
