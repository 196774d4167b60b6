// XML cannot hold most control characters or a lone surrogate. They are written as _xHHHH_,
// as is an underscore that would be read as the start of such an escape.
// Surrogate pairs are matched explicitly: Babel's output for the `u` flag would also match the
// character before a lone low surrogate.
const CANDIDATE_PATTERN =
  /[\ud800-\udbff][\udc00-\udfff]|[^\t\n\r\u0020-\ud7ff\ue000-\ufffc]|_(?=x[\dA-F]{4})/g;
const PLAIN_TEXT_PATTERN = /^[ -^`-\ud7ff]*$/;
const ESCAPE_PATTERN = /_x([\dA-F]{4})_/g;

function escapeCodeUnit(codeUnit) {
  const digits = codeUnit.charCodeAt(0).toString(16).toUpperCase();
  return `_x${digits.padStart(4, '0')}_`;
}

export function escapeText(text) {
  if (PLAIN_TEXT_PATTERN.test(text)) {
    return text;
  }
  return text.replace(CANDIDATE_PATTERN, match => {
    const isSurrogatePair = match.length === 2;
    return isSurrogatePair ? match : escapeCodeUnit(match);
  });
}

export function unescapeText(text) {
  if (!text.includes('_x')) {
    return text;
  }
  return text.replace(ESCAPE_PATTERN, (match, digits) =>
    String.fromCharCode(parseInt(digits, 16)),
  );
}
