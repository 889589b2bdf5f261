import { admit, signIn } from '../src/vault/testing/index.js';

const MOST_PHONES = 6;
const LEVELS = ['none', 'view', 'edit'];
const ROLES = ['admin', 'adult', 'teen'];

const householdOf = ({ device }) => device.getState().household;

const asAdmin = (task) => async (world, phone) =>
  householdOf(phone)?.role === 'admin' ? task(world, phone.device, phone) : undefined;

// The founder stays an admin, so that someone can always end a fork.
const pickMember = ({ founder, random }, device) =>
  random.pick(
    device
      .getState()
      .household.members.filter(({ name }) => name !== founder.name)
      .sort((a, b) => a.name.localeCompare(b.name)),
  );

const changeAccess = asAdmin(async ({ random }, device) => {
  const { id, kind } = random.pick(device.getState().household.categories);
  const [role, level] = [random.pick(ROLES.slice(1)), random.pick(LEVELS)];
  await device.setAccess({ access: { [id]: { [role]: level } }, teenEdit: random.chance(70) });

  return `${kind} ${role} ${level}`;
});

const changeRole = asAdmin(async (world, device) => {
  const [member, role] = [pickMember(world, device), world.random.pick(ROLES)];

  return member && ((await device.setRole(member.id, role)) ?? `${member.name} ${role}`);
});

const FAMILY_ACTIONS = {
  join: [
    1,
    asAdmin(async (world, device) => {
      if (world.phones.length === MOST_PHONES) return undefined;

      const phone = await world.addPerson();
      await admit(device, phone.device, world.random.pick(ROLES));

      return phone.name;
    }),
  ],
  'remove member': [
    1,
    asAdmin(async (world, device) => {
      const member = pickMember(world, device);

      return member && ((await device.removeMember(member.id)) ?? member.name);
    }),
  ],
  'change role': [2, changeRole],
  'change access': [3, changeAccess],
  'two admins at once': [
    2,
    async (world) => {
      const admins = world.phones.filter((phone) => householdOf(phone)?.role === 'admin');
      const [first, second] = [admins[0], admins.at(-1)];
      if (first === second) return undefined;

      await world.together([changeAccess(world, first), world.random.pick([changeAccess, changeRole])(world, second)]);

      return `${first.name} and ${second.name}`;
    },
  ],
  'add category': [1, asAdmin(async (world, device) => (await device.addCategory('Cabin')) && '')],
  'replace identity': [
    1,
    asAdmin(async (world, device, { person }) => (person.founder ? undefined : (await device.replaceIdentity()) ?? '')),
  ],
};

// What the app asks of its user when sync needs attention.
const attend = async ({ device, person }) => {
  const { account, household, sync } = device.getState();

  if (!account.signedIn) await signIn(device, person.email);
  else if (sync.problem === 'fork' && household.role === 'admin') await device.endFork();
  else return undefined;

  return sync.problem ?? 'signed-out';
};

export { attend, FAMILY_ACTIONS };
