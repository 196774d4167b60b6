import { createSlice, original } from '@reduxjs/toolkit';
import { applyCommittedChanges } from '../storage/applyCommittedChanges';
import { changesCommitted } from '../storage/storageActions';
import { canRevertChanges, EMPTY_HISTORY } from './undoHistory';

/** A closed diagram stays in memory until the database has all of its edits. */
function releaseIfUnused(state, diagramId) {
  const { openCount, unsavedPatches } = state.sessions[diagramId];
  if (openCount === 0 && unsavedPatches.length === 0) {
    delete state.sessions[diagramId];
  }
}

// Models, patches and histories are frozen on entry, which tells Immer not to traverse them.
export const editorSlice = createSlice({
  name: 'editor',
  // Maps a diagramId to its session. Links keep several diagrams open.
  initialState: { sessions: {} },
  reducers: {
    diagramOpened(state, { payload: model }) {
      state.sessions[model.diagram.id] ??= {
        model: Object.freeze(model),
        history: EMPTY_HISTORY,
        openCount: 0,
        unsavedPatches: [],
        hasSaveFailed: false,
      };
      state.sessions[model.diagram.id].openCount++;
    },
    diagramClosed(state, { payload: diagramId }) {
      const session = state.sessions[diagramId];
      session.openCount--;
      if (session.openCount === 0) {
        session.history = EMPTY_HISTORY;
      }
      releaseIfUnused(state, diagramId);
    },
    sessionEdited(state, { payload: { model, history, patch } }) {
      const session = state.sessions[model.diagram.id];
      session.model = Object.freeze(model);
      session.history = Object.freeze(history);
      session.unsavedPatches.push(Object.freeze(patch));
    },
    saveSucceeded(state, { payload: { diagramId, patchCount } }) {
      const session = state.sessions[diagramId];
      session.unsavedPatches.splice(0, patchCount);
      session.hasSaveFailed = false;
      releaseIfUnused(state, diagramId);
    },
    saveFailed(state, { payload: diagramId }) {
      state.sessions[diagramId].hasSaveFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(changesCommitted, (state, { payload: changes, meta }) => {
      for (const { model, history } of Object.values(
        original(state).sessions,
      )) {
        const session = state.sessions[model.diagram.id];
        const baseModel = meta.baseSessions[model.diagram.id]?.model ?? model;
        session.model = Object.freeze(
          applyCommittedChanges(model, baseModel, changes),
        );
        if (canRevertChanges(history, model.diagram, changes)) {
          session.history = EMPTY_HISTORY;
        }
      }
    });
  },
});

export const {
  diagramOpened,
  diagramClosed,
  sessionEdited,
  saveSucceeded,
  saveFailed,
} = editorSlice.actions;
