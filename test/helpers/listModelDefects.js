import { nameSchema } from '../../src/diagram/model/names';
import { getNotation } from '../../src/diagram/notations/registry';

function isLocalizedText(value) {
  return Object.values(value).every(
    text => typeof text === 'string' && text !== '',
  );
}

function hasParentCycle({ objects }, object) {
  const visitedIds = new Set();
  let current = object;
  while (current && !visitedIds.has(current.id)) {
    visitedIds.add(current.id);
    current = objects[current.parentId];
  }
  return Boolean(current);
}

function listEntityDefects({ diagram }, key, entity) {
  return [
    entity.id !== key && 'id differs from its key',
    entity.diagramId !== diagram.id && 'diagramId differs from the diagram',
    !Number.isFinite(entity.order) && 'order is not a number',
    ![entity.label, entity.description].every(isLocalizedText) &&
      'label or description is not a LocalizedText',
    entity.color !== null &&
      !/^#[\da-f]{6}$/i.test(entity.color) &&
      'color is not #RRGGBB',
  ];
}

function listObjectDefects(model, { objectTypes, isTree }, object) {
  const getType = id => objectTypes[model.objects[id]?.objectType];
  const { hostId, groupId } = object.builtIn;
  const isBoundary = getType(object.id)?.role === 'boundary';
  return [
    !getType(object.id) && `unknown objectType ${object.objectType}`,
    object.parentId !== null &&
      !model.objects[object.parentId] &&
      'parentId dangles',
    !isTree &&
      getType(object.parentId)?.isContainer === false &&
      'parent is not a container',
    hasParentCycle(model, object) && 'parentId forms a cycle',
    (isBoundary || hostId) && !model.objects[hostId] && 'hostId dangles',
    model.objects[hostId] &&
      model.objects[hostId].parentId !== object.parentId &&
      'parentId differs from that of the host',
    groupId &&
      getType(groupId)?.role !== 'overlay' &&
      'groupId is not an overlay',
  ];
}

function listEdgeDefects({ objects }, { edgeTypes }, edge) {
  return [
    !edgeTypes[edge.edgeType] && `unknown edgeType ${edge.edgeType}`,
    !objects[edge.sourceId] && 'sourceId dangles',
    !objects[edge.targetId] && 'targetId dangles',
  ];
}

/** Returns one string for each violation of a model's structural invariants. Notation rules are not checked. */
export function listModelDefects(model) {
  const notation = getNotation(model.diagram.type);
  const listRecordDefects = (record, listDefects) =>
    Object.entries(record).flatMap(([key, entity]) =>
      [
        ...listEntityDefects(model, key, entity),
        ...listDefects(model, notation, entity),
      ]
        .filter(Boolean)
        .map(defect => `${key}: ${defect}`),
    );
  const names = Object.values(model.diagram.name);
  const hasValidName =
    names.length > 0 && names.every(name => nameSchema.safeParse(name).success);
  return [
    ...(hasValidName ? [] : ['diagram: name is missing or too long']),
    ...listRecordDefects(model.objects, listObjectDefects),
    ...listRecordDefects(model.edges, listEdgeDefects),
  ];
}
