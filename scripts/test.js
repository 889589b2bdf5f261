import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';

import { installPackages } from './lib/install.js';
import { npm, run, tool } from './lib/shell.js';
import { summary, tally, tallyJest, tallyPlaywright } from './lib/tally.js';

await installPackages();
await (await import('./lib/browser.js')).installBrowser();

const folder = mkdtempSync(join(tmpdir(), 'household-reports-'));
const [jestFile, browserFile] = ['jest.json', 'browser.json'].map((name) => join(folder, name));
const report = (file) => (existsSync(file) ? JSON.parse(readFileSync(file)) : undefined);

const runJest = () =>
  tool('jest/bin/jest.js', ['--ci', `--maxWorkers=${availableParallelism()}`, '--json', `--outputFile=${jestFile}`]);

const runBrowserTests = () =>
  tool('@playwright/test/cli.js', ['test', '--forbid-only', '--reporter=list,json'], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: browserFile },
  });

console.log('Running ESLint, and building the web app if it has changed.');
const [linted, built] = await Promise.all([
  npm('run', '--silent', 'lint'),
  run(process.execPath, ['scripts/build.js']),
]);

console.log('Running Jest: the engine, the server, and the screens under the iOS and Android presets.');
const jest = tallyJest(await runJest(), report(jestFile));

console.log(built ? 'Running the browser tests.' : 'The browser tests cannot run, since the web app did not build.');
const browser = tallyPlaywright(built && (await runBrowserTests()), report(browserFile));

rmSync(folder, { recursive: true });

const tallies = [tally(linted), jest, browser];
console.log(`\nESLint: ${linted ? 'clean' : 'failed'}. Jest: ${summary([jest])}. Browser: ${summary([browser])}.`);
console.log(summary(tallies));
process.exitCode = tallies.some(({ failed }) => failed > 0) ? 1 : 0;
