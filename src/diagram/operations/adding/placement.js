// Decides which lane, container or tree node receives an object.
import { addObject } from '../../model/draft';
import { createObject } from '../../model/entities';
import { listAncestors, listChildren, listObjects } from '../../model/queries';
import { getObjectType } from '../../notations/registry';
import { RefusalError } from '../refusal';
import { findEnclosing, getModelNotation, hasRole, isStepLike } from '../roles';

/** `object` need not be in `model`. A `parentId` of null is the top level. */
export function validateContainment(model, object, parentId) {
  const notation = getModelNotation(model);
  const parent = model.objects[parentId] ?? null;
  const canHoldObjects =
    !parent || notation.isTree || getObjectType(model, parent).isContainer;
  return canHoldObjects
    ? notation.validateParent(model, object, parent)
    : 'editor.refusals.notContainer';
}

/** Descends from a pool or lane through its first lanes, since only a lane without lanes shows steps. */
export function getInnermostLaneId(model, parentId) {
  const lane =
    parentId &&
    listChildren(model, parentId).find(child => hasRole(model, child, 'lane'));
  return lane ? getInnermostLaneId(model, lane.id) : parentId;
}

/** Returns the lane or pool of the newest step or, without steps, the first that accepts `fields`. */
export function findCurrentSwimlane(model, fields) {
  const objects = listObjects(model);
  const newestStep = objects.findLast(object => isStepLike(model, object));
  if (newestStep) {
    return findEnclosing(model, newestStep, 'lane', 'pool');
  }
  const newObject = createObject(fields);
  return (
    objects.find(
      object =>
        hasRole(model, object, 'lane', 'pool') &&
        !validateContainment(model, newObject, object.id),
    ) ?? null
  );
}

/** Returns the parent of an object that is added with nothing selected. */
export function getDefaultParentId(model, fields) {
  const parent =
    getModelNotation(model).getDefaultParent?.(model, fields) ??
    findCurrentSwimlane(model, fields);
  return parent?.id ?? null;
}

/** Tries `preferredId`, its ancestors, the top level and then the top-level objects, or refuses. */
export function getAcceptingParentId(model, object, preferredId) {
  const getIds = objects => objects.map(({ id }) => id);
  const parentId = [
    preferredId,
    ...(preferredId ? getIds(listAncestors(model, preferredId)) : []),
    null,
    ...getIds(listChildren(model, null)),
  ].find(id => id !== object.id && !validateContainment(model, object, id));
  if (parentId === undefined) {
    throw new RefusalError(validateContainment(model, object, preferredId));
  }
  return parentId;
}

/** Adds an object without edges in, or as near as allowed to, `preferredParentId`, and returns it. */
export function placeObject(draft, fields, preferredParentId) {
  const parentId = getAcceptingParentId(
    draft,
    createObject(fields),
    getInnermostLaneId(draft, preferredParentId),
  );
  return addObject(draft, { ...fields, parentId });
}
