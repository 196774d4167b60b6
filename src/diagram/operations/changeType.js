import { removeEdge, updateObject } from '../model/draft';
import { listChildren } from '../model/queries';
import { getObjectType } from '../notations/registry';
import { linkIntoNetwork } from './edges/linkIntoNetwork';
import {
  filterBuiltIn,
  findMatchingItem,
  listVariantKeys,
  STYLE_KEYS,
} from './paletteItems';
import { getAcceptingParentId, validateContainment } from './adding/placement';
import { keepEdgesValid } from './edges/refitEdges';
import { assertAllowed, findRefusal, RefusalError } from './refusal';
import {
  canHost,
  getModelNotation,
  hasLayoutKind,
  hasRole,
  isStepLike,
  listBoundaryObjects,
  listIncidentEdges,
} from './roles';

/** A step can become another kind of step, and a note another attachment, but neither a lane. */
export function isSameFamily(model, object, fields) {
  return (
    getModelNotation(model).isTree ||
    hasRole(model, fields, getObjectType(model, object).role) ||
    (isStepLike(model, object) && isStepLike(model, fields))
  );
}

/** Keeps the values that the new type also has, except those by which its palette items differ. */
function convertBuiltIn(model, object, fields) {
  const objectType = getObjectType(model, fields);
  const variantKeys = listVariantKeys(
    getModelNotation(model)
      .listPaletteItems(model)
      .filter(item => item.fields.objectType === fields.objectType),
  );
  const isKept = key =>
    !variantKeys.includes(key) &&
    (objectType.fields.some(field => field.key === key) ||
      (key === 'isCollapsed' && objectType.isCollapsible));
  return { ...filterBuiltIn(object, isKept), ...fields.builtIn };
}

/** Keeps a style that the user chose, and drops one that came with the previous palette item. */
function convertStyle(model, object, fields) {
  const previousFields = findMatchingItem(model, object)?.fields ?? {};
  return Object.fromEntries(
    STYLE_KEYS.map(key => [
      key,
      fields[key] ?? (previousFields[key] ? null : object[key]),
    ]),
  );
}

function assertKeepsDependents(model, object) {
  for (const child of listChildren(model, object.id)) {
    assertAllowed(validateContainment(model, child, object.id));
  }
  const losesBoundaryObject = listBoundaryObjects(model, object).some(
    boundaryObject => !canHost(model, object, boundaryObject),
  );
  if (losesBoundaryObject) {
    throw new RefusalError('editor.refusals.hasBoundaryObjects');
  }
}

/** Gives an object a palette item's `fields`. It keeps its texts, attributes, content and edges. */
export function changeObjectType(draft, objectId, fields) {
  const object = draft.objects[objectId];
  if (!isSameFamily(draft, object, fields)) {
    throw new RefusalError('editor.refusals.differentFamily');
  }
  const changedObject = {
    ...object,
    ...convertStyle(draft, object, fields),
    objectType: fields.objectType,
    builtIn: convertBuiltIn(draft, object, fields),
  };
  if (getModelNotation(draft).isTree) {
    assertAllowed(validateContainment(draft, changedObject, object.parentId));
  }
  const parentId = getAcceptingParentId(draft, changedObject, object.parentId);
  keepEdgesValid(draft, listIncidentEdges(draft, [object]), () =>
    updateObject(draft, objectId, { ...changedObject, parentId }),
  );
  assertKeepsDependents(draft, draft.objects[objectId]);
}

/**
 * Changes the type of an object that Add next just put after `anchorId`. In a layered diagram its
 * edge is chosen anew, since a converted one would state a relation that the user never drew.
 */
export function changeNewObjectType(draft, objectId, anchorId, fields) {
  const anchor = draft.objects[anchorId];
  const shouldRelink =
    hasLayoutKind(draft, 'layered') &&
    anchor &&
    [anchor, fields].every(object => isStepLike(draft, object));
  if (shouldRelink) {
    for (const { id } of listIncidentEdges(draft, [draft.objects[objectId]])) {
      removeEdge(draft, id);
    }
  }
  changeObjectType(draft, objectId, fields);
  if (shouldRelink) {
    linkIntoNetwork(draft, anchor, objectId);
  }
}

/** Returns the palette items that changeObjectType accepts for `objectId`. */
export function listReplacementItems(model, objectId) {
  return getModelNotation(model)
    .listPaletteItems(model)
    .filter(
      ({ fields }) =>
        !findRefusal(model, draft => changeObjectType(draft, objectId, fields)),
    );
}
