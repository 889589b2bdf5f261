import { expect } from '@playwright/test';

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Base64 depends on where in a group of three bytes the text starts. The ends also depend on its neighbours.
const base64Forms = (bytes) =>
  [0, 1, 2].flatMap((shift) =>
    ['base64', 'base64url'].map((alphabet) =>
      Buffer.concat([Buffer.alloc(shift), bytes])
        .toString(alphabet)
        .slice(shift ? 4 : 0, -4),
    ),
  );

const formsOf = (text) => {
  const bytes = Buffer.from(text);
  const hex = bytes.toString('hex');

  return [bytes, Buffer.from(text, 'utf16le'), encodeURIComponent(text), hex, hex.toUpperCase(), ...base64Forms(bytes)];
};

// Those of `texts` that occur in any of `buffers`: raw, in base64 or in hex.
const foundIn = (buffers, texts) =>
  texts.filter((text) => formsOf(text).some((form) => buffers.some((buffer) => buffer.includes(form))));

const readFolder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).flatMap((entry) => [
    Buffer.from(entry.name),
    ...(entry.isFile() ? [readFileSync(join(entry.parentPath, entry.name))] : []),
  ]);

// Gives a function that resolves to every request so far, and every answer of the API.
const recordTraffic = (context) => {
  const seen = [];

  context.on('request', (request) =>
    seen.push(Buffer.from(request.url() + JSON.stringify(request.headers())), request.postDataBuffer()),
  );
  context.on('requestfinished', (request) =>
    seen.push(
      request
        .response()
        .then((response) => response.headers()['x-household-api'] && response.body())
        // A reload takes the earlier page's answers with it.
        .catch(() => undefined),
    ),
  );

  return async () => (await Promise.all(seen)).filter(Boolean);
};

const dumpStorage = async () => {
  const blobs = [
    document.cookie,
    location.href,
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, history.state]),
  ];
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

  const add = (value) => {
    if (value instanceof Blob || value instanceof ArrayBuffer || ArrayBuffer.isView(value)) blobs.push(value);
    else if (value && typeof value === 'object') Object.entries(value).flat().forEach(add);
    else blobs.push(String(value));
  };

  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      add(await result(database.transaction(store).objectStore(store).getAllKeys()));
      add(await result(database.transaction(store).objectStore(store).getAll()));
    }
    database.close();
  }

  const addFolder = async (folder) => {
    for await (const entry of folder.values()) {
      if (entry.kind === 'file') blobs.push(entry.name, await entry.getFile());
      else await addFolder(entry);
    }
  };
  await addFolder(await navigator.storage.getDirectory());

  // The cache should hold the app's own files and nothing else.
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    for (const request of await cache.keys()) {
      blobs.push(request.url);
      if (!/\.(js|ttf|wasm|png)\b/.test(request.url)) blobs.push(await (await cache.match(request)).blob());
    }
  }

  const reader = new FileReader();
  reader.readAsDataURL(new Blob(blobs));

  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
  });
};

// Cookies, web storage, IndexedDB, the origin's private files (where SQLite is) and the cache.
// A file that the app writes meanwhile cannot be read, so the dump is tried again.
const readStorage = async (page) => {
  let dump;
  await expect(async () => (dump = await page.evaluate(dumpStorage))).toPass({ timeout: 60_000 });

  return [Buffer.from(dump, 'base64')];
};

export { foundIn, readFolder, readStorage, recordTraffic };
