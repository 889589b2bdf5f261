import Database from 'better-sqlite3';

import { createCipheriv, createDecipheriv, createHash, createSecretKey, randomFillSync } from 'node:crypto';

const NONCE = 12;
const TAG = 16;

const randomBytes = (length) => randomFillSync(new Uint8Array(length));

// Test runners give each file its own Uint8Array, so Node's buffers are handed over as views.
const asBytes = ({ buffer, byteOffset, length }) => new Uint8Array(buffer, byteOffset, length);

const decrypt = (key, sealed, associated) => {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE), { authTagLength: TAG });
  const plain = decipher.setAAD(associated).setAuthTag(sealed.subarray(-TAG)).update(sealed.subarray(NONCE, -TAG));
  decipher.final();

  return plain;
};

const nodeCipher = (random = randomBytes) => ({
  importKey: async (bytes) => createSecretKey(bytes),
  open: async (...values) => asBytes(decrypt(...values)),
  // By way of base64, as on a phone.
  openAscii: async (...values) => atob(decrypt(...values).toString('base64')),
  randomBytes: random,
  seal: async (key, bytes, associated) => {
    const nonce = random(NONCE);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associated);

    return asBytes(Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]));
  },
  sha256: async (bytes) => asBytes(createHash('sha256').update(bytes).digest()),
});

const nodeDatabase = (source = ':memory:', setUp = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL') => {
  const sqlite = new Database(source);
  const statements = new Map();
  const prepare = (sql) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql);
  const bind = (params) =>
    params.map((value) =>
      ArrayBuffer.isView(value) ? Buffer.from(value.buffer, value.byteOffset, value.length) : value,
    );

  sqlite.exec(setUp);

  return {
    all: async (sql, params) => prepare(sql).all(bind(params)),
    exec: async (sql) => void sqlite.exec(sql),
    run: async (sql, params) => void prepare(sql).run(bind(params)),
    sqlite,
  };
};

const memoryKeystore = (values = new Map()) => ({
  read: async (name) => values.get(name) ?? null,
  remove: async (name) => void values.delete(name),
  values,
  write: async (name, text) => void values.set(name, text),
});

const memoryFiles = (fetch, stored = new Map()) => ({
  download: async (name, { headers, onProgress, signal, url }) => {
    const response = await fetch(url, { headers, signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.status === 200) stored.set(name, bytes);
    onProgress(1);

    return { status: response.status };
  },
  list: async () => [...stored.keys()],
  read: async (name) => stored.get(name) ?? Promise.reject(new Error('No such file')),
  remove: async (name) => void stored.delete(name),
  stored,
  upload: async (name, { headers, onProgress, signal, url }) => {
    const response = await fetch(url, { body: stored.get(name), headers, method: 'PUT', signal });
    await response.arrayBuffer();
    onProgress(1);

    return { status: response.status };
  },
  write: async (name, bytes) => void stored.set(name, bytes),
});

const realClock = {
  clearTimeout: (timer) => clearTimeout(timer),
  now: () => Date.now(),
  setTimeout: (task, wait) => setTimeout(task, wait).unref(),
};

// The engine's ports in plain Node: real AES-GCM and SQLite, with keys and files in memory.
const nodePorts = ({ fetch = globalThis.fetch, ...ports } = {}) => ({
  cipher: nodeCipher(),
  clock: realClock,
  deviceName: 'Node',
  fetch,
  files: memoryFiles(fetch),
  isMetered: async () => false,
  keystore: memoryKeystore(),
  ...ports,
  database: ports.database ?? nodeDatabase(),
});

export { memoryFiles, memoryKeystore, nodeCipher, nodeDatabase, nodePorts, realClock };
