import { shop } from 'expo-iap';
import { Platform } from 'react-native';

import { createTestBilling, storeBilling } from '../billing';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

beforeEach(() => shop.reset());

test('lists the plans at their regular price, shortest first', async () => {
  expect(await storeBilling.getPlans()).toEqual([
    { id: 'premium_monthly', price: '€2,99' },
    { id: 'premium_yearly', price: '€24,99' },
  ]);
});

test('a purchase gives a receipt, stays open until it is delivered, and is never sold twice', async () => {
  const receipt = await storeBilling.purchase('premium_monthly');

  expect(receipt).toEqual({ store, productId: 'premium_monthly', token: 'token-0' });
  expect(shop.finished).toEqual([]);
  await storeBilling.finish(receipt);
  expect(shop.finished).toEqual(['token-0']);
  expect(await storeBilling.purchase('premium_yearly')).toEqual(receipt);
  expect(await storeBilling.restore()).toEqual([receipt]);
});

test('the entitlement runs to the end of the paid period', async () => {
  const [bought, ends] = [new Date(2026, 9, 31, 12).getTime(), new Date(2027, 1, 28, 12).getTime()];
  const now = jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 1, 10).getTime());

  expect(await storeBilling.entitlement()).toBeNull();
  shop.purchases.push({
    productId: 'premium_monthly',
    purchaseState: 'purchased',
    transactionDate: bought,
    ...(store === 'apple' && { expirationDateIOS: ends }),
  });
  expect(await storeBilling.entitlement()).toBe(ends);
  now.mockRestore();
});

test('cancelling is not an error', async () => {
  shop.outcome = 'user-cancelled';

  expect(await storeBilling.purchase('premium_yearly')).toBeNull();
});

test.each([
  ['pending', 'pending'],
  ['deferred-payment', 'pending'],
  ['network-error', 'store'],
])('a purchase that ends as %s fails as %s and grants nothing', async (outcome, reason) => {
  shop.outcome = outcome;

  await expect(storeBilling.purchase('premium_yearly')).rejects.toMatchObject({ reason });
  expect(await storeBilling.entitlement()).toBeNull();
});

test('only a development build has the test store', () => {
  expect(createTestBilling({})).toMatchObject({ store: 'test' });

  const release = jest.replaceProperty(process.env, 'NODE_ENV', 'production');
  const billing = createTestBilling({});
  release.restore();

  expect(billing).toBeNull();
});
