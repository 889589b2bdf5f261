import { rotationOperations, waitingOperations } from './operations.js';
import { receive } from './receive.js';
import { reconcile } from './reconcile.js';
import { request, seenBy, settle, TIMEOUT_MS } from './request.js';
import { rowOf } from '../records/envelope.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// Refusals that mean "pull first".
const OUT_OF_DATE = new Set(['access', 'elsewhere', 'old-key', 'stale']);

const seqOf = (mark) => parseInt(mark, 10) || 0;

const acknowledged = ({ row, writes }, seq, now) =>
  writes.map(({ content, envelope }) => {
    const stored = { ...envelope, at: row ? row.receivedAt : now, seq };

    return { envelope: stored, row: rowOf(stored, content) };
  });

// Holds back the steps that a refusal is about. A full plan refuses new records, not edits beside them.
const refuse = (vault, { ready }, { reason, total }) => {
  const adding = ready.filter(({ exempt, kind, type }) => type === 'create' && !exempt && `${kind}s` === total);

  (adding.length > 0 ? adding : ready).forEach(({ key }) => vault.refusals.set(key, reason));
};

const storeResults = async (vault, operations, { mark, now, results }) => {
  const { sync } = vault.meta;
  const incoming = [];
  let refold = false;

  operations.forEach((operation, index) => {
    const { fold, root, row } = operation;
    const result = results[index];

    if (!result.reason) incoming.push(...acknowledged(operation, result.seq, now));
    else if (row) vault.status.stuck.add(row);
    else if (OUT_OF_DATE.has(result.reason)) vault.status.waits.set(root, { fold, result, until: seqOf(mark) });
    else {
      refuse(vault, fold, result);
      refold = true;
    }
  });

  vault.status.problem = null;
  const change = await receive(vault, incoming);
  // Until a pull says otherwise, the server lacks the file of an attachment that is new to it.
  const added = change.put.filter(({ row }) => row.blob && !vault.held.has(row.id)).map(({ row }) => row.id);
  const pushed = seqOf(mark) >= seqOf(sync.pushed) ? mark : sync.pushed;

  await commit(vault, {
    ...change,
    meta: { sync: { ...sync, missingBlobs: [...sync.missingBlobs, ...added], pushed } },
    refold,
  });
};

// A pull that has passed the refusal and changed nothing leaves it unexplained. The first time, the device compares
// every record afresh; after that the change is shown as refused. Call it inside `exclusive`.
const reviewWaits = async (vault) => {
  const { status } = vault;
  const passed = [...status.waits].filter(([, { until }]) => vault.meta.sync.cursor >= until);
  const unexplained = passed.filter(([root, { fold }]) => vault.folds.get(root) === fold).map(([, wait]) => wait);

  passed.forEach(([root]) => status.waits.delete(root));
  if (unexplained.length === 0) return;

  if (!status.healed && unexplained.some(({ result }) => result.reason === 'stale')) {
    status.healed = true;

    return reconcile(vault);
  }
  unexplained.forEach(({ fold, result }) => refuse(vault, fold, result));
  await commit(vault, { refold: true });
};

const nextOperations = async (vault) => {
  if (!vault.meta.roster || vault.status.fork) return [];

  if (!vault.meta.sync.behind) await reviewWaits(vault);
  if (vault.meta.sync.behind) return [];

  const operations = await waitingOperations(vault);

  return operations.length > 0 ? operations : rotationOperations(vault);
};

const send = async (vault, operations, seen, patience) => {
  const body = {
    operations: operations.map(({ exempt, writes }) => ({
      exempt,
      writes: writes.map(({ base, envelope }) => ({ base, envelope })),
    })),
    seen,
  };

  try {
    const answer = await request(vault, 'POST', '/sync', { body, timeout: TIMEOUT_MS * patience });
    if (answer.results?.length !== operations.length) throw new VaultError('offline');

    return answer;
  } catch (error) {
    // A proxy may allow less than the server does.
    const reason = error.status === 413 ? 'too-large' : error.reason;
    if (reason !== 'too-large' && reason !== 'invalid') throw error;

    // The server would not read the request. Alone, an operation takes the blame and stops holding up the others.
    if (operations.length === 1) return { mark: null, results: [{ reason }] };
    operations.length = Math.ceil(operations.length / 2);

    return send(vault, operations, seen, patience);
  }
};

// Sends one batch, and gives false if there was nothing to send. With sync off, the device stands in for the server.
const push = async (vault, { patience = 1 } = {}) => {
  const { epoch, operations, seen } = await vault.exclusive(async () => {
    const operations = await nextOperations(vault);
    if (operations.length > 0 && !vault.meta.sync.enabled) {
      await commit(vault, { put: operations.flatMap((operation) => acknowledged(operation, 0, undefined)) });
    }

    return { epoch: vault.meta.sync.enabled && vault.epoch, operations, seen: seenBy(vault.meta.sync) };
  });

  if (operations.length > 0 && epoch === vault.epoch) {
    const answer = await send(vault, operations, seen, patience);
    await settle(vault, epoch, () => storeResults(vault, operations, answer));
  }

  return operations.length > 0;
};

export { push };
