import { createXmlElement } from '../../xml/serializeXml';
import { splitName, XML_NAMESPACE } from '../../xml/xmlNames';
import { isElement } from '../../xml/xmlTree';
import { createIdAllocator } from '../createIdAllocator';
import { MIXED_CONTENT_NAMES } from '../elements';
import { MODEL_NAMESPACE, RESERVED_NAMESPACES } from '../namespaces';

function createPrefixTable() {
  const reserved = Object.entries({
    ...RESERVED_NAMESPACES,
    xml: XML_NAMESPACE,
  });
  const allocatePrefix = createIdAllocator(reserved.map(([prefix]) => prefix));
  const reservedUris = new Set(reserved.map(([, uri]) => uri));
  const prefixesByUri = new Map(reserved.map(([prefix, uri]) => [uri, prefix]));
  const namespaces = new Map();

  function declarePrefix(preferredPrefix, uri) {
    const prefix = allocatePrefix(preferredPrefix || 'ns');
    namespaces.set(prefix, uri);
    prefixesByUri.set(uri, prefixesByUri.get(uri) ?? prefix);
  }

  return {
    namespaces,
    getPrefix(uri, preferredPrefix) {
      if (!prefixesByUri.has(uri)) {
        declarePrefix(preferredPrefix, uri);
      }
      return prefixesByUri.get(uri);
    },
    /** Keeps a declaration that no name uses, since an attribute value or an expression may. */
    keepDeclaration(prefix, uri) {
      const isStandard = uri === MODEL_NAMESPACE || reservedUris.has(uri);
      if (
        prefix &&
        uri &&
        !isStandard &&
        !namespaces.has(prefix) &&
        !RESERVED_NAMESPACES[prefix]
      ) {
        declarePrefix(prefix, uri);
      }
    },
  };
}

function normalizeName(name, scope, table) {
  const { prefix, localName } = splitName(name);
  const uri = scope[prefix];
  return !uri || uri === MODEL_NAMESPACE
    ? localName
    : `${table.getPrefix(uri, prefix)}:${localName}`;
}

function normalizeAttributes({ attributes, namespaces }, table) {
  const result = {};
  for (const name in attributes) {
    const key = splitName(name).prefix
      ? normalizeName(name, namespaces, table)
      : name;
    result[key] =
      key === 'xsi:type'
        ? normalizeName(attributes[name].trim(), namespaces, table)
        : attributes[name];
  }
  return result;
}

/** Omits the indentation between BPMN elements. Text and extension content stay as they are. */
function listSignificantChildren({ namespace, localName, children }) {
  if (namespace === RESERVED_NAMESPACES.bpmndi) {
    return children.filter(isElement);
  }
  const isStructural =
    namespace === MODEL_NAMESPACE &&
    !MIXED_CONTENT_NAMES.includes(localName) &&
    children.every(child => isElement(child) || !child.trim());
  return isStructural ? children.filter(isElement) : children;
}

/**
 * Converts the tree of parseXmlInSteps to plain { name, attributes, children } elements in which BPMN is the
 * default namespace and a prefix means the same everywhere. Returns { definitions, namespaces };
 * `namespaces` maps each prefix that is not reserved to its URI.
 */
export function normalizeNamespaces(root) {
  const table = createPrefixTable();

  function convertElement(element, parentScope, parentDefault) {
    if (element.namespaces !== parentScope) {
      Object.entries(element.namespaces).forEach(([prefix, uri]) =>
        table.keepDeclaration(prefix, uri),
      );
    }
    const name = normalizeName(element.name, element.namespaces, table);
    const attributes = normalizeAttributes(element, table);
    const defaultNamespace = splitName(name).prefix
      ? parentDefault
      : element.namespace;
    if (defaultNamespace !== parentDefault) {
      attributes.xmlns = defaultNamespace;
    }
    const children = listSignificantChildren(element).map(child =>
      isElement(child)
        ? convertElement(child, element.namespaces, defaultNamespace)
        : child,
    );
    return createXmlElement(name, attributes, children);
  }

  const definitions = convertElement(root, null, MODEL_NAMESPACE);
  return { definitions, namespaces: Object.fromEntries(table.namespaces) };
}
