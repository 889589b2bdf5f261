import { bytesOf, family } from './support.js';
import { addDevice, addItem, addMember, attach, categoryId, editItem, syncAll } from '../testing/index.js';

const namesOn = (device) =>
  device
    .getRecords()
    .map(({ data }) => data.title ?? data.name)
    .sort();

// An item that a teen can see, and two phones that can move it to where the teen cannot.
const openItem = async () => {
  const { admin, members, server } = await family('teen');
  const id = await addItem(admin, 'Safe');
  await admin.syncNow();
  const hide = (device) => device.apply([{ category: categoryId(admin, 'financial_legal'), id, type: 'move' }]);

  return { admin, hide, id, other: await addDevice(admin), server, teen: members[0] };
};

const addSecrets = async (device, id) => {
  await editItem(device, id, { title: 'Code 1234' });
  await attach(device, id, bytesOf(9), 'will.pdf');
};

const expectHidden = async ({ admin, other, teen }) => {
  await syncAll(admin, teen, other);

  for (const secret of ['Code 1234', 'will.pdf']) {
    expect(namesOn(other)).toContain(secret);
    expect(namesOn(teen)).not.toContain(secret);
  }
};

const MEANWHILE = [
  ['edited', (device, id) => editItem(device, id, { title: 'Wall safe' })],
  ['pinned', (device, id) => device.apply([{ id, pinned: true, type: 'pin' }])],
  ['trashed', (device, id) => device.apply([{ id, type: 'trash' }])],
  ['purged', (device, id) => device.apply([{ id, state: 'live', type: 'purge' }])],
];

describe('what is added to an item after moving it stays out of its old category', () => {
  test.each(MEANWHILE)('if it was %s there before the move was sent', async (_, change) => {
    const scene = await openItem();
    const { admin, hide, id, other } = scene;

    await hide(admin);
    await addSecrets(admin, id);
    await change(other, id);
    await other.syncNow();

    await expectHidden(scene);
  });

  test.each(MEANWHILE)('if a restored server lost the move, and it was %s there', async (_, change) => {
    const scene = await openItem();
    const { admin, hide, id, other, server } = scene;
    const backup = await server.snapshot();

    await hide(admin);
    await addSecrets(admin, id);
    await admin.syncNow();
    await server.restore(backup);
    await change(other, id);
    await other.syncNow();

    await expectHidden(scene);
  });
});

test('a lost move that is made again does not hold up an edit that waits behind it', async () => {
  const scene = await openItem();
  const { admin, hide, id, other, server } = scene;
  const backup = await server.snapshot();

  await hide(admin);
  await admin.syncNow();
  await addSecrets(admin, id);
  await server.restore(backup);
  await editItem(other, id, { title: 'Wall safe' });
  await other.syncNow();

  await expectHidden(scene);
});

test('a move made offline does not bring back out what someone has hidden since', async () => {
  const scene = await openItem();
  const { admin, hide, id, other } = scene;

  await admin.apply([{ category: categoryId(admin, 'services'), id, type: 'move' }]);
  await hide(other);
  await addSecrets(other, id);
  await other.syncNow();

  await expectHidden(scene);
});

test('a move waits with what was added after it while its author is shut out', async () => {
  const scene = await openItem();
  const { admin, hide, id } = scene;
  const adult = await addMember(admin, 'adult');

  await hide(adult);
  await addSecrets(adult, id);
  await admin.setAccess({ access: { [categoryId(admin)]: { adult: 'none' } } });
  await adult.syncNow();
  await admin.setAccess({ access: { [categoryId(admin)]: { adult: 'edit' } } });
  await adult.syncNow();

  await expectHidden(scene);
});

test('a file stays out of the old category if the server lost the move, and its author the new category', async () => {
  const { admin, hide, id, server, teen } = await openItem();
  const adult = await addMember(admin, 'adult');
  const backup = await server.snapshot();

  await hide(adult);
  const file = await attach(adult, id, bytesOf(9), 'will.pdf');
  await adult.syncNow();
  await server.restore(backup);
  await admin.setAccess({ access: { [categoryId(admin, 'financial_legal')]: { adult: 'none' } } });
  await syncAll(adult, teen);

  expect(namesOn(teen)).toEqual(['Safe']);
  expect(adult.getState().sync.refused).toMatchObject([{ id: file, reason: 'access' }]);
});

test('an edit that a restored server lost follows a move that was made since', async () => {
  const scene = await openItem();
  const { admin, hide, id, other, server } = scene;
  const backup = await server.snapshot();

  await addSecrets(admin, id);
  await admin.syncNow();
  await server.restore(backup);
  await hide(other);
  await other.syncNow();

  await expectHidden(scene);
});
