import { dequal } from 'dequal';

import { applyNow, familyIds } from './apply.js';
import { rootOf } from './steps.js';
import { LIMITS } from '../../../protocol/limits.js';
import { mayWrite } from '../../../protocol/records.js';
import { headOf } from '../context.js';

const EXPIRY_CHECK_MS = 60 * 60 * 1000;

// The server's clock decides when trash is old, so a wrong clock on a phone purges nothing.
const oldTrash = ({ meta, records, status }) => {
  const { serverTime, trashCheckedAt } = status;
  if (!meta.sync.enabled || serverTime - trashCheckedAt <= EXPIRY_CHECK_MS) return [];

  status.trashCheckedAt = serverTime;

  return records.filter(
    ({ receivedAt, state, withParent }) =>
      state === 'trashed' && !withParent && serverTime - receivedAt > LIMITS.trashMs,
  );
};

// After a restore, one device can upload a version as the original while another uploads it as a conflict copy.
const spareCopies = (vault) =>
  [...vault.copies].flatMap(([id, copies]) => {
    const original = vault.shown.get(id);
    if (original?.state !== 'live' || vault.queues.has(rootOf(original))) return [];

    return [...copies]
      .map((copy) => vault.shown.get(copy))
      .filter((copy) => copy?.conflictOf === id && copy.state === 'live' && dequal(copy.data, original.data))
      .filter(
        (copy) => copy.parent === original.parent && !familyIds(vault, copy.id).some((child) => vault.shown.has(child)),
      );
  });

// Purges what nobody needs any more: old trash, and conflict copies that only repeat their original.
const tidy = (vault) =>
  vault.exclusive(async () => {
    const head = headOf(vault);
    if (!head || vault.meta.sync.behind) return;

    const changes = [...oldTrash(vault), ...spareCopies(vault)]
      .filter((copy) => !copy.locked && !vault.queues.has(rootOf(copy)) && mayWrite(head, vault.identity.member, copy))
      .map(({ id, state }) => ({ id, spare: state === 'live' || undefined, state, type: 'purge', unasked: true }));

    if (changes.length > 0) await applyNow(vault, changes);
  });

export { tidy };
