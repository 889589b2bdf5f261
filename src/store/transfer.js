import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from './records';
import { selectHousehold, selectSync } from './selectors';
import { selectSetting, setSetting } from './settings';
import { isBackupStale } from '../modules/backupFile';

const selectReadable = createSelector([selectRecords], (records) =>
  records.filter(({ locked, state }) => state === 'live' && !locked),
);

const selectChangedAt = createSelector([selectRecords], (records) =>
  records.reduce((latest, { at = 0 }) => Math.max(latest, at), 0),
);

// Settings outlive a sign-out, so the date names its household.
const selectBackedUpAt = (state) => {
  const { at, household } = selectSetting(state, 'lastBackup', {});

  return household === selectHousehold(state)?.id ? at : undefined;
};

const selectNeedsBackup = (state, now) =>
  !selectSync(state).enabled &&
  isBackupStale({ backedUpAt: selectBackedUpAt(state), changedAt: selectChangedAt(state), now });

const markBackedUp = (at) => (dispatch, getState) =>
  dispatch(setSetting({ lastBackup: { at, household: selectHousehold(getState()).id } }));

export { markBackedUp, selectBackedUpAt, selectNeedsBackup, selectReadable };
