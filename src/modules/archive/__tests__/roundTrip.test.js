import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { addItem, attach, categoryId, createPerson, editItem } from '../../../vault/testing/index.js';
import { read } from '../../importers/__tests__/helpers.js';
import { defaultCategory, lastImport, planImport, runImport, undoImport } from '../../importers/index.js';
import { itemData } from '../../items/index.js';
import { writeArchive } from '../writeArchive.js';

// It holds the signatures at which a streaming ZIP reader would stop.
const PDF = strToU8('%PDF-1.7 PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 end');
const CSV = 'name,password\nWi-Fi,one\nAlarm,two\nShed,three';

const household = async () => {
  const device = await createPerson();
  await device.createHousehold({ name: 'Maple', sync: false });

  return device;
};

const live = (device) => device.getRecords().filter(({ kind, state }) => state === 'live' && kind !== 'name');

const planFor = async (device, content) => {
  const found = await read(content);
  const { household: own, plan } = device.getState();
  const chosen = defaultCategory(own.categories);

  return { ...planImport(found, { chosen, household: own, plan, records: device.getRecords() }), files: found.files };
};

const bringIn = async (device, content) => {
  const plan = await planFor(device, content);
  await runImport(device, { ...plan, name: 'file' });

  return plan;
};

const exportOf = async (device) => {
  const parts = [];
  await writeArchive(device, async (part) => parts.push(part), { day: '2027-01-06' });

  return Buffer.concat(parts);
};

// Ids differ between households, so each is replaced by what it points to.
const contentOf = (device) =>
  live(device)
    .map(({ category, data: { origin, ...data }, kind, parent, pinned }) => {
      const place = device.getState().household.categories.find(({ id }) => id === category);
      const trip = device.getRecord(data.trip)?.data.title;

      return {
        category: place.name ?? place.kind,
        data: { ...data, trip },
        kind,
        parent: device.getRecord(parent)?.data.title,
        pinned,
      };
    })
    .sort((a, b) => `${a.kind}${a.data.title}`.localeCompare(`${b.kind}${b.data.title}`));

describe('the readable export', () => {
  let owner, zip;

  beforeAll(async () => {
    owner = await household();
    const category = categoryId(owner, 'travel_accounts');
    const [trip, checklist] = [owner.newId(), owner.newId()];
    const create = (kind, data, place = { category }, id = owner.newId()) => ({
      data,
      id,
      kind,
      type: 'create',
      ...place,
    });
    const fields = [{ label: 'Code', secret: true, value: ' 0042 <b>x&amp;y' }];
    const safe = await addItem(owner, itemData({ about: 'Mum', fields, later: [1], title: '水道' }), {
      category: await owner.addCategory('Cabin'),
      pinned: true,
    });
    await attach(owner, safe, PDF, '../Póliza #2 50%');
    await owner.apply([
      create(
        'checklist',
        { entries: ['Hat', 'Map'].map((text) => ({ id: text, text })), title: 'Pack', trip },
        undefined,
        checklist,
      ),
      create('trip', { endDate: '2027-06-08', startDate: '2027-06-05', title: 'Coast' }, undefined, trip),
      create(
        'entry',
        { confirmation: '007', endsAt: null, location: '', startsAt: '2027-06-20T09:00', title: 'Out', type: 'flight' },
        { parent: trip },
      ),
      create('payment', {
        amount: '1250.00',
        currency: 'USD',
        dueDay: 31,
        frequency: 'monthly',
        kind: 'mortgage',
        lastPaidAt: '2027-01-31',
        nextDue: '2027-02-28',
        note: '',
        payee: 'Lender',
        remindDaysBefore: 3,
      }),
      { done: true, entry: 'Map', parent: checklist, type: 'tick' },
    ]);
    zip = await exportOf(owner);
  });

  test('is an ordinary ZIP of JSON, files and a binder', () => {
    const files = unzipSync(zip);

    expect(Object.keys(files)).toEqual(['files/001 _._Póliza #2 50%.pdf', 'household.json', 'binder.html']);
    expect(files['files/001 _._Póliza #2 50%.pdf']).toEqual(PDF);
    for (const text of [' 0042 &lt;b&gt;x&amp;amp;y', 'Cabin', 'Confirmation 007', '1,250.00', '%232%2050%25.pdf']) {
      expect(strFromU8(files['binder.html'])).toContain(text);
    }
  });

  test('imports again with nothing lost, and only once', async () => {
    const device = await household();

    expect((await bringIn(device, zip)).skipped).toEqual([]);
    expect(contentOf(device)).toEqual(contentOf(owner));
    expect(await device.readFile(live(device).find(({ kind }) => kind === 'attachment').id)).toEqual(PDF);

    expect((await planFor(device, zip)).fresh).toEqual([]);
    expect((await planFor(owner, zip)).fresh).toEqual([]);
    expect((await planFor(owner, await exportOf(device))).fresh).toEqual([]);

    await undoImport(device);
    expect(live(device)).toEqual([]);
  });

  test('imports after it was unpacked and packed again, and names a record that was spoiled by hand', async () => {
    const files = unzipSync(zip);
    files['household.json'] = strToU8(strFromU8(files['household.json']).replace('"2027-06-05"', '5'));
    const { entries, skipped } = await read(zipSync({ Export: files }));

    expect(entries.map(({ kind }) => kind).sort()).toEqual(['attachment', 'checklist', 'item', 'payment']);
    expect(skipped.map(({ reason, title }) => [title, reason])).toEqual([
      ['Coast', 'startDate: It is incomplete or damaged.'],
      ['Out', 'The item or trip that it belongs to is missing.'],
    ]);
  });

  test('with a damaged or swapped file is refused before anything is written', async () => {
    const device = await household();
    const damaged = Buffer.from(zip).fill(0, zip.indexOf('1.7'), zip.indexOf('1.7') + 1);

    await expect(bringIn(device, damaged)).rejects.toThrow('incomplete or damaged');

    const files = unzipSync(zip);
    files[Object.keys(files)[0]] = strToU8('<html>');
    await expect(bringIn(device, zipSync(files))).rejects.toThrow('not the kind of file');
    expect(live(device)).toEqual([]);
  });
});

describe('an import', () => {
  test('I3: lands where teens cannot see it, and the same file again adds nothing, even after an edit', async () => {
    const device = await household();
    await bringIn(device, CSV);
    await editItem(device, live(device)[0].id, { title: 'Renamed' });
    const { fresh, skipped } = await planFor(device, CSV.replaceAll(',', ';'));

    expect(live(device).map(({ category }) => category)).toEqual(Array(3).fill(categoryId(device, 'financial_legal')));
    expect(fresh).toEqual([]);
    expect(skipped.map(({ reason, row }) => [row, reason])).toEqual(
      [2, 3, 4].map((row) => [row, 'It is already in the vault.']),
    );
  });

  test('is undone after a restart, and what was edited or added to since goes to the Trash', async () => {
    const device = await household();
    await addItem(device, 'Mine');
    await bringIn(device, CSV);
    const idOf = (title) => live(device).find(({ data }) => data.title === title).id;
    await editItem(device, idOf('Alarm'), { notes: 'Added later' });
    await attach(device, idOf('Shed'), PDF);
    await device.restart();

    expect(await undoImport(device)).toEqual({ trashed: 2 });
    expect(
      device
        .getRecords()
        .filter(({ kind }) => kind === 'item')
        .map(({ data, state }) => `${data.title} ${state}`)
        .sort(),
    ).toEqual(['Alarm trashed', 'Mine live', 'Shed trashed']);
    expect(await lastImport(device)).toBeUndefined();
  });

  test('over the plan’s limit says so in its plan', async () => {
    const device = await household();
    await addItem(device, 'Mine');
    const rows = (count) => `name,pin\n${Array.from({ length: count }, (_, row) => `Item ${row},1`).join('\n')}`;

    expect((await planFor(device, rows(99))).overLimit).toBeUndefined();
    expect((await planFor(device, rows(100))).overLimit).toEqual({ adding: 100, room: 99, total: 'items' });
  });
});
