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

/** Returns what the patches of `entries` would write back, as sets. */
function collectReferences(entries) {
  const patches = entries.flatMap(({ forward, inverse }) => [forward, inverse]);
  const records = patches.flatMap(({ objects, edges }) => [objects, edges]);
  const elements = records.flatMap(Object.values).filter(Boolean);
  const collectKeys = maps =>
    new Set(maps.flatMap(map => Object.keys(map ?? {})));
  return {
    elementIds: collectKeys(records),
    diagramFields: collectKeys(patches.map(({ diagram }) => diagram)),
    definitionIds: collectKeys(elements.map(({ attributes }) => attributes)),
    linkedDiagramIds: new Set(elements.map(element => element.linkedDiagramId)),
    languages: collectKeys([
      ...patches.map(({ diagram }) => diagram.name),
      ...elements.flatMap(({ label, description }) => [label, description]),
    ]),
  };
}

function hasConflict(references, diagram, { table, id, values }) {
  switch (table) {
    case 'attributeDefinitions':
      return references.definitionIds.has(id);
    case 'diagrams':
      return id === diagram.id
        ? Object.keys(values ?? {}).some(field =>
            references.diagramFields.has(field),
          )
        : references.linkedDiagramIds.has(id) && Boolean(values?.deletedAt);
    case 'projects':
      return (
        id === diagram.projectId &&
        Boolean(values?.languages) &&
        [...references.languages].some(code => !values.languages.includes(code))
      );
    default:
      return references.elementIds.has(id);
  }
}

/**
 * Undo and redo restore whole entities. This is true when that could overwrite committed `changes`, or
 * bring back a value of a changed attribute, a link to a deleted diagram or text in a removed language.
 */
export function canRevertChanges(history, diagram, changes) {
  // Settings are written while the user types, and no entity depends on them.
  if (changes.every(({ table }) => table === 'settings')) {
    return false;
  }
  const references = collectReferences([
    ...history.undoEntries,
    ...history.redoEntries,
  ]);
  return changes.some(change => hasConflict(references, diagram, change));
}
