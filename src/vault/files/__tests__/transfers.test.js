import { createHash } from 'node:crypto';

import { LIMITS, MB } from '../../../../protocol/limits.js';
import { bytesOf, startServer, twoDevices } from '../../__tests__/support.js';
import { addDevice, addItem, attach, createAdmin, syncAll } from '../../testing/index.js';

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const stateOf = (device, id) => device.getState().transfers[id]?.state;
const storedBy = (device) => device.ports.files.stored;
const isBlob = (url, id = '') => url.includes(`/attachments/${id}`);
const flipBit = (files) => ([...files.values()][0][40] ^= 1);

const readOffline = async (device, id) => {
  device.offline = true;

  return device.readFile(id).finally(() => (device.offline = false));
};

// Two devices, and a file that the first has attached and sent.
const sentFile = async (bytes = bytesOf(500)) => {
  const household = await twoDevices();
  const item = await addItem(household.first, 'Valve');
  const id = await attach(household.first, item, bytes);
  await household.first.syncNow();

  return { ...household, bytes, id, item };
};

test('a file of exactly 10 MB opens offline on a device that never viewed it; a larger or empty one is refused', async () => {
  const { bytes, first, id, second } = await sentFile(bytesOf(10_485_760));
  await second.syncNow();
  await second.restart();

  expect(hashOf(await readOffline(second, id))).toBe(hashOf(bytes));
  await expect(first.stageFile(bytesOf(LIMITS.fileBytes + 1))).rejects.toMatchObject({ reason: 'too-large' });
  await expect(first.stageFile(bytesOf(0))).rejects.toMatchObject({ reason: 'invalid' });
  expect(storedBy(first).size).toBe(1);
});

test('A3: an upload that is cut half way shows as waiting, keeps the local file and finishes later', async () => {
  const { first, second, server } = await twoDevices();
  const id = await attach(first, await addItem(first, 'Valve'), bytesOf(4000));
  first.intercept = async (url, options, send) => {
    if (!isBlob(url)) return send(url, options);
    await send(url, { ...options, body: options.body.subarray(0, 2000) });
    throw new TypeError('Network request failed');
  };

  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });
  await second.syncNow();
  expect([stateOf(first, id), stateOf(second, id), server.files.size]).toEqual(['unsent', 'waiting', 0]);
  await expect(second.readFile(id)).rejects.toMatchObject({ reason: 'not-found' });

  first.intercept = undefined;
  await first.restart();
  expect(await readOffline(first, id)).toEqual(bytesOf(4000));
  await syncAll(first, second);
  expect(await readOffline(second, id)).toEqual(bytesOf(4000));
  expect([first.getState().transfers, second.getState().transfers]).toEqual([{}, {}]);
});

test('A4: of three files, deleting the second frees its blob everywhere and the others still open', async () => {
  const { first, second, server } = await twoDevices();
  const item = await addItem(first, 'Policy');
  const ids = [];
  for (const fill of [1, 2, 3]) ids.push(await attach(first, item, bytesOf(100, fill)));
  await syncAll(first, second);
  const counts = () => [server.files.size, storedBy(first).size, storedBy(second).size];

  await first.apply([{ id: ids[1], type: 'trash' }]);
  await syncAll(first, second);
  expect(counts()).toEqual([3, 3, 3]);

  await first.apply([{ id: ids[1], type: 'purge' }]);
  await syncAll(first, second);
  expect(counts()).toEqual([2, 2, 2]);
  for (const device of [first, second, await addDevice(first)]) {
    expect(await readOffline(device, ids[0])).toEqual(bytesOf(100, 1));
    expect(await readOffline(device, ids[2])).toEqual(bytesOf(100, 3));
  }

  await second.apply([{ id: item, type: 'trash' }]);
  await second.apply([{ id: item, type: 'purge' }]);
  await syncAll(second, first);
  expect(counts()).toEqual([0, 0, 0]);
});

test('a flipped bit on the server is reported, and the device that has the file supplies it again', async () => {
  const { bytes, first, id, second, server } = await sentFile();
  flipBit(server.files);

  await expect(second.syncNow()).rejects.toMatchObject({ reason: 'damaged' });
  expect([storedBy(second).size, server.files.size]).toEqual([0, 0]);

  await syncAll(first, second);
  expect(await readOffline(second, id)).toEqual(bytes);
});

test.each([
  ['a flipped bit', flipBit],
  ['a file that vanished', (files) => files.clear()],
])('%s on the device is a clear error offline, and the file is fetched again', async (_, harm) => {
  const { bytes, first, id } = await sentFile();

  harm(storedBy(first));
  await expect(readOffline(first, id)).rejects.toMatchObject({ reason: 'damaged' });
  expect(stateOf(first, id)).toBe('queued');
  await first.syncNow();
  expect(await readOffline(first, id)).toEqual(bytes);

  harm(storedBy(first));
  expect(await first.readFile(id)).toEqual(bytes);
});

test('a read that fails for a moment deletes nothing', async () => {
  const device = await createAdmin();
  const id = await attach(device, await addItem(device, 'Valve'), bytesOf(50));
  const read = jest.spyOn(device.ports.files, 'read').mockRejectedValue(new Error('I/O error'));

  await expect(device.readFile(id)).rejects.toThrow();
  read.mockRestore();
  expect(await device.readFile(id)).toEqual(bytesOf(50));
});

test('a full disk is shown, stops further downloads but not text, and clears once there is room', async () => {
  const { bytes, first, id, item, second } = await sentFile();
  await attach(first, item, bytesOf(60));
  await first.syncNow();
  const full = Object.assign(new Error('ENOSPC'), { reason: 'disk-full' });
  const download = jest.spyOn(second.ports.files, 'download').mockRejectedValue(full);
  const write = jest.spyOn(second.ports.files, 'write').mockRejectedValue(full);

  await expect(second.syncNow()).rejects.toMatchObject({ reason: 'disk-full' });
  expect(download).toHaveBeenCalledTimes(1);
  expect(second.getRecord(item).data.title).toBe('Valve');
  await expect(second.readFile(id)).rejects.toMatchObject({ reason: 'disk-full' });
  expect(stateOf(second, id)).toBe('disk-full');
  await expect(second.stageFile(bytes)).rejects.toMatchObject({ reason: 'disk-full' });

  download.mockRestore();
  write.mockRestore();
  await second.syncNow();
  expect(second.getState().transfers).toEqual({});
  expect(await readOffline(second, id)).toEqual(bytes);
});

test('a file that the server keeps refusing does not hold up the others', async () => {
  const { first, second } = await twoDevices();
  const stuck = await attach(first, await addItem(first, 'Pinned', { pinned: true }), bytesOf(10));
  const other = await attach(first, await addItem(first, 'Other'), bytesOf(20));
  first.intercept = (url, options, send) =>
    isBlob(url, stuck) ? new Response('', { status: 500 }) : send(url, options);

  await expect(first.syncNow()).rejects.toMatchObject({ reason: 'unavailable' });
  await second.syncNow();
  expect(stateOf(first, stuck)).toBe('unsent');
  expect(await readOffline(second, other)).toEqual(bytesOf(20));
});

test('on mobile data, files over 5 MB wait unless they are asked for, pinned or in Emergency', async () => {
  const first = await createAdmin(await startServer(), { isMetered: async () => true });
  const item = await addItem(first, 'Manual');
  const large = bytesOf(5 * MB + 1);
  const [asked, waits] = [await attach(first, item, large), await attach(first, item, large)];
  await attach(first, item, bytesOf(5 * MB));
  await attach(first, await addItem(first, 'Pinned', { pinned: true }), large);
  await attach(first, await addItem(first, 'Allergy', { kind: 'emergency_medical' }), large);
  const wifi = { progress: 0, state: 'wifi' };

  await first.syncNow();
  expect(first.getState().transfers).toEqual({ [asked]: wifi, [waits]: wifi });
  await first.syncNow({ asked });
  expect(first.getState().transfers).toEqual({ [waits]: wifi });

  const second = await addDevice(first, { isMetered: async () => true });
  expect(second.getState().transfers).toEqual({ [asked]: wifi, [waits]: { progress: 0, state: 'waiting' } });
  expect(await second.readFile(asked)).toHaveLength(large.length);
  expect(stateOf(second, asked)).toBeUndefined();
});

test('leaving Wi-Fi half way stops the large downloads that are left', async () => {
  const { first, item, second } = await sentFile(bytesOf(6 * MB));
  await attach(first, item, bytesOf(6 * MB));
  await first.syncNow();
  second.ports.isMetered = async () => storedBy(second).size > 0;

  await second.syncNow();
  expect(Object.values(second.getState().transfers)).toEqual([{ progress: 0, state: 'wifi' }]);
});

test('each file has its own key, and neither its bytes, name nor type is stored in the clear', async () => {
  const { first, second, server } = await twoDevices();
  const item = await addItem(first, 'Will');
  const bytes = new TextEncoder().encode('%PDF-1.7 the last will and testament');
  const ids = [await attach(first, item, bytes, 'Testament.pdf'), await attach(first, item, bytes, 'Testament.pdf')];
  await syncAll(first, second);

  expect(new Set(ids.map((id) => second.getRecord(id).fileKey)).size).toBe(2);
  const stored = Buffer.concat([
    Buffer.from(JSON.stringify(await server.db.selectFrom('records').selectAll().execute())),
    ...server.files.values(),
    ...[first, second].flatMap((device) => [...storedBy(device).values(), device.ports.database.sqlite.serialize()]),
  ]).toString('latin1');
  expect(stored).toContain(ids[0]);
  expect(stored.match(/testament|application\/pdf/i)).toBeNull();
});
