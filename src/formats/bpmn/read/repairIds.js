import { splitName } from '../../xml/xmlNames';
import { createIdAllocator, isValidId } from '../createIdAllocator';
import {
  listBpmnElements,
  listModelElements,
  removeChildren,
} from '../elements';
import {
  EDGE_TYPES_BY_NAME,
  OBJECT_ELEMENT_NAMES,
  OBJECT_FIELDS_BY_NAME,
} from '../elementTypes';
import { findExternalPrefixes, mapReferences } from '../references';
import { describeSkipped } from './describeSkipped';

const DRAWABLE_NAMES = new Set([
  ...OBJECT_ELEMENT_NAMES,
  ...EDGE_TYPES_BY_NAME.keys(),
]);
const CONTAINER_NAMES = ['process', 'collaboration'];

function isDrawable({ name }) {
  return DRAWABLE_NAMES.has(name);
}

/** Of the objects and edges that share an id, the first stays. */
export function removeDuplicates(definitions, skipped) {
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

/** A prefixed reference means an element of this file, unless the prefix is that of another, imported namespace. */
function createReferenceResolver(definitions, namespaces, newIds) {
  const externalPrefixes = findExternalPrefixes(definitions, namespaces);
  const { targetNamespace } = definitions.attributes;
  function findLocalId(reference) {
    const { prefix, localName } = splitName(reference);
    const isExternal =
      externalPrefixes.has(prefix) && namespaces[prefix] !== targetNamespace;
    return isExternal ? undefined : newIds.get(localName);
  }
  return reference =>
    newIds.get(reference) ?? findLocalId(reference) ?? reference;
}

/** Makes ids valid and unique, and each reference to an element of the file a bare id. */
export function repairIds(definitions, namespaces) {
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
    createReferenceResolver(definitions, namespaces, newIds),
  );
}
