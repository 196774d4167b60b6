import { mapValues } from '../collections';
import advanceRuns from './advanceWidths.generated.json';
import { DIAGRAM_FONTS } from './fonts';

// Upper bounds, in 1/1000 em, for characters that a system font draws: [first, last, width].
const FALLBACK_RANGES = [
  [0x0300, 0x036f, 0], // Combining marks
  [0x0590, 0x06ff, 680], // Hebrew and Arabic
  [0x200b, 0x200f, 0], // Joiners and direction marks
  [0xfe00, 0xfe0f, 0], // Variation selectors
  [0x1f3fb, 0x1f3ff, 0], // Skin tone modifiers
  [0x2190, 0x2bff, 1400], // Symbols, which may be drawn as emoji
  [0x1f000, 0x1faff, 1400], // Emoji
  [0x1100, 0x10ffff, 1020], // CJK
];
const DEFAULT_WIDTH = 800;

const widthTables = mapValues(DIAGRAM_FONTS, postScriptName => {
  const widths = new Map();
  for (const [firstCodePoint, ...run] of advanceRuns[postScriptName]) {
    run.forEach((width, offset) => widths.set(firstCodePoint + offset, width));
  }
  return widths;
});

function getFallbackWidth(codePoint) {
  const range = FALLBACK_RANGES.find(
    ([first, last]) => codePoint >= first && codePoint <= last,
  );
  return range ? range[2] : DEFAULT_WIDTH;
}

/** Returns the width of one line. It asks no platform API, so every device gets the same layout. */
export function measureText(text, { font, fontSize }) {
  const widths = widthTables[font];
  let total = 0;
  // A string iterator would allocate an object for each character.
  for (let index = 0; index < text.length;) {
    const codePoint = text.codePointAt(index);
    total += widths.get(codePoint) ?? getFallbackWidth(codePoint);
    index += codePoint > 0xffff ? 2 : 1;
  }
  return (total * fontSize) / 1000;
}
