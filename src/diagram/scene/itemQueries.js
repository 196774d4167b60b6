// These queries scan the scene. An index costs about twenty scans, and an edit replaces a scene after a few.
import { measureRectangleDistance } from '../geometry';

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

/** Returns the item nearest to `point` among those that `isCandidate` accepts, or null. */
export function findNearestItem(scene, point, isCandidate) {
  let nearestItem = null;
  let minDistance = Infinity;
  for (const item of scene.items) {
    const distance = measureRectangleDistance(point, item.bounds);
    if (distance < minDistance && isCandidate(item)) {
      nearestItem = item;
      minDistance = distance;
    }
  }
  return nearestItem;
}
