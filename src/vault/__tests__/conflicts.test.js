import { bytesOf, loseNextReply, recordsOf, syncedItem, titlesOf, twoDevices } from './support.js';
import { DAY_MS } from '../../../protocol/limits.js';
import { addItem, attach, categoryId, editItem, syncAll } from '../testing/index.js';

test("the server's copy wins, and later edits of the loser stay in one copy", async () => {
  const { first, id, second } = await syncedItem();

  await editItem(first, id, { title: 'Theirs' });
  await editItem(second, id, { title: 'Mine 1' });
  await editItem(second, id, { title: 'Mine 2' });
  await syncAll(first, second);

  [first, second].forEach((device) => expect(titlesOf(device)).toEqual(['Mine 2 (copy)', 'Theirs']));
});

test('the same edit twice, or a pin beside an edit, makes no copy', async () => {
  const { first, id, second } = await syncedItem();

  await first.apply([{ id, pinned: true, type: 'pin' }]);
  await editItem(first, id, { title: 'Same' });
  await editItem(second, id, { title: 'Same' });
  await editItem(second, id, { title: 'Later' });
  await syncAll(first, second);

  expect(titlesOf(first)).toEqual(['Later']);
  expect(first.getRecord(id).pinned).toBe(true);
});

test('an edit and an attachment for a deleted item become one copy', async () => {
  const { first, id, second } = await syncedItem();

  await first.apply([{ id, state: 'live', type: 'purge' }]);
  await attach(second, id, bytesOf(5));
  await editItem(second, id, { title: 'Still needed' });
  await syncAll(first, second);

  const [file] = recordsOf(first, 'attachment');
  expect(titlesOf(first)).toEqual(['Still needed (copy)']);
  expect(file.parent).toBe(recordsOf(first)[0].id);
  expect(await first.readFile(file.id)).toEqual(bytesOf(5));
});

test.each([
  ['edited', (device, id) => editItem(device, id, { title: 'Valve', notes: 'New' })],
  ['given an attachment', (device, id) => attach(device, id, bytesOf(5))],
])('deleting an item that was %s since is dropped, with a notice', async (_, change) => {
  const { first, id, second } = await syncedItem();

  await change(first, id);
  await second.apply([{ id, type: 'trash' }]);
  await syncAll(first, second);

  expect(titlesOf(first)).toEqual(['Valve']);
  expect(second.getState().sync.notices).toMatchObject([{ id, type: 'delete-dropped' }]);
});

test('deleting a trip whose entry was edited since is dropped', async () => {
  const { first, second } = await twoDevices();
  const [trip, entry] = [first.newId(), first.newId()];
  await first.apply([
    { category: categoryId(first), data: { title: 'Trip' }, id: trip, kind: 'trip', type: 'create' },
    { data: { title: 'Flight' }, id: entry, kind: 'entry', parent: trip, type: 'create' },
  ]);
  await syncAll(first, second);

  first.ports.clock = { ...first.ports.clock, now: () => Date.now() + 1000 };
  await editItem(first, entry, { title: 'Later flight' });
  await second.apply([{ id: trip, type: 'trash' }]);
  await syncAll(first, second);
  expect(recordsOf(second, 'entry').map(({ data }) => data.title)).toEqual(['Later flight']);

  await second.apply([{ id: trip, type: 'trash' }]);
  await syncAll(second, first);
  expect(recordsOf(first, 'entry', 'trashed')).toHaveLength(1);
});

test('an edit follows a move, with its conflict copy and attachments', async () => {
  const { first, id, second } = await syncedItem();
  const category = categoryId(first, 'mortgage');

  await editItem(first, id, { title: 'Theirs' });
  await first.apply([{ category, id, type: 'move' }]);
  await editItem(second, id, { title: 'Mine' });
  await attach(second, id, bytesOf(5));
  await syncAll(first, second);

  expect(first.getRecords().map((record) => record.category)).toEqual([category, category, category]);
});

test("merging gives the original the chosen data and the copy's attachments", async () => {
  const { first, id, second } = await syncedItem();
  await editItem(first, id, { title: 'Theirs' });
  await editItem(second, id, { title: 'Mine' });
  await syncAll(first, second);
  const copy = recordsOf(first).find(({ conflictOf }) => conflictOf);
  await attach(first, copy.id, bytesOf(5));

  await first.resolveConflict(copy.id, { ...copy.data, title: 'Merged' });
  await first.apply([{ id: copy.id, type: 'purge' }]);
  await syncAll(first, second);

  const [file] = recordsOf(second, 'attachment');
  expect(titlesOf(second)).toEqual(['Merged']);
  expect(file.parent).toBe(id);
  expect(await second.readFile(file.id)).toEqual(bytesOf(5));
});

test('a patch with an expectation counts once when two devices make it', async () => {
  const { first, second } = await twoDevices();
  const id = first.newId();
  await first.apply([{ category: categoryId(first), data: { due: 1 }, id, kind: 'payment', type: 'create' }]);
  await syncAll(first, second);

  for (const device of [first, second])
    await device.apply([{ expect: { due: 1 }, id, set: { due: 2 }, type: 'patch' }]);
  await first.apply([{ expect: { due: 2 }, id, set: { due: 3 }, type: 'patch' }]);
  await syncAll(first, second);

  expect(recordsOf(second, 'payment').map(({ data }) => data)).toEqual([{ due: 3 }]);
});

test.each([40, 41])(
  'of %i ticks to and fro after a lost reply, at most two wait and the last one counts',
  async (count) => {
    const { first, second } = await twoDevices();
    const parent = first.newId();
    const tick = (turn) => first.apply([{ done: turn % 2 === 0, entry: 'a', parent, type: 'tick' }]);
    await first.apply([{ category: categoryId(first), data: {}, id: parent, kind: 'checklist', type: 'create' }]);
    await tick(1);
    await first.syncNow();
    await tick(0);
    loseNextReply(first);
    await expect(first.syncNow()).rejects.toMatchObject({ reason: 'offline' });

    for (let turn = 1; turn <= count; turn += 1) await tick(turn);
    await tick(count);
    expect(first.getState().sync.waiting).toBeLessThanOrEqual(2);
    await syncAll(first, second);

    expect(recordsOf(second, 'tick')).toMatchObject([{ data: { done: count % 2 === 0 } }]);
  },
);

test('what a full plan refuses stays on the device, and goes after an upgrade', async () => {
  const { first, second, server } = await twoDevices();
  for (let index = 0; index < 99; index += 1) await addItem(first, `Item ${index}`);
  await syncAll(first, second);

  await addItem(first, 'Hundredth');
  const id = await addItem(second, 'One too many');
  await syncAll(first, second);
  expect(second.getState().sync.refused).toMatchObject([{ data: { title: 'One too many' }, id, reason: 'limit' }]);
  await expect(addItem(first, 'More')).rejects.toMatchObject({ reason: 'limit', total: 'items' });

  await server.grantPremium(first.getState().household.id, Date.now() + DAY_MS);
  await syncAll(second, first);
  expect(titlesOf(first)).toHaveLength(101);
  expect(second.getState().sync.status).toBe('synced');
});
