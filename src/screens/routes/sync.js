// What a removed member had not sent stays readable with no household.
const KEPT = ['no-household', 'ready'];

const syncRoutes = [
  { name: 'sync', kind: 'screen', stages: KEPT, load: () => import('../Sync').then(({ Sync }) => Sync) },
  { name: 'refused', kind: 'screen', stages: KEPT, load: () => import('../Refused').then(({ Refused }) => Refused) },
  { name: 'conflict', kind: 'screen', load: () => import('../Conflict').then(({ Conflict }) => Conflict) },
  {
    name: 'signOut',
    kind: 'screen',
    stages: ['no-household', 'loading', 'ready'],
    load: () => import('../SignOut').then(({ SignOut }) => SignOut),
  },
];

export { syncRoutes };
