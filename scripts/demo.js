import './build.js';

await import('./demo/show.js');
