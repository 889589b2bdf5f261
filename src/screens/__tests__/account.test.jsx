import { render, screen, waitFor } from '@testing-library/react-native';
import React from 'react';

import App from '../../../App';
import { synced } from '../../../test/household';
import { nodeRequire } from '../../../test/outsideJest';
import { phone } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';
import { tap, typeIn } from '../../../test/taps';
import { vault } from '../../store';

const { addItem, createAdmin } = nodeRequire('../src/vault/testing/index.js');

const NOTE = { title: 'Spare key' };

const heading = (name) => screen.findByRole('heading', { name });
const titles = () =>
  vault
    .getRecords()
    .map(({ data }) => data.title)
    .sort();

const enterCode = async (server, email) => {
  await typeIn('Email', email);
  await typeIn('Server address', server.url);
  await tap('Send code');
  await typeIn('Six-digit code', '123 456');
  await tap('Sign in');
};

const createHousehold = async (name) => {
  await tap(/Create a household/);
  await typeIn('Household name', name);
  await tap('Continue');
  const words = (await screen.findAllByTestId('phrase-word')).map(({ props }) => props.children);
  await tap('I have written it down');
  await tap('Create household');
  expect(await screen.findAllByText(/^This is not word (3|11|19) /)).toHaveLength(3);
  expect(vault.getState().household).toBeNull();

  for (const position of [3, 11, 19]) await typeIn(`Word ${position}`, ` ${words[position - 1].toUpperCase()}`);
  await tap('Create household');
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

  await tap('Sign in with email');
  await typeIn('Email', 'alex@example');
  await typeIn('Server address', 'http://vault.example.com');
  await tap('Send code');
  expect(await screen.findByText(/needs HTTPS/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();

  await enterCode(server, 'Alex@Example.com ');
  await typeIn('Your name', 'Alex');
  await tap('Continue');
  await createHousehold('Maple');

  expect(screen.getAllByText('0 items')).toHaveLength(7);
  expect(vault.getState()).toMatchObject({
    account: { email: 'alex@example.com', phraseConfirmed: true },
    sync: { enabled: true },
  });
});

test('a vault can start with no account, even after a sign-in that was left half way', async () => {
  const { server } = await renderApp({ fresh: true, online: true });
  await tap('Sign in with email');
  await enterCode(server, 'alex@example.com');
  await heading('What is your name?');
  await tap('Back');
  await tap('Stop');

  await tap('Use on this device only');
  await tap('Continue');
  expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
  await typeIn('Your name', 'Alex');
  await tap('Continue');
  await createHousehold('Maple');

  expect(vault.getState()).toMatchObject({ account: { email: null }, sync: { enabled: false } });
});

test('someone who lost their phrase starts again as a new person', async () => {
  const { server } = await renderApp({ fresh: true, online: true });
  await otherDevice(server);

  await tap('Sign in with email');
  await enterCode(server, 'alex@example.com');
  await tap('I lost my phrase');
  await tap('Start again');
  await typeIn('Your name', 'Alex again');
  await tap('Continue');

  await heading('Hello, Alex again');
  expect(vault.getState()).toMatchObject({ account: { signedIn: true }, household: null });
});

test('a 401 leads to Sign in, with a way back into the vault, and a 403 to the Paywall', async () => {
  const { server } = await renderApp({ items: [NOTE], online: true });

  server.fault({ status: 401 });
  await heading('Sign in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
  await tap('Back to my vault');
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

  await tap('Settings');
  await tap(/^On this device only$/);
  await enterCode(server, 'alex@example.com');
  await heading('This email already has a household');
  expect(titles()).toEqual(['Spare key']);

  await typeIn('Recovery phrase', phrase.join(' '));
  await tap('Switch to that household');
  await heading('Oak Lane');
  await waitFor(() => expect(titles()).toEqual(['Boiler', 'Spare key']));
});

test('V11: a failed first read shows an error, and a retry finds everything', async () => {
  await renderApp({ items: [NOTE] });

  await restart(() => (phone.failingReads = 1));
  await heading('Your vault did not open');
  await tap('Try again');

  await heading('Maple Street');
  expect(titles()).toEqual(['Spare key']);
});
