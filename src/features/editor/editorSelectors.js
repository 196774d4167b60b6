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
  if (editor.saveErrorCode) {
    return 'failed';
  }
  return editor.pendingWriteCount > 0 ? 'saving' : 'saved';
}
