import { installPackages } from './lib/install.js';
import { buildWebApp } from './lib/webApp.js';

await installPackages();
await buildWebApp();
console.log('The web app in dist/ is up to date.');
