// A patch is { diagram, objects, edges }. `diagram` holds the changed fields.
// `objects` and `edges` map an id to the whole entity, or to null for a removal.
import { createDraft } from './draft';

const PATCH_KEYS = ['diagram', 'objects', 'edges'];

function diffRecords(before, after) {
  const forward = {};
  const inverse = {};
  if (before !== after) {
    for (const key in after) {
      if (after[key] !== before[key]) {
        forward[key] = after[key];
        inverse[key] = before[key] ?? null;
      }
    }
    for (const key in before) {
      if (after[key] === undefined) {
        forward[key] = null;
        inverse[key] = before[key];
      }
    }
  }
  return { forward, inverse };
}

function patchRecord(record, changes) {
  const ids = Object.keys(changes);
  if (ids.length === 0) {
    return record;
  }
  const result = { ...record, ...changes };
  ids.filter(id => changes[id] === null).forEach(id => delete result[id]);
  return result;
}

/** Runs `operation(draft)`. Returns the new model, both patches and the operation's result. */
export function editModel(model, operation) {
  const draft = createDraft(model);
  const result = operation(draft);
  const forward = {};
  const inverse = {};
  for (const key of PATCH_KEYS) {
    const difference = diffRecords(model[key], draft[key]);
    forward[key] = difference.forward;
    inverse[key] = difference.inverse;
  }
  return { model: { ...draft }, forward, inverse, result };
}

export function applyPatch(model, patch) {
  return {
    diagram: { ...model.diagram, ...patch.diagram },
    objects: patchRecord(model.objects, patch.objects),
    edges: patchRecord(model.edges, patch.edges),
  };
}

/** Returns one patch with the effect of `first` followed by `second`. */
export function mergePatches(first, second) {
  return Object.fromEntries(
    PATCH_KEYS.map(key => [key, { ...first[key], ...second[key] }]),
  );
}

export function isEmptyPatch(patch) {
  return PATCH_KEYS.every(key => Object.keys(patch[key]).length === 0);
}
