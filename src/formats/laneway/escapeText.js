// XML cannot hold most control characters or a lone surrogate. They are written as _xHHHH_,
// as is an underscore that would be read as the start of such an escape.
const ESCAPED_PATTERN =
  /[^\t\n\r\u0020-\ud7ff\ue000-\ufffc\u{10000}-\u{10ffff}]|_(?=x[\dA-F]{4})/gu;
const ESCAPE_PATTERN = /_x([\dA-F]{4})_/g;

export function escapeText(text) {
  return text.replace(ESCAPED_PATTERN, character => {
    const digits = character.charCodeAt(0).toString(16).toUpperCase();
    return `_x${digits.padStart(4, '0')}_`;
  });
}

export function unescapeText(text) {
  return text.replace(ESCAPE_PATTERN, (match, digits) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}
