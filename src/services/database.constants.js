// A commit is on the disk before it resolves (iOS needs fullfsync for that), and deleted rows leave no trace.
const SET_UP = `
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

export { SET_UP };
