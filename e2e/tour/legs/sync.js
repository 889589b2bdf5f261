import { editItem } from '../../../src/vault/testing/index.js';
import { categoryId, setOffline, synced } from '../../support/index.js';
import { WIFI } from '../household.js';

const sync = async ({ open, seed }) => {
  const admin = await seed({ items: [WIFI] });
  const { box, page, seesHeading, tap, visit } = await open(await admin.addMember('Robin', 'adult'));

  const editOffline = async (notes) => {
    await setOffline(page);
    await tap(/^Home Wi-Fi(?! \()/, 'Edit');
    await box('Notes').fill(notes);
    await tap('Save');
    await seesHeading('Home Wi-Fi');
    await tap('Back');
  };

  await editOffline('The router is under the stairs now.');
  await tap(/^Sync: /);
  await visit('sync-offline', 'Home Wi-Fi');
  await editItem(admin.vault, admin.ids[0], { notes: 'The router moved to the attic.' });
  await synced(admin.vault);
  await setOffline(page, false);
  await visit('sync-conflict', /conflict/i);
  await tap(/^Home Wi-Fi/);
  await visit('conflict', 'The router moved to the attic.');
  await tap('Back', 'Back');

  await editOffline('Ask Robin.');
  await admin.vault.setAccess({ access: { [categoryId(admin.vault)]: { adult: 'view' } } });
  await setOffline(page, false);
  await tap('Sync: Needs attention');
  await visit('sync-refused', 'Not synced');
  await page.getByRole('button', { name: /^Home Wi-Fi(?! \()/ }).click();
  await visit('refused', 'Ask Robin.');
  await tap('Back', 'Back', 'Settings', 'Sign out');
  await visit('signOut', /did not reach the server/);
};

export { sync };
