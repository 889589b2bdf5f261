import { expect, test } from './support/index.js';

const ITEM = {
  pinned: true,
  template: 'wifi',
  title: 'Attic Wi-Fi',
  values: { network: 'Orchard', password: 'wolfsbane-42' },
};

const press = (page, name) => page.getByRole('button', { exact: true, name }).click();

const tryPin = async (page, pin) => {
  await page.getByLabel('PIN', { exact: true }).fill(pin);
  await press(page, 'Unlock');
};

const choosePin = async (page, pin) => {
  await page.getByLabel('New PIN').fill(pin);
  await page.getByLabel('Repeat the PIN').fill(pin);
  await press(page, 'Save PIN');
};

test('V7: a PIN locks an idle tab and every start, slows guesses down, and gives way to the phrase', async ({
  openPhone,
  seed,
}) => {
  const admin = await seed({ items: [ITEM] });
  const page = await openPhone(admin);
  const locked = page.getByRole('heading', { name: 'Your vault is locked' });
  const home = page.getByRole('heading', { name: 'Maple Street' });

  await press(page, 'Set a PIN');
  await choosePin(page, '4071');
  await expect(page.getByText('PIN set')).toBeVisible();

  await test.step('idle, with a secret shown and a sheet open', async () => {
    await page.getByRole('button', { name: /^Attic Wi-Fi/ }).click();
    await press(page, 'Show Password');
    await expect(page.getByText('wolfsbane-42')).toBeVisible();
    await press(page, 'More');
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.clock.setSystemTime(Date.now() + 5 * 60_000);
    await page.keyboard.press('Shift');
    await expect(locked).toBeVisible();
    const everything = `${await page.locator('body').innerText()} ${await page.locator('body').ariaSnapshot()}`;
    expect(everything).not.toMatch(/Attic|Orchard|wolfsbane|Maple|Duplicate/);

    await tryPin(page, '4071');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.getByRole('dialog').press('Escape');
    await expect(page.getByRole('button', { name: 'Show Password' })).toBeVisible();
  });

  await test.step('a delay that outlives a reload', async () => {
    await page.clock.setFixedTime(Date.now());
    await page.reload();
    for (let guess = 1; guess <= 5; guess += 1) {
      await tryPin(page, `000${guess}`);
      await expect(page.getByLabel('PIN', { exact: true })).toHaveValue('');
    }
    await page.reload();
    await expect(page.getByRole('alert')).toHaveText('Too many wrong PINs. Try again in 30 seconds.');
    await expect(page.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });

  await press(page, 'Use my recovery phrase');
  await page.getByLabel('Recovery phrase').fill(admin.phrase.join(' '));
  await press(page, 'Unlock');
  await choosePin(page, '918273');
  await expect(home).toBeVisible();

  await press(page, 'Settings');
  await expect(page.getByRole('radio', { name: '5 min', exact: true })).toBeChecked();
  await page.getByRole('button', { name: /^Recovery phrase/ }).click();
  await press(page, 'Show phrase');
  await expect(page.getByTestId('phrase-word')).toHaveCount(0);
  await tryPin(page, '918273');
  await expect(page.getByTestId('phrase-word')).toHaveText(admin.phrase);
});
