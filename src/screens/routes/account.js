// `starts` names the stage that opens on this screen.
const accountRoutes = [
  {
    name: 'welcome',
    kind: 'screen',
    stages: ['new'],
    starts: 'new',
    load: () => import('../Welcome').then(({ Welcome }) => Welcome),
  },
  {
    name: 'deviceOnly',
    kind: 'screen',
    stages: ['new'],
    load: () => import('../DeviceOnly').then(({ DeviceOnly }) => DeviceOnly),
  },
  {
    name: 'signIn',
    kind: 'screen',
    stages: ['new', 'no-household', 'loading', 'ready'],
    load: () => import('../SignIn').then(({ SignIn }) => SignIn),
  },
  {
    name: 'enterPhrase',
    kind: 'screen',
    stages: ['new', 'needs-phrase', 'no-household'],
    starts: 'needs-phrase',
    load: () => import('../EnterPhrase').then(({ EnterPhrase }) => EnterPhrase),
  },
  {
    name: 'start',
    kind: 'screen',
    stages: ['no-household'],
    starts: 'no-household',
    load: () => import('../Start').then(({ Start }) => Start),
  },
  {
    name: 'createHousehold',
    kind: 'screen',
    stages: ['no-household'],
    load: () => import('../CreateHousehold').then(({ CreateHousehold }) => CreateHousehold),
  },
  {
    name: 'firstSync',
    kind: 'screen',
    stages: ['loading'],
    starts: 'loading',
    load: () => import('../FirstSync').then(({ FirstSync }) => FirstSync),
  },
  {
    name: 'phrase',
    kind: 'screen',
    stages: ['no-household', 'loading', 'ready'],
    load: () => import('../Phrase').then(({ Phrase }) => Phrase),
  },
  { name: 'settings', kind: 'screen', load: () => import('../Settings').then(({ Settings }) => Settings) },
];

export { accountRoutes };
