// Add next in a layered diagram, where each edge type states something different.
import { createObject } from '../model/entities';
import { listChildren } from '../model/queries';
import { connectObjects, validateEdge } from './connect';
import { validateContainment } from './placement';
import { getModelNotation, hasRole, listIncomingFlows } from './roles';

/** Prefers a container that is closed to `anchor` but open to `fields`, as a system boundary is after an actor. */
export function getNetworkParentId(model, anchor, fields) {
  const container = listChildren(model, anchor.parentId).findLast(
    candidate =>
      hasRole(model, candidate, 'container') &&
      validateContainment(model, anchor, candidate.id) &&
      !validateContainment(model, createObject(fields), candidate.id),
  );
  return container?.id ?? anchor.parentId;
}

/**
 * Joins the object to `anchor` or else to its predecessor, as a second use case joins the same actor.
 * Only the first edge item is used; where it fits neither, the object stays unconnected.
 */
export function linkIntoNetwork(draft, anchor, targetId) {
  const [{ fields }] = getModelNotation(draft).listEdgeItems(draft);
  const sourceId = [
    anchor.id,
    ...listIncomingFlows(draft, anchor.id).map(flow => flow.sourceId),
  ].find(id => !validateEdge(draft, { ...fields, sourceId: id, targetId }));
  if (sourceId) {
    connectObjects(draft, sourceId, targetId, fields);
  }
}
