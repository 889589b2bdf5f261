import { DAY_MS } from '../../protocol/limits.js';
import { createCodes } from '../accounts/codes.js';
import { sweep } from '../sweep.js';
import { onEachDatabase } from '../testing/databases.js';
import { createFamily } from '../testing/family.js';
import { createPerson, newId, times } from '../testing/people.js';

const otherThan = (code) => (code === '111111' ? '222222' : '111111');

onEachDatabase((open) => {
  const withRealCodes = async () => {
    const inbox = new Map();
    const server = await open({ codes: createCodes(async (email, code) => inbox.set(email, code)) });
    const person = createPerson({ ...server, codeFor: (email) => inbox.get(email) });
    const { email } = person;
    const ask = () => person.must('POST /auth/code', { email }).then(() => inbox.get(email));
    const enter = async (code) => (await person.call('POST /auth/verify', { code, email })).reason ?? 'ok';

    return { ask, enter, person, server };
  };

  test('a code works once, for ten minutes, and only while it is the newest', async () => {
    const { ask, enter, server } = await withRealCodes();

    const first = await ask();
    expect(first).toMatch(/^\d{6}$/);
    server.clock.now += 10 * 60000 - 1;
    expect((await Promise.all(times(3, () => enter(first)))).sort()).toEqual(['ok', 'wrong-code', 'wrong-code']);

    const late = await ask();
    server.clock.now += 10 * 60000;
    expect(await enter(late)).toBe('wrong-code');

    const [replaced, newest] = [await ask(), await ask()];
    expect(await enter(replaced === newest ? otherThan(newest) : replaced)).toBe('wrong-code');
    expect(await enter(newest)).toBe('ok');
  });

  test.each([
    [4, 'ok'],
    [5, 'wrong-code'],
  ])('after %i wrong tries the right code gives %s', async (tries, outcome) => {
    const { ask, enter } = await withRealCodes();
    const code = await ask();

    await Promise.all(times(tries, () => enter(otherThan(code))));
    expect(await enter(code)).toBe(outcome);
  });

  test('an address gets ten codes a day, however it is spelled and whether or not it is known', async () => {
    const { person, server } = await withRealCodes();
    await person.signIn();
    const ask = (email) => person.call('POST /auth/code', { email });

    expect(await ask(person.email)).toEqual(await ask('unknown@example.org'));
    const answers = await Promise.all(times(12, () => ask(` ${person.email.toUpperCase()}`)));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(8);

    server.clock.now += DAY_MS - 1;
    await sweep(server.context);
    expect(await ask(person.email)).toMatchObject({ reason: 'rate-limited', status: 429 });
    server.clock.now += 1;
    expect(await ask(person.email)).toEqual({ status: 200 });
  });

  test('codes, invites and tokens are stored only as hashes', async () => {
    const { ask, person, server } = await withRealCodes();
    const { admin } = await createFamily(person.server);
    const secrets = [`"${await ask()}"`, admin.token, (await admin.must('POST /invites')).code];
    const stored = JSON.stringify((await server.snapshot()).tables);

    secrets.forEach((secret) => expect(stored).not.toContain(secret));
  });

  test('a token is proved only by the key of its email, signing that token for this server', async () => {
    const server = await open();
    const { admin, id } = await createFamily(server);
    const device = { ...admin };
    const prove = async (person, proof) => (await person.call('POST /auth/key', proof)).reason;

    expect((await device.verifyEmail()).known).toBe(true);
    expect(await prove(device, admin.keyProof())).toBe('bad-signature');
    expect(await prove(device, device.keyProof('https://other.example.org'))).toBe('bad-signature');

    const elsewhere = { ...admin, email: 'else@example.org' };
    expect((await elsewhere.verifyEmail()).known).toBe(false);
    expect(await prove(elsewhere, elsewhere.keyProof())).toBe('other-email');

    const newcomer = { ...createPerson(server), email: admin.email };
    newcomer.token = (await admin.must('POST /auth/successor')).token;
    expect(await prove(newcomer, { ...newcomer.keyProof(), name: undefined })).toBe('unknown-key');
    expect(await newcomer.must('POST /auth/key', newcomer.keyProof())).toMatchObject({
      household: null,
      member: newcomer.id,
    });

    expect(await device.must('POST /auth/key', { ...device.keyProof(), name: undefined })).toEqual({
      email: admin.email,
      household: id,
      joining: null,
      member: admin.id,
      name: 'admin',
    });
  });

  test('a lost device is signed out by its owner alone, even while it waits in a pull', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const signedInAt = server.clock.now;
    const lost = await { ...admin, device: { id: newId(), name: 'Tablet' } }.signIn();

    server.clock.now += DAY_MS;
    expect((await admin.must('GET /devices')).devices).toEqual([
      { ...admin.device, current: true, lastSeenAt: server.clock.now, signedInAt },
      { ...lost.device, current: false, lastSeenAt: signedInAt, signedInAt },
    ]);

    await (await family.add('adult')).must(`DELETE /devices/${lost.device.id}`);
    const { cursor: since } = await lost.pullAll();
    const polls = [admin.pull({ since, wait: 20 }), lost.pull({ since, wait: 25 })];
    await admin.pull();
    await admin.must(`DELETE /devices/${lost.device.id}`);
    expect((await Promise.race(polls)).reason).toBe('signed-out');
    await admin.write(family.create());
    expect((await polls[0]).records).toHaveLength(1);

    await admin.must('POST /auth/out');
    expect((await admin.pull()).reason).toBe('signed-out');
  });

  test('deleting an account removes the member, and the last one takes the household along', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const adult = await family.add('adult');
    const item = family.create();
    const file = family.attach(item);
    await admin.write(item, file.write);
    await admin.must(`PUT ${file.path}`, file.bytes);

    expect((await admin.call('DELETE /account', {})).reason).toBe('last-admin');
    expect((await admin.call('DELETE /account', { marker: family.marker(admin) })).reason).toBe('not-alone');
    expect((await admin.call('DELETE /account', { entry: family.propose(admin).entry })).reason).toBe('bad-entry');
    expect((await adult.call('DELETE /account', {})).reason).toBe('invalid');

    await family.commit(adult, 'DELETE /account', family.removing(adult));
    expect((await adult.call('GET /account')).reason).toBe('signed-out');
    expect(await server.db.selectFrom('grants').select('member').distinct().execute()).toEqual([{ member: admin.id }]);

    await admin.must('DELETE /account', { marker: family.marker(admin) });
    const { files, tables } = await server.snapshot();
    expect(Object.keys(tables).filter((table) => tables[table].length)).toEqual([
      'households',
      'commits',
      'memberships',
    ]);
    expect(files.size).toBe(0);
  });

  test('an app that is too old is told so, in the API’s own voice', async () => {
    const server = await open({ oldestApp: 2 });
    const answer = await fetch(`${server.url}/sync?since=0`, { headers: { 'x-household-api': '1' } });

    expect([answer.status, answer.headers.get('x-household-api')]).toEqual([426, '1']);
    expect((await answer.json()).reason).toBe('outdated');
  });
});
