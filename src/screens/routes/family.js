import { adminOnly } from '../../components/adminOnly';

const familyRoutes = [
  {
    name: 'join',
    kind: 'screen',
    stages: ['new', 'no-household', 'ready'],
    load: () => import('../Join').then(({ Join }) => Join),
  },
  { name: 'members', kind: 'screen', load: () => import('../Members').then(({ Members }) => adminOnly(Members)) },
  { name: 'member', kind: 'screen', load: () => import('../Member').then(({ Member }) => adminOnly(Member)) },
  { name: 'approve', kind: 'screen', load: () => import('../Approve').then(({ Approve }) => adminOnly(Approve)) },
  { name: 'exposed', kind: 'screen', load: () => import('../Exposed').then(({ Exposed }) => adminOnly(Exposed)) },
  {
    name: 'roleAccess',
    kind: 'screen',
    load: () => import('../RoleAccess').then(({ RoleAccess }) => adminOnly(RoleAccess)),
  },
  { name: 'devices', kind: 'screen', load: () => import('../Devices').then(({ Devices }) => Devices) },
  {
    name: 'deleteAccount',
    kind: 'screen',
    stages: ['no-household', 'ready'],
    load: () => import('../DeleteAccount').then(({ DeleteAccount }) => DeleteAccount),
  },
];

export { familyRoutes };
