const transferRoutes = [];

export { transferRoutes };
