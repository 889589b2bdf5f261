const API_VERSION = 1;

// Requests and answers both carry the version header. An answer without it came from a proxy, not from the API.
const HEADER = { household: 'x-household', version: 'x-household-api' };

// No 0, 1, I, L, O or U, which people misread.
const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const INVITE_LENGTH = 8;

// Every refusal's reason code and its HTTP status. 403 is for plan limits alone, since it opens the Paywall.
const REFUSALS = {
  invalid: 400,
  'bad-blob': 400,
  'bad-entry': 400,
  'bad-receipt': 400,
  'bad-signature': 400,
  'wrong-code': 400,
  'signed-out': 401,
  limit: 403,
  'no-household': 404,
  'not-found': 404,
  'unknown-key': 404,
  access: 409,
  elsewhere: 409,
  fork: 409,
  'last-admin': 409,
  'not-alone': 409,
  'old-key': 409,
  'other-email': 409,
  'other-household': 409,
  'receipt-used': 409,
  removed: 409,
  reset: 409,
  stale: 409,
  erased: 410,
  expired: 410,
  storage: 413,
  'too-large': 413,
  outdated: 426,
  'rate-limited': 429,
  unavailable: 503,
};

export { API_VERSION, HEADER, INVITE_ALPHABET, INVITE_LENGTH, REFUSALS };
