import { runSeed } from '../runSeed.js';

const { TEST_DATABASE_URL: databaseUrl } = process.env;

const expectClean = async (seed, options) => {
  const { actions, error, faults, log } = await runSeed(seed, options);

  expect(error && `${log.join('\n')}\n${error.stack}`).toBeUndefined();
  expect([...actions.values()].reduce((sum, times) => sum + times)).toBeGreaterThanOrEqual(100);
  expect(faults.size).toBeGreaterThan(2);
};

const SEEDS = [1, 2, 12, 15, 31, 495, 742, 777, 801, 833, 4023];

test.each(SEEDS)('seed %i converges and loses nothing', (seed) => expectClean(seed), 180000);

(databaseUrl ? test : test.skip)(
  'a seed also runs clean on PostgreSQL (needs TEST_DATABASE_URL)',
  () => expectClean(1, { databaseUrl }),
  180000,
);
