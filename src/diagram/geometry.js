// A rectangle is { x, y, width, height }; a point is { x, y }.

export function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function inflateRectangle({ x, y, width, height }, margin) {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** Returns 0 for a `point` inside the rectangle. */
export function measureRectangleDistance(point, { x, y, width, height }) {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/** Returns the smallest rectangle around `parts`: points or rectangles. Null entries are skipped. */
export function getBoundingBox(parts) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const part of parts) {
    if (part) {
      // On Hermes, a comparison is several times as fast as Math.min or Math.max.
      const { x, y, width = 0, height = 0 } = part;
      left = x < left ? x : left;
      top = y < top ? y : top;
      right = x + width > right ? x + width : right;
      bottom = y + height > bottom ? y + height : bottom;
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
