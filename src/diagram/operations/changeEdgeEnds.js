import { updateEdge } from '../model/draft';
import { fitEdge, omitEdges } from './refitEdges';

/** `ends` holds `sourceId`, `targetId` or both. The edge keeps its label, and its type where that fits. */
export function changeEdgeEnds(draft, edgeId, ends) {
  const edge = draft.edges[edgeId];
  const fittedEdge = fitEdge(omitEdges(draft, [edge]), { ...edge, ...ends });
  return updateEdge(draft, edgeId, fittedEdge);
}

export function reverseEdge(draft, edgeId) {
  const { sourceId, targetId } = draft.edges[edgeId];
  return changeEdgeEnds(draft, edgeId, {
    sourceId: targetId,
    targetId: sourceId,
  });
}
