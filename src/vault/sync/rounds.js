import { createPages } from './pages.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { attempt } from './recover.js';
import { upkeep } from './upkeep.js';
import { publish } from '../state.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// More rounds than this without getting anywhere means that the server keeps contradicting itself.
const ROUNDS = 12;

const isConnected = ({ meta, opened }) => Boolean(opened && meta.roster && meta.sync.enabled && meta.account.token);

const maySend = (vault) =>
  Boolean(vault.opened && vault.meta.roster) && (!vault.meta.sync.enabled || isConnected(vault));

const stalled = (vault) => {
  vault.status.problem = 'unavailable';
  publish(vault);

  return new VaultError('unavailable');
};

// Pulls until the device is up to date. A change that interrupted the last pull is stored before the next one starts.
const pullAll = async (vault, options) => {
  const pages = createPages(vault, options);

  for (let idle = 0; await vault.exclusive(() => isConnected(vault)); ) {
    const { cursor } = vault.meta.sync;
    if (await attempt(vault, () => pull(vault, pages))) return;

    idle = vault.meta.sync.cursor > cursor ? 0 : idle + 1;
    if (idle === ROUNDS) throw stalled(vault);
  }
};

// Sends whatever is ready, and gives true if there was anything.
const sendAll = (vault, options) =>
  vault.sending(async () => {
    let sent = false;

    for (let repairs = 0; maySend(vault); sent = true) {
      const outcome = await attempt(vault, async () => (await upkeep(vault)) || push(vault, options));
      if (outcome === false) break;
      if (outcome === undefined && (repairs += 1) === ROUNDS) throw stalled(vault);
    }
    publish(vault);

    return sent;
  });

// One whole exchange of text with the server, in which earlier refusals are judged afresh.
const syncText = async (vault) => {
  if (vault.meta.sync.enabled && !isConnected(vault)) throw new VaultError('signed-out');

  await vault.exclusive(() => {
    if (vault.refusals.size === 0) return undefined;
    vault.refusals.clear();

    return commit(vault, { refold: true });
  });

  for (let round = 0; round < ROUNDS; round += 1) {
    await pullAll(vault);
    if (!(await sendAll(vault)) && !vault.meta.sync.behind) return;
  }
};

export { isConnected, maySend, pullAll, sendAll, syncText };
