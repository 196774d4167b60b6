export const BPMN_NOTATIONS = [];
