const filesRoutes = [];

export { filesRoutes };
