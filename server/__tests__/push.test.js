import { DAY_MS, PLANS } from '../../protocol/limits.js';
import { onEachDatabase } from '../testing/databases.js';
import { createFamily } from '../testing/family.js';
import { newId, randomBase64, times } from '../testing/people.js';

const accepted = { seq: expect.any(Number) };
const refused = (reason) => ({ reason, status: 409 });

onEachDatabase((open) => {
  test('S2: a repeated operation succeeds and changes nothing', async () => {
    const { admin, create } = await createFamily(await open());
    const push = { operations: [{ writes: [create(), create()] }] };

    expect(await admin.must('POST /sync', push)).toEqual(await admin.must('POST /sync', push));
    expect((await admin.pull()).totals.items).toBe(2);
  });

  test('each operation is all or nothing, and is judged after those before it', async () => {
    const { admin, create, edit } = await createFamily(await open());
    const item = create();
    const [winner, loser, other] = [edit(item), edit(item), create()];
    const operations = [[item], [winner], [create(), loser], [other]].map((writes) => ({ writes }));

    expect((await admin.must('POST /sync', { operations })).results).toEqual([
      accepted,
      accepted,
      refused('stale'),
      accepted,
    ]);
    expect((await admin.pull()).records).toMatchObject([winner.envelope, other.envelope]);
  });

  test('no operation leaves a child behind, an id in two places, or an id with another shape', async () => {
    const { admin, attach, closed, create, edit } = await createFamily(await open());
    const item = create();
    const file = attach(item).write;
    const gone = (write, state) => edit(write, { blob: null, state });
    const moved = ({ envelope: { blob, id, kind, parent } }) => create({ blob, category: closed, id, kind, parent });
    await admin.write(item, file);

    for (const [reason, ...writes] of [
      ['stale', create({ id: item.envelope.id })],
      ['stale', { ...create(), base: newId() }],
      ['stale', attach(create()).write],
      ['stale', edit(item, { state: 'trashed' })],
      ['stale', gone(item, 'purged'), edit(file, { state: 'trashed' })],
      ['stale', gone(item, 'moved'), moved(item)],
      ['stale', gone(file, 'moved'), moved(file)],
      ['elsewhere', moved(item)],
      ['invalid', edit(item), edit(item)],
      ['invalid', edit(item, { kind: 'trip' })],
      ['invalid', edit(file, { parent: newId() })],
      ['invalid', create({ kind: 'tick', parent: item.envelope.id })],
      ['access', { base: null, envelope: { ...create().envelope, category: newId() } }],
    ]) {
      expect((await admin.write(...writes)).reason).toBe(reason);
    }

    const arrived = [moved(item), moved(file)];
    expect(await admin.write(gone(item, 'moved'), gone(file, 'moved'), ...arrived)).toEqual(accepted);
    expect((await admin.pull()).totals).toEqual({ attachments: 1, items: 1 });
    expect(await admin.write(...arrived.map((write) => edit(write, { state: 'trashed' })))).toEqual(accepted);
    expect((await admin.pull()).totals).toEqual({ attachments: 0, items: 0 });
  });

  test('view access writes live ticks and nothing else, and only admins write names', async () => {
    const family = await createFamily(await open());
    const { admin, create, edit } = family;
    const [adult, teen] = [await family.add('adult'), await family.add('teen')];
    const list = create({ kind: 'checklist' });
    const tick = create({ kind: 'tick', parent: list.envelope.id });
    await admin.write(list);

    expect(await teen.write(tick)).toEqual(accepted);
    expect(await teen.write(edit(tick, { state: 'purged' }))).toEqual(refused('access'));
    expect(await teen.write(edit(list))).toEqual(refused('access'));
    expect(await adult.write(create({ kind: 'name' }))).toEqual(refused('access'));
    expect(await admin.write(create({ category: family.hidden, kind: 'name' }))).toEqual(accepted);

    await family.commit(admin, 'PUT /role-access', (next) => {
      next.teenEdit = true;
      next.categories[family.open].access.teen = 'edit';
    });
    expect(await teen.write(edit(list))).toEqual(accepted);
  });

  test('pushes that arrive together are each judged by their own sender, and a refused one stops no other', async () => {
    const family = await createFamily(await open());
    const { admin, create, edit } = family;
    const [adult, teen, former] = [await family.add('adult'), await family.add('teen'), await family.add('adult')];
    await family.commit(admin, 'POST /roster', family.removing(former));
    const item = create();
    await admin.write(item);

    const [added, rivals] = [create(), [edit(item), edit(item)]];
    const send = (person, write, seen) => person.call('POST /sync', { operations: [{ writes: [write] }], seen });
    const answers = await Promise.all([
      send(former, create()),
      send(teen, create()),
      send(admin, create(), '1.0000000000000000'),
      send(adult, added),
      send(admin, rivals[0]),
      send(adult, rivals[1]),
    ]);
    const outcomes = answers.map(({ reason, results }) => reason ?? results[0].reason ?? 'stored');

    expect(outcomes.slice(0, 4)).toEqual(['removed', 'access', 'reset', 'stored']);
    expect(outcomes.slice(4).sort()).toEqual(['stale', 'stored']);
    expect((await admin.pull()).records.map(({ writeId }) => writeId).sort()).toEqual(
      [added, rivals[outcomes[4] === 'stored' ? 0 : 1]].map(({ envelope }) => envelope.writeId).sort(),
    );
    expect((await send(adult, create(), answers[3].mark)).results).toEqual([accepted]);
  });

  test('a push that is stuck on its connection, or on the file store, holds up no later one', async () => {
    const server = await open();
    const { blobs, database } = server.context;
    const { admin, attach, create, edit } = await createFamily(server);
    const item = create();
    const file = attach(item);
    await admin.write(item, file.write);
    await admin.must(`PUT ${file.path}`, file.bytes);

    // Gives, once `method` has been called, a function that lets that call go on.
    const holdUp = (owner, method) =>
      new Promise((called) => {
        const real = owner[method];
        owner[method] = (...values) => {
          owner[method] = real;

          return new Promise(called).then(() => real(...values));
        };
      });

    const connecting = holdUp(database, 'transact');
    const stuck = admin.write(create());
    const connect = await connecting;
    server.clock.now += 1000;
    expect(await admin.write(create())).toEqual(accepted);
    connect();
    expect(await stuck).toEqual(accepted);

    const [waiting, removing] = [holdUp(database, 'transact'), holdUp(blobs, 'remove')];
    const purge = admin.write(edit(file.write, { blob: null, state: 'purged' }));
    const lock = await waiting;
    expect(await admin.write(create())).toEqual(accepted);
    lock();
    (await removing)();
    expect(await purge).toEqual(accepted);
  });

  test('after a rotation only the newest key is taken, and a re-encryption disturbs no edit', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin, create, edit } = family;
    const adult = await family.add('adult');
    const [item, behind] = [create(), create()];
    const at = server.clock.now;
    await admin.write(item);

    server.clock.now += DAY_MS;
    await family.commit(admin, 'POST /roster', (next) => next.categories[family.open].keys.push(newId()));
    const again = edit(item, { version: 1, writeId: item.envelope.writeId });

    expect(await adult.write(behind)).toEqual(refused('old-key'));
    expect(await adult.write(item)).toEqual(accepted);
    expect(await adult.write(again)).toEqual(refused('access'));
    expect((await admin.write({ ...again, envelope: { ...again.envelope, state: 'trashed' } })).reason).toBe('invalid');
    expect(await admin.write(again)).toEqual(accepted);
    expect((await adult.pull()).records).toMatchObject([{ ...again.envelope, at }]);
    expect(await adult.write(edit(item))).toEqual(accepted);
  });

  test('the plan stops new items and attachments at its limit, and never what is already there', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin, attach, create, edit } = family;
    const items = times(PLANS.free.items, () => create());
    const limit = (total) => ({ reason: 'limit', status: 403, total });

    expect(await admin.write(...items, ...times(PLANS.free.attachments, () => attach(items[0]).write))).toEqual(
      accepted,
    );
    expect(await admin.write(create())).toEqual(limit('items'));
    expect(await admin.write(attach(items[0]).write)).toEqual(limit('attachments'));
    expect(await admin.write(create({ kind: 'payment' }))).toEqual(accepted);

    const trashed = edit(items[1], { state: 'trashed' });
    expect(await admin.write(trashed, create())).toEqual(accepted);
    expect(await admin.write(edit(trashed, { state: 'live' }))).toEqual(accepted);
    expect(await admin.force(create())).toEqual(accepted);

    await server.grantPremium(family.id, server.clock.now + DAY_MS);
    expect(await admin.write(create(), ...times(490, () => attach(items[0]).write))).toEqual(accepted);
    expect(await admin.write(attach(items[0]).write)).toEqual(limit('attachments'));

    server.clock.now += DAY_MS;
    expect(await admin.write(create())).toEqual(limit('items'));
    expect(await admin.write(edit(items[2]))).toEqual(accepted);
    expect((await admin.pull()).totals).toEqual({ attachments: 500, items: 103 });
  });

  test('a full household can still shrink, and oversized requests are refused', async () => {
    const { admin, attach, create, edit } = await createFamily(await open({ storageBytes: 20000 }));
    const large = create({ body: randomBase64(12000) });
    const storage = { reason: 'storage', status: 413 };

    expect(await admin.write(large)).toEqual(accepted);
    expect(await admin.force(create({ body: randomBase64(3000) }))).toEqual(storage);
    expect(await admin.write(attach(large, Buffer.alloc(4000)).write)).toEqual(storage);
    expect(await admin.write(edit(large, { state: 'purged' }), create({ body: randomBase64(3000) }))).toEqual(accepted);

    const operations = times(501, () => ({ writes: [create()] }));
    expect(await admin.call('POST /sync', { operations })).toMatchObject({ reason: 'invalid', status: 400 });
    expect(await admin.call('POST /join', { code: 'x'.repeat(70000) })).toMatchObject({
      reason: 'too-large',
      status: 413,
    });
  });
});
