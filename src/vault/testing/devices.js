import { nodePorts } from './nodePorts.js';
import { createVault } from '../index.js';

/**
 * A real engine on Node's ports. `server` is the stand-in, or { url, fetch?, codeFor?(email) } for a real one.
 * The device syncs only on `syncNow` unless `manual` is false; `offline` and `intercept` control its network.
 */
const createDevice = async (server, { manual = true, ...ports } = {}) => {
  const send = server?.fetch ?? globalThis.fetch;
  const device = { offline: false, server };
  const fetch = async (url, options) => {
    if (device.offline) throw new TypeError('Network request failed');

    return device.intercept ? device.intercept(url, options, send) : send(url, options);
  };

  device.ports = nodePorts({ fetch, ...ports });
  device.restart = async (options = { manual }) => {
    await device.close?.();
    Object.assign(device, createVault(device.ports, options));
    await device.open();
  };
  await device.restart();

  return device;
};

const signIn = async (device, email) => {
  const { codeFor = () => '123456', url } = device.server;

  await device.requestCode({ email, server: url });

  return device.verifyCode({ code: await codeFor(email), email, server: url });
};

// A new person, signed in unless there is no server, with no household yet.
const createPerson = async (
  server,
  { name = 'Parent', email = `${name.toLowerCase()}@example.com`, ...options } = {},
) => {
  const device = await createDevice(server, options);

  if (server) await signIn(device, email);
  await device.startIdentity({ name });
  await device.confirmPhrase();

  return device;
};

const createAdmin = async (server, { household = 'Maple', ...options } = {}) => {
  const device = await createPerson(server, options);

  await device.createHousehold({ name: household, sync: true });
  await device.syncNow();

  return device;
};

// The same person's next device.
const addDevice = async (first, options) => {
  const device = await createDevice(first.server, options);

  await signIn(device, first.getState().account.email);
  await device.enterPhrase((await first.getPhrase()).join(' '));
  await device.syncNow();

  return device;
};

const admit = async (admin, device, role = 'adult') => {
  await device.join((await admin.invite()).code);
  await device.confirmJoin();
  await admin.listMembers();
  await admin.approve(device.getState().account.member, role);
  await device.syncNow();

  return device;
};

const addMember = async (admin, role, options) =>
  admit(admin, await createPerson(admin.server, { name: role, ...options }), role);

const categoryId = (device, kind = 'home_utilities') =>
  device.getState().household.categories.find((category) => category.kind === kind)?.id;

const addItem = async (device, data, { kind, ...change } = {}) => {
  const id = device.newId();
  const item = { fields: [], type: 'note', ...(typeof data === 'string' ? { title: data } : data) };

  await device.apply([{ category: categoryId(device, kind), data: item, id, kind: 'item', type: 'create', ...change }]);

  return id;
};

const editItem = (device, id, changes, base = device.getRecord(id).data) =>
  device.apply([{ base, data: { ...base, ...changes }, id, type: 'edit' }]);

const attach = async (device, parent, bytes, name = 'file.pdf') => {
  const id = device.newId();
  const data = { mime: 'application/pdf', name, size: bytes.length };

  await device.apply([{ data, file: await device.stageFile(bytes), id, kind: 'attachment', parent, type: 'create' }]);

  return id;
};

// Two rounds, so that each device also sees what the later ones sent.
const syncAll = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.syncNow();
};

export {
  addDevice,
  addItem,
  addMember,
  admit,
  attach,
  categoryId,
  createAdmin,
  createDevice,
  createPerson,
  editItem,
  signIn,
  syncAll,
};
