import { generateSW } from 'workbox-build';

import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { filesUnder } from './filesUnder.js';
import { inRoot, stop } from './shell.js';

const COMPRESSIBLE = /\.(css|html|js|mjs|ttf|wasm)$/;
const FIRST_SCREEN = /(AppEntry|__common|worker)-[0-9a-f]+\.js$/;

// Everything is cached at install, on-demand chunks too: nobody can know what they will need once the network is gone.
const writeServiceWorker = async (folder) => {
  const { warnings } = await generateSW({
    clientsClaim: true,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    globDirectory: folder,
    // Workbox would leave out node_modules, which is where Metro puts the fonts and SQLite.
    globIgnores: [],
    globPatterns: ['**/*'],
    ignoreURLParametersMatching: [/./],
    inlineWorkboxRuntime: true,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    // A link into the app, such as an invite, names a screen and not a file.
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(?!health)[a-z]+(\?|$)/],
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });

  if (warnings.length > 0) stop(`The web app would not work offline: ${warnings.join(' ')}`);
};

const compress = async (file) => {
  const bytes = await readFile(file);
  // Brotli's best is a tenth smaller and ten times slower.
  const params = { [constants.BROTLI_PARAM_QUALITY]: FIRST_SCREEN.test(file) ? 11 : 8 };

  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
};

const makeInstallable = async (folder) => {
  await rm(join(folder, 'metadata.json'), { force: true });
  await copyFile(inRoot('assets/icon.png'), join(folder, 'icon.png'));
  await writeServiceWorker(folder);

  const compressible = filesUnder(folder).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(compressible.map(compress));
};

export { makeInstallable, writeServiceWorker };
