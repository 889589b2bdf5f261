import { bytesOf, family, memberOf, recordsOf, titlesOf } from './support.js';
import {
  addDevice,
  addItem,
  admit,
  attach,
  categoryId,
  createAdmin,
  createPerson,
  editItem,
  signIn,
  syncAll,
} from '../testing/index.js';

const kindsOf = (device) => device.getState().household.categories.map(({ kind }) => kind);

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
