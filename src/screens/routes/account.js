const accountRoutes = [];

export { accountRoutes };
