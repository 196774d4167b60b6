// Joins an object that has no flows yet to an existing flow.
import { changeEdgeEnds } from './changeEdgeEnds';
import { canConnect, connectObjects, validateEdge } from './connect';
import { filterBuiltIn, listVariantKeys } from '../paletteItems';
import { retargetFlows } from './refitEdges';
import { RefusalError } from '../refusal';
import {
  getModelNotation,
  hasRole,
  isFlowEdge,
  listIncomingFlows,
  listOutgoingFlows,
} from '../roles';

/** Returns the fields that decide how `edge` looks, without conditions, multiplicities and the like. */
function getEdgeStyle(model, edge) {
  const { edgeType, arrowHead, color } = edge;
  const keys = listVariantKeys(getModelNotation(model).listEdgeItems(model));
  const builtIn = filterBuiltIn(edge, key => keys.includes(key));
  return { edgeType, arrowHead, color, builtIn };
}

/** `edge` becomes the first half, so a branch keeps its label and position. The second half looks the same. */
export function splitEdge(draft, edge, objectId) {
  if (!isFlowEdge(draft, edge)) {
    throw new RefusalError('editor.refusals.cannotSplit');
  }
  const { targetId, edgeType } = edge;
  changeEdgeEnds(draft, edge.id, { targetId: objectId });
  if (validateEdge(draft, { sourceId: objectId, targetId, edgeType })) {
    connectObjects(draft, objectId, targetId);
  } else {
    connectObjects(draft, objectId, targetId, getEdgeStyle(draft, edge));
  }
}

/** Inserts before the one successor of a step. An object that cannot lead there, such as an end, gets a branch. */
export function linkAfter(draft, anchor, objectId) {
  const flows = listOutgoingFlows(draft, anchor.id);
  const isInsertion =
    flows.length === 1 &&
    !hasRole(draft, anchor, 'decision', 'parallel') &&
    canConnect(draft, objectId, flows[0].targetId);
  if (isInsertion) {
    splitEdge(draft, flows[0], objectId);
  } else {
    connectObjects(draft, anchor.id, objectId);
  }
}

/** Leads every flow that enters `anchor` through the object. */
export function linkBefore(draft, anchor, objectId) {
  retargetFlows(draft, listIncomingFlows(draft, anchor.id), objectId);
  connectObjects(draft, objectId, anchor.id);
}

/** Returns `object` and the objects from which flows lead to it, nearest first. */
export function listUpstreamObjects(model, object) {
  const objects = new Set([object]);
  // A Set's iterator also visits the entries that the loop adds.
  for (const { id } of objects) {
    for (const { sourceId } of listIncomingFlows(model, id)) {
      objects.add(model.objects[sourceId]);
    }
  }
  return [...objects];
}
