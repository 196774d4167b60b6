// These queries scan the scene. An index costs about twenty scans, and an edit replaces a scene after a few.

/** Returns the items whose bounds touch the rectangle, in paint order. */
export function listItemsInArea(scene, { x, y, width, height }) {
  const right = x + width;
  const bottom = y + height;
  const items = [];
  for (const item of scene.items) {
    const { bounds } = item;
    if (
      bounds.x <= right &&
      bounds.x + bounds.width >= x &&
      bounds.y <= bottom &&
      bounds.y + bounds.height >= y
    ) {
      items.push(item);
    }
  }
  return items;
}

function getAxisDistance(value, start, length) {
  if (value < start) {
    return start - value;
  }
  return value > start + length ? value - start - length : 0;
}

/** Returns the item nearest to `point` among those that `isCandidate` accepts, or null. */
export function findNearestItem(scene, point, isCandidate) {
  let nearestItem = null;
  let minSquaredDistance = Infinity;
  for (const item of scene.items) {
    const { x, y, width, height } = item.bounds;
    const distanceX = getAxisDistance(point.x, x, width);
    const distanceY = getAxisDistance(point.y, y, height);
    const squaredDistance = distanceX * distanceX + distanceY * distanceY;
    if (squaredDistance < minSquaredDistance && isCandidate(item)) {
      nearestItem = item;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearestItem;
}
