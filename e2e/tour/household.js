import { shiftDay, today } from '../../src/modules/days.js';

const inDays = (days) => shiftDay(today(), days);

// Names are long on purpose, and some have no place to break.
const NAMES = { household: 'The Featherstonehaugh-Okonkwo household', name: 'Alexandria Featherstonehaugh' };

const WIFI = {
  notes: 'The router is in the hall cupboard, behind the winter coats.',
  pinned: true,
  template: 'wifi',
  title: 'Home Wi-Fi',
  values: { network: 'FeatherstonehaughOkonkwoUpstairs5G', password: 'otter-lantern-42-marmalade' },
};

const VALVE = {
  pinned: true,
  template: 'shutoff',
  title: 'Water shutoff for the house and the garden workshop',
  values: {
    utility: 'Water',
    where: 'Basement, behind the washing machine. A red lever at knee height.',
    steps: 'Turn the lever until it crosses the pipe\nOpen the kitchen tap to drain',
    warning: 'Switch the boiler off first.',
    phone: '+1 202 555 0110',
  },
};

const ITEMS = [
  WIFI,
  VALVE,
  { template: 'code', title: 'Alarm', values: { code: '0482', opens: 'The keypad in the hall' } },
  { template: 'contact', title: 'Pat', values: { emergency: 'Yes', phone: '+1 202 555 0142', relation: 'Plumber' } },
  { template: 'plan', title: 'If we have to leave', values: { meeting: 'The oak by the school' } },
  {
    about: 'Great-aunt Wilhelmina',
    template: 'medical',
    title: 'Medical profile',
    values: { allergies: 'Penicillin\nLatex', blood: 'O-', born: '1948-03-01' },
  },
  {
    about: 'Great-aunt Wilhelmina',
    template: 'medication',
    title: 'Hydrochlorothiazide',
    values: { dose: '25 mg', refill: inDays(-3) },
  },
  { template: 'identity', title: 'Passport', values: { expires: inDays(20) } },
  { template: 'vehicle', title: 'Car', values: { registration: inDays(9) } },
  { template: 'appliance', title: 'Furnace', values: { service: inDays(12) } },
];

export { inDays, ITEMS, NAMES, VALVE, WIFI };
