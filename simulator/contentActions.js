import { newLine, tokenOf } from './model.js';
import { markPaid } from '../src/modules/payments.js';

const ENTRIES = ['a', 'b', 'c', 'd'];

const editable = ({ device }) =>
  (device.getState().household?.categories ?? []).filter(({ level }) => level === 'edit').map(({ id }) => id);

// In the order of their tokens, which is the same in every run of a seed.
const shown = ({ device }, wanted) =>
  device
    .getRecords()
    .filter((record) => record.data && wanted(record))
    .sort((a, b) => `${tokenOf(a)}${a.id}`.localeCompare(`${tokenOf(b)}${b.id}`));

const pickRecord = (world, phone, kinds, state = 'live') =>
  world.random.pick(
    shown(
      phone,
      (record) => kinds.includes(record.kind) && record.state === state && editable(phone).includes(record.category),
    ),
  );

const lineOf = ({ model }, record) => model.saves.get(tokenOf(record)).line;

// A save counts once the engine has said so. One that was cut short may or may not have been stored.
const saving = async ({ model }, token, task) => {
  try {
    await task();
  } catch (error) {
    model.excuse(token, 'never saved');
    throw error;
  }

  return token;
};

const create = (kind, fields) => (world, phone) => {
  const category = world.random.pick(editable(phone));
  if (!category) return undefined;

  const title = world.model.save(phone, { line: newLine(category), madeIn: category });

  return saving(world, title, () =>
    phone.device.apply([{ category, data: { ...fields, title }, id: phone.device.newId(), kind, type: 'create' }]),
  );
};

const addChild = (parentKind, kind) => (world, phone) => {
  const { device } = phone;
  const parent = pickRecord(world, phone, [parentKind]);
  if (!parent) return undefined;

  const bytes = kind === 'attachment' ? world.random.bytes(40) : undefined;
  const line = Object.assign(lineOf(world, parent), { hasChild: true });
  const token = world.model.save(phone, { bytes, line, madeIn: parent.category });

  return saving(world, token, async () => {
    const content = bytes ? { data: { name: token }, file: await device.stageFile(bytes) } : { data: { title: token } };
    await device.apply([{ ...content, id: device.newId(), kind, parent: parent.id, type: 'create' }]);
  }).then(() => `${token} on ${tokenOf(parent)}`);
};

const saveEdit = async (world, phone, record) => {
  const [line, replaced] = [lineOf(world, record), tokenOf(record)];
  line.forked ||= [...world.model.saves.values()].some((save) => save.replaced === replaced);

  const { category: madeIn } = phone.device.getRecord(record.id) ?? record;
  const title = world.model.save(phone, { line, madeIn, replaced });
  world.model.excuse(replaced, 'overwritten');
  await saving(world, title, () =>
    phone.device.apply([{ base: record.data, data: { ...record.data, title }, id: record.id, type: 'edit' }]),
  );

  return `${tokenOf(record)} to ${title}`;
};

const onRecord = (kinds, state, task) => async (world, phone) => {
  const record = pickRecord(world, phone, kinds, state);

  return record && ((await task(world, phone, record)) ?? tokenOf(record));
};

const change = (phone, { id }, fields) => phone.device.apply([{ id, ...fields }]).then(() => undefined);

const remove = (type) => (world, phone, record) => {
  lineOf(world, record).deleted = true;
  for (const seen of shown(phone, ({ id, parent }) => id === record.id || parent === record.id))
    world.model.excuse(tokenOf(seen), 'deleted');

  return change(phone, record, { type });
};

const EDITED = ['item', 'trip', 'entry'];
const DELETED = [...EDITED, 'attachment'];

// Each gives a few words on what it did, or undefined if it found nothing to act on. The number is its weight.
const CONTENT_ACTIONS = {
  'add item': [5, create('item')],
  'add trip': [1, create('trip')],
  'add checklist': [1, create('checklist')],
  'add payment': [1, create('payment', { frequency: 'weekly', nextDue: '2027-01-04' })],
  'add itinerary entry': [2, addChild('trip', 'entry')],
  attach: [4, addChild('item', 'attachment')],
  edit: [14, onRecord(EDITED, 'live', saveEdit)],
  'open editor': [3, onRecord(['item'], 'live', (world, phone, record) => void (phone.editing = record))],
  'save editor': [
    4,
    (world, phone) => {
      const record = phone.editing;
      phone.editing = undefined;

      return record && saveEdit(world, phone, record);
    },
  ],
  pin: [
    2,
    onRecord(['item'], 'live', (world, phone, record) =>
      change(phone, record, { pinned: !record.pinned, type: 'pin' }),
    ),
  ],
  move: [
    4,
    onRecord(['item', 'trip', 'checklist'], 'live', (world, phone, record) => {
      const category = world.random.pick(editable(phone));
      world.model.move(phone, lineOf(world, record), category);

      return change(phone, record, { category, type: 'move' });
    }),
  ],
  trash: [3, onRecord(DELETED, 'live', remove('trash'))],
  untrash: [2, onRecord(DELETED, 'trashed', (world, phone, record) => change(phone, record, { type: 'untrash' }))],
  purge: [2, onRecord(DELETED, 'trashed', remove('purge'))],
  tick: [
    3,
    async ({ model, random }, phone) => {
      const checklist = random.pick(shown(phone, ({ kind }) => kind === 'checklist'));
      if (!checklist) return undefined;

      const [entry, done] = [random.pick(ENTRIES), random.chance(70)];
      const name = `${checklist.id}/${entry}`;
      const alone = !model.ticks.has(name) && phone.person.founder;
      model.ticks.set(name, undefined);
      await phone.device.apply([{ done, entry, parent: checklist.id, type: 'tick' }]);
      if (alone) model.ticks.set(name, done);

      return `${tokenOf(checklist)}/${entry}`;
    },
  ],
  pay: [
    3,
    onRecord(['payment'], 'live', async ({ model }, phone, record) => {
      const paid = model.paid.get(tokenOf(record)) ?? { atLeast: '', atMost: '' };
      const patch = markPaid(record);
      model.paid.set(tokenOf(record), paid);
      // Payments keep their title, so a conflict copy of one shares it.
      model.saves.get(tokenOf(record)).shared = true;

      if (patch.set.nextDue > paid.atMost) paid.atMost = patch.set.nextDue;
      await phone.device.apply([patch]);
      if (phone.person.founder && !record.conflictOf && patch.set.nextDue > paid.atLeast)
        paid.atLeast = patch.set.nextDue;
    }),
  ],
  'take backup': [
    1,
    async (world, phone) => phone.device.getState().household && (phone.backup = await phone.device.exportCopy()) && '',
  ],
  'restore backup': [
    1,
    async (world, { backup, device }) =>
      backup && device.getState().household && ((await device.importCopy(backup)) ?? ''),
  ],
};

export { CONTENT_ACTIONS };
