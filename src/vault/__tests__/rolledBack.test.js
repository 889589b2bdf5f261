import { bytesOf, family, memberOf, recordsOf, titlesOf } from './support.js';
import { addDevice, addItem, attach, categoryId, editItem, syncAll } from '../testing/index.js';

const notSynced = (device) =>
  device
    .getState()
    .sync.refused.map(({ data }) => data.title ?? data.name)
    .sort();

// The server took an edit and a file from their author, and was restored before anyone else had pulled them.
const rolledBack = async () => {
  const { admin, members, server } = await family('admin');
  const [author] = members;
  const id = await addItem(admin, 'Loan', { kind: 'mortgage' });
  await addItem(admin, 'Escrow', { kind: 'mortgage' });
  await syncAll(admin, author);
  const backup = await server.snapshot();

  await editItem(author, id, { title: 'New rate' });
  const file = await attach(author, id, bytesOf(9), 'offer.pdf');
  await author.syncNow();
  await server.restore(backup);

  return { admin, author, file, id };
};

describe('what a restored server lacks stays with its author, and nothing else of the category does,', () => {
  const demote = (admin, author) => admin.setRole(memberOf(author), 'teen');
  const remove = (admin, author) => admin.removeMember(memberOf(author));

  test.each([
    ['is demoted', demote],
    ['is removed', remove],
    [
      'finds out that they were removed by changing the roster',
      async (admin, author) => {
        await remove(admin, author);
        await expect(author.setAccess({ teenEdit: true })).rejects.toMatchObject({ reason: 'no-household' });
      },
    ],
    [
      'has a new identity and is demoted',
      async (admin, author) => {
        author.intercept = (url, options, send) =>
          url.endsWith('/sync') ? new Response('<html>', { status: 413 }) : send(url, options);
        await author.replaceIdentity();
        await admin.syncNow();
        await demote(admin, author);
        author.intercept = undefined;
      },
    ],
  ])('when the author %s', async (_, shutOut) => {
    const { admin, author } = await rolledBack();

    await shutOut(admin, author);
    await syncAll(author, admin);
    await author.restart();

    expect(notSynced(author)).toEqual(['New rate', 'offer.pdf']);
    expect(author.getRecords()).toEqual([]);
    expect(JSON.stringify(await author.exportCopy())).not.toContain('Escrow');
  });

  test('and goes back to its place when the category opens again', async () => {
    const { admin, author, file } = await rolledBack();
    await demote(admin, author);
    await author.syncNow();

    await admin.setRole(memberOf(author), 'adult');
    await syncAll(author, admin);

    expect([titlesOf(admin), notSynced(author)]).toEqual([['Escrow', 'New rate'], []]);
    expect(await admin.readFile(file)).toEqual(bytesOf(9));
  });

  test('and can be saved in the next household of someone who was removed', async () => {
    const { admin, author, id } = await rolledBack();
    await remove(admin, author);
    await author.syncNow();

    await author.createHousehold({ name: 'Flat' });
    await author.refile(id, categoryId(author));

    expect([titlesOf(author), notSynced(author)]).toEqual([['New rate'], []]);
    expect(await author.readFile(recordsOf(author, 'attachment')[0].id)).toEqual(bytesOf(9));
  });

  test('and comes back from a backup', async () => {
    const { admin, author } = await rolledBack();
    await demote(admin, author);
    await author.syncNow();

    const next = await addDevice(author);
    await next.importCopy(await author.exportCopy());

    expect(notSynced(next)).toEqual(['New rate', 'offer.pdf']);
  });
});

test('a file that a restored server lacks is "Not synced" if its item was moved out of its author\'s sight', async () => {
  const { admin, members, server } = await family('adult');
  const [adult, closed] = [members[0], categoryId(admin, 'mortgage')];
  const id = await addItem(admin, 'Deed');
  await admin.setAccess({ access: { [closed]: { adult: 'none' } } });
  await syncAll(admin, adult);
  const backup = await server.snapshot();
  await attach(adult, id, bytesOf(9), 'deed.pdf');
  await adult.syncNow();

  await server.restore(backup);
  await admin.apply([{ category: closed, id, type: 'move' }]);
  await syncAll(admin, adult);

  expect([adult.getRecords(), notSynced(adult)]).toEqual([[], ['deed.pdf']]);
});

test('an admin who steps down first sends what a restored server lacks', async () => {
  const { admin, author, file } = await rolledBack();

  await author.setRole(memberOf(author), 'teen');
  await admin.syncNow();

  expect(titlesOf(admin)).toEqual(['Escrow', 'New rate']);
  expect(await admin.readFile(file)).toEqual(bytesOf(9));
});

test('a removed member keeps nothing that they wrote if the server was not restored', async () => {
  const { admin, members } = await family('adult');
  await addItem(members[0], 'Valve');
  await members[0].syncNow();

  await admin.removeMember(memberOf(members[0]));
  await members[0].syncNow();

  expect((await members[0].exportCopy()).steps).toEqual([]);
});
