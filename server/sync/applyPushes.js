import { isReencryption, judge } from './judge.js';
import { loadSummaries, saveRows } from './rows.js';
import { RowSet } from './RowSet.js';
import { REFUSALS } from '../../protocol/api.js';
import { planAt, PLANS } from '../../protocol/limits.js';
import { freeBlobs } from '../blobs/litter.js';

const unique = (values) => [...new Set(values)].filter(Boolean);

// The written ids, their parents, and the children of whatever stops being live.
const loadTouched = async (db, household, rows) => {
  const ids = unique(rows.flatMap(({ id, parent }) => [id, parent]));
  const leaving = unique(rows.map(({ id, parent, state }) => !parent && state !== 'live' && id));

  return new RowSet([
    ...(await loadSummaries(db, household, 'id', ids)),
    ...(await loadSummaries(db, household, 'parent', leaving)),
  ]);
};

// Judges the pushes in the order in which they came, stores what they change, and sets each one's `results`.
const applyPushes = async ({ now, settings }, change, pushes) => {
  const { db, head, household, nextSeq } = change;
  const rows = pushes.flatMap(({ operations }) => operations.flatMap(({ writes }) => writes.map(({ row }) => row)));
  const before = await loadTouched(db, household.id, rows);
  const at = now();
  const plan = PLANS[planAt(household.premiumUntil, at)];
  const written = new Map();
  let dropsBlob = false;

  const applyOperation = (operation, member) => {
    const { attachments, bytes, items } = household;
    const { changes, reason, total, totals } = judge(operation, {
      before,
      head,
      member,
      plan,
      storageBytes: settings.storageBytes,
      totals: { attachments, bytes, items },
    });
    if (reason) return { reason, status: REFUSALS[reason], total };

    for (const write of changes) {
      const { row } = write;

      row.at = isReencryption(write) ? write.old.at : at;
      row.seq = nextSeq();
      before.put(row);
      written.set(row.id + row.category, row);
      dropsBlob ||= Boolean(write.old?.blobHash) && write.old.blobHash !== row.blobHash;
    }
    Object.assign(household, totals);

    return { seq: Math.max(...operation.writes.map(({ row }) => before.get(row.id, row.category).seq)) };
  };

  for (const push of pushes) push.results = push.operations.map((operation) => applyOperation(operation, push.member));
  await saveRows(db, [...written.values()]);
  if (dropsBlob) await freeBlobs(change);
};

export { applyPushes };
