import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import { leanGet } from './leanGet.js';
import { LIMITS } from '../../../protocol/limits.js';
import { insertAll } from '../../database/chunks.js';
import { openSqlite } from '../../database/sqlite.js';
import { DATABASE_FILE } from '../../openContext.js';
import { fingerprint } from '../../secrets.js';
import { createFamily } from '../family.js';
import { newId, times } from '../people.js';

const DEVICES_EACH = 20;

// Signing in thousands of devices would take minutes, so their sessions are written straight to the database.
const addDevices = async (dataDir, admin) => {
  const database = openSqlite(`${dataDir}/${DATABASE_FILE}`);
  const devices = times(DEVICES_EACH, () => ({ ...admin, token: newId() }));
  const session = { email: admin.email, lastSeenAt: Date.now(), member: admin.id, signedInAt: Date.now() };

  await insertAll(
    database.db,
    'sessions',
    devices.map(({ token }) => ({ ...session, device: newId(), tokenHash: fingerprint(token) })),
  );
  await database.close();

  return devices;
};

// Every device waits at once, and each is then woken by a write to its own household.
const waitingDevices = async (lab, { households }) => {
  const dataDir = lab.path('waiting');
  const server = await lab.serve({ DATA_DIR: dataDir });
  const groups = [];

  for (let index = 0; index < households; index += 1) {
    const family = await createFamily(server);
    groups.push({
      cursor: (await family.admin.pull()).cursor,
      devices: await addDevices(dataDir, family.admin),
      family,
    });
  }

  for (const group of groups) {
    group.polls = [];
    const path = `/sync?since=${group.cursor}&wait=${LIMITS.waitSeconds}`;
    await Promise.all(
      group.devices.map((device) => new Promise((sent) => group.polls.push(leanGet(device, path, sent)))),
    );
  }

  for (const { family, polls } of groups) {
    const item = family.create();
    await family.admin.write(item);
    for (const { records } of await Promise.all(polls)) assert.equal(records[0]?.id, item.envelope.id);
  }

  return { devices: households * DEVICES_EACH, server };
};

// `beforeUploads(server)` is called once everything else is in place.
const parallelUploads = async (lab, { beforeUploads, count, env }) => {
  const server = await lab.serve(env);
  const family = await createFamily(server);
  const item = family.create();
  const files = times(count, () => family.attach(item, randomBytes(LIMITS.blobBytes)));

  await family.admin.force(item, ...files.map(({ write }) => write));
  beforeUploads?.(server);
  await Promise.all(files.map(({ bytes, path }) => family.admin.must(`PUT ${path}`, bytes)));
  assert.deepEqual((await family.admin.pull()).missingBlobs, []);

  return { server, uploads: count };
};

export { parallelUploads, waitingDevices };
