import { groupItems } from '../../diagram/collections';
import { ImportError } from '../ImportError';

// Layout and the folder list recurse once for each level.
const MAX_TREE_DEPTH = 1000;

/** Returns a Map from id to entity. `location` names the owner of `entities` in an error. */
export function indexUniqueIds(entities, location) {
  const entitiesById = new Map();
  for (const entity of entities) {
    const { id } = entity;
    if (entitiesById.has(id)) {
      throw new ImportError(
        'exports.fileErrors.duplicateId',
        `id ${id} is not unique in ${location}`,
        { id, location },
      );
    }
    entitiesById.set(id, entity);
  }
  return entitiesById;
}

/** An `id` of null or undefined refers to nothing, and passes. */
export function assertReference(id, entitiesById, location) {
  if ((id ?? null) !== null && !entitiesById.has(id)) {
    throw new ImportError(
      'exports.fileErrors.missingReference',
      `${location} refers to unknown id ${id}`,
      { id, location },
    );
  }
}

/** Asserts that `parentId` leads from each of `entitiesById` to the top level. */
export function assertForest(entitiesById, location) {
  const childrenByParentId = groupItems(
    entitiesById.values(),
    entity => entity.parentId,
  );
  for (const parentId of childrenByParentId.keys()) {
    assertReference(parentId, entitiesById, location);
  }
  let reachedCount = 0;
  let level = childrenByParentId.get(null) ?? [];
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_TREE_DEPTH) {
      throw new ImportError(
        'exchange.errors.tooDeep',
        `parentId depth in ${location} exceeds ${MAX_TREE_DEPTH}`,
        { limit: MAX_TREE_DEPTH },
      );
    }
    reachedCount += level.length;
    level = level.flatMap(({ id }) => childrenByParentId.get(id) ?? []);
  }
  if (reachedCount < entitiesById.size) {
    throw new ImportError(
      'exports.fileErrors.cycle',
      `parentId forms a cycle in ${location}`,
      { location },
    );
  }
}
