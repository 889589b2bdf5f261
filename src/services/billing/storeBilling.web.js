// A browser has no app store.
const storeBilling = null;

export { storeBilling };
