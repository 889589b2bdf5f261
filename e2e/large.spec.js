import { addItems, expect, signIn, synced, test } from './support/index.js';

const COUNT = 5000;
const TEMPLATES = [
  ['wifi', 'network'],
  ['contact', 'relation'],
  ['medication', 'dose'],
  ['bank', 'institution'],
];

const itemAt = (index) => {
  const [template, key] = TEMPLATES[index % TEMPLATES.length];

  return { notes: `Shelf ${index}`, template, title: `Thing ${index}`, values: { [key]: `detail${index}x` } };
};

test('with 5,000 items a list draws only what is near the screen, scrolls on, and search finds one', async ({
  openPhone,
  seed,
  server,
}) => {
  const alex = await seed();
  await synced(alex.vault);
  await alex.vault.verifyPurchase({ productId: 'premium_yearly', store: 'test', token: alex.vault.newId() });
  await addItems(
    alex.vault,
    Array.from({ length: COUNT }, (_, index) => itemAt(index)),
  );
  await synced(alex.vault);
  const page = await openPhone();
  const rows = page.getByRole('button', { name: /^Thing/ });

  // Home opens on the first page of records, and the others are held back.
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.context().route(/\/sync\?since=[1-9]/, (route) => held.then(() => route.continue()));
  await signIn(page, server, alex);
  await page.getByRole('searchbox').fill('4999');
  await expect(page.getByText('Syncing has not finished, so more may turn up.')).toBeVisible();
  letThrough();
  await expect(rows).toHaveText([/Thing 4999/]);
  await expect(page.getByText('Syncing has not finished')).toBeHidden();
  await page.getByRole('searchbox').fill('');

  await page.getByRole('button', { name: 'Home & Utilities 1,250 items' }).click();
  await expect(rows.nth(1)).toContainText('Thing 4');
  await rows.nth(1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Thing 1000', { exact: true })).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(200);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('searchbox').pressSequentially('thing');
  await expect(page.getByText('The best 100 of 5,000 matches')).toBeVisible();
  await page.getByRole('searchbox').pressSequentially(' detail4321x');
  await expect(rows).toHaveText([/Thing 4321/]);
});
