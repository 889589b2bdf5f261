#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

try {
  const webDir = fileURLToPath(new URL('../dist', import.meta.url));
  const { close, url } = await startServer({ ...readSettings(process.env), webDir });

  process.stdout.write(`Listening on ${url}\n`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, close);
} catch (error) {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
