import './build.js';

await import('../server/cli.js');
