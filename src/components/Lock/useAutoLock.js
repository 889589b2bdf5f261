import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { watchIdle } from '../../services/lock';
import { hideFromSwitcher } from '../../services/privacy';
import { selectLock, selectLocked, selectLockOn } from '../../store/lock';
import { appStateChanged, forgetLock, lockApp, selectHasKey } from '../../store/lockActions';

const useAutoLock = () => {
  const dispatch = useDispatch();
  const hasKey = useSelector(selectHasKey);
  const watching = useSelector((state) => selectLockOn(state) && !selectLocked(state));
  const minutes = useSelector((state) => selectLock(state).kept.minutes);

  useEffect(() => {
    hideFromSwitcher();
    // Android can rebuild the app's window, as after a change of text size, and then nothing here heard it come back.
    if (AppState.currentState === 'active') dispatch(appStateChanged('active'));
    const subscription = AppState.addEventListener('change', (appState) => dispatch(appStateChanged(appState)));

    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () => (watching ? watchIdle(minutes, () => dispatch(lockApp())) : undefined),
    [dispatch, minutes, watching],
  );

  useEffect(() => {
    if (!hasKey) dispatch(forgetLock());
  }, [dispatch, hasKey]);
};

export { useAutoLock };
