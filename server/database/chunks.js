// Keeps a statement under both databases' limits on parameters.
const CHUNK = 500;

const chunks = (list) =>
  Array.from({ length: Math.ceil(list.length / CHUNK) }, (_, index) => list.slice(index * CHUNK, (index + 1) * CHUNK));

const insertAll = async (db, table, rows) => {
  for (const chunk of chunks(rows)) await db.insertInto(table).values(chunk).execute();
};

export { chunks, insertAll };
