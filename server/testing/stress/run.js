import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { cluster } from './cluster.js';
import { crashes } from './crashes.js';
import { malformed } from './malformed.js';
import { parallelUploads, waitingDevices } from './memory.js';
import { createScratchSchema } from '../scratchDatabase.js';
import { inLab } from '../serverProcess.js';
import { createStandIn } from '../standIn.js';

const { TEST_DATABASE_RESTART, TEST_DATABASE_URL, TEST_S3_URL } = process.env;

const megabytes = ({ pid }, field) =>
  Math.round(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

const onPostgres = (check) =>
  TEST_DATABASE_URL &&
  (async (lab) => {
    const { drop, url } = await createScratchSchema(TEST_DATABASE_URL);

    return check(lab, { DATABASE_URL: url, S3_URL: TEST_S3_URL }).finally(drop);
  });

const waiting = async (lab) => {
  const { devices, server } = await waitingDevices(lab, { households: 250 });
  const peakMb = megabytes(server, 'VmHWM');
  assert.ok(peakMb < 500, `${peakMb} MB`);

  return { devices, peakMb };
};

const uploads = async (lab, env) => {
  let before;
  const beforeUploads = (server) => (before = megabytes(server, 'VmRSS'));
  const { server, uploads: count } = await parallelUploads(lab, { beforeUploads, count: 20, env });
  const addedMb = megabytes(server, 'VmHWM') - before;
  assert.ok(addedMb < 100, `${addedMb} MB`);

  return { uploads: count, addedMb };
};

const fuzz = async (databaseUrl) => {
  const standIn = await createStandIn({ databaseUrl });

  return malformed({ ...standIn, fetch, url: await standIn.listen() }, { runs: 300, seed: 2 }).finally(standIn.close);
};

const CHECKS = {
  crashes: (lab) => crashes(lab, { kills: 100 }),
  'crashes-postgres': onPostgres((lab, env) => crashes(lab, { env, kills: 20 })),
  cluster: onPostgres((lab, env) =>
    cluster(lab, { env, interrupt: () => promisify(exec)(TEST_DATABASE_RESTART), rounds: 100 }),
  ),
  waiting,
  uploads,
  'uploads-s3': onPostgres(uploads),
  malformed: () => fuzz(),
  'malformed-postgres': onPostgres(() => fuzz(TEST_DATABASE_URL)),
};

const runCheck = async (name) => {
  if (!(name in CHECKS)) throw new Error(`The checks are ${Object.keys(CHECKS).join(', ')}.`);

  return CHECKS[name] ? JSON.stringify(await inLab(CHECKS[name])) : 'skipped; run `source .ci/services` first';
};

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS)) {
  const outcome = await runCheck(name).catch(({ stack }) => {
    process.exitCode = 1;

    return `FAILED ${stack}`;
  });

  process.stdout.write(`${name}: ${outcome}\n`);
}
