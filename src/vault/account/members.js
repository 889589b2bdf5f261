import { isAlone } from './erasure.js';
import { proveSuccessor } from './session.js';
import { sendEverything, startSync } from './syncSwitch.js';
import { isAdmin, memberIdOf } from '../../../protocol/roster.js';
import { STATEMENT } from '../../../protocol/signing.js';
import { headOf } from '../context.js';
import { randomIdentity, signAs } from '../identity/identity.js';
import { nominate } from '../identity/succeed.js';
import { memberEntry } from '../roster/buildEntry.js';
import { changeRoster } from '../roster/changeRoster.js';
import { commit } from '../storage/commit.js';
import { request } from '../sync/request.js';
import { syncText } from '../sync/rounds.js';
import { VaultError } from '../VaultError.js';

const connect = async (vault) => {
  await startSync(vault);
  if (vault.meta.sync.behind) await syncText(vault);
};

// A restored backup has sync off, and a change made only here would take nothing away from anyone.
const connectIfShared = (vault) => headOf(vault) && !vault.meta.sync.enabled && !isAlone(vault) && connect(vault);

const asAdmin = async (vault, call, change) => {
  await connectIfShared(vault);
  await changeRoster(vault, call, (draft) => {
    if (!isAdmin(draft, vault.identity.member)) throw new VaultError('access');
    change(draft);
  });
};

// A second try after a lost reply finds the change already made.
const unless = (isDone) => (error) => isDone() ? undefined : Promise.reject(error);

const memberOf = (draft, id) => {
  if (!draft.members[id]) throw new VaultError('not-found');

  return draft.members[id];
};

// Inviting turns sync on.
const invite = async (vault) => {
  await connect(vault);

  return request(vault, 'POST', '/invites');
};

// The keys that the words were made from are remembered, so that `approve` admits exactly those.
const listMembers = async (vault) => {
  const { comparisonWords } = await import('../identity/phrase.js');
  const { emails, pending } = await request(vault, 'GET', '/members');
  const shown = vault.status.candidates;

  return {
    emails,
    pending: pending
      .filter(({ id, signKey }) => id === memberIdOf(signKey))
      .map((person) => {
        const { email, id, name, proof } = person;
        shown.set(id, { ...(shown.get(id) ?? person), proof });

        return {
          confirmed: Boolean(proof),
          email,
          id,
          name,
          words: comparisonWords(headOf(vault).genesis, shown.get(id)),
        };
      }),
  };
};

const approve = async (vault, id, role = 'adult') => {
  const person = vault.status.candidates.get(id);
  if (!person?.proof) throw new VaultError('not-found');

  await asAdmin(
    vault,
    ['POST', `/members/${id}/approve`],
    (draft) => (draft.members[id] ??= memberEntry(person, role)),
  ).catch(unless(() => headOf(vault)?.members[id]));
};

const decline = (vault, id) => request(vault, 'DELETE', `/members/${id}`);

// Before a member gives up access. A file that will not go stays on the device, as "Not synced".
const sendFirst = async (vault) => {
  await connectIfShared(vault);
  await sendEverything(vault).catch(() => syncText(vault));
};

const setRole = async (vault, id, role) => {
  if (id === vault.identity.member) await sendFirst(vault);
  await asAdmin(vault, ['PATCH', `/members/${id}`], (draft) => (memberOf(draft, id).role = role));
};

const removeMember = (vault, id) =>
  asAdmin(vault, ['PATCH', `/members/${id}`], (draft) => memberOf(draft, id) && delete draft.members[id]).catch(
    unless(() => vault.meta.roster?.names[id] && !headOf(vault).members[id]),
  );

const setAccess = (vault, { access = {}, teenEdit }) =>
  asAdmin(vault, ['PUT', '/role-access'], (draft) => {
    draft.teenEdit = teenEdit ?? draft.teenEdit;

    for (const [id, levels] of Object.entries(access)) {
      if (!draft.categories[id]) throw new VaultError('not-found');
      Object.assign(draft.categories[id].access, levels);
    }
  });

const leave = async (vault) => {
  const { member } = vault.identity;

  await sendFirst(vault);
  // The open poll can hear of it first, and dropping the household cuts off this request's own answer.
  await changeRoster(vault, ['PATCH', `/members/${member}`], (draft) => delete draft.members[member]).catch((error) =>
    vault.exclusive(() => unless(() => !headOf(vault))(error)),
  );
};

// The old identity admits the new one and removes itself. The new one then rotates every key.
const replaceIdentity = async (vault) => {
  const { identity, meta } = vault;
  if (!isAdmin(headOf(vault), identity.member)) throw new VaultError('access');

  // An earlier try may have reached the server, and then only its identity will do.
  await syncText(vault);
  if (vault.identity !== identity) return;

  const successor = vault.successor ?? randomIdentity(vault.ports);
  const { name } = meta.account;
  const { session } = await proveSuccessor(vault, successor, name);
  await vault.exclusive(async () => {
    await nominate(vault, successor);
    await commit(vault, { meta: { account: { ...vault.meta.account, successorToken: session.token } } });
  });

  const proof = signAs(successor, STATEMENT.join(headOf(vault).genesis, successor));
  await asAdmin(vault, ['POST', '/roster'], (draft) => {
    delete draft.members[identity.member];
    draft.members[successor.member] = memberEntry({ ...successor, name, proof }, 'admin');
  });
};

export { approve, decline, invite, leave, listMembers, removeMember, replaceIdentity, setAccess, setRole };
