import { vault } from './engine';

const onDemand =
  (name) =>
  async (...values) =>
    (await import('../vault/backup'))[name](vault, ...values);

const inspectBackup = onDemand('inspectBackup');
const restoreBackup = onDemand('restoreBackup');
const writeBackup = onDemand('writeBackup');

export { inspectBackup, restoreBackup, writeBackup };
