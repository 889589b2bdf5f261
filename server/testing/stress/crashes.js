import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { createFamily } from '../family.js';
import { times } from '../people.js';

// Kills the server while eight devices write items with attachments, then compares what it holds with what it said.
const crashes = async (lab, { env, kills }) => {
  const server = await lab.serve(env);
  const family = await createFamily(server);
  const { admin } = family;
  const progress = new EventEmitter();
  const attempts = [];

  const writeUntilCut = async () => {
    for (let round = 0; round < 1000; round += 1) {
      const item = family.create();
      const attempt = { item, ...family.attach(item, randomBytes(round % 4 ? 1000 : 300000)) };
      attempts.push(attempt);

      attempt.written = (await admin.force(item, attempt.write)).seq > 0;
      progress.emit('answer');
      attempt.uploaded = Boolean(await admin.must(`PUT ${attempt.path}`, attempt.bytes));
      progress.emit('answer');
    }
  };

  for (let kill = 0; kill < kills; kill += 1) {
    const writers = Promise.allSettled(times(8, writeUntilCut));

    for (let answer = 0; answer < 20 + ((kill * 7) % 40); answer += 1)
      await once(progress, 'answer', { signal: AbortSignal.timeout(60000) });
    await server.stop('SIGKILL');
    for (const { reason } of await writers) assert.equal(reason.name, 'TypeError', reason.message);
    await server.start();
  }

  const { missingBlobs, records, totals } = await admin.pullAll();
  const held = new Map(records.map((record) => [record.id, record]));

  for (const { bytes, item, path, uploaded, write, written } of attempts) {
    const present = held.has(item.envelope.id);

    assert.ok(present || !written, 'An acknowledged write is lost.');
    assert.equal(held.has(write.envelope.id), present, 'An operation is half there.');
    if (!present) continue;

    assert.equal(held.get(item.envelope.id).body, item.envelope.body);
    if (missingBlobs.includes(write.envelope.id)) assert.ok(!uploaded, 'An acknowledged blob is lost.');
    else assert.ok((await admin.must(`GET ${path}`)).bytes.equals(bytes), 'A blob is half there.');
  }
  assert.deepEqual(totals, { attachments: held.size / 2, items: held.size / 2 });

  const count = (field) => attempts.filter((attempt) => attempt[field]).length;

  return { kills, acknowledgedOperations: count('written'), acknowledgedBlobs: count('uploaded') };
};

export { crashes };
