import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { PRODUCTS, STORE_TIMEOUT_MS } from './products.js';
import { insist, Refusal } from '../Refusal.js';

// The environment comes from the server's settings alone, since the library skips signatures in its local ones.
const createAppleStore = (
  { appId, bundleId, environment, issuerId, key, keyId, onlineChecks = true, roots },
  send = fetch,
) => {
  class Client extends AppStoreServerAPIClient {
    makeFetchRequest(path, query, method, body, headers) {
      return send(`${this.urlBase}${path}?${query}`, {
        body,
        headers,
        method,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
    }
  }

  const client = new Client(key, keyId, issuerId, bundleId, environment);
  const verifier = new SignedDataVerifier(roots, onlineChecks, environment, bundleId, appId);

  const recheck = async (reference) => {
    const { data } = await client.getAllSubscriptionStatuses(reference);
    const latest = data
      .flatMap((group) => group.lastTransactions)
      .find((last) => last.originalTransactionId === reference);
    insist(latest, 'bad-receipt');

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    if (latest.status === Status.REVOKED || transaction.revocationDate || !PRODUCTS.has(transaction.productId))
      return 0;
    if (latest.status !== Status.BILLING_GRACE_PERIOD) return transaction.expiresDate;

    return (await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo)).gracePeriodExpiresDate;
  };

  // A signed transaction proves a purchase, but not that it still stands, so Apple is asked as well.
  const verify = async ({ token }) => {
    const { originalTransactionId: reference, productId } = await verifier
      .verifyAndDecodeTransaction(token)
      .catch((error) => {
        throw new Refusal(
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE ? 'unavailable' : 'bad-receipt',
        );
      });
    insist(PRODUCTS.has(productId), 'bad-receipt');

    return { paidUntil: await recheck(reference), reference };
  };

  return { recheck, verify };
};

export { createAppleStore };
