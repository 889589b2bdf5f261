const VaultSettings = () => null;

export { VaultSettings };
