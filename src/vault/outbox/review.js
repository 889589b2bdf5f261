import { applyNow, familyIds } from './apply.js';
import { carriesContent, contentOf } from './steps.js';
import { PARENT_KIND } from '../../../protocol/records.js';
import { newId } from '../context.js';
import { copyOf } from '../records/view.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// The steps that are held up for a record and its children, and its queue without them.
const takeOut = (vault, id) => {
  const [root, fold] = [...vault.folds].find(([, { steps }]) => steps.some((step) => step.id === id)) ?? [];
  if (!fold) throw new VaultError('not-found');

  const taken = fold.steps.filter((step) => fold.blocked.has(step) && (step.id === id || step.parent === id));

  return { queues: new Map([[root, fold.steps.filter((step) => !taken.includes(step))]]), taken };
};

const discard = (vault, id) =>
  vault.exclusive(async () => {
    await commit(vault, { queues: takeOut(vault, id).queues });
    vault.status.sweepDue = true;
  });

const cloneUnder = (vault, parent, { blob, data, fileKey, kind }) => ({
  data,
  exempt: true,
  file: blob ? { blob, fileKey } : undefined,
  id: newId(vault),
  kind,
  parent,
  type: 'create',
});

// Saves what could not be sent as a new record, in a category that the member can edit.
const refile = (vault, id, category) =>
  vault.exclusive(async () => {
    const { queues, taken } = takeOut(vault, id);
    const newest = [...new Map(taken.filter(carriesContent).map((step) => [step.id, step])).values()];
    const children = newest.filter(({ kind, parent }) => parent && kind !== 'tick');
    const own = newest.find(({ parent }) => !parent);
    if (!own && children.length === 0) throw new VaultError('not-found');

    const home = own
      ? { data: contentOf(own).data, kind: own.kind }
      : { data: children[0].parentData, kind: PARENT_KIND[children[0].kind] };
    const created = { ...home, category, id: newId(vault), type: 'create' };
    const clones = children.map((step) => cloneUnder(vault, created.id, { ...contentOf(step), kind: step.kind }));
    await applyNow(vault, [created, ...clones], { queues });

    return created.id;
  });

// With `data`, the original takes it, and the copy's children; the copy goes to the trash. Without, both stay.
const resolveConflict = (vault, id, data) =>
  vault.exclusive(() => {
    const copy = copyOf(vault, id);
    if (!copy) throw new VaultError('not-found');

    const original = copyOf(vault, copy.conflictOf);
    if (!data) return applyNow(vault, [{ id, type: 'keep' }]);
    if (!original?.data)
      return applyNow(vault, [
        { base: copy.data, data, id, type: 'edit' },
        { id, type: 'keep' },
      ]);

    const children = [...new Set(familyIds(vault, id))]
      .map((child) => copyOf(vault, child))
      .filter((child) => child?.parent === id && child.state === 'live' && child.kind !== 'tick' && !child.locked);

    return applyNow(vault, [
      { id: original.id, type: 'untrash' },
      { base: original.data, data, id: original.id, type: 'edit' },
      ...children.map((child) => cloneUnder(vault, original.id, child)),
      { id, type: 'trash' },
    ]);
  });

export { discard, refile, resolveConflict };
