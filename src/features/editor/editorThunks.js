import { listTimestampChanges, updateRow } from '../../database/changes';
import {
  applyPatch,
  editModel,
  isEmptyPatch,
} from '../../diagram/model/patches';
import { runWithReader } from '../storage/storageThunks';
import { writeUnsavedEdits } from '../storage/writeUnsavedEdits';
import { selectModel, selectSession } from './editorSelectors';
import { diagramOpened, sessionEdited } from './editorSlice';
import { recordEntry } from './undoHistory';

/** Once this has resolved, dispatch diagramClosed exactly once. */
export const openDiagram = diagramId => async (dispatch, getState) => {
  const openModel = selectModel(getState(), diagramId);
  await dispatch(
    openModel
      ? diagramOpened(openModel)
      : runWithReader(async reader =>
          dispatch(diagramOpened(await reader.readModel(diagramId))),
        ),
  );
};

const saveEdits =
  () =>
  (dispatch, getState, { database }) =>
    database.runExclusive(access => dispatch(writeUnsavedEdits(access)));

export const retrySave = saveEdits;

const publishEdit = (model, patch, history) => dispatch => {
  // The library slice holds its own copy of the diagram and project rows.
  const changes = [
    updateRow('diagrams', model.diagram.id, patch.diagram),
    ...listTimestampChanges(model.diagram),
  ];
  dispatch(sessionEdited({ model, history, patch, changes }));
  dispatch(saveEdits());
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
