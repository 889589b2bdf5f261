import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { copyServer } from './copy.js';
import { createFolderStore, flushFolder } from '../blobs/folder.js';
import { DATABASE_FILE, withContext } from '../openContext.js';

const describe = ({ copied, missing }) =>
  `Files: ${copied}${missing ? `, and ${missing} that were gone from the store` : ''}.`;

const inScratchFolder = async (prefix, job) => {
  const folder = await mkdtemp(prefix);

  return job(folder).finally(() => rm(folder, { force: true, recursive: true }));
};

// A backup is a data folder. It takes its name only when it is whole.
const backup = async (settings, path) => {
  const folder = resolve(path);
  if (existsSync(folder)) throw new Error(`${folder} already exists. Name a new folder.`);
  if (!existsSync(dirname(folder))) throw new Error(`There is no folder ${dirname(folder)}.`);

  return inScratchFolder(`${folder}.partial-`, async (dataDir) => {
    const files = await withContext(settings, (live) => withContext({ dataDir }, (copy) => copyServer(live, copy)));

    await flushFolder(dataDir);
    await rename(dataDir, folder);
    await flushFolder(dirname(folder));

    return `Backed up to ${folder}. ${describe(files)}`;
  });
};

const requireEmpty = async ({ db }) => {
  for (const table of ['accounts', 'households']) {
    if (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error('This server already holds data. Restore into an empty DATA_DIR or database.');
    }
  }
};

// An older backup is migrated in a scratch copy, so the backup itself is only read.
const restore = async (settings, path) => {
  if (![DATABASE_FILE, 'blobs'].every((name) => existsSync(join(path, name))))
    throw new Error(`${path} is not a backup.`);
  if (existsSync(join(path, `${DATABASE_FILE}-wal`)))
    throw new Error(`${path} is a server's own folder. Back it up first.`);

  return inScratchFolder(join(tmpdir(), 'household-restore-'), async (dataDir) => {
    await copyFile(join(path, DATABASE_FILE), join(dataDir, DATABASE_FILE));

    const files = await withContext({ dataDir }, ({ db }) =>
      withContext(settings, async (live) => {
        await requireEmpty(live);

        return copyServer({ blobs: createFolderStore(join(path, 'blobs')), db }, live);
      }),
    );

    return `Restored from ${path}. ${describe(files)}`;
  });
};

export { backup, restore };
