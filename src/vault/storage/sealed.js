import { remove, select, upsert } from './database.js';
import { toBytes, toText } from '../../../protocol/bytes.js';
import { mapInBatches } from '../async.js';

// JSON values sealed with the device key, each bound to its table and name.
const associated = (table, name) => toBytes(`household/v1/${table}/${name}`);

const openText = async ({ deviceKey, ports }, table, { name, sealed }) =>
  toText(await ports.cipher.open(deviceKey, sealed, associated(table, name)));

const openAscii = ({ deviceKey, ports }, table, { name, sealed }) =>
  ports.cipher.openAscii(deviceKey, sealed, associated(table, name));

const sealText = ({ deviceKey, ports }, table, name, text) =>
  ports.cipher.seal(deviceKey, toBytes(text), associated(table, name));

const openRows = (vault, table, rows) =>
  mapInBatches(rows, async (row) => [row.name, JSON.parse(await openText(vault, table, row))]);

const readAll = async (vault, table) =>
  openRows(vault, table, await vault.ports.database.all(`SELECT name, sealed FROM ${table} ORDER BY rowid`, []));

const readValues = async (vault, table, names) => {
  const found = new Map(await openRows(vault, table, await select(vault.ports.database, table, 'name', names)));

  return names.map((name) => found.get(name));
};

// Statements that store [name, value] pairs, in order. An undefined value removes its name.
const storeValues = async (vault, table, pairs) => {
  const gone = pairs.filter(([, value]) => value === undefined).map(([name]) => name);
  const rows = await mapInBatches(
    pairs.filter(([, value]) => value !== undefined),
    async ([name, value]) => [name, await sealText(vault, table, name, JSON.stringify(value))],
  );

  return [...remove(table, 'name', gone), ...upsert(table, ['name', 'sealed'], rows)];
};

export { openAscii, readAll, readValues, sealText, storeValues };
