import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ImportError } from '../ImportError';
import { assertFileSize, MAX_NESTING_DEPTH } from '../limits';
import { assertXmlLimits } from './assertXmlLimits';
import { decodeReferences } from './decodeReferences';
import { isQualifiedName, splitName, XML_NAMESPACE } from './xmlNames';

const DECLARATION_BYTE_COUNT = 1024;
const ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)["']/;

// Entity processing is off because the parser's default leaves numeric references undecoded.
const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
  cdataPropName: '#cdata',
  maxNestedTags: MAX_NESTING_DEPTH,
  jPath: false,
};

function decodeBytes(bytes) {
  const header = String.fromCharCode(
    ...bytes.subarray(0, DECLARATION_BYTE_COUNT),
  );
  const encoding = header.match(ENCODING_PATTERN)?.[1] ?? 'utf-8';
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (error) {
    throw new ImportError('exchange.errors.unknownEncoding', error.message, {
      encoding,
    });
  }
}

function decodeXmlText(bytes) {
  const text = decodeBytes(bytes).trim();
  if ((text && !text.startsWith('<')) || text.includes('\0')) {
    throw new ImportError('exchange.errors.notXml', 'content is not XML text');
  }
  return text;
}

function isTruncated(text) {
  const rootName = text.match(/<([^\s<>/!?]+)/)?.[1];
  return !rootName || !text.includes(`</${rootName}>`);
}

function assertWellFormed(text) {
  const { err: error } = XMLValidator.validate(text);
  if (error) {
    throw new ImportError(
      isTruncated(text)
        ? 'exchange.errors.truncated'
        : 'exchange.errors.malformedAtLine',
      error.msg,
      { line: error.line },
    );
  }
}

function parseRootNode(text) {
  let nodes;
  try {
    nodes = new XMLParser(PARSER_OPTIONS).parse(text);
  } catch (error) {
    throw new ImportError('exchange.errors.malformed', error.message);
  }
  const roots = nodes.filter(node => !('#text' in node || '#cdata' in node));
  if (roots.length !== 1) {
    throw new ImportError(
      'exchange.errors.malformed',
      `expected 1 root element, found ${roots.length}`,
    );
  }
  return roots[0];
}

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

function buildElement(node, parentNamespaces) {
  const name = Object.keys(node).find(key => key !== ':@');
  const attributes = {};
  let namespaces = parentNamespaces;
  for (const [key, rawValue] of Object.entries(node[':@'] ?? {})) {
    const value = decodeReferences(rawValue.replace(/[\t\n]/g, ' '));
    if (key === 'xmlns' || (key.startsWith('xmlns:') && isQualifiedName(key))) {
      if (namespaces === parentNamespaces) {
        namespaces = Object.create(parentNamespaces);
      }
      namespaces[key.slice('xmlns:'.length)] = value;
    } else {
      attributes[key] = value;
    }
  }
  assertName(name, namespaces);
  Object.keys(attributes).forEach(key => assertName(key, namespaces));
  const { prefix, localName } = splitName(name);
  return {
    name,
    localName,
    namespace: namespaces[prefix] ?? '',
    namespaces,
    attributes,
    children: node[name].map(child => buildNode(child, namespaces)),
  };
}

function buildNode(node, namespaces) {
  if ('#text' in node) {
    return decodeReferences(node['#text']);
  }
  return '#cdata' in node
    ? node['#cdata'][0]['#text']
    : buildElement(node, namespaces);
}

/**
 * Returns the root element of the document in `bytes` (a Uint8Array), or throws ImportError.
 * An element is { name, localName, namespace, namespaces, attributes, children }: `namespaces` maps
 * each prefix in scope to its URI, and `children` holds elements and strings, white space included.
 * Elements whose local name is in `objectTagNames` count toward the object limit.
 */
export function parseXml(bytes, { objectTagNames = [] } = {}) {
  assertFileSize(bytes.length);
  // A binary file is refused by its header, before the scan takes its bytes for tags.
  decodeXmlText(bytes.subarray(0, DECLARATION_BYTE_COUNT));
  assertXmlLimits(bytes, objectTagNames);
  const text = decodeXmlText(bytes);
  if (!text) {
    throw new ImportError('exchange.errors.empty', 'document is empty');
  }
  assertWellFormed(text);
  const namespaces = Object.assign(Object.create(null), { xml: XML_NAMESPACE });
  return buildElement(parseRootNode(text), namespaces);
}
