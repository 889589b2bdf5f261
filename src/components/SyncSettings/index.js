export * from './SyncSettings';
