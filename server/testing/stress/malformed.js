import fc from 'fast-check';

import assert from 'node:assert/strict';

import { REFUSALS } from '../../../protocol/api.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { ROUTES } from '../../http/routes.js';
import { createScene } from '../scene.js';

const ODD = [
  null,
  '',
  '\0',
  '\ud800',
  '__proto__',
  "'; --",
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  {},
  [[]],
  'x'.repeat(70000),
];
const junk = fc.oneof(fc.constantFrom(...ODD, undefined), fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

const pathsIn = (value) => [
  [],
  ...(value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))
    : []),
];

const replace = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replace(value[key], rest, replacement) });

const spoiled = (value) =>
  fc.tuple(fc.constantFrom(...pathsIn(value)), junk).map(([path, part]) => replace(value, path, part));

const encode = (value) => encodeURIComponent(String(JSON.stringify(value)).replace(/^"|"$/g, '').slice(0, 500));

// Each is a good request with one thing wrong. `mustFail` marks those that no spoiling can leave valid.
const variantsOf = (route, person, [line, body]) => {
  const [method, url] = route.split(' ');
  const { needs = 'household', schema } = ROUTES[route];
  const header = (name) => junk.map((value) => ({ headers: { [name]: encode(value) }, mustFail: true }));
  const resign = (fields) => {
    const text = String(JSON.stringify(fields));

    return { body: { ...body, entry: { body: text, signature: person.sign(STATEMENT.entry(text)) } } };
  };

  return [
    fc.constant({ headers: { 'x-household-api': 'next' }, mustFail: true }),
    needs !== 'nothing' && header('authorization'),
    needs === 'household' && header('x-household'),
    url.includes(':id') &&
      fc
        .oneof(junk.map(encode), fc.constant('%zz'))
        .map((id) => ({ line: route.replace(':id', `x${id}`), mustFail: true })),
    method !== 'GET' &&
      fc
        .tuple(fc.constantFrom('application/json', 'text/xml', ';', 'multipart/form-data'), fc.string())
        .map(([type, text]) => ({ headers: { 'content-type': type }, mustFail: true, raw: `{${text}!` })),
    method !== 'GET' && schema && { arbitrary: spoiled(body).map((value) => ({ body: value })), weight: 6 },
    body?.entry && { arbitrary: spoiled(JSON.parse(body.entry.body)).map(resign), weight: 3 },
    route === 'GET /sync' &&
      fc
        .tuple(fc.constantFrom('since', 'roster', 'wait', 'seen'), junk)
        .map(([name, value]) => ({ line: `${line}&${name}=-${encode(value)}`, mustFail: true })),
    route.startsWith('PUT /attachments') &&
      fc.uint8Array({ maxLength: 200 }).map((bytes) => ({ body: bytes, mustFail: true })),
  ].filter(Boolean);
};

const malformed = async (standIn, { runs, seed }) => {
  const scene = await createScene(standIn);
  const start = await standIn.snapshot();
  const tally = { refused: 0, stillValid: 0 };

  for (const route of Object.keys(ROUTES)) {
    const person = route.includes('/join') ? scene.people.pending : scene.people.admin;
    const good = scene.requestFor(route, person);

    for (const variant of fc.sample(fc.oneof(...variantsOf(route, person, good)), { numRuns: runs, seed })) {
      const { body, headers, line, mustFail, raw } = { body: good[1], line: good[0], ...variant };
      const { message, reason, status } = await person.call(line, body, { headers, ...(raw && { body: raw }) });
      const told = `${route} answered ${status} ${reason} to ${JSON.stringify(variant).slice(0, 2000)}`;

      if (status === 200) {
        assert.ok(!mustFail, told);
        await standIn.restore(start);
      } else {
        assert.ok(status < 500 && REFUSALS[reason] === status && message, told);
      }
      tally[status === 200 ? 'stillValid' : 'refused'] += 1;
    }
  }

  return { endpoints: Object.keys(ROUTES).length, ...tally };
};

export { malformed };
