const MB = 1024 * 1024;
const DAY_MS = 24 * 60 * 60 * 1000;

const PLANS = {
  free: { attachments: 10, items: 100, members: 4 },
  premium: { attachments: 500, items: Infinity, members: 12 },
};

// The plan total that a live record of each kind counts towards.
const COUNTED = { attachment: 'attachments', item: 'items' };

// AES-GCM adds a 12-byte nonce and a 16-byte tag.
const SEAL_OVERHEAD = 28;

const LIMITS = {
  blobBytes: 10 * MB + SEAL_OVERHEAD,
  bodyChars: 4 * MB,
  categories: 64,
  dataBytes: 128 * 1024,
  entryChars: MB,
  fileBytes: 10 * MB,
  history: 20,
  inviteMs: 3 * DAY_MS,
  nameChars: 60,
  operations: 500,
  pullChars: 4 * MB,
  pullRecords: 1000,
  requestBytes: 24 * MB,
  rosterEntries: 5000,
  // Two full branches of a fork can be joined.
  rosterMembers: 2 * PLANS.premium.members,
  trashMs: 30 * DAY_MS,
  waitSeconds: 25,
  writes: 5000,
};

const planAt = (premiumUntil, now) => (premiumUntil > now ? 'premium' : 'free');

export { COUNTED, DAY_MS, LIMITS, MB, planAt, PLANS, SEAL_OVERHEAD };
