import { createRandom } from './random.js';
import {
  createDevice,
  memoryFiles,
  memoryKeystore,
  nodeCipher,
  nodeDatabase,
  realClock,
} from '../src/vault/testing/index.js';

const NETWORK_FAULTS = ['lost request', 'lost reply', 'repeat', 'late repeat', 'proxy page'];

// A seed needs about 200. Past this the network is cut, so that a device that never stops sending fails the seed.
const MOST_REQUESTS = 10000;

const failure = () => new TypeError('Network request failed');

// After `fuse` more calls to storage the phone dies, just before or just after that call, and stays dead.
const mortal = (phone, world, port, methods) => ({
  ...port,
  ...Object.fromEntries(
    methods.map((method) => [
      method,
      async (...args) => {
        const dies = !phone.dead && phone.fuse !== undefined && (phone.fuse -= 1) < 0;
        if (dies) world.fault('crash');
        const result = phone.dead || (dies && world.random.chance(50)) ? undefined : port[method](...args);
        phone.dead ||= dies;
        if (phone.dead) throw await Promise.resolve(result).then(failure, failure);

        return result;
      },
    ]),
  ),
});

const unreliable = (phone, world) => async (url, options, send) => {
  const { random } = world;
  const fault = world.faulty && random.chance(7) && random.pick(NETWORK_FAULTS);
  // Lets other phones, and this one's user, act while the request is on its way.
  const travel = async () => {
    for (let turns = random.below(3); turns > 0; turns -= 1) await new Promise(setImmediate);
  };
  const again = () => send(url, { ...options, signal: undefined }).catch(() => {});

  if (fault) world.fault(fault);
  if ((world.requests += 1) > MOST_REQUESTS || phone.dead || fault === 'lost request') throw failure();
  if (fault === 'proxy page') return new Response('<h1>Welcome</h1>', { status: random.pick([401, 403, 502]) });
  if (fault === 'late repeat') world.lateRequests.push(again);

  await travel();
  const response = await send(url, options);
  await world.model.watch(phone, url, response);
  if (fault === 'repeat') await again();
  await travel();
  if (fault === 'lost reply') throw failure();

  return response;
};

// A real engine on real SQL and crypto, whose storage can crash, whose network can fail and whose clock can be wrong.
const createPhone = async (world, name, person) => {
  const state = { dead: false, fuse: undefined, name, person, skew: 0 };
  const database = nodeDatabase();
  const fetch = (url, options) => device.ports.fetch(url, options);

  const device = await createDevice(world.server, {
    cipher: nodeCipher(createRandom(`${world.seed}/${name}`).bytes),
    clock: { ...realClock, now: () => world.now() + state.skew },
    database: mortal(state, world, database, ['all', 'exec', 'run']),
    files: mortal(state, world, memoryFiles(fetch), ['download', 'list', 'read', 'remove', 'write']),
    keystore: mortal(state, world, memoryKeystore(), ['read', 'remove', 'write']),
  });
  device.intercept = unreliable(state, world);

  const reboot = async () => {
    await device.close();
    if (database.sqlite.inTransaction) database.sqlite.exec('ROLLBACK');
    Object.assign(state, { dead: false, fuse: undefined });
    await device.restart({ manual: !(world.live && world.faulty) });
  };

  return Object.assign(state, { close: () => device.close().then(() => database.sqlite.close()), device, reboot });
};

export { createPhone, MOST_REQUESTS };
