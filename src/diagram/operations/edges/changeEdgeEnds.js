import { updateEdge } from '../../model/draft';
import { fitEdge } from './refitEdges';

/** `ends` holds `sourceId`, `targetId` or both. The edge keeps its label, and its type where that fits. */
export function changeEdgeEnds(draft, edgeId, ends) {
  const edge = fitEdge(draft, { ...draft.edges[edgeId], ...ends });
  return updateEdge(draft, edgeId, edge);
}

export function reverseEdge(draft, edgeId) {
  const { sourceId, targetId } = draft.edges[edgeId];
  return changeEdgeEnds(draft, edgeId, {
    sourceId: targetId,
    targetId: sourceId,
  });
}
