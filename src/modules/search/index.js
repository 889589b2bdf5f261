export { prepareSearch } from './entries.js';
export * from './fold.js';
export * from './matches.js';
export { searchItems } from './search.js';
export * from './typos.js';
