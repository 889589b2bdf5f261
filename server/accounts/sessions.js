import { householdsOf } from './account.js';
import { prepared } from '../database/prepared.js';
import { insist } from '../Refusal.js';
import { fingerprint, randomHex } from '../secrets.js';

const SEEN_EVERY_MS = 5 * 60 * 1000;

const findSession = prepared((db, { tokenHash }) =>
  db.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash),
);

// Read on every request and never cached, so that signing a device out holds at once in every process.
const authenticate = async ({ db, now }, token) => {
  const tokenHash = fingerprint(token);
  const [session] = await findSession(db, { tokenHash });
  insist(session, 'signed-out');

  if (now() - session.lastSeenAt > SEEN_EVERY_MS) {
    await db.updateTable('sessions').set({ lastSeenAt: now() }).where('tokenHash', '=', tokenHash).execute();
  }

  return session;
};

const startSession = async ({ db, now }, email) => {
  const token = randomHex(32);
  await db
    .insertInto('sessions')
    .values({ email, lastSeenAt: now(), signedInAt: now(), tokenHash: fingerprint(token) })
    .execute();

  return token;
};

const startSuccessor = async (context, { session }) => ({ token: await startSession(context, session.email) });

const signOut = async ({ db }, { session }) => {
  await db.deleteFrom('sessions').where('tokenHash', '=', session.tokenHash).execute();
};

const listDevices = async ({ db }, { member, session }) => {
  const sessions = await db
    .selectFrom('sessions')
    .select(['device as id', 'deviceName as name', 'signedInAt', 'lastSeenAt'])
    .where('member', '=', member)
    .orderBy('lastSeenAt')
    .execute();
  const latest = new Map(sessions.map((device) => [device.id, { ...device, current: device.id === session.device }]));

  return { devices: [...latest.values()].sort((a, b) => b.lastSeenAt - a.lastSeenAt) };
};

// The device's waiting pull is woken, so that it learns of this at once.
const signOutDevice = async ({ database, db, wakeups }, { id, member }) => {
  await db.deleteFrom('sessions').where('member', '=', member).where('device', '=', id).execute();

  for (const household of await householdsOf(db, member)) {
    wakeups.wake(household);
    await database.announce(db, household);
  }
};

export { authenticate, listDevices, signOut, signOutDevice, startSession, startSuccessor };
