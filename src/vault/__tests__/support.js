import { createStandIn } from '../../../server/testing/standIn.js';
import { addDevice, createAdmin } from '../testing/index.js';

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

const recordsOf = (device, kind = 'item', state = 'live') =>
  Object.values(device.getRecords()).filter((record) => record.kind === kind && record.state === state);

const titlesOf = (device, state) =>
  recordsOf(device, 'item', state)
    .map(({ conflictOf, data, locked }) => (locked ? '(locked)' : `${data.title}${conflictOf ? ' (copy)' : ''}`))
    .sort();

const memberOf = (device) => device.getState().account.member;

const bytesOf = (length, fill = 7) => new Uint8Array(length).fill(fill);

const until = (device, holds) =>
  new Promise((resolve) => {
    const check = () => holds(device.getState(), device.getRecords()) && (stop(), resolve());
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

export { bytesOf, closing, loseNextReply, memberOf, recordsOf, startServer, titlesOf, twoDevices, until };
