import { INVITE_ALPHABET } from '../../protocol/api.js';
import { DAY_MS, LIMITS } from '../../protocol/limits.js';
import { hashOf } from '../../protocol/roster.js';
import { sweep } from '../sweep.js';
import { onEachDatabase } from '../testing/databases.js';
import { createFamily, draftFamily } from '../testing/family.js';
import { createPerson, newId, times } from '../testing/people.js';

onEachDatabase((open) => {
  test('an invite lasts 72 hours, works once in any case, and buys only a place in the queue', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const [joiner, other] = await Promise.all(times(2, () => createPerson(server).signIn()));
    const [{ code, expiresAt }, unused] = [await admin.must('POST /invites'), await admin.must('POST /invites')];

    expect(code).toMatch(new RegExp(`^[${INVITE_ALPHABET}]{8}$`));
    expect(expiresAt).toBe(server.clock.now + LIMITS.inviteMs);
    expect((await joiner.call('POST /join', { code: '00000000' })).reason).toBe('not-found');

    server.clock.now = expiresAt - 1;
    const joining = { confirmed: false, genesis: family.entries[0], household: family.id };
    expect(await joiner.must('POST /join', { code: code.toLowerCase() })).toMatchObject({ household: null, joining });
    expect(await joiner.must('POST /join', { code })).toMatchObject({ joining });
    expect(await other.call('POST /join', { code })).toEqual({
      message: 'This code has expired',
      reason: 'expired',
      status: 410,
    });

    server.clock.now = expiresAt;
    await sweep(server.context);
    expect((await other.call('POST /join', { code: unused.code })).reason).toBe('expired');

    const proof = family.proofOf(joiner);
    expect((await joiner.call('POST /join/confirm', { proof: family.proofOf(other) })).reason).toBe('bad-signature');
    await joiner.must('POST /join/confirm', { proof });
    expect((await admin.pull()).pending).toBe(1);
    expect(await admin.must('GET /members')).toEqual({
      emails: { [admin.id]: admin.email },
      pending: [{ ...joiner.keys, email: joiner.email, id: joiner.id, name: joiner.name, proof }],
    });

    await family.commit(admin, `POST /members/${joiner.id}/approve`, family.adding(joiner, 'teen'));
    expect(await joiner.must('GET /account')).toMatchObject({ household: family.id, joining: null });
  });

  test('someone who was declined, or withdrew, cannot be approved', async () => {
    const family = await createFamily(await open());
    const { admin } = family;
    const joiner = await createPerson(admin.server).signIn();

    for (const end of [() => admin.must(`DELETE /members/${joiner.id}`), () => joiner.must('DELETE /join')]) {
      await family.ask(joiner);
      const { cursor } = await admin.pull();
      await end();

      expect(await admin.pull({ since: cursor })).toMatchObject({ cursor: cursor + 1, pending: 0 });
      expect((await joiner.must('GET /account')).joining).toBeNull();
      const approval = family.propose(admin, family.adding(joiner, 'adult'));
      expect((await admin.call(`POST /members/${joiner.id}/approve`, approval)).reason).toBe('not-found');
    }
  });

  test('Free has four seats, at the invite and at the approval, and a lapse locks nobody out', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const fifth = await family.ask(await createPerson(server).signIn());
    for (const role of ['adult', 'adult', 'teen']) await family.add(role);
    const refusal = { reason: 'limit', status: 403, total: 'members' };
    const route = `POST /members/${fifth.id}/approve`;

    expect(await admin.call('POST /invites')).toMatchObject(refusal);
    expect(await admin.call(route, family.propose(admin, family.adding(fifth, 'teen')))).toMatchObject(refusal);

    await server.grantPremium(family.id, server.clock.now + DAY_MS);
    await family.commit(admin, route, family.adding(fifth, 'teen'));
    server.clock.now += DAY_MS;
    await family.commit(admin, `PATCH /members/${fifth.id}`, (next) => (next.members[fifth.id].role = 'adult'));
    expect((await fifth.write(family.create())).seq).toBeGreaterThan(0);
  });

  test('of two entries on one head only one commits, and each must be the caller’s own', async () => {
    const family = await createFamily(await open());
    const admins = [family.admin, await family.add('admin')];
    const changes = admins.map((admin) => family.propose(admin, (next) => (next.teenEdit = true)));

    expect((await admins[0].call('PUT /role-access', changes[1])).reason).toBe('bad-entry');
    const answers = await Promise.all(admins.map((admin, index) => admin.call('PUT /role-access', changes[index])));
    expect(answers.map(({ reason }) => reason).sort()).toEqual(['stale', undefined]);
  });

  test('grants follow the head: none beyond access, none replaced, and the missing ones are listed', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin, closed } = family;
    const member = await family.add('adult');
    const asAdult = family.upload().grants;

    await family.commit(admin, `PATCH /members/${member.id}`, (next) => (next.members[member.id].role = 'teen'));
    const { grants } = await member.pull();
    await admin.must('POST /grants', { grants: [...asAdult, { ...grants[0], keyId: newId() }] });
    expect((await member.pull()).grants).toEqual(grants);
    expect(
      await server.db.selectFrom('grants').select('member').distinct().where('category', '=', closed).execute(),
    ).toEqual([{ member: admin.id }]);

    const [{ category, keyId }] = grants;
    await member.must('POST /grants/reject', { keyIds: [keyId] });
    const { cursor, missingGrants } = await member.pull();
    expect(missingGrants).toEqual([]);
    expect((await admin.pull()).missingGrants).toEqual([{ category, keyId, member: member.id }]);

    await admin.must('POST /grants', { grants: family.upload().grants });
    expect((await member.pull({ since: cursor })).grants).toMatchObject([{ category, keyId }]);
    expect((await admin.pull()).missingGrants).toEqual([]);
  });

  test('a removed member gets the chain up to their removal, and an old proof cannot pull them back', async () => {
    const server = await open();
    const [family, next] = [await createFamily(server), await createFamily(server)];
    const member = await family.add('adult');

    await family.commit(member, `PATCH /members/${member.id}`, family.removing(member));
    await family.commit(family.admin, 'POST /roster');
    expect((await member.must('GET /roster')).entries).toEqual(family.entries.slice(0, 3));
    expect((await member.must('GET /account')).household).toBeNull();

    await next.ask(member);
    await next.commit(next.admin, `POST /members/${member.id}/approve`, next.adding(member, 'adult'));
    await family.commit(family.admin, 'POST /roster', family.adding(member, 'adult'));
    expect((await member.must('GET /account')).household).toBe(next.id);
  });

  test('after a restore any member supplies the missing entries, and a diverging chain is a fork', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const teen = await family.add('teen');
    const backup = await server.snapshot();
    const branch = [...family.entries, family.propose(admin, (next) => (next.teenEdit = true)).entry];
    const late = await family.add('adult');

    await server.restore(backup);
    await Promise.all([teen, admin].map((person) => person.must('POST /households', family.upload())));
    await admin.must('POST /households', { entries: family.entries.slice(0, 1), grants: [] });
    expect(await admin.pull()).toMatchObject({
      entries: family.entries,
      head: hashOf(family.entries[2]),
      missingGrants: [],
    });
    expect((await admin.call('POST /households', { entries: branch, grants: [] })).reason).toBe('fork');
    expect((await (await late.signIn()).must('GET /account')).household).toBe(family.id);

    const forged = [...family.entries, { ...family.propose(admin).entry, signature: branch[2].signature }];
    expect((await admin.call('POST /households', { entries: forged, grants: [] })).reason).toBe('bad-entry');

    const fresh = draftFamily(admin);
    expect((await admin.call('POST /households', fresh.upload())).reason).toBe('other-household');
    await admin.must('POST /households', fresh.upload({ replace: true }));
    expect((await admin.must('GET /account')).household).toBe(fresh.id);
  });

  test('erasing leaves a signed marker until its member turns sync on again', async () => {
    const server = await open();
    const family = await createFamily(server);
    const { admin } = family;
    const marker = family.marker(admin);
    await admin.write(family.create());
    const { mark } = await admin.pull();

    expect((await admin.call('DELETE /household', { marker: { ...marker, at: 6 } })).reason).toBe('bad-signature');
    await admin.must('DELETE /household', { marker });
    expect(await admin.pull()).toMatchObject({ marker, reason: 'erased', status: 410 });
    expect(await admin.call('POST /households', family.upload())).toMatchObject({ marker, reason: 'erased' });
    const stranger = { ...(await createPerson(server).signIn()), household: family.id };
    expect((await stranger.pull()).reason).toBe('no-household');

    await admin.must('POST /households', family.upload({ revive: true }));
    expect((await admin.pull({ seen: mark })).reason).toBe('reset');
    expect(await admin.pull()).toMatchObject({ records: [], totals: { items: 0 } });
  });
});
