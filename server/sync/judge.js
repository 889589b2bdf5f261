import { HEADER } from './rows.js';
import { RowSet } from './RowSet.js';
import { COUNTED } from '../../protocol/limits.js';
import { hasContent, mayWrite, PARENT_KIND } from '../../protocol/records.js';
import { isAdmin, newestKey } from '../../protocol/roster.js';

// About what a row's other columns and indexes take.
const ROW_BYTES = 512;

const isStored = ({ old, row }) => old?.writeId === row.writeId && old.keyId === row.keyId;
const isReencryption = (write) => write.old?.writeId === write.row.writeId && !isStored(write);

const isSupported = (child, parent) =>
  !hasContent(child) || parent?.state === 'live' || (parent?.state === 'trashed' && child.state === 'trashed');

const strandsChild = (row, after) =>
  row.parent
    ? !isSupported(row, after.get(row.parent, row.category))
    : after.childrenOf(row).some((child) => !isSupported(child, row));

const changesShape = (row, { after, before }) =>
  [...before.copiesOf(row.id), ...after.copiesOf(row.id)].some(
    ({ kind, parent }) => kind !== row.kind || parent !== row.parent,
  ) || after.copiesOf(row.parent).some(({ kind }) => kind !== PARENT_KIND[row.kind]);

// In order: the first rule that any write breaks names the refusal.
const RULES = [
  ['access', ({ old, row }, { head, member }) => !mayWrite(head, member, row, old)],
  ['old-key', ({ row }, { head }) => row.keyId !== newestKey(head, row.category)],
  ['stale', ({ base, old }) => base !== (old?.writeId ?? null)],
  ['access', (write, { head, member }) => isReencryption(write) && !isAdmin(head, member)],
  ['invalid', (write) => isReencryption(write) && HEADER.some((field) => write.row[field] !== write.old[field])],
  ['invalid', ({ row }, scene) => changesShape(row, scene)],
  ['stale', ({ row }, { after }) => strandsChild(row, after)],
  ['elsewhere', ({ row }, { after }) => after.copiesOf(row.id).filter(({ state }) => state !== 'moved').length > 1],
];

const countIn = (totals, row, sign) => {
  totals.bytes += sign * (ROW_BYTES + row.chars + row.blobSize);
  if (row.state === 'live' && COUNTED[row.kind]) totals[COUNTED[row.kind]] += sign;
};

// Gives a refusal, or the writes that change something and the totals after them. `before` is left as it is.
const judge = (operation, { before, head, member, plan, storageBytes, totals }) => {
  const writes = operation.writes.map(({ base, row }) => ({ base, old: before.get(row.id, row.category), row }));

  if (new Set(writes.map(({ row }) => row.id + row.category)).size < writes.length) return { reason: 'invalid' };
  if (writes.every(isStored)) return { changes: [], totals };

  const changes = writes.filter((write) => !isStored(write));
  const after = new RowSet(
    changes.map(({ row }) => row),
    before,
  );
  const scene = { after, before, head, member };
  const [reason] = RULES.find(([, breaks]) => writes.some((write) => breaks(write, scene))) ?? [];
  if (reason) return { reason };

  const next = { ...totals };
  for (const { old, row } of changes) {
    if (old) countIn(next, old, -1);
    countIn(next, row, 1);
  }

  const total = changes
    .filter(({ row }) => row.state === 'live' && !before.copiesOf(row.id).length)
    .map(({ row }) => COUNTED[row.kind])
    .find((name) => name && next[name] > plan[name]);
  if (total && !operation.exempt) return { reason: 'limit', total };
  if (next.bytes > totals.bytes && next.bytes > storageBytes) return { reason: 'storage' };

  return { changes, totals: next };
};

export { isReencryption, judge };
