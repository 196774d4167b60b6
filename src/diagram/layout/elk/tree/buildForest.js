/** Returns the roots of `graph`. Each vertex is { node, edge, children }, with the edge from its parent. */
export function buildForest(graph) {
  const vertices = new Map(
    graph.nodes.map(node => [node.id, { node, edge: null, children: [] }]),
  );
  for (const edge of graph.edges) {
    const child = vertices.get(edge.targetId);
    child.edge = edge;
    vertices.get(edge.sourceId).children.push(child);
  }
  return [...vertices.values()].filter(vertex => !vertex.edge);
}
