// Brings a normalized document to the state that the readers assume: supported content only,
// ids that are valid and unique, and references that are bare ids of existing elements.
import { groupItems } from '../../../diagram/collections';
import { visitInBatches } from '../../../diagram/runSteps';
import { splitName } from '../../xml/xmlNames';
import { findChild, findChildren, listChildElements } from '../../xml/xmlTree';
import { conformElement } from '../contentModels';
import { createIdAllocator, isValidId } from '../createIdAllocator';
import {
  isBpmnElement,
  listBpmnElements,
  readText,
  removeChildren,
} from '../elements';
import {
  EDGE_TYPES_BY_NAME,
  OBJECT_ELEMENT_NAMES,
  OBJECT_FIELDS_BY_NAME,
} from '../elementTypes';
import { mapReferences } from '../references';
import { relocateElements } from './relocateElements';
import { repairAttributes } from './repairAttributes';
import { repairReferences } from './repairReferences';

const DERIVED_NAMES = ['incoming', 'outgoing'];
const DRAWABLE_NAMES = new Set([
  ...OBJECT_ELEMENT_NAMES,
  ...EDGE_TYPES_BY_NAME.keys(),
]);
const CONTAINER_NAMES = ['process', 'collaboration'];

/** Returns a row of the import summary. */
export function describeSkipped(element, reasonKey) {
  const { name, id } = element.attributes;
  return {
    name: name?.trim() || readText(findChild(element, 'text')) || id || '',
    elementType: splitName(element.name).localName,
    reasonKey,
  };
}

function isModelElement({ name }) {
  return !splitName(name).prefix;
}

/** The schema requires a target, and an association without children says nothing. */
function isEmptyDataAssociation({ name, children }) {
  return (
    EDGE_TYPES_BY_NAME.get(name) === 'dataAssociation' && children.length === 0
  );
}

function removeUnsupportedContent(element, skipped) {
  const removed = conformElement(element);
  removed.children.forEach(child =>
    skipped.push(describeSkipped(child, 'exchange.skipped.unsupported')),
  );
  const reportAttributes = (names, reasonKey) =>
    names.forEach(name =>
      skipped.push({ name, elementType: element.name, reasonKey }),
    );
  reportAttributes(removed.attributeNames, 'exchange.skipped.invalidAttribute');
  reportAttributes(
    repairAttributes(element),
    'exchange.skipped.invalidAttributeValue',
  );
  removeChildren(
    element,
    child =>
      DERIVED_NAMES.includes(child.name) || isEmptyDataAssociation(child),
  );
  return removed.children;
}

function* removeUnsupportedElements(definitions, skipped) {
  const removedElements = new Set();
  yield* visitInBatches(listModelElements(definitions), element => {
    if (!removedElements.has(element)) {
      listBpmnElements(removeUnsupportedContent(element, skipped)).forEach(
        removed => removedElements.add(removed),
      );
    }
  });
}

function isDrawable({ name }) {
  return DRAWABLE_NAMES.has(name);
}

function listModelElements(definitions) {
  const roots = definitions.children.filter(
    root => isBpmnElement(root) && isModelElement(root),
  );
  return [definitions, ...listBpmnElements(roots)].filter(isModelElement);
}

/** Of the objects and edges that share an id, the first stays. */
function removeDuplicates(definitions, skipped) {
  const elements = listModelElements(definitions);
  const ids = new Set();
  const duplicates = new Set();
  for (const element of elements.filter(isDrawable)) {
    const id = element.attributes.id?.trim();
    if (id && ids.has(id)) {
      duplicates.add(element);
      skipped.push(describeSkipped(element, 'exchange.skipped.duplicateId'));
    }
    ids.add(id);
  }
  if (duplicates.size > 0) {
    elements.forEach(element =>
      removeChildren(element, child => duplicates.has(child)),
    );
  }
}

function needsId({ name }) {
  return (
    OBJECT_FIELDS_BY_NAME.has(name) ||
    EDGE_TYPES_BY_NAME.has(name) ||
    CONTAINER_NAMES.includes(name)
  );
}

function repairIds(definitions) {
  const elements = listModelElements(definitions);
  const getId = element => element.attributes.id?.trim() ?? '';
  const allocateId = createIdAllocator(elements.map(getId));
  const newIds = new Map();
  // An object or edge keeps its id when another kind of element repeats it.
  for (const element of [
    ...elements.filter(isDrawable),
    ...elements.filter(other => !isDrawable(other)).reverse(),
  ]) {
    const id = getId(element);
    if (id) {
      element.attributes.id =
        isValidId(id) && !newIds.has(id) ? id : allocateId(id);
      newIds.set(id, newIds.get(id) ?? element.attributes.id);
    } else if (needsId(element)) {
      element.attributes.id = allocateId(element.name);
    } else {
      delete element.attributes.id;
    }
  }
  mapReferences(
    listBpmnElements([definitions]),
    reference =>
      newIds.get(reference) ??
      newIds.get(splitName(reference).localName) ??
      reference,
  );
}

/** Merges repeated <extensionElements>, of which the schema allows one. */
function mergeExtensions(element) {
  const [first, ...others] = findChildren(element, 'extensionElements');
  if (others.length > 0) {
    first.children = [first, ...others].flatMap(({ children }) => children);
    removeChildren(
      element,
      child => child.name === first.name && child !== first,
    );
  }
}

/** The OMG schema rejects undeclared elements in <di:extension>, so none is exported. Each kind gets one row. */
function reportDrawingExtensions(definitions, skipped) {
  const extensions = listBpmnElements(
    findChildren(definitions, 'bpmndi:BPMNDiagram'),
  )
    .flatMap(figure => findChildren(figure, 'di:extension'))
    .flatMap(listChildElements);
  for (const [first] of groupItems(extensions, ({ name }) => name).values()) {
    skipped.push(describeSkipped(first, 'exchange.skipped.unsupported'));
  }
}

/** Changes `definitions` in place, and appends a row to `skipped` for all that it removes. */
export function* repairDocument(definitions, skipped) {
  yield* relocateElements(definitions);
  yield* removeUnsupportedElements(definitions, skipped);
  reportDrawingExtensions(definitions, skipped);
  removeDuplicates(definitions, skipped);
  yield;
  repairIds(definitions);
  yield;
  repairReferences(definitions);
  yield* visitInBatches(listModelElements(definitions), mergeExtensions);
}
