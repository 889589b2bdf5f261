import { expect } from '@playwright/test';

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inRoot } from '../../scripts/lib/shell.js';

const POLL = { intervals: [25], timeout: 20_000 };

// The real server, as its own process, on a free port and an empty folder.
const createServer = async (settings) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'household-e2e-'));
  const codesTaken = new Map();
  let child;
  let log = '';

  const printed = (pattern) => [...log.matchAll(pattern)].map(([, found]) => found);
  const addresses = () => printed(/Listening on (\S+)/g);

  const server = {
    dataDir,
    log: () => log,

    // Waits for a code that has not been handed out yet, and gives the newest.
    codeFor: async (email) => {
      const codes = () => printed(new RegExp(`code for ${email.replace(/\W/g, '\\$&')}: (\\d{6})`, 'gi'));
      await expect.poll(() => codes().length, POLL).toBeGreaterThan(codesTaken.get(email) ?? 0);
      codesTaken.set(email, codes().length);

      return codes().at(-1);
    },

    // It comes back on the same port, with the same data.
    start: async () => {
      if (child) return;

      const starts = addresses().length;
      const env = {
        ...settings,
        DATA_DIR: dataDir,
        HOST: '127.0.0.1',
        PORT: server.url ? new URL(server.url).port : '0',
      };
      child = spawn(process.execPath, [inRoot('server/cli.js')], { env });
      [child.stdout, child.stderr].forEach((output) => output.on('data', (text) => (log += text)));

      await expect.poll(() => addresses().length > starts || log, POLL).toBe(true);
      server.url = addresses().at(-1);
    },

    // Killed outright, as a power cut would.
    stop: async () => {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
      child = undefined;
    },

    remove: async () => {
      await server.stop();
      rmSync(dataDir, { force: true, recursive: true });
    },
  };

  await server.start();

  return server;
};

export { createServer };
