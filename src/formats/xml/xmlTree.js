// Read access to the elements of parseXmlInSteps and createXmlElement.

export function isElement(node) {
  return typeof node !== 'string';
}

export function listChildElements(element) {
  return element.children.filter(isElement);
}

export function findChildren(element, name) {
  return element.children.filter(child => child.name === name);
}

export function findChild(element, name) {
  return element.children.find(child => child.name === name);
}

/** Returns the text of `node` and all its descendants; '' when `node` is undefined. */
export function getTextContent(node = '') {
  if (!isElement(node)) {
    return node;
  }
  const { children } = node;
  return children.length === 1
    ? getTextContent(children[0])
    : children.map(getTextContent).join('');
}
