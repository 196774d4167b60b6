// A change is { type, table, id, values }. The database and the store apply the same list of changes.
import { getTimestamp } from '../diagram/model/entities';

export function insertRow(table, entity) {
  return { type: 'insert', table, id: entity.id, values: entity };
}

/** Inserts or overwrites. Not for projects or diagrams: SQLite's REPLACE would cascade to their content. */
export function replaceRow(table, entity) {
  return { type: 'replace', table, id: entity.id, values: entity };
}

export function updateRow(table, id, values) {
  return { type: 'update', table, id, values };
}

export function deleteRow(table, id) {
  return { type: 'delete', table, id, values: null };
}

/** Sets `updatedAt` of `diagram` and of its project to the current time. */
export function listTimestampChanges(diagram) {
  const updatedAt = getTimestamp();
  return [
    updateRow('diagrams', diagram.id, { updatedAt }),
    updateRow('projects', diagram.projectId, { updatedAt }),
  ];
}

export function listModelInsertions({ diagram, objects, edges }) {
  return [
    insertRow('diagrams', diagram),
    ...Object.values(objects).map(object => insertRow('objects', object)),
    ...Object.values(edges).map(edge => insertRow('edges', edge)),
  ];
}

export function listBundleInsertions({
  project,
  attributeDefinitions,
  models,
}) {
  return [
    insertRow('projects', project),
    ...attributeDefinitions.map(definition =>
      insertRow('attributeDefinitions', definition),
    ),
    ...models.flatMap(listModelInsertions),
  ];
}
