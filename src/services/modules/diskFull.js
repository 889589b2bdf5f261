import { failure } from '../../modules/failure';

// No platform gives a code for it: these are the words of Android, iOS, SQLite and browsers, in that order.
const DISK_FULL = /ENOSPC|No space left|enough space|out of space|Code=640|disk is full|QuotaExceeded/i;

const rethrowDiskFull = (error) => {
  throw DISK_FULL.test(`${error.name} ${error.message}`) ? failure('disk-full', { cause: error }) : error;
};

export { rethrowDiskFull };
