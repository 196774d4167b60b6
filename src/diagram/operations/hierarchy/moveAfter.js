import { getScopeId } from '../../notations/flowRules';
import { detachFromFlow } from '../edges/detachFromFlow';
import { linkAfter, splitEdge } from '../edges/linkIntoFlow';
import { moveToParent, validateMove } from './moveToParent';
import { assertAllowed } from '../refusal';
import { orderAfter } from './reorder';
import {
  getModelNotation,
  hasLayoutKind,
  hasRole,
  isFlowEdge,
  isOrderedLayout,
  listOutgoingFlows,
} from '../roles';

const MOVABLE_ROLES = ['step', 'decision', 'parallel', 'end'];
const PREDECESSOR_ROLES = ['start', 'step', 'decision', 'parallel', 'boundary'];

/** True for a tree node, a grid item, and a step of a flow that has at most one successor. */
export function canMoveAfter(model, objectId) {
  const object = model.objects[objectId];
  if (isOrderedLayout(model)) {
    return hasLayoutKind(model, 'grid') || object.parentId !== null;
  }
  return (
    hasLayoutKind(model, 'flow') &&
    hasRole(model, object, ...MOVABLE_ROLES) &&
    listOutgoingFlows(model, objectId).length <= 1
  );
}

/** Judges the target alone. moveAfter also refuses when the new edges would be invalid. */
export function validateMoveAfter(model, objectId, targetId) {
  if (!canMoveAfter(model, objectId)) {
    return 'editor.refusals.notMovable';
  }
  const edge = model.edges[targetId];
  const target = model.objects[edge?.sourceId ?? targetId];
  if (target.id === objectId || edge?.targetId === objectId) {
    return 'editor.refusals.alreadyThere';
  }
  const canPrecede = isOrderedLayout(model)
    ? !edge
    : hasRole(model, target, ...PREDECESSOR_ROLES) &&
      (!edge || isFlowEdge(model, edge));
  return canPrecede
    ? validateMove(model, objectId, target.parentId)
    : 'editor.refusals.nothingFollows';
}

/**
 * Takes a step out of its flow and inserts it after the object, or into the edge, `targetId`.
 * It keeps its lane inside one pool. In a tree or grid, the object becomes the target's next sibling.
 */
export function moveAfter(draft, objectId, targetId) {
  assertAllowed(validateMoveAfter(draft, objectId, targetId));
  const edge = draft.edges[targetId];
  const target = draft.objects[edge?.sourceId ?? targetId];
  if (isOrderedLayout(draft)) {
    moveToParent(draft, objectId, target.parentId);
    orderAfter(draft, objectId, targetId);
    return;
  }
  detachFromFlow(draft, objectId);
  const getScope = object => getScopeId(getModelNotation(draft), draft, object);
  if (getScope(draft.objects[objectId]) !== getScope(target)) {
    moveToParent(draft, objectId, target.parentId);
  }
  if (edge) {
    splitEdge(draft, edge, objectId);
  } else {
    linkAfter(draft, target, objectId);
  }
}
