import { createSelector, createSlice } from '@reduxjs/toolkit';
import { getLanguageOrder } from '../../diagram/model/localizedText';
import { selectProject } from '../library/librarySelectors';

/** Maps a projectId to the model language that the user switched to. */
export const languagesSlice = createSlice({
  name: 'activeLanguages',
  initialState: {},
  reducers: {
    languageActivated(state, { payload: { projectId, language } }) {
      state[projectId] = language;
    },
  },
});

export const { languageActivated } = languagesSlice.actions;

/** The argument for resolveText. Its first entry is the active language. */
export const selectLanguageOrder = createSelector(
  (state, projectId) => selectProject(state, projectId).languages,
  (state, projectId) => selectProject(state, projectId).defaultLanguage,
  (state, projectId) => state.activeLanguages[projectId],
  (languages, defaultLanguage, activeLanguage) =>
    getLanguageOrder({ languages, defaultLanguage }, activeLanguage),
);
