const UNVISITED = 0;
const ON_STACK = 1;
const FINISHED = 2;

function searchDepthFirst(rootVertex) {
  const vertexStack = [rootVertex];
  const indexStack = [0];
  rootVertex.visitState = ON_STACK;
  let top = 0;
  while (top >= 0) {
    const vertex = vertexStack[top];
    if (indexStack[top] === vertex.outgoing.length) {
      vertex.visitState = FINISHED;
      top--;
      continue;
    }
    const constraint = vertex.outgoing[indexStack[top]++];
    const { to } = constraint;
    if (to.visitState === ON_STACK) {
      constraint.isBack = true;
      to.pendingCount--;
      to.flowCount -= constraint.edge ? 1 : 0;
    } else if (to.visitState === UNVISITED) {
      to.visitState = ON_STACK;
      top++;
      vertexStack[top] = to;
      indexStack[top] = 0;
    }
  }
}

/**
 * Sets `isBack` on the constraints that close a cycle. The search begins at
 * start nodes, then at other sources, then at the first node of each cycle.
 */
export function markBackEdges(vertices) {
  const visitVertex = vertex => {
    if (vertex.visitState === UNVISITED && vertex.node.scope.entry) {
      visitVertex(vertex.node.scope.entry);
    }
    if (vertex.visitState === UNVISITED) {
      searchDepthFirst(vertex);
    }
  };
  const sources = vertices.filter(vertex => vertex.pendingCount === 0);
  vertices
    .filter(({ node }) => node.role === 'start' && !node.scope.entry)
    .forEach(visitVertex);
  sources.forEach(visitVertex);
  for (const vertex of vertices) {
    visitVertex(vertex);
  }
}
