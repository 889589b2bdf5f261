import { hands } from './support/hands.js';
import { expect, test } from './support/index.js';
import { ITEMS } from './tour/household.js';

const HEADER = 60;

const focusedIn = (page) => page.locator(':focus');

// Presses Tab until `control` has the focus. Each stop on the way must be in sight, and not under the header.
const tabTo = async (page, control, key = 'Tab') => {
  for (let presses = 0; presses < 60; presses += 1) {
    await page.keyboard.press(key);
    const covered = await page.evaluate(() => {
      const { activeElement } = document;
      const { height, width, x, y } = activeElement.getBoundingClientRect();

      return (
        !activeElement.contains(document.elementFromPoint(x + width / 2, y + height / 2)) && activeElement.outerHTML
      );
    });
    expect(covered).toBe(false);
    if ((await control.and(focusedIn(page)).count()) > 0) return;
  }
  await expect(control).toBeFocused();
};

test('the keyboard alone opens, edits and leaves an item, and the focus is never lost', async ({ openPhone, seed }) => {
  const page = await openPhone(await seed({ items: ITEMS }), {
    hasTouch: false,
    viewport: { height: 600, width: 1280 },
  });
  const { box, button, sees, seesHeading } = hands(page);
  const use = async (name, key) => {
    await tabTo(page, button(name), key);
    await expect(focusedIn(page)).toHaveCSS('outline-style', 'auto');
    await page.keyboard.press('Enter');
  };

  await tabTo(page, button(/^Travel & Accounts/));
  await use(/^Home Wi-Fi/, 'Shift+Tab');
  await seesHeading('Home Wi-Fi');
  await expect(page.getByTestId('route-item')).toBeFocused();

  await use('Show Password');
  await page.keyboard.press('Tab');
  await expect(button('Hide Password')).toBeFocused();

  await use('More');
  await expect(page.getByRole('dialog')).toBeFocused();
  await tabTo(page, button('Delete'));
  await page.keyboard.press('Escape');
  await expect(button('More')).toBeFocused();

  await use('Edit');
  await expect(box('Title')).toBeVisible();
  await use('Add a field');
  await expect(box('Field name')).toBeFocused();
  await page.keyboard.type('Gate');
  await page.keyboard.press('Escape');
  await sees('Keep editing');
  await page.keyboard.press('Escape');
  await expect(box('Field name')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button('Add a field')).toBeFocused();
  await tabTo(page, box('Gate'), 'Shift+Tab');
  await page.keyboard.type('Blue');
  await use('Save');
  await expect(button('Edit')).toBeFocused();
  await sees('Blue');

  await use('Back', 'Shift+Tab');
  await expect(button(/^Home Wi-Fi/)).toBeFocused();
});

test('a focused field stays in sight when the keyboard opens, and a toast keeps off a sheet', async ({
  openPhone,
  seed,
}) => {
  const page = await openPhone(await seed({ items: ITEMS }));
  const { box, button, sees, tap } = hands(page);

  await tap(/^Water shutoff/, 'Copy Warning', 'More');
  const [toast, sheet] = [page.getByRole('status'), page.getByRole('dialog')];
  await expect(sheet).toBeVisible();
  const bottom = () => toast.evaluate((element) => element.getBoundingClientRect().bottom);
  await expect.poll(bottom).toBeLessThan((await sheet.boundingBox()).y);

  await tap('Close', 'Edit');
  await box('Emergency phone').click();
  await page.setViewportSize({ height: 380, width: 390 });
  await expect(box('Emergency phone')).toBeInViewport({ ratio: 1 });
  expect((await box('Emergency phone').boundingBox()).y).toBeGreaterThan(HEADER);
  await expect(button('Save')).toBeInViewport({ ratio: 1 });

  await box('Notes').fill('A long note\n'.repeat(60));
  await box('Title').focus();
  await box('Notes').click({ position: { x: 1, y: 12 } });
  await page.keyboard.type('First\nSecond\n');
  await expect(box('Notes')).toHaveValue(/^First\nSecond\nA long note/);
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
  expect((await box('Notes').boundingBox()).y).toBeGreaterThan(0);

  await tap('Add a field');
  await sees('Kind of field');
  await expect(box('Field name')).toBeInViewport({ ratio: 1 });
});
