import { expect, newEmail } from '../../support/index.js';
import { NAMES } from '../household.js';

const signInAs = async ({ box, tap, visit }, server, email, look) => {
  await tap('Sign in with email');
  await box('Email').fill(email);
  if (look) await visit('signIn', 'Email');
  await tap('Send code');
  await box('Six-digit code').fill(await server.codeFor(email));
  if (look) await visit('signIn-code', 'Six-digit code');
  await tap('Sign in');
};

const account = async ({ open, server }) => {
  const first = await open();
  const { box, button, page, tap, visit } = first;
  const email = newEmail(NAMES.name);

  await visit('welcome', 'Sign in with email');
  await tap('Use on this device only', 'Continue');
  await visit('deviceOnly', /^Enter a name/);
  await tap('Back');
  await signInAs(first, server, email, true);
  await box('Your name').fill(NAMES.name);
  await tap('Continue');
  await visit('start', /^Hello/);
  await tap(/^Create a household/);
  await box('Household name').fill(NAMES.household);
  await visit('createHousehold', 'Household name');
  await tap('Continue');
  await expect(page.getByTestId('phrase-word')).toHaveCount(24);
  const words = await page.getByTestId('phrase-word').allTextContents();
  await visit('createHousehold-phrase', 'I have written it down');
  await tap('I have written it down');
  for (const position of [3, 11, 19]) await box(`Word ${position}`).fill(words[position - 1]);
  await visit('createHousehold-check', 'Word 3');
  await tap('Create household');

  await visit('home-empty', '0 items');
  await tap(/^Emergency Shutoffs/);
  await visit('emergency-empty', 'Emergency');
  await tap('Back', /^Home & Utilities/);
  await visit('category-empty', 'Nothing here yet');
  await tap('Back', 'Settings');
  await visit('settings', 'Sign out');
  await tap(/^Trash/);
  await visit('trash-empty', 'The trash is empty');
  await tap('Back', /^Recovery phrase/);
  await visit('phrase', 'Your recovery phrase');
  await tap('Set a PIN');
  await page.getByLabel('New PIN').fill('4071');
  await page.getByLabel('Repeat the PIN').fill('4071');
  await visit('dialog-new-pin', 'New PIN');
  await tap('Save PIN', 'Print a recovery sheet');
  await visit('handOver-recovery', 'Print');
  await page.reload();
  await expect(button('Unlock')).toBeVisible();
  await visit('lock');

  const second = await open();
  await signInAs(second, server, email);
  await second.box('Recovery phrase').fill(words.join(' '));
  await second.visit('enterPhrase', 'Open my vault');
  await second.page.route(/\/sync\b/, (route) => route.abort());
  await second.tap('Open my vault');
  await second.visit('firstSync', 'Not here yet');
};

export { account };
