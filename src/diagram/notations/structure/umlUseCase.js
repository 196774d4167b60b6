import { listEdges, listObjects } from '../../model/queries';
import { createPalette, findPaletteItem } from '../createPalette';
import { defineNotation } from '../defineNotation';
import { createWarning } from '../flowWarnings';
import { systemBoundaryShape } from './shapes/frameShapes';
import { actorShape, useCaseShape } from './shapes/useCaseShapes';
import { drawUseCasePicture } from './structurePictures';
import {
  areConnected,
  closesCycle,
  createConnectionValidator,
  noteLinkType,
  noteType,
  UML_DASH,
} from './umlRules';

const objectTypes = {
  umlActor: {
    nameKey: 'structures.umlUseCase.actor',
    shape: actorShape,
    color: 'teal',
  },
  umlUseCase: {
    nameKey: 'structures.umlUseCase.useCase',
    shape: useCaseShape,
    color: 'blue',
  },
  umlSystem: {
    nameKey: 'structures.umlUseCase.system',
    role: 'container',
    shape: systemBoundaryShape,
  },
  umlUseCaseNote: noteType,
};

function defineDependency(nameKey, keyword) {
  return {
    nameKey,
    style: { dash: UML_DASH, targetMarker: 'open' },
    formatLabel: text => `«${keyword}»\n${text}`,
  };
}

const edgeTypes = {
  association: { nameKey: 'structures.uml.association' },
  include: defineDependency('structures.umlUseCase.include', 'include'),
  extend: {
    ...defineDependency('structures.umlUseCase.extend', 'extend'),
    isReversed: true,
  },
  generalization: {
    nameKey: 'structures.umlUseCase.generalization',
    isReversed: true,
    style: { targetMarker: 'triangle' },
  },
  noteLink: noteLinkType,
};

const itemIds = Object.keys(objectTypes);
const palette = createPalette(objectTypes, {
  commonIds: itemIds,
  groups: [{ groupKey: 'structures.umlUseCase.name', items: itemIds }],
});

const isActor = object => object.objectType === 'umlActor';
const isUseCase = object => object.objectType === 'umlUseCase';
const isSystem = object => object.objectType === 'umlSystem';

function validateEnds(ends, edgeType) {
  if (ends.some(isSystem)) {
    return 'structures.refusals.systemConnection';
  }
  if (edgeType === 'association') {
    return ends.some(isActor) && ends.some(isUseCase)
      ? null
      : 'structures.refusals.associationNeedsActor';
  }
  if (edgeType === 'generalization') {
    return ends.every(isActor) || ends.every(isUseCase)
      ? null
      : 'structures.refusals.generalizationMixesKinds';
  }
  return ends.every(isUseCase)
    ? null
    : 'structures.refusals.dependencyNeedsUseCases';
}

function validateRelation(model, source, target, edgeType) {
  if (source.id === target.id) {
    return 'flows.refusals.selfConnection';
  }
  if (areConnected(model, source, target, edgeType)) {
    return 'flows.refusals.alreadyConnected';
  }
  if (
    edgeType !== 'association' &&
    closesCycle(model, source, target, edgeType)
  ) {
    return 'structures.refusals.relationCycle';
  }
  return validateEnds([source, target], edgeType);
}

function validateParent(model, object, parent) {
  if (!parent) {
    return null;
  }
  if (!isSystem(parent)) {
    return 'structures.refusals.parentIsNotSystem';
  }
  if (isActor(object)) {
    return 'structures.refusals.actorInsideSystem';
  }
  return isSystem(object) ? 'structures.refusals.nestedSystem' : null;
}

function listWarnings(model) {
  const objects = listObjects(model);
  const hasSystem = objects.some(isSystem);
  const connectedIds = new Set(
    listEdges(model)
      .filter(edge => edge.edgeType !== 'noteLink')
      .flatMap(edge => [edge.sourceId, edge.targetId]),
  );
  const unconnected = objects.filter(object => !connectedIds.has(object.id));
  return [
    ...unconnected
      .filter(isActor)
      .map(actor => createWarning(actor, 'structures.warnings.unusedActor')),
    ...unconnected
      .filter(isUseCase)
      .map(useCase =>
        createWarning(useCase, 'structures.warnings.unusedUseCase'),
      ),
    ...objects
      .filter(object => hasSystem && isUseCase(object) && !object.parentId)
      .map(useCase =>
        createWarning(useCase, 'structures.warnings.outsideSystem'),
      ),
  ];
}

export const umlUseCase = defineNotation({
  type: 'umlUseCase',
  group: 'uml',
  icon: 'accessibility-new',
  nameKey: 'structures.umlUseCase.name',
  shortNameKey: 'structures.umlUseCase.useCase',
  purposeKey: 'structures.umlUseCase.purpose',
  drawPicture: drawUseCasePicture,
  layoutKind: 'layered',
  layoutOptions: { hasStraightEdges: true, layerSpacing: 64 },
  defaultDirection: 'right',
  objectTypes,
  edgeTypes,
  palette,
  getSuccessorItem: () => findPaletteItem(palette, 'umlUseCase'),
  validateConnection: createConnectionValidator(
    'umlUseCaseNote',
    validateRelation,
  ),
  getDefaultParent: (model, fields) =>
    (isUseCase(fields) ? listObjects(model).find(isSystem) : null) ?? null,
  validateParent,
  listWarnings,
});
