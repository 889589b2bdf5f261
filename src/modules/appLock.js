const MINUTE_MS = 60 * 1000;

const LOCK_MINUTES = [1, 5, 15];

// Minutes to wait, by the number of wrong PINs in a row.
const DELAYS = [0, 0, 0, 0, 0, 0.5, 1, 5, 15, 60];

const isPin = (text) => /^\d{4,12}$/.test(text);

// A clock that was set back never makes the wait longer than the delay itself.
const pinWait = ({ failedAt, failures }, now) => {
  const delay = DELAYS[Math.min(failures, DELAYS.length - 1)] * MINUTE_MS;

  return Math.max(0, delay - Math.abs(now - failedAt));
};

// A clock that was set back counts as time having run out.
const isLockDue = (since, now, minutes) => now < since || now - since >= minutes * MINUTE_MS;

export { isLockDue, isPin, LOCK_MINUTES, MINUTE_MS, pinWait };
