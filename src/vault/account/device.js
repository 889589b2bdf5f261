import { emptyData, emptyStatus, interrupt, newId } from '../context.js';
import { readWrappedKey, unwrapKey, wrapKey } from '../identity/deviceKey.js';
import { readIdentity, writeIdentity } from '../identity/identity.js';
import { promote } from '../identity/succeed.js';
import { publish } from '../state.js';
import { clear, migrate, TABLES, transact } from '../storage/database.js';
import { load } from '../storage/load.js';
import { storeValues } from '../storage/sealed.js';
import { unlockRows } from '../sync/pull.js';
import { VaultError } from '../VaultError.js';

const SLOTS = ['identity', 'successor'];

// Loads the device's data if it is wrapped for this identity.
const loadAs = async (vault, identity, wrapped) => {
  const keyBytes = identity && (await unwrapKey(vault.ports, identity, wrapped));
  if (keyBytes) await load(vault, identity, keyBytes);

  return Boolean(keyBytes);
};

// Data without its key is left exactly as it is, and waits for the phrase.
const open = (vault) =>
  vault.exclusive(async () => {
    if (vault.opened) return;

    const { ports } = vault;
    await migrate(ports.database);
    const [wrapped, names, identity, successor] = await Promise.all([
      readWrappedKey(ports),
      ports.files.list(),
      ...SLOTS.map((slot) => readIdentity(ports, slot)),
    ]);
    vault.files = new Set(names);

    if (!wrapped) vault.leftover = identity;
    else if (await loadAs(vault, identity, wrapped)) vault.successor = successor;
    else if (await loadAs(vault, successor, wrapped)) await promote(ports, successor);
    else vault.locked = true;

    if (vault.status.anyLocked) await unlockRows(vault);
    vault.opened = true;
    publish(vault);
  });

// Gives an empty device its identity. Call it inside `exclusive`.
const initialise = async (vault, identity, account) => {
  const { ports } = vault;
  if (await readWrappedKey(ports)) throw new VaultError('invalid');

  const keyBytes = ports.cipher.randomBytes(32);
  const sealing = { deviceKey: await ports.cipher.importKey(keyBytes), ports };
  const meta = { account, device: vault.deviceId ?? newId(vault) };

  await writeIdentity(ports, 'identity', identity);
  await transact(ports.database, [
    ['INSERT INTO device_key (one, sealed) VALUES (1, ?)', [await wrapKey(ports, identity, keyBytes)]],
    ...(await storeValues(sealing, 'meta', Object.entries(meta))),
  ]);
  // Emptied again after a failure, the device is ready for another try.
  await load(vault, identity, keyBytes).catch(async (error) => {
    await transact(ports.database, TABLES.map(clear));
    throw error;
  });
  Object.assign(vault, { deviceId: undefined, leftover: undefined });
};

// Data goes before keys: keys without data are harmless, and data without keys would ask for the phrase.
const wipe = (vault) =>
  vault.exclusive(async () => {
    const { ports } = vault;

    interrupt(vault);
    await transact(ports.database, TABLES.map(clear));
    Object.assign(vault, emptyData(), { files: new Set(), locked: false, signIn: undefined, status: emptyStatus() });

    try {
      for (const slot of SLOTS) await ports.keystore.remove(slot);
      for (const name of await ports.files.list()) await ports.files.remove(name);
      await ports.database.exec('VACUUM');
    } finally {
      publish(vault);
    }
  });

export { initialise, loadAs, open, wipe };
