/** The setting that holds the wizard's unfinished input for a diagram, or null. */
export const getDraftSettingName = diagramId => `wizardDraft:${diagramId}`;
