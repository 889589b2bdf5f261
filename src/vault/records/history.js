import { openContent } from './envelope.js';
import { currentRow } from './rows.js';
import { LIMITS } from '../../../protocol/limits.js';
import { mapInBatches } from '../async.js';
import { select } from '../storage/database.js';

// The stored envelopes of held rows, in the same order.
const readEnvelopes = async (vault, rows) => {
  const stored = await select(vault.ports.database, 'envelopes', 'id', [...new Set(rows.map(({ id }) => id))]);
  const byKey = new Map(stored.map(({ category, envelope, id }) => [id + category, envelope]));

  return rows.map(({ category, id }) => JSON.parse(byKey.get(id + category)));
};

// Gives each copy its whole history: what waiting edits added (`newer`), then its own or else the held row's.
// Call it inside `exclusive`.
const withHistory = async (vault, copies) => {
  const rows = copies
    .filter(({ history }) => !history)
    .map(({ id }) => currentRow(vault.held.get(id)))
    .filter((row) => row?.hasHistory);
  const contents = await mapInBatches(await readEnvelopes(vault, rows), (envelope) => openContent(vault, envelope));
  const stored = new Map(rows.map(({ id }, index) => [id, contents[index].history]));

  return copies.map(({ newer = [], unsent, ...copy }) => ({
    ...copy,
    history: [...newer, ...(copy.history ?? stored.get(copy.id) ?? [])].slice(0, LIMITS.history),
  }));
};

const historyOf = (vault, id) =>
  vault.exclusive(async () =>
    vault.shown.get(id) ? (await withHistory(vault, [vault.shown.get(id)]))[0].history : [],
  );

export { historyOf, readEnvelopes, withHistory };
