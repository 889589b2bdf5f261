import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import React, { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Navigator } from './App.Navigator';
import { warmUp } from './App.Scenes';
import { style } from './App.style';
import { Failure, ToastProvider, View } from './components';
import { Lock } from './components/Lock';
import { TEXT } from './modules/strings';
import { openVault, selectOpening, selectStage } from './store';
import { selectLock } from './store/lock';
import { openLock } from './store/lockActions';
import { useTheme } from './theme';

const Root = ({ fontsReady }) => {
  const { dark } = useTheme();
  const dispatch = useDispatch();
  const stage = useSelector(selectStage);
  const status = useSelector((state) =>
    selectOpening(state) === 'open' ? selectLock(state).status : selectOpening(state),
  );
  const [tried, setTried] = useState(false);

  // Nothing of the vault is drawn before it is known whether it is locked.
  const handleOpen = useCallback(async () => {
    setTried(false);
    await dispatch(openVault());
    await dispatch(openLock());
    setTried(true);
  }, [dispatch]);

  useEffect(() => {
    handleOpen();
    warmUp();
  }, [handleOpen]);

  const ready = fontsReady && tried;
  const failure = TEXT.common.opening[status];

  return (
    <View role="main" style={style.root}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {ready && failure && <Failure {...failure} onRetry={handleOpen} />}
      {ready && status === 'open' && stage !== 'closed' && (
        <Lock>
          <ToastProvider>
            <Navigator key={stage} stage={stage} />
          </ToastProvider>
        </Lock>
      )}
    </View>
  );
};

Root.propTypes = { fontsReady: PropTypes.bool };

export { Root };
