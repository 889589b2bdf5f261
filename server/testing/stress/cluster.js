import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { PLANS } from '../../../protocol/limits.js';
import { createFamily } from '../family.js';
import { createPerson, times } from '../people.js';

const WRITERS = 32;

// As a device does: the same request again while the server is unavailable.
const persist = async (request) => {
  for (let attempt = 0; attempt < 300; attempt += 1) {
    const answer = await request();
    if (answer.status !== 503) return answer;
    await sleep(100);
  }

  throw new Error('The server did not come back.');
};

const push = (person, operation) => persist(() => person.call('POST /sync', { operations: [operation] }));

const noRowIsSkipped = async (family, via, { interrupt, rounds }) => {
  const total = WRITERS * rounds;
  const written = [];
  const pulled = [];
  let interruption;

  const write = async (writer) => {
    for (let round = 0; round < rounds; round += 1) {
      const item = family.create();

      assert.ok((await push(via(family.admin, writer), { exempt: true, writes: [item] })).results[0].seq);
      if (written.push(item.envelope.id) === total / 2) interruption = interrupt();
    }
  };
  const read = async () => {
    for (let turn = 0, since = 0, last = false; !last; turn += 1) {
      const finished = written.length === total;
      const page = await persist(() => via(family.admin, turn).pull({ since, wait: finished ? 0 : 1 }));

      pulled.push(...page.records.map(({ id }) => id));
      since = page.cursor;
      last = finished && !page.more;
    }
  };

  await Promise.all([read(), ...times(WRITERS, write)]);
  await interruption;
  assert.deepEqual(pulled.sort(), written.sort());

  return total;
};

const pollsAreWoken = async (family, via) => {
  for (const turn of [0, 1, 2, 3]) {
    const cursor = parseInt((await persist(() => family.admin.pull())).mark, 10);
    // It gives up before the server's own timeout, so only a wake-up from the other process can answer it.
    const poll = persist(() =>
      via(family.admin, turn).call(`GET /sync?since=${cursor}&wait=25`, undefined, {
        signal: AbortSignal.timeout(20000),
      }),
    );

    await persist(() => via(family.admin, turn).pull({ since: cursor }));
    await push(via(family.admin, turn + 1), { exempt: true, writes: [family.create()] });
    assert.equal((await poll).records.length, 1);
  }
};

const inviteWorksOnce = async (family, via) => {
  const { code } = await family.admin.must('POST /invites');
  const people = await Promise.all(times(8, () => createPerson(family.admin.server).signIn()));
  const answers = await Promise.all(people.map((person, index) => via(person, index).call('POST /join', { code })));

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, ...times(7, () => 410)]);
};

const limitIsExact = async (family, via) => {
  const answers = await Promise.all(
    times(WRITERS * 5, (index) => push(via(family.admin, index), { writes: [family.create()] })),
  );

  assert.equal(answers.filter(({ results }) => results[0].seq).length, PLANS.free.items);
  assert.equal((await family.admin.pullAll()).records.length, PLANS.free.items);
};

// Two processes on one PostgreSQL. `interrupt()` takes the database away half way through the writes.
const cluster = async (lab, { env, ...options }) => {
  const servers = await Promise.all(times(2, () => lab.serve(env)));
  const via = (person, turn) => ({ ...person, server: servers[turn % 2] });
  const family = await createFamily(servers[0]);

  await inviteWorksOnce(family, via);
  await limitIsExact(await createFamily(servers[0]), via);
  const rows = await noRowIsSkipped(family, via, options);
  await pollsAreWoken(family, via);

  return { writers: WRITERS, rowsPulledOnceEach: rows };
};

export { cluster };
