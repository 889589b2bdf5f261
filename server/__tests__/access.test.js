import { ROUTES } from '../http/routes.js';
import { onEachDatabase } from '../testing/databases.js';
import { createScene } from '../testing/scene.js';

const CALLERS = ['admin', 'adult', 'teen', 'pending', 'removed', 'stranger', 'unproved', 'nobody'];

const OK = 'ok';
const NO_SESSION = ['signed-out', 'signed-out'];
const OUTSIDERS = ['no-household', 'removed', 'no-household', ...NO_SESSION];
const ANYONE = CALLERS.map(() => OK);
const ANY_ACCOUNT = [OK, OK, OK, OK, OK, OK, ...NO_SESSION];
const MEMBERS = [OK, OK, OK, ...OUTSIDERS];
const ADMINS = [OK, 'access', 'access', ...OUTSIDERS];
// The attachment is in a category that is closed to teens.
const READERS = [OK, OK, 'not-found', ...OUTSIDERS];
const SHARING = 'other-household';

const EXPECTED = {
  'GET /health': ANYONE,
  'POST /auth/code': ANYONE,
  'POST /auth/verify': ANYONE,
  'POST /auth/key': [OK, OK, OK, OK, OK, OK, OK, 'signed-out'],
  'POST /auth/successor': ANY_ACCOUNT,
  'POST /auth/out': ANY_ACCOUNT,
  'GET /account': ANY_ACCOUNT,
  'DELETE /account': ['last-admin', OK, OK, OK, OK, 'last-admin', ...NO_SESSION],
  'GET /devices': ANY_ACCOUNT,
  'DELETE /devices/:id': ANY_ACCOUNT,
  'POST /households': [OK, OK, OK, 'no-household', 'no-household', 'no-household', ...NO_SESSION],
  'DELETE /household': ['not-alone', 'not-alone', 'not-alone', ...OUTSIDERS],
  'GET /roster': [OK, OK, OK, 'no-household', OK, 'no-household', ...NO_SESSION],
  'POST /roster': [OK, 'bad-entry', 'bad-entry', ...OUTSIDERS],
  'POST /members/:id/approve': ADMINS,
  'PATCH /members/:id': ADMINS,
  'PUT /role-access': ADMINS,
  'GET /members': ADMINS,
  'DELETE /members/:id': ADMINS,
  'POST /invites': ADMINS,
  'POST /join': [SHARING, SHARING, SHARING, OK, OK, SHARING, ...NO_SESSION],
  'POST /join/confirm': ['not-found', 'not-found', 'not-found', OK, 'not-found', 'not-found', ...NO_SESSION],
  'DELETE /join': ANY_ACCOUNT,
  'POST /grants': ADMINS,
  'POST /grants/reject': MEMBERS,
  'POST /subscription/verify': MEMBERS,
  'GET /sync': MEMBERS,
  'POST /sync': [OK, OK, 'access', ...OUTSIDERS],
  'PUT /attachments/:id': READERS,
  'GET /attachments/:id': READERS,
  'POST /attachments/:id/check': READERS,
};

onEachDatabase((open) => {
  test('every endpoint answers every kind of caller as the table says, and a refusal changes nothing', async () => {
    const server = await open();
    const { people, requestFor } = await createScene(server);
    const start = await server.snapshot();
    const outcomes = {};

    for (const route of Object.keys(ROUTES)) {
      outcomes[route] = [];

      for (const caller of CALLERS) {
        const answer = await people[caller].call(...requestFor(route, people[caller]));
        const outcome = answer.reason ?? answer.results?.[0].reason ?? OK;

        outcomes[route].push(outcome);
        if (outcome === OK) await server.restore(start);
        else expect(await server.snapshot()).toEqual(start);
      }
    }

    expect(outcomes).toEqual(EXPECTED);
  });
});
