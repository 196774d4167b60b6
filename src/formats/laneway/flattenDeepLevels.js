import { listLevels } from './assertReferences';

// The layout of containers and the folder list recurse once for each level.
const MAX_LEVEL_COUNT = 1000;

/** Moves each of `entities` below level MAX_LEVEL_COUNT up to that level. Returns whether any moved. */
export function flattenDeepLevels(entities) {
  const entitiesById = new Map(entities.map(entity => [entity.id, entity]));
  const deepEntities = listLevels(entities).slice(MAX_LEVEL_COUNT).flat();
  // A parent precedes its children, so it lies on the last level already.
  for (const entity of deepEntities) {
    entity.parentId = entitiesById.get(entity.parentId).parentId;
  }
  return deepEntities.length > 0;
}
