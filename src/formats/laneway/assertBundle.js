// Checks what the shapes and the layout rely on. Modeling rules are not checked, since a
// diagram that came from another tool may break them and must still survive a backup.
import { z } from 'zod';
import { OBJECT_REFERENCE_KEYS } from '../../diagram/model/copy';
import { listEdges, listObjects } from '../../diagram/model/queries';
import {
  getEdgeType,
  getNotation,
  getObjectType,
  NOTATIONS,
} from '../../diagram/notations/registry';
import { ImportError } from '../ImportError';
import { assertForest, assertReference } from './assertReferences';

const FIELD_SCHEMAS = {
  text: z.string(),
  lines: z.array(z.string()),
  boolean: z.boolean(),
  choice: z.string(),
  object: z.string().nullable(),
};
const COMMON_FIELDS = [
  { key: 'isCollapsed', type: 'boolean' },
  ...OBJECT_REFERENCE_KEYS.map(key => ({ key, type: 'object' })),
];
const PARENT_ROLES = { pool: [], lane: ['pool', 'lane'] };
const DIAGRAM_TYPES = NOTATIONS.map(({ type }) => type);
const OBJECT_TYPES = NOTATIONS.flatMap(({ objectTypes }) =>
  Object.keys(objectTypes),
);

export function assertValue(isValid, location) {
  if (!isValid) {
    throw new ImportError(
      'exports.fileErrors.invalidValue',
      `${location} is missing or invalid`,
      { location },
    );
  }
}

function assertKnownTypes(types, knownTypes) {
  const type = types.find(candidate => !knownTypes.includes(candidate));
  if (type !== undefined) {
    throw new ImportError(
      'exports.fileErrors.unknownType',
      `unknown type ${type}`,
      { type },
    );
  }
}

/** Covers the fields of all `elementTypes`, because types share shapes that read each other's fields. */
function assertBuiltInTypes(elements, elementTypes, getLocation) {
  const fields = Object.values(elementTypes).flatMap(type => type.fields);
  const schemasByKey = new Map(
    [...COMMON_FIELDS, ...fields].map(({ key, type }) => [
      key,
      FIELD_SCHEMAS[type],
    ]),
  );
  for (const element of elements) {
    for (const [key, value] of Object.entries(element.builtIn)) {
      const error = schemasByKey.get(key)?.safeParse(value).error;
      assertValue(!error, getLocation(element, key));
    }
  }
}

function assertChoices(model, element, { fields }, getLocation) {
  for (const { key, type, listOptions } of fields) {
    const value = element.builtIn[key];
    if (type === 'choice' && value !== undefined) {
      assertValue(
        listOptions(element, model).some(option => option.value === value),
        getLocation(element, key),
      );
    }
  }
}

function hasValidParent(model, object) {
  if (object.parentId === null || getNotation(model.diagram.type).isTree) {
    return true;
  }
  const parentType = getObjectType(model, model.objects[object.parentId]);
  const parentRoles = PARENT_ROLES[getObjectType(model, object).role];
  return parentRoles?.includes(parentType.role) ?? parentType.isContainer;
}

function hasValidHost(model, object) {
  const { hostId } = object.builtIn;
  if (getObjectType(model, object).role !== 'boundary') {
    return !hostId;
  }
  return (
    Boolean(hostId) &&
    getObjectType(model, model.objects[hostId]).role === 'step' &&
    model.objects[hostId].parentId === object.parentId
  );
}

function hasValidGroup(model, { id, builtIn: { groupId } }) {
  return (
    !groupId ||
    (groupId !== id &&
      getObjectType(model, model.objects[groupId]).role === 'overlay')
  );
}

function assertModel(model, diagramIds, location) {
  const { objectTypes, edgeTypes } = getNotation(model.diagram.type);
  const objects = listObjects(model);
  const edges = listEdges(model);
  const objectsById = new Map(Object.entries(model.objects));
  const getLocation = ({ id }, key) => `${location} › ${id} › ${key}`;

  assertKnownTypes(
    objects.map(object => object.objectType),
    Object.keys(objectTypes),
  );
  assertKnownTypes(
    edges.map(edge => edge.edgeType),
    Object.keys(edgeTypes),
  );
  assertBuiltInTypes(objects, objectTypes, getLocation);
  assertBuiltInTypes(edges, edgeTypes, getLocation);
  assertForest(objectsById, location);
  for (const edge of edges) {
    assertReference(edge.sourceId, objectsById, location);
    assertReference(edge.targetId, objectsById, location);
    assertChoices(model, edge, getEdgeType(model, edge), getLocation);
  }
  for (const object of objects) {
    assertReference(object.linkedDiagramId, diagramIds, location);
    for (const key of OBJECT_REFERENCE_KEYS) {
      assertReference(object.builtIn[key], objectsById, location);
    }
    assertValue(hasValidParent(model, object), getLocation(object, 'parentId'));
    assertValue(hasValidHost(model, object), getLocation(object, 'hostId'));
    assertValue(hasValidGroup(model, object), getLocation(object, 'groupId'));
    assertChoices(model, object, getObjectType(model, object), getLocation);
  }
}

/** Throws ImportError unless each diagram of a bundle can be drawn and edited. */
export function assertBundle({ project, attributeDefinitions, models }) {
  const diagrams = models.map(({ diagram }) => diagram);
  assertKnownTypes(
    diagrams.map(({ type }) => type),
    DIAGRAM_TYPES,
  );
  assertKnownTypes(
    attributeDefinitions.map(({ objectType }) => objectType),
    OBJECT_TYPES,
  );
  const diagramIds = new Set(diagrams.map(({ id }) => id));
  for (const model of models) {
    assertModel(model, diagramIds, `${project.name} › ${model.diagram.id}`);
  }
}
