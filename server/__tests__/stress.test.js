import { onEachDatabase, TEST_DATABASE_URL, TEST_S3_URL, testWith } from '../testing/databases.js';
import { createScratchSchema } from '../testing/scratchDatabase.js';
import { inLab } from '../testing/serverProcess.js';
import { cluster } from '../testing/stress/cluster.js';
import { crashes } from '../testing/stress/crashes.js';
import { malformed } from '../testing/stress/malformed.js';
import { parallelUploads, waitingDevices } from '../testing/stress/memory.js';

// Small runs of the checks that `npm run stress` makes at full size.

if (!TEST_DATABASE_URL || !TEST_S3_URL) {
  process.stderr.write(
    'SKIPPING the tests on PostgreSQL and S3. To run them: `source .ci/services`, then `npm test`.\n',
  );
}

test('a killed server loses nothing that it acknowledged', async () => {
  expect((await inLab((lab) => crashes(lab, { kills: 3 }))).acknowledgedBlobs).toBeGreaterThan(0);
});

testWith(TEST_DATABASE_URL)('two processes skip no row, share limits, and outlast lost connections', async () => {
  const { cutConnections, drop, url } = await createScratchSchema(TEST_DATABASE_URL);
  const options = { env: { DATABASE_URL: url }, interrupt: cutConnections, rounds: 4 };

  expect(await inLab((lab) => cluster(lab, options)).finally(drop)).toEqual({ rowsPulledOnceEach: 128, writers: 32 });
});

test('each waiting device is woken by its own household', async () => {
  expect((await inLab((lab) => waitingDevices(lab, { households: 3 }))).devices).toBe(60);
});

test('10 MB uploads run side by side', async () => {
  expect((await inLab((lab) => parallelUploads(lab, { count: 3 }))).uploads).toBe(3);
});

onEachDatabase((open) => {
  test('malformed requests to every endpoint get a 4xx with a reason', async () => {
    expect((await malformed(await open(), { runs: 12, seed: 1 })).refused).toBeGreaterThan(340);
  });
});
