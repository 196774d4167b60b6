import { selectModel } from '../editor/editorSelectors';
import { changesCommitted, libraryLoaded } from './storageActions';
import { writeUnsavedEdits } from './writeUnsavedEdits';

export const loadLibrary =
  () =>
  async (dispatch, getState, { database }) => {
    dispatch(libraryLoaded(await database.readLibrary()));
  };

/** Returns reads that include the edits of open diagrams, which the database may not have accepted yet. */
function createReader(access, getState) {
  function getLatestModel(storedModel) {
    const { id, updatedAt } = storedModel.diagram;
    const openModel = selectModel(getState(), id);
    return openModel
      ? { ...openModel, diagram: { ...openModel.diagram, updatedAt } }
      : storedModel;
  }

  function findOpenEntity(table, id) {
    return table === 'diagrams'
      ? selectModel(getState(), id)?.diagram
      : Object.values(getState().editor.sessions)
          .map(({ model }) => model[table]?.[id])
          .find(Boolean);
  }

  return {
    async readEntity(table, id) {
      const storedEntity = await access.readEntity(table, id);
      return findOpenEntity(table, id) ?? storedEntity;
    },
    async readModel(diagramId) {
      return getLatestModel(await access.readModel(diagramId));
    },
    async readBundle(projectId, options) {
      const bundle = await access.readBundle(projectId, options);
      return { ...bundle, models: bundle.models.map(getLatestModel) };
    },
  };
}

/** Resolves `task(reader)`, which runs after every earlier write and before every later one. */
export const runWithReader =
  task =>
  (dispatch, getState, { database }) =>
    database.runExclusive(access => task(createReader(access, getState)));

export const loadModel = diagramId =>
  runWithReader(reader => reader.readModel(diagramId));

/** Resolves { project, attributeDefinitions, models }. `options.includesDeleted` adds deleted diagrams. */
export const loadBundle = (projectId, options) =>
  runWithReader(reader => reader.readBundle(projectId, options));

/**
 * Like commitChanges, for changes that depend on current data. `listChanges(state, reader)` returns or
 * resolves them once every earlier write has reached `state`. It must read through `reader`, not dispatch.
 */
export const commitDerivedChanges =
  listChanges =>
  (dispatch, getState, { database }) =>
    database.runExclusive(async access => {
      await dispatch(writeUnsavedEdits(access));
      const reader = createReader(access, getState);
      const changes = await listChanges(getState(), reader);
      const { sessions } = getState().editor;
      await access.writeChanges(changes);
      dispatch(changesCommitted(changes, sessions));
      // A purge frees the space that a failed edit needs.
      await dispatch(writeUnsavedEdits(access));
    });

/**
 * Writes `changes` (see database/changes.js) atomically, then applies them to the store.
 * Rejects, with nothing changed, when the write fails. Undoable edits use applyEdit.
 */
export const commitChanges = changes => commitDerivedChanges(() => changes);
