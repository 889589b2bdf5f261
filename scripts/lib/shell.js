import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');

const inRoot = (...parts) => join(ROOT, ...parts);

// Resolves to whether the command succeeded.
const run = async (command, args, { env, ...options } = {}) => {
  const child = spawn(command, args, { cwd: ROOT, env: { ...process.env, ...env }, stdio: 'inherit', ...options });
  const [code] = await once(child, 'exit').catch(() => [1]);

  return code === 0;
};

// Tools are run through Node itself, which needs no shell on Windows.
const tool = (script, args, options) => run(process.execPath, [inRoot('node_modules', script), ...args], options);

const npm = (...args) => run('npm', args, { shell: process.platform === 'win32' });

const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

// Its errors are shown, and its list of every file that it wrote is not.
const expo = (args, env) =>
  tool('expo/bin/cli', args, {
    env: { ...EXPO_ENV, NODE_ENV: 'production', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const stop = (message) => {
  console.error(message);
  process.exit(1);
};

export { expo, EXPO_ENV, inRoot, npm, run, stop, tool };
