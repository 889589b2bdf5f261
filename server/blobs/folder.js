import { mkdirSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

// A new file's name is durable only once its folder is flushed. Windows neither needs nor allows that.
const flushFolder = async (folder) => {
  if (process.platform === 'win32') return;

  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

const createFolderStore = (folder) => {
  mkdirSync(folder, { mode: 0o700, recursive: true });

  return {
    put: async (name, chunks) => {
      const file = await open(join(folder, name), 'w', 0o600);
      await pipeline(chunks, file.createWriteStream({ flush: true }));
      await flushFolder(folder);
    },
    open: async (name) => {
      try {
        const file = await open(join(folder, name));

        return { size: (await file.stat()).size, body: file.createReadStream() };
      } catch (error) {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    remove: (name) => rm(join(folder, name), { force: true }),
  };
};

export { createFolderStore, flushFolder };
