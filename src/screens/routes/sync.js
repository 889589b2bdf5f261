const syncRoutes = [];

export { syncRoutes };
