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
