// `shop` is the store's side. `outcome` is how the next purchase ends: a purchase state or an error code.
jest.mock('expo-iap', () => {
  const { ErrorCode } = jest.requireActual('../../node_modules/expo-iap/build/types');
  const onIOS = () => jest.requireActual('react-native').Platform.OS === 'ios';
  const [updates, errors] = [new Set(), new Set()];
  const PLANS = { premium_monthly: ['€2,99', 30], premium_yearly: ['€24,99', 365] };

  const shop = {
    reset: () => Object.assign(shop, { finished: [], outcome: 'purchased', purchases: [], reachable: true }),
  };
  shop.reset();

  const failure = (code) => Object.assign(new Error(code), { code });

  const listen = (listeners) => (listener) => {
    listeners.add(listener);

    return { remove: () => listeners.delete(listener) };
  };

  const offer = (offerTokenAndroid, ...prices) => ({
    displayPrice: prices[0],
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
  });

  const product = (id) => {
    const [price] = PLANS[id];
    const subscriptionOffers = [offer(`${id}/trial`, 'Free', price), offer(`${id}/base`, price)];

    return onIOS() ? { displayPrice: price, id } : { displayPrice: 'Free', id, subscriptionOffers };
  };

  const sell = (productId) => {
    const purchase = {
      productId,
      purchaseState: shop.outcome,
      purchaseToken: `token-${shop.purchases.length}`,
      transactionDate: Date.now(),
      ...(onIOS() ? { expirationDateIOS: Date.now() + PLANS[productId][1] * 864e5 } : { isAcknowledgedAndroid: false }),
    };
    shop.purchases.push(purchase);
    updates.forEach((listener) => listener(purchase));
  };

  return {
    shop,
    ErrorCode,
    fetchProducts: async ({ skus }) => skus.map(product).reverse(),
    finishTransaction: async ({ purchase }) => {
      shop.finished.push(purchase.purchaseToken);
      if (!onIOS()) purchase.isAcknowledgedAndroid = true;
    },
    getAvailablePurchases: async () => shop.purchases,
    initConnection: async () => {
      if (!shop.reachable) throw failure(ErrorCode.InitConnection);

      return true;
    },
    purchaseErrorListener: listen(errors),
    purchaseUpdatedListener: listen(updates),
    requestPurchase: async ({ request: { apple, google } }) => {
      const sku = onIOS() ? apple.sku : google.skus[0];
      if (!onIOS() && google.subscriptionOffers[0].offerToken !== `${sku}/base`)
        throw failure(ErrorCode.SkuOfferMismatch);
      if (['purchased', 'pending'].includes(shop.outcome)) sell(sku);
      else errors.forEach((listener) => listener(failure(shop.outcome)));

      return [];
    },
    restorePurchases: async () => {},
  };
});
