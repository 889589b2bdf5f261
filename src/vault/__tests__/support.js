import { createStandIn } from '../../../server/testing/standIn.js';
import { addDevice, addItem, addMember, createAdmin, syncAll } from '../testing/index.js';

const opened = [];

afterEach(() => Promise.all(opened.splice(0).map((resource) => resource.close())));

const closing = (resource) => {
  opened.push(resource);

  return resource;
};

const startServer = async (options) => closing(await createStandIn(options));

// One person with two devices.
const twoDevices = async (options) => {
  const server = await startServer(options);
  const first = await createAdmin(server);

  return { first, second: await addDevice(first), server };
};

const syncedItem = async (title = 'Valve') => {
  const devices = await twoDevices();
  const id = await addItem(devices.first, title);
  await syncAll(devices.first, devices.second);

  return { ...devices, id };
};

const family = async (...roles) => {
  const server = await startServer();
  const admin = await createAdmin(server);
  const members = [];
  for (const role of roles) members.push(await addMember(admin, role, { name: `${role}${members.length}` }));

  return { admin, members, server };
};

const recordsOf = (device, kind = 'item', state = 'live') =>
  device.getRecords().filter((record) => record.kind === kind && record.state === state);

const recordsById = (device) => Object.fromEntries(device.getRecords().map((record) => [record.id, record]));

const titlesOf = (device, state) =>
  recordsOf(device, 'item', state)
    .map(({ conflictOf, data, locked }) => (locked ? '(locked)' : `${data.title}${conflictOf ? ' (copy)' : ''}`))
    .sort();

const memberOf = (device) => device.getState().account.member;

const bytesOf = (length, fill = 7) => new Uint8Array(length).fill(fill);

const until = (device, holds) =>
  new Promise((resolve) => {
    const check = () => holds(device.getState()) && (stop(), resolve());
    const stop = device.subscribe(check);
    check();
  });

// Delivers the next push to the server, and loses the answer.
const loseNextReply = (device) => {
  device.intercept = async (url, options, send) => {
    const response = await send(url, options);
    if (options.method !== 'POST' || !url.endsWith('/sync')) return response;

    device.intercept = undefined;
    throw new TypeError('Network request failed');
  };
};

export {
  bytesOf,
  closing,
  family,
  loseNextReply,
  memberOf,
  recordsById,
  recordsOf,
  startServer,
  syncedItem,
  titlesOf,
  twoDevices,
  until,
};
