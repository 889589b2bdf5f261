import { createStandIn } from './standIn.js';

const { TEST_DATABASE_URL, TEST_S3_URL } = process.env;

// A test that needs a service is listed as skipped where `.ci/services` has not started it.
const testWith = (address) => (address ? test : test.skip);

// Declares the same tests for both databases. `open(settings)` gives a stand-in on a real socket, with a `clock` to
// move. It is closed after the test, which fails if the server logged an error.
const onEachDatabase = (declare) => {
  const run = (databaseUrl) => () => {
    const opened = [];
    const errors = [];

    afterEach(async () => {
      await Promise.all(opened.splice(0).map((standIn) => standIn.close()));
      expect(errors.splice(0)).toEqual([]);
    });

    declare(async (settings) => {
      const clock = { now: Date.UTC(2030, 0, 1) };
      const report = (error) => errors.push(error);
      const standIn = await createStandIn({ databaseUrl, now: () => clock.now, report, ...settings });
      opened.push(standIn);

      return { ...standIn, clock, errors, fetch, url: await standIn.listen() };
    });
  };

  describe('on SQLite', run());
  (TEST_DATABASE_URL ? describe : describe.skip)('on PostgreSQL', run(TEST_DATABASE_URL));
};

export { onEachDatabase, TEST_DATABASE_URL, TEST_S3_URL, testWith };
