import { configureStore } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { vault } from './engine';
import { lockReducer } from './lock';
import { openingReducer, selectOpening } from './opening';
import { selectStage } from './selectors';
import { settingsReducer } from './settings';
import { currentView, viewChanged, viewReducer } from './view';
import { keepStorage } from '../services/installation';
import { onConnected } from '../services/network';

const store = configureStore({
  reducer: { lock: lockReducer, opening: openingReducer, settings: settingsReducer, view: viewReducer },
  // The checks would walk every record on each action, and the developer tools would be handed the open vault.
  middleware: (defaults) =>
    defaults({
      immutableCheck: false,
      serializableCheck: false,
      thunk: { extraArgument: { settingsLoaded: () => settingsLoaded } },
    }),
  devTools: false,
});

const settingsLoaded = new Promise((resolve) => persistStore(store, null, resolve));

vault.subscribe(() => {
  const view = currentView();
  if (view.state.stage === 'ready' && selectStage(store.getState()) !== 'ready') keepStorage();

  store.dispatch(viewChanged(view));
});

const wake = () => selectOpening(store.getState()) === 'open' && vault.wake();

onConnected(wake);
AppState.addEventListener('change', (state) => state === 'active' && wake());

export { store };
