// A commit is on the disk before it resolves (iOS needs fullfsync for that), and deleted rows leave no trace.
const setUp = (journal) => `
  PRAGMA journal_mode = ${journal};
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

// With a write-ahead log a commit waits for the disk once, not four times. It needs shared memory, which the web lacks.
// The engine empties the log when things are quiet, so a first sync need not stop to do that until it reaches 32 MB.
const SET_UP = `${setUp('WAL')} PRAGMA wal_autocheckpoint = 8000;`;
const WEB_SET_UP = setUp('TRUNCATE');

export { SET_UP, WEB_SET_UP };
