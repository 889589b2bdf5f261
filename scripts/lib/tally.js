// A run that failed counts as at least one failure, even where it died before it could report any.
const tally = (succeeded, passed = 0, failed = 0) => ({ passed, failed: succeeded ? failed : Math.max(failed, 1) });

const tallyJest = (succeeded, report) =>
  tally(succeeded, report?.numPassedTests, report && report.numFailedTests + report.numRuntimeErrorTestSuites);

const tallyPlaywright = (succeeded, report) =>
  tally(succeeded, report?.stats.expected, report && report.stats.unexpected + report.stats.flaky);

const summary = (tallies) => {
  const total = (key) => tallies.reduce((sum, counts) => sum + counts[key], 0);

  return `${total('passed')} passed, ${total('failed')} failed`;
};

export { summary, tally, tallyJest, tallyPlaywright };
