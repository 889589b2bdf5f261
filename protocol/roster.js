import { deriveId, digest, toHex } from './bytes.js';

const ROSTER_FORMAT = 1;

// Both lists run from least to most.
const ROLES = ['teen', 'adult', 'admin'];
const LEVELS = ['none', 'view', 'edit'];

const DEFAULT_CATEGORIES = [
  'home_utilities',
  'emergency_medical',
  'financial_legal',
  'mortgage',
  'services',
  'procedures',
  'travel_accounts',
];
// `household` is the hidden category whose key is the household key.
const CATEGORY_KINDS = ['household', ...DEFAULT_CATEGORIES, 'custom'];

const memberIdOf = (signKey) => deriveId('member', signKey);

// A key version is named by the key's hash, which lets a device check any key that it is handed.
const keyIdOf = (key) => deriveId('category-key', key);

// Signatures are malleable, so the chain links bodies alone.
const hashOf = ({ body }) => toHex(digest('entry', body));

const levelOf = (head, member, categoryId) => {
  const role = head.members[member]?.role;
  const category = head.categories[categoryId];
  if (!category || !role) return 'none';
  if (role === 'admin') return 'edit';

  const level = category.access[role];

  return role === 'teen' && level === 'edit' && !head.teenEdit ? 'view' : level;
};

const canSee = (head, member, categoryId) => levelOf(head, member, categoryId) !== 'none';

const isAdmin = (head, member) => head.members[member]?.role === 'admin';

const visibleCategories = (head, member) => Object.keys(head.categories).filter((id) => canSee(head, member, id));

const newestKey = (head, categoryId) => head.categories[categoryId]?.keys.at(-1);

const losesReader = (before, after, categoryId) =>
  Object.keys(before.members).some((id) => canSee(before, id, categoryId) && !canSee(after, id, categoryId));

const isClosedTo = (head, role, categoryId) => head?.categories[categoryId]?.access[role] === 'none';

// True if some role sees `to` and does not see `from`. A removed member has no head.
const reveals = (head, from, to) => ROLES.some((role) => isClosedTo(head, role, from) && !isClosedTo(head, role, to));

// The head that a chain ends in, for entries that were checked when they were stored.
const storedHead = (entries) => ({
  ...JSON.parse(entries.at(-1).body),
  genesis: hashOf(entries[0]),
  hash: hashOf(entries.at(-1)),
});

export {
  canSee,
  CATEGORY_KINDS,
  DEFAULT_CATEGORIES,
  hashOf,
  isAdmin,
  keyIdOf,
  levelOf,
  LEVELS,
  losesReader,
  memberIdOf,
  newestKey,
  reveals,
  ROLES,
  ROSTER_FORMAT,
  storedHead,
  visibleCategories,
};
