const plansRoutes = [];

export { plansRoutes };
