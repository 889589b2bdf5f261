import { controlFaults, overflowFaults } from './faults.js';
import { present, savePictures } from './present.js';
import { axeFaults, expect } from '../support/index.js';

// Holds what is on the page to the bar. Faults are soft, so that one run lists all of them.
const inspect = async (page, name) => {
  const expectNone = (faults, when) => expect.soft(faults, `${name}, ${when}`).toEqual([]);

  expectNone(await axeFaults(page), 'light');
  expectNone(await page.evaluate(controlFaults), 'controls');
  expectNone(await page.evaluate(overflowFaults), 'at 320 px');

  await present(page, { dark: true });
  expectNone(await axeFaults(page, 'color-contrast'), 'dark');

  await present(page, { textScale: 2 });
  expectNone(await page.evaluate(overflowFaults), 'at twice the text size');

  if (process.env.SCREENSHOTS) await savePictures(page, process.env.SCREENSHOTS, name);
  await present(page);
};

export { inspect };
