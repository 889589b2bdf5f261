export * from './LockSettings';
