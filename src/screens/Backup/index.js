export * from './Backup';
