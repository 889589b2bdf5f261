#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { backup, restore } from './commands/backup.js';
import { grant } from './commands/grant.js';
import { serve } from './commands/serve.js';
import { DATABASE_FILE } from './openContext.js';
import { readSettings } from './settings.js';

const USAGE = `Usage: household-server [COMMAND]

  serve                       Serve the API and the web app (the default)
  backup FOLDER               Write a consistent copy to a new folder, also while the server runs
  restore FOLDER              Load a backup into an empty server
  grant-premium EMAIL [DAYS]  Give that person's household Premium, for 365 days unless told; 0 takes it back

Settings come from the environment: see docs/hosting.md.`;

const COMMANDS = new Map([
  ['serve', { counts: [0], run: serve }],
  ['backup', { counts: [1], needsData: true, run: backup }],
  ['restore', { counts: [1], run: restore }],
  ['grant-premium', { counts: [1, 2], needsData: true, run: grant }],
]);

const main = async ([name = 'serve', ...args]) => {
  if ([name, ...args].some((word) => ['--help', '-h', 'help'].includes(word))) return USAGE;

  const command = COMMANDS.get(name);
  if (!command?.counts.includes(args.length)) throw new Error(USAGE);

  const settings = readSettings(process.env);
  if (command.needsData && !settings.databaseUrl && !existsSync(join(settings.dataDir, DATABASE_FILE))) {
    throw new Error(
      `There is no server's data in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`,
    );
  }

  return command.run(settings, ...args);
};

try {
  process.stdout.write(`${await main(process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
}
