import React from 'react';

import { loadScreen, Scene } from './components/Scene';
import { ROUTES } from './screens/routes';

// By route name. Each is made once, so that a navigator that is drawn again leaves its screens alone.
const SCENES = Object.fromEntries(ROUTES.map(({ load, name }) => [name, (props) => <Scene {...props} load={load} />]));

// Home's code loads while the database opens. If that fails, Home tries again and shows the error.
const preloadHome = () => loadScreen(ROUTES.find(({ name }) => name === 'home').load).catch(() => {});

export { preloadHome, SCENES };
