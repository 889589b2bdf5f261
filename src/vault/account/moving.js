import { isAlone, markerOf } from './erasure.js';
import { gather, installation } from './install.js';
import { fetchHousehold } from './session.js';
import { headOf } from '../context.js';
import { publish } from '../state.js';
import { commit, commitMeta } from '../storage/commit.js';
import { request } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

// Takes up `found` in place of the present household, unless that has changed meanwhile.
const moveTo = async (vault, found, bring) => {
  const from = headOf(vault)?.household;
  const gathered = bring && (await gather(vault));

  await vault.exclusive(async () => {
    if (vault.identity?.member !== found.member || headOf(vault)?.household !== from) return;

    const former = from && isAlone(vault) && (gathered || !bring) && { household: from, marker: markerOf(vault) };
    await commit(vault, await installation(vault, { ...found, bring, former }));
  });
};

// Asks whether this account has been admitted, declined, or given a household by another of its devices.
const checkAccount = async (vault) => {
  const { epoch, identity, meta } = vault;
  const answer = await request(vault, 'GET', '/account');
  const present = meta.roster?.head.household;
  const isOther = Boolean(answer.household) && answer.household !== present;

  if (isOther && (meta.joining ? answer.household === meta.joining.household : !present)) {
    const found = await fetchHousehold(vault, meta.account, answer.household, identity.member);
    if (meta.joining && found.heads[0].hash !== meta.joining.genesis) throw new VaultError('bad-entry');
    if (vault.epoch === epoch) await moveTo(vault, found, meta.joining?.bring ?? true);
  } else if (meta.joining && !answer.joining && vault.meta.joining === meta.joining) {
    await commitMeta(vault, ({ joining }) => ({ joining: joining && { ...joining, status: 'declined' } }));
  }
  if (vault.epoch !== epoch) return;

  // The server could name a household that this member once left, so only the user may decide to follow it.
  vault.status.moved = isOther && Boolean(present) && !meta.sync.replace;
  publish(vault);
};

// Gives the names of the members of the household that the server says this account is in.
const findOtherHousehold = async (vault) => {
  const { identity, meta } = vault;
  const { household } = await request(vault, 'GET', '/account');
  if (!household || household === headOf(vault)?.household) throw new VaultError('not-found');

  vault.status.offered = await fetchHousehold(vault, meta.account, household, identity.member);

  return Object.values(vault.status.offered.heads.at(-1).members).map(({ name }) => name);
};

// Moves to exactly the household that `findOtherHousehold` showed.
const followAccount = async (vault, { bring }) => {
  if (!vault.status.offered) throw new VaultError('not-found');

  await moveTo(vault, vault.status.offered, bring);
};

export { checkAccount, findOtherHousehold, followAccount };
