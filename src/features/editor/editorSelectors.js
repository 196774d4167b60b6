export const selectSession = (state, diagramId) =>
  state.editor.sessions[diagramId];

export const selectModel = (state, diagramId) =>
  selectSession(state, diagramId)?.model;

export const selectCanUndo = (state, diagramId) =>
  selectSession(state, diagramId)?.history.undoEntries.length > 0;

export const selectCanRedo = (state, diagramId) =>
  selectSession(state, diagramId)?.history.redoEntries.length > 0;

/** Returns 'saved', 'saving' or 'failed'. */
export function selectSaveStatus({ editor }) {
  const sessions = Object.values(editor.sessions);
  if (sessions.some(({ hasSaveFailed }) => hasSaveFailed)) {
    return 'failed';
  }
  return sessions.some(({ unsavedPatches }) => unsavedPatches.length > 0)
    ? 'saving'
    : 'saved';
}
