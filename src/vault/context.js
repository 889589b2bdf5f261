import { createLock } from './async.js';
import { toHex } from '../../protocol/bytes.js';

const NO_SYNC = {
  // True until the device holds everything that the server has. Nothing is sent, and absence proves nothing.
  behind: false,
  cursor: 0,
  enabled: false,
  first: false,
  lastSyncAt: null,
  missingBlobs: [],
  premiumUntil: null,
  pulled: null,
  pushed: null,
  totals: { attachments: 0, items: 0 },
};

// Small state that is sealed, stored by name and loaded at start.
const EMPTY_META = {
  account: null,
  counter: 1,
  device: null,
  entitlement: null,
  former: null,
  intents: [],
  joining: null,
  keys: {},
  notices: [],
  // The member ids that this device's user had before the present identity.
  predecessors: [],
  receipt: null,
  removed: null,
  roster: null,
  snapshot: null,
  staged: [],
  sync: NO_SYNC,
};

const emptyData = () => ({
  // The shown attachments that open, by id.
  attachments: new Map(),
  // Ids of children by parent, and of conflict copies by original. Both only grow; `held` says what exists.
  children: new Map(),
  copies: new Map(),
  counts: { held: { attachments: 0, items: 0 }, shown: { attachments: 0, items: 0 } },
  deviceKey: null,
  dirtyShards: new Set(),
  folds: new Map(),
  // What the server is known to hold, opened: by id, one row for each category that the id has been in.
  held: new Map(),
  identity: null,
  importedKeys: new Map(),
  meta: EMPTY_META,
  // The shown records that name the household and its categories, by id.
  names: new Map(),
  // Steps that wait to be sent, by the id of the record at the root of their family.
  queues: new Map(),
  records: [],
  refusals: new Map(),
  // All other records that the user sees, by id. `records` is an immutable list of them.
  shown: new Map(),
  stamp: 0,
  successor: null,
});

// What the network last said. None of it is stored.
const emptyStatus = () => ({
  anyLocked: false,
  // The pending members whose words an admin has been shown, by id.
  candidates: new Map(),
  clockSkew: 0,
  fork: null,
  gatherProblem: undefined,
  healed: false,
  missingGrants: [],
  // The server says that the account is in another household; `offered` is that one, once the user has been shown it.
  moved: false,
  offered: null,
  pendingMembers: 0,
  problem: null,
  rejectedKeys: [],
  rotating: 0,
  rotationDue: true,
  serverTime: 0,
  stuck: new WeakSet(),
  sweepDue: true,
  // Each map and set is by attachment id.
  traffic: {
    asked: new Set(),
    failures: new Map(),
    full: new Set(),
    metered: false,
    moving: new Map(),
    uploaded: new Map(),
  },
  trashCheckedAt: 0,
  waits: new Map(),
});

// The engine's whole state. Every change to stored state runs inside `exclusive`; network calls never do.
const createContext = (ports) => ({
  ...emptyData(),
  // The id that a sign-in has given the server, until there is somewhere to store it.
  deviceId: undefined,
  downloads: new Map(),
  // Raised whenever an answer that is still on its way must no longer be believed.
  epoch: 0,
  erasing: undefined,
  exclusive: createLock(),
  // Names of the encrypted files on the device, and of those that a restore is about to claim.
  files: new Set(),
  keptFiles: new Set(),
  // An identity that the keychain kept through a reinstall.
  leftover: undefined,
  listeners: new Set(),
  locked: false,
  onChange: undefined,
  opened: false,
  poll: undefined,
  ports,
  published: undefined,
  requests: new Set(),
  sending: createLock(),
  // The token that a code has bought, until an identity proves it.
  signIn: undefined,
  status: emptyStatus(),
  transferring: createLock(),
  wakes: 0,
});

const newId = ({ ports }) => toHex(ports.cipher.randomBytes(16));

const headOf = ({ meta }) => meta.roster?.head;

// Ends every request in flight and disowns its answer.
const interrupt = (vault) => {
  vault.epoch += 1;
  vault.requests.forEach((request) => request.abort());
};

export { createContext, emptyData, emptyStatus, headOf, interrupt, newId, NO_SYNC };
