import { listPatchChanges } from '../../database/changes';
import {
  applyPatch,
  editModel,
  isEmptyPatch,
} from '../../diagram/model/patches';
import { loadModel } from '../storage/storageThunks';
import { selectModel, selectSession } from './editorSelectors';
import {
  diagramOpened,
  saveFinished,
  saveStarted,
  sessionEdited,
} from './editorSlice';
import { recordEntry } from './undoHistory';

/** Once this has resolved, dispatch diagramClosed exactly once. */
export const openDiagram = diagramId => async (dispatch, getState) => {
  const model =
    selectModel(getState(), diagramId) ??
    (await dispatch(loadModel(diagramId)));
  dispatch(diagramOpened(model));
};

const saveChanges =
  changes =>
  async (dispatch, getState, { database }) => {
    dispatch(saveStarted());
    try {
      await database.saveEdit(changes);
      dispatch(saveFinished(null));
    } catch (error) {
      dispatch(saveFinished(error.code || 'unknown'));
    }
  };

export const retrySave = () => saveChanges([]);

const publishEdit = (model, patch, history) => dispatch => {
  const changes = listPatchChanges(model.diagram, patch);
  dispatch(sessionEdited({ model, history, changes }));
  dispatch(saveChanges(changes));
};

/**
 * Runs `operation(draft)` on an open diagram as one undo step, starts saving it, and synchronously
 * returns the operation's result. Consecutive edits with one `mergeKey` form one step.
 */
export const applyEdit =
  (diagramId, operation, { mergeKey = null } = {}) =>
  (dispatch, getState) => {
    const session = selectSession(getState(), diagramId);
    const { model, forward, inverse, result } = editModel(
      session.model,
      operation,
    );
    if (!isEmptyPatch(forward)) {
      const entry = { forward, inverse, mergeKey, timestamp: Date.now() };
      dispatch(
        publishEdit(model, forward, recordEntry(session.history, entry)),
      );
    }
    return result;
  };

export const undoEdit =
  (diagramId, { isRedoable = true } = {}) =>
  (dispatch, getState) => {
    const { model, history } = selectSession(getState(), diagramId);
    const [entry] = history.undoEntries.slice(-1);
    if (entry) {
      dispatch(
        publishEdit(applyPatch(model, entry.inverse), entry.inverse, {
          undoEntries: history.undoEntries.slice(0, -1),
          redoEntries: isRedoable ? [entry, ...history.redoEntries] : [],
        }),
      );
    }
  };

export const redoEdit = diagramId => (dispatch, getState) => {
  const { model, history } = selectSession(getState(), diagramId);
  const [entry, ...redoEntries] = history.redoEntries;
  if (entry) {
    dispatch(
      publishEdit(applyPatch(model, entry.forward), entry.forward, {
        undoEntries: [...history.undoEntries, entry],
        redoEntries,
      }),
    );
  }
};

/** Reverts the last step without a trace in the history, if it has `mergeKey`. */
export const discardEdit = (diagramId, mergeKey) => (dispatch, getState) => {
  const [entry] = selectSession(
    getState(),
    diagramId,
  ).history.undoEntries.slice(-1);
  if (entry?.mergeKey === mergeKey) {
    dispatch(undoEdit(diagramId, { isRedoable: false }));
  }
};
