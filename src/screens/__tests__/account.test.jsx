import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import React from 'react';

import App from '../../../App';
import { synced } from '../../../test/household';
import { nodeRequire } from '../../../test/outsideJest';
import { phone } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';
import { vault } from '../../store';

const { addItem, createAdmin } = nodeRequire('../src/vault/testing/index.js');

const NOTE = { title: 'Spare key' };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const heading = (name) => screen.findByRole('heading', { name });
const titles = () =>
  vault
    .getRecords()
    .map(({ data }) => data.title)
    .sort();

const enterCode = async (server, email) => {
  await type('Email', email);
  await type('Server address', server.url);
  await press('Send code');
  await type('Six-digit code', '123 456');
  await press('Sign in');
};

const createHousehold = async (name) => {
  await press(/Create a household/);
  await type('Household name', name);
  await press('Continue');
  const words = (await screen.findAllByTestId('phrase-word')).map(({ props }) => props.children);
  await press('I have written it down');
  await press('Create household');
  expect(await screen.findAllByText(/^This is not word (3|11|19) /)).toHaveLength(3);
  expect(vault.getState().household).toBeNull();

  for (const position of [3, 11, 19]) await type(`Word ${position}`, ` ${words[position - 1].toUpperCase()}`);
  await press('Create household');
  await heading(name);
};

const otherDevice = async (server) => {
  const admin = await createAdmin(server, { email: 'alex@example.com', household: 'Oak Lane', name: 'Alex' });
  await addItem(admin, { title: 'Boiler' });
  await admin.syncNow();

  return admin.getPhrase();
};

const restart = async (between) => {
  screen.unmount();
  await vault.close();
  between();
  render(<App />);
};

test('a new user names their own server, signs in and creates a household that syncs', async () => {
  const { server } = await renderApp({ fresh: true, online: true });

  await press('Sign in with email');
  await type('Email', 'alex@example');
  await type('Server address', 'http://vault.example.com');
  await press('Send code');
  expect(await screen.findByText(/needs HTTPS/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();

  await enterCode(server, 'Alex@Example.com ');
  await type('Your name', 'Alex');
  await press('Continue');
  await createHousehold('Maple');

  expect(screen.getAllByText('0 items')).toHaveLength(7);
  expect(vault.getState()).toMatchObject({
    account: { email: 'alex@example.com', phraseConfirmed: true },
    sync: { enabled: true },
  });
});

test('a vault can start with no account, even after a sign-in that was left half way', async () => {
  const { server } = await renderApp({ fresh: true, online: true });
  await press('Sign in with email');
  await enterCode(server, 'alex@example.com');
  await heading('What is your name?');
  await press('Back');
  await press('Stop');

  await press('Use on this device only');
  await press('Continue');
  expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
  await type('Your name', 'Alex');
  await press('Continue');
  await createHousehold('Maple');

  expect(vault.getState()).toMatchObject({ account: { email: null }, sync: { enabled: false } });
});

test('someone who lost their phrase starts again as a new person', async () => {
  const { server } = await renderApp({ fresh: true, online: true });
  await otherDevice(server);

  await press('Sign in with email');
  await enterCode(server, 'alex@example.com');
  await press('I lost my phrase');
  await press('Start again');
  await type('Your name', 'Alex again');
  await press('Continue');

  await heading('Hello, Alex again');
  expect(vault.getState()).toMatchObject({ account: { signedIn: true }, household: null });
});

test('a 401 leads to Sign in, with a way back into the vault, and a 403 to the Paywall', async () => {
  const { server } = await renderApp({ items: [NOTE], online: true });

  server.fault({ status: 401 });
  await heading('Sign in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
  await press('Back to my vault');
  await heading('Maple Street');

  server.fault();
  await vault.verifyCode({ code: '123456', email: 'alex@example.com', server: server.url });
  await synced(vault);
  server.fault({ status: 403 });
  await heading(/Premium/);
  expect(titles()).toEqual(['Spare key']);
});

test('signing in to an email that has a household can bring this device’s items into it', async () => {
  const { server } = await renderApp({
    fresh: true,
    online: true,
    prepare: async () => {
      await vault.startIdentity({ name: 'Alex' });
      await vault.createHousehold({ name: 'Maple Street', sync: false });
      await addItem(vault, NOTE);
    },
  });
  const phrase = await otherDevice(server);

  await press('Settings');
  await press(/^On this device only$/);
  await enterCode(server, 'alex@example.com');
  await heading('This email already has a household');
  expect(titles()).toEqual(['Spare key']);

  await type('Recovery phrase', phrase.join(' '));
  await press('Switch to that household');
  await heading('Oak Lane');
  await waitFor(() => expect(titles()).toEqual(['Boiler', 'Spare key']));
});

test('V11: a failed first read shows an error, and a retry finds everything', async () => {
  await renderApp({ items: [NOTE] });

  await restart(() => (phone.failingReads = 1));
  await heading('Your vault did not open');
  await press('Try again');

  await heading('Maple Street');
  expect(titles()).toEqual(['Spare key']);
});
