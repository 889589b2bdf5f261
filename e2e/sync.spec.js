import { hands } from './support/hands.js';
import { categoryId, expect, setOffline, test } from './support/index.js';

const WIFI = { pinned: true, template: 'wifi', title: 'Home Wi-Fi', values: { network: 'Maple', password: 'first' } };

const editWifi = async ({ box, seesHeading, tap }, values) => {
  await tap(/^Home Wi-Fi/, 'Edit', 'Show Password');
  for (const [label, value] of Object.entries(values)) await box(label).fill(value);
  await tap('Save');
  await seesHeading('Home Wi-Fi');
  await tap('Back');
};

test('acceptance 5, acceptance 6: offline edits reach a second member, and two to one item are both kept', async ({
  openPhone,
  seed,
}) => {
  const alex = await seed({ items: [WIFI] });
  const pages = [await openPhone(alex), await openPhone(await alex.addMember('Robin', 'adult'))];
  const [first, second] = pages.map(hands);

  await expect(first.button('Sync: Up to date')).toBeVisible();
  await setOffline(pages[0]);
  await first.tap('Add item', 'Wi-Fi');
  await first.box('Title').fill('Cabin Wi-Fi');
  await first.box('Network name').fill('Pinecone');
  await first.tap('Save');
  await first.seesHeading('Cabin Wi-Fi');
  await first.tap('Back');
  await expect(first.button('Sync: Offline · 1 change waiting')).toBeVisible();
  await first.tap(/^Sync: /);
  await first.sees('Cabin Wi-Fi');
  await first.tap('Back');

  await second.tap(/^Home & Utilities/);
  await setOffline(pages[0], false);
  await expect(second.button(/^Cabin Wi-Fi/)).toBeVisible({ timeout: 10_000 });
  await second.tap('Back');

  for (const page of pages) await setOffline(page);
  await editWifi(first, { 'Network name': 'Maple 5G', Password: 'from-alex' });
  await editWifi(second, { Notes: 'Router is in the hall', Password: 'from-robin' });
  await setOffline(pages[0], false);
  await expect(first.button('Sync: Up to date')).toBeVisible();
  await setOffline(pages[1], false);

  await first.search('home wi');
  await expect(first.button(/^Home Wi-Fi/)).toHaveCount(2);
  await first.tap(/^Home Wi-Fi \(conflict copy\)/);
  await first.tap('Review');
  await expect(first.button('2 left to choose')).toBeDisabled();
  await expect(pages[0].getByText(/from-(alex|robin)/)).toHaveCount(0);

  await first.tap('Show Password: Conflict copy');
  await first.sees('from-robin');
  await pages[0].getByRole('radio', { name: 'Network name: Current' }).click();
  await pages[0].getByRole('radio', { name: 'Password: Conflict copy' }).click();
  await first.tap('Save merged version');
  await first.seesHeading('Home Wi-Fi');

  await expect(second.button(/^Home Wi-Fi.*Maple 5G/)).toBeVisible();
  await expect(second.button('Sync: Up to date')).toBeVisible();
  await second.tap(/^Home Wi-Fi/, 'Show Password');
  for (const text of ['Maple 5G', 'from-robin', 'Router is in the hall']) await second.sees(text);

  // An edit whose category closes meanwhile stays readable, and can be saved elsewhere.
  await second.tap('Back');
  await setOffline(pages[1]);
  await editWifi(second, { 'Network name': 'Maple 6E' });
  await alex.vault.setAccess({ access: { [categoryId(alex.vault, 'home_utilities')]: { adult: 'view' } } });
  await setOffline(pages[1], false);
  await second.tap('Sync: Needs attention');
  await second.seesHeading('Not synced');
  await second.tap(/^Home Wi-Fi/);
  await second.sees('Maple 6E');

  await second.tap('Back', 'Back', 'Settings', 'Sign out');
  await second.sees('1 change that did not reach the server');
  await second.tap('Back', /^Sync status/, /^Home Wi-Fi/, 'Save to another category', /^Family Procedures/);
  await second.sees('Up to date');
  await first.tap('Back');
  await first.search('6E');
  await expect(first.button(/^Home Wi-Fi/)).toHaveCount(1);
});
