import { shiftDay, today } from '../../src/modules/days.js';

// Everything here is made up. The phone numbers are from the range that is kept for fiction.
const phone = (ending) => `+1 202 555 01${ending}`;
const inDays = (days) => shiftDay(today(), days);
const lines = (...parts) => parts.join('\n');

const item = (template, title, values, others) => ({ template, title, values, ...others });

const trade = (title, relation, ending) => item('contact', title, { relation, phone: phone(ending) });

const helper = (title, relation, ending) =>
  item('contact', title, { relation, phone: phone(ending), emergency: 'Yes' }, { category: 'emergency_medical' });

const home = [
  item(
    'shutoff',
    'Water shutoff',
    {
      utility: 'Water',
      where: 'Basement, behind the washing machine. A red lever at knee height.',
      turn: 'A quarter turn clockwise',
      steps: lines(
        'Turn the lever until it crosses the pipe',
        'Open the kitchen tap to drain',
        'Switch off the water heater',
      ),
      phone: phone(10),
    },
    { pinned: true },
  ),
  item('shutoff', 'Gas shutoff', {
    utility: 'Gas',
    where: 'Outside, left of the garage, on the pipe below the meter',
    turn: 'A quarter turn either way',
    tool: 'The wrench hangs on the meter',
    warning: 'If you smell gas, leave first and call from outside.',
    phone: phone(11),
  }),
  item('shutoff', 'Main breaker', {
    utility: 'Electricity',
    where: 'Garage, the grey box by the door',
    turn: 'The big switch at the top, down',
  }),
  item(
    'wifi',
    'Home Wi-Fi',
    { network: 'MapleStreet', password: 'otter-lantern-42', security: 'WPA', router: 'Hall cupboard' },
    { pinned: true },
  ),
  item('wifi', 'Guest Wi-Fi', { network: 'MapleStreet Guest', password: 'welcome-teapot-7', security: 'WPA' }),
  item('code', 'House alarm', { opens: 'The keypad in the hall', code: '0482', spoken: 'marmalade', phone: phone(12) }),
  item('code', 'Garage door', { opens: 'The keypad by the garage', code: '7310' }),
  item('appliance', 'Furnace', { where: 'Basement', model: 'GF-80', filter: '16 × 25 × 1', service: inDays(24) }),
  item('appliance', 'Water heater', { where: 'Basement, beside the furnace', model: 'WH-50', warranty: inDays(900) }),
  item('utility', 'Electricity account', { provider: 'Valley Power', number: '4410-2287', phone: phone(13) }),
  item('vehicle', 'Family car', {
    model: 'Blue minivan, 2021',
    plate: 'SAMPLE 1',
    registration: inDays(140),
    phone: phone(14),
  }),
];

const health = [
  item(
    'allergy',
    'Peanut allergy',
    {
      substance: 'Peanuts and tree nuts',
      severity: 'Life-threatening',
      steps: lines('Use the injector on the outer thigh', 'Call an ambulance', 'Bring the second injector'),
      injector: 'School bag, front pocket, and the kitchen drawer',
      expires: inDays(45),
    },
    { about: 'Robin', pinned: true },
  ),
  item(
    'medical',
    'Robin’s medical profile',
    { born: '2018-04-12', blood: 'A+', allergies: lines('Peanuts', 'Tree nuts'), phone: phone(20) },
    { about: 'Robin' },
  ),
  item(
    'medical',
    'Jo’s medical profile',
    { born: '2011-09-03', blood: 'O+', conditions: 'Asthma', phone: phone(20) },
    { about: 'Jo' },
  ),
  item(
    'medical',
    'Sam’s medical profile',
    { born: '1984-02-17', blood: 'O-', allergies: 'Penicillin' },
    { about: 'Sam' },
  ),
  item(
    'medication',
    'Blue inhaler',
    { dose: 'As on the asthma plan', times: 'When wheezing', where: 'Sports bag', refill: inDays(60) },
    { about: 'Jo' },
  ),
  item('healthInsurance', 'Family health plan', {
    insurer: 'Harbor Health',
    number: 'HH-204-771-09',
    covered: 'All four of us',
    phone: phone(21),
  }),
  helper('Grandma', 'Lives ten minutes away, and has a key', 22),
  helper('Next-door neighbour', 'Number 14', 23),
  helper('Pediatrician', 'Doctor for Robin and Jo', 20),
  item('plan', 'If we have to leave the house', {
    meeting: lines('The oak across the street', 'The library'),
    contact: 'Aunt May',
    phone: phone(24),
    bag: 'Hall cupboard, top shelf',
  }),
  item('pet', 'Biscuit', { species: 'Dog, beagle', vet: phone(25), feeding: 'One cup at 7 and at 6' }),
];

const money = [
  item('bank', 'Joint account', {
    institution: 'Riverside Credit Union',
    number: '0012 3456 78',
    holders: 'Alex and Sam',
  }),
  item('card', 'Everyday card', {
    number: '4111 1111 1111 1111',
    expires: inDays(500),
    securityCode: '042',
    phone: phone(30),
  }),
  item('insurance', 'Home insurance', {
    kind: 'Home',
    insurer: 'Oakline Mutual',
    number: 'HO-5521-88',
    renewal: inDays(75),
    phone: phone(31),
  }),
  item('insurance', 'Car insurance', {
    kind: 'Car',
    insurer: 'Oakline Mutual',
    number: 'AU-9034-12',
    renewal: inDays(200),
    phone: phone(31),
  }),
  item('legal', 'Our wills', { kind: 'Will', where: 'Safe deposit box', executor: 'Aunt May' }),
  item('safe', 'Safe deposit box', {
    where: 'Riverside Credit Union, Main Street',
    number: '218',
    keys: 'Desk, in the green tin',
    contents: lines('Wills', 'House deed', 'Birth certificates'),
  }),
  item('mortgage', 'Our mortgage', {
    lender: 'Riverside Credit Union',
    number: '77-104-5520',
    payment: '1840.00',
    rate: '4.25%',
    fixedUntil: inDays(700),
    phone: phone(32),
  }),
  item('legal', 'House deed', { kind: 'Deed', where: 'Safe deposit box' }, { category: 'mortgage' }),
];

const everyday = [
  trade('Plumber', 'Comes out at night too', 40),
  trade('Electrician', 'Rewired the kitchen', 41),
  trade('Locksmith', 'Open all hours', 42),
  trade('School office', 'Call by 8:30 for sick days', 43),
  item(
    'login',
    'School portal',
    { site: 'school.example.org', username: 'maple.family', password: 'crayon-harbor-88' },
    { category: 'services' },
  ),
  item('babysitter', 'For the babysitter', {
    address: '12 Maple Street',
    children: lines('Robin, in bed by 8', 'Jo, looks after themselves'),
    backup: phone(22),
    allergies: 'Robin: no peanuts or tree nuts',
    bedtime: lines('Bath at 7', 'Two stories', 'Leave the hall light on'),
  }),
  item('routine', 'Bins and recycling', {
    when: 'Tuesday night',
    steps: lines('Green bin every week', 'Blue bin every other week'),
  }),
  item('routine', 'Before the first frost', {
    when: 'October',
    steps: lines('Close the outside tap', 'Drain the hose', 'Change the furnace filter'),
  }),
  item(
    'identity',
    'Alex’s passport',
    { number: 'X0000001', expires: inDays(1500), where: 'Desk, bottom drawer' },
    { about: 'Alex', category: 'travel_accounts' },
  ),
  item(
    'login',
    'Airline miles',
    { site: 'air.example.com', username: 'AM-40021', password: 'window-seat-314' },
    { category: 'travel_accounts' },
  ),
];

const ITEMS = [...home, ...health, ...money, ...everyday];

export { inDays, ITEMS };
