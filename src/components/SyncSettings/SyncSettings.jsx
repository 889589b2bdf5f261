const SyncSettings = () => null;

export { SyncSettings };
