// The subscriptions that give Premium, and the days that one period can last.
const PRODUCTS = new Map([
  ['premium_monthly', 31],
  ['premium_yearly', 366],
]);

const STORE_TIMEOUT_MS = 15000;

export { PRODUCTS, STORE_TIMEOUT_MS };
