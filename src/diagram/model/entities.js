import { v4 as createId } from 'uuid';
import { indexById } from '../collections';
import { sortByOrder } from './queries';

export { createId };

export function getTimestamp() {
  return new Date().toISOString();
}

function createLibraryEntity(fields) {
  const timestamp = getTimestamp();
  return {
    id: createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    deletedAt: null,
    ...fields,
  };
}

/** Requires `name`. */
export function createFolder(fields) {
  return createLibraryEntity({ parentId: null, ...fields });
}

/** Requires `name` and `languages`. */
export function createProject(fields) {
  return createLibraryEntity({
    folderId: null,
    defaultLanguage: fields.languages[0],
    sourceData: null,
    ...fields,
  });
}

/** Requires `projectId`, `type`, `name` (localized) and `layoutDirection`. */
export function createDiagram(fields) {
  return createLibraryEntity({
    builtIn: {},
    sourceData: null,
    order: 0,
    ...fields,
  });
}

/** Requires `diagramId`, `objectType` and `order`. */
export function createObject(fields) {
  return {
    id: fields.id ?? createId(),
    label: {},
    description: {},
    parentId: null,
    shape: null,
    color: null,
    iconId: null,
    linkedDiagramId: null,
    builtIn: {},
    attributes: {},
    sourceData: null,
    ...fields,
  };
}

/** Requires `diagramId`, `sourceId`, `targetId`, `edgeType` and `order`. */
export function createEdge(fields) {
  return {
    id: fields.id ?? createId(),
    label: {},
    description: {},
    arrowHead: 'filled',
    color: null,
    builtIn: {},
    sourceData: null,
    ...fields,
  };
}

/** Requires `projectId`, `objectType`, `name` (localized) and `dataType`. */
export function createAttributeDefinition(fields) {
  return { id: createId(), options: [], required: false, order: 0, ...fields };
}

/** A model is one diagram with its content. A bundle is { project, attributeDefinitions, models }. */
export function createModel(diagram, objects = [], edges = []) {
  // Edits keep the order of the keys, so later queries need not sort again.
  return {
    diagram,
    objects: indexById(sortByOrder(objects)),
    edges: indexById(sortByOrder(edges)),
  };
}
