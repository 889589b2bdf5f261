import { TEXT } from '../../src/modules/strings/index.js';

const { enter, signIn: words, welcome } = TEXT.account;

// From Welcome to Home, as the person's next device: their email, its code, then their phrase.
const signIn = async (page, { codeFor }, { email, phrase, vault }) => {
  const press = (name) => page.getByRole('button', { exact: true, name }).click();
  const fill = (name, text) => page.getByRole('textbox', { exact: true, name }).fill(text);

  await press(welcome.signIn);
  await fill(words.emailLabel, email);
  await press(words.send);
  await fill(words.codeLabel, await codeFor(email));
  await press(words.verify);
  await fill(enter.label, phrase.join(' '));
  await press(enter.action);
  await page.getByRole('heading', { name: vault.getState().household.name }).waitFor();
};

export { signIn };
