import { summary, tally, tallyJest, tallyPlaywright } from '../lib/tally.js';

test('the last line adds up every kind of failure', () => {
  const jest = tallyJest(false, { numPassedTests: 10, numFailedTests: 1, numRuntimeErrorTestSuites: 1 });
  const browser = tallyPlaywright(false, { stats: { expected: 5, unexpected: 2, flaky: 1 } });

  expect(summary([tally(true), jest, browser])).toBe('15 passed, 5 failed');
});

test('a run that died without a report is a failure', () => {
  expect(summary([tally(false), tallyJest(false), tallyPlaywright(false)])).toBe('0 passed, 3 failed');
});
