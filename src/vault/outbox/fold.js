import { dequal } from 'dequal';

import { runStep } from './runStep.js';
import { carriesContent, contentOf, replacement, rootOf } from './steps.js';
import { mayWrite } from '../../../protocol/records.js';
import { canSee } from '../../../protocol/roster.js';

// A device's steps for one record are sent in order, so a row that has reached a step's counter contains that step.
// This is what makes a retry after a lost reply harmless. A file is sent only once its record has come back, so one
// whose record went out of sight before that is still only here.
const isIn = (row, step) =>
  step.type !== 'restore' && row?.ancestry?.[step.actor] >= step.n && !(step.file && row.state === 'moved');

// After an edit has become a conflict copy, the steps that built on that edit belong to the copy.
const follow = (step, target) => {
  if (!target || step.restored || step.type === 'restore' || step.type === 'create') return {};

  const builtOnIt = target.whole || (step.base && dequal(step.base, target.data));
  if (!builtOnIt && step.type !== 'move') return {};

  const moved = replacement(step, 'follow', { ...step, id: target.id, parent: target.parent });
  if (step.type === 'edit') target.data = step.data;

  return { alsoHere: !builtOnIt, moved };
};

const changed = (family, held) => new Map([...family].filter(([id, copy]) => held.get(id) !== copy));

const samePlace = (a, b) => a?.category === b?.category && a?.state === b?.state;

// Why these writes cannot go to the server now, if they cannot.
const barrier = (writes, family, { hasKey, head, member, pending }) => {
  for (const copy of writes) {
    const before = family.get(copy.id);
    const places = before && before.state !== 'moved' ? [copy, { ...copy, category: before.category }] : [copy];

    if (!head || !places.every((place) => mayWrite(head, member, place, before))) return 'access';
    if (places.some(({ category }) => pending.includes(category))) return 'pending';
    if (!places.every(({ category }) => hasKey(category))) return 'locked';
  }
};

// A record whose move to a closed category is held up stays in view where it was.
const inSight = (copy, sendable, { head, member, syncing }) => {
  const { category } =
    [copy, sendable?.state !== 'moved' && sendable].find(
      (place) => place && head && canSee(head, member, place.category),
    ) ?? {};

  return category && { ...copy, category, unsent: syncing };
};

/**
 * Runs a family's waiting steps over what the server holds. Pure, so a pull rebases the outbox by running it again.
 *
 * Gives the `steps` that remain, `spawned` steps for other families, `shown` copies, `ready` steps with the
 * `writes` that they make, and the `blocked` steps with their reasons.
 */
const fold = (root, queue, held, rules) => {
  const result = { blocked: new Map(), copies: {}, notices: [], ready: [], spawned: [], steps: [] };
  const context = { ...rules, diverted: new Map(), queue, typed: new Map() };
  const [shown, sendable] = [new Map(held), new Map(held)];
  const heldUp = new Map();

  // A step that is held up holds up every later one that would write the same record, or the counters would lie.
  const trySending = (step, outcome) => {
    const inherited =
      heldUp.get(step.id) || (!samePlace(shown.get(step.parent), sendable.get(step.parent)) && heldUp.get(step.parent));
    if (inherited) return inherited;

    const { blocked, writes } = heldUp.size > 0 ? runStep(sendable, step, context) : outcome;
    const reason =
      blocked ||
      (writes ? writes.map(({ id }) => heldUp.get(id)).find(Boolean) : [...heldUp.values()][0]) ||
      barrier(writes, sendable, rules) ||
      rules.refusals.get(step.key);

    if (!reason) writes.forEach((copy) => sendable.set(copy.id, copy));

    return reason;
  };

  const take = (step) => {
    if (rootOf(step) !== root) return result.spawned.push(step);
    // The row may be in a restore step ahead of this one.
    if (isIn(held.get(step.id), step) || isIn(shown.get(step.id), step)) return;

    const { alsoHere, moved } = follow(step, context.diverted.get(step.id));
    if (moved) take(moved);
    if (moved && !alsoHere) return;

    const outcome = runStep(shown, step, context);
    context.movedTo = outcome.movedTo ?? context.movedTo;
    if (outcome.notice) result.notices.push(outcome.notice);
    for (const [id, target] of outcome.divert ?? []) {
      context.diverted.set(id, target);
      result.copies[id] = target.id;
    }
    outcome.steps?.forEach(take);
    if (!outcome.writes && !outcome.blocked) return;

    const reason = outcome.blocked || trySending(step, outcome);
    if (reason) {
      result.blocked.set(step, reason);
      heldUp.set(step.id, reason);
    } else {
      result.ready.push(step);
    }
    outcome.writes?.forEach((copy) => shown.set(copy.id, copy));
    if (carriesContent(step)) context.typed.set(step.id, contentOf(step).data);
    result.steps.push(step);
  };
  queue.forEach(take);

  result.writes = [...changed(sendable, held).values()];
  result.shown = new Map([...changed(shown, held)].map(([id, copy]) => [id, inSight(copy, sendable.get(id), rules)]));

  return result;
};

export { fold };
