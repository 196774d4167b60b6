import { groupItems } from '../../diagram/collections';
import { ImportError } from '../ImportError';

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

/** Returns the entities of each level, from the top. Those in a cycle of `parentId` are on none. */
export function listLevels(entities) {
  const childrenByParentId = groupItems(entities, entity => entity.parentId);
  const levels = [];
  let level = childrenByParentId.get(null) ?? [];
  while (level.length > 0) {
    levels.push(level);
    level = level.flatMap(({ id }) => childrenByParentId.get(id) ?? []);
  }
  return levels;
}

/** Asserts that `parentId` leads from each of `entitiesById` to the top level. */
export function assertForest(entitiesById, location) {
  const entities = [...entitiesById.values()];
  for (const { parentId } of entities) {
    assertReference(parentId, entitiesById, location);
  }
  if (listLevels(entities).flat().length < entities.length) {
    throw new ImportError(
      'exports.fileErrors.cycle',
      `parentId forms a cycle in ${location}`,
      { location },
    );
  }
}
