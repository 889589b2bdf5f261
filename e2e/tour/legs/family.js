import { createPerson } from '../../../src/vault/testing/index.js';
import { expect, newEmail } from '../../support/index.js';
import { ITEMS, NAMES } from '../household.js';

const family = async ({ open, seed, server }) => {
  const admin = await seed({ ...NAMES, items: ITEMS });
  await admin.addMember('Jamie', 'teen');
  const name = 'Maximiliana Okonkwo';
  const asking = await createPerson(server, { email: newEmail(name), name });
  await asking.join((await admin.vault.invite()).code);
  await asking.confirmJoin();
  await asking.close();

  const { page, tap, visit } = await open(admin);
  await tap('Settings', /^Members/);
  await visit('members', name);
  await tap('Invite someone');
  await visit('dialog-invite', 'Copy link');
  await tap('Close', new RegExp(`^${name}`));
  await visit('approve', 'The words match');
  await expect(page.getByRole('radio', { name: 'Teen' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'The words match: approve' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('group').last()).toBeInViewport({ ratio: 1 });
  await tap('Back', /^Jamie/);
  await visit('member', 'Remove from household');
  await tap('Remove from household');
  await visit('dialog-confirm', 'Cancel');
  await tap('Remove');
  await visit('exposed', 'Home Wi-Fi');
  await tap('Back', 'Back', 'Role Access');
  await visit('roleAccess', 'Financial & Legal');
  await tap('Back', 'Signed-in devices');
  await visit('devices', 'This device');
  await tap('Back', 'Delete account');
  await visit('deleteAccount', 'Delete');

  const joiner = await open();
  await joiner.page.goto(`/join#${(await admin.vault.invite()).code}`);
  await joiner.visit('join', 'Invite code');
};

export { family };
