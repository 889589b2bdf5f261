const familyRoutes = [];

export { familyRoutes };
