import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { attend } from './familyActions.js';
import { tokenOf } from './model.js';
import { isExpected } from './world.js';
import { LIMITS } from '../protocol/limits.js';

const ROUNDS = 8;

const stateOf = ({ device }) => device.getState();

const recordsOf = ({ device }) => device.getRecords();

const summary = (phone) =>
  recordsOf(phone)
    .map(({ category, data, id, locked, parent, pinned, state }) =>
      JSON.stringify([id, parent, category, state, data, Boolean(pinned), locked]),
    )
    .sort();

// Syncs every phone until a whole round changes nothing.
const settle = async (world, observe) => {
  const picture = () =>
    JSON.stringify(
      world.phones.map((phone) => [
        summary(phone),
        stateOf(phone).household,
        stateOf(phone).sync.problem,
        stateOf(phone).transfers,
      ]),
    );

  for (let [round, last] = [0]; round < ROUNDS && last !== picture(); round += 1) {
    last = picture();
    for (const phone of world.phones.filter((one) => stateOf(one).account.member)) {
      for (const task of [() => phone.device.syncNow(), async () => (await attend(phone)) && phone.device.syncNow()]) {
        await task().catch((error) => assert(isExpected(error), error));
      }
      observe();
    }
  }
};

// With the faults gone and every member made an admin, nothing has a reason to differ or to wait.
const calmDown = async (world, observe) => {
  world.faulty = false;
  for (const phone of world.phones) {
    await phone.reboot();
    phone.device.offline = false;
    if (stateOf(phone).household && !stateOf(phone).sync.enabled) {
      await attend(phone);
      await phone.device.setSync(true);
    }
  }
  await settle(world, observe);

  // A phone that met the erase marker has turned sync off again.
  for (const phone of world.phones.filter((one) => stateOf(one).household)) await phone.device.setSync(true);
  await settle(world, observe);
  const [{ device }] = world.phones;
  await device.syncNow();
  await world.server.grantPremium(world.household, world.now() * 2);
  for (const { id, role } of device.getState().household.members)
    if (role !== 'admin') await device.setRole(id, 'admin');
  await settle(world, observe);

  // A category that its author could no longer add never arrives, so the user files its records elsewhere.
  const categories = device.getState().household.categories.map(({ id }) => id);
  for (const phone of world.phones.filter((one) => stateOf(one).household?.role === 'admin')) {
    const isHomeless = (change) =>
      [...(world.model.saves.get(tokenOf(change))?.line.places ?? [])].some((id) => !categories.includes(id));

    for (let change; (change = stateOf(phone).sync.refused.find(isHomeless)); ) {
      const { line } = world.model.saves.get(tokenOf(change));
      line.refiled = true;
      world.model.move(phone, line, categories[0]);
      await phone.device.refile(change.id, categories[0]).catch(() => phone.device.discard(change.id));
    }
  }
  await settle(world, observe);
};

const checkConvergence = (members, fresh) => {
  assert(!recordsOf(fresh).some(({ locked }) => locked), 'a new phone finds a locked record');

  for (const phone of members) {
    assert.equal(stateOf(phone).sync.status, 'synced', `${phone.name}: ${JSON.stringify(stateOf(phone).sync)}`);
    assert.deepEqual(summary(phone), summary(fresh), `${phone.name} differs from a new phone`);
  }
};

const checkShutOut = (outsiders) => {
  for (const phone of outsiders) {
    const { household, sync } = stateOf(phone);
    assert(!household || sync.problem === 'fork', `${phone.name} is no member, yet keeps the household`);
  }
};

const checkSurvival = async ({ model }, fresh, outsiders) => {
  const kept = outsiders.flatMap((phone) => [...recordsOf(phone), ...stateOf(phone).sync.refused]).map(tokenOf);

  for (const [token, save] of model.saves) {
    const records = recordsOf(fresh).filter((record) => tokenOf(record) === token);
    if (model.isExcused(save) || kept.includes(token)) continue;

    assert(records.length > 0, `${token} was lost`);
    assert(
      records.some(({ state }) => state === 'live') || model.isShutOut(save),
      `${token} is in the trash, but nobody who saw it deleted it`,
    );
    if (save.bytes)
      assert.deepEqual(
        await fresh.device.readFile(records[0].id).catch((error) => `${token}: ${error.reason}`),
        save.bytes,
      );
  }
};

// A deleted record's content may come back, as the home of a child that was added meanwhile: once for each place that
// it has been in. A payment keeps its title when it is paid, so whole contents are compared.
const checkNothingDoubled = ({ model }, fresh) => {
  const live = recordsOf(fresh).filter(({ kind, state }) => state === 'live' && kind !== 'tick');

  for (const record of live) {
    const { deleted, hasChild, places } = model.saves.get(tokenOf(record)).line;
    const homes = deleted && hasChild && !record.parent ? places.size : 0;
    const same = live.filter(({ data }) => isDeepStrictEqual(data, record.data));

    assert(same.length <= 1 + homes, `${tokenOf(record)} is doubled`);
  }
};

const checkNoFalseCopy = ({ model }, fresh) => {
  for (const record of recordsOf(fresh).filter(({ conflictOf }) => conflictOf)) {
    const { deleted, forked } = model.saves.get(tokenOf(record)).line;
    assert(forked || deleted || model.parted, `${tokenOf(record)} is a conflict copy, but nothing conflicted`);
  }
};

// An item's history is the saves that led to it, each once and in order. Only a new record starts a shorter one.
const checkHistory = async ({ model }, fresh) => {
  for (const record of recordsOf(fresh).filter(({ kind }) => kind === 'item')) {
    const { line, replaced } = model.saves.get(tokenOf(record));
    const earlier = [];
    for (let token = replaced; token; token = model.saves.get(token).replaced) earlier.push(token);

    const history = (await fresh.device.history(record.id)).map(tokenOf);
    const length = record.conflictOf || line.refiled ? history.length : LIMITS.history;
    assert.deepEqual(
      history,
      earlier.slice(0, length),
      `${tokenOf(record)} has the history ${history}, not ${earlier}`,
    );
  }
};

const checkIntents = ({ model }, fresh) => {
  for (const [token, { atLeast, atMost }] of model.paid) {
    const due = recordsOf(fresh)
      .filter((record) => tokenOf(record) === token)
      .map(({ data }) => data.nextDue)
      .sort()
      .at(-1);
    assert(!due || (due >= atLeast && due <= atMost), `${token} is due ${due}, not between ${atLeast} and ${atMost}`);
  }

  for (const [name, done] of model.ticks) {
    const [checklist, entry] = name.split('/');
    const tick = recordsOf(fresh).find(({ data, parent }) => parent === checklist && data.entry === entry);
    assert(
      done === undefined || !fresh.device.getRecord(checklist) || tick?.data.done === done,
      `the tick ${name} was lost`,
    );
  }
};

const judge = async (world, observe) => {
  await calmDown(world, observe);

  const phones = [...world.phones];
  const fresh = await world.addFounderPhone();
  // Someone on a branch that no admin shares keeps their own copy, as does a removed member their unsent changes.
  const isMember = (phone) => stateOf(fresh).household.members.some(({ id }) => id === stateOf(phone).account.member);
  const members = phones.filter(
    (phone) =>
      isMember(phone) && stateOf(phone).household && (phone.person.founder || stateOf(phone).sync.problem !== 'fork'),
  );
  const outsiders = phones.filter((phone) => !members.includes(phone));

  checkConvergence(members, fresh);
  checkShutOut(outsiders);
  await checkSurvival(world, fresh, outsiders);
  checkNothingDoubled(world, fresh);
  checkNoFalseCopy(world, fresh);
  await checkHistory(world, fresh);
  checkIntents(world, fresh);
};

export { judge };
