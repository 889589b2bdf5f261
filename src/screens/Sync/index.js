export * from './Sync';
