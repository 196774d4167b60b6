// Converts the nodes of fast-xml-parser to elements with resolved namespaces.
import { ImportError } from '../ImportError';
import { decodeReferences } from './decodeReferences';
import { memoizeByName } from './memoizeByName';
import { isQualifiedName, splitName, XML_NAMESPACE } from './xmlNames';

export const CDATA_KEY = '#cdata';
const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

const isDeclaration = memoizeByName(
  name =>
    name === 'xmlns' || (name.startsWith('xmlns:') && isQualifiedName(name)),
);

function assertName(name, namespaces) {
  if (!isQualifiedName(name)) {
    throw new ImportError('exchange.errors.malformed', `invalid name ${name}`);
  }
  const { prefix } = splitName(name);
  if (prefix && !namespaces[prefix]) {
    throw new ImportError(
      'exchange.errors.undeclaredPrefix',
      `prefix of ${name} is not declared`,
      { prefix },
    );
  }
}

/** Moves the namespace declarations out of `attributes`, and returns the namespaces in scope. */
function extractNamespaces(attributes, parentNamespaces) {
  let namespaces = parentNamespaces;
  for (const name in attributes) {
    if (isDeclaration(name)) {
      if (namespaces === parentNamespaces) {
        namespaces = Object.create(parentNamespaces);
      }
      namespaces[name.slice('xmlns:'.length)] = attributes[name];
      delete attributes[name];
    }
  }
  return namespaces;
}

function buildElement(node, parentNamespaces) {
  const name = Object.keys(node).find(key => key !== ATTRIBUTES_KEY);
  const attributes = node[ATTRIBUTES_KEY] ?? {};
  const namespaces = extractNamespaces(attributes, parentNamespaces);
  assertName(name, namespaces);
  for (const attributeName in attributes) {
    assertName(attributeName, namespaces);
  }
  // Replacing the nodes in place lets the garbage collector free them while the tree is built.
  const children = node[name];
  for (let index = 0; index < children.length; index++) {
    children[index] = buildNode(children[index], namespaces);
  }
  const { prefix, localName } = splitName(name);
  const namespace = namespaces[prefix] ?? '';
  return { name, localName, namespace, namespaces, attributes, children };
}

function buildNode(node, namespaces) {
  if (TEXT_KEY in node) {
    return decodeReferences(node[TEXT_KEY]);
  }
  return CDATA_KEY in node
    ? node[CDATA_KEY][0][TEXT_KEY]
    : buildElement(node, namespaces);
}

/** Returns the root element of `nodes`, which it consumes. */
export function buildTree(nodes) {
  const roots = nodes.filter(node => !(TEXT_KEY in node || CDATA_KEY in node));
  if (roots.length !== 1) {
    throw new ImportError(
      'exchange.errors.malformed',
      `expected 1 root element, found ${roots.length}`,
    );
  }
  const namespaces = Object.assign(Object.create(null), { xml: XML_NAMESPACE });
  return buildElement(roots[0], namespaces);
}
