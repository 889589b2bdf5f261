import { createFamily } from './family.js';
import { createPerson, newId } from './people.js';

// One of every kind of caller around one household, and for each endpoint a request that is right in itself.
const createScene = async (server) => {
  const family = await createFamily(server);
  const { admin } = family;
  const inFamily = (person) => Object.assign(person, { household: family.id });

  const removed = await family.add('adult');
  await family.commit(admin, `PATCH /members/${removed.id}`, family.removing(removed));
  const [adult, teen] = [await family.add('adult'), await family.add('teen')];
  const pending = await family.ask(await createPerson(server).signIn());
  const others = await createFamily(server);
  await others.add('adult');
  const { code } = await others.admin.must('POST /invites');

  // The admin's own mailbox, in the hands of someone who lacks the key.
  const unproved = inFamily({ ...createPerson(server), email: admin.email });
  await unproved.verifyEmail();

  const item = family.create({ category: family.closed });
  const file = family.attach(item);
  await admin.write(item, file.write);
  await admin.must(`PUT ${file.path}`, file.bytes);

  const people = {
    admin,
    adult,
    teen,
    pending,
    removed,
    stranger: inFamily(others.admin),
    unproved,
    nobody: inFamily(createPerson(server)),
  };
  const allowTeens = (next) => (next.teenEdit = true);

  const requests = {
    'POST /auth/code': ({ email }) => ({ body: { email } }),
    'POST /auth/verify': ({ email }) => ({ body: { code: '123456', email } }),
    'POST /auth/key': (person) => ({ body: person.keyProof() }),
    'DELETE /account': (person) => ({
      body: { entry: (person === people.stranger ? others : family).propose(person, family.removing(person)).entry },
    }),
    'DELETE /devices/:id': () => ({ id: admin.device.id }),
    'POST /households': () => ({ body: family.upload() }),
    'DELETE /household': (person) => ({ body: { marker: family.marker(person) } }),
    'POST /roster': (person) => ({ body: family.propose(person, allowTeens) }),
    'POST /members/:id/approve': (person) => ({
      body: family.propose(person, family.adding(pending, 'adult')),
      id: pending.id,
    }),
    'PATCH /members/:id': (person) => {
      const target = person === teen ? adult : teen;

      return { body: family.propose(person, family.removing(target)), id: target.id };
    },
    'PUT /role-access': (person) => ({ body: family.propose(person, allowTeens) }),
    'DELETE /members/:id': () => ({ id: pending.id }),
    'POST /join': () => ({ body: { code } }),
    'POST /join/confirm': (person) => ({ body: { proof: family.proofOf(person) } }),
    'POST /grants': () => ({ body: { grants: family.upload().grants } }),
    'POST /grants/reject': () => ({ body: { keyIds: [newId()] } }),
    'POST /subscription/verify': () => ({ body: { productId: 'premium_monthly', store: 'test', token: 'any' } }),
    'GET /sync': () => ({ query: '?since=0' }),
    'POST /sync': () => {
      const parent = family.create();

      return { body: { operations: [{ writes: [parent, family.attach(parent).write] }] } };
    },
    'PUT /attachments/:id': () => ({ body: file.bytes }),
  };

  const requestFor = (route, person) => {
    const { body, id = file.write.envelope.id, query = '' } = requests[route]?.(person) ?? {};

    return [route.replace(':id', id) + query, body];
  };

  return { family, people, requestFor };
};

export { createScene };
