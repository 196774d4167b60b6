// Follow-on effect: an edge that a change makes invalid takes a type that fits, or the change is refused.
import { groupItems, indexById } from '../../collections';
import { updateEdge } from '../../model/draft';
import { listEdges } from '../../model/queries';
import { listFittingEdgeItems, validateEdge } from './connect';
import { RefusalError } from '../refusal';
import { hasLayoutKind, listIncidentEdges } from '../roles';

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

function getPairKey({ sourceId, targetId }) {
  return [sourceId, targetId].sort().join(' ');
}

/**
 * Like omitEdge, but keeps only the edges between the ends of `edge`, so its cost does not grow with
 * the diagram. Only the rules against cycles, in layered diagrams, read any other edge.
 */
function isolatePair(model, edgesByPair, edge) {
  const parallelEdges = (edgesByPair.get(getPairKey(edge)) ?? [])
    .filter(({ id }) => id !== edge.id)
    .map(({ id }) => model.edges[id]);
  return { ...model, edges: indexById(parallelEdges) };
}

/** `model` must not contain `edge`. */
function fitNewEdge(model, edge) {
  const refusalKey = validateEdge(model, edge);
  if (!refusalKey) {
    return edge;
  }
  const { items } = listFittingEdgeItems(model, edge.sourceId, edge.targetId);
  if (items.length !== 1) {
    throw new RefusalError(refusalKey);
  }
  return { ...edge, builtIn: {}, sourceData: null, ...items[0].fields };
}

/**
 * Returns `edge`, or a copy of the one other type that fits `model`.
 * Where several types fit, each states something else, so it refuses rather than guesses.
 */
export function fitEdge(model, edge) {
  return fitNewEdge(omitEdge(model, edge.id), edge);
}

/** Leads `flows` of a flow diagram to `targetId`, and fits each as fitEdge does. */
export function retargetFlows(draft, flows, targetId) {
  const edgesByPair = groupItems(
    listIncidentEdges(draft, [draft.objects[targetId]]).concat(
      flows.map(flow => ({ ...flow, targetId })),
    ),
    getPairKey,
  );
  for (const flow of flows) {
    const edge = { ...flow, targetId };
    const pairModel = isolatePair(draft, edgesByPair, edge);
    updateEdge(draft, edge.id, fitNewEdge(pairModel, edge));
  }
}

/**
 * Calls `changeObjects()`, then refits `edges`, which must hold all edges between any pair that one of them joins.
 * An edge that was already invalid, as an imported one can be, is left alone, so that it does not block the change.
 */
export function keepEdgesValid(draft, edges, changeObjects) {
  const edgesByPair = groupItems(edges, getPairKey);
  const getPairModel = edge => isolatePair(draft, edgesByPair, edge);
  const isValid = edge => !validateEdge(getPairModel(edge), edge);
  const validEdges = edges.filter(isValid);
  changeObjects();
  for (const edge of validEdges) {
    if (!isValid(edge)) {
      // Another type could close a cycle.
      const fittedEdge = hasLayoutKind(draft, 'layered')
        ? fitEdge(draft, edge)
        : fitNewEdge(getPairModel(edge), edge);
      updateEdge(draft, edge.id, fittedEdge);
    }
  }
}
