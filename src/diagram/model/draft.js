// A draft is a model whose records may be changed, through these functions only.
// Entities are never mutated: an update replaces them, so that a reference comparison finds it.
import { createEdge, createObject } from './entities';
import { invalidateIndex } from './queries';

const baseModels = new WeakMap();
const nextOrders = new WeakMap();

export function createDraft(model) {
  const draft = { ...model };
  baseModels.set(draft, model);
  return draft;
}

/** Copies the record on its first write. An `entity` of null removes `id`. */
function writeEntity(draft, recordName, id, entity) {
  if (draft[recordName] === baseModels.get(draft)[recordName]) {
    draft[recordName] = { ...draft[recordName] };
  }
  const record = draft[recordName];
  if (entity) {
    record[id] = entity;
  } else {
    delete record[id];
  }
  invalidateIndex(record);
  nextOrders.delete(record);
  return entity;
}

function getNextOrder(record) {
  return (
    nextOrders.get(record) ??
    Object.values(record).reduce(
      (next, entity) => Math.max(next, entity.order + 1),
      0,
    )
  );
}

function appendEntity(draft, recordName, createEntity, fields) {
  const order = getNextOrder(draft[recordName]);
  const entity = createEntity({
    ...fields,
    diagramId: draft.diagram.id,
    order,
  });
  writeEntity(draft, recordName, entity.id, entity);
  nextOrders.set(draft[recordName], order + 1);
  return entity;
}

/** Appends an object at the end of `order` and returns it. Requires `objectType`. */
export function addObject(draft, fields) {
  return appendEntity(draft, 'objects', createObject, fields);
}

/** Appends an edge at the end of `order` and returns it. Requires `sourceId`, `targetId` and `edgeType`. */
export function addEdge(draft, fields) {
  return appendEntity(draft, 'edges', createEdge, fields);
}

export function updateObject(draft, objectId, changes) {
  const object = { ...draft.objects[objectId], ...changes };
  return writeEntity(draft, 'objects', objectId, object);
}

export function updateEdge(draft, edgeId, changes) {
  const edge = { ...draft.edges[edgeId], ...changes };
  return writeEntity(draft, 'edges', edgeId, edge);
}

export function updateElement(draft, elementId, changes) {
  const updateEntity = draft.objects[elementId] ? updateObject : updateEdge;
  return updateEntity(draft, elementId, changes);
}

/** Removes this object alone; the caller handles its edges and children. */
export function removeObject(draft, objectId) {
  writeEntity(draft, 'objects', objectId, null);
}

export function removeEdge(draft, edgeId) {
  writeEntity(draft, 'edges', edgeId, null);
}

export function updateDiagram(draft, changes) {
  draft.diagram = { ...draft.diagram, ...changes };
}
