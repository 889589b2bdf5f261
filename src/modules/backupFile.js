import { DAY_MS } from '../../protocol/limits.js';

const BACKUP_MAGIC = 'HKOVAULT';
const BACKUP_STALE_MS = 7 * DAY_MS;

// A backup is asked for once there is something to lose, and again when a week-old one misses a change.
const isBackupStale = ({ backedUpAt, changedAt, now }) =>
  changedAt > (backedUpAt ?? 0) && now - (backedUpAt ?? 0) > BACKUP_STALE_MS;

export { BACKUP_MAGIC, isBackupStale };
