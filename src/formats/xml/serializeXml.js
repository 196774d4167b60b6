import { XMLBuilder } from 'fast-xml-parser';

// XML 1.0 cannot hold most control characters or a lone surrogate, not even as a reference.
// The group matches a valid pair: Babel's output for the `u` flag mishandles lone low surrogates.
const ILLEGAL_CHARACTER_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;
// Printable ASCII other than the characters in REFERENCES.
const PLAIN_TEXT_PATTERN = /^[ !#-%'-;=?-~]*$/;
const REFERENCES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

function escapeValue(value, pattern) {
  const text = String(value);
  if (PLAIN_TEXT_PATTERN.test(text)) {
    return text;
  }
  return text
    .replace(
      ILLEGAL_CHARACTER_PATTERN,
      (match, surrogatePair) => surrogatePair ?? '\ufffd',
    )
    .replace(pattern, character => REFERENCES[character]);
}

// The builder's own escaping leaves line breaks in attributes, which a parser turns into spaces.
const BUILDER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
  processEntities: false,
  maxNestedTags: 1000,
  tagValueProcessor: (name, value) => escapeValue(value, /[&<>\r]/g),
  attributeValueProcessor: (name, value) => escapeValue(value, /[&<>"\t\n\r]/g),
};

/** `children` holds elements and strings. Null, undefined and false children, and null or undefined attributes, are omitted. */
export function createXmlElement(name, attributes = {}, children = []) {
  return { name, attributes, children };
}

function toBuilderNode(node) {
  if (typeof node === 'string') {
    return { '#text': node };
  }
  const attributes = {};
  for (const name of Object.keys(node.attributes)) {
    const value = node.attributes[name];
    if (value !== null && value !== undefined) {
      attributes[name] = value;
    }
  }
  return {
    [node.name]: node.children.filter(Boolean).map(toBuilderNode),
    ':@': attributes,
  };
}

/** Adds no white space, so text is written exactly as given. */
export function serializeXml(element) {
  return new XMLBuilder(BUILDER_OPTIONS).build([toBuilderNode(element)]);
}

export function serializeXmlDocument(element) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${serializeXml(element)}\n`;
}
