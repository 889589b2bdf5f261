import { insertAll } from '../database/chunks.js';

// Litter is the list of stored files that nothing names. It is written with the change that frees them, so a crash
// before they are removed leaves them to the next sweep.
const dropBlobs = async (change, condition) => {
  const { db, household } = change;
  const freed = await db
    .deleteFrom('blobs')
    .where('household', '=', household.id)
    .where(condition)
    .returning('name')
    .execute();

  await insertAll(
    db,
    'litter',
    freed.map(({ name }) => ({ dueAt: 0, name })),
  );
  change.litter.push(...freed.map(({ name }) => name));

  return freed.length;
};

const freeBlobs = (change) =>
  dropBlobs(change, ({ exists, not, selectFrom }) =>
    not(
      exists(
        selectFrom('records')
          .select('id')
          .whereRef('records.household', '=', 'blobs.household')
          .whereRef('blobHash', '=', 'hash'),
      ),
    ),
  );

const removeLitter = async ({ blobs, db, report }, names) => {
  try {
    for (const name of names) {
      await blobs.remove(name);
      await db.deleteFrom('litter').where('name', '=', name).execute();
    }
  } catch (error) {
    report(error);
  }
};

export { dropBlobs, freeBlobs, removeLitter };
