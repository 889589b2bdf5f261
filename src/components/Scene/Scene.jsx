import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { useTheme } from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary';

const screens = new Map();

// Not React.lazy: Suspense holds a screen back for 300 ms, and never retries a load that failed.
const Loaded = ({ load, ...others }) => {
  useTheme();
  const [Component, setComponent] = useState(() => screens.get(load));
  const [error, setError] = useState();

  useEffect(() => {
    if (Component) return;
    load().then((screen) => {
      screens.set(load, screen);
      setComponent(() => screen);
    }, setError);
  }, [Component, load]);

  if (error) throw error;

  return Component ? <Component {...others} /> : null;
};

Loaded.propTypes = { load: PropTypes.func.isRequired };

const Scene = (props) => (
  <ErrorBoundary>
    <Loaded {...props} />
  </ErrorBoundary>
);

export { Scene };
