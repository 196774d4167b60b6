import { createXmlElement } from '../../xml/serializeXml';
import { findChild } from '../../xml/xmlTree';
import { readBoolean } from '../elements';

export function appendChild(parent, child) {
  parent.children.push(child);
  return child;
}

export function appendReference(parent, name, id) {
  parent.children.push(createXmlElement(name, {}, [id]));
}

export function findOrAppendChild(target, parent, name) {
  return (
    findChild(parent, name) ??
    appendChild(parent, target.createElement(name, parent))
  );
}

/** Leaves the attribute as imported, or absent, while that already means `value`. */
export function writeBoolean(
  element,
  attributeName,
  value,
  defaultValue = false,
) {
  if (readBoolean(element, attributeName, defaultValue) !== Boolean(value)) {
    element.attributes[attributeName] = String(Boolean(value));
  }
}
