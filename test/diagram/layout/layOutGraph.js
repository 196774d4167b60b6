import { getCenter } from '../../../src/diagram/geometry';
import { computeLayout } from '../../../src/diagram/layout/computeLayout';
import { createGraph } from './createGraph';

/**
 * Lays out createGraph(description) and resolves to its nodes and edges by id.
 * Nodes also have `center`, `right` and `bottom`.
 */
export async function layOutGraph(description) {
  const layout = await computeLayout(createGraph(description));
  const nodeEntries = [...layout.nodes].map(([id, bounds]) => [
    id,
    {
      ...bounds,
      center: getCenter(bounds),
      right: bounds.x + bounds.width,
      bottom: bounds.y + bounds.height,
    },
  ]);
  return Object.fromEntries([...nodeEntries, ...layout.edges]);
}

/** Returns the space-separated `ids`, ordered by the `axis` coordinate of their centers. */
export function sortIds(result, ids, axis) {
  return ids
    .split(' ')
    .sort((a, b) => result[a].center[axis] - result[b].center[axis])
    .join(' ');
}
