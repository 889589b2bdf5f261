import { emptyLog, transact } from './database.js';
import { readValues, storeValues } from './sealed.js';

// Sealed values that never leave this device, such as drafts. A device with no identity has none.
const readLocal = (vault, name) =>
  vault.exclusive(async () => (vault.identity ? (await readValues(vault, 'lazy', [`local/${name}`]))[0] : undefined));

const writeLocal = (vault, name, value) =>
  vault.exclusive(async () => {
    if (!vault.identity) return;

    await transact(vault.ports.database, await storeValues(vault, 'lazy', [[`local/${name}`, value]]));
    if (value === undefined) await emptyLog(vault.ports.database);
  });

export { readLocal, writeLocal };
