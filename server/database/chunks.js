// Keeps a statement under both databases' limits on parameters.
const CHUNK = 500;

function* chunks(list) {
  for (let start = 0; start < list.length; start += CHUNK) yield list.slice(start, start + CHUNK);
}

const insertAll = async (db, table, rows) => {
  for (const chunk of chunks(rows)) await db.insertInto(table).values(chunk).execute();
};

export { chunks, insertAll };
