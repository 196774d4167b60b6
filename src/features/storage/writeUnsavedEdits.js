import { deleteRow, replaceRow, updateRow } from '../../database/changes';
import { selectSession } from '../editor/editorSelectors';
import { saveFailed, saveSucceeded } from '../editor/editorSlice';

/**
 * Returns one change for each row that `unsavedPatches` touch. Values come from the store, not from
 * the patches, so that a late write cannot revert what was edited or committed since.
 */
function listUnsavedChanges(library, { model, unsavedPatches }) {
  const diagram = library.diagrams[model.diagram.id];
  // A purged diagram has no rows to update.
  if (!diagram) {
    return [];
  }
  const project = library.projects[diagram.projectId];
  const listKeys = part => [
    ...new Set(unsavedPatches.flatMap(patch => Object.keys(patch[part]))),
  ];
  const diagramValues = Object.fromEntries(
    listKeys('diagram').map(field => [field, model.diagram[field]]),
  );
  return [
    ...['objects', 'edges'].flatMap(table =>
      listKeys(table).map(id =>
        model[table][id]
          ? replaceRow(table, model[table][id])
          : deleteRow(table, id),
      ),
    ),
    updateRow('diagrams', diagram.id, {
      ...diagramValues,
      updatedAt: diagram.updatedAt,
    }),
    updateRow('projects', project.id, { updatedAt: project.updatedAt }),
  ];
}

/**
 * Writes the unsaved edits of each diagram as a batch of its own, so that one that fails blocks no
 * other. Never rejects. `access` is the parameter of a database.runExclusive task.
 */
export const writeUnsavedEdits = access => async (dispatch, getState) => {
  for (const diagramId of Object.keys(getState().editor.sessions)) {
    const session = selectSession(getState(), diagramId);
    const patchCount = session?.unsavedPatches.length;
    if (patchCount > 0) {
      try {
        await access.writeChanges(
          listUnsavedChanges(getState().library, session),
        );
        dispatch(saveSucceeded({ diagramId, patchCount }));
      } catch {
        dispatch(saveFailed(diagramId));
      }
    }
  }
};
