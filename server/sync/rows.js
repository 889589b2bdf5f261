import { sql } from 'kysely';

import { chunks } from '../database/chunks.js';
import { prepared, shortcuts } from '../database/prepared.js';

// What the writer chose, apart from the key and the ciphertext.
const HEADER = ['format', 'category', 'kind', 'id', 'parent', 'version', 'writeId', 'state', 'blobSize', 'blobHash'];
const SUMMARY = [...HEADER, 'keyId', 'seq', 'at', 'chars'];
const COLUMNS = [...SUMMARY, 'body'];
const KEY = ['household', 'id', 'category'];

// `at` and `seq` are filled in when the write is accepted.
const toRow = (household, envelope) => ({
  household,
  format: envelope.format,
  category: envelope.category,
  kind: envelope.kind,
  id: envelope.id,
  parent: envelope.parent,
  version: envelope.version,
  writeId: envelope.writeId,
  keyId: envelope.keyId,
  state: envelope.state,
  blobSize: envelope.blob?.size ?? null,
  blobHash: envelope.blob?.sha256 ?? null,
  body: envelope.body,
  chars: envelope.body.length,
  at: null,
  seq: null,
});

// A row as a pull sends it. The database writes the JSON, which is several times quicker than making an object of each
// row first. Nothing needs escaping: the schemas let in only digits, hex, base64 and fixed words.
const AS_JSON = sql`'{"format":' || format || ',"category":"' || category || '","kind":"' || kind || '","id":"' || id
  || '","parent":' || coalesce('"' || parent || '"', 'null') || ',"version":' || version
  || ',"writeId":"' || "writeId" || '","keyId":"' || "keyId" || '","state":"' || state
  || '","blob":' || coalesce('{"size":' || "blobSize" || ',"sha256":"' || "blobHash" || '"}', 'null')
  || ',"seq":' || seq || ',"at":' || at || ',"body":"' || body || '"}'`.as('json');

const summaries = (db, household) => db.selectFrom('records').select(SUMMARY).where('household', '=', household);
const findBy = (column) => prepared((db, { household, value }) => summaries(db, household).where(column, '=', value));
const FIND_BY = { id: findBy('id'), parent: findBy('parent') };

// With no network to cross, a prepared statement for each row takes less time than building one for them all.
const batchesFor = (db, list) => (shortcuts.has(db) ? list.map((one) => [one]) : chunks(list));

// Rows without their ciphertext, whose `column` has one of these values.
const loadSummaries = async (db, household, column, values) => {
  const pages = [];
  for (const chunk of batchesFor(db, values)) {
    pages.push(
      await (chunk.length === 1
        ? FIND_BY[column](db, { household, value: chunk[0] })
        : summaries(db, household).where(column, 'in', chunk).execute()),
    );
  }

  return pages.flat();
};

const fieldsOf = (columns, value) => Object.fromEntries(columns.map((column) => [column, value(column)]));

const upsert = (db, rows) =>
  db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(KEY).doUpdateSet(({ ref }) =>
        fieldsOf(
          COLUMNS.filter((column) => !KEY.includes(column)),
          (column) => ref(`excluded.${column}`),
        ),
      ),
    );
const upsertOne = prepared((db, row) =>
  upsert(
    db,
    fieldsOf(['household', ...COLUMNS], (column) => row[column]),
  ),
);

const saveRows = async (db, rows) => {
  for (const chunk of batchesFor(db, rows)) {
    await (chunk.length === 1 ? upsertOne(db, chunk[0]) : upsert(db, chunk).execute());
  }
};

export { AS_JSON, HEADER, loadSummaries, saveRows, toRow };
