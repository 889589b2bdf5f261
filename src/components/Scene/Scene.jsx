import PropTypes from 'prop-types';
import React, { useDeferredValue, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useUnhurriedStore } from './useUnhurriedStore';
import { useTheme } from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary';

const screens = new Map();

const loadScreen = async (load) => {
  if (!screens.has(load)) screens.set(load, await load());
};

// Not React.lazy: Suspense holds a screen back for 300 ms, and never retries a load that failed.
const Loaded = ({ load, ...others }) => {
  useTheme();
  const [loaded, setLoaded] = useState(() => screens.get(load));
  const [error, setError] = useState();
  // The tap only starts the move. React then draws the screen in slices, between which the app still answers.
  const Component = useDeferredValue(loaded, null);

  useEffect(() => {
    if (!loaded) loadScreen(load).then(() => setLoaded(() => screens.get(load)), setError);
  }, [load, loaded]);

  if (error) throw error;

  return Component ? <Component {...others} /> : null;
};

Loaded.propTypes = { load: PropTypes.func.isRequired };

const Scene = (props) => (
  <Provider store={useUnhurriedStore(props)}>
    <ErrorBoundary>
      <Loaded {...props} />
    </ErrorBoundary>
  </Provider>
);

export { loadScreen, Scene };
