import React from 'react';

import { Inert, loadScreen, Scene } from './components/Scene';
import { formatDay, today } from './modules/days';
import { ROUTES } from './screens/routes';

// By route name. Each is made once, so that a navigator that is drawn again leaves its screens alone.
const SCENES = Object.fromEntries(ROUTES.map(({ load, name }) => [name, (props) => <Scene {...props} load={load} />]));

const screenLayout = ({ children }) => <Inert>{children}</Inert>;

// Uses the wait for the database: the code of the screens that are read in a hurry loads, and the first date, which is
// slow to format, is paid for. If a load fails, its screen tries again and shows the error.
const warmUp = () =>
  Promise.all(ROUTES.filter(({ urgent }) => urgent).map(({ load }) => loadScreen(load))).then(
    () => formatDay(today()),
    () => {},
  );

export { SCENES, screenLayout, warmUp };
