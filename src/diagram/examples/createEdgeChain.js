/** Returns edge literals that join `objectIds` one after another. `label` goes on the first edge. */
export function createEdgeChain(edgeType, objectIds, label) {
  return objectIds.slice(1).map((targetId, index) => ({
    edgeType,
    sourceId: objectIds[index],
    targetId,
    label: index === 0 ? label : undefined,
  }));
}
