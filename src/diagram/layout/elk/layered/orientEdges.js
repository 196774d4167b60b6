/** Returns the ids from the outermost container of `nodeId` down to `nodeId`. */
export function listPathIds(nodesById, nodeId) {
  const pathIds = [];
  for (let id = nodeId; id; id = nodesById[id].parentId) {
    pathIds.unshift(id);
  }
  return pathIds;
}

/** Returns the two siblings that are or contain the ends; one is undefined if an end contains the other. */
function findSiblingIds(nodesById, { sourceId, targetId }) {
  const sourcePath = listPathIds(nodesById, sourceId);
  const targetPath = listPathIds(nodesById, targetId);
  const depth = sourcePath.filter(
    (id, index) => id === targetPath[index],
  ).length;
  return [sourcePath[depth], targetPath[depth]];
}

function isReachable(successorIds, startId, endId) {
  const visitedIds = new Set([startId]);
  for (const id of visitedIds) {
    successorIds.get(id).forEach(successorId => visitedIds.add(successorId));
  }
  return visitedIds.has(endId);
}

function getPriority(edge) {
  return Number(edge.isReversed) - Number(edge.role === 'attachment');
}

/**
 * Returns the set of edges whose target comes first. Cycles are broken here, between containers
 * too, because elkjs would as soon turn an inheritance around as an association. The edge that
 * closes a cycle is turned, so a new edge never reorders the existing ones.
 */
export function findBackwardEdges(nodesById, edges) {
  const successorIds = new Map(Object.keys(nodesById).map(id => [id, []]));
  const backwardEdges = new Set();
  for (const edge of [...edges].sort(
    (a, b) => getPriority(b) - getPriority(a),
  )) {
    const [sourceId, targetId] = findSiblingIds(nodesById, edge);
    if (sourceId && targetId) {
      const isBackward = edge.isReversed
        ? !isReachable(successorIds, sourceId, targetId)
        : isReachable(successorIds, targetId, sourceId);
      if (isBackward) {
        backwardEdges.add(edge);
        successorIds.get(targetId).push(sourceId);
      } else {
        successorIds.get(sourceId).push(targetId);
      }
    }
  }
  return backwardEdges;
}
