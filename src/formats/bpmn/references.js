// BPMN refers to an element by its id, in an attribute or in the text of a child element.
import { visitInBatches } from '../../diagram/runSteps';
import { memoizeByName } from '../xml/memoizeByName';
import { splitName } from '../xml/xmlNames';
import { findChild, findChildren } from '../xml/xmlTree';
import {
  isBpmnElement,
  listBpmnElements,
  readText,
  removeChildren,
} from './elements';
import { EDGE_TYPES_BY_NAME, END_ATTRIBUTES } from './elementTypes';

const SCHEMA_NAMESPACE = 'http://www.w3.org/2001/XMLSchema';
const REFERENCE_ELEMENT_PATTERN =
  /Refs?$|^(?:incoming|outgoing|source|target|supports)$/;
const REFERENCE_ATTRIBUTE_PATTERN =
  /^(?:\w+Ref|default|calledElement|bpmnElement)$/;

// The longest chain of dependent elements in the schema: message, operation, ioBinding.
const MAX_PASS_COUNT = 4;

/** An element is meaningless, or invalid, once it has lost the last of one of these parts. */
const REQUIRED_PARTS = new Map(
  Object.entries({
    sequenceFlow: END_ATTRIBUTES,
    messageFlow: END_ATTRIBUTES,
    association: END_ATTRIBUTES,
    dataInputAssociation: ['sourceRef', 'targetRef'],
    dataOutputAssociation: ['targetRef'],
    relationship: ['source', 'target'],
    ioBinding: ['operationRef', 'inputDataRef', 'outputDataRef'],
    interface: ['operation'],
    operation: ['inMessageRef'],
    participantAssociation: ['innerParticipantRef', 'outerParticipantRef'],
    messageFlowAssociation: ['innerMessageFlowRef', 'outerMessageFlowRef'],
    correlationProperty: ['correlationPropertyRetrievalExpression'],
    correlationPropertyRetrievalExpression: ['messageRef'],
    correlationPropertyBinding: ['correlationPropertyRef'],
    correlationSubscription: ['correlationKeyRef'],
    resourceParameterBinding: ['parameterRef'],
  }),
);

const isReferenceElementName = memoizeByName(name =>
  REFERENCE_ELEMENT_PATTERN.test(name),
);
const isReferenceAttributeName = memoizeByName(
  name =>
    REFERENCE_ATTRIBUTE_PATTERN.test(name) && name !== 'implementationRef',
);

function isReferenceElement(element) {
  return isReferenceElementName(element.name) && isBpmnElement(element);
}

/** `implementationRef` and the attributes of an <itemDefinition> name an operation or a type outside BPMN. */
function visitReferenceAttributes({ name: elementName, attributes }, visit) {
  for (const name in attributes) {
    if (
      isReferenceAttributeName(name) &&
      typeof attributes[name] === 'string' &&
      elementName !== 'itemDefinition'
    ) {
      visit(attributes, name);
    }
  }
}

/** Returns a Map from the id of each connected element to one of its edges among `elements`. */
export function indexEdgesByEnd(elements) {
  const edgesByEndId = new Map();
  const addEnds = (edge, name) => {
    const id = edge.attributes[name];
    const ids =
      id === undefined ? findChildren(edge, name).map(readText) : [id];
    ids.forEach(endId => edgesByEndId.set(endId, edge));
  };
  elements
    .filter(({ name }) => EDGE_TYPES_BY_NAME.has(name))
    .forEach(edge => END_ATTRIBUTES.forEach(name => addEnds(edge, name)));
  return edgesByEndId;
}

/** Replaces each reference that one of `elements` holds by `mapReference(reference)`. */
export function mapReferences(elements, mapReference) {
  const mapAttribute = (attributes, name) => {
    attributes[name] = mapReference(attributes[name].trim());
  };
  elements.forEach(element => {
    visitReferenceAttributes(element, mapAttribute);
    if (isReferenceElement(element)) {
      element.children = [mapReference(readText(element))];
    }
  });
}

/** An engine resolves calledElement among all deployed processes, and a type such as java:java.lang.Boolean in its own language. */
function isResolvedByEngine(attributeName, reference) {
  return (
    attributeName === 'calledElement' ||
    (attributeName === 'evaluatesToTypeRef' && reference.includes(':'))
  );
}

/** Removes the dangling references of `element` and its removed children. Returns [{ name, reference }]. */
function removeDanglingParts(element, isDangling, removedElements) {
  const parts = [];
  visitReferenceAttributes(element, (attributes, name) => {
    const reference = attributes[name];
    if (isDangling(reference) && !isResolvedByEngine(name, reference)) {
      parts.push({ name, reference });
      delete attributes[name];
    }
  });
  if (removedElements.size === 0) {
    return parts;
  }
  removeChildren(element, child => {
    if (removedElements.has(child)) {
      parts.push({
        name: child.name,
        reference: isReferenceElement(child) ? readText(child) : '',
      });
    }
    return removedElements.has(child);
  });
  return parts;
}

/** Returns the prefixes of XML Schema's types and of the files that `definitions` imports. */
export function findExternalPrefixes(definitions, namespaces) {
  const uris = new Set([
    SCHEMA_NAMESPACE,
    ...findChildren(definitions, 'import').map(
      ({ attributes }) => attributes.namespace,
    ),
  ]);
  return new Set(
    Object.keys(namespaces).filter(prefix => uris.has(namespaces[prefix])),
  );
}

/** Adds each element that held a dangling reference to `owners`. Returns the elements that it removed. */
function* runRemovalPass(definitions, externalPrefixes, owners) {
  const elements = listBpmnElements([definitions]);
  const ids = new Set(elements.map(({ attributes }) => attributes.id));
  const isDangling = reference =>
    !ids.has(reference) && !externalPrefixes.has(splitName(reference).prefix);
  const removedElements = new Set();
  // Reverse document order visits children before their parent.
  yield* visitInBatches(elements.reverse(), element => {
    const parts = removeDanglingParts(element, isDangling, removedElements);
    for (const { name, reference } of parts) {
      if (reference) {
        owners.add(element);
      }
      if (
        REQUIRED_PARTS.get(element.name)?.includes(name) &&
        !findChild(element, name)
      ) {
        removedElements.add(element);
      }
    }
    if (isReferenceElement(element) && isDangling(readText(element))) {
      removedElements.add(element);
    }
  });
  return [...removedElements];
}

/**
 * Removes each reference to an id that `definitions` lacks, and the elements that depend on one.
 * A reference into an imported file stays.
 * Returns the elements that held a dangling reference.
 */
export function* removeDanglingReferences(definitions, namespaces) {
  const externalPrefixes = findExternalPrefixes(definitions, namespaces);
  const owners = new Set();
  let hasRemovedId = true;
  for (let pass = 0; hasRemovedId && pass < MAX_PASS_COUNT; pass++) {
    const removedElements = yield* runRemovalPass(
      definitions,
      externalPrefixes,
      owners,
    );
    hasRemovedId = removedElements.some(({ attributes }) => attributes.id);
  }
  return [...owners].reverse();
}
