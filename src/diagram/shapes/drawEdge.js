import { drawMarker } from './edgeMarkers';
import { formatPoint } from './paths';
import { drawPath, STROKE_WIDTH } from './primitives';

const CORNER_RADIUS = 8;
const DOUBLE_LINE_OFFSET = 2;

function formatPointToward(corner, neighbor, distance) {
  const ratio =
    distance / (Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y) || 1);
  return formatPoint(
    corner.x + (neighbor.x - corner.x) * ratio,
    corner.y + (neighbor.y - corner.y) * ratio,
  );
}

/** Joins `points` with straight segments and rounded corners. */
function buildRoundedPath(points, cornerRadius = CORNER_RADIUS) {
  let d = `M${formatPoint(points[0].x, points[0].y)}`;
  for (let index = 1; index < points.length - 1; index++) {
    const previous = points[index - 1];
    const corner = points[index];
    const next = points[index + 1];
    const radius = Math.min(
      cornerRadius,
      Math.hypot(corner.x - previous.x, corner.y - previous.y) / 2,
      Math.hypot(next.x - corner.x, next.y - corner.y) / 2,
    );
    d += `L${formatPointToward(corner, previous, radius)}`;
    d += `Q${formatPoint(corner.x, corner.y)} ${formatPointToward(corner, next, radius)}`;
  }
  const end = points[points.length - 1];
  return `${d}L${formatPoint(end.x, end.y)}`;
}

/** Joins each point to the next with an S-curve that leaves and arrives along `axis`. */
function buildCurvedPath(points, axis) {
  const curves = points.slice(1).map((end, index) => {
    const start = points[index];
    const middle = (start[axis] + end[axis]) / 2;
    return [{ ...start, [axis]: middle }, { ...end, [axis]: middle }, end]
      .map(({ x, y }) => formatPoint(x, y))
      .join(' ');
  });
  return `M${formatPoint(points[0].x, points[0].y)}C${curves.join('C')}`;
}

function getNormal(start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
}

/** Returns the polyline that runs parallel to `points` at `distance`. */
function offsetPoints(points, distance) {
  const normals = points
    .slice(1)
    .map((end, index) => getNormal(points[index], end));
  return points.map(({ x, y }, index) => {
    const before = normals[index - 1] ?? normals[index];
    const after = normals[index] ?? before;
    const scale = distance / (1 + before.x * after.x + before.y * after.y || 1);
    return {
      x: x + (before.x + after.x) * scale,
      y: y + (before.y + after.y) * scale,
    };
  });
}

function buildLinePath(points, { curveAxis, isDouble, cornerRadius }) {
  if (curveAxis) {
    return buildCurvedPath(points, curveAxis);
  }
  if (isDouble) {
    return (
      buildRoundedPath(offsetPoints(points, DOUBLE_LINE_OFFSET)) +
      buildRoundedPath(offsetPoints(points, -DOUBLE_LINE_OFFSET))
    );
  }
  return buildRoundedPath(points, cornerRadius);
}

/** Returns the primitives of an edge; the first is its line. See docs/notations.md for `style`. */
export function drawEdge(points, style) {
  const {
    stroke = 'edge',
    strokeWidth = STROKE_WIDTH,
    dash = null,
    sourceMarker = 'none',
    targetMarker = 'none',
  } = style;
  const line = drawPath(buildLinePath(points, style), {
    stroke,
    strokeWidth,
    dash,
  });
  const lastIndex = points.length - 1;
  return [line].concat(
    drawMarker(sourceMarker, points[1], points[0], stroke),
    drawMarker(targetMarker, points[lastIndex - 1], points[lastIndex], stroke),
  );
}
