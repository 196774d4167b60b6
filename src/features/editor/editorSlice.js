import { createSlice, original } from '@reduxjs/toolkit';
import { applyPatch, isEmptyPatch } from '../../diagram/model/patches';
import { changesCommitted } from '../storage/storageActions';
import { EMPTY_HISTORY } from './undoHistory';

/** A closed diagram stays in memory until the database has all of its edits. */
function releaseClosedSessions(state) {
  if (state.pendingWriteCount > 0 || state.saveErrorCode) {
    return;
  }
  for (const [diagramId, session] of Object.entries(state.sessions)) {
    if (session.openCount === 0) {
      delete state.sessions[diagramId];
    }
  }
}

/** Returns the part of `changes` that affects `model`, as a patch. */
function convertToPatch(model, changes) {
  const patch = { diagram: {}, objects: {}, edges: {} };
  for (const { table, id, values } of changes) {
    if (table === 'diagrams' && id === model.diagram.id) {
      Object.assign(patch.diagram, values);
    } else if (table === 'objects' || table === 'edges') {
      const element = patch[table][id] ?? model[table][id];
      if (element || values?.diagramId === model.diagram.id) {
        patch[table][id] = values && { ...element, ...values };
      }
    }
  }
  return patch;
}

// Models and histories are frozen on entry, which tells Immer not to traverse them.
export const editorSlice = createSlice({
  name: 'editor',
  initialState: {
    // Maps a diagramId to { model, history, openCount }. Links keep several diagrams open.
    sessions: {},
    pendingWriteCount: 0,
    saveErrorCode: null,
  },
  reducers: {
    diagramOpened(state, { payload: model }) {
      state.sessions[model.diagram.id] ??= {
        model: Object.freeze(model),
        history: EMPTY_HISTORY,
        openCount: 0,
      };
      state.sessions[model.diagram.id].openCount++;
    },
    diagramClosed(state, { payload: diagramId }) {
      const session = state.sessions[diagramId];
      session.openCount--;
      if (session.openCount === 0) {
        session.history = EMPTY_HISTORY;
      }
      releaseClosedSessions(state);
    },
    sessionEdited(state, { payload: { model, history } }) {
      const session = state.sessions[model.diagram.id];
      session.model = Object.freeze(model);
      session.history = Object.freeze(history);
    },
    saveStarted(state) {
      state.pendingWriteCount++;
    },
    saveFinished(state, { payload: errorCode }) {
      state.pendingWriteCount--;
      state.saveErrorCode = errorCode;
      releaseClosedSessions(state);
    },
  },
  extraReducers: builder => {
    builder.addCase(changesCommitted, (state, { payload: changes }) => {
      for (const [diagramId, { model }] of Object.entries(
        original(state).sessions,
      )) {
        const patch = convertToPatch(model, changes);
        if (!isEmptyPatch(patch)) {
          state.sessions[diagramId].model = Object.freeze(
            applyPatch(model, patch),
          );
          // Undo restores whole entities, so it would silently revert these changes.
          state.sessions[diagramId].history = EMPTY_HISTORY;
        }
      }
      // Unsaved edits precede every write, so they are stored now.
      state.saveErrorCode = null;
      releaseClosedSessions(state);
    });
  },
});

export const {
  diagramOpened,
  diagramClosed,
  sessionEdited,
  saveStarted,
  saveFinished,
} = editorSlice.actions;
