// Read access to a model. Every list is sorted by `order` and must not be mutated.
import { groupItems } from '../collections';

const EMPTY_LIST = Object.freeze([]);
// An operation makes only a few look-ups between two writes, and grouping costs several scans.
const MAX_SCAN_COUNT = 4;
// Keyed by `model.objects` and `model.edges`, so that an edit to one keeps the index of the other.
const indexCache = new WeakMap();

export function compareOrder(a, b) {
  return a.order - b.order;
}

/** Returns `entities` itself when it is in `order` already, which costs far less to check than to sort. */
export function sortByOrder(entities) {
  const isSorted = entities.every(
    (entity, index) => index === 0 || entities[index - 1].order <= entity.order,
  );
  return isSorted ? entities : [...entities].sort(compareOrder);
}

function getIndex(entitiesById) {
  let index = indexCache.get(entitiesById);
  if (!index) {
    index = {
      list: sortByOrder(Object.values(entitiesById)),
      groupsByField: {},
      scanCount: 0,
    };
    indexCache.set(entitiesById, index);
  }
  return index;
}

/** Lists the entities whose `field` is `value`. */
function listMatches(entitiesById, field, value) {
  const index = getIndex(entitiesById);
  const { list, groupsByField } = index;
  if (index.scanCount < MAX_SCAN_COUNT) {
    index.scanCount++;
    return list.filter(entity => entity[field] === value);
  }
  groupsByField[field] ??= groupItems(list, entity => entity[field]);
  return groupsByField[field].get(value) ?? EMPTY_LIST;
}

/** Called after a draft's `objects` or `edges` record was mutated. */
export function invalidateIndex(entitiesById) {
  indexCache.delete(entitiesById);
}

export function listObjects(model) {
  return getIndex(model.objects).list;
}

export function listEdges(model) {
  return getIndex(model.edges).list;
}

export function listObjectsOfType(model, objectType) {
  return listMatches(model.objects, 'objectType', objectType);
}

/** A `parentId` of null lists the top level. */
export function listChildren(model, parentId) {
  return listMatches(model.objects, 'parentId', parentId);
}

export function listOutgoingEdges(model, objectId) {
  return listMatches(model.edges, 'sourceId', objectId);
}

export function listIncomingEdges(model, objectId) {
  return listMatches(model.edges, 'targetId', objectId);
}

/** Breadth first, without the object itself. */
export function listDescendants(model, objectId) {
  const descendants = [...listChildren(model, objectId)];
  for (let index = 0; index < descendants.length; index++) {
    for (const child of listChildren(model, descendants[index].id)) {
      descendants.push(child);
    }
  }
  return descendants;
}

/** Nearest first, without the object itself. */
export function listAncestors(model, objectId) {
  const ancestors = [];
  let parent = model.objects[model.objects[objectId].parentId];
  while (parent) {
    ancestors.push(parent);
    parent = model.objects[parent.parentId];
  }
  return ancestors;
}

/** An element is an object or an edge. Returns null for an unknown `elementId`. */
export function findElement(model, elementId) {
  return model.objects[elementId] ?? model.edges[elementId] ?? null;
}
