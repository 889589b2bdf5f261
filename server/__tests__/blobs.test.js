import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { DAY_MS, LIMITS } from '../../protocol/limits.js';
import { createFolderStore } from '../blobs/folder.js';
import { openS3Store } from '../blobs/s3.js';
import { sweep } from '../sweep.js';
import { onEachDatabase, TEST_S3_URL } from '../testing/databases.js';
import { createFamily } from '../testing/family.js';

const folder = mkdtempSync(join(tmpdir(), 'household-blobs-'));
afterAll(() => rmSync(folder, { recursive: true }));

const STORES = [
  ['a folder', describe, () => createFolderStore(folder)],
  ['S3', TEST_S3_URL ? describe : describe.skip, () => openS3Store({ s3Region: 'us-east-1', s3Url: TEST_S3_URL })],
];

// Sent with no length, so that only the stream itself can be checked.
const chunked = (...parts) => ({ body: ReadableStream.from(parts), duplex: 'half' });

onEachDatabase((open) => {
  for (const [title, group, openStore] of STORES) {
    group(`with blobs in ${title}`, () => {
      const prepare = async (size) => {
        const store = await openStore();
        const names = [];
        const puts = [];
        const put = (name, ...rest) => names.push(name) && puts[puts.push(store.put(name, ...rest)) - 1];
        const server = await open({ blobs: { ...store, put } });
        const family = await createFamily(server);
        const item = family.create();
        const file = family.attach(item, randomBytes(size));
        await family.admin.write(item, file.write);

        const stored = async () => {
          await Promise.allSettled(puts);
          const blobs = await Promise.all(names.map(store.open));
          blobs.forEach((blob) => blob?.body.destroy());

          return names.filter((_, index) => blobs[index]);
        };

        return { ...family, file, item, names, server, store, stored };
      };

      test('a file of exactly 10 MB goes up and comes back', async () => {
        const { admin, file } = await prepare(LIMITS.blobBytes);
        const { cursor, missingBlobs } = await admin.pull();

        expect(missingBlobs).toEqual([file.write.envelope.id]);
        expect((await admin.call(`GET ${file.path}`)).reason).toBe('not-found');
        await admin.must(`PUT ${file.path}`, file.bytes);
        expect(await admin.pull({ since: cursor })).toMatchObject({ cursor: cursor + 1, missingBlobs: [] });
        expect((await admin.must(`GET ${file.path}`)).bytes.equals(file.bytes)).toBe(true);
      });

      test('a blob that is short, long or altered is refused, and none of it is kept', async () => {
        const { admin, file, stored } = await prepare(200000);
        const { bytes, path } = file;
        const put = async (...rest) => (await admin.call(`PUT ${path}`, ...rest)).reason;

        expect(await put(bytes.subarray(1))).toBe('bad-blob');
        expect(await put(randomBytes(bytes.length))).toBe('bad-blob');
        expect(await put(bytes, chunked(bytes.subarray(1)))).toBe('bad-blob');
        expect(await put(bytes, chunked(bytes, bytes))).toBe('bad-blob');
        expect(await put(Buffer.alloc(LIMITS.blobBytes + 1))).toBe('too-large');
        expect(await stored()).toEqual([]);
      });

      test('A3: an upload that is cut half way leaves the file waiting, and can be finished later', async () => {
        const { admin, file, names, server, stored } = await prepare(200000);
        const half = async function* () {
          yield file.bytes.subarray(0, 100000);
          for (let turn = 0; turn < 1000 && !names.length; turn += 1) await admin.pull();
          throw new Error('The signal is gone.');
        };

        await expect(admin.call(`PUT ${file.path}`, file.bytes, { body: half(), duplex: 'half' })).rejects.toThrow();
        expect((await admin.pull()).missingBlobs).toHaveLength(1);

        await admin.must(`PUT ${file.path}`, file.bytes);
        server.clock.now += DAY_MS;
        await stored();
        await sweep(server.context);
        expect(await stored()).toEqual([names[1]]);
      });

      test('a blob is stored once, outlives the trash and a move, and goes with the last purge', async () => {
        const { admin, attach, closed, create, edit, file, item, stored } = await prepare(100);
        const twin = attach(item, file.bytes);
        await admin.write(twin.write);
        await Promise.all([file, twin].map(({ bytes, path }) => admin.must(`PUT ${path}`, bytes)));
        expect(await stored()).toHaveLength(1);

        await admin.write(edit(twin.write, { blob: null, state: 'purged' }));
        const arrived = [item, file.write].map(({ envelope: { keyId, writeId, ...kept } }) =>
          create({ ...kept, category: closed }),
        );
        await admin.write(
          ...[item, file.write].map((write) => edit(write, { blob: null, state: 'moved' })),
          ...arrived,
        );
        const trashed = edit(arrived[1], { state: 'trashed' });
        await admin.write(trashed);
        expect((await admin.must(`GET ${file.path}`)).bytes).toEqual(file.bytes);
        expect((await admin.call(`GET ${twin.path}`)).reason).toBe('not-found');

        await admin.write(edit(trashed, { blob: null, state: 'purged' }));
        expect(await stored()).toEqual([]);
      });

      test('a stored blob that went bad, or missing, is asked for again', async () => {
        const { admin, file, names, store, stored } = await prepare(100);
        const missing = async () => (await admin.pull()).missingBlobs.length;

        await admin.must(`PUT ${file.path}`, file.bytes);
        await admin.must(`POST ${file.path}/check`);
        expect(await missing()).toBe(0);

        await store.put(names[0], [file.bytes.map((byte, index) => (index ? byte : byte ^ 1))], 100);
        await admin.must(`POST ${file.path}/check`);
        expect([await missing(), await stored()]).toEqual([1, []]);

        await admin.must(`PUT ${file.path}`, file.bytes);
        await store.remove(names[1]);
        expect((await admin.call(`GET ${file.path}`)).reason).toBe('not-found');
        expect(await missing()).toBe(1);
      });
    });
  }
});
