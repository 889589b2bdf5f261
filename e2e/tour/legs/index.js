export * from './account.js';
export * from './family.js';
export * from './files.js';
export * from './plans.js';
export * from './sync.js';
export * from './transfer.js';
export * from './vault.js';
