import { markOf } from './commits.js';
import { AS_JSON } from './rows.js';
import { LIMITS } from '../../protocol/limits.js';
import { canSee, isAdmin, visibleCategories } from '../../protocol/roster.js';
import { prepared } from '../database/prepared.js';
import { readEntries } from '../households/entries.js';
import { missingGrants } from '../households/grants.js';

const between = (db, table, { household, since, until }) =>
  db
    .selectFrom(table)
    .where('household', '=', household)
    .where('seq', '>', since)
    .where('seq', '<=', until)
    .orderBy('seq');

const findGrants = prepared((db, range) =>
  between(db, 'grants', range)
    .select(['category', 'keyId', 'member', 'from', 'sealed'])
    .where('member', '=', range.member),
);

const findMissingBlobs = prepared((db, { household }) =>
  db
    .selectFrom('records')
    .leftJoin('blobs', (join) => join.onRef('blobs.household', '=', 'records.household').onRef('hash', '=', 'blobHash'))
    .select(['id', 'category'])
    .where('records.household', '=', household)
    .where('blobHash', 'is not', null)
    .where('hash', 'is', null),
);

const countJoins = prepared((db, { household }) =>
  db.selectFrom('joins').select(db.fn.countAll().as('count')).where('household', '=', household),
);

const visible = (db, range) => between(db, 'records', range).where('category', 'in', range.categories);

const findSizes = prepared(
  (db, range) =>
    visible(db, range)
      .select(['seq', 'chars'])
      .limit(LIMITS.pullRecords + 1),
  'categories',
);

const findRecords = prepared((db, range) => visible(db, range).select(AS_JSON), 'categories');

// Sizes are read first, from the index, so that a page of large rows is never loaded only to be cut.
const readRecords = async (db, range) => {
  const sizes = await findSizes(db, range);

  let chars = 0;
  const cut = sizes.findIndex(
    (row, index) => ((chars += row.chars) > LIMITS.pullChars && index > 0) || index === LIMITS.pullRecords,
  );
  const more = cut > 0;
  const cursor = more ? sizes[cut - 1].seq : range.until;
  const rows = sizes.length ? await findRecords(db, { ...range, until: cursor }) : [];

  return { records: rows.map(({ json }) => json).join(), cursor, more };
};

// Gives JSON text. Everything is bounded by the sequence number, and filtered by the head, that were read together
// before it. A row that changes meanwhile takes a later number, and so comes with the next pull.
const readPage = async ({ db, now }, { head, household }, member, { roster = 0, since }) => {
  const range = {
    categories: visibleCategories(head, member),
    household: household.id,
    member,
    since,
    until: household.seq,
  };
  const admin = isAdmin(head, member);
  const { cursor, more, records } = await readRecords(db, range);

  const rest = {
    cursor,
    more,
    mark: markOf(household),
    now: now(),
    head: head.hash,
    entries: await readEntries(db, household.id, roster, household.rosterLength),
    grants: await findGrants(db, range),
    premiumUntil: household.premiumUntil,
    totals: { items: household.items, attachments: household.attachments },
    missingBlobs: (await findMissingBlobs(db, range))
      .filter(({ category }) => canSee(head, member, category))
      .map(({ id }) => id),
    missingGrants: admin && household.grantsMissing ? await missingGrants(db, head) : [],
    pending: admin ? (await countJoins(db, range))[0].count : 0,
  };

  return `{"records":[${records}],${JSON.stringify(rest).slice(1)}`;
};

export { readPage };
