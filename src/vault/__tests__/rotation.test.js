import { createDecipheriv } from 'node:crypto';

import { bytesOf, family, memberOf, titlesOf } from './support.js';
import { associatedData } from '../../../protocol/records.js';
import { addDevice, addItem, admit, attach, categoryId, createPerson, editItem, syncAll } from '../testing/index.js';

const serverRows = async (device) => {
  let page;
  device.intercept = async (url, options, send) => {
    if (url.includes('/sync?')) page = await (await send(url.replace(/since=\d+/, 'since=0'), options)).json();

    return send(url, options);
  };
  await device.syncNow();
  device.intercept = undefined;

  return page.records;
};

const opensWith = (key, household, envelope) => {
  const sealed = Buffer.from(envelope.body, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), sealed.subarray(0, 12));
  decipher
    .setAAD(associatedData(household, envelope))
    .setAuthTag(sealed.subarray(-16))
    .update(sealed.subarray(12, -16));

  try {
    return Boolean(decipher.final());
  } catch {
    return false;
  }
};

test("a removed member's keys open nothing on the server, and their device drops the household", async () => {
  const { admin, members } = await family('adult');
  const [adult] = members;
  const moved = await addItem(admin, 'Moved');
  await admin.apply([{ category: categoryId(admin, 'services'), id: moved, type: 'move' }]);
  await admin.apply([{ id: await addItem(admin, 'Trashed'), type: 'trash' }]);
  await syncAll(admin, adult);
  const keys = Object.values((await adult.exportCopy()).keys);
  const { id: household } = admin.getState().household;
  const readable = async () =>
    (await serverRows(admin)).filter((row) => keys.some((key) => opensWith(key, household, row)));
  expect(await readable()).toHaveLength(3);

  await admin.removeMember(memberOf(adult));
  await attach(admin, moved, bytesOf(8));
  await syncAll(admin, adult);

  expect(await serverRows(admin)).toHaveLength(4);
  expect(await readable()).toEqual([]);
  expect(adult.getState()).toMatchObject({ removed: { by: 'Parent', household: 'Maple' }, stage: 'no-household' });
  expect(adult.getRecords()).toEqual([]);
});

test('S5: an admin with 7 of 10 items removes a member and is killed half way; the others read all 10', async () => {
  const { admin, members } = await family('adult', 'adult');
  const [stays, goes] = members;
  for (let index = 0; index < 7; index += 1) await addItem(stays, `Item ${index}`);
  await syncAll(stays, admin);
  for (let index = 7; index < 10; index += 1) await addItem(stays, `Item ${index}`);
  await stays.syncNow();

  await admin.removeMember(memberOf(goes));
  admin.intercept = async (url, options, send) => {
    if (options.method !== 'POST') return send(url, options);
    const { operations, seen } = JSON.parse(options.body);
    await send(url, { ...options, body: JSON.stringify({ operations: operations.slice(0, 4), seen }) });
    throw new TypeError('Killed');
  };
  await expect(admin.syncNow()).rejects.toMatchObject({ reason: 'offline' });
  expect(admin.getState().sync.rotating).toBe(11);
  expect(titlesOf(await addDevice(stays))).toEqual(titlesOf(stays));
  expect(titlesOf(stays)).toHaveLength(10);

  admin.intercept = undefined;
  await admin.restart();
  await admin.syncNow();
  const [newest] = (await serverRows(admin)).filter(({ kind }) => kind === 'item').slice(-1);
  expect((await serverRows(admin)).filter(({ keyId }) => keyId === newest.keyId)).toHaveLength(10);
  expect(admin.getState().sync.rotating).toBe(0);
});

test('A5: a file is the same after two rotations and a move, on a new device', async () => {
  const { admin, members } = await family('adult', 'teen');
  const id = await addItem(admin, 'Deed');
  const bytes = admin.ports.cipher.randomBytes(4000);
  const file = await attach(admin, id, bytes);

  for (const member of members) {
    await admin.syncNow();
    await admin.removeMember(memberOf(member));
  }
  await admin.apply([{ category: categoryId(admin, 'mortgage'), id, type: 'move' }]);
  await admin.syncNow();

  expect(await (await addDevice(admin)).readFile(file)).toEqual(bytes);
});

test('an edit made offline during a rotation arrives with no copy', async () => {
  const { admin, members } = await family('adult', 'teen');
  const id = await addItem(admin, 'Valve');
  await syncAll(admin, ...members);

  await editItem(members[0], id, { title: 'Main valve' });
  await admin.removeMember(memberOf(members[1]));
  await syncAll(admin, members[0]);

  expect(titlesOf(admin)).toEqual(['Main valve']);
});

test('after a member leaves, the next admin device rotates', async () => {
  const { admin, members } = await family('adult');
  const before = Object.keys((await admin.exportCopy()).keys);

  await members[0].leave();
  await admin.syncNow();

  expect(members[0].getState()).toMatchObject({ removed: null, stage: 'no-household' });
  expect((await serverRows(admin)).filter(({ keyId }) => before.includes(keyId))).toEqual([]);
});

test('a replaced identity has a new phrase and keeps its data, and the stolen device is shut out', async () => {
  const { admin } = await family();
  await addItem(admin, 'Valve');
  await admin.syncNow();
  const stolen = await addDevice(admin);

  await admin.replaceIdentity();
  await admin.restart();
  await addItem(admin, 'New code');
  await syncAll(admin, stolen);

  expect(await admin.getPhrase()).not.toEqual(await stolen.getPhrase());
  expect(admin.getState().account.phraseConfirmed).toBe(false);
  expect(stolen.getRecords()).toEqual([]);
  expect(titlesOf(await addDevice(admin))).toEqual(['New code', 'Valve']);
});

test('a record without its key is locked, and opens once an admin has been online', async () => {
  const { admin, server } = await family();
  await addItem(admin, 'Valve');
  await admin.syncNow();
  admin.intercept = (url, options, send) =>
    send(
      url,
      url.endsWith('/approve')
        ? { ...options, body: JSON.stringify({ ...JSON.parse(options.body), grants: [] }) }
        : options,
    );

  const adult = await admit(admin, await createPerson(server, { name: 'Adult' }));
  await adult.restart();
  expect(titlesOf(adult)).toEqual(['(locked)']);

  await syncAll(admin, adult);
  expect(titlesOf(adult)).toEqual(['Valve']);
});
