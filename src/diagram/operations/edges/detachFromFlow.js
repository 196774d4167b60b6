import { removeEdge } from '../../model/draft';
import { changeEdgeEnds } from './changeEdgeEnds';
import { retargetFlows } from './refitEdges';
import { RefusalError } from '../refusal';
import { listIncomingFlows, listOutgoingFlows } from '../roles';

function hasText({ label, description }) {
  return Object.keys({ ...label, ...description }).length > 0;
}

function removeEdgeWithoutText(draft, edge) {
  if (hasText(edge)) {
    throw new RefusalError('editor.refusals.losesLabeledEdge');
  }
  removeEdge(draft, edge.id);
}

/** Removes each flow that would become a loop or repeat another one. */
function redirectFlows(draft, flows, targetId) {
  const connectedIds = new Set(
    listIncomingFlows(draft, targetId).map(({ sourceId }) => sourceId),
  );
  const keptFlows = [];
  for (const flow of flows) {
    const isDuplicate = !hasText(flow) && connectedIds.has(flow.sourceId);
    if (isDuplicate || flow.sourceId === targetId) {
      removeEdgeWithoutText(draft, flow);
    } else {
      keptFlows.push(flow);
      connectedIds.add(flow.sourceId);
    }
  }
  retargetFlows(draft, keptFlows, targetId);
}

/** Takes a step with at most one successor out of its flow, and joins its predecessors to that successor. */
export function detachFromFlow(draft, objectId) {
  const incomingFlows = listIncomingFlows(draft, objectId);
  const [outgoingFlow] = listOutgoingFlows(draft, objectId);
  if (!outgoingFlow || outgoingFlow.targetId === objectId) {
    incomingFlows.forEach(flow => removeEdgeWithoutText(draft, flow));
  } else if (hasText(outgoingFlow) && incomingFlows.length === 1) {
    const [incomingFlow] = incomingFlows;
    removeEdgeWithoutText(draft, incomingFlow);
    changeEdgeEnds(draft, outgoingFlow.id, { sourceId: incomingFlow.sourceId });
  } else {
    removeEdgeWithoutText(draft, outgoingFlow);
    redirectFlows(draft, incomingFlows, outgoingFlow.targetId);
  }
}
