import { inflateRectangle, measureRectangleDistance } from '../geometry';
import { getHeaderFrame, isNode, listSegments } from './itemGeometry';
import { listItemsInArea } from './itemQueries';

// Inside a container its border takes at most this share, so that free space remains at any zoom.
const MAX_BORDER_RATIO = 0.12;

function measureSegmentDistance(point, { start, end, length }) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (length ** 2 || 1);
  const ratio = Math.min(1, Math.max(0, projection));
  return Math.hypot(
    start.x + deltaX * ratio - point.x,
    start.y + deltaY * ratio - point.y,
  );
}

/** Returns the distance to the nearest of `frames` that holds `point` once grown to `minSize`, or Infinity. */
function measureHit(point, frames, minSize) {
  const isHit = ({ x, y, width, height }) =>
    Math.abs(point.x - x - width / 2) <= Math.max(width, minSize) / 2 &&
    Math.abs(point.y - y - height / 2) <= Math.max(height, minSize) / 2;
  return Math.min(
    ...frames
      .filter(frame => frame && isHit(frame))
      .map(frame => measureRectangleDistance(point, frame)),
  );
}

/** Returns the item with the least finite distance up to `maxDistance`. The last wins a tie. */
function findClosest(items, measureDistance, maxDistance = Number.MAX_VALUE) {
  let closestItem = null;
  let leastDistance = maxDistance;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance <= leastDistance) {
      closestItem = item;
      leastDistance = distance;
    }
  }
  return closestItem;
}

function findByFrame(items, point, minSize) {
  return findClosest(items, item =>
    measureHit(
      point,
      [
        item.isContainer ? getHeaderFrame(item) : item.frame,
        item.labelFrame,
        item.sourceLabelFrame,
        item.targetLabelFrame,
      ],
      minSize,
    ),
  );
}

function findByLine(edges, point, radius) {
  const measureLineDistance = ({ points }) =>
    Math.min(
      ...listSegments(points).map(segment =>
        measureSegmentDistance(point, segment),
      ),
    );
  return findClosest(edges, measureLineDistance, radius);
}

/** An overlay's members are not its children, so it never counts as empty. */
function isEmptyContainer({ measurement: { object, objectType, content } }) {
  return (
    objectType.role !== 'overlay' &&
    (content.childCount === 0 || object.builtIn.isCollapsed)
  );
}

/** From inside, a shared border belongs to the innermost container; from outside, to the outermost. */
function findByBorderOrBody(containers, point, radius) {
  const measureDistance = ({ frame }) => measureRectangleDistance(point, frame);
  const innermostFirst = [...containers].reverse();
  const enclosing = innermostFirst.filter(item => measureDistance(item) === 0);
  if (enclosing.length === 0) {
    return findClosest(innermostFirst, measureDistance, radius);
  }
  return enclosing.find(item => {
    const { width, height } = item.frame;
    const borderWidth = Math.min(
      radius,
      Math.min(width, height) * MAX_BORDER_RATIO,
    );
    const body = inflateRectangle(item.frame, -borderWidth);
    return isEmptyContainer(item) || measureRectangleDistance(point, body) > 0;
  });
}

/**
 * Returns the id of the object or edge that a touch at `point` means, or null for the background.
 * `targetSize` is the least size of a hit area. Both are in scene units.
 */
export function findElementAt(scene, point, targetSize) {
  const radius = targetSize / 2;
  const items = listItemsInArea(
    scene,
    inflateRectangle({ ...point, width: 0, height: 0 }, radius),
  );
  const nodes = items.filter(isNode);
  const edges = items.filter(({ kind }) => kind === 'edge');
  const containers = items.filter(({ isContainer }) => isContainer);
  const item =
    findByFrame(nodes, point, 0) ??
    findByFrame(edges, point, 0) ??
    findByFrame(nodes, point, targetSize) ??
    findByLine(edges, point, radius) ??
    findByFrame(edges, point, targetSize) ??
    findByFrame(containers, point, targetSize) ??
    findByBorderOrBody(containers, point, radius);
  return item?.id ?? null;
}
