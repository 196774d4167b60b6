/**
 * Returns the first point at which the ray from `origin` through `end` meets
 * the outline of a node at `bounds`, or `end` if the ray misses it.
 */
function findOutlinePoint(origin, end, outline, bounds) {
  const rayX = end.x - origin.x;
  const rayY = end.y - origin.y;
  let minRayRatio = Infinity;
  for (let index = 0; index < outline.length; index++) {
    const corner = outline[index];
    const nextCorner = outline[(index + 1) % outline.length];
    const sideX = nextCorner.x - corner.x;
    const sideY = nextCorner.y - corner.y;
    const offsetX = bounds.x + corner.x - origin.x;
    const offsetY = bounds.y + corner.y - origin.y;
    const determinant = rayX * sideY - rayY * sideX;
    const sideRatio = (offsetX * rayY - offsetY * rayX) / determinant;
    if (sideRatio >= -1e-6 && sideRatio <= 1 + 1e-6) {
      const rayRatio = (offsetX * sideY - offsetY * sideX) / determinant;
      if (rayRatio > 0 && rayRatio < minRayRatio) {
        minRayRatio = rayRatio;
      }
    }
  }
  return minRayRatio === Infinity
    ? end
    : { x: origin.x + rayX * minRayRatio, y: origin.y + rayY * minRayRatio };
}

/** Moves each edge end of `layout` along its segment onto the node's outline. */
export function clipEdgeEnds(graph, layout) {
  const outlines = new Map();
  graph.nodes.forEach(node => {
    if (node.outline) {
      outlines.set(node.id, node.outline);
    }
  });
  const clipEnd = (points, endIndex, neighborIndex, nodeId) => {
    const outline = outlines.get(nodeId);
    if (outline) {
      points[endIndex] = findOutlinePoint(
        points[neighborIndex],
        points[endIndex],
        outline,
        layout.nodes.get(nodeId),
      );
    }
  };
  graph.edges.forEach(edge => {
    const { points } = layout.edges.get(edge.id);
    clipEnd(points, 0, 1, edge.sourceId);
    clipEnd(points, points.length - 1, points.length - 2, edge.targetId);
  });
}
