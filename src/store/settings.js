import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

// Stored as plain text, so nothing secret and nothing from the vault belongs here.
const { actions, reducer } = createSlice({
  name: 'settings',
  initialState: {},
  reducers: { setSetting: (settings, { payload }) => ({ ...settings, ...payload }) },
});

// With a timeout, a slow read would count as empty and then be written over.
const settingsReducer = persistReducer({ key: 'settings', storage: AsyncStorage, timeout: 0 }, reducer);

const { setSetting } = actions;

const selectSetting = (state, name, fallback) => state.settings[name] ?? fallback;

export { selectSetting, setSetting, settingsReducer };
