import { LIMITS } from '../../protocol/limits.js';
import { onEachDatabase } from '../testing/databases.js';
import { createFamily } from '../testing/family.js';
import { randomBase64, times } from '../testing/people.js';

// Shorter than the server's own wait, so a poll that is not answered early fails.
const poll = (person, query) =>
  person.call(`GET /sync?${new URLSearchParams({ ...query, wait: 25 })}`, undefined, {
    signal: AbortSignal.timeout(20000),
  });

onEachDatabase((open) => {
  test('a pull returns each envelope as it was pushed, and nothing from a closed category', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin, attach, closed, create } = family;
    const teen = await family.add('teen');
    const [visible, secret] = [create(), create({ category: closed })];
    const writes = [visible, attach(visible).write];
    const { seq } = await admin.write(...writes, secret, attach(secret).write);
    const page = await teen.pull({ roster: 1 });

    expect(page).toEqual({
      cursor: seq,
      entries: family.entries.slice(1),
      grants: expect.any(Array),
      head: family.head().hash,
      mark: expect.stringMatching(new RegExp(`^${seq}\\.[0-9a-f]{16}$`)),
      missingBlobs: [writes[1].envelope.id],
      missingGrants: [],
      more: false,
      now: server.clock.now,
      pending: 0,
      premiumUntil: null,
      records: writes.map(({ envelope }, index) => ({ ...envelope, at: server.clock.now, seq: seq - 3 + index })),
      status: 200,
      totals: { attachments: 2, items: 2 },
    });
    expect(page.grants.map(({ category }) => category).sort()).toEqual([family.hidden, family.open].sort());
  });

  test('pages are cut by count and by size, and together hold every row once, in order', async () => {
    const { admin, create } = await createFamily(await open());
    const small = times(LIMITS.pullRecords + 1, () => create({ body: 'AAAA' }));
    const large = times(2, () => create({ body: randomBase64(LIMITS.pullChars / 2) }));
    await admin.force(...small, ...large);

    const pages = [await admin.pull()];
    while (pages.at(-1).more) pages.push(await admin.pull({ since: pages.at(-1).cursor }));

    expect(pages.map(({ records }) => records.length)).toEqual([LIMITS.pullRecords, 2, 1]);
    expect(pages.flatMap(({ records }) => records.map(({ id }) => id))).toEqual(
      [...small, ...large].map(({ envelope }) => envelope.id),
    );
  });

  test('a waiting pull is answered by a commit, at once if it is behind, and empty when its time is up', async () => {
    const family = await createFamily(await open());
    const adult = await family.add('adult');
    const { cursor } = await adult.pull();

    expect((await poll(adult, { roster: 2, since: cursor - 1 })).cursor).toBe(cursor);
    expect((await poll(adult, { roster: 1, since: cursor })).entries).toHaveLength(1);
    expect(await poll(adult, { roster: 3, since: cursor })).toMatchObject({ entries: [], head: family.head().hash });
    expect(await adult.pull({ roster: 2, since: cursor, wait: 1 })).toMatchObject({ cursor, records: [] });

    const item = family.create();
    const waiting = poll(adult, { roster: 2, since: cursor });
    await adult.pull();
    await family.admin.write(item);
    expect((await waiting).records).toMatchObject([item.envelope]);

    const last = poll(adult, { roster: 2, since: cursor + 1 });
    await family.commit(family.admin, `PATCH /members/${adult.id}`, family.removing(adult));
    expect((await last).reason).toBe('removed');
  });

  test('S1: a restored server is found out, even once it has handed out the same numbers again', async () => {
    const server = await open();
    const { admin, create } = await createFamily(server);
    const [backup, before] = [await server.snapshot(), await admin.pull()];
    await admin.write(create());
    const lost = await admin.pull();
    expect((await admin.pull({ seen: `${before.mark},${lost.mark}` })).status).toBe(200);

    await server.restore(backup);
    expect((await admin.pull({ since: lost.cursor })).reason).toBe('reset');
    expect((await admin.write(create())).seq).toBe(lost.cursor);

    const seen = `${before.mark},${lost.mark}`;
    expect((await poll(admin, { seen, since: lost.cursor })).reason).toBe('reset');
    expect((await admin.call('POST /sync', { operations: [{ writes: [create()] }], seen })).reason).toBe('reset');
    expect((await admin.pull({ seen: before.mark })).records).toHaveLength(1);
  });
});
