// Primitives name a paint, such as 'edge' or 'gold.fill'; the renderer resolves it for its theme.

// [fill, stroke] of each color that a user can choose.
const SWATCHES = {
  white: { light: ['#FFFFFF', '#235A63'], dark: ['#1B2A2E', '#8FC1C8'] },
  teal: { light: ['#E6F0F1', '#235A63'], dark: ['#1E3A3F', '#7CC4CC'] },
  green: { light: ['#E5F4E1', '#2F7D1E'], dark: ['#1D3520', '#86CF74'] },
  gold: { light: ['#FBF3D5', '#94740F'], dark: ['#3A3217', '#E9C95C'] },
  orange: { light: ['#FDEBD9', '#A85410'], dark: ['#3F2A17', '#F2A865'] },
  red: { light: ['#FDE8E8', '#B42323'], dark: ['#402021', '#F58A8A'] },
  violet: { light: ['#EFE9FB', '#6741B5'], dark: ['#2D2647', '#B9A0F2'] },
  blue: { light: ['#E4EEFD', '#2259B8'], dark: ['#1A2C4A', '#8AB4F8'] },
};

export const SWATCH_NAMES = Object.keys(SWATCHES);

function listSwatchPaints(themeName) {
  return SWATCH_NAMES.flatMap(name => [
    [`${name}.fill`, SWATCHES[name][themeName][0]],
    [`${name}.stroke`, SWATCHES[name][themeName][1]],
  ]);
}

/** Maps a theme name, then a paint, to a hex color. */
export const PAINTS = {
  light: {
    ...Object.fromEntries(listSwatchPaints('light')),
    none: 'none',
    surface: '#FFFFFF',
    surfaceAlternate: '#F6FAFA',
    text: '#1A1A1A',
    textMuted: '#4B6367',
    edge: '#4B6367',
    divider: '#B5CACD',
    shade: '#D5DEE0',
  },
  dark: {
    ...Object.fromEntries(listSwatchPaints('dark')),
    none: 'none',
    surface: '#131E21',
    surfaceAlternate: '#172326',
    text: '#ECF1F2',
    textMuted: '#B1C6C9',
    edge: '#9DB8BC',
    divider: '#3B5257',
    shade: '#35484C',
  },
};

/** Returns the hex value that an entity's `color` stores for `swatchName`. */
export function getSwatchColor(swatchName) {
  return SWATCHES[swatchName].light[0];
}

// Each swatch with the hue, in degrees, at which it ends.
const HUE_LIMITS = [
  ['red', 15],
  ['orange', 40],
  ['gold', 68],
  ['green', 160],
  ['teal', 195],
  ['blue', 245],
  ['violet', 330],
  ['red', 360],
];
// A color whose channels differ by less is a grey.
const MIN_CHROMA = 10;

const swatchNamesByColor = new Map(
  SWATCH_NAMES.map(name => [getSwatchColor(name), name]),
);

function findSwatchByHue(color) {
  const [red, green, blue] = [1, 3, 5].map(offset =>
    parseInt(color.slice(offset, offset + 2), 16),
  );
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) {
    return 'white';
  }
  const angle = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  const hue = ((angle * 180) / Math.PI + 360) % 360;
  return HUE_LIMITS.find(([, limit]) => hue < limit)[0];
}

/** Returns the swatch that stands for `color`, which is '#RRGGBB' and may come from another tool. */
export function getSwatchName(color) {
  return swatchNamesByColor.get(color) ?? findSwatchByHue(color);
}
