import { SMTPServer } from 'smtp-server';

import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { withContext } from '../openContext.js';
import { readSettings } from '../settings.js';
import { sweep } from '../sweep.js';
import { createFamily, draftFamily } from '../testing/family.js';
import { createPerson, times } from '../testing/people.js';
import { inLab } from '../testing/serverProcess.js';

const PUBLIC_URL = 'https://vault.example.org';

const startSmtp = async () => {
  const mails = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password, username }, _, done) =>
      done(password === 'p@ss' ? null : new Error('No.'), { user: username }),
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('unknown') ? new Error(`<${address}>: no such user`) : null),
    onData: (stream, { envelope }, done) =>
      text(stream).then((body) => done(null, mails.push({ ...envelope, body }) && 'OK')),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return { close: () => smtp.close(), mails, url: `smtp://family:p%40ss@127.0.0.1:${smtp.server.address().port}` };
};

test.each([
  [{ PORT: '70000' }, 'PORT must be a port number.'],
  [{ PUBLIC_URL }, 'PUBLIC_URL needs SMTP_URL'],
  [{ PUBLIC_URL: 'http://vault.example.org' }, 'PUBLIC_URL must be an https address'],
  [{ PUBLIC_URL: `${PUBLIC_URL}/family` }, 'PUBLIC_URL must be an https address with no path'],
  [{ PUBLIC_URL: 'vault' }, 'PUBLIC_URL must be'],
  [{ SMTP_URL: 'mail.example.org' }, 'SMTP_URL must be'],
  [{ DATABASE_URL: 'mysql://host/name' }, 'DATABASE_URL must be'],
  [{ S3_URL: 'https://host/bucket' }, 'S3_URL must be'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  [{ STORAGE_MB: '1.5' }, 'STORAGE_MB must be'],
  [{ APPLE_ENVIRONMENT: 'Xcode' }, 'APPLE_ENVIRONMENT must be Production or Sandbox.'],
  [{ GOOGLE_PACKAGE_NAME: 'org.example' }, 'GOOGLE_PACKAGE_NAME needs GOOGLE_KEY_FILE.'],
])('the settings %j are refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('with no settings the server is on loopback and trusts no proxy', () => {
  expect(readSettings({ HOST: '' })).toMatchObject({ host: '127.0.0.1', publicUrl: undefined, trustProxy: false });
});

test('a public server mails its codes, logs no secret, limits each address and takes no test receipt', () =>
  inLab(async (lab) => {
    const smtp = await startSmtp();

    try {
      const env = { PUBLIC_URL, SMTP_URL: smtp.url };
      const server = await lab.serve(env);
      const codeFor = () => /\b\d{6}\b/.exec(smtp.mails.at(-1).body.split('\r\n\r\n')[1])[0];
      const admin = createPerson({ codeFor, url: server.url });

      expect(await admin.must('GET /health')).toEqual({ local: false, ok: true, printsCodes: false, stores: [] });
      await admin.verifyEmail();
      expect(smtp.mails).toMatchObject([
        { mailFrom: { address: 'no-reply@vault.example.org' }, rcptTo: [{ address: admin.email }] },
      ]);
      expect((await admin.call('POST /auth/key', admin.keyProof())).reason).toBe('bad-signature');
      await admin.must('POST /auth/key', admin.keyProof(PUBLIC_URL));

      const family = draftFamily(admin);
      admin.household = family.id;
      await admin.must('POST /households', family.upload());
      await admin.write(family.create());
      const receipt = { productId: 'premium_yearly', store: 'test', token: 'x' };
      expect((await admin.call('POST /subscription/verify', receipt)).reason).toBe('bad-receipt');

      // The proxy adds the last address. Whatever comes before it is the client's own word.
      const guess = async (forwarded) =>
        (await admin.call('POST /join', { code: '22222222' }, { headers: { 'x-forwarded-for': forwarded } })).reason;
      const reasons = await Promise.all(times(25, (index) => guess(`198.51.100.${index}, 203.0.113.1`)));
      expect(reasons.filter((reason) => reason === 'not-found')).toHaveLength(20);
      expect(await guess('203.0.113.2')).toBe('not-found');

      await server.stop();
      expect(server.log).toBe(`Listening on ${server.url}\nPhones reach it at ${PUBLIC_URL}\n`);
      await server.start();
      admin.server.url = server.url;
      expect(await guess('203.0.113.1')).toBe('rate-limited');

      expect((await admin.call('POST /auth/code', { email: 'unknown@example.org' })).reason).toBe('unavailable');
      await server.stop();
      expect(server.log).toContain('no such user');
      expect(server.log).not.toContain('unknown@');
    } finally {
      smtp.close();
    }
  }));

test('on SIGTERM a waiting pull and an upload under way are answered, and the process ends cleanly', () =>
  inLab(async (lab) => {
    const server = await lab.serve();
    const { admin, attach, create } = await createFamily(server);
    const item = create();
    const file = attach(item);
    const { seq } = await admin.write(item, file.write);

    const poll = admin.pull({ since: seq, wait: 25 });
    const slowly = async function* () {
      yield file.bytes.subarray(0, 50);
      await poll;
      yield file.bytes.subarray(50);
    };
    const upload = admin.call(`PUT ${file.path}`, file.bytes, { body: slowly(), duplex: 'half' });
    for (let turn = 0; turn < 1000 && !readdirSync(lab.path('data/blobs')).length; turn += 1) await admin.pull();

    expect(await Promise.all([server.stop(), poll, upload])).toMatchObject([0, { status: 200 }, { status: 200 }]);
  }));

test('after a sweep, no file of a running server holds a deleted account or its records', () =>
  inLab(async (lab) => {
    const family = await createFamily(await lab.serve());
    const { admin } = family;
    const item = family.create();
    const traces = () =>
      [admin.email, item.envelope.body].filter((trace) =>
        ['', '-wal'].some((ending) => readFileSync(lab.path(`data/server.sqlite${ending}`)).includes(trace)),
      );

    await admin.write(item);
    await admin.must('DELETE /account', { marker: family.marker(admin) });
    expect(traces()).toHaveLength(2);

    await withContext(readSettings({ DATA_DIR: lab.path('data') }), sweep);
    expect(traces()).toEqual([]);
  }));

test('the command says what is wrong, without quoting a password', () =>
  inLab(async (lab) => {
    const answers = await Promise.all([
      lab.command({ SMTP_URL: 'http://user:hunter2@host' }),
      lab.command({}, 'backup', 'copy'),
      lab.command({}, 'restore'),
      lab.command({ DATA_DIR: 'other', GOOGLE_KEY_FILE: 'absent.json', GOOGLE_PACKAGE_NAME: 'org.example' }),
    ]);

    expect(answers.map(({ code }) => code)).toEqual([1, 1, 1, 1]);
    expect(answers.map(({ stderr }) => stderr)).toEqual([
      'SMTP_URL must be an address such as smtps://user:password@mail.example.org.\n',
      expect.stringContaining('Set DATA_DIR'),
      expect.stringContaining('Usage:'),
      'GOOGLE_KEY_FILE does not name a usable file (ENOENT).\n',
    ]);
  }));
