import { visitInBatches } from '../../../runSteps';

/** Returns the roots of `graph`. Each vertex is { node, edge, children }, with the edge from its parent. */
export function* buildForest(graph) {
  const vertices = new Map();
  yield* visitInBatches(graph.nodes, node =>
    vertices.set(node.id, { edge: null, node, children: [] }),
  );
  yield* visitInBatches(graph.edges, edge => {
    const child = vertices.get(edge.targetId);
    child.edge = edge;
    vertices.get(edge.sourceId).children.push(child);
  });
  return [...vertices.values()].filter(vertex => !vertex.edge);
}
