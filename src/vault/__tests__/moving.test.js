import { bytesOf, closing, memberOf, startServer, titlesOf, until } from './support.js';
import { MB } from '../../../protocol/limits.js';
import { addDevice, addItem, admit, attach, createAdmin, createPerson, syncAll } from '../testing/index.js';

const METERED = { isMetered: async () => true };

const twoHouseholds = async () => {
  const server = await startServer();
  const admin = await createAdmin(server);
  const phone = await createAdmin(server, { household: 'Flat', name: 'Sam' });
  const { id } = phone.getState().household;
  const rowsLeft = async () =>
    (await server.db.selectFrom('records').select('id').where('household', '=', id).execute()).length;

  return { admin, phone, rowsLeft, server };
};

describe('an account that moves to another household', () => {
  test('brings what only the server had, and erases the old household once the new one has it all', async () => {
    const { admin, phone: laptop, rowsLeft } = await twoHouseholds();
    const file = await attach(laptop, await addItem(laptop, 'Deed'), bytesOf(6 * MB));
    await laptop.syncNow();
    const phone = await addDevice(laptop, METERED);
    await addItem(laptop, 'Not pulled yet');
    await laptop.syncNow();

    await admit(admin, phone);
    await syncAll(phone, admin);
    expect(titlesOf(admin)).toEqual(['Deed', 'Not pulled yet']);
    expect(phone.getState().transfers[file].state).toBe('wifi');
    expect(await rowsLeft()).toBeGreaterThan(0);

    await phone.syncNow({ asked: file });
    await syncAll(phone, admin);
    expect(await admin.readFile(file)).toHaveLength(6 * MB);
    expect(await rowsLeft()).toBe(0);
  });

  test('says why an approved joiner cannot move yet, and moves once there is room', async () => {
    const { admin, phone: laptop } = await twoHouseholds();
    await attach(laptop, await addItem(laptop, 'Deed'), bytesOf(6 * MB));
    await laptop.syncNow();
    const phone = await addDevice(laptop, METERED);
    const { download } = phone.ports.files;

    phone.ports.files.download = () => Promise.reject({ reason: 'disk-full' });
    await expect(admit(admin, phone)).rejects.toMatchObject({ reason: 'disk-full' });
    expect(phone.getState().joining).toEqual({ problem: 'disk-full', status: 'waiting' });

    phone.ports.files.download = download;
    await phone.syncNow();
    expect(phone.getState()).toMatchObject({ household: { name: 'Maple' }, joining: null });
  });

  test('keeps the old household while a teen cannot send what was brought', async () => {
    const { admin, phone, rowsLeft } = await twoHouseholds();
    await addItem(phone, 'Locker');
    await phone.syncNow();

    await admit(admin, phone, 'teen');
    await phone.syncNow();

    expect(phone.getState().sync.refused).toMatchObject([{ data: { title: 'Locker' } }]);
    expect(await rowsLeft()).toBeGreaterThan(0);
  });

  test('its other device keeps everything, and follows only when its user says so', async () => {
    const { admin, phone } = await twoHouseholds();
    await addItem(phone, 'Shared');
    await phone.syncNow();
    const tablet = await addDevice(phone);
    await addItem(tablet, 'Typed on the tablet');

    await admit(admin, phone);
    await syncAll(phone, admin);
    expect(await tablet.onlyHere()).toMatchObject({ everything: true });
    await tablet.setSync(true);
    await expect(tablet.syncNow()).rejects.toMatchObject({ reason: 'other-household' });
    await expect(tablet.followAccount({ bring: true })).rejects.toMatchObject({ reason: 'not-found' });

    expect(await tablet.findOtherHousehold()).toEqual(['Parent', 'Sam']);
    await tablet.followAccount({ bring: true });
    await syncAll(tablet, admin);
    expect(titlesOf(admin)).toEqual(['Shared', 'Typed on the tablet']);
    expect(tablet.getState().sync.status).toBe('synced');
  });

  test('a request cancelled just after its approval shares nothing, and can still be taken up', async () => {
    const { admin, phone, rowsLeft } = await twoHouseholds();
    await addItem(phone, 'Private');
    await phone.join((await admin.invite()).code);
    await phone.confirmJoin();
    await admin.listMembers();
    await admin.approve(memberOf(phone));

    await phone.cancelJoin();
    await syncAll(phone, admin);
    expect(phone.getState()).toMatchObject({ household: { name: 'Flat' }, sync: { problem: 'other-household' } });
    expect(await phone.onlyHere()).toMatchObject({ everything: true });

    await phone.findOtherHousehold();
    await phone.followAccount({ bring: false });
    await syncAll(phone, admin);
    expect(phone.getState()).toMatchObject({ household: { name: 'Maple' }, sync: { status: 'synced' } });
    expect(titlesOf(admin)).toEqual([]);
    expect(await rowsLeft()).toBe(0);
  });

  test('an open device asks when it wakes, and takes up a household only if it has none', async () => {
    const phone = await createPerson(await startServer());
    const tablet = closing(await addDevice(phone, { manual: false }));
    await phone.createHousehold({ name: 'Maple', sync: true });
    await phone.syncNow();

    tablet.wake();
    await until(tablet, ({ household }) => household?.name === 'Maple');
    const { id } = tablet.getState().household;

    await phone.startAfresh();
    await phone.syncNow();
    tablet.wake();
    await until(tablet, ({ sync }) => sync.problem === 'other-household');
    expect(tablet.getState().household.id).toBe(id);
  });
});
