import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { closing, startServer, until } from './support.js';
import { SET_UP } from '../../services/database.constants.js';
import { addItem, addMember, categoryId, createAdmin, nodeDatabase, realClock } from '../testing/index.js';

let folder;
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'household-traces-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const isOnDisk = (trace) => readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(trace));

test("what is closed, purged, discarded or signed out of leaves no trace in a phone's database files", async () => {
  const database = nodeDatabase(join(folder, 'vault.db'));
  await database.exec(SET_UP);
  const timers = new Map();
  const clock = {
    ...realClock,
    clearTimeout: (timer) => timers.delete(timer),
    setTimeout: (task, wait) => timers.set(task, wait) && task,
  };
  const admin = await createAdmin(await startServer());
  const ids = [
    await addItem(admin, 'Loan', { kind: 'mortgage' }),
    await addItem(admin, 'Old'),
    await addItem(admin, 'Valve'),
  ];
  await admin.syncNow();
  const phone = closing(await addMember(admin, 'adult', { clock, database, manual: false }));
  await until(phone, ({ sync }) => sync.status === 'synced');

  await phone.writeLocal('draft', 'Half typed');
  const { envelopes } = await phone.exportCopy();
  const [closed, purged, kept] = ids.map((id) => envelopes.find((envelope) => envelope.id === id).body.slice(0, 40));
  const [{ sealed: draft }] = await database.all("SELECT sealed FROM lazy WHERE name = 'local/draft'", []);
  const traces = () => [draft, closed, purged, kept].map(isOnDisk);
  expect(traces()).toEqual([true, true, true, true]);

  await phone.writeLocal('draft', undefined);
  expect(traces()).toEqual([false, true, true, true]);

  await admin.setAccess({ access: { [categoryId(admin, 'mortgage')]: { adult: 'none' } } });
  await until(phone, () => !phone.getRecord(ids[0]));
  expect(traces()).toEqual([false, false, true, true]);

  await admin.apply([{ id: ids[1], type: 'trash' }]);
  await admin.apply([{ id: ids[1], type: 'purge' }]);
  await admin.syncNow();
  await phone.syncNow();
  // A few quiet seconds pass. Each read then waits its turn behind one step of the work that they start.
  [...timers].filter(([, wait]) => wait < 5000).forEach(([task]) => task());
  for (let turn = 0; turn < 100; turn += 1) await phone.readLocal('draft');
  expect(traces()).toEqual([false, false, false, true]);

  await phone.signOut();
  expect(traces()).toEqual([false, false, false, false]);
});
