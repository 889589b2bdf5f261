import { installPackages } from './lib/install.js';
import { expo, stop } from './lib/shell.js';

await installPackages();

// Hermes' compiler ships for x64 and for macOS only.
const compiles = process.arch === 'x64' || process.platform === 'darwin';
const options = ['--output-dir', '.expo/phone-bundles', ...(compiles ? [] : ['--no-bytecode'])];

console.log('Exporting the iOS and Android bundles.');
if (!(await expo(['export', '--platform', 'ios', '--platform', 'android', ...options]))) stop('The export failed.');
console.log('Both bundles are in .expo/phone-bundles.');
