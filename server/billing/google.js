import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { PRODUCTS, STORE_TIMEOUT_MS } from './products.js';
import { insist, Refusal } from '../Refusal.js';

// A cancelled subscription runs to the end of its period. A refunded one is expired.
const ENTITLED = ['ACTIVE', 'CANCELED', 'IN_GRACE_PERIOD'].map((state) => `SUBSCRIPTION_STATE_${state}`);
const UNKNOWN_TOKEN = [400, 404, 410];

// The credentials are always given, since without them the library looks for a cloud's metadata service.
const createGoogleStore = ({ email, key, packageName }, send = fetch) => {
  const account = new auth.JWT({
    email,
    key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation: send, timeout: STORE_TIMEOUT_MS },
  });
  const { subscriptionsv2 } = androidpublisher({ auth: account, retry: false, version: 'v3' }).purchases;

  const lookUp = async (token, now) => {
    // Apart, so that the server's own bad credentials are not taken for a bad receipt.
    await account.getAccessToken();

    const { data } = await subscriptionsv2.get({ packageName, token }).catch(({ status }) => {
      throw UNKNOWN_TOKEN.includes(status) ? new Refusal('bad-receipt') : new Error(`Google Play answered ${status}.`);
    });
    const items = data.lineItems?.filter(({ expiryTime, productId }) => expiryTime && PRODUCTS.has(productId));
    insist(items?.length && data.subscriptionState !== 'SUBSCRIPTION_STATE_PENDING', 'bad-receipt');

    const expiry = Math.max(...items.map(({ expiryTime }) => Date.parse(expiryTime)));

    return {
      paidUntil: ENTITLED.includes(data.subscriptionState) ? expiry : Math.min(expiry, now),
      reference: token,
      replaces: data.linkedPurchaseToken,
    };
  };

  return {
    recheck: async (token, now) => (await lookUp(token, now)).paidUntil,
    verify: ({ token }, { now }) => {
      insist(/^\w[\w.-]*$/.test(token), 'bad-receipt');

      return lookUp(token, now);
    },
  };
};

export { createGoogleStore };
