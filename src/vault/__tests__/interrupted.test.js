import { closing, memberOf, startServer, titlesOf, until } from './support.js';
import {
  addItem,
  addMember,
  categoryId,
  createAdmin,
  createDevice,
  createPerson,
  editItem,
  nodeDatabase,
  signIn,
  syncAll,
} from '../testing/index.js';

const failure = () => Promise.reject(new TypeError('Network request failed'));

// The server gets the next request that matches, and `meanwhile` runs before its answer goes back.
const beforeReply = (device, matches, meanwhile) => {
  device.intercept = async (url, options, send) => {
    const response = await send(url, options);
    if (!matches(`${options.method} ${url}`)) return response;

    device.intercept = undefined;
    await meanwhile();
    options.signal.throwIfAborted();

    return response;
  };
};

describe('an answer that comes late or never', () => {
  test('does not bring back a record whose category was closed meanwhile', async () => {
    const admin = await createAdmin(await startServer());
    const adult = closing(await addMember(admin, 'adult', { manual: false }));
    const category = categoryId(admin, 'financial_legal');
    const id = await addItem(admin, 'Bank', { category });
    await syncAll(admin, adult);

    const closed = new Promise((resolve) => {
      beforeReply(
        adult,
        (call) => /^POST .*\/sync$/.test(call),
        async () => {
          await admin.setAccess({ access: { [category]: { adult: 'none' } } });
          await until(adult, () => !adult.getRecord(id));
          resolve();
        },
      );
    });
    await editItem(adult, id, { notes: 'New PIN' });
    await closed;
    await adult.syncNow();

    expect(titlesOf(adult)).toEqual([]);
  });

  test('does not leave the status at offline once the poll has brought the change', async () => {
    const admin = closing(await createAdmin(await startServer(), { manual: false }));
    beforeReply(
      admin,
      (call) => /^POST .*\/sync$/.test(call),
      () => until(admin, ({ sync }) => sync.waiting === 0).then(failure),
    );

    await addItem(admin, 'Valve');
    await until(admin, ({ sync }) => sync.status === 'offline');
    const asked = [];
    admin.intercept = (url, options, send) => asked.push(url) && send(url, options);
    await until(admin, ({ sync }) => sync.status === 'synced');

    expect(asked).toContainEqual(expect.stringContaining('wait=0'));
  });

  test('does not make leaving look like a failure', async () => {
    const admin = await createAdmin(await startServer());
    const adult = closing(await addMember(admin, 'adult', { manual: false }));
    beforeReply(
      adult,
      (call) => call.startsWith('PATCH'),
      () => until(adult, ({ household }) => !household),
    );

    await adult.leave();

    expect(adult.getState()).toMatchObject({ removed: null, stage: 'no-household' });
  });

  test('lets an approval and a removal be tried again', async () => {
    const admin = await createAdmin(await startServer());
    const joiner = await createPerson(admin.server, { name: 'Sam' });
    await joiner.join((await admin.invite()).code);
    await joiner.confirmJoin();
    await admin.listMembers();

    for (const [command, members] of [
      ['approve', 2],
      ['removeMember', 1],
    ]) {
      beforeReply(admin, (call) => call.includes(memberOf(joiner)), failure);
      await expect(admin[command](memberOf(joiner))).rejects.toMatchObject({ reason: 'offline' });
      await admin[command](memberOf(joiner));
      expect(admin.getState().household.members).toHaveLength(members);
    }
  });

  test('does not make a reinstalled app forget the seed in its keychain', async () => {
    const admin = await createAdmin(await startServer());
    const again = await createDevice(admin.server, { keystore: admin.ports.keystore });
    beforeReply(again, (call) => call.endsWith('/auth/key'), failure);

    await expect(signIn(again, 'parent@example.com')).rejects.toMatchObject({ reason: 'offline' });
    await signIn(again, 'parent@example.com');

    expect(again.getState().account).toMatchObject({ member: memberOf(admin), phraseConfirmed: false });
  });
});

test('a first start that fails to read its data can be tried again', async () => {
  const database = nodeDatabase();
  const { all } = database;
  const device = await createDevice(undefined, { database });

  database.all = (sql, params) => (sql.includes('FROM meta') ? failure() : all(sql, params));
  await expect(device.startIdentity({ name: 'Sam' })).rejects.toThrow();
  database.all = all;
  await device.startIdentity({ name: 'Sam' });
  await device.restart();

  expect(device.getState().stage).toBe('no-household');
});

test("a shared household's restored backup changes no membership until it can tell the server", async () => {
  const admin = await createAdmin(await startServer());
  const adult = await addMember(admin, 'adult');
  const restored = await createDevice(admin.server);
  await restored.importCopy(await admin.exportCopy(), (await admin.getPhrase()).join(' '));

  await expect(restored.removeMember(memberOf(adult))).rejects.toMatchObject({ reason: 'signed-out' });
  expect(restored.getState().household.members).toHaveLength(2);

  await signIn(restored, 'parent@example.com');
  await restored.removeMember(memberOf(adult));
  await adult.syncNow();
  expect(adult.getState().stage).toBe('no-household');
});
