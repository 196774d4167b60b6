// What Add next and Return add when the user picks no palette item.
import { addNext, addSibling, resolveAnchor } from './addNext';
import { listUpstreamObjects } from '../edges/linkIntoFlow';
import { findMatchingItem } from '../paletteItems';
import {
  getModelNotation,
  hasRole,
  isFlowEdge,
  listIncomingFlows,
  listOutgoingFlows,
} from '../roles';

/** Returns the palette item that follows `elementId`, or the first item when that is null. */
export function getNextItem(model, elementId) {
  const notation = getModelNotation(model);
  const anchor = resolveAnchor(model, elementId);
  return anchor
    ? notation.getSuccessorItem(model, anchor)
    : notation.getFirstItem(model);
}

export function canAddNext(model, elementId) {
  const edge = model.edges[elementId];
  return edge
    ? isFlowEdge(model, edge)
    : !hasRole(model, model.objects[elementId], 'end');
}

/** Returns the nearest split before `object` that has only one branch so far. */
function findOpenSplit(model, object) {
  return listUpstreamObjects(model, object).find(
    candidate =>
      hasRole(model, candidate, 'decision', 'parallel') &&
      listOutgoingFlows(model, candidate.id).length === 1 &&
      listIncomingFlows(model, candidate.id).length <= 1,
  );
}

/**
 * Adds what Return adds after `objectId` and returns it: a sibling of a tree node or lane, after
 * an end the missing branch of a split, and otherwise the next object. Null when nothing follows.
 */
export function addContinuation(draft, objectId) {
  const notation = getModelNotation(draft);
  const object = draft.objects[objectId];
  if (hasRole(draft, object, 'lane')) {
    return addNext(draft, objectId, { objectType: object.objectType });
  }
  if (notation.isTree && object.parentId) {
    const item =
      findMatchingItem(draft, object) ?? getNextItem(draft, object.parentId);
    return addSibling(draft, object, item.fields);
  }
  const anchor = hasRole(draft, object, 'end')
    ? findOpenSplit(draft, object)
    : object;
  return anchor
    ? addNext(draft, anchor.id, getNextItem(draft, anchor.id).fields)
    : null;
}
