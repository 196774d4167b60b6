import { listDescendants, listObjects } from '../model/queries';

/** Returns the objects that no collapsed ancestor hides, in `order`. */
export function listVisibleObjects(model) {
  const objects = listObjects(model);
  const hiddenIds = new Set();
  for (const object of objects) {
    if (object.builtIn.isCollapsed && !hiddenIds.has(object.id)) {
      listDescendants(model, object.id).forEach(({ id }) => hiddenIds.add(id));
    }
  }
  return hiddenIds.size === 0
    ? objects
    : objects.filter(({ id }) => !hiddenIds.has(id));
}
