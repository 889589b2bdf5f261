import React from 'react';

import { Inert, loadScreen, Scene } from './components/Scene';
import { formatDay, today } from './modules/days';
import { ROUTES } from './screens/routes';

// By route name. Each is made once, so that a navigator that is drawn again leaves its screens alone.
const SCENES = Object.fromEntries(ROUTES.map(({ load, name }) => [name, (props) => <Scene {...props} load={load} />]));

const screenLayout = ({ children }) => <Inert>{children}</Inert>;

// Uses the wait for the database: Home's code loads, and the first date, which is slow to format, is paid for. If the
// load fails, Home tries again and shows the error.
const warmUp = () =>
  loadScreen(ROUTES.find(({ name }) => name === 'home').load).then(
    () => formatDay(today()),
    () => {},
  );

export { SCENES, screenLayout, warmUp };
