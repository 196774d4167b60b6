// Word and Outlook copy their bullets as "·", "o" and "§", or as private-use characters of symbol fonts.
const PATTERNS_BY_STYLE = {
  bullet:
    /^([•●·∙‣⁃►▶➢➤❖◆\uf0b7\uf0d8\uf076\uf0fc]|(->|[-*+–—→])(?=\s|$)|[-–](?=\p{L}))/u,
  hollowBullet: /^([◦○]|o(?=\t| {2}))/,
  squareBullet: /^([▪■▫\uf0a7]\ufe0f?|§(?=\t| {2}| \D))/,
  checkbox: /^([☐☑☒□✓✔✅]\ufe0f?|\[[ xX]?\](?=\s|$))/,
  number: /^(\(?\d{1,3}(\.?\)|\.)(?=\s|$|\p{L})|\d{1,3}[、）．](?!\d)|[①-⑳])/u,
};
const HEADING_PATTERN = /^#{1,6}(?=\s)/;
const SECTION_NUMBER_PATTERN = /^(\d{1,3}(?:\.\d{1,3})*)[.)]?(?=\s)/;
const LETTER_PATTERN = /^\(?([a-z]|[ivx]{2,5})([.)])(?=\s)/i;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const ROMAN_UNITS = 'i ii iii iv v vi vii viii ix x'.split(' ');
const ROMAN_NUMERALS = ['', 'x', 'xx'].flatMap(tens =>
  ROMAN_UNITS.map(units => tens + units),
);

/**
 * Returns the Set of numbers and letters that `contents` begin with, which is the context of findMarker.
 * It also holds each bare number with its space, such as "1 ".
 */
export function collectOrdinals(contents) {
  return new Set(
    contents.flatMap(content => [
      content.match(SECTION_NUMBER_PATTERN)?.[1],
      content.match(LETTER_PATTERN)?.[1],
      content.match(/^\d+ /)?.[0],
    ]),
  );
}

/** "3" numbers a line only among sections, such as "1", "1.1" and "2", which "3 offers" fails. */
function isChapterNumber(number, ordinals) {
  const hasSections = [...ordinals].some(ordinal => /^\d+\.1$/.test(ordinal));
  return (
    ordinals.has(`${number}.1`) ||
    (hasSections && ordinals.has(`${number === 1 ? 2 : number - 1} `))
  );
}

/** "1.3" numbers a line only if "1.1" and "1.2" do too, which "1.5 hours" fails. */
function isSectionNumber([chapter, position], ordinals) {
  const hasSibling = number => ordinals.has(`${chapter}.${number}`);
  return (
    position > 0 &&
    Array.from({ length: position }).every((_, index) =>
      hasSibling(index + 1),
    ) &&
    (hasSibling(2) || ordinals.has(chapter))
  );
}

function isNumbering(parts, ordinals) {
  if (parts.length === 1) {
    return isChapterNumber(Number(parts[0]), ordinals);
  }
  if (parts.length === 2) {
    return (
      isSectionNumber(parts, ordinals) || ordinals.has(`${parts.join('.')}.1`)
    );
  }
  // The last part of a date or of an amount has several digits.
  return (
    parts.at(-1).length === 1 || ordinals.has(parts.slice(0, -1).join('.'))
  );
}

function findSectionNumber(content, ordinals) {
  const [text, ordinal] = content.match(SECTION_NUMBER_PATTERN) ?? [];
  if (!text) {
    return null;
  }
  const parts = ordinal.split('.');
  const style = parts.length === 1 ? 'number' : `section${parts.length}`;
  return content[text.length] === '\t' || isNumbering(parts, ordinals)
    ? { text, style }
    : null;
}

/** "C." numbers a line only if "A." and "B." do too, which "C. Miller" fails. */
function findLetter(content, ordinals) {
  const [text, ordinal, punctuation] = content.match(LETTER_PATTERN) ?? [];
  if (!text) {
    return null;
  }
  const isLowerCase = ordinal === ordinal.toLowerCase();
  const isInSequence = sequence => {
    const index = sequence.indexOf(ordinal.toLowerCase());
    return (
      index >= 0 &&
      sequence
        .slice(0, Math.max(index, 2))
        .every(item => ordinals.has(isLowerCase ? item : item.toUpperCase()))
    );
  };
  const isRoman = isInSequence(ROMAN_NUMERALS);
  const isLetter = isInSequence(LETTERS);
  const isUnambiguous = punctuation === ')' || content[text.length] === '\t';
  if (!isRoman && !isLetter && !isUnambiguous) {
    return null;
  }
  const system =
    !isLetter && (isRoman || /^i/i.test(ordinal)) ? 'Roman' : 'Letter';
  return { text, style: `${isLowerCase ? 'lower' : 'upper'}${system}` };
}

/** Returns the bullet, number or heading mark that `content` begins with, as { text, style, headingLevel }, or null. */
export function findMarker(content, ordinals) {
  const [heading] = content.match(HEADING_PATTERN) ?? [];
  if (heading) {
    return { text: heading, style: 'heading', headingLevel: heading.length };
  }
  for (const [style, pattern] of Object.entries(PATTERNS_BY_STYLE)) {
    const [text] = content.match(pattern) ?? [];
    if (text) {
      return { text, style };
    }
  }
  return findSectionNumber(content, ordinals) ?? findLetter(content, ordinals);
}

/** Returns `content` without `marker`, a checkbox after it, Markdown's bold marks and repeated spaces. */
export function extractLabel(content, marker) {
  return content
    .slice(marker?.text.length)
    .trim()
    .replace(PATTERNS_BY_STYLE.checkbox, '')
    .replace(/(^|\s)\*\*([^*]+)\*\*/g, '$1$2')
    .replace(/\s+/g, ' ')
    .trim();
}
