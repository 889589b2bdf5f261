import { createAsyncThunk, createReducer } from '@reduxjs/toolkit';

import { vault } from './engine';
import { wipeTemporary } from '../services/temporary';

const EXPLAINED = ['elsewhere', 'insecure'];

// A crash can leave a readable copy in the cache. Failing to remove one must not keep the vault shut.
const wipeLeftovers = () => Promise.allSettled([Promise.resolve().then(wipeTemporary)]);

const openVault = createAsyncThunk('vault/open', async (_, { extra: { settingsLoaded } }) => {
  try {
    await Promise.all([settingsLoaded(), vault.open(), wipeLeftovers()]);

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
