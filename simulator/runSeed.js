import { setTimeout } from 'node:timers/promises';

import { CONTENT_ACTIONS } from './contentActions.js';
import { FAMILY_ACTIONS } from './familyActions.js';
import { MOST_REQUESTS } from './phone.js';
import { SYNC_ACTIONS } from './syncActions.js';
import { judge } from './verdict.js';
import { createWorld, isExpected, tally } from './world.js';

const STEPS = 120;
// With `live`, background work runs for up to this long between two steps.
const PAUSE_MS = 10;

const weighted = (actions) =>
  Object.entries(actions).flatMap(([name, [weight, act]]) => Array(weight).fill([name, act]));

const SOLO = weighted({ ...CONTENT_ACTIONS, ...SYNC_ACTIONS, 'add category': FAMILY_ACTIONS['add category'] });
const FAMILY = weighted({ ...CONTENT_ACTIONS, ...SYNC_ACTIONS, ...FAMILY_ACTIONS });

const observe = (world) => {
  for (const phone of world.phones) {
    const seen = phone.device.getState().household?.categories.map(({ id }) => id) ?? [];
    world.model.shutOut(phone, phone.seen?.filter((id) => !seen.includes(id)) ?? []);
    phone.seen = seen;
    world.model.checkSight(phone);
  }
};

// Gives false if the chosen action found nothing to act on.
const takeStep = async (world) => {
  const phone = world.random.pick(world.phones.filter(({ device }) => device.getState().account.member));
  const [name, act] = world.random.pick(world.solo ? SOLO : FAMILY);
  const line = world.log.push(`${phone.name}: ${name}`) - 1;
  world.time += 1000;

  const outcome = await Promise.resolve()
    .then(() => act(world, phone))
    .catch((error) => (isExpected(error) ? `failed: ${error.reason ?? 'crash'}` : Promise.reject(error)));
  if (world.live) await setTimeout(world.random.below(PAUSE_MS));
  for (const other of world.phones) if (other.dead) await other.reboot();
  observe(world);

  if (outcome === undefined || outcome === null) return void world.log.splice(line, 1);
  world.log[line] += ` ${outcome}`;

  return tally(world.actions, name);
};

// Gives the counts of actions and faults, and on a failure the `error` and the `log` of steps.
const runSeed = async (seed, { databaseUrl, live } = {}) => {
  const world = Object.assign(await createWorld(seed, databaseUrl), { live });
  const { actions, faults, log } = world;

  try {
    world.faulty = true;
    if (live) for (const phone of world.phones) await phone.reboot();
    for (let steps = 0; steps < STEPS; ) if (await takeStep(world)) steps += 1;
    await judge(world, () => observe(world));

    return { actions, faults };
  } catch (error) {
    return {
      actions,
      error: world.requests > MOST_REQUESTS ? new Error('A device kept sending.') : error,
      faults,
      log,
    };
  } finally {
    await Promise.all(world.phones.map((phone) => phone.close()));
    await world.server.close();
  }
};

export { runSeed };
