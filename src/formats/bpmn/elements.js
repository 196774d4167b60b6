import { getTextContent, isElement } from '../xml/xmlTree';

/** BPMN elements whose content is text, possibly with markup of any vocabulary. */
export const MIXED_CONTENT_NAMES = ['documentation', 'text', 'script'];
const OPAQUE_NAMES = new Set([...MIXED_CONTENT_NAMES, 'extensionElements']);

/** True for BPMN model and diagram interchange elements; false for text and extensions. */
export function isBpmnElement(node) {
  return (
    isElement(node) &&
    node.attributes.xmlns === undefined &&
    (!node.name.includes(':') || node.name.startsWith('bpmndi:'))
  );
}

/** Lists `roots` and their BPMN descendants in document order, without entering extensions. */
export function listBpmnElements(roots) {
  const elements = [];
  const visitElement = element => {
    elements.push(element);
    if (!OPAQUE_NAMES.has(element.name)) {
      element.children.filter(isBpmnElement).forEach(visitElement);
    }
  };
  roots.forEach(visitElement);
  return elements;
}

/** Returns a Map from id to element for `roots` and their BPMN descendants. */
export function indexElements(roots) {
  return new Map(
    listBpmnElements(roots)
      .filter(({ attributes }) => attributes.id)
      .map(element => [element.attributes.id, element]),
  );
}

/** Returns a Map from each id under `roots` to the root that contains it. */
export function indexRoots(roots) {
  return new Map(
    roots.flatMap(root =>
      [...indexElements([root]).keys()].map(id => [id, root]),
    ),
  );
}

/** Reads an xsd:boolean attribute. `element` may be undefined. */
export function readBoolean(element, attributeName, defaultValue = false) {
  const value = element?.attributes[attributeName]?.trim().toLowerCase();
  return value ? value === 'true' || value === '1' : defaultValue;
}

export function normalizeText(text = '') {
  return text.replace(/\r\n?/g, '\n').trim();
}

export function readText(element) {
  return normalizeText(getTextContent(element));
}

export function removeChildren(element, isRemoved) {
  element.children = element.children.filter(
    child => !isElement(child) || !isRemoved(child),
  );
}
