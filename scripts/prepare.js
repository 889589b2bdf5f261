import { existsSync, realpathSync } from 'node:fs';

// npm runs this after every install in a checkout, and also when it installs the package from a git URL. Only the
// second needs the web app now, and only then is the package a clone inside npm's own cache.
const cache = process.env.npm_config_cache;

if (existsSync(cache) && import.meta.dirname.startsWith(realpathSync(cache))) await import('./build.js');
