export * from './BackupNotice';
