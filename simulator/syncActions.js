import { CONTENT_ACTIONS } from './contentActions.js';
import { attend } from './familyActions.js';
import { DAY_MS } from '../protocol/limits.js';

const MOST_RESTORES = 2;

const fault = (name, task) => async (world, phone) => {
  const done = await task(world, phone);
  if (done !== undefined) world.fault(name);

  return done;
};

const restore = (pickState) => async (world) => {
  const state = pickState(world);
  if (state === null || world.restores === MOST_RESTORES) return undefined;

  world.restores += 1;
  world.model.serverRestored(world.phones);
  await world.server.restore(state);

  return '';
};

const SYNC_ACTIONS = {
  sync: [26, async (world, { device }) => (await device.syncNow()) ?? ''],
  'sync while others act': [
    6,
    async (world, phone) => {
      const syncs = world.phones
        .filter((other) => other === phone || world.random.chance(50))
        .map(({ device }) => device.syncNow());
      const edit = new Promise(setImmediate).then(() => CONTENT_ACTIONS.edit[1](world, phone));
      await world.together([...syncs, edit]);

      return edit.then((done) => done ?? '');
    },
  ],
  attend: [8, (world, phone) => attend(phone)],
  restart: [2, async (world, phone) => (await phone.reboot()) ?? ''],
  'write snapshot': [2, async (world, { device }) => (await device.refreshSnapshot()) ?? ''],
  'switch sync': [
    1,
    async ({ model, random }, { device }) => {
      const { household, sync } = device.getState();
      if (household?.members.length !== 1) return undefined;

      model.parted = true;

      return (await device.setSync(!sync.enabled, { erase: random.chance(30) })) ?? String(!sync.enabled);
    },
  ],
  'come online': [4, (world, { device }) => (device.offline ? String((device.offline = false)) : undefined)],
  'time passes': [1, (world) => String((world.time += world.random.pick([1, 31]) * DAY_MS))],
  'back up server': [2, async (world) => world.backups.push(await world.server.snapshot()) && ''],
  'go offline': [3, fault('offline spell', (world, { device }) => String((device.offline = true)))],
  'set clock': [
    2,
    fault('wrong clock', ({ random }, phone) => String((phone.skew = (random.below(800) - 400) * DAY_MS))),
  ],
  'light fuse': [5, ({ random }, phone) => String((phone.fuse = random.below(25)))],
  'deliver late request': [
    2,
    async ({ lateRequests }) => (lateRequests.length > 0 ? (await lateRequests.shift()()) && '' : undefined),
  ],
  'restore server': [
    1,
    fault(
      'server restore',
      restore(({ backups, random }) => (random.chance(25) ? undefined : random.pick(backups) ?? null)),
    ),
  ],
};

export { SYNC_ACTIONS };
