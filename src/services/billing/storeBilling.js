import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { endOfPeriod, PRODUCT_IDS } from './products';
import { failure } from '../../modules/failure';

const { AlreadyOwned, DeferredPayment, Pending, UserCancelled } = Iap.ErrorCode;

const STORE = Platform.OS === 'ios' ? 'apple' : 'google';

// Connecting again is harmless, and mends a connection that the store has dropped.
const connected =
  (call) =>
  async (...args) => {
    try {
      if (!(await Iap.initConnection())) throw new Error('The store refused the connection');

      return await call(...args);
    } catch (cause) {
      const reason = [DeferredPayment, Pending].includes(cause.code) ? 'pending' : 'store';
      throw failure(reason, { cause });
    }
  };

// On iOS the token is StoreKit's signed transaction.
const toReceipt = ({ productId, purchaseToken }) => ({ store: STORE, productId, token: purchaseToken });

// Play lists trials and discounts beside the base plan, which is the offer with a single price.
const basePlan = ({ subscriptionOffers }) =>
  subscriptionOffers?.find(({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1);

// Play also answers for a product that it does not sell here, with no offers.
const fetchOnSale = async (skus) => {
  const products = await Iap.fetchProducts({ skus, type: 'subs' });
  const onSale = products.filter((product) => STORE === 'apple' || basePlan(product));
  if (!onSale.length) throw new Error('The store has no plans');

  return onSale.sort((a, b) => skus.indexOf(a.id) - skus.indexOf(b.id));
};

const getPlans = async () =>
  (await fetchOnSale(PRODUCT_IDS)).map((product) => ({
    id: product.id,
    price: (basePlan(product) ?? product).displayPrice,
  }));

const owned = async () =>
  (await Iap.getAvailablePurchases()).filter(
    ({ productId, purchaseState }) => PRODUCT_IDS.includes(productId) && purchaseState === 'purchased',
  );

const receipts = async () => (await owned()).map(toReceipt);

// The outcome comes as an event; the request's own result says only that it was sent.
const requestOutcome = (sku, offerToken) => {
  const listeners = [];

  return new Promise((resolve, reject) => {
    listeners.push(
      Iap.purchaseUpdatedListener((bought) => bought.productId === sku && resolve(bought)),
      Iap.purchaseErrorListener(reject),
    );
    Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: [{ offerToken, sku }] } },
    }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
};

const purchase = async (sku) => {
  // Play would sell the yearly plan on top of the monthly one.
  const [running] = await receipts();
  if (running) return running;

  const [product] = await fetchOnSale([sku]);
  const bought = await requestOutcome(sku, basePlan(product)?.offerTokenAndroid).catch(async (error) => {
    if (error.code === UserCancelled) return undefined;
    const [missed] = error.code === AlreadyOwned ? await owned() : [];
    if (!missed) throw error;

    return missed;
  });
  if (bought?.purchaseState === 'pending') throw Object.assign(new Error('Not paid yet'), { code: Pending });

  return bought ? toReceipt(bought) : null;
};

const restore = async () => {
  await Iap.restorePurchases();

  return receipts();
};

// Play refunds a purchase that is not acknowledged within three days.
const finish = async ({ productId }) => {
  const bought = (await owned()).find((each) => each.productId === productId);
  if (bought && !bought.isAcknowledgedAndroid) await Iap.finishTransaction({ isConsumable: false, purchase: bought });
};

// The stores list a subscription only while it gives access. Play tells the device no expiry, so it is the next renewal.
const paidUntil = ({ expirationDateIOS, productId, renewalInfoIOS, transactionDate }) => {
  if (expirationDateIOS) return Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  let periods = 1;
  while (endOfPeriod(productId, transactionDate, periods) <= Date.now()) periods += 1;

  return endOfPeriod(productId, transactionDate, periods);
};

const entitlement = async () => Math.max(0, ...(await owned()).map(paidUntil)) || null;

const storeBilling = {
  store: STORE,
  getPlans: connected(getPlans),
  purchase: connected(purchase),
  restore: connected(restore),
  receipts: connected(receipts),
  finish: connected(finish),
  entitlement: connected(entitlement),
};

export { storeBilling };
