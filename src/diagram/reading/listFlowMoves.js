// A move is { kind, objectId, edgeId, pendingEdgeIds }; walkThrough.js describes the fields.
import { hasLabel } from '../model/localizedText';
import { listObjects } from '../model/queries';
import { getObjectType } from '../notations/registry';
import { getModelNotation, hasRole, isStepLike } from '../operations/roles';
import { getReadingGraph, getReadingScopeId } from './getReadingGraph';

export function createMove(kind, objectId, fields) {
  return { kind, objectId, edgeId: null, pendingEdgeIds: [], ...fields };
}

function isParallelSplit(model, object) {
  const fields = getModelNotation(model).wizard?.parallel;
  const isParallelVariant =
    fields?.objectType === object.objectType &&
    Object.entries(fields.builtIn ?? {}).every(
      ([key, value]) => object.builtIn[key] === value,
    );
  return isParallelVariant || hasRole(model, object, 'parallel');
}

/** The exits of a plain step are alternatives only if a label tells them apart. */
function isChoice(model, object, exits) {
  return (
    exits.length > 1 &&
    !isParallelSplit(model, object) &&
    (hasRole(model, object, 'decision') || exits.some(hasLabel))
  );
}

/** Returns the ids of the objects from which `objectId` is reached without a loop. */
function findUpstreamIds(model, objectId) {
  const { listEntries } = getReadingGraph(model);
  const ids = new Set([objectId]);
  ids.forEach(id => {
    listEntries(id).forEach(({ sourceId }) => ids.add(sourceId));
    const host = model.objects[model.objects[id].builtIn.hostId];
    if (host) {
      ids.add(host.id);
    }
  });
  return ids;
}

/** Follows `edge`, unless its target is a join that a pending branch has yet to reach. */
function followEdge(model, edge, pendingEdgeIds) {
  const otherIds = pendingEdgeIds.filter(
    id => model.edges[id].targetId !== edge.targetId,
  );
  const upstreamIds = findUpstreamIds(model, edge.targetId);
  const awaitedId = otherIds.find(id =>
    upstreamIds.has(model.edges[id].targetId),
  );
  if (awaitedId) {
    const swappedIds = otherIds.map(id => (id === awaitedId ? edge.id : id));
    return followEdge(model, model.edges[awaitedId], swappedIds);
  }
  return createMove('next', edge.targetId, {
    edgeId: edge.id,
    pendingEdgeIds: otherIds,
  });
}

/** At the end of a path, continues with a pending branch, or else behind the enclosing subprocess. */
function listResumingMoves(model, object, pendingEdgeIds) {
  const scopeId = getReadingScopeId(model, object);
  const edge = pendingEdgeIds
    .map(id => model.edges[id])
    .find(
      ({ targetId }) =>
        getReadingScopeId(model, model.objects[targetId]) === scopeId,
    );
  if (edge) {
    return [followEdge(model, edge, pendingEdgeIds)];
  }
  const scope = model.objects[scopeId];
  return scope && isStepLike(model, scope)
    ? [
        ...listBoundaryMoves(model, scope, pendingEdgeIds),
        ...listExitMoves(model, scope, pendingEdgeIds),
      ]
    : [createMove('next', null)];
}

function findContinuation(model, object) {
  return getObjectType(model, object).findContinuation?.(object, model);
}

function listExitMoves(model, object, pendingEdgeIds) {
  const exits = getReadingGraph(model).listExits(object.id);
  if (exits.length === 0) {
    const continuation = findContinuation(model, object);
    return continuation
      ? [createMove('next', continuation.id, { pendingEdgeIds })]
      : listResumingMoves(model, object, pendingEdgeIds);
  }
  if (isChoice(model, object, exits)) {
    return exits.map(edge => ({
      ...followEdge(model, edge, pendingEdgeIds),
      kind: 'branch',
      edgeId: edge.id,
    }));
  }
  const exitIds = exits.map(({ id }) => id);
  return [followEdge(model, exits[0], [...exitIds, ...pendingEdgeIds])];
}

function listBoundaryMoves(model, object, pendingEdgeIds) {
  return getReadingGraph(model)
    .listBoundaries(object.id)
    .map(({ id }) => createMove('boundary', id, { pendingEdgeIds }));
}

function listFirstSteps(model, scopeId) {
  return getReadingGraph(model)
    .listRoots(scopeId)
    .flatMap(root =>
      isStepLike(model, root) ? [root] : listFirstSteps(model, root.id),
    );
}

/** Returns a move to each start of a scope. A continuation, or a step that leads nowhere, counts only if there is no other. */
export function listStartMoves(model, scopeId, pendingEdgeIds = []) {
  const { listExits, listRoots } = getReadingGraph(model);
  const steps = listFirstSteps(model, scopeId);
  const continuations = new Set(
    listObjects(model).map(object => findContinuation(model, object)),
  );
  const leadingSteps = steps
    .filter(step => !continuations.has(step))
    .filter(({ id }) => listExits(id).length > 0 || listRoots(id).length > 0);
  const starts = leadingSteps.length > 0 ? leadingSteps : steps;
  const kind = starts.length > 1 ? 'start' : 'next';
  return starts.map(({ id }) => createMove(kind, id, { pendingEdgeIds }));
}

/** Returns the moves that can follow `move` along the flow. */
export function listFlowMoves(model, move) {
  const { visibleIds } = getReadingGraph(model);
  const object = model.objects[move.objectId];
  // An edit may have removed a branch since the split was passed.
  const pendingEdgeIds = move.pendingEdgeIds.filter(id =>
    visibleIds.has(model.edges[id]?.targetId),
  );
  const innerMoves = listStartMoves(model, object.id, pendingEdgeIds);
  return [
    ...listBoundaryMoves(model, object, pendingEdgeIds),
    ...(innerMoves.length > 0
      ? innerMoves
      : listExitMoves(model, object, pendingEdgeIds)),
  ];
}
