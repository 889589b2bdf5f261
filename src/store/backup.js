// Kept out of the store's barrel, so that it loads with the screens that use it.
export { inspectBackup, restoreBackup, writeBackup } from '../vault/backup';
