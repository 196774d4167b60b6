import Flatbush from 'flatbush';

// Building the index costs about twenty scans, and an edit replaces a scene after two or three.
const MAX_SCANNED_ITEM_COUNT = 2000;

const indexCache = new WeakMap();

/** Returns null for an empty scene, which Flatbush cannot index. */
function getIndex({ items }) {
  if (items.length === 0) {
    return null;
  }
  if (!indexCache.has(items)) {
    const index = new Flatbush(items.length);
    for (const { bounds } of items) {
      const { x, y, width, height } = bounds;
      index.add(x, y, x + width, y + height);
    }
    index.finish();
    indexCache.set(items, index);
  }
  return indexCache.get(items);
}

/** Returns the items whose bounds touch the rectangle, in paint order. */
export function listItemsInArea(scene, { x, y, width, height }) {
  if (scene.items.length <= MAX_SCANNED_ITEM_COUNT) {
    return scene.items.filter(
      ({ bounds }) =>
        bounds.x <= x + width &&
        bounds.x + bounds.width >= x &&
        bounds.y <= y + height &&
        bounds.y + bounds.height >= y,
    );
  }
  const indexes = getIndex(scene)?.search(x, y, x + width, y + height) ?? [];
  return Array.from(
    new Uint32Array(indexes).sort(),
    index => scene.items[index],
  );
}

/** Returns the item nearest to `point` among those that `isCandidate` accepts, or null. */
export function findNearestItem(scene, point, isCandidate) {
  const [nearestIndex] =
    getIndex(scene)?.neighbors(point.x, point.y, 1, Infinity, index =>
      isCandidate(scene.items[index]),
    ) ?? [];
  return scene.items[nearestIndex] ?? null;
}
