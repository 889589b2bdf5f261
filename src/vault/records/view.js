import { currentRow } from './rows.js';
import { COUNTED } from '../../../protocol/limits.js';
import { hasContent } from '../../../protocol/records.js';

const tally = (counts, copy, amount) => {
  if (copy?.state === 'live' && COUNTED[copy.kind]) counts[COUNTED[copy.kind]] += amount;
};

// The record as the user sees it: what the server holds, with the waiting steps on top.
const copyOf = (vault, id) => vault.records[id] ?? vault.names[id];

// Takes in changed rows and folds, and replaces `records` and `names` if any shown copy has changed.
const showChanges = (vault, held, folds) => {
  const shown = new Map();

  held.forEach((rows, id) => {
    const row = currentRow(rows);
    tally(vault.counts.held, currentRow(vault.held.get(id)), -1);
    tally(vault.counts.held, row, 1);
    shown.set(id, row);
    if (rows.some(({ locked }) => locked === 'key')) vault.status.anyLocked = true;

    if (row) vault.held.set(id, rows);
    else vault.held.delete(id);
  });

  folds.forEach((fold, root) => {
    vault.folds.get(root)?.shown.forEach((_, id) => shown.set(id, currentRow(vault.held.get(id))));
    fold.shown.forEach((copy, id) => shown.set(id, copy));

    if (fold.steps.length > 0) vault.folds.set(root, fold);
    else vault.folds.delete(root);
  });
  if (shown.size === 0) return;

  const [records, names] = [{ ...vault.records }, { ...vault.names }];
  shown.forEach((next, id) => {
    const old = records[id] ?? names[id];
    const copy = next && hasContent(next) ? next : undefined;
    const table = (copy ?? old)?.kind === 'name' ? names : records;

    tally(vault.counts.shown, old, -1);
    tally(vault.counts.shown, copy, 1);
    if (old?.blob || copy?.blob) {
      vault.attachments = undefined;
      vault.status.sweepDue = true;
    }

    if (copy) table[id] = copy;
    else if (old) delete table[id];
  });
  Object.assign(vault, { names, records });
};

export { copyOf, showChanges };
