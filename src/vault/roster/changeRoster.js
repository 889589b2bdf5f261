import { adopt } from './adopt.js';
import { alignRoster } from './align.js';
import { buildEntry } from './buildEntry.js';
import { headOf } from '../context.js';
import { commitMeta } from '../storage/commit.js';
import { request } from '../sync/request.js';
import { VaultError } from '../VaultError.js';

const ATTEMPTS = 5;

// New keys are stored before the entry is sent, so that a lost reply cannot leave the roster with a key nobody holds.
const keepKeys = (vault, keys) => commitMeta(vault, (meta) => ({ keys: { ...meta.keys, ...keys } }));

// Makes a change to the roster, built again on the new head whenever someone else got there first.
const changeRoster = async (vault, [method, path], change) => {
  for (let attempt = 1; ; attempt += 1) {
    const before = headOf(vault);
    if (!before) throw new VaultError('no-household');
    if (vault.status.fork) throw new VaultError('fork');

    const { entry, grants, head, keys } = await buildEntry(vault, before, change);
    try {
      if (vault.meta.sync.enabled) {
        await keepKeys(vault, keys);
        await request(vault, method, path, { body: { entry, grants: grants() } });
      }

      const adopted = await vault.exclusive(async () => {
        if (headOf(vault)?.hash !== before.hash) return false;
        await adopt(vault, [entry], [head], keys);

        return true;
      });
      if (adopted || vault.meta.sync.enabled) return;
    } catch (error) {
      if (!['no-household', 'removed', 'stale'].includes(error.reason) || attempt === ATTEMPTS) throw error;
      await alignRoster(vault);
    }
  }
};

export { changeRoster, keepKeys };
