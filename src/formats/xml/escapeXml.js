// XML 1.0 cannot hold most control characters or a lone surrogate, not even as a reference.
// The group matches a valid pair: Babel's output for the `u` flag mishandles lone low surrogates.
const ILLEGAL_CHARACTER_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[^\t\n\r\u0020-\ud7ff\ue000-\ufffd]/g;
const REFERENCES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

// Most values need no escaping, and on Hermes one anchored test costs far less than two replacements.
const PLAIN_TEXT_PATTERN = /^[\n -%'-;=?-\ud7ff]*$/;
const PLAIN_ATTRIBUTE_PATTERN = /^[ !#-%'-;=?-\ud7ff]*$/;

function replaceCharacters(text, pattern) {
  return text
    .replace(
      ILLEGAL_CHARACTER_PATTERN,
      (match, surrogatePair) => surrogatePair ?? '\ufffd',
    )
    .replace(pattern, character => REFERENCES[character]);
}

export function escapeXmlText(text) {
  return PLAIN_TEXT_PATTERN.test(text)
    ? text
    : replaceCharacters(text, /[&<>\r]/g);
}

/** Also escapes tabs and line breaks, which a parser would turn into spaces. */
export function escapeXmlAttribute(value) {
  return typeof value !== 'string' || PLAIN_ATTRIBUTE_PATTERN.test(value)
    ? String(value)
    : replaceCharacters(value, /[&<>"\t\n\r]/g);
}
