// Characters that Unicode decomposition leaves unchanged.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '–': '-',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);
// Latin, Hebrew and Arabic accents, and the soft hyphen. The marks of other scripts are letters in their own right.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u00ad]/g;

/** Removes the differences that a search ignores: case, accents, typographic punctuation and the kind of white space. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character])
    .replace(/\s+/g, ' ');
}
