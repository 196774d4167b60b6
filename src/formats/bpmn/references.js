// BPMN refers to an element by its id, in an attribute or in the text of a child element.
import { splitName } from '../xml/xmlNames';
import { findChild, findChildren } from '../xml/xmlTree';
import {
  indexElements,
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

function isReferenceElement(element) {
  return isBpmnElement(element) && REFERENCE_ELEMENT_PATTERN.test(element.name);
}

function listReferenceAttributes(element) {
  return Object.keys(element.attributes).filter(
    name =>
      REFERENCE_ATTRIBUTE_PATTERN.test(name) &&
      typeof element.attributes[name] === 'string' &&
      // These two name a type or an operation outside BPMN.
      name !== 'implementationRef' &&
      element.name !== 'itemDefinition',
  );
}

/** Returns a Map from the id of each connected element to one of its edges among `elements`. */
export function indexEdgesByEnd(elements) {
  return new Map(
    elements
      .filter(({ name }) => EDGE_TYPES_BY_NAME.has(name))
      .flatMap(edge =>
        END_ATTRIBUTES.flatMap(
          name =>
            edge.attributes[name] ?? findChildren(edge, name).map(readText),
        ).map(id => [id, edge]),
      ),
  );
}

/** Replaces each reference under `roots` by `mapReference(reference)`. */
export function mapReferences(roots, mapReference) {
  for (const element of listBpmnElements(roots)) {
    for (const name of listReferenceAttributes(element)) {
      element.attributes[name] = mapReference(element.attributes[name].trim());
    }
    if (isReferenceElement(element)) {
      element.children = [mapReference(readText(element))];
    }
  }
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
  for (const name of listReferenceAttributes(element)) {
    if (
      !isResolvedByEngine(name, element.attributes[name]) &&
      isDangling(element.attributes[name])
    ) {
      parts.push({ name, reference: element.attributes[name] });
      delete element.attributes[name];
    }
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
function findExternalPrefixes(definitions, namespaces) {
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

/**
 * Removes each reference to an id that `definitions` lacks, and the elements that depend on one.
 * A reference into an imported file stays.
 * Returns the elements that held a dangling reference.
 */
export function removeDanglingReferences(definitions, namespaces) {
  const externalPrefixes = findExternalPrefixes(definitions, namespaces);
  const owners = new Set();
  let hasRemovedId = true;
  for (let pass = 0; hasRemovedId && pass < MAX_PASS_COUNT; pass++) {
    const elementsById = indexElements([definitions]);
    const isDangling = reference =>
      !elementsById.has(reference) &&
      !externalPrefixes.has(splitName(reference).prefix);
    const removedElements = new Set();
    // Reverse document order visits children before their parent.
    for (const element of listBpmnElements([definitions]).reverse()) {
      const parts = removeDanglingParts(element, isDangling, removedElements);
      if (parts.some(({ reference }) => reference)) {
        owners.add(element);
      }
      const isIncomplete = parts.some(
        ({ name }) =>
          REQUIRED_PARTS.get(element.name)?.includes(name) &&
          !findChild(element, name),
      );
      if (
        isIncomplete ||
        (isReferenceElement(element) && isDangling(readText(element)))
      ) {
        removedElements.add(element);
      }
    }
    hasRemovedId = [...removedElements].some(({ attributes }) => attributes.id);
  }
  return [...owners].reverse();
}
