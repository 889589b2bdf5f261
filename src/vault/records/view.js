import { dequal } from 'dequal';

import { currentRow } from './rows.js';
import { COUNTED } from '../../../protocol/limits.js';
import { hasContent } from '../../../protocol/records.js';

const tally = (counts, { kind, state }, amount) => {
  if (state === 'live' && COUNTED[kind]) counts[COUNTED[kind]] += amount;
};

const isLocked = ({ locked }) => locked;

// The record as the user sees it: what the server holds, with the waiting steps on top.
const copyOf = (vault, id) => vault.shown.get(id) ?? vault.names.get(id);

const tableFor = (vault, { kind }) => (kind === 'name' ? vault.names : vault.shown);

// A rotation replaces every row, and no screen needs to hear of that.
const isReencrypted = (old, copy) =>
  old.keyId !== copy.keyId && dequal({ ...old, keyId: copy.keyId, seq: copy.seq }, copy);

// Gives true if that changes what is shown.
const show = (vault, id, next) => {
  const old = copyOf(vault, id);
  const copy = next && hasContent(next) ? next : undefined;
  if (old?.blob || copy?.blob) vault.status.sweepDue = true;
  if (copy === old) return false;

  if (old) tally(vault.counts.shown, old, -1);
  if (copy) tally(vault.counts.shown, copy, 1);

  if (copy?.blob && !copy.locked) vault.attachments.set(id, copy);
  else if (old?.blob) vault.attachments.delete(id);

  if (old && old.kind !== copy?.kind) tableFor(vault, old).delete(id);
  if (copy) tableFor(vault, copy).set(id, copy);

  return !(old && copy && isReencrypted(old, copy));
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

// Takes in changed rows and folds, and replaces `records` if any shown copy has changed.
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
  if (changed) vault.records = Array.from(vault.shown.values());
};

export { copyOf, showChanges };
