import { hasLabel } from '../model/localizedText';
import { listObjects } from '../model/queries';
import { isFlowNode } from '../notations/flowRules';
import { listUpstreamObjects } from '../operations/edges/linkIntoFlow';
import {
  getModelNotation,
  hasRole,
  listIncomingFlows,
  listOutgoingFlows,
} from '../operations/roles';

const isSwimlane = (model, object) => hasRole(model, object, 'lane', 'pool');

/** Returns the one flow that new steps after `anchor` interrupt, or null when they form a new branch. */
function findInterruptedFlow(model, anchor) {
  const flows = listOutgoingFlows(model, anchor.id);
  if (flows.length !== 1) {
    return null;
  }
  const isJoin =
    listIncomingFlows(model, anchor.id).length > 1 && !hasLabel(flows[0]);
  return isJoin || !hasRole(model, anchor, 'decision', 'parallel')
    ? flows[0]
    : null;
}

/**
 * Describes where steps go while `selectedId` is selected:
 * - position: 'after' or 'before' the flow node `anchor`, or 'newFlow', in the swimlane `anchor` if any
 * - flows: the existing edges that will lead to the first step
 * - successor: the object that follows the last step, or null
 * - hasLanes: the steps can be put in lanes
 */
export function findInsertionPoint(model, selectedId) {
  const notation = getModelNotation(model);
  const anchor = model.objects[selectedId];
  const hasLaneType = Boolean(notation.wizard.lane);
  if (!anchor || !isFlowNode(notation, anchor)) {
    return {
      position: 'newFlow',
      anchor: anchor && isSwimlane(model, anchor) ? anchor : null,
      flows: [],
      successor: null,
      hasLanes: hasLaneType,
    };
  }
  const parent = model.objects[anchor.parentId];
  const hasLanes = hasLaneType && (!parent || isSwimlane(model, parent));
  if (hasRole(model, anchor, 'end')) {
    const flows = listIncomingFlows(model, anchor.id);
    return { position: 'before', anchor, flows, successor: anchor, hasLanes };
  }
  const flow = findInterruptedFlow(model, anchor);
  return {
    position: 'after',
    anchor,
    flows: flow ? [flow] : [],
    successor: flow && model.objects[flow.targetId],
    hasLanes,
  };
}

/** Returns [who, recipient] for a notation with `participantKeys`: those of the nearest earlier task, or else of the first. */
export function getDefaultParticipants(model, anchor, words) {
  const { participantKeys } = getModelNotation(model).wizard;
  const upstreamObjects = anchor ? listUpstreamObjects(model, anchor) : [];
  return (
    [...upstreamObjects, ...listObjects(model)]
      .map(({ builtIn }) => participantKeys.map(key => builtIn[key]))
      .find(names => names.every(Boolean)) ?? words.participants
  );
}
