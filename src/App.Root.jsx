import { StatusBar } from 'expo-status-bar';
import PropTypes from 'prop-types';
import React, { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Navigator } from './App.Navigator';
import { style } from './App.style';
import { Failure, ToastProvider, View } from './components';
import { TEXT } from './modules/strings';
import { openVault, selectOpening, selectStage } from './store';
import { useTheme } from './theme';

const Root = ({ fontsReady }) => {
  const { dark } = useTheme();
  const dispatch = useDispatch();
  const opening = useSelector(selectOpening);
  const stage = useSelector(selectStage);

  useEffect(() => {
    dispatch(openVault());
  }, [dispatch]);

  const failure = TEXT.common.opening[opening];

  return (
    <View role="main" style={style.root}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {fontsReady && failure && <Failure {...failure} onRetry={() => dispatch(openVault())} />}
      {fontsReady && opening === 'open' && stage !== 'closed' && (
        <ToastProvider>
          <Navigator key={stage} stage={stage} />
        </ToastProvider>
      )}
    </View>
  );
};

Root.propTypes = { fontsReady: PropTypes.bool };

export { Root };
