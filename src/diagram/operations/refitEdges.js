// Follow-on effect: an edge that a change makes invalid takes a type that fits, or the change is refused.
import { createDraft, removeEdge, updateEdge } from '../model/draft';
import { getFittingEdgeFields, validateEdge } from './connect';
import { listIncidentEdges } from './roles';

/** Returns a copy of `model` without `edges`, against which they can be judged as new ones. */
export function omitEdges(model, edges) {
  const copy = createDraft(model);
  edges.forEach(({ id }) => removeEdge(copy, id));
  return copy;
}

/** Returns `edge`, or a copy of another type, so that it is valid in `model`, which must not contain it. */
export function fitEdge(model, edge) {
  if (!validateEdge(model, edge)) {
    return edge;
  }
  return {
    ...edge,
    builtIn: {},
    sourceData: null,
    ...getFittingEdgeFields(model, edge.sourceId, edge.targetId),
  };
}

/**
 * Calls `changeObjects()`, then refits the edges of `objects`. An edge that was already invalid,
 * as an imported one can be, is left alone, so that it does not block the change.
 */
export function keepEdgesValid(draft, objects, changeObjects) {
  const incidentEdges = listIncidentEdges(draft, objects);
  const modelBefore = omitEdges(draft, incidentEdges);
  const validEdges = incidentEdges.filter(
    edge => !validateEdge(modelBefore, edge),
  );
  changeObjects();
  const modelAfter = { ...draft, edges: modelBefore.edges };
  for (const edge of validEdges) {
    const fittedEdge = fitEdge(modelAfter, edge);
    if (fittedEdge !== edge) {
      updateEdge(draft, edge.id, fittedEdge);
    }
  }
}
