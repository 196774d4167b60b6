import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ImportError } from '../ImportError';
import { assertFileSize, MAX_NESTING_DEPTH } from '../limits';
import { assertXmlLimits } from './assertXmlLimits';
import { buildTree, CDATA_KEY } from './buildTree';
import { decodeReferences } from './decodeReferences';

const DECLARATION_BYTE_COUNT = 1024;
const ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)["']/;

function decodeAttribute(name, rawValue) {
  const hasWhiteSpace = rawValue.includes('\n') || rawValue.includes('\t');
  return decodeReferences(
    hasWhiteSpace ? rawValue.replace(/[\t\n]/g, ' ') : rawValue,
  );
}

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
  cdataPropName: CDATA_KEY,
  maxNestedTags: MAX_NESTING_DEPTH,
  jPath: false,
  attributeValueProcessor: decodeAttribute,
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

function parseNodes(text) {
  try {
    return new XMLParser(PARSER_OPTIONS).parse(text);
  } catch (error) {
    throw new ImportError('exchange.errors.malformed', error.message);
  }
}

/**
 * Returns the root element of the document in `bytes` (a Uint8Array), or throws ImportError.
 * An element is { name, localName, namespace, namespaces, attributes, children }: `namespaces` maps
 * each prefix in scope to its URI, and `children` holds elements and strings, white space included.
 * Elements whose local name is in `objectTagNames` count toward the object limit.
 * `maxMegabytes` replaces the limit on the size of a file.
 */
export function* parseXmlInSteps(
  bytes,
  { objectTagNames = [], maxMegabytes } = {},
) {
  assertFileSize(bytes.length, maxMegabytes);
  // A binary file is refused by its header, before the scan takes its bytes for tags.
  decodeXmlText(bytes.subarray(0, DECLARATION_BYTE_COUNT));
  assertXmlLimits(bytes, objectTagNames);
  yield;
  const text = decodeXmlText(bytes);
  if (!text) {
    throw new ImportError('exchange.errors.empty', 'document is empty');
  }
  yield;
  assertWellFormed(text);
  yield;
  const nodes = parseNodes(text);
  yield;
  return buildTree(nodes);
}
