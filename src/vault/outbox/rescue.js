import { familyIds } from './apply.js';
import { isOwn, queuesOf } from './steps.js';
import { newId } from '../context.js';
import { withHistory } from '../records/history.js';
import { currentRow } from '../records/rows.js';
import { copyOf } from '../records/view.js';

// The lowest counter: whatever a restore step turns into must come before every real write of this device.
const BEFORE_ALL = 1;

// A step that puts a whole copy back, wherever the server lacks it.
const restoreStep = (vault, copy, { children = [], parentData }) => ({
  actor: vault.meta.device,
  at: copy.at,
  author: copy.author,
  children,
  copy,
  exempt: true,
  id: copy.id,
  key: newId(vault),
  kind: copy.kind,
  n: BEFORE_ALL,
  parent: copy.parent,
  parentData: copy.kind === 'tick' ? undefined : parentData,
  type: 'restore',
});

const rank = ({ parent, type }) => (type === 'restore' ? Number(Boolean(parent)) : 2);

// Restores go first, parents before children, so that waiting steps still find the copies that they were made on.
const withRestores = (existing, steps) => {
  const queues = queuesOf(steps);
  queues.forEach((queue, root) => {
    queues.set(
      root,
      [...queue, ...(existing.get(root) ?? [])].sort((a, b) => rank(a) - rank(b)),
    );
  });

  return queues;
};

const hasOwnFile = (vault, row) => Boolean(row.blob) && isOwn(vault, row) && vault.files.has(row.blob.sha256);

// Steps that keep the held copies of these ids when their rows are replaced. Call it inside `exclusive`.
const rescue = async (vault, ids) => {
  const rows = ids.map((id) => currentRow(vault.held.get(id))).filter((row) => row && !row.locked);

  return (await withHistory(vault, rows)).map((copy) => {
    const left = vault.held.get(copy.id).filter(({ state }) => state === 'moved');
    const step = restoreStep(
      vault,
      { ...copy, left: left.map(({ category }) => category) },
      { children: familyIds(vault, copy.id), parentData: copyOf(vault, copy.parent)?.data },
    );

    // A server that has an attachment's record may still lack its file.
    return isOwn(vault, copy) ? { ...step, own: true, stranded: hasOwnFile(vault, copy) } : step;
  });
};

// A file that this member attached and the server lacks is only here, so it stays when its record goes out of sight.
const strandedSteps = (vault, isLeaving) =>
  vault.meta.sync.missingBlobs
    .map((id) => currentRow(vault.held.get(id)))
    .filter((row) => row && hasOwnFile(vault, row) && isLeaving(row))
    .map((row) => ({
      ...restoreStep(vault, { ...row, history: [] }, { parentData: copyOf(vault, row.parent)?.data }),
      carried: true,
      stranded: true,
    }));

// Restore steps for copies from elsewhere, such as a backup or another household.
const restoreSteps = (vault, copies) => {
  const byId = new Map(copies.map((copy) => [copy.id, copy]));
  const children = new Map(copies.map(({ id }) => [id, []]));
  copies.forEach(({ id, parent }) => children.get(parent)?.push(id));

  return copies.map((copy) =>
    restoreStep(vault, copy, { children: children.get(copy.id), parentData: byId.get(copy.parent)?.data }),
  );
};

export { rescue, restoreSteps, strandedSteps, withRestores };
