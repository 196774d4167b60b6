// Add next in a layered diagram, where each edge type states something different.
import { connectObjects, validateEdge } from './connect';
import { getModelNotation, listIncomingFlows } from '../roles';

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
