import { visitInBatches } from '../runSteps';

const EPSILON = 1e-6;

/** An enlarged shape stretches in its middle, so its corners keep their form. */
function stretchCoordinate(value, measuredLength, length) {
  const distance = value - measuredLength / 2;
  if (distance < -EPSILON) {
    return value;
  }
  return value + (length - measuredLength) / (distance > EPSILON ? 1 : 2);
}

/** Returns the outline of `node`, relative to `bounds`, which a layout may have enlarged. */
export function fitOutline(node, bounds) {
  return node.width === bounds.width && node.height === bounds.height
    ? node.outline
    : node.outline.map(({ x, y }) => ({
        x: stretchCoordinate(x, node.width, bounds.width),
        y: stretchCoordinate(y, node.height, bounds.height),
      }));
}

/**
 * Returns the first point at which the ray from `origin` through `end` meets
 * the outline of a node at `bounds`, or `end` if the ray misses it.
 */
function findOutlinePoint(origin, end, outline, bounds) {
  const rayX = end.x - origin.x;
  const rayY = end.y - origin.y;
  const originX = origin.x - bounds.x;
  const originY = origin.y - bounds.y;
  let minRayRatio = Infinity;
  let previous = outline[outline.length - 1];
  // The sign of this cross product tells on which side of the ray a corner lies.
  let previousSide =
    (previous.x - originX) * rayY - (previous.y - originY) * rayX;
  for (let index = 0; index < outline.length; index++) {
    const corner = outline[index];
    const side = (corner.x - originX) * rayY - (corner.y - originY) * rayX;
    if (side * previousSide <= 0 && side !== previousSide) {
      const sideRatio = previousSide / (previousSide - side);
      const x = previous.x + (corner.x - previous.x) * sideRatio - originX;
      const y = previous.y + (corner.y - previous.y) * sideRatio - originY;
      const rayRatio = (x * rayX + y * rayY) / (rayX * rayX + rayY * rayY);
      if (rayRatio > 0 && rayRatio < minRayRatio) {
        minRayRatio = rayRatio;
      }
    }
    previous = corner;
    previousSide = side;
  }
  return minRayRatio === Infinity
    ? end
    : { x: origin.x + rayX * minRayRatio, y: origin.y + rayY * minRayRatio };
}

/** Moves each edge end of `layout` along its segment onto the node's outline. */
export function* clipEdgeEnds(graph, layout) {
  const outlinedNodes = new Map();
  graph.nodes.forEach(node => {
    if (node.outline) {
      outlinedNodes.set(node.id, node);
    }
  });
  const clipEnd = (points, endIndex, neighborIndex, nodeId) => {
    const node = outlinedNodes.get(nodeId);
    if (node) {
      const bounds = layout.nodes.get(nodeId);
      points[endIndex] = findOutlinePoint(
        points[neighborIndex],
        points[endIndex],
        fitOutline(node, bounds),
        bounds,
      );
    }
  };
  yield* visitInBatches(graph.edges, edge => {
    const { points } = layout.edges.get(edge.id);
    clipEnd(points, 0, 1, edge.sourceId);
    clipEnd(points, points.length - 1, points.length - 2, edge.targetId);
  });
}
