const transferRoutes = [
  {
    name: 'handOver',
    kind: 'screen',
    stages: ['no-household', 'ready'],
    load: () => import('../HandOver').then(({ HandOver }) => HandOver),
  },
  { name: 'backup', kind: 'screen', load: () => import('../Backup').then(({ Backup }) => Backup) },
  {
    name: 'restore',
    kind: 'screen',
    stages: ['new', 'needs-phrase', 'no-household', 'ready'],
    load: () => import('../Restore').then(({ Restore }) => Restore),
  },
  { name: 'export', kind: 'screen', load: () => import('../Export').then(({ Export }) => Export) },
  { name: 'import', kind: 'screen', load: () => import('../Import').then(({ Import }) => Import) },
];

export { transferRoutes };
