import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';

import { filesUnder } from './filesUnder.js';
import { expo, inRoot, stop } from './shell.js';

const FOLDERS = ['assets', 'protocol', 'public', 'scripts/lib', 'scripts/metro', 'src'];
const FILES = ['App.js', 'app.json', 'babel.config.cjs', 'metro.config.cjs', 'package-lock.json'];

const DIST = inRoot('dist');
const STAGING = inRoot('.expo/web-build');
const STAMP = '.sources';

const hashOfSources = () => {
  const hash = createHash('sha256');

  [...FOLDERS.flatMap((folder) => filesUnder(inRoot(folder))), ...FILES.map((file) => inRoot(file))]
    .map((file) => relative(inRoot(), file))
    .filter((file) => !file.includes('__tests__'))
    .sort()
    .forEach((file) => hash.update(file).update(readFileSync(inRoot(file))));

  return hash.digest('hex');
};

const buildWebApp = async () => {
  const sources = hashOfSources();
  if (existsSync(`${DIST}/${STAMP}`) && readFileSync(`${DIST}/${STAMP}`, 'utf8') === sources) return;

  console.log('Building the web app. The first time, this takes a minute or two.');
  const built = await expo(['export', '--platform', 'web', '--output-dir', STAGING], { WEB_ONLY: '1' });
  if (!built) stop('The web app could not be built.');

  const { makeInstallable } = await import('./installable.js');
  await makeInstallable(STAGING);
  writeFileSync(`${STAGING}/${STAMP}`, sources);

  // Swapped in whole, so that a failed build leaves the last good one.
  rmSync(DIST, { force: true, recursive: true });
  renameSync(STAGING, DIST);
};

export { buildWebApp };
