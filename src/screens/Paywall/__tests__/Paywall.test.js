import { screen, waitFor } from '@testing-library/react-native';
import { shop } from 'expo-iap';

import { setAppState } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { tap } from '../../../../test/taps';
import { vault } from '../../../store';

const openPaywall = async () => {
  await tap('Settings');
  await tap(/^Subscription/);
};

const expectPlan = (name) => waitFor(() => expect(vault.getState().plan.name).toBe(name));

const reopen = () => ['background', 'active'].forEach(setAppState);

beforeEach(() => shop.reset());

test('with sync off the store decides: a retry while it is unreachable, a late payment, and a refund', async () => {
  Object.assign(shop, { outcome: 'pending', reachable: false });
  await renderApp();
  await openPaywall();
  expect(await screen.findByText(/The store can’t be reached/)).toBeOnTheScreen();

  shop.reachable = true;
  await tap('Try again');
  await tap('Subscribe for €2,99 a month');
  expect(await screen.findByText(/waiting for payment/)).toBeOnTheScreen();
  expect(vault.getState().plan.name).toBe('free');

  shop.purchases[0].purchaseState = 'purchased';
  reopen();
  expect(await screen.findByText(/^Premium until/)).toBeOnTheScreen();
  await waitFor(() => expect(shop.finished).toContain('token-0'));

  shop.purchases = [];
  reopen();
  await expectPlan('free');
});

test('Restore purchases brings Premium to a new phone', async () => {
  await renderApp();
  await tap('Settings');
  await tap('Restore purchases');
  expect(await screen.findByText('No subscription was found to restore.')).toBeOnTheScreen();

  shop.purchases.push({
    expirationDateIOS: Date.now() + 1e9,
    productId: 'premium_yearly',
    purchaseState: 'purchased',
    purchaseToken: 'earlier',
    transactionDate: Date.now(),
  });
  await tap('Restore purchases');
  await expectPlan('premium');
});

test('someone who is not an admin is told whom to ask, and offered nothing to buy', async () => {
  await renderApp({ role: 'adult' });
  await openPaywall();

  expect(await screen.findByText('Ask an admin to get Premium: Sam.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});
