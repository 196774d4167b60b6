import { getCenter } from '../geometry';

/** A node is an object that encloses no others. */
export function isNode(item) {
  return item.kind === 'object' && !item.isContainer;
}

/** Returns the strip of a container that holds its label. */
export function getHeaderFrame({ frame, measurement }) {
  const { top = 0, left = 0 } = measurement.metrics.padding ?? {};
  return left > top ? { ...frame, width: left } : { ...frame, height: top };
}

export function listSegments(points) {
  return points.slice(1).map((end, index) => {
    const start = points[index];
    return { start, end, length: Math.hypot(end.x - start.x, end.y - start.y) };
  });
}

export function getSegmentMidpoint({ start, end }) {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

function findLongestSegment(points) {
  return listSegments(points).reduce((longest, segment) =>
    segment.length > longest.length ? segment : longest,
  );
}

/** Returns the middle of an edge's longest segment. */
export function getEdgeMidpoint({ points }) {
  return getSegmentMidpoint(findLongestSegment(points));
}

/** Returns the part of an item to bring into view: a node, a container's header or an edge's label. */
export function getFocusFrame(item) {
  if (item.kind === 'object') {
    return item.isContainer ? getHeaderFrame(item) : item.bounds;
  }
  return item.labelFrame ?? { ...getEdgeMidpoint(item), width: 0, height: 0 };
}

/** The handle sits beside an edge, opposite its label, and leaves both free to be tapped. */
function getEdgeHandleAnchor({ points, labelFrame }) {
  const segment = findLongestSegment(points);
  const { start, end, length } = segment;
  const { x, y } = getSegmentMidpoint(segment);
  const normalX = (end.y - start.y) / (length || 1);
  const normalY = (start.x - end.x) / (length || 1);
  const label = labelFrame && getCenter(labelFrame);
  const isTowardLabel =
    label && (label.x - x) * normalX + (label.y - y) * normalY > 0;
  const sign = isTowardLabel ? -1 : 1;
  return { x, y, normalX: sign * normalX, normalY: sign * normalY, depth: 0 };
}

/**
 * Returns { x, y, normalX, normalY, depth }: the point where the add handle attaches, the unit
 * vector that points away from the item there, and the distance back to the item's center.
 */
export function getHandleAnchor(scene, item, direction) {
  if (item.kind !== 'object') {
    return getEdgeHandleAnchor(item);
  }
  const frame = item.isContainer ? getHeaderFrame(item) : item.frame;
  const isHorizontal = item.isContainer
    ? frame.width < item.frame.width
    : direction === 'right';
  const [axis, dimension] = isHorizontal ? ['x', 'width'] : ['y', 'height'];
  // Half of a mind map grows against the layout direction.
  const parent = scene.itemsById.get(item.measurement.object.parentId);
  const isBeforeParent =
    parent && frame[axis] + frame[dimension] < parent.frame[axis];
  const sign = isBeforeParent ? -1 : 1;
  const center = getCenter(frame);
  const depth = frame[dimension] / 2;
  return {
    ...center,
    [axis]: center[axis] + sign * depth,
    normalX: isHorizontal ? sign : 0,
    normalY: isHorizontal ? 0 : sign,
    depth,
  };
}
