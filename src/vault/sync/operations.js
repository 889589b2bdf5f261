import { LIMITS } from '../../../protocol/limits.js';
import { isAdmin, levelOf, newestKey } from '../../../protocol/roster.js';
import { mapInBatches } from '../async.js';
import { headOf, newId } from '../context.js';
import { sealCopy } from '../records/envelope.js';
import { withHistory } from '../records/history.js';
import { currentRow, rowIn, tombstone } from '../records/rows.js';

// Sending goes on behind whatever the user is doing, so it takes short turns. Each also costs one pass over the whole
// vault, so a very large vault takes longer turns instead of more.
const BATCH = { least: 80, turns: 64 };

const batchSize = ({ shown }) =>
  Math.min(Math.max(BATCH.least, Math.ceil(shown.size / BATCH.turns)), LIMITS.operations);

// A family's changed copies, and a "moved" row wherever one of them no longer is.
const rowsFor = (vault, copy) => {
  const held = vault.held.get(copy.id) ?? [];
  const unmarked = (copy.left ?? []).filter(
    (category) =>
      !rowIn(held, category) &&
      levelOf(headOf(vault), vault.identity.member, category) === 'edit' &&
      vault.meta.keys[newestKey(headOf(vault), category)],
  );
  const left = [...held.filter(({ state }) => state !== 'moved').map(({ category }) => category), ...unmarked];

  return [
    copy,
    ...left
      .filter((category) => category !== copy.category)
      .map((category) => tombstone({ ...copy, category }, 'moved')),
  ];
};

const sealWrite = async (vault, copy, writeId) => {
  const base = rowIn(vault.held.get(copy.id), copy.category);
  const version = Math.max(copy.version, (base?.version ?? 0) + 1);

  return { base: base?.writeId ?? null, ...(await sealCopy(vault, { ...copy, version, writeId })) };
};

const sizeOf = ({ writes }) => writes.reduce((size, { envelope }) => size + envelope.body.length, 0);

// Keeps a request to about one page; the first operation always goes.
const fitting = (operations) => {
  let size = 0;

  return operations.filter((operation, index) => (size += sizeOf(operation)) <= LIMITS.pullChars || index === 0);
};

// One operation for each family that has steps ready: all of them, merged. Call it inside `exclusive`.
const waitingOperations = async (vault) => {
  const folds = [];
  for (const [root, fold] of vault.folds) {
    if (fold.ready.length > 0 && vault.status.waits.get(root)?.fold !== fold) folds.push([root, fold]);
    if (folds.length === batchSize(vault)) break;
  }

  const copies = await withHistory(
    vault,
    folds.flatMap(([, { writes }]) => writes),
  );
  const whole = new Map(copies.map((copy) => [copy.id, copy]));

  return fitting(
    await mapInBatches(folds, async ([root, fold]) => {
      const writeId = newId(vault);
      const rows = fold.writes.flatMap(({ id }) => rowsFor(vault, whole.get(id)));

      return {
        exempt: fold.ready.some(({ exempt }) => exempt) || undefined,
        fold,
        root,
        writes: await mapInBatches(rows, (copy) => sealWrite(vault, copy, writeId)),
      };
    }),
  );
};

// Re-encrypts rows that are under an old key. They keep their version and write id, so no edit conflicts with this.
const rotationOperations = async (vault) => {
  const { identity, meta, status } = vault;
  const head = headOf(vault);
  if (!status.rotationDue) return [];

  const isOld = (row) =>
    !row.locked &&
    row.keyId !== newestKey(head, row.category) &&
    meta.keys[newestKey(head, row.category)] &&
    !status.stuck.has(row);
  const rows = isAdmin(head, identity.member) ? [...vault.held.values()].flat().filter(isOld) : [];
  Object.assign(status, { rotating: rows.length, rotationDue: rows.length > 0 });

  const batch = rows.slice(0, batchSize(vault));
  const copies = await withHistory(
    vault,
    batch.map((row) => (row === currentRow(vault.held.get(row.id)) ? row : { ...row, history: [] })),
  );

  return fitting(
    await mapInBatches(copies, async (copy) => ({
      exempt: true,
      row: rowIn(vault.held.get(copy.id), copy.category),
      writes: [{ base: copy.writeId, ...(await sealCopy(vault, copy)) }],
    })),
  );
};

export { rotationOperations, waitingOperations };
