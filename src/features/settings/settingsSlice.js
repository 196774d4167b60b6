import { createSlice } from '@reduxjs/toolkit';
import { changesCommitted, libraryLoaded } from '../storage/storageActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    // 'system', 'light' or 'dark'
    appearance: 'system',
    // null follows the device.
    uiLanguage: null,
    // Languages of new projects, the default first. null follows the interface language.
    modelLanguages: null,
    presentationMode: false,
    // { provider, connected, accountLabel }
    cloudLink: null,
    exportChoices: null,
    projectSort: 'modified',
    recentIconIds: [],
  },
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(libraryLoaded, (state, { payload }) => {
        for (const { id, value } of payload.settings) {
          state[id] = value;
        }
      })
      .addCase(changesCommitted, (state, { payload }) => {
        for (const { id, values } of payload.filter(
          ({ table }) => table === 'settings',
        )) {
          state[id] = values.value;
        }
      });
  },
});

export const selectSettings = state => state.settings;
