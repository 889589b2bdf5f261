import { createSlice } from '@reduxjs/toolkit';

// What the keystore holds. `pin` is null, or a salt and a hash.
const LOCK_DEFAULTS = { enabled: true, failedAt: 0, failures: 0, minutes: 5, pin: null };

const { actions, reducer: lockReducer } = createSlice({
  name: 'lock',
  initialState: { awaySince: null, kept: LOCK_DEFAULTS, locked: false, screenLock: false, status: 'opening' },
  reducers: { lockChanged: (lock, { payload }) => ({ ...lock, ...payload }) },
});

const { lockChanged } = actions;

const selectLock = (state) => state.lock;

// What an unlock would use, whether or not the app lock is on.
const selectUnlockMethod = ({ lock }) => (lock.kept.pin && 'pin') || (lock.screenLock && 'device') || 'none';

const selectLockOn = (state) => state.lock.kept.enabled && selectUnlockMethod(state) !== 'none';

const selectLocked = (state) => state.lock.locked && selectLockOn(state);

const selectAway = (state) => state.lock.awaySince !== null;

const selectCovered = (state) => selectLocked(state) || selectAway(state);

export {
  LOCK_DEFAULTS,
  lockChanged,
  lockReducer,
  selectAway,
  selectCovered,
  selectLock,
  selectLocked,
  selectLockOn,
  selectUnlockMethod,
};
