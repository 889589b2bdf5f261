import { isLockDue, MINUTE_MS, pinWait } from '../appLock.js';

const NOW = 1_800_000_000_000;

test('the wait starts at the fifth wrong PIN, and grows to an hour', () => {
  const minutes = [4, 5, 6, 7, 8, 9, 50].map((failures) => pinWait({ failedAt: NOW, failures }, NOW) / MINUTE_MS);

  expect(minutes).toEqual([0, 0.5, 1, 5, 15, 60, 60]);
});

test('the wait runs out, and a clock set back does not stretch it', () => {
  const tries = { failedAt: NOW, failures: 6 };

  expect(pinWait(tries, NOW + 45_000)).toBe(15_000);
  expect(pinWait(tries, NOW + MINUTE_MS)).toBe(0);
  expect(pinWait(tries, NOW - 1000)).toBeLessThanOrEqual(MINUTE_MS);
});

test('the lock is due after its time, or when the clock has gone back', () => {
  expect([5 * MINUTE_MS - 1, 5 * MINUTE_MS, -1].map((elapsed) => isLockDue(NOW, NOW + elapsed, 5))).toEqual([
    false,
    true,
    true,
  ]);
});
