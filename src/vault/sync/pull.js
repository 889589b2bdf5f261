import { dequal } from 'dequal';

import { isNews, receive } from './receive.js';
import { settle } from './request.js';
import { newestKey } from '../../../protocol/roster.js';
import { mapInBatches } from '../async.js';
import { headOf } from '../context.js';
import { isWellFormed, openRow } from '../records/envelope.js';
import { readEnvelopes } from '../records/history.js';
import { adopt } from '../roster/adopt.js';
import { alignRoster } from '../roster/align.js';
import { verifyEntries } from '../roster/chain.js';
import { openGrants } from '../roster/grants.js';
import { commit } from '../storage/commit.js';
import { VaultError } from '../VaultError.js';

// An idle poll stores its time only this often.
const SYNC_TIME_MS = 60000;

const openAll = (vault, envelopes) =>
  mapInBatches(envelopes, async (envelope) => ({ envelope, row: await openRow(vault, envelope) }));

// Tries again the rows that did not open: a key may have come, or the cipher may have failed only once.
// Call it inside `exclusive`.
const unlockRows = async (vault) => {
  const rows = [...vault.held.values()].flat().filter(({ locked }) => locked);
  const opened = await openAll(vault, await readEnvelopes(vault, rows));
  const put = opened.filter(({ row }, index) => row.locked !== rows[index].locked);

  if (put.length > 0) await commit(vault, { put });
};

const takeGrants = async (vault, grants) => {
  const { keys, rejected } = openGrants(vault.identity, headOf(vault), vault.meta.keys, grants);
  vault.status.rejectedKeys.push(...rejected);
  if (Object.keys(keys).length === 0) return;

  vault.status.rotationDue = true;
  await commit(vault, { meta: { keys: { ...vault.meta.keys, ...keys } }, refold: true });
  await unlockRows(vault);
};

const storePage = async (vault, page, incoming) => {
  const { sync } = vault.meta;
  const { cursor, mark, missingBlobs, more, premiumUntil, totals } = page;
  const change = await receive(vault, incoming);
  const now = vault.ports.clock.now();
  // A push can overtake a page, which then knows nothing of that push's files.
  const isLater = (id) => vault.held.get(id)?.some(({ seq }) => seq > parseInt(mark, 10));
  const next = {
    ...sync,
    behind: more,
    cursor,
    first: false,
    missingBlobs: [...new Set([...missingBlobs, ...sync.missingBlobs.filter(isLater)])],
    premiumUntil,
    pulled: mark,
    replace: undefined,
    revive: undefined,
  };
  if (!more && !(Math.abs(now - sync.lastSyncAt) < SYNC_TIME_MS)) next.lastSyncAt = now;

  // A new plan or new totals may let refused changes through.
  const retry = vault.refusals.size > 0 && (premiumUntil !== sync.premiumUntil || !dequal(totals, sync.totals));
  if (retry) vault.refusals.clear();
  if (change.put.some(({ row }) => row.keyId !== newestKey(headOf(vault), row.category)))
    vault.status.rotationDue = true;
  Object.assign(vault.status, {
    missingGrants: page.missingGrants,
    pendingMembers: page.pending,
    problem: null,
    serverTime: page.now,
    ...(Math.abs(page.now - now - vault.status.clockSkew) > SYNC_TIME_MS && { clockSkew: page.now - now }),
  });

  await commit(vault, { ...change, meta: { sync: { ...next, totals } }, refold: retry || more !== sync.behind });
};

// Gives false if the page was filtered for a roster that this device does not share, or has to be pulled again.
const takeRoster = async (vault, epoch, before, page) => {
  if (page.entries.length === 0 && page.head === before.hash) return true;

  const heads = await verifyEntries(before, page.entries).catch(() => []);
  if (heads.at(-1)?.hash !== page.head) {
    await alignRoster(vault);
    if (headOf(vault)?.hash === before.hash && page.entries.length > 0) throw new VaultError('bad-entry');

    return false;
  }
  await settle(vault, epoch, () => headOf(vault).hash === before.hash && adopt(vault, page.entries, heads));

  return true;
};

// Pulls one page, and gives true if the device is now up to date. `pages` is from `createPages`.
const pull = async (vault, pages) => {
  const { epoch } = vault;
  const { roster, sync } = vault.meta;

  const page = await pages.next();
  if (!page) return true;
  if (vault.epoch !== epoch || !(await takeRoster(vault, epoch, roster.head, page))) return false;
  if (page.more && vault.epoch === epoch) pages.readAhead(page);

  // Another pull may have got here first, and a new category sends the cursor back.
  const ifCurrent = (task) =>
    settle(vault, epoch, async () => {
      if (vault.meta.sync.cursor !== sync.cursor || headOf(vault).hash !== page.head) return false;
      await task();

      return true;
    });
  if (page.grants.length > 0 && !(await ifCurrent(() => takeGrants(vault, page.grants)))) return false;
  if (vault.epoch !== epoch) return false;

  vault.status.fork = null;
  const wanted = page.records.filter((row) => isWellFormed(row) && isNews(vault, row));
  const incoming = await openAll(vault, wanted);

  return Boolean(await ifCurrent(() => storePage(vault, page, incoming))) && !page.more;
};

export { pull, unlockRows };
