import { DIAGRAM_FONTS } from '../diagram/text/fonts';

const TEXT_FAMILY = 'Nunito Sans';
const TITLE_FAMILY = 'Montserrat';
const FONT_FILES = { ...DIAGRAM_FONTS, title: 'Montserrat-SemiBold' };

export const TEXT_FONT_STACK = `'${TEXT_FAMILY}', Helvetica, Arial, sans-serif`;
export const TITLE_FONT_STACK = `'${TITLE_FAMILY}', ${TEXT_FONT_STACK}`;

/** The CSS description of each font name. */
export const FONT_FACES = {
  regular: { family: TEXT_FAMILY, weight: 400 },
  semiBold: { family: TEXT_FAMILY, weight: 600 },
  bold: { family: TEXT_FAMILY, weight: 700 },
  italic: { family: TEXT_FAMILY, weight: 600, style: 'italic' },
  title: { family: TITLE_FAMILY, weight: 600 },
};

// The subsets hold no character outside the Basic Multilingual Plane.
const CODE_UNIT_COUNT = 0x10000;

/** Sets `usageByFont[font][codeUnit]` to 1 for each code unit of the text below `node`. */
function markUsedCodeUnits(node, font, usageByFont) {
  if (typeof node === 'string') {
    usageByFont[font] ??= new Uint8Array(CODE_UNIT_COUNT);
    const usage = usageByFont[font];
    for (let index = 0; index < node.length; index++) {
      usage[node.charCodeAt(index)] = 1;
    }
  } else if (node) {
    const { children } = node;
    for (let index = 0; index < children.length; index++) {
      markUsedCodeUnits(children[index], node.font ?? font, usageByFont);
    }
  }
}

function buildFontFaceRule(font, base64, characters) {
  const { family, weight, style = 'normal' } = FONT_FACES[font];
  const ranges = characters.map(
    character => `U+${character.codePointAt(0).toString(16)}`,
  );
  // Neither platform waits for fonts before printing; `swap` shows the fallback instead of nothing.
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-style: ${style}; font-display: swap; unicode-range: ${ranges.join()}; src: url(data:font/woff2;base64,${base64}) format('woff2'); }\n`;
}

/**
 * Returns CSS that embeds the font subsets which the text below `root` uses.
 * An element's `font`, a key of FONT_FACES, applies to all its descendants.
 */
export function buildFontStyle(root) {
  // Required here, so that the app does not load the font data at startup.
  const subsetsByFile = require('./fontSubsets.generated.json');
  const usageByFont = {};
  markUsedCodeUnits(root, 'regular', usageByFont);
  const rules = Object.entries(usageByFont).flatMap(([font, usage]) =>
    subsetsByFile[FONT_FILES[font]].flatMap(subset => {
      const characters = [...subset.characters].filter(
        character => usage[character.charCodeAt(0)],
      );
      return characters.length > 0
        ? buildFontFaceRule(font, subset.base64, characters)
        : [];
    }),
  );
  return rules.join('');
}
