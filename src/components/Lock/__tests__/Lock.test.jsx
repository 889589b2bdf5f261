import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

import { phone, setAppState } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { tap, typeIn } from '../../../../test/taps';
import { App } from '../../../App';
import { keystore } from '../../../services/keystore';
import { vault } from '../../../store';

const ITEM = { pinned: true, template: 'wifi', title: 'Attic Wi-Fi', values: { password: 'wolfsbane-42' } };

const heading = (name) => screen.findByRole('heading', { name });

const stayAway = async (minutes) => {
  setAppState('background');
  await screen.findByTestId('cover');

  const later = Date.now() + minutes * 60_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  setAppState('active');
  clock.mockRestore();
  await waitFor(() => expect(screen.queryByTestId('cover')).toBeNull());
};

test('V7: a phone with a screen lock starts locked, and locks again over an open sheet', async () => {
  phone.biometrics = 'refuses';
  await renderApp({ items: [ITEM] });

  await screen.findByText(/^Not unlocked/);
  expect(screen.queryByText(/Attic|Maple/)).toBeNull();

  phone.biometrics = 'accepts';
  await tap('Unlock');
  await tap(/^Attic Wi-Fi/);
  await tap('More');
  await screen.findByText('Duplicate');

  phone.biometrics = 'refuses';
  await stayAway(4.9);
  expect(screen.getByText('Duplicate')).toBeVisible();

  await stayAway(5);
  await heading('Your vault is locked');
  expect(screen.queryByText(/Attic|Duplicate/)).toBeNull();
  expect(screen.getByText('Duplicate', { includeHiddenElements: true })).not.toBeVisible();

  phone.biometrics = 'accepts';
  await tap('Unlock');
  expect(await screen.findByText('Duplicate')).toBeVisible();
});

test('V8: the app is covered while it is away, and a shown secret is masked on return', async () => {
  await renderApp({ items: [ITEM] });
  expect(Platform.OS === 'ios' ? phone.switcherProtected : phone.screenProtected).toBe(true);

  await tap(/^Attic Wi-Fi/);
  await tap('Show Password');
  await screen.findByText('wolfsbane-42');
  await stayAway(0);

  expect(screen.getByRole('button', { name: 'Show Password' })).toBeVisible();
  expect(screen.queryByText('wolfsbane-42', { includeHiddenElements: true })).toBeNull();
});

test('a window that the system rebuilt while the app was away is uncovered, and hidden from the switcher', async () => {
  await renderApp();
  setAppState('background');
  await screen.findByTestId('cover');

  screen.unmount();
  Object.assign(phone, { screenProtected: false, switcherProtected: false });
  setAppState('active');
  render(<App />);

  await heading('Maple Street');
  await waitFor(() => expect(screen.queryByTestId('cover')).toBeNull());
  expect(Platform.OS === 'ios' ? phone.switcherProtected : phone.screenProtected).toBe(true);
});

test('showing the phrase and turning the lock off each need a fresh unlock', async () => {
  phone.biometrics = 'accepts';
  await renderApp();
  await tap('Settings');
  fireEvent.press(await screen.findByRole('radio', { name: '1 min' }));
  await screen.findByRole('radio', { checked: true, name: '1 min' });

  phone.biometrics = 'refuses';
  await fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await tap(/^Recovery phrase/);
  await tap('Show phrase');
  expect(screen.queryByTestId('phrase-word')).toBeNull();

  phone.biometrics = 'accepts';
  await tap('Show phrase');
  expect(await screen.findAllByTestId('phrase-word')).toHaveLength(24);

  phone.biometrics = 'refuses';
  await stayAway(1);
  await heading('Your vault is locked');
  expect(screen.queryByTestId('phrase-word', { includeHiddenElements: true })).toBeNull();
});

test('with no screen lock a PIN is offered, only this vault’s phrase stands in for it, and signing out forgets it', async () => {
  await renderApp();
  await tap('Set a PIN');
  await typeIn('New PIN', '4071');
  await typeIn('Repeat the PIN', '4017');
  await tap('Save PIN');
  await screen.findByText('The two PINs are not the same.');
  await typeIn('Repeat the PIN', '4071');
  await tap('Save PIN');
  await screen.findByText('PIN set');

  await stayAway(5);
  await typeIn('PIN', '1111');
  await tap('Unlock');
  await screen.findByText('That is not your PIN.');
  expect(JSON.parse(await keystore.read('app-lock'))).toMatchObject({ failures: 1 });

  await tap('Use my recovery phrase');
  await typeIn('Recovery phrase', `${'abandon '.repeat(23)}art`);
  await tap('Unlock');
  await screen.findByText(/not the one for this vault/);
  expect(screen.queryByText('Maple Street')).toBeNull();

  await vault.signOut();
  await screen.findByRole('button', { name: 'Sign in with email' });
  await waitFor(async () => expect(await keystore.read('app-lock')).toBeNull());
});

test('a lock that cannot be read keeps the vault shut', async () => {
  await renderApp({ prepare: () => jest.spyOn(keystore, 'read').mockRejectedValueOnce(new Error('Keychain is busy')) });

  await heading('Your vault did not open');
  expect(screen.queryByText('Maple Street')).toBeNull();
  await tap('Try again');
  await heading('Maple Street');
});
