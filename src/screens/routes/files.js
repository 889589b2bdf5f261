const filesRoutes = [{ name: 'viewer', kind: 'screen', load: () => import('../Viewer').then(({ Viewer }) => Viewer) }];

export { filesRoutes };
