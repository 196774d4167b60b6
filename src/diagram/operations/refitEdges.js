// Follow-on effect: an edge that a change makes invalid takes a type that fits, or the change is refused.
import { updateEdge } from '../model/draft';
import { listEdges } from '../model/queries';
import { listFittingEdgeItems, validateEdge } from './connect';
import { RefusalError } from './refusal';

// Keyed by the list of edges, which every edit to an edge replaces. Reusing a record reuses its index.
const reducedRecordCache = new WeakMap();
const MAX_CACHED_RECORD_COUNT = 16;

/** Returns a read-only `model` without `edgeId`, against which that edge can be judged as a new one. */
export function omitEdge(model, edgeId) {
  const edges = listEdges(model);
  let records = reducedRecordCache.get(edges);
  if (!records || records.size > MAX_CACHED_RECORD_COUNT) {
    records = new Map();
    reducedRecordCache.set(edges, records);
  }
  if (!records.has(edgeId)) {
    const { [edgeId]: omittedEdge, ...otherEdges } = model.edges;
    records.set(edgeId, otherEdges);
  }
  return { ...model, edges: records.get(edgeId) };
}

/**
 * Returns `edge`, or a copy of the one other type that fits `model`.
 * Where several types fit, each states something else, so it refuses rather than guesses.
 */
export function fitEdge(model, edge) {
  const { id, sourceId, targetId } = edge;
  const refusalKey = validateEdge(omitEdge(model, id), edge);
  if (!refusalKey) {
    return edge;
  }
  const { items } = listFittingEdgeItems(
    omitEdge(model, id),
    sourceId,
    targetId,
  );
  if (items.length !== 1) {
    throw new RefusalError(refusalKey);
  }
  return { ...edge, builtIn: {}, sourceData: null, ...items[0].fields };
}

/**
 * Calls `changeObjects()`, then refits `edges`. An edge that was already invalid,
 * as an imported one can be, is left alone, so that it does not block the change.
 */
export function keepEdgesValid(draft, edges, changeObjects) {
  const validEdges = edges.filter(
    edge => !validateEdge(omitEdge(draft, edge.id), edge),
  );
  changeObjects();
  for (const edge of validEdges) {
    const fittedEdge = fitEdge(draft, edge);
    if (fittedEdge !== edge) {
      updateEdge(draft, edge.id, fittedEdge);
    }
  }
}
