const SyncStatus = () => null;

export { SyncStatus };
