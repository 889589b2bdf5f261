import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { createCodes } from './accounts/codes.js';
import { createMailer, printCode } from './accounts/mail.js';
import { openStores } from './billing/stores.js';
import { createFolderStore } from './blobs/folder.js';
import { openS3Store } from './blobs/s3.js';
import { createContext } from './context.js';
import { migrate } from './database/migrate.js';
import { openPostgres } from './database/postgres.js';
import { openSqlite } from './database/sqlite.js';

const DATABASE_FILE = 'server.sqlite';

const blame = (variable) => (error) => {
  throw new Error(`${variable} cannot be used: ${error.message || error.code}`);
};

const openBlobs = (settings) =>
  settings.s3Url ? openS3Store(settings).catch(blame('S3_URL')) : createFolderStore(join(settings.dataDir, 'blobs'));

const openDatabase = ({ databaseUrl, dataDir }) => {
  if (databaseUrl) return openPostgres(databaseUrl).catch(blame('DATABASE_URL'));

  mkdirSync(dataDir, { mode: 0o700, recursive: true });

  return openSqlite(join(dataDir, DATABASE_FILE));
};

// Connects to whatever the settings name.
const openContext = async (settings) => {
  const database = await openDatabase(settings);
  await migrate(database);

  return createContext({
    blobs: await openBlobs(settings),
    codes: createCodes(settings.smtpUrl ? createMailer(settings) : printCode),
    database,
    settings,
    stores: await openStores(settings),
  });
};

const withContext = async (settings, job) => {
  const context = await openContext(settings);

  return job(context).finally(context.database.close);
};

export { DATABASE_FILE, openContext, withContext };
