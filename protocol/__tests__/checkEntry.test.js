import { draftFamily } from '../../server/testing/family.js';
import { createPerson, newId } from '../../server/testing/people.js';
import { toBase64 } from '../bytes.js';
import { checkEntry } from '../checkEntry.js';
import { hashOf } from '../roster.js';
import { STATEMENT } from '../signing.js';

const [admin, adult, teen, stranger] = ['Admin', 'Adult', 'Teen', 'Stranger'].map((name) => createPerson({}, name));
const family = draftFamily(admin);
const { adding, closed, hidden, open, removing } = family;
const [first] = family.entries;

for (const change of [adding(adult, 'adult'), adding(teen, 'teen')]) {
  family.entries.push(family.propose(admin, change).entry);
}

// Signs `entry` again as `by`, after `spoil` has changed its body.
const altered = (entry, by, spoil) => {
  const fields = JSON.parse(entry.body);
  spoil?.(fields);
  const body = JSON.stringify(fields);

  return { body, signature: by.sign(STATEMENT.entry(body)) };
};

// `edit` is followed by the rotation that it makes due, and `spoil` is not.
const check = (by, edit, spoil) => checkEntry(family.head(), altered(family.propose(by, edit).entry, by, spoil));

const setAccess = (id, levels) => (next) => Object.assign(next.categories[id].access, levels);
const setMember = (person, fields) => (next) => Object.assign(next.members[person.id], fields);
const setCategory = (id, fields) => (next) => Object.assign(next.categories[id], fields);
const set = (fields) => (next) => Object.assign(next, fields);
const addKey = (id) => (next) => next.categories[id].keys.push(newId());
const addCategory = (kind) => (next) => (next.categories[newId()] = { ...next.categories[hidden], kind });
const both =
  (...edits) =>
  (next) =>
    edits.forEach((edit) => edit(next));

test('a chain gives a head that names its first and its last entry', () => {
  const head = family.entries.reduce((before, entry) => checkEntry(before, entry), undefined);

  expect(head).toMatchObject({ genesis: hashOf(first), hash: hashOf(family.entries[2]), index: 2 });
  expect(Object.keys(head.members)).toEqual([admin.id, adult.id, teen.id]);
});

test.each([
  ['an admin admits someone who signed', admin, adding(stranger, 'adult')],
  ['an admin changes a role', admin, setMember(adult, { role: 'teen' })],
  ['an admin removes a member', admin, removing(teen)],
  ['an admin closes a category', admin, setAccess(open, { teen: 'none' })],
  ['an admin adds a category', admin, addCategory('custom')],
  ['an admin rotates a key', admin, addKey(open)],
  ['an admin hands over and leaves', admin, both(setMember(adult, { role: 'admin' }), removing(admin))],
  ['a teen leaves', teen, removing(teen)],
])('accepted: %s', (_, by, edit) => {
  expect(check(by, edit)).toMatchObject({ by: by.id, index: 3 });
});

const LOW_ORDER_KEY = toBase64(new Uint8Array(32));
const leaving = removing(teen);
const admitting = adding(stranger, 'adult');

// By the words of the refusal: what is wrong, who signs, the honest edit, and what spoils it.
const REFUSED = {
  'is malformed': [
    ['an unknown field', admin, undefined, set({ extra: 1 })],
    ['a newer format', admin, undefined, set({ format: 2 })],
    ['an unknown role', admin, undefined, setMember(teen, { role: 'owner' })],
    ['a name with a line break', admin, admitting, setMember(stranger, { name: 'A\nB' })],
  ],
  'does not follow': [
    ['a skipped index', admin, undefined, set({ index: 4 })],
    ['an older parent', admin, undefined, set({ prev: hashOf(first) })],
    ['another household', admin, undefined, set({ household: newId() })],
  ],
  'signature is wrong': [
    ["in an admin's name", adult, undefined, set({ by: admin.id })],
    ['by someone who admits themselves', stranger, adding(stranger, 'admin')],
  ],
  'can only leave': [
    ['an adult changes nothing', adult],
    ['an adult removes another', adult, leaving],
    ['an adult promotes themselves', adult, setMember(adult, { role: 'admin' })],
    ['leaving changes a role', teen, leaving, setMember(adult, { role: 'admin' })],
    ['leaving changes access', teen, leaving, setAccess(closed, { teen: 'view' })],
    ['leaving lets teens edit', teen, leaving, set({ teenEdit: true })],
    ['leaving adds a key', teen, leaving, addKey(open)],
    ['leaving ends a fork', teen, leaving, set({ merged: [hashOf(first)] })],
  ],
  'Only the role': [
    ['a swapped key', admin, setMember(teen, { boxKey: stranger.keys.boxKey })],
    ['a new name', admin, setMember(teen, { name: 'Other' })],
  ],
  'unusable key': [
    ["an id that is not the key's", admin, admitting, setMember(stranger, { signKey: teen.keys.signKey })],
    ['a low-order key', admin, admitting, setMember(stranger, { boxKey: LOW_ORDER_KEY })],
  ],
  'did not sign': [
    ['no proof', admin, admitting, setMember(stranger, { proof: undefined })],
    ['a proof for elsewhere', admin, admitting, setMember(stranger, { proof: draftFamily(admin).proofOf(stranger) })],
    ['a key that the proof does not cover', admin, admitting, setMember(stranger, { boxKey: teen.keys.boxKey })],
  ],
  'needs an admin': [
    ['the last admin leaves', admin, removing(admin)],
    ['the last admin steps down', admin, setMember(admin, { role: 'adult' })],
  ],
  'the household category': [
    ['adults edit it', admin, setAccess(hidden, { adult: 'edit' })],
    ['a second one', admin, addCategory('household')],
  ],
  'stay in the roster': [
    ['a category goes', admin, undefined, (next) => delete next.categories[open]],
    ['a kind changes', admin, setCategory(open, { kind: 'custom' })],
    ['a key is replaced', admin, setCategory(open, { keys: [newId()] })],
  ],
  'about to lose': [
    ['an admin who leaves rotates', admin, both(setMember(adult, { role: 'admin' }), removing(admin)), addKey(open)],
  ],
  'due rotation': [
    ['a removal keeps the key', admin, undefined, leaving],
    ['closing keeps the key', admin, undefined, setAccess(open, { teen: 'none' })],
    ['leaving hides it', teen, leaving, setCategory(open, { stale: false })],
    ['none is due', admin, undefined, setCategory(open, { stale: true })],
  ],
};

describe.each(Object.entries(REFUSED))('refused as "%s"', (words, cases) => {
  const reason = words === 'needs an admin' ? 'last-admin' : 'bad-entry';

  test.each(cases)('%s', (_, ...entry) => {
    expect(() => check(...entry)).toThrow(expect.objectContaining({ message: expect.stringContaining(words), reason }));
  });
});

test.each([
  ['nothing', undefined, 'is malformed'],
  ['a body that is not JSON', { ...first, body: '{' }, 'is malformed'],
  ['a later entry', family.entries[1], 'does not follow'],
  ['two founders', altered(first, admin, adding(adult, 'admin')), 'does not follow'],
  ["another's signature", altered(first, stranger), 'signature is wrong'],
  ['a founder who is no admin', altered(first, admin, setMember(admin, { role: 'adult' })), 'needs an admin'],
])('refused as a first entry: %s', (_, entry, words) => {
  expect(() => checkEntry(undefined, entry)).toThrow(words);
});
