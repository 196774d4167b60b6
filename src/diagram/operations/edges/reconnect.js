// Closes the gap that a deleted step leaves in its flow.
import { addEdge, updateEdge } from '../../model/draft';
import { deleteElement } from '../deleteElement';
import { fitEdge } from './refitEdges';
import { findRefusal, RefusalError } from '../refusal';
import { listIncomingFlows, listOutgoingFlows } from '../roles';

/** Adds the result of findBypassEdge, once the step is deleted. */
export function addBypassEdge(draft, edge) {
  if (!draft.objects[edge.sourceId] || !draft.objects[edge.targetId]) {
    throw new RefusalError('editor.refusals.endDeleted');
  }
  addEdge(draft, fitEdge(draft, edge));
  return updateEdge(draft, edge.id, { order: edge.order });
}

/**
 * Returns the edge that would join the one predecessor of `objectId` to its one successor, or null.
 * It is the incoming flow with a new target, so a branch keeps its label and position.
 */
export function findBypassEdge(model, objectId) {
  const incomingFlows = listIncomingFlows(model, objectId);
  const outgoingFlows = listOutgoingFlows(model, objectId);
  if (incomingFlows.length !== 1 || outgoingFlows.length !== 1) {
    return null;
  }
  const edge = { ...incomingFlows[0], targetId: outgoingFlows[0].targetId };
  const isAllowed =
    edge.sourceId !== edge.targetId &&
    !findRefusal(model, draft => {
      deleteElement(draft, objectId);
      addBypassEdge(draft, edge);
    });
  return isAllowed ? edge : null;
}
