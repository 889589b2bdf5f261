export * from './SyncStatus';
