import nacl from 'tweetnacl';

import { memberOf, startServer, titlesOf } from './support.js';
import { fromBase64, toBase64 } from '../../../protocol/bytes.js';
import { hashOf, storedHead } from '../../../protocol/roster.js';
import { STATEMENT, verify } from '../../../protocol/signing.js';
import { randomIdentity, signAs } from '../identity/identity.js';
import {
  addDevice,
  addItem,
  addMember,
  categoryId,
  createAdmin,
  createDevice,
  createPerson,
  editItem,
  nodePorts,
  signIn,
  syncAll,
} from '../testing/index.js';

const intruder = randomIdentity(nodePorts());

// Passes the device's calls to the real server, lets `lie` rewrite each answer to `path`, and records what is sent.
const lying = (device, path, lie) => {
  const sent = [];

  device.intercept = async (url, options, send) => {
    if (typeof options.body === 'string') sent.push({ body: JSON.parse(options.body), url });
    const response = await send(url, options);
    const liar = Object.entries(typeof path === 'string' ? { [path]: lie } : path).find(([part]) => url.includes(part));
    if (!liar || !response.ok) return response;

    const answer = await response.json();

    return new Response(JSON.stringify(liar[1](answer) ?? answer), { headers: { 'x-household-api': '1' } });
  };

  return sent;
};

const grantees = (sent) => sent.flatMap(({ body }) => body.grants ?? []).map(({ member }) => member);

const setUp = async () => {
  const server = await startServer();
  const admin = await createAdmin(server);
  const id = await addItem(admin, 'Valve');
  const adult = await addMember(admin, 'adult');
  await syncAll(admin, adult);

  return { admin, adult, id, server };
};

const envelopeOf = async (device, id) => (await device.exportCopy()).envelopes.find((envelope) => envelope.id === id);

// Makes the next pull deliver these envelopes as the newest rows.
const deliver = async (device, envelopes) => {
  const waiting = [...envelopes];
  lying(device, '/sync?', (page) => void page.records.push(...waiting.splice(0).map((row) => ({ ...row, seq: 1e6 }))));
  await device.syncNow();
};

describe('against a server that lies', () => {
  test("swapping a joiner's key changes the words, and admits nobody", async () => {
    const { admin, server } = await setUp();
    const joiner = await createPerson(server, { name: 'Joiner' });
    await joiner.join((await admin.invite()).code);
    await joiner.confirmJoin();

    const sent = lying(
      admin,
      '/members',
      ({ pending }) => void pending?.forEach((person) => (person.boxKey = intruder.boxKey)),
    );
    const [pending] = (await admin.listMembers()).pending;

    expect(pending.words.joiner).not.toEqual((await joiner.joinWords()).joiner);
    await expect(admin.approve(pending.id)).rejects.toMatchObject({ reason: 'bad-entry' });
    expect(grantees(sent)).toEqual([]);
  });

  test.each([
    ['by the intruder', () => intruder.member],
    ["in the admin's name", memberOf],
  ])('an entry that adds a member, signed %s, is refused and no key leaves', async (_, signer) => {
    const { admin } = await setUp();
    const { entries } = await admin.exportCopy();
    const { genesis, hash, ...head } = storedHead(entries);
    const { boxKey, member, signKey } = intruder;
    const proof = signAs(intruder, STATEMENT.join(genesis, intruder));
    const members = { ...head.members, [member]: { boxKey, name: 'Mole', proof, role: 'admin', signKey } };
    const body = JSON.stringify({ ...head, by: signer(admin), index: head.index + 1, members, prev: hash });
    const forged = { body, signature: signAs(intruder, STATEMENT.entry(body)) };

    const sent = lying(admin, {
      '/roster': () => ({ entries: [...entries, forged] }),
      '/sync?': (page) => ({ ...page, entries: [forged], head: hashOf(forged) }),
    });

    await expect(admin.syncNow()).rejects.toMatchObject({ reason: 'bad-entry' });
    expect(admin.getState().household.members).toHaveLength(2);
    expect([grantees(sent), titlesOf(admin)]).toEqual([[], ['Valve']]);
  });

  test('asking for grants gets none for a stranger or for a closed category', async () => {
    const { admin } = await setUp();
    const teen = await addMember(admin, 'teen');
    const category = categoryId(admin, 'mortgage');
    const [keyId] = storedHead((await admin.exportCopy()).entries).categories[category].keys;
    const missingGrants = [
      { category, keyId, member: intruder.member },
      { category, keyId, member: memberOf(teen) },
      { category: categoryId(admin), keyId, member: memberOf(teen) },
    ];

    const sent = lying(admin, '/sync?', (page) => ({ ...page, missingGrants }));
    await admin.syncNow();

    expect(grantees(sent)).toEqual([]);
  });

  test('a forged grant is not used, and an admin supplies the true one', async () => {
    const { admin, adult, server } = await setUp();
    const device = await createDevice(server);
    const { boxKey } = storedHead((await adult.exportCopy()).entries).members[memberOf(adult)];
    const nonce = new Uint8Array(24);
    const box = nacl.box(new Uint8Array(32), nonce, fromBase64(boxKey), fromBase64(intruder.boxSecret));
    const forged = { from: intruder.boxKey, sealed: toBase64(Uint8Array.of(...nonce, ...box)) };

    const sent = lying(device, '/sync?', ({ grants }) => void grants.forEach((grant) => Object.assign(grant, forged)));
    await signIn(device, 'adult@example.com');
    await device.enterPhrase((await adult.getPhrase()).join(' '));
    await device.syncNow();
    await addItem(device, 'Secret');
    await device.syncNow();
    expect(titlesOf(device)).toEqual(['(locked)', 'Secret']);
    expect(sent.filter(({ body }) => body.operations)).toEqual([]);

    device.intercept = undefined;
    await syncAll(admin, device);
    expect(titlesOf(admin)).toEqual(['Secret', 'Valve']);
    expect(titlesOf(device)).toEqual(['Secret', 'Valve']);
  });

  test('a roster entry passed off as a token is not signed as an entry', async () => {
    const { admin } = await setUp();
    const { entries } = await admin.exportCopy();
    const body = JSON.stringify({ ...JSON.parse(entries.at(-1).body), index: entries.length });

    const sent = lying(admin, '/auth/verify', (answer) => ({ ...answer, token: body }));
    await signIn(admin, 'parent@example.com').catch(() => {});

    const { origin, signature, signKey } = sent.find(({ url }) => url.endsWith('/auth/key')).body;
    expect(verify(signKey, STATEMENT.session(body, origin), signature)).toBe(true);
    expect(verify(signKey, STATEMENT.entry(body), signature)).toBe(false);
  });

  test.each([
    ['moves a record', (device) => ({ category: categoryId(device, 'services') })],
    ['trashes a record', () => ({ state: 'trashed' })],
    ['purges a record', () => ({ state: 'purged' })],
    ['marks a record as moved', () => ({ state: 'moved' })],
    ['corrupts a record', () => ({ body: toBase64(new Uint8Array(300)) })],
  ])('when it %s, the readable copy stays', async (_, change) => {
    const { adult, id } = await setUp();

    await deliver(adult, [{ ...(await envelopeOf(adult, id)), ...change(adult) }]);
    await adult.restart();

    expect(titlesOf(adult)).toEqual(['Valve']);
    expect(adult.getRecord(id).category).toBe(categoryId(adult));
  });

  test('a replayed older record does not replace the newer, and later edits still sync', async () => {
    const { admin, adult, id } = await setUp();
    const older = await envelopeOf(adult, id);
    await editItem(admin, id, { title: 'Newer' });
    await syncAll(admin, adult);

    await deliver(adult, [older]);
    expect(titlesOf(adult)).toEqual(['Newer']);

    await editItem(adult, id, { title: 'Newest' });
    await syncAll(adult, admin);
    expect(titlesOf(admin)).toEqual(['Newest']);
  });

  test('a replayed older roster does not bring a removed member back', async () => {
    const { admin, adult } = await setUp();
    const { entries } = await admin.exportCopy();
    await admin.removeMember(memberOf(adult));
    await admin.syncNow();

    const sent = lying(admin, {
      '/roster': () => ({ entries }),
      '/sync?': (page) => ({ ...page, head: hashOf(entries.at(-1)) }),
    });
    await expect(admin.syncNow()).rejects.toMatchObject({ reason: 'unavailable' });

    expect(admin.getState().household.members).toHaveLength(1);
    expect(grantees(sent)).not.toContain(memberOf(adult));
    expect(titlesOf(admin)).toEqual(['Valve']);
  });

  test.each([
    ['removed', 409],
    ['erased', 410],
    ['no-household', 404],
  ])('saying "%s" without a signature drops nothing', async (reason, status) => {
    const { admin, adult } = await setUp();
    const marker = {
      at: 1,
      by: memberOf(admin),
      signature: signAs(intruder, STATEMENT.erase(admin.getState().household.id, 1)),
    };

    adult.intercept = async () =>
      new Response(JSON.stringify({ marker, reason }), { headers: { 'x-household-api': '1' }, status });
    await expect(adult.syncNow()).rejects.toMatchObject({ reason });

    expect(adult.getState()).toMatchObject({ stage: 'ready', sync: { enabled: true } });
    expect(titlesOf(adult)).toEqual(['Valve']);
  });

  test('a recovered device refuses a household that it never signed for', async () => {
    const { admin, server } = await setUp();
    const { entries } = await (await createAdmin(server, { name: 'Other' })).exportCopy();
    const device = await createDevice(server);

    lying(device, '/roster', () => ({ entries }));
    await signIn(device, 'parent@example.com');

    await expect(device.enterPhrase((await admin.getPhrase()).join(' '))).rejects.toMatchObject({
      reason: 'bad-entry',
    });
    expect(device.getState().stage).toBe('new');
    expect(titlesOf(await addDevice(admin))).toEqual(['Valve']);
  });
});
