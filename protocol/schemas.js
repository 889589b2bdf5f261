import * as z from 'zod/mini';

import { INVITE_LENGTH } from './api.js';
import { LIMITS, SEAL_OVERHEAD } from './limits.js';
import { hasContent, KINDS, PARENT_KIND, STATES } from './records.js';
import { CATEGORY_KINDS, LEVELS, ROLES, ROSTER_FORMAT } from './roster.js';

const pattern = (regex) => z.string().check(z.regex(regex));
const text = (max) => z.string().check(z.minLength(1), z.maxLength(max));
const integer = (min, max = 2 ** 31 - 1) => z.int().check(z.gte(min), z.lte(max));
const list = (schema, min, max) => z.array(schema).check(z.minLength(min), z.maxLength(max));
const table = (schema, max) => z.record(id, schema).check(z.refine((rows) => Object.keys(rows).length <= max));

const id = pattern(/^[0-9a-f]{32}$/);
const hash = pattern(/^[0-9a-f]{64}$/);
const publicKey = pattern(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);
const signature = pattern(/^[A-Za-z0-9+/]{86}==$/);
const time = integer(0, Number.MAX_SAFE_INTEGER);
const name = text(LIMITS.nameChars).check(z.regex(/^\P{Cc}*$/u));
const email = z.pipe(z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254)), z.email());

const entryBody = z.strictObject({
  format: z.literal(ROSTER_FORMAT),
  household: id,
  index: integer(0, LIMITS.rosterEntries - 1),
  prev: z.nullable(hash),
  merged: z.optional(list(hash, 1, LIMITS.rosterEntries)),
  by: id,
  at: time,
  teenEdit: z.boolean(),
  members: table(
    z.strictObject({ signKey: publicKey, boxKey: publicKey, name, role: z.enum(ROLES), proof: z.optional(signature) }),
    LIMITS.rosterMembers,
  ),
  categories: table(
    z.strictObject({
      kind: z.enum(CATEGORY_KINDS),
      access: z.strictObject({ adult: z.enum(LEVELS), teen: z.enum(LEVELS) }),
      keys: list(id, 1, LIMITS.rosterEntries),
      stale: z.boolean(),
    }),
    LIMITS.categories,
  ),
});

const signedEntry = z.object({ body: text(LIMITS.entryChars), signature });

// `from` is a one-time public key; `sealed` is a nonce and the boxed 32-byte key.
const grant = z.object({
  category: id,
  keyId: id,
  member: id,
  from: publicKey,
  sealed: pattern(/^[A-Za-z0-9+/]{96}$/),
});
const grants = list(grant, 0, 50000);

const envelope = z
  .object({
    format: integer(1),
    category: id,
    kind: z.enum(KINDS),
    id,
    parent: z.nullable(id),
    version: integer(1),
    writeId: id,
    keyId: id,
    state: z.enum(STATES),
    blob: z.nullable(z.object({ size: integer(SEAL_OVERHEAD + 1, LIMITS.blobBytes), sha256: hash })),
    body: text(LIMITS.bodyChars).check(z.regex(/^[A-Za-z0-9+/]+={0,2}$/)),
  })
  .check(
    z.refine((row) => row.kind in PARENT_KIND === (row.parent !== null), 'Children, and only children, name a parent.'),
    z.refine(
      (row) => (row.kind === 'attachment' && hasContent(row)) === (row.blob !== null),
      'Attachments with content, and nothing else, name a blob.',
    ),
  );

const operation = z.object({
  exempt: z.optional(z.boolean()),
  writes: list(z.object({ base: z.nullable(id), envelope }), 1, LIMITS.writes),
});

// Up to two commits, each as `sequence.tag`: the newest from a pull and the newest from a push.
const seen = z.optional(pattern(/^\d{1,15}\.[0-9a-f]{16}(,\d{1,15}\.[0-9a-f]{16})?$/));
const count = (max) => z.pipe(z.pipe(pattern(/^\d{1,15}$/), z.transform(Number)), integer(0, max));

const marker = z.object({ by: id, at: time, signature });
const rosterChange = z.object({ entry: signedEntry, grants });

// The body, or for a pull the query, of each call. docs/api.md says what each does.
const REQUEST = {
  code: z.object({ email }),
  verify: z.object({ email, code: pattern(/^\d{6}$/) }),
  key: z.object({
    signKey: publicKey,
    boxKey: publicKey,
    origin: text(300),
    signature,
    name: z.optional(name),
    device: z.object({ id, name }),
  }),
  household: z.object({
    entries: list(signedEntry, 1, LIMITS.rosterEntries),
    grants,
    replace: z.optional(z.boolean()),
    revive: z.optional(z.boolean()),
  }),
  erase: z.object({ marker }),
  deleteAccount: z.object({ entry: z.optional(signedEntry), marker: z.optional(marker) }),
  join: z.object({ code: z.string().check(z.trim(), z.toUpperCase(), z.length(INVITE_LENGTH)) }),
  confirmJoin: z.object({ proof: signature }),
  roster: z.object({ seen }),
  rosterChange,
  grants: z.object({ grants }),
  rejectGrants: z.object({ keyIds: list(id, 1, LIMITS.rosterEntries) }),
  pull: z.object({
    since: count(Number.MAX_SAFE_INTEGER),
    roster: z.optional(count(LIMITS.rosterEntries)),
    wait: z.optional(count(LIMITS.waitSeconds)),
    seen,
  }),
  push: z.object({ seen, operations: list(operation, 1, LIMITS.operations) }),
  receipt: z.object({ store: z.enum(['apple', 'google', 'test']), productId: text(200), token: text(20000) }),
};

export { email, entryBody, id, name, REQUEST, signedEntry };
