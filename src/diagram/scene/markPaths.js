// Path data of the marks that the canvas draws above a scene: rings and warning badges.
import { inflateRectangle } from '../geometry';
import { drawEdge } from '../shapes/drawEdge';
import {
  buildEllipsePath,
  buildPolygonPath,
  buildRectanglePath,
  formatPoint,
} from '../shapes/paths';
import {
  getEdgeMidpoint,
  getSegmentMidpoint,
  listSegments,
} from './itemGeometry';

const CORNER_RADII = { node: 9, container: 4 };
const BADGE_RADIUS = 9;
// Bounds the length of a sharp corner, as a miter limit of 4 does.
const MIN_MITER_DIVISOR = 0.125;

/** Returns the outline in scene coordinates, or null if there is none or the layout resized the shape. */
function getSceneOutline({ frame, measurement: { metrics } }) {
  const isMeasuredSize =
    frame.width === metrics.width && frame.height === metrics.height;
  return metrics.outline && isMeasuredSize
    ? metrics.outline.map(({ x, y }) => ({ x: frame.x + x, y: frame.y + y }))
    : null;
}

/** Moves every side of a polygon outward by `distance`. */
function inflatePolygon(points, distance) {
  const sides = listSegments([...points, points[0]]).filter(
    ({ length }) => length > 0.01,
  );
  const winding = Math.sign(
    sides.reduce(
      (sum, { start, end }) => sum + start.x * end.y - end.x * start.y,
      0,
    ),
  );
  const normals = sides.map(({ start, end, length }) => ({
    x: (winding * (end.y - start.y)) / length,
    y: (winding * (start.x - end.x)) / length,
  }));
  return sides.map(({ start }, index) => {
    const before = normals[(index || sides.length) - 1];
    const after = normals[index];
    const cosine = before.x * after.x + before.y * after.y;
    const factor = distance / Math.max(MIN_MITER_DIVISOR, 1 + cosine);
    return {
      x: start.x + (before.x + after.x) * factor,
      y: start.y + (before.y + after.y) * factor,
    };
  });
}

/** Returns a path at `gap` around an object, or along an edge and its markers. */
export function buildRingPath(item, gap) {
  if (item.points) {
    return drawEdge(item.points, item.measurement.style)
      .map(({ d }) => d)
      .join('');
  }
  const outline = getSceneOutline(item);
  return outline
    ? buildPolygonPath(inflatePolygon(outline, gap))
    : buildRectanglePath(
        inflateRectangle(item.frame, gap),
        CORNER_RADII[item.isContainer ? 'container' : 'node'] + gap,
      );
}

/** A badge sits on the middle of an edge, or on an object's outline nearest to its top left corner. */
function getBadgeCenter(item) {
  if (item.points) {
    return getEdgeMidpoint(item);
  }
  const corner = { x: item.frame.x - 1, y: item.frame.y - 1 };
  const outline = getSceneOutline(item);
  if (!outline) {
    return corner;
  }
  const measureDistance = ({ x, y }) => Math.hypot(x - corner.x, y - corner.y);
  return listSegments([...outline, outline[0]])
    .flatMap(side => [side.start, getSegmentMidpoint(side)])
    .reduce((nearest, point) =>
      measureDistance(point) < measureDistance(nearest) ? point : nearest,
    );
}

/** Returns { discs, glyphs }: two paths that draw a warning badge on each of `items`. */
export function buildBadgePaths(items) {
  const centers = items.map(getBadgeCenter);
  const buildDisc = center =>
    buildEllipsePath(
      inflateRectangle({ ...center, width: 0, height: 0 }, BADGE_RADIUS),
    );
  const buildGlyph = ({ x, y }) => `M${formatPoint(x, y - 4)}v4.5m0 3.5v0.01`;
  return {
    discs: centers.map(buildDisc).join(''),
    glyphs: centers.map(buildGlyph).join(''),
  };
}
