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

/** Returns the smallest rectangle around `parts`: points or rectangles. Null entries are skipped. */
export function getBoundingBox(parts) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const part of parts) {
    if (part) {
      left = Math.min(left, part.x);
      top = Math.min(top, part.y);
      right = Math.max(right, part.x + (part.width ?? 0));
      bottom = Math.max(bottom, part.y + (part.height ?? 0));
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
