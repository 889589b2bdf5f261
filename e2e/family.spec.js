import { hands } from './support/hands.js';
import { expect, expectAccessible, newEmail, setOffline, test } from './support/index.js';

const ITEMS = [
  { template: 'wifi', title: 'Home Wi-Fi', values: { network: 'Maple', password: 'blue-otter' } },
  { category: 'financial_legal', template: 'code', title: 'Deposit box', values: { code: '4471' } },
];

const wordsOn = async (page) => {
  const lines = page.getByRole('group', { name: / line$/ }).getByText(/^[a-z]+$/);
  await expect(lines).toHaveCount(12);

  return lines.allTextContents();
};

test('acceptance 2, acceptance 11: a second account joins by link and is approved; the last admin stays one', async ({
  openPhone,
  seed,
  server,
}) => {
  const adminPage = await openPhone(await seed({ items: ITEMS }), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const admin = hands(adminPage);

  await admin.tap('Settings', /^Members/, /^Alex \(you\)/);
  await adminPage.getByRole('radio', { name: 'Adult' }).click();
  await expect(adminPage.getByRole('alert')).toContainText('Make someone else an admin first');
  await expect(adminPage.getByRole('radio', { name: 'Admin' })).toBeChecked();

  await admin.tap('Back', 'Invite someone');
  await admin.seesHeading('Invite code');
  await admin.tap('Copy link');
  const link = await admin.clipboard();
  expect(link).toMatch(new RegExp(`^${server.url}/join#\\w{8}$`));

  const page = await openPhone();
  const joiner = hands(page);
  const email = newEmail('Robin');
  await page.goto(link);
  await expect(joiner.box('Invite code')).toHaveValue(link.slice(-8));
  expect(page.url()).toBe(`${server.url}/`);

  await joiner.tap('Sign in to join');
  await joiner.box('Email').fill(email);
  await joiner.tap('Send code');
  await joiner.box('Six-digit code').fill(await server.codeFor(email));
  await joiner.tap('Sign in');
  await joiner.box('Your name').fill('Robin');
  await joiner.tap('Continue');
  await expect(joiner.button('Join')).toBeVisible();

  await setOffline(page);
  await joiner.tap('Join');
  await joiner.sees('Connect to join a household.');
  await setOffline(page, false);
  await joiner.tap('Join');
  const words = await wordsOn(page);
  await expectAccessible(page);

  await expect(admin.button(/^Robin.*Pending/)).toBeVisible();
  await admin.tap(/^Robin/);
  expect(await wordsOn(adminPage)).toEqual(words);
  await expect(admin.button('The words match: approve')).toBeDisabled();

  await joiner.tap('The words match');
  await joiner.seesHeading('Waiting for approval');
  await expect(admin.button('The words match: approve')).toBeEnabled();
  await admin.tap('The words match: approve');

  await joiner.seesHeading('Maple Street');
  await expect(joiner.button(/\d items?$/)).toHaveCount(7);
  await joiner.tap(/^Financial & Legal/, /^Deposit box/, 'Show Code');
  await joiner.sees('4471');
  await admin.sees('Choose a second admin');
});

test('acceptance 3: a teen never finds a category set to none, and loses the household when removed', async ({
  openPhone,
  seed,
}) => {
  const alex = await seed({ items: ITEMS });
  const page = await openPhone(await alex.addMember('Jamie', 'teen'));
  const adminPage = await openPhone(alex);
  const [teen, admin] = [hands(page), hands(adminPage)];

  const expectClosed = async () => {
    await expect(teen.button(/^Home & Utilities/)).toBeVisible();
    await expect(teen.button(/^Financial & Legal/)).toHaveCount(0);
    await teen.search('deposit');
    await teen.sees('Nothing found');
    await teen.search('');
  };
  await expectClosed();

  await admin.tap('Settings', 'Role Access', 'Financial & Legal, Teen: None', /^View/);
  await expect(admin.button('Financial & Legal, Teen: View')).toBeVisible();
  await admin.tap('Save');
  await teen.tap(/^Financial & Legal/);
  await expect(teen.button(/^Deposit box/)).toBeVisible();
  await expect(teen.button(/^Add/)).toHaveCount(0);
  await teen.tap('Back');

  await admin.tap('Financial & Legal, Teen: View', /^None/, 'Save');
  await admin.seesHeading('Take access away?');
  await admin.tap('Save');
  await expectClosed();

  await admin.tap('Back', 'Signed-in devices');
  await admin.sees('This device');
  await admin.tap('Back', 'Delete account');
  await admin.sees('You are the only admin');
  await admin.tap('Back');

  await admin.tap(/^Members/, /^Jamie/, 'Remove from household', 'Remove');
  await admin.seesHeading('Secrets to change');
  await expect(admin.button(/^Home Wi-Fi/)).toBeVisible();
  await expect(admin.button(/^Deposit box/)).toHaveCount(0);

  await teen.sees('You are no longer in “Maple Street”');
  await expectAccessible(page);
});
