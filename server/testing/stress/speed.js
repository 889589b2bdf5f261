import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { leanCall } from './leanClient.js';
import { createFamily } from '../family.js';
import { randomBase64, times } from '../people.js';

const timed = async (job) => {
  const start = performance.now();
  await job();

  return performance.now() - start;
};

const medianOf = async (runs, measure) => {
  const results = [];
  for (let run = 0; run < runs; run += 1) results.push(await measure());

  return Number(results.sort((a, b) => a - b)[runs >> 1].toFixed(1));
};

const push = async ({ admin }, ...writes) => {
  const [{ seq }] = (await leanCall(admin, '/sync', { operations: [{ exempt: true, writes }] })).results;
  assert.ok(seq);

  return seq;
};

const writesPerSecond = async (family) => {
  const clients = times(16, () => times(200, () => family.create()));
  const send = async (writes) => {
    for (const write of writes) await push(family, write);
  };

  return Math.round((clients.flat().length * 1000) / (await timed(() => Promise.all(clients.map(send)))));
};

const pushToPoll = async (family) => {
  const poll = leanCall(family.admin, `/sync?since=${await push(family, family.create())}&wait=25`);
  await sleep(5);

  return timed(() => Promise.all([poll, push(family, family.create())]));
};

const pullAll = ({ admin }) =>
  timed(async () => {
    let page = { cursor: 0, more: true };
    while (page.more) page = await leanCall(admin, `/sync?since=${page.cursor}`);
  });

const speed = async (lab, env) => {
  const server = await lab.serve(env);
  const [busy, large] = [await createFamily(server), await createFamily(server)];
  await push(large, ...times(5000, () => large.create({ body: randomBase64(600) })));

  return {
    writesPerSecond: await medianOf(5, () => writesPerSecond(busy)),
    pushToPollMs: await medianOf(101, () => pushToPoll(busy)),
    pull5000Ms: await medianOf(11, () => pullAll(large)),
  };
};

export { speed };
