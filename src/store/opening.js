import { createAsyncThunk, createReducer } from '@reduxjs/toolkit';

import { vault } from './engine';

const EXPLAINED = ['elsewhere', 'insecure'];

const openVault = createAsyncThunk('vault/open', async (_, { extra: { settingsLoaded } }) => {
  try {
    await Promise.all([settingsLoaded(), vault.open()]);

    return 'open';
  } catch ({ reason }) {
    return EXPLAINED.includes(reason) ? reason : 'failed';
  }
});

const openingReducer = createReducer('opening', (builder) =>
  builder.addCase(openVault.pending, () => 'opening').addCase(openVault.fulfilled, (_, { payload }) => payload),
);

const selectOpening = (state) => state.opening;

export { openingReducer, openVault, selectOpening };
