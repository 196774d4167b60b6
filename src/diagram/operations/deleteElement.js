import { removeEdge, removeObject, updateObject } from '../model/draft';
import { listDescendants, listObjects } from '../model/queries';
import { assertAllowed } from './refusal';
import {
  getModelNotation,
  listBoundaryObjects,
  listIncidentEdges,
} from './roles';

/** Returns the objects that cannot exist without `object`: its descendants and boundary objects. */
export function listDependentObjects(model, object) {
  return [
    ...listDescendants(model, object.id),
    ...listBoundaryObjects(model, object),
  ];
}

export function validateDeletion(model, elementId) {
  const object = model.objects[elementId];
  return object
    ? getModelNotation(model).validateDeletion(model, object)
    : null;
}

function clearDanglingGroupIds(draft) {
  for (const { id, builtIn } of listObjects(draft)) {
    const { groupId, ...remainingValues } = builtIn;
    if (groupId && !draft.objects[groupId]) {
      updateObject(draft, id, { builtIn: remainingValues });
    }
  }
}

/** Deletes an edge, or an object with its dependent objects and all of their edges. */
export function deleteElement(draft, elementId) {
  assertAllowed(validateDeletion(draft, elementId));
  const object = draft.objects[elementId];
  if (!object) {
    removeEdge(draft, elementId);
    return;
  }
  const objects = [object, ...listDependentObjects(draft, object)];
  listIncidentEdges(draft, objects).forEach(({ id }) => removeEdge(draft, id));
  objects.forEach(({ id }) => removeObject(draft, id));
  clearDanglingGroupIds(draft);
}
