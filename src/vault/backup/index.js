export * from './restoreBackup.js';
export * from './writeBackup.js';
