// Read access to a model. Every list is sorted by `order` and must not be mutated.
import { groupItems } from '../collections';

const EMPTY_LIST = Object.freeze([]);
// Keyed by `model.objects` and `model.edges`, so that an edit to one keeps the index of the other.
const indexCache = new WeakMap();

export function compareOrder(a, b) {
  return a.order - b.order;
}

function getObjectIndex({ objects }) {
  let index = indexCache.get(objects);
  if (!index) {
    const list = Object.values(objects).sort(compareOrder);
    index = { list, byParentId: groupItems(list, object => object.parentId) };
    indexCache.set(objects, index);
  }
  return index;
}

function getEdgeIndex({ edges }) {
  let index = indexCache.get(edges);
  if (!index) {
    const list = Object.values(edges).sort(compareOrder);
    index = {
      list,
      bySourceId: groupItems(list, edge => edge.sourceId),
      byTargetId: groupItems(list, edge => edge.targetId),
    };
    indexCache.set(edges, index);
  }
  return index;
}

/** Called after a draft's `objects` or `edges` record was mutated. */
export function invalidateIndex(entitiesById) {
  indexCache.delete(entitiesById);
}

export function listObjects(model) {
  return getObjectIndex(model).list;
}

export function listEdges(model) {
  return getEdgeIndex(model).list;
}

/** A `parentId` of null lists the top level. */
export function listChildren(model, parentId) {
  return getObjectIndex(model).byParentId.get(parentId) ?? EMPTY_LIST;
}

export function listOutgoingEdges(model, objectId) {
  return getEdgeIndex(model).bySourceId.get(objectId) ?? EMPTY_LIST;
}

export function listIncomingEdges(model, objectId) {
  return getEdgeIndex(model).byTargetId.get(objectId) ?? EMPTY_LIST;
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
