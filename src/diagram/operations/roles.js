// Queries on a model in terms of roles, which is all that operations know of a notation.
import {
  listAncestors,
  listChildren,
  listIncomingEdges,
  listOutgoingEdges,
} from '../model/queries';
import { FLOW_NODE_ROLES } from '../notations/defineNotation';
import { getEdgeType, getNotation, getObjectType } from '../notations/registry';

export function getModelNotation(model) {
  return getNotation(model.diagram.type);
}

export function hasLayoutKind(model, layoutKind) {
  return getModelNotation(model).layoutKind === layoutKind;
}

/** True where `parentId` and `order`, not edges, decide an object's position. */
export function isOrderedLayout(model) {
  return getModelNotation(model).isTree || hasLayoutKind(model, 'grid');
}

/** `object` may also be a palette item's `fields`. */
export function hasRole(model, object, ...roles) {
  return roles.includes(getObjectType(model, object).role);
}

/** True for the nodes that edges order. Boundary objects are not among them. */
export function isStepLike(model, object) {
  return FLOW_NODE_ROLES.includes(getObjectType(model, object).role);
}

export function isFlowEdge(model, edge) {
  return getEdgeType(model, edge).role === 'flow';
}

export function listIncomingFlows(model, objectId) {
  return listIncomingEdges(model, objectId).filter(edge =>
    isFlowEdge(model, edge),
  );
}

export function listOutgoingFlows(model, objectId) {
  return listOutgoingEdges(model, objectId).filter(edge =>
    isFlowEdge(model, edge),
  );
}

/** Returns each edge that starts or ends at one of `objects`, once. */
export function listIncidentEdges(model, objects) {
  return [
    ...new Set(
      objects.flatMap(({ id }) => [
        ...listIncomingEdges(model, id),
        ...listOutgoingEdges(model, id),
      ]),
    ),
  ];
}

export function listNeighbors(model, object) {
  return listIncidentEdges(model, [object]).map(
    ({ sourceId, targetId }) =>
      model.objects[sourceId === object.id ? targetId : sourceId],
  );
}

export function listBoundaryObjects(model, host) {
  return listChildren(model, host.parentId).filter(
    ({ builtIn }) => builtIn.hostId === host.id,
  );
}

/** Returns `object` or its nearest ancestor with one of `roles`, or null. */
export function findEnclosing(model, object, ...roles) {
  return (
    [object, ...listAncestors(model, object.id)].find(candidate =>
      hasRole(model, candidate, ...roles),
    ) ?? null
  );
}

export function findBuiltInField(model, object, key) {
  return getObjectType(model, object).fields.find(field => field.key === key);
}

export function canHost(model, host, boundaryObject) {
  return findBuiltInField(model, boundaryObject, 'hostId')
    .listCandidates(boundaryObject, model)
    .some(({ id }) => id === host.id);
}
