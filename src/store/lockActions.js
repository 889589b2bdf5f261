import { LOCK_DEFAULTS, lockChanged, selectAway, selectLock } from './lock';
import { selectStage } from './selectors';
import { digest, toHex } from '../../protocol/bytes';
import { isLockDue, pinWait } from '../modules/appLock';
import { cipher } from '../services/cipher';
import { keystore } from '../services/keystore';
import { hasScreenLock } from '../services/lock';

const ENTRY = 'app-lock';

// The hash lies in the keystore beside the vault's key, so stretching it would protect nothing more.
const hashPin = (pin, salt) => toHex(digest('app-pin', salt, pin));

const selectHasKey = (state) => !['closed', 'new', 'needs-phrase'].includes(selectStage(state));

// A failed read must not count as "no lock".
const openLock = () => async (dispatch, getState) => {
  dispatch(lockChanged({ status: 'opening' }));
  try {
    const [stored, screenLock] = await Promise.all([keystore.read(ENTRY), hasScreenLock()]);
    const kept = { ...LOCK_DEFAULTS, ...JSON.parse(stored) };

    dispatch(lockChanged({ kept, locked: selectHasKey(getState()), screenLock, status: 'open' }));
  } catch {
    dispatch(lockChanged({ status: 'failed' }));
  }
};

const keepLock = (changes) => async (dispatch, getState) => {
  const kept = { ...selectLock(getState()).kept, ...changes };

  await keystore.write(ENTRY, JSON.stringify(kept));
  dispatch(lockChanged({ kept }));
};

// The next person to set this device up must not meet the last one's PIN.
const forgetLock = () => async (dispatch) => {
  dispatch(lockChanged({ kept: LOCK_DEFAULTS, locked: false }));
  await keystore.remove(ENTRY);
};

const lockApp = () => lockChanged({ locked: true });

// The system's own prompt takes the app out of the foreground, and that time does not count as being away.
const unlockApp = () => (dispatch, getState) =>
  dispatch(lockChanged({ awaySince: selectAway(getState()) ? Date.now() : null, locked: false }));

const setLockOn = (enabled) => async (dispatch) => {
  dispatch(unlockApp());
  await dispatch(keepLock({ enabled, failures: 0, pin: null }));
};

const setPin = (pin) => async (dispatch) => {
  const salt = toHex(cipher.randomBytes(16));

  dispatch(unlockApp());
  await dispatch(keepLock({ enabled: true, failures: 0, pin: { hash: hashPin(pin, salt), salt } }));
};

// A try is stored before its answer shows, so killing the app buys no extra guess. The right PIN still opens the vault
// on a full disk.
const tryPin = (pin) => async (dispatch, getState) => {
  const { kept } = selectLock(getState());
  if (pinWait(kept, Date.now()) > 0) return false;

  const right = hashPin(pin, kept.pin.salt) === kept.pin.hash;
  const tried = { failedAt: Date.now(), failures: right ? 0 : kept.failures + 1 };

  await dispatch(keepLock(tried)).catch(() => dispatch(lockChanged({ kept: { ...kept, ...tried } })));

  return right;
};

const appStateChanged = (appState) => async (dispatch, getState) => {
  const { awaySince, kept, locked } = selectLock(getState());
  if (appState !== 'active') return dispatch(lockChanged({ awaySince: awaySince ?? Date.now() }));

  const due = awaySince !== null && selectHasKey(getState()) && isLockDue(awaySince, Date.now(), kept.minutes);

  dispatch(lockChanged({ awaySince: null, locked: locked || due }));
  dispatch(lockChanged({ screenLock: await hasScreenLock() }));
};

export { appStateChanged, forgetLock, keepLock, lockApp, openLock, selectHasKey, setLockOn, setPin, tryPin, unlockApp };
