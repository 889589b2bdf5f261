import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { createCodes } from './accounts/codes.js';
import { createMailer, printCode } from './accounts/mail.js';
import { createFolderStore } from './blobs/folder.js';
import { createContext } from './context.js';
import { migrate } from './database/migrate.js';
import { openPostgres } from './database/postgres.js';
import { openSqlite } from './database/sqlite.js';

const openDatabase = ({ databaseUrl, dataDir }) => {
  if (databaseUrl) return openPostgres(databaseUrl);

  mkdirSync(dataDir, { mode: 0o700, recursive: true });

  return openSqlite(join(dataDir, 'server.sqlite'));
};

// Connects to whatever the settings name.
const openContext = async (settings) => {
  const database = await openDatabase(settings);
  await migrate(database);

  return createContext({
    blobs: createFolderStore(join(settings.dataDir, 'blobs')),
    codes: createCodes(settings.smtpUrl ? createMailer(settings) : printCode),
    database,
    settings,
  });
};

export { openContext };
