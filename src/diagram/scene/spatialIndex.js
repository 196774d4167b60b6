import Flatbush from 'flatbush';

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
