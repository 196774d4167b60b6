import { updateObject } from '../../model/draft';
import {
  listAncestors,
  listDescendants,
  listObjects,
} from '../../model/queries';
import { expandAncestors } from './collapse';
import { getInnermostLaneId, validateContainment } from '../adding/placement';
import { keepEdgesValid } from '../edges/refitEdges';
import { assertAllowed } from '../refusal';
import { orderAfter } from './reorder';
import {
  hasRole,
  isOrderedLayout,
  listBoundaryObjects,
  listIncidentEdges,
  listNeighbors,
} from '../roles';

/** Judges the nesting alone. moveToParent also refuses when an edge of the object would fit no type. */
export function validateMove(model, objectId, parentId) {
  const object = model.objects[objectId];
  if (hasRole(model, object, 'boundary')) {
    return 'editor.refusals.boundaryFollowsHost';
  }
  const isCycle =
    parentId !== null &&
    (parentId === objectId ||
      listAncestors(model, parentId).some(({ id }) => id === objectId));
  return isCycle
    ? 'editor.refusals.ownDescendant'
    : validateContainment(model, object, parentId);
}

/** Returns the objects that may hold `objectId`, its current parent included. */
export function listParentCandidates(model, objectId) {
  return listObjects(model).filter(
    ({ id }) => !validateMove(model, objectId, id),
  );
}

/** Returns the notes and data that are joined to `object` and to nothing else. */
function listOwnAttachments(model, object) {
  return listNeighbors(model, object).filter(
    neighbor =>
      hasRole(model, neighbor, 'attachment') &&
      neighbor.parentId === object.parentId &&
      listNeighbors(model, neighbor).every(({ id }) => id === object.id),
  );
}

/** Returns the edges with exactly one end among `objects`. */
function listCrossingEdges(model, objects) {
  const ids = new Set(objects.map(({ id }) => id));
  return listIncidentEdges(model, objects).filter(
    ({ sourceId, targetId }) => ids.has(sourceId) !== ids.has(targetId),
  );
}

/** Moves an object with its content, boundary objects and own attachments. A `parentId` of null is the top level. */
export function moveToParent(draft, objectId, requestedParentId) {
  const object = draft.objects[objectId];
  const isLane = hasRole(draft, object, 'lane');
  const parentId = isLane
    ? requestedParentId
    : getInnermostLaneId(draft, requestedParentId);
  if (parentId === object.parentId) {
    return;
  }
  assertAllowed(validateMove(draft, objectId, parentId));
  const movedObjects = [
    object,
    ...listBoundaryObjects(draft, object),
    ...listOwnAttachments(draft, object).filter(
      attachment => !validateContainment(draft, attachment, parentId),
    ),
  ];
  keepEdgesValid(
    draft,
    listCrossingEdges(draft, [
      ...movedObjects,
      ...listDescendants(draft, objectId),
    ]),
    () =>
      movedObjects.forEach(({ id }) => updateObject(draft, id, { parentId })),
  );
  if (isLane || isOrderedLayout(draft)) {
    orderAfter(draft, objectId, null);
  }
  expandAncestors(draft, objectId);
}
