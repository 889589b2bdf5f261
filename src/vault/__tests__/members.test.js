import { createDecipheriv } from 'node:crypto';

import { bytesOf, memberOf, recordsOf, startServer, titlesOf } from './support.js';
import { associatedData } from '../../../protocol/records.js';
import {
  addDevice,
  addItem,
  addMember,
  admit,
  attach,
  categoryId,
  createAdmin,
  createPerson,
  editItem,
  signIn,
  syncAll,
} from '../testing/index.js';

const family = async (...roles) => {
  const server = await startServer();
  const admin = await createAdmin(server);
  const members = [];
  for (const role of roles) members.push(await addMember(admin, role, { name: `${role}${members.length}` }));

  return { admin, members, server };
};

const kindsOf = (device) => device.getState().household.categories.map(({ kind }) => kind);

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

describe('joining', () => {
  test('both phones show the same words, and approval needs the joiner to confirm', async () => {
    const { admin, server } = await family();
    const joiner = await createPerson(server, { name: 'Joiner' });

    await joiner.join((await admin.invite()).code.toLowerCase());
    const [pending] = (await admin.listMembers()).pending;
    expect(pending.words).toEqual(await joiner.joinWords());
    expect([pending.words.joiner.length, pending.words.household.length]).toEqual([6, 6]);
    await expect(admin.approve(pending.id)).rejects.toMatchObject({ reason: 'not-found' });

    await admin.decline(pending.id);
    await joiner.syncNow();
    expect(joiner.getState()).toMatchObject({ joining: { status: 'declined' }, stage: 'no-household' });
  });

  test('a joiner brings their own records, files and history along', async () => {
    const { admin, server } = await family();
    const joiner = await createAdmin(server, { household: 'Oak', name: 'Joiner' });
    const id = await addItem(joiner, 'Draft');
    await editItem(joiner, id, { title: 'Boiler' });
    const file = await attach(joiner, id, bytesOf(8));
    await addItem(joiner, 'Cabin key', { category: await joiner.addCategory('Cabin') });

    await admit(admin, joiner);
    await syncAll(joiner, admin);

    expect(joiner.getState().household.name).toBe('Maple');
    expect(titlesOf(admin)).toEqual(['Boiler', 'Cabin key']);
    expect(await admin.readFile(file)).toEqual(bytesOf(8));
    expect(await admin.history(id)).toHaveLength(1);
  });
});

describe('roles', () => {
  test('a teen gets no key, row or file of a closed category, and may only tick in the others', async () => {
    const { admin, members } = await family('teen');
    const [teen] = members;
    await attach(admin, await addItem(admin, 'Bank', { kind: 'financial_legal' }), bytesOf(8));
    const open = await addItem(admin, 'Valve');
    const list = admin.newId();
    await admin.apply([
      { category: categoryId(admin), data: { title: 'List' }, id: list, kind: 'checklist', type: 'create' },
    ]);
    await syncAll(admin, teen);

    expect(kindsOf(teen)).toEqual(['home_utilities', 'emergency_medical', 'services', 'procedures', 'travel_accounts']);
    expect(titlesOf(teen)).toEqual(['Valve']);
    expect(Object.keys((await teen.exportCopy()).keys)).toHaveLength(6);
    expect(teen.ports.files.stored.size).toBe(0);
    expect(teen.getState().plan.totals).toMatchObject({ attachments: 1, items: 2 });
    await expect(editItem(teen, open, { title: 'No' })).rejects.toMatchObject({ reason: 'access' });

    await teen.apply([{ done: true, entry: 'a', parent: list, type: 'tick' }]);
    await admin.apply([{ done: true, entry: 'a', parent: list, type: 'tick' }]);
    await syncAll(teen, admin);
    expect(recordsOf(admin, 'tick').map(({ data }) => data)).toEqual([{ done: true, entry: 'a' }]);
  });

  test('a category that opens brings its older items, and one that closes takes them away', async () => {
    const { admin, members } = await family('teen');
    const [teen] = members;
    const mortgage = categoryId(admin, 'mortgage');
    await attach(admin, await addItem(admin, 'Loan', { category: mortgage }), bytesOf(8));
    await syncAll(admin, teen);

    await admin.setAccess({ access: { [mortgage]: { teen: 'view' } } });
    await teen.syncNow();
    expect([titlesOf(teen), teen.ports.files.stored.size]).toEqual([['Loan'], 1]);

    await admin.setAccess({ access: { [mortgage]: { teen: 'none' } } });
    await teen.syncNow();
    await teen.restart();
    expect([titlesOf(teen), teen.ports.files.stored.size]).toEqual([[], 0]);
  });

  test('an edit made before access was lost stays as not synced, and can be filed elsewhere', async () => {
    const { admin, members } = await family('adult');
    const [adult] = members;
    const id = await addItem(admin, 'Loan', { kind: 'mortgage' });
    await syncAll(admin, adult);

    await editItem(adult, id, { title: 'Loan, revised' });
    await admin.setAccess({ access: { [categoryId(admin, 'mortgage')]: { adult: 'none' } } });
    await adult.syncNow();
    expect(titlesOf(adult)).toEqual([]);
    expect(adult.getState().sync.refused).toMatchObject([{ data: { title: 'Loan, revised' }, reason: 'access' }]);

    await adult.refile(id, categoryId(adult));
    await syncAll(adult, admin);
    expect(titlesOf(admin)).toEqual(['Loan', 'Loan, revised']);
    expect(adult.getState().sync.status).toBe('synced');
  });

  test('the last admin cannot step down, leave or delete their account while others remain', async () => {
    const { admin } = await family('adult');

    for (const act of [() => admin.setRole(memberOf(admin), 'adult'), admin.leave, admin.deleteAccount]) {
      await expect(act()).rejects.toMatchObject({ reason: 'last-admin' });
    }
    expect(admin.getState().household.role).toBe('admin');
  });

  test('a category added offline is usable at once, and reaches the others later', async () => {
    const { admin, members } = await family('adult', 'teen');

    admin.offline = true;
    await addItem(admin, 'Key safe', { category: await admin.addCategory('Cabin') });
    await admin.restart();
    expect(admin.getState().household.categories.at(-1)).toMatchObject({ kind: 'custom', name: 'Cabin' });

    admin.offline = false;
    await syncAll(admin, ...members);
    expect(members.map((member) => titlesOf(member))).toEqual([['Key safe'], []]);
    expect(members[0].getState().household.categories.at(-1).name).toBe('Cabin');
  });
});

describe('rotation', () => {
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
    expect(adult.getRecords()).toEqual({});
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
    expect(stolen.getRecords()).toEqual({});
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
});

describe('a fork', () => {
  // The server forgets that the teen was removed, and the other admin closes a category on the older roster.
  const forked = async () => {
    const { admin, members, server } = await family('admin', 'teen', 'adult');
    const [other, teen, adult] = members;
    await addItem(admin, 'Valve');
    await syncAll(admin, ...members);
    const backup = await server.snapshot();
    await admin.removeMember(memberOf(teen));
    await syncAll(admin, adult);
    await server.restore(backup);
    await other.setAccess({ access: { [categoryId(other, 'services')]: { adult: 'none' } } });

    for (const device of [admin, adult]) await expect(device.syncNow()).rejects.toMatchObject({ reason: 'fork' });

    return { admin, adult, other, teen };
  };

  test('stops sending until an admin ends it, keeping the removal and the lower access', async () => {
    const { admin, adult, other, teen } = await forked();
    await addItem(adult, 'Meanwhile');
    await expect(adult.endFork()).rejects.toMatchObject({ reason: 'access' });

    await admin.endFork();
    await syncAll(admin, adult, other, teen);

    expect(teen.getState().stage).toBe('no-household');
    expect(kindsOf(adult)).not.toContain('services');
    [admin, adult, other].forEach((device) => expect(titlesOf(device)).toEqual(['Meanwhile', 'Valve']));
  });

  test('can be left by starting a new household from the copy', async () => {
    const { adult } = await forked();

    await adult.startAfresh();
    await adult.syncNow();

    expect(adult.getState().household).toMatchObject({ members: [{ role: 'admin' }], name: 'Maple' });
    expect(titlesOf(await addDevice(adult))).toEqual(['Valve']);
  });
});

test('deleting the only account erases the household, and the email starts anew', async () => {
  const { admin, server } = await family();
  await attach(admin, await addItem(admin, 'Valve'), bytesOf(8));
  await admin.syncNow();

  await admin.deleteAccount();

  expect(admin.getState().stage).toBe('new');
  expect([server.files.size, admin.ports.keystore.values.size]).toEqual([0, 0]);
  expect(await signIn(admin, 'parent@example.com')).toEqual({ known: false });
});
