import { createAction } from '@reduxjs/toolkit';

import { vault } from './engine';

const viewChanged = createAction('view/changed');

const currentView = () => ({ state: vault.getState(), records: vault.getRecords() });

// A plain reducer: the engine's values are immutable already, and Immer would walk every record to freeze it.
const viewReducer = (view = currentView(), action) => (viewChanged.match(action) ? action.payload : view);

export { currentView, viewChanged, viewReducer };
