// Rules that hold in every flow notation, stated in terms of roles.
// `notation` is a parameter because the registry imports the definitions that use these rules.
import { listOutgoingEdges } from '../model/queries';
import { FLOW_NODE_ROLES } from './defineNotation';

export function getRole(notation, object) {
  return notation.objectTypes[object.objectType].role;
}

export function isFlowNode(notation, object) {
  const role = getRole(notation, object);
  return role === 'boundary' || FLOW_NODE_ROLES.includes(role);
}

/** Returns the id of the pool or subprocess around `object`, skipping lanes; null at the top level. */
export function getScopeId(notation, model, object) {
  let parent = model.objects[object.parentId];
  while (parent && getRole(notation, parent) === 'lane') {
    parent = model.objects[parent.parentId];
  }
  return parent?.id ?? null;
}

export function isInSameScope(notation, model, source, target) {
  return (
    source.parentId === target.parentId ||
    getScopeId(notation, model, source) === getScopeId(notation, model, target)
  );
}

export function hasEdge(model, source, target, edgeType) {
  return listOutgoingEdges(model, source.id).some(
    edge => edge.targetId === target.id && edge.edgeType === edgeType,
  );
}

function validateFlow(notation, model, source, target, edgeType) {
  const sourceRole = getRole(notation, source);
  const targetRole = getRole(notation, target);
  if (!isFlowNode(notation, source) || !isFlowNode(notation, target)) {
    return 'flows.refusals.flowJoinsSteps';
  }
  if (sourceRole === 'end') {
    return 'flows.refusals.leavesEnd';
  }
  if (targetRole === 'start') {
    return 'flows.refusals.entersStart';
  }
  if (targetRole === 'boundary') {
    return 'flows.refusals.entersBoundary';
  }
  if (!isInSameScope(notation, model, source, target)) {
    return 'flows.refusals.leavesScope';
  }
  // Several answers to one question may lead to the same step.
  if (sourceRole !== 'decision' && hasEdge(model, source, target, edgeType)) {
    return 'flows.refusals.alreadyConnected';
  }
  return null;
}

function validateAttachment(notation, model, source, target, edgeType) {
  const roles = [getRole(notation, source), getRole(notation, target)];
  if (source.id === target.id) {
    return 'flows.refusals.selfConnection';
  }
  if (roles.includes('lane')) {
    return 'flows.refusals.laneConnection';
  }
  if (!roles.includes('attachment')) {
    return 'flows.refusals.associationNeedsNote';
  }
  if (
    hasEdge(model, source, target, edgeType) ||
    hasEdge(model, target, source, edgeType)
  ) {
    return 'flows.refusals.alreadyConnected';
  }
  return null;
}

/** Judges a new edge whose type has role `flow`, or role `attachment` and no direction. */
export function validateFlowConnection(
  notation,
  model,
  source,
  target,
  edgeType,
) {
  const validateEdge =
    notation.edgeTypes[edgeType].role === 'flow'
      ? validateFlow
      : validateAttachment;
  return validateEdge(notation, model, source, target, edgeType);
}

/** The parent rule of a notation whose only containers are top-level lanes. */
export function validateLaneParent(notation, object, parent) {
  if (!parent) {
    return null;
  }
  if (getRole(notation, parent) !== 'lane') {
    return 'flows.refusals.parentIsNotLane';
  }
  return getRole(notation, object) === 'lane'
    ? 'flows.refusals.nestedLane'
    : null;
}
