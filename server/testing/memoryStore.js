import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

const createMemoryStore = (files) => ({
  put: async (name, chunks) => {
    files.set(name, await buffer(chunks));
  },
  open: async (name) => files.has(name) && { body: Readable.from([files.get(name)]), size: files.get(name).length },
  remove: async (name) => files.delete(name),
});

export { createMemoryStore };
