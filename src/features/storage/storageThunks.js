import { selectModel } from '../editor/editorSelectors';
import { changesCommitted, libraryLoaded } from './storageActions';

export const loadLibrary =
  () =>
  async (dispatch, getState, { database }) => {
    dispatch(libraryLoaded(await database.readLibrary()));
  };

/**
 * Writes `changes` (see database/changes.js) atomically, then applies them to the store.
 * Rejects, with nothing changed, when the write fails. Undoable edits use applyEdit.
 */
export const commitChanges =
  changes =>
  async (dispatch, getState, { database }) => {
    await database.writeChanges(changes);
    dispatch(changesCommitted(changes));
  };

/** An open diagram may hold edits that the database has not accepted yet. */
function getLatestModel(state, storedModel) {
  const { id, updatedAt } = storedModel.diagram;
  const openModel = selectModel(state, id);
  return openModel
    ? { ...openModel, diagram: { ...openModel.diagram, updatedAt } }
    : storedModel;
}

export const loadModel =
  diagramId =>
  async (dispatch, getState, { database }) => {
    const model = await database.readModel(diagramId);
    return getLatestModel(getState(), model);
  };

/** Resolves { project, attributeDefinitions, models }. `options.includesDeleted` adds deleted diagrams. */
export const loadBundle =
  (projectId, options) =>
  async (dispatch, getState, { database }) => {
    const bundle = await database.readBundle(projectId, options);
    return {
      ...bundle,
      models: bundle.models.map(model => getLatestModel(getState(), model)),
    };
  };
