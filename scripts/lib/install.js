import { existsSync, readFileSync } from 'node:fs';

import { inRoot, npm, run, stop } from './shell.js';

// This runs before anything is installed, so it uses Node's own modules only.
const packagesIn = (file) => (existsSync(inRoot(file)) ? JSON.parse(readFileSync(inRoot(file))).packages : {});

const isInstalled = (folder = '.') => {
  const installed = packagesIn(`${folder}/node_modules/.package-lock.json`);

  return Object.entries(packagesIn(`${folder}/package-lock.json`)).every(
    ([path, { optional, version }]) => !path || optional || installed[path]?.version === version,
  );
};

const sqliteLoads = () => run(process.execPath, ['-e', "require('better-sqlite3')(':memory:')"], { stdio: 'ignore' });

const COMPILER = 'Where SQLite has no ready-made build for your system, it needs python3, make and a C++ compiler.';

const installPackages = async () => {
  if (!isInstalled()) {
    console.log('Installing packages. The first time, this takes a few minutes.');
    const command = existsSync(inRoot('node_modules')) ? ['install', '--no-save'] : ['ci'];

    if (!(await npm(...command, '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'))) {
      stop(`The packages could not be installed. ${COMPILER}`);
    }
  }

  if (!(await sqliteLoads())) {
    console.log('Building SQLite for this version of Node.');
    if (!(await npm('rebuild', 'better-sqlite3'))) stop(`SQLite could not be built. ${COMPILER}`);
  }
};

export { installPackages, isInstalled };
