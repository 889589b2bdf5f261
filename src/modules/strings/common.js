const CATEGORY_NAMES = {
  emergency_medical: 'Emergency & Medical',
  financial_legal: 'Financial & Legal',
  home_utilities: 'Home & Utilities',
  mortgage: 'Mortgage',
  procedures: 'Family Procedures',
  services: 'Services & Professionals',
  travel_accounts: 'Travel & Accounts',
};

const LOCKED = 'Locked – ask an admin to re-share';

const PROBLEMS = {
  access: 'Your role does not allow this. Ask an admin of your household.',
  'bad-blob': 'The file was damaged on its way. Try again.',
  'bad-entry': 'The server did not accept this change to the household. Sync, then try again.',
  'bad-phrase': 'These words are not a recovery phrase. Check their spelling and their order.',
  'bad-receipt': 'The purchase could not be confirmed. Try Restore purchases.',
  'bad-signature': 'The server could not confirm this device. Check the server’s address, then sign in again.',
  damaged: 'This is damaged and cannot be opened.',
  'disk-full': 'This device is out of space, so nothing was saved. Free some space and try again.',
  elsewhere: 'Someone moved this to another category. Sync, then try again.',
  erased: 'This household’s copy on the server was erased. What is on this device is still here.',
  expired: 'This code has expired',
  fork: 'The server and this device disagree about who is in the household. An admin can settle it under Sync.',
  invalid: 'Something in this was not accepted. Check what you typed and try again.',
  'last-admin': 'A household needs at least one admin. Make someone else an admin first.',
  limit: 'Your household has reached the limit of its plan. Everything already saved stays open.',
  'no-household': 'The server does not have this household.',
  'not-alone': 'This is only possible while you are the household’s only member.',
  'not-found': 'This could not be found. It may have been deleted.',
  offline: 'The server cannot be reached. Check your connection and try again.',
  'old-key': 'The household’s keys have changed. Sync, then try again.',
  'other-email': 'This vault belongs to another email address. Sign in with that one.',
  'other-household': 'This account already belongs to another household.',
  outdated: 'This app is too old for the server. Update it to keep syncing.',
  'rate-limited': 'Too many tries. Wait a while, then try again.',
  'receipt-used': 'This purchase already belongs to another household.',
  removed: 'You are no longer a member of this household.',
  reset: 'The server was restored from a backup. Sync, then try again.',
  'signed-out': 'Sign in again to do this. Everything on this device is safe.',
  stale: 'Someone else changed this at the same time. Try again.',
  storage: 'The server has no room left for this household. Delete files that you no longer need.',
  'too-large': 'This is too large to save. Shorten it, or split it in two.',
  unavailable: 'The server is busy. Try again in a moment.',
  'unknown-key': 'This recovery phrase does not belong to an account on this server.',
  'wrong-code': 'That code is not right, or is too old. Check it, or ask for a new one.',
  'wrong-phrase': 'That is a recovery phrase, but not the one for this vault.',
};

const problem = ({ count, position, reason } = {}) => {
  if (reason === 'bad-phrase' && position) return `Word ${position} is not a recovery word. Check its spelling.`;
  if (reason === 'bad-phrase' && count !== undefined) return `A recovery phrase has 24 words. This has ${count}.`;

  return PROBLEMS[reason] ?? 'Something went wrong. Please try again.';
};

const common = {
  add: 'Add',
  appName: 'Household',
  back: 'Back',
  cancel: 'Cancel',
  categoryName: ({ kind, name }) => CATEGORY_NAMES[kind] ?? name ?? LOCKED,
  choose: 'Choose',
  clear: (label) => `Clear ${label}`,
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  count: (amount, one, many = `${one}s`) => `${amount} ${amount === 1 ? one : many}`,
  crash: { text: 'Everything you saved is still there.', title: 'Something went wrong' },
  delete: 'Delete',
  discard: 'Discard',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  leave: { cancel: 'Keep editing', text: 'What you typed here has not been saved.', title: 'Discard your changes?' },
  loading: 'Loading',
  locked: LOCKED,
  more: 'More',
  opening: {
    elsewhere: {
      action: 'Use it here',
      text: 'Your vault is open in one tab at a time. If you were filling in a form there, save it first.',
      title: 'Open in another tab',
    },
    failed: {
      text: 'This device’s storage did not answer. Nothing was changed or erased.',
      title: 'Your vault did not open',
    },
    insecure: {
      text: 'A browser encrypts only on a secure address. Open this server at an address that starts with https://.',
      title: 'This address needs HTTPS',
    },
  },
  problem,
  remove: 'Remove',
  required: 'Fill this in.',
  retry: 'Try again',
  roles: { admin: 'Admin', adult: 'Adult', teen: 'Teen' },
  save: 'Save',
  share: 'Share',
  undo: 'Undo',
};

export { common };
