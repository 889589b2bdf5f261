export * from './limits.js';
export * from './openImport.js';
export * from './planImport.js';
export * from './runImport.js';
