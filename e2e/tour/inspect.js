import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { controlFaults, overflowFaults } from './faults.js';
import { present, savePictures } from './present.js';

const axeFaults = async (axe) =>
  (await axe.setLegacyMode().analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));

// Holds what is on the page to the bar. Faults are soft, so that one run lists all of them.
const inspect = async (page, name) => {
  const expectNone = (faults, when) => expect.soft(faults, `${name}, ${when}`).toEqual([]);

  await page.evaluate(() =>
    Promise.all(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished.catch(() => {})),
    ),
  );
  expectNone(await axeFaults(new AxeBuilder({ page })), 'light');
  expectNone(await page.evaluate(controlFaults), 'controls');
  expectNone(await page.evaluate(overflowFaults), 'at 320 px');

  await present(page, { dark: true });
  expectNone(await axeFaults(new AxeBuilder({ page }).withRules('color-contrast')), 'dark');

  await present(page, { textScale: 2 });
  expectNone(await page.evaluate(overflowFaults), 'at twice the text size');

  if (process.env.SCREENSHOTS) await savePictures(page, process.env.SCREENSHOTS, name);
  await present(page);
};

export { inspect };
