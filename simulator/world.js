import { createModel } from './model.js';
import { createPhone } from './phone.js';
import { createRandom } from './random.js';
import { createStandIn } from '../server/testing/standIn.js';
import { admit, signIn } from '../src/vault/testing/index.js';

const START = Date.UTC(2027, 0, 1);

// Anything else that the engine throws is a bug.
const isExpected = (error) => Boolean(error.reason) || error.message === 'Network request failed';

const tally = (counts, name) => counts.set(name, (counts.get(name) ?? 0) + 1);

// A server and a household of at least three phones: one person's in a third of the seeds, a family's in the rest.
const createWorld = async (seed, databaseUrl) => {
  const random = createRandom(seed);
  const world = {
    actions: new Map(),
    backups: [],
    faults: new Map(),
    faulty: false,
    lateRequests: [],
    log: [],
    model: createModel(),
    phones: [],
    random,
    requests: 0,
    restores: 0,
    seed,
    solo: random.chance(33),
    time: START,
  };

  world.now = () => world.time;
  world.fault = (name) => {
    tally(world.faults, name);
    world.log.push(`    (${name})`);
  };
  world.together = async (tasks) => {
    const bug = (await Promise.allSettled(tasks)).find(({ reason }) => reason && !isExpected(reason));
    if (bug) throw bug.reason;
  };
  world.server = await createStandIn({ databaseUrl, now: world.now });

  const addPhone = async (person) => {
    const phone = await createPhone(world, `${person.name}-${world.phones.length}`, person);
    world.phones.push(phone);
    await signIn(phone.device, person.email);

    return phone;
  };
  world.addPerson = async (details) => {
    const name = `P${world.phones.length}`;
    const phone = await addPhone({ email: `${name}@example.com`, name, ...details });
    await phone.device.startIdentity({ name });

    return phone;
  };
  world.addFounderPhone = async () => {
    const phone = await addPhone(world.founder);
    await phone.device.enterPhrase(world.phrase);
    await phone.device.syncNow();

    return phone;
  };

  const first = await world.addPerson({ founder: true });
  await first.device.createHousehold({ name: 'Maple', sync: true });
  await first.device.syncNow();
  Object.assign(world, {
    founder: first.person,
    household: first.device.getState().household.id,
    phrase: (await first.device.getPhrase()).join(' '),
  });

  await world.addFounderPhone();
  if (world.solo) await world.addFounderPhone();
  else
    for (const role of ['admin', random.pick(['adult', 'teen'])])
      await admit(first.device, (await world.addPerson()).device, role);

  return world;
};

export { createWorld, isExpected, tally };
