const LockSettings = () => null;

export { LockSettings };
