// Rules that the notations with a `parentId` hierarchy share.
import { listChildren, listObjects } from '../../model/queries';
import { createWarning } from '../flowWarnings';

// Keyed by the list of objects, which every edit to an object replaces.
const positionCache = new WeakMap();

function computePositions(model) {
  const positions = new Map(
    listChildren(model, null).map(root => [
      root.id,
      { depth: 0, branchIndex: 0, color: null },
    ]),
  );
  // A Map's iterator also visits the entries that the loop adds.
  for (const [objectId, { depth, branchIndex, color }] of positions) {
    listChildren(model, objectId).forEach((child, index) =>
      positions.set(child.id, {
        depth: depth + 1,
        branchIndex: depth === 0 ? index : branchIndex,
        color: child.color ?? color,
      }),
    );
  }
  return positions;
}

/**
 * Returns { depth, branchIndex, color }: the root's depth is 0, `branchIndex` counts the root's
 * children, and `color` is the nearest one chosen on the way up to the root, or null.
 */
export function getTreePosition(model, object) {
  const objects = listObjects(model);
  if (!positionCache.has(objects)) {
    positionCache.set(objects, computePositions(model));
  }
  return positionCache.get(objects).get(object.id);
}

/** A tree has no edges of its own, so it refuses every connection. */
export function validateTreeConnection() {
  return 'structures.refusals.treeHasNoConnections';
}

/** Warns about each object without parent and children, unless it is the first. */
export function listTreeWarnings(model) {
  return listChildren(model, null)
    .slice(1)
    .filter(root => listChildren(model, root.id).length === 0)
    .map(root => createWarning(root, 'structures.warnings.outsideHierarchy'));
}
