import { createSelector } from '@reduxjs/toolkit';

import { listDrafts } from './drafts';
import { vault } from './engine';
import { selectCopies, selectRecords } from './records';
import { selectCategories, selectSync, selectTransfers } from './selectors';
import { summariseSync } from '../modules/syncStatus';

const OUTGOING = ['uploading', 'unsent'];

const selectCopyOf = (state, id) => selectCopies(state).find(({ conflictOf }) => conflictOf === id);

// The conflict copies that this member is allowed to settle.
const selectConflicts = createSelector([selectCopies, selectCategories], (copies, categories) =>
  copies.filter(({ category }) => categories.some(({ id, level }) => id === category && level === 'edit')),
);

const selectUnsentFiles = (state) =>
  Object.values(selectTransfers(state)).filter((transfer) => OUTGOING.includes(transfer.state)).length;

const selectToReview = (state) => selectConflicts(state).length + selectSync(state).notices.length;

const selectSyncSummary = createSelector([selectSync, selectUnsentFiles, selectToReview], summariseSync);

// Home opens on the first page of a long pull, so a search may not yet see everything.
const selectStillArriving = (state) => {
  const { enabled, lastSyncAt, status, waiting } = selectSync(state);

  return enabled && (!lastSyncAt || (status === 'waiting' && waiting === 0));
};

const selectWaiting = createSelector([selectRecords, selectSync, selectTransfers], (records, sync, transfers) => {
  const refused = new Set(sync.refused.map(({ id }) => id));
  const isWaiting = ({ id, unsent }) => !refused.has(id) && (unsent || OUTGOING.includes(transfers[id]?.state));

  return sync.enabled ? records.filter(isWaiting) : [];
});

// Sends what it can, and gives what signing out would still lose, as [what, how many] pairs.
const findLosses = async () => {
  const { changes, everything, files } = await vault.onlyHere();
  const drafts = (await listDrafts()).length;
  const { household, sync } = vault.getState();
  // A server that was restored or emptied may lack what it once acknowledged, and only a finished sync shows that.
  const unchecked = Boolean(household) && (Boolean(sync.problem) || ['offline', 'waiting'].includes(sync.status));

  return Object.entries(everything ? { everything } : { changes, files, drafts, unchecked }).filter(([, some]) => some);
};

export { findLosses, selectConflicts, selectCopyOf, selectStillArriving, selectSyncSummary, selectWaiting };
