import { memoizeByName } from '../xml/memoizeByName';
import { splitName } from '../xml/xmlNames';
import { getTextContent, isElement } from '../xml/xmlTree';

/** BPMN elements whose content is text, possibly with markup of any vocabulary. */
export const MIXED_CONTENT_NAMES = ['documentation', 'text', 'script'];
const OPAQUE_NAMES = new Set([...MIXED_CONTENT_NAMES, 'extensionElements']);

const isBpmnName = memoizeByName(
  name => !name.includes(':') || name.startsWith('bpmndi:'),
);

/** True for BPMN model and diagram interchange elements; false for text and extensions. */
export function isBpmnElement(node) {
  return (
    isElement(node) &&
    node.attributes.xmlns === undefined &&
    isBpmnName(node.name)
  );
}

function collectBpmnElements(element, elements) {
  elements.push(element);
  const { name, children } = element;
  if (children.length > 0 && !OPAQUE_NAMES.has(name)) {
    for (let index = 0; index < children.length; index++) {
      if (isBpmnElement(children[index])) {
        collectBpmnElements(children[index], elements);
      }
    }
  }
}

/** Lists `roots` and their BPMN descendants in document order, without entering extensions. */
export function listBpmnElements(roots) {
  const elements = [];
  roots.forEach(root => collectBpmnElements(root, elements));
  return elements;
}

/** Lists `definitions` and its BPMN descendants without the drawings. */
export function listModelElements(definitions) {
  const isModelElement = ({ name }) => !splitName(name).prefix;
  const roots = definitions.children
    .filter(isBpmnElement)
    .filter(isModelElement);
  return [definitions, ...listBpmnElements(roots)].filter(isModelElement);
}

/** Returns a Map from id to element for `roots` and their BPMN descendants. */
export function indexElements(roots) {
  const elementsById = new Map();
  listBpmnElements(roots).forEach(element => {
    if (element.attributes.id) {
      elementsById.set(element.attributes.id, element);
    }
  });
  return elementsById;
}

/** Returns a Map from each id under `roots` to the root that contains it. */
export function indexRoots(roots) {
  const rootsById = new Map();
  for (const root of roots) {
    indexElements([root]).forEach((_, id) => rootsById.set(id, root));
  }
  return rootsById;
}

/** Reads an xsd:boolean attribute. `element` may be undefined. */
export function readBoolean(element, attributeName, defaultValue = false) {
  const value = element?.attributes[attributeName]?.trim().toLowerCase();
  return value ? value === 'true' || value === '1' : defaultValue;
}

export function normalizeText(text = '') {
  return (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text).trim();
}

export function readText(element) {
  return normalizeText(getTextContent(element));
}

export function removeChildren(element, isRemoved) {
  if (element.children.length > 0) {
    element.children = element.children.filter(
      child => !isElement(child) || !isRemoved(child),
    );
  }
}
