import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { hands } from './support/hands.js';
import { expect, test } from './support/index.js';
import { controlFaults, overflowFaults } from './tour/faults.js';
import { inspect } from './tour/inspect.js';
import * as LEGS from './tour/legs/index.js';
import { inRoot } from '../scripts/lib/shell.js';

// The route files import components, which only the bundler can load, so they are read as text.
const ROUTES = inRoot('src/screens/routes');
const namesIn = (file) =>
  [...readFileSync(join(ROUTES, file), 'utf8').matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name);

for (const file of readdirSync(ROUTES).filter((each) => each.endsWith('.js') && namesIn(each).length > 0)) {
  const group = basename(file, '.js');

  test(`every ${group} screen is accessible and fits 320 px`, async ({ openPhone, seed, server }) => {
    if (process.env.SCREENSHOTS) test.setTimeout(0);
    const visited = new Set();

    const open = async (person) => {
      const page = await openPhone(person, { viewport: { height: 640, width: 320 } });

      // `name` is the route that must be in front, then optionally a dash and which state of it this is.
      const visit = (name, landmark) =>
        test.step(name, async () => {
          const [route] = name.split('-');
          const screen = page.locator(`[data-testid=route-${route}]:not([inert], [inert] *)`);
          if (route !== 'lock')
            await expect(screen.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
          await inspect(page, `${group}-${name}`);
          visited.add(route);
        });

      return { ...hands(page), page, visit };
    };

    expect(Object.keys(LEGS)).toContain(group);
    await LEGS[group]({ open, seed, server });
    expect(namesIn(file).filter((name) => !visited.has(name))).toEqual([]);
  });
}

test('the tour’s own checks see a small target, a missing role and text that runs off', async ({ page }) => {
  await page.setContent(`
    <button style="width: 44px; height: 44px">Good</button>
    <button style="width: 44px; height: 43px">Small</button>
    <div tabindex="0">Plain</div>
    <div dir="auto" style="width: 500px">Wide</div>
    <div dir="auto" style="width: 20px">Unbreakable</div>`);

  expect(await page.evaluate(controlFaults)).toEqual(['44 by 43: Small', 'No role: Plain']);
  expect(await page.evaluate(overflowFaults)).toEqual(['Wide', 'Unbreakable']);
});
