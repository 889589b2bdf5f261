import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';

const plansRoutes = [
  {
    name: 'checklists',
    kind: 'tab',
    label: TEXT.plans.checklists,
    glyph: GLYPH.checklist,
    load: () => import('../Checklists').then(({ Checklists }) => Checklists),
  },
  {
    name: 'trips',
    kind: 'tab',
    label: TEXT.plans.trips,
    glyph: GLYPH.trip,
    load: () => import('../Trips').then(({ Trips }) => Trips),
  },
  {
    name: 'payments',
    kind: 'tab',
    label: TEXT.plans.payments,
    glyph: GLYPH.payment,
    load: () => import('../Payments').then(({ Payments }) => Payments),
  },
  { name: 'checklist', kind: 'screen', load: () => import('../Checklist').then(({ Checklist }) => Checklist) },
  {
    name: 'editChecklist',
    kind: 'screen',
    load: () => import('../EditChecklist').then(({ EditChecklist }) => EditChecklist),
  },
  { name: 'trip', kind: 'screen', load: () => import('../Trip').then(({ Trip }) => Trip) },
  { name: 'editTrip', kind: 'screen', load: () => import('../EditTrip').then(({ EditTrip }) => EditTrip) },
  {
    name: 'editItinerary',
    kind: 'screen',
    load: () => import('../EditItinerary').then(({ EditItinerary }) => EditItinerary),
  },
  { name: 'payment', kind: 'screen', load: () => import('../Payment').then(({ Payment }) => Payment) },
  { name: 'editPayment', kind: 'screen', load: () => import('../EditPayment').then(({ EditPayment }) => EditPayment) },
  { name: 'paywall', kind: 'screen', load: () => import('../Paywall').then(({ Paywall }) => Paywall) },
];

export { plansRoutes };
