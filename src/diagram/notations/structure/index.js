export const STRUCTURE_NOTATIONS = [];
