import { createHash, randomBytes } from 'node:crypto';

import { createPerson, newId, randomBase64 } from './people.js';
import { RECORD_FORMAT } from '../../protocol/records.js';
import { canSee, losesReader, newestKey, ROSTER_FORMAT, storedHead, visibleCategories } from '../../protocol/roster.js';
import { STATEMENT } from '../../protocol/signing.js';

const category = (kind, adult, teen) => ({ kind, access: { adult, teen }, keys: [newId()], stale: false });

// The server cannot open a grant or a record, so random bytes of the right shape serve.
const grantsFor = (head) =>
  Object.keys(head.members).flatMap((member) =>
    visibleCategories(head, member).flatMap((id) =>
      head.categories[id].keys.map((keyId) => ({
        category: id,
        keyId,
        member,
        from: randomBase64(32),
        sealed: randomBase64(72),
      })),
    ),
  );

const signEntry = (person, fields) => {
  const body = JSON.stringify({ ...fields, at: 1, by: person.id });

  return { body, signature: person.sign(STATEMENT.entry(body)) };
};

// A household as `admin` would make it on a device. Teens view `open` and cannot see `closed`.
const draftFamily = (admin) => {
  const [id, hidden, open, closed] = Array.from({ length: 4 }, newId);
  const genesis = signEntry(admin, {
    format: ROSTER_FORMAT,
    household: id,
    index: 0,
    prev: null,
    teenEdit: false,
    members: { [admin.id]: { ...admin.keys, name: admin.name, role: 'admin' } },
    categories: {
      [hidden]: category('household', 'view', 'view'),
      [open]: category('home_utilities', 'edit', 'view'),
      [closed]: category('mortgage', 'edit', 'none'),
    },
  });

  const family = {
    admin,
    closed,
    entries: [genesis],
    hidden,
    id,
    open,
    head: () => storedHead(family.entries),
    upload: (extra) => ({ entries: family.entries, grants: grantsFor(family.head()), ...extra }),
    marker: (by) => ({ at: 5, by: by.id, signature: by.sign(STATEMENT.erase(id, 5)) }),
    proofOf: (person) => person.sign(STATEMENT.join(family.head().genesis, person.keys)),

    // The next entry, which `edit` shapes, with any rotation that it makes due.
    propose: (by, edit) => {
      const before = family.head();
      const { genesis: _, hash, merged, ...next } = family.head();
      Object.assign(next, { index: before.index + 1, prev: hash });
      edit?.(next);

      for (const [key, entry] of Object.entries(next.categories)) {
        if (!entry.stale && !losesReader(before, next, key)) continue;

        entry.stale = !canSee(next, by.id, key);
        if (!entry.stale) entry.keys.push(newId());
      }

      return { entry: signEntry(by, next), grants: grantsFor(next) };
    },

    commit: async (by, route, edit) => {
      const change = family.propose(by, edit);
      await by.must(route, change);
      family.entries.push(change.entry);
    },

    adding: (person, role) => {
      const member = { ...person.keys, name: person.name, role, proof: family.proofOf(person) };

      return (next) => (next.members[person.id] = member);
    },

    removing: (person) => (next) => delete next.members[person.id],

    ask: async (person) => {
      await person.must('POST /join', { code: (await admin.must('POST /invites')).code });

      return Object.assign(person, { household: id });
    },

    add: async (role) => {
      const person = await family.ask(await createPerson(admin.server, role).signIn());
      await family.commit(admin, `POST /members/${person.id}/approve`, family.adding(person, role));

      return person;
    },

    create: (fields) => {
      const { category: home = open } = fields ?? {};
      const envelope = {
        format: RECORD_FORMAT,
        category: home,
        kind: 'item',
        id: newId(),
        parent: null,
        version: 1,
        writeId: newId(),
        keyId: newestKey(family.head(), home),
        state: 'live',
        blob: null,
        body: randomBase64(300),
      };

      return { base: null, envelope: { ...envelope, ...fields } };
    },

    edit: ({ envelope: { body, keyId, version, writeId, ...kept } }, fields) => ({
      ...family.create({ ...kept, version: version + 1, ...fields }),
      base: writeId,
    }),

    attach: ({ envelope }, bytes = randomBytes(100)) => {
      const blob = { sha256: createHash('sha256').update(bytes).digest('hex'), size: bytes.length };
      const write = family.create({ blob, category: envelope.category, kind: 'attachment', parent: envelope.id });

      return { bytes, path: `/attachments/${write.envelope.id}`, write };
    },
  };

  return family;
};

const createFamily = async (server) => {
  const admin = await createPerson(server, 'admin').signIn();
  const family = draftFamily(admin);

  await admin.must('POST /households', family.upload());
  admin.household = family.id;

  return family;
};

export { createFamily, draftFamily };
