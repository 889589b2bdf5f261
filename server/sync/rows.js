import { chunks } from '../database/chunks.js';
import { prepared } from '../database/prepared.js';

// What the writer chose, apart from the key and the ciphertext.
const HEADER = ['format', 'category', 'kind', 'id', 'parent', 'version', 'writeId', 'state', 'blobSize', 'blobHash'];
const SUMMARY = [...HEADER, 'keyId', 'seq', 'at', 'chars'];
const COLUMNS = [...SUMMARY, 'body'];
const KEY = ['household', 'id', 'category'];

const toRow = ({ blob, ...fields }) => ({
  ...fields,
  blobHash: blob?.sha256 ?? null,
  blobSize: blob?.size ?? null,
  chars: fields.body.length,
});

const toEnvelope = (row) => ({
  format: row.format,
  category: row.category,
  kind: row.kind,
  id: row.id,
  parent: row.parent,
  version: row.version,
  writeId: row.writeId,
  keyId: row.keyId,
  state: row.state,
  blob: row.blobHash && { size: row.blobSize, sha256: row.blobHash },
  body: row.body,
  seq: row.seq,
  at: row.at,
});

const summaries = (db, household) => db.selectFrom('records').select(SUMMARY).where('household', '=', household);
const findById = prepared((db, { household, id }) => summaries(db, household).where('id', '=', id));

// Rows without their ciphertext, whose `column` has one of these values.
const loadSummaries = async (db, household, column, values) => {
  if (column === 'id' && values.length === 1) return findById(db, { household, id: values[0] });

  const pages = [];
  for (const chunk of chunks(values)) pages.push(await summaries(db, household).where(column, 'in', chunk).execute());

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

const saveRows = async (db, household, rows) => {
  for (const chunk of chunks(rows.map((row) => ({ ...row, household })))) {
    await (chunk.length === 1 ? upsertOne(db, chunk[0]) : upsert(db, chunk).execute());
  }
};

export { COLUMNS, HEADER, loadSummaries, saveRows, toEnvelope, toRow };
