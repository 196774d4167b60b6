// Brings a normalized document to the state that the readers assume: supported content only,
// ids that are valid and unique, and references that are bare ids of existing elements.
import { groupItems } from '../../../diagram/collections';
import { visitInBatches } from '../../../diagram/runSteps';
import { findChildren, listChildElements } from '../../xml/xmlTree';
import { conformElement } from '../contentModels';
import {
  listBpmnElements,
  listModelElements,
  removeChildren,
} from '../elements';
import { EDGE_TYPES_BY_NAME } from '../elementTypes';
import { describeSkipped } from './describeSkipped';
import { relocateElements } from './relocateElements';
import { repairAttributes } from './repairAttributes';
import { removeDuplicates, repairIds } from './repairIds';
import { repairReferences } from './repairReferences';

const DERIVED_NAMES = ['incoming', 'outgoing'];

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
export function* repairDocument(definitions, namespaces, skipped) {
  yield* relocateElements(definitions);
  yield* removeUnsupportedElements(definitions, skipped);
  reportDrawingExtensions(definitions, skipped);
  removeDuplicates(definitions, skipped);
  yield;
  repairIds(definitions, namespaces);
  yield;
  repairReferences(definitions);
  yield* visitInBatches(listModelElements(definitions), mergeExtensions);
}
