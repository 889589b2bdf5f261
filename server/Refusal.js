import { REFUSALS } from '../protocol/api.js';

const MESSAGES = {
  access: 'Your role does not allow this.',
  'bad-blob': 'The file does not match its record.',
  'bad-receipt': 'The store does not confirm this purchase.',
  'bad-signature': 'The signature is wrong, or was made for another server.',
  erased: 'This household was erased from the server.',
  expired: 'This code has expired',
  fork: 'The server holds a different history of this household.',
  'last-admin': 'A household needs an admin.',
  limit: 'The plan does not allow more.',
  'no-household': 'There is no such household.',
  'not-alone': 'The household has other members.',
  'not-found': 'That was not found.',
  'other-email': 'This key belongs to another email address.',
  'other-household': 'This account already has a household.',
  outdated: 'This app is too old for the server. Update it.',
  'rate-limited': 'Too many tries. Try again later.',
  'receipt-used': 'This purchase belongs to another household.',
  removed: 'You are no longer a member of this household.',
  reset: 'The server was restored or reset since this device last synced.',
  'signed-out': 'Sign in again.',
  stale: 'The household has changed. Sync and try again.',
  storage: 'The household has used up its storage on this server.',
  'too-large': 'The request is too large.',
  unavailable: 'The server cannot do this now. Try again later.',
  'unknown-key': 'No account has this key.',
  'wrong-code': 'The code is wrong or has expired.',
};

class Refusal extends Error {
  constructor(reason, { message = MESSAGES[reason], ...details } = {}) {
    super(message);
    this.status = REFUSALS[reason];
    this.answer = { reason, message, ...details };
  }
}

const insist = (condition, reason, details) => {
  if (!condition) throw new Refusal(reason, details);
};

export { insist, Refusal };
