const REFERENCE_PATTERN = /&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\da-fA-F]+));/g;
const PREDEFINED_ENTITIES = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};
const MAX_CODE_POINT = 0x10ffff;

/** Replaces the predefined entities and numeric character references in `text`. */
export function decodeReferences(text) {
  if (!text.includes('&')) {
    return text;
  }
  return text.replace(REFERENCE_PATTERN, (reference, entityName, digits) => {
    if (entityName) {
      return PREDEFINED_ENTITIES[entityName];
    }
    const codePoint = Number(`0${digits}`);
    return codePoint > 0 && codePoint <= MAX_CODE_POINT
      ? String.fromCodePoint(codePoint)
      : reference;
  });
}
