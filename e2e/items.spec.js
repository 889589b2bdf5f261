import { hands } from './support/hands.js';
import { addAttachment, expect, setOffline, synced, test } from './support/index.js';
import { shiftDay, today } from '../src/modules/days.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const dataOf = async ({ vault }, title) => {
  const find = () => vault.getRecords().find(({ data }) => data?.title === title)?.data;
  await expect.poll(find).toBeDefined();

  return find();
};

const EVERY_TYPE = [
  ['credential', 'Wi-Fi', 'Network name', 'Maple5G'],
  ['contact', 'Contact', 'Relation or trade', 'Roofer'],
  ['location', 'Shutoff', 'Where it is', 'Cellar'],
  ['code', 'Security code', 'What it opens', 'Garage'],
  ['note', 'Note', 'Notes', 'Eggshell'],
  ['account', 'Mortgage', 'Lender', 'Northgate'],
  ['medical', 'Medication', 'Dose', 'Teaspoon'],
  ['document', 'Legal paper', 'Executor or agent', 'Cousin'],
];

test('an item of every type is created, read, edited and found', async ({ openPhone, seed }) => {
  const alex = await seed();
  const page = await openPhone(alex);
  const { box, button, search, sees, seesHeading, tap } = hands(page);

  await expect(button('Add your first item')).toBeVisible();
  await tap(/^Home & Utilities/);
  await tap('Add Gas shutoff');
  await expect(box('Title')).toHaveValue('Gas shutoff');
  await tap('Back', 'Add item');
  await expect(button('Wi-Fi')).toBeInViewport();
  await tap('Back', 'Back');

  for (const [type, template, label, value] of EVERY_TYPE) {
    await tap('Add item', template);
    await box('Title').fill(`Our ${type}`);
    await box(label).fill('First try');
    await tap('Save');
    await sees('First try');

    await tap('Edit');
    await box(label).fill(value);
    await tap('Save');
    await seesHeading(`Our ${type}`);
    await tap('Back');

    await search(value.toLowerCase());
    await expect(button(/^Our /)).toHaveText([new RegExp(`Our ${type}${label}: ${value}`)]);
    await search('');
    expect((await dataOf(alex, `Our ${type}`)).type).toBe(type);
  }
});

test('V1, V2, V3, V6, V9: what is typed is kept exactly, masked, copied and cleared', async ({ openPhone, seed }) => {
  const alex = await seed();
  const page = await openPhone(alex, CLIPBOARD);
  const { box, button, clipboard, sees, seesHeading, tap } = hands(page);
  const typed = { 'Admin password': 'a"b\'c--d...', 'Network name': '<b>x&amp;y', Password: ' pass ' };

  await tap('Add item', 'Wi-Fi', 'More fields');
  for (const [label, value] of Object.entries(typed)) await box(label).pressSequentially(value);
  await sees('This starts and ends with a space.');

  await tap('Add a field');
  await box('Field name').fill('Gate');
  await page.getByRole('switch', { name: /Secret/ }).click();
  await tap('Add field');
  await box('Gate').fill('0042');
  await tap('Options for Gate', 'Rename');
  await box('Field name').fill('Side gate');
  await tap('Rename', 'Options for Provider', 'Remove');
  await expect(box('Provider')).toHaveCount(0);

  await tap('Save');
  await sees('Give it a title, so that you can find it again.');
  await expect(box('Title')).toBeInViewport();
  await box('Title').fill('Home Wi-Fi');
  await tap('Back', 'Keep editing');

  // A second tab takes the vault over with no farewell to the first, as a new launch does after a kill.
  const again = await page.context().newPage();
  page.on('dialog', (dialog) => dialog.dismiss());
  await again.goto('/');
  await hands(again).sees('You have not saved “Home Wi-Fi”');
  await again.close();
  await page.clock.install();
  await page.reload();
  await tap('Continue editing');
  await sees('Your unsaved draft is back.');
  await expect(box('Network name')).toHaveValue(typed['Network name']);
  await tap('Save');

  await seesHeading('Home Wi-Fi');
  await sees('<b>x&amp;y');
  expect(await page.content()).not.toMatch(/0042|c--d| pass /);
  for (const [label, value] of Object.entries({ ...typed, 'Side gate': '0042' })) {
    await tap(`Copy ${label}`);
    await expect.poll(clipboard).toBe(value);
  }
  await page.clock.fastForward(90_000);
  await expect.poll(clipboard).toBe('');

  await tap('Show Side gate');
  await tap('Side gate in large type');
  await expect(page.getByRole('dialog')).toContainText('0zero0zero4');
  await tap('Close', 'Show join code');
  await expect(page.getByRole('img', { name: /QR code/ }).locator('svg')).toBeVisible();
  await tap('Close');
  await expect(button('Show Side gate')).toBeVisible();

  await tap('Edit', 'Options for Password', 'Generate');
  await page.getByRole('radio', { name: 'Passphrase' }).click();
  const phrase = await page
    .getByRole('dialog')
    .getByText(/^([a-z]+-){5}[a-z]+$/)
    .textContent();
  await tap('Use this', 'Options for Password', 'Move up');
  await box('Title').fill('Upstairs');
  await tap('Save', 'Pin', 'Back', 'Copy Password of Upstairs');
  await expect.poll(clipboard).toBe(phrase);

  expect((await dataOf(alex, 'Upstairs')).fields.map(({ label, secret, value }) => [label, value, secret])).toEqual([
    ['Password', phrase, true],
    ['Network name', '<b>x&amp;y', false],
    ['Admin password', 'a"b\'c--d...', true],
    ['Side gate', '0042', true],
  ]);
});

test('nothing is lost by a slip: history, a change from elsewhere, duplicate, move and trash', async ({
  openPhone,
  seed,
}) => {
  const alex = await seed({ items: [{ template: 'code', title: 'Alarm', values: { code: '1111' } }] });
  await alex.addMember('Robin', 'teen');
  const page = await openPhone(alex);
  const { box, button, sees, seesHeading, tap } = hands(page);
  const [id] = alex.ids;

  await tap(/^Home & Utilities/, /^Alarm/, 'Edit', 'Show Code');
  await sees('You and Robin can see this.');
  await box('Code').fill('2222');
  await tap('Save', 'More', 'History');
  await expect(button(/^Changed Code.*Alex/)).toBeVisible();
  await tap(/^Oldest version/, 'Restore this version', 'Show Code');
  await sees('1111');
  await tap('More', 'History', 'Clear history');
  await sees('Clear this item’s history?');
  await tap('Clear history');
  await sees('History cleared');
  await tap('More', 'History');
  await sees('No earlier versions');

  await tap('Back', 'Edit');
  await box('Notes').fill('Typed here');
  await synced(alex.vault);
  await alex.vault.apply([{ id, set: { notes: 'Typed elsewhere' }, type: 'patch' }]);
  await expect(page.getByText('Typed elsewhere')).toBeAttached();
  await tap('Save');
  await seesHeading('Alarm (conflict copy)');
  await sees('Typed here');
  await tap('Back');
  await sees('Typed elsewhere');

  await tap('More');
  await tap(/^Duplicate/);
  await seesHeading('Alarm (copy)');
  await tap('More', 'Move to another category', 'Financial & Legal');
  await sees('Robin will no longer see it.');
  await tap('Move');
  await sees('Security code · Financial & Legal');

  await tap('More', 'Delete');
  await sees('Delete “Alarm (copy)”?');
  await tap('Delete', 'Undo', 'Back', /^Financial & Legal/, /^Alarm \(copy\)/, 'More', 'Delete');
  await sees('Delete “Alarm (copy)”?');
  await tap('Delete');
  await sees('Nothing here yet');
  await tap('Back', 'Settings', /^Trash/);
  await tap('Restore Alarm (copy)');
  await sees('The trash is empty');

  await tap('Back', /^Categories/, 'Add a category');
  await box('Category name').fill('Shop');
  await tap('Add', 'Rename Shop');
  await box('Category name').fill('Bakery');
  await tap('Save', 'Move Bakery up');
  await expect(button('Move Bakery down')).toBeEnabled();
  await tap('Back', 'Back');
  await expect(button(/^(Bakery|Travel|Financial)/)).toHaveText([/Financial & Legal1 item/, /Bakery0 items/, /Travel/]);
});

test('offline, Home warns of dates, search forgives, and Emergency is one tap away', async ({ openPhone, seed }) => {
  const alex = await seed({
    items: [
      {
        pinned: true,
        template: 'shutoff',
        title: 'Main valve',
        values: {
          utility: 'Water',
          where: 'Cellar, behind the boiler',
          steps: 'Lift the wooden flap\nTurn the red lever a quarter turn',
          warning: 'Switch the boiler off first.',
          phone: '555-0100',
        },
      },
      { pinned: true, template: 'wifi', title: 'Upstairs', values: { network: 'Maple5G', password: 'correcthorse' } },
      { template: 'contact', title: 'Pat', values: { relation: 'Plumber', phone: '555-0142', emergency: 'Yes' } },
      { template: 'plan', title: 'If we have to leave', values: { meeting: 'The oak by the school' } },
      {
        about: 'Gran',
        template: 'medical',
        title: 'Medical profile',
        values: { born: '1948-03-01', blood: 'O-', allergies: 'Penicillin\nLatex' },
      },
      {
        about: 'Gran',
        template: 'medication',
        title: 'Warfarin',
        values: { dose: '3 mg', refill: shiftDay(today(), -3) },
      },
      {
        template: 'healthInsurance',
        title: 'Health plan',
        values: { insurer: 'Northgate', number: 'NG-0042', covered: 'Alex, Gran' },
      },
      { template: 'identity', title: 'Passport', values: { expires: shiftDay(today(), 20) } },
      { template: 'vehicle', title: 'Car', values: { registration: shiftDay(today(), 200) } },
      { title: 'Überlauf café'.normalize('NFD') },
      { title: '水道の元栓' },
    ],
  });
  await addAttachment(alex.vault, alex.ids[8], {
    bytes: new TextEncoder().encode('%PDF-1.4'),
    mime: 'application/pdf',
    name: 'Logbook.pdf',
  });
  const page = await openPhone(alex, { timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });
  const { box, button, search, sees, tap } = hands(page);

  await expect(button(/Refill due|Expires|Registration/)).toHaveText([/Warfarin.*3 days ago/, /Passport.*In 20 days/]);
  await setOffline(page);

  const found = {
    ÜBER: /^U.*berlauf/,
    logbook: /^Car File: Logbook.pdf/,
    plumbr: /^Pat/,
    stopcock: /^Main valve/,
    wifi: /^Upstairs/,
    水: /^水道の元栓/,
  };
  for (const [query, name] of Object.entries(found)) {
    await search(query);
    await sees(query === 'plumbr' ? 'No exact match. These are close.' : '1 match');
    await expect(button(name)).toBeVisible();
  }
  await search('al');
  await search('correcthorse');
  await sees('Nothing found');
  await search('');

  await tap(/^Passport/, 'Edit');
  await page.getByLabel('Expires', { exact: true }).last().fill('2031-03-01');
  await box('Where the original is').fill('Desk');
  await tap('Save');
  await sees('Mar 1, 2031');
  await tap('Back', /^Financial/);
  await expect(page.getByRole('img', { name: 'Not synced yet' })).toBeVisible();
  await tap('Back');

  await page.clock.setFixedTime(Date.now() + 2 * 24 * 60 * 60 * 1000);
  await tap(/^Emergency Shutoffs/);
  await expect(page.getByText(/^Last synced on/)).toBeVisible();
  await sees('2.');
  await expect(button('Call 555-0142')).toBeVisible();

  await page.getByRole('radio', { name: 'Gran' }).click();
  await expect(button(/^(Main valve|Medical profile|Warfarin|Health plan)/)).toHaveText([
    /Medical profile/,
    /Warfarin/,
    /Health plan/,
  ]);
  await sees('Penicillin');
  await tap('Show Policy number');
  await sees('NG-0042');
});
