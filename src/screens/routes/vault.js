import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';

const vaultRoutes = [
  {
    name: 'home',
    kind: 'tab',
    urgent: true,
    glyph: GLYPH.home,
    label: TEXT.vault.home.tab,
    load: () => import('../Home').then(({ Home }) => Home),
  },
  {
    name: 'category',
    kind: 'screen',
    urgent: true,
    load: () => import('../Category').then(({ Category }) => Category),
  },
  { name: 'item', kind: 'screen', urgent: true, load: () => import('../Item').then(({ Item }) => Item) },
  {
    name: 'pickTemplate',
    kind: 'screen',
    load: () => import('../PickTemplate').then(({ PickTemplate }) => PickTemplate),
  },
  { name: 'editItem', kind: 'screen', load: () => import('../EditItem').then(({ EditItem }) => EditItem) },
  { name: 'history', kind: 'screen', load: () => import('../History').then(({ History }) => History) },
  {
    name: 'emergency',
    kind: 'screen',
    urgent: true,
    load: () => import('../Emergency').then(({ Emergency }) => Emergency),
  },
  { name: 'dates', kind: 'screen', load: () => import('../Dates').then(({ Dates }) => Dates) },
  { name: 'trash', kind: 'screen', load: () => import('../Trash').then(({ Trash }) => Trash) },
  { name: 'categories', kind: 'screen', load: () => import('../Categories').then(({ Categories }) => Categories) },
];

export { vaultRoutes };
