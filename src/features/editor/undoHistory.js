// An entry is { forward, inverse, mergeKey, timestamp }.
import { mergePatches } from '../../diagram/model/patches';

const MAX_UNDO_STEP_COUNT = 100;

export const EMPTY_HISTORY = Object.freeze({
  undoEntries: [],
  redoEntries: [],
});

/** Clears redo. An entry with the `mergeKey` of the previous one joins it. */
export function recordEntry({ undoEntries }, entry) {
  const previous = undoEntries[undoEntries.length - 1];
  if (entry.mergeKey && entry.mergeKey === previous?.mergeKey) {
    const mergedEntry = {
      ...entry,
      forward: mergePatches(previous.forward, entry.forward),
      inverse: mergePatches(entry.inverse, previous.inverse),
    };
    return {
      undoEntries: [...undoEntries.slice(0, -1), mergedEntry],
      redoEntries: [],
    };
  }
  return {
    undoEntries: [...undoEntries, entry].slice(-MAX_UNDO_STEP_COUNT),
    redoEntries: [],
  };
}
