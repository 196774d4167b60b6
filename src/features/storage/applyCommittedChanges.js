import { isPlainObject } from '@reduxjs/toolkit';
import { applyPatch, isEmptyPatch } from '../../diagram/model/patches';

/** A three-way merge by key. Where both sides changed `base`, `edited` is the newer one. */
function mergeValues(base, edited, committed) {
  if (edited === base) {
    return committed;
  }
  if (![base, edited, committed].every(isPlainObject)) {
    return edited;
  }
  return Object.fromEntries(
    Object.keys({ ...edited, ...committed })
      .map(key => [key, mergeValues(base[key], edited[key], committed[key])])
      .filter(([, value]) => value !== undefined),
  );
}

/** Returns the part of `changes` that affects `model`, as a patch. */
function convertToPatch(model, changes) {
  const patch = { diagram: {}, objects: {}, edges: {} };
  for (const { table, id, values } of changes) {
    if (table === 'diagrams' && id === model.diagram.id) {
      Object.assign(patch.diagram, values);
    } else if (table === 'objects' || table === 'edges') {
      const element = patch[table][id] ?? model[table][id];
      if (element || values?.diagramId === model.diagram.id) {
        patch[table][id] = values && { ...element, ...values };
      }
    }
  }
  return patch;
}

/** Returns the open `model` with `changes`, and with the edits made since their write began on `baseModel`. */
export function applyCommittedChanges(model, baseModel, changes) {
  const patch = convertToPatch(baseModel, changes);
  return isEmptyPatch(patch)
    ? model
    : mergeValues(baseModel, model, applyPatch(baseModel, patch));
}
