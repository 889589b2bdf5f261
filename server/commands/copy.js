import { sql } from 'kysely';

import { insertAll } from '../database/chunks.js';
import { inKeyOrder, TABLES } from '../database/tables.js';

const PAGE = 100;

// Single-use secrets are left behind, since a restore would make a used one good again.
const LEFT_BEHIND = ['codes', 'counters', 'invites', 'litter'];

async function* pagesOf(db, table) {
  const key = TABLES[table];
  const ordered = inKeyOrder(db, table).limit(PAGE);
  const after = (row) => sql`(${sql.join(key.map(sql.ref))}) > (${sql.join(key.map((column) => row[column]))})`;

  for (let rows = await ordered.execute(); rows.length; rows = await ordered.where(after(rows.at(-1))).execute()) {
    yield rows;
  }
}

// Copies one server into an empty one, whatever their databases and stores: the rows as of one moment, then their files.
// A file that was freed in between loses its row, which makes it a missing blob like any other.
const copyServer = (from, to) =>
  to.database.transact(async (target) => {
    await from.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (source) => {
        for (const table of Object.keys(TABLES).filter((name) => !LEFT_BEHIND.includes(name))) {
          await target.deleteFrom(table).execute();
          for await (const rows of pagesOf(source, table)) await insertAll(target, table, rows);
        }
      });

    const files = { copied: 0, missing: 0 };

    for await (const rows of pagesOf(target, 'blobs')) {
      for (const { name } of rows) {
        const blob = await from.blobs.open(name);

        if (blob) await to.blobs.put(name, blob.body, blob.size);
        else await target.deleteFrom('blobs').where('name', '=', name).execute();
        files[blob ? 'copied' : 'missing'] += 1;
      }
    }

    return files;
  });

export { copyServer };
