import { DAY_MS } from '../../../protocol/limits.js';
import { isBackupStale } from '../backupFile.js';

const now = 1000 * DAY_MS;
const ago = (days) => now - days * DAY_MS;

test.each([
  ['an empty vault', undefined, 0, false],
  ['a vault that was never backed up', undefined, now, true],
  ['a change after a backup of 6 days', ago(6), now, false],
  ['a change after a backup of 8 days', ago(8), ago(7), true],
  ['an old backup with no change since', ago(90), ago(91), false],
])('whether a backup is asked for: %s', (_, backedUpAt, changedAt, stale) => {
  expect(isBackupStale({ backedUpAt, changedAt, now })).toBe(stale);
});
