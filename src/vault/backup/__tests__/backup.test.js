import { createDecipheriv, createHash } from 'node:crypto';

import { alone, backUp, bytesOf, contentOf, phraseOf, sourceOf, titlesOf } from './helpers.js';
import { MB } from '../../../../protocol/limits.js';
import { seedOf } from '../../identity/phrase.js';
import { addItem, attach, createDevice, createPerson, editItem } from '../../testing/index.js';
import { inspectBackup, restoreBackup, writeBackup } from '../index.js';

const HEADER = 78;

const framesOf = (bytes, at = HEADER) => {
  const end = at < bytes.length && at + 5 + bytes.readUInt32BE(at + 1);

  return end ? [bytes.subarray(at, end), ...framesOf(bytes, end)] : [];
};

const stored = ({ ports }) => [
  ports.database.sqlite.serialize(),
  [...ports.files.stored.keys()],
  [...ports.keystore.values],
];

describe('with no server', () => {
  const photo = bytesOf(2000);
  let owner, valve, file, bytes, phrase;

  beforeAll(async () => {
    owner = await alone();
    valve = await addItem(owner, { notes: 'Under the stairs', title: 'Valve' }, { pinned: true });
    await editItem(owner, valve, { notes: 'Behind the boiler' });
    file = await attach(owner, valve, photo);
    await attach(owner, valve, bytesOf(50));
    await owner.apply([{ id: await addItem(owner, 'Old alarm'), type: 'trash' }]);
    await addItem(owner, 'Cabin key', { category: await owner.addCategory('Cabin') });
    ({ bytes } = await backUp(owner));
    phrase = await phraseOf(owner);
  });

  test('the phrase alone restores items, history, Trash and files on a new device', async () => {
    const device = await createDevice();
    expect(await inspectBackup(device, sourceOf(bytes))).toEqual({ needsPhrase: true });

    await restoreBackup(device, sourceOf(bytes), { phrase });
    await device.restart();

    expect(device.getState()).toMatchObject({ household: owner.getState().household, stage: 'ready' });
    expect(contentOf(device)).toEqual(contentOf(owner));
    expect(await device.history(valve)).toEqual(await owner.history(valve));
    expect(JSON.stringify(await device.history(valve))).toContain('Under the stairs');
    expect(await device.readFile(file)).toEqual(photo);
    expect(await inspectBackup(device, sourceOf(bytes))).toEqual({ needsPhrase: false });
  });

  test('nothing in the file is readable', () => {
    for (const text of ['Valve', 'boiler', 'Maple', 'Parent', valve]) expect(bytes.includes(text)).toBe(false);
  });

  test('the documented format opens it with no code from the app', () => {
    const open = (key, sealed, associated) => {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
      decipher.setAAD(associated).setAuthTag(sealed.subarray(-16));

      return Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]);
    };
    const seed = Buffer.from(seedOf(phrase)).toString('base64');
    const personalKey = createHash('sha256').update(`household/v1/personal-key\n["${seed}"]`).digest();
    const key = open(personalKey, bytes.subarray(10, 70), Buffer.from('HKOVAULT\0\x01'));
    const frames = framesOf(bytes).map((frame, index) => {
      const associated = Buffer.concat([
        bytes.subarray(0, HEADER),
        Buffer.from([0, 0, 0, index]),
        frame.subarray(0, 5),
      ]);

      return [frame[0], open(key, frame.subarray(5), associated)];
    });

    expect(frames.map(([type]) => type).join('')).toMatch(/^1+223$/);
    expect(JSON.parse(frames[0][1])).toHaveProperty('entries');
  });

  test('a truncated, altered, reordered or extended backup is refused with the vault unchanged', async () => {
    const [header, frames] = [bytes.subarray(0, HEADER), framesOf(bytes)];
    const joined = (list) => Buffer.concat([header, ...list]);
    const flipped = (at) => bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));
    const starts = frames.map((frame) => frame.byteOffset - bytes.byteOffset);
    const places = [...header.keys(), ...starts.flatMap((at) => [at, at + 1, at + 4, at + 5, at + 20, at - 1])];
    const otherFrames = framesOf((await backUp(owner)).bytes);
    const spoiled = [
      ...[...places, bytes.length - 1].flatMap((at) => [flipped(at), bytes.subarray(0, at)]),
      ...frames.map((_, index) => joined(frames.toSpliced(index, 1))),
      ...frames.map((frame, index) => joined(frames.toSpliced(index, 0, frame))),
      ...frames.map((_, index) => joined(frames.with(index, otherFrames[index]))),
      ...frames.slice(1).map((frame, index) => joined(frames.toSpliced(index, 2, frame, frames[index]))),
      Buffer.concat([bytes, Buffer.from([0])]),
    ];

    for (const [device, options] of [[await createDevice(), { phrase }], [owner]]) {
      const before = stored(device);
      // Deriving an identity is slow, so the new device gets a sample.
      for (const each of options ? spoiled.filter((_, index) => index % 25 === 0) : spoiled) {
        await expect(restoreBackup(device, sourceOf(each), options)).rejects.toMatchObject({
          reason: expect.stringMatching(/^(damaged|not)-backup$/),
        });
      }
      const after = stored(device);

      expect(after[0].equals(before[0])).toBe(true);
      expect(after.slice(1)).toEqual(before.slice(1));
    }
  });

  test('another phrase, no phrase and a newer version are each told apart', async () => {
    const device = await createDevice();
    const newer = Buffer.from(bytes).fill(2, 9, 10);
    createHash('sha256').update(newer.subarray(0, 70)).digest().copy(newer, 70, 0, 8);
    const reasonFor = (content, text) =>
      restoreBackup(device, sourceOf(content), { phrase: text }).catch(({ reason }) => reason);

    expect(await reasonFor(bytes, await phraseOf(await createPerson()))).toBe('other-phrase');
    expect(await reasonFor(bytes, '')).toBe('bad-phrase');
    expect(await reasonFor(newer, phrase)).toBe('newer-backup');
    expect(device.getState().stage).toBe('new');
  });

  test('a device that lost its key gets it back from the phrase', async () => {
    const device = await createDevice();
    await restoreBackup(device, sourceOf(bytes), { phrase });
    await addItem(device, 'Since then');
    device.ports.keystore.values.clear();
    await device.restart();
    expect(device.getState().stage).toBe('needs-phrase');

    await restoreBackup(device, sourceOf(bytes), { phrase });

    expect(titlesOf(device)).toEqual(['Cabin key', 'Since then', 'Valve']);
  });
});

test('500 attachments and a long list pass through in pieces that do not grow with the vault', async () => {
  const owner = await alone();
  await owner.setEntitlement(Date.now() + 1e9);
  const ids = [];
  for (let item = 0; item < 50; item += 1) {
    const parent = await addItem(owner, { notes: 'n'.repeat(50000), title: `Item ${item}` });
    for (let file = 0; file < 10; file += 1) ids.push(await attach(owner, parent, bytesOf(10000)));
  }

  const parts = [];
  const { read } = owner.ports.files;
  const writtenAtRead = [];
  owner.ports.files.read = (name) => writtenAtRead.push(parts.length) && read(name);
  await writeBackup(owner, async (part) => parts.push(part));

  const source = sourceOf(Buffer.concat(parts));
  const reads = jest.spyOn(source, 'read');
  const device = await createDevice();
  await restoreBackup(device, source, { phrase: await phraseOf(owner) });

  expect(new Set(writtenAtRead).size).toBe(500);
  expect(source.size).toBeGreaterThan(7 * MB);
  expect(Math.max(...reads.mock.calls.map(([, length]) => length))).toBeLessThan(1.2 * MB);
  expect(contentOf(device)).toEqual(contentOf(owner));
  expect(await device.readFile(ids[499])).toEqual(await owner.readFile(ids[499]));
});
