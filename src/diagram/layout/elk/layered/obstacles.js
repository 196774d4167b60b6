import { getBoundingBox, inflateRectangle } from '../../../geometry';

// Lines closer than this read as one.
const MIN_LINE_DISTANCE = 3;

/**
 * A container's title starts at its first corner, and is as long as the tab of its outline or, without
 * one, as its least size. In a transposed graph the header is on the left.
 */
export function getTitleSize({ width, height, padding, outline }) {
  const isOnTop = padding.top > 0;
  const extent = outline
    ? getBoundingBox(outline.filter(({ x, y }) => (isOnTop ? y : x) === 0))
    : { width, height };
  return isOnTop
    ? { width: extent.width, height: padding.top }
    : { width: padding.left, height: extent.height };
}

export function getTitleFrame(node, { x, y }) {
  return { x, y, ...getTitleSize(node) };
}

export function intersectsRectangle(a, b) {
  return (
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

function intersectsSegment({ x, y, width, height }, start, end) {
  const isBeside =
    (start.x <= x && end.x <= x) ||
    (start.y <= y && end.y <= y) ||
    (start.x >= x + width && end.x >= x + width) ||
    (start.y >= y + height && end.y >= y + height);
  if (isBeside) {
    return false;
  }
  // Compares the center's distance from the line with the rectangle's extent along the line's normal.
  const normalX = end.y - start.y;
  const normalY = start.x - end.x;
  const distance =
    normalX * (x + width / 2 - start.x) + normalY * (y + height / 2 - start.y);
  return (
    2 * Math.abs(distance) <
    Math.abs(normalX) * width + Math.abs(normalY) * height
  );
}

export function intersectsPolyline(rectangle, points) {
  for (let index = 1; index < points.length; index++) {
    if (intersectsSegment(rectangle, points[index - 1], points[index])) {
      return true;
    }
  }
  return false;
}

function liesOnLine(segment, [start, end]) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const maxCrossProduct = MIN_LINE_DISTANCE * Math.hypot(dx, dy);
  return segment.every(
    ({ x, y }) =>
      Math.abs(dx * (y - start.y) - dy * (x - start.x)) < maxCrossProduct,
  );
}

/** Whether `line`, which is [start, end], runs along a segment of `points`. */
export function overlapsPolyline(line, points) {
  return points.slice(1).some((end, index) => {
    const segment = [points[index], end];
    return (
      (liesOnLine(segment, line) || liesOnLine(line, segment)) &&
      intersectsPolyline(
        inflateRectangle(getBoundingBox(line), MIN_LINE_DISTANCE),
        segment,
      )
    );
  });
}
