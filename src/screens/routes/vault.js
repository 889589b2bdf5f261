const vaultRoutes = [];

export { vaultRoutes };
