import { listEdges, listObjects } from '../../model/queries';
import { hasEdge } from '../flowRules';
import { createWarning } from '../flowWarnings';
import { closesCycle } from './umlRules';

const ASSOCIATION_TYPES = ['association', 'aggregation', 'composition'];
// A bound is a number, a star or a letter such as n. Phone keyboards may turn the dots into an ellipsis.
const RANGE_PATTERN = /^(\d+|[*a-z])(?:(?:\.{2,3}|…)(\d+|[*a-z]))?$/i;

const isPackage = object => object.objectType === 'umlPackage';
const isInterface = object => object.objectType === 'umlInterface';

export function validateClassRelation(model, source, target, edgeType) {
  if (edgeType !== 'dependency' && (isPackage(source) || isPackage(target))) {
    return 'structures.refusals.packageNeedsDependency';
  }
  // Two classes may be associated in several roles, and a class with itself.
  if (ASSOCIATION_TYPES.includes(edgeType)) {
    return null;
  }
  if (source.id === target.id) {
    return 'flows.refusals.selfConnection';
  }
  if (edgeType === 'inheritance' && source.objectType !== target.objectType) {
    return 'structures.refusals.inheritanceMixesKinds';
  }
  if (
    edgeType === 'inheritance' &&
    closesCycle(model, source, target, edgeType)
  ) {
    return 'structures.refusals.inheritanceCycle';
  }
  if (
    edgeType === 'realization' &&
    (isInterface(source) || !isInterface(target))
  ) {
    return 'structures.refusals.realizationNeedsInterface';
  }
  return hasEdge(model, source, target, edgeType)
    ? 'flows.refusals.alreadyConnected'
    : null;
}

export function validateClassParent(model, object, parent) {
  return parent && !isPackage(parent)
    ? 'structures.refusals.parentIsNotPackage'
    : null;
}

/** Lists the objects that repeat, in any language, the name of an earlier one in their package. */
function listDuplicateObjects(model) {
  const usedNames = new Set();
  return listObjects(model).filter(({ objectType, parentId, label }) => {
    const names =
      objectType === 'umlClassNote'
        ? []
        : Object.entries(label).map(entry => [parentId, ...entry].join());
    const isDuplicate = names.some(name => usedNames.has(name));
    names.forEach(name => usedNames.add(name));
    return isDuplicate;
  });
}

function isMultiplicity(text = '') {
  const ranges = text.replace(/\{.*\}|\s/g, '');
  return (
    ranges === '' ||
    ranges.split(',').every(range => {
      const match = RANGE_PATTERN.exec(range);
      return match !== null && !(Number(match[1]) > Number(match[2]));
    })
  );
}

function hasInvalidMultiplicity({ edgeType, builtIn }) {
  return (
    ASSOCIATION_TYPES.includes(edgeType) &&
    ![builtIn.sourceMultiplicity, builtIn.targetMultiplicity].every(
      isMultiplicity,
    )
  );
}

export function listClassWarnings(model) {
  return [
    ...listDuplicateObjects(model).map(object =>
      createWarning(object, 'structures.warnings.duplicateName'),
    ),
    ...listEdges(model)
      .filter(hasInvalidMultiplicity)
      .map(edge =>
        createWarning(edge, 'structures.warnings.invalidMultiplicity'),
      ),
  ];
}
