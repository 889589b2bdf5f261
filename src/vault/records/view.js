import { currentRow } from './rows.js';
import { COUNTED } from '../../../protocol/limits.js';
import { hasContent } from '../../../protocol/records.js';

const tally = (counts, { kind, state }, amount) => {
  if (state === 'live' && COUNTED[kind]) counts[COUNTED[kind]] += amount;
};

const isLocked = ({ locked }) => locked;

// The record as the user sees it: what the server holds, with the waiting steps on top.
const copyOf = (vault, id) => vault.shown.get(id);

// Gives true if that changes what is shown.
const show = (vault, id, next) => {
  const old = vault.shown.get(id);
  const copy = next && hasContent(next) ? next : undefined;
  if (old?.blob || copy?.blob) vault.status.sweepDue = true;
  if (copy === old) return false;

  if (old) tally(vault.counts.shown, old, -1);
  if (copy) tally(vault.counts.shown, copy, 1);

  if (copy?.blob && !copy.locked) vault.attachments.set(id, copy);
  else if (old?.blob) vault.attachments.delete(id);

  if (copy) vault.shown.set(id, copy);
  else vault.shown.delete(id);

  return true;
};

const hold = (vault, id, rows) => {
  const old = vault.held.get(id);
  const row = currentRow(rows);

  if (old) tally(vault.counts.held, currentRow(old), -1);
  if (row) tally(vault.counts.held, row, 1);
  if (rows.some(isLocked)) vault.status.anyLocked = true;

  if (row) vault.held.set(id, rows);
  else vault.held.delete(id);

  return row;
};

// Filling new objects from a Map is several times quicker than spreading an object of thousands of keys.
const tablesOf = (shown) => {
  const [names, records] = [{}, {}];
  shown.forEach((copy, id) => {
    (copy.kind === 'name' ? names : records)[id] = copy;
  });

  return { names, records };
};

// Takes in changed rows and folds, and replaces `records` and `names` if any shown copy has changed.
const showChanges = (vault, held, folds) => {
  const next = new Map();
  held.forEach((rows, id) => next.set(id, hold(vault, id, rows)));

  folds.forEach((fold, root) => {
    vault.folds.get(root)?.shown.forEach((_, id) => next.set(id, currentRow(vault.held.get(id))));
    fold.shown.forEach((copy, id) => next.set(id, copy));

    if (fold.steps.length > 0) vault.folds.set(root, fold);
    else vault.folds.delete(root);
  });

  let changed = false;
  next.forEach((copy, id) => (changed = show(vault, id, copy) || changed));
  if (changed) Object.assign(vault, tablesOf(vault.shown));
};

export { copyOf, showChanges };
