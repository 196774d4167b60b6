import { getSwatchName } from '../../../diagram/shapes/paints';
import { readText } from '../elements';
import { findExtensions } from './readExtensions';

const HEX_PATTERN = /^#[\dA-F]{6}$/;
const SHORT_HEX_PATTERN = /^#([\dA-F])([\dA-F])([\dA-F])$/;
const RGB_PATTERN = /^RGB\(\s*(\d+)\s*,\s*(\d+)\s*,\s*(\d+)\s*\)$/;
// Other tools write white, gray or black for every element that has no color of its own.
const GRAY_PATTERN = /^#(..)\1\1$/;

const formatChannel = digits =>
  Number(digits).toString(16).toUpperCase().padStart(2, '0');

/** Returns "#RRGGBB" for that form, "#RGB" or "rgb(r, g, b)", and otherwise null. */
function parseColor(value) {
  if (!value) {
    return null;
  }
  const color = value
    .trim()
    .toUpperCase()
    .replace(SHORT_HEX_PATTERN, '#$1$1$2$2$3$3')
    .replace(
      RGB_PATTERN,
      (match, red, green, blue) =>
        `#${[red, green, blue].map(formatChannel).join('')}`,
    );
  return HEX_PATTERN.test(color) ? color : null;
}

/** The drawn color wins over our extension when another tool has changed it. */
export function readColor(source, element) {
  const figure = source.drawing.figuresById.get(element.attributes.id);
  const attributes = figure?.element.attributes ?? {};
  const drawnColor = parseColor(
    figure?.bounds
      ? (attributes['color:background-color'] ?? attributes['bioc:fill'])
      : (attributes['color:border-color'] ?? attributes['bioc:stroke']),
  );
  const ownColor = parseColor(
    readText(findExtensions(element, 'laneway:color')[0]),
  );
  const isDrawnColorIgnored =
    !drawnColor ||
    GRAY_PATTERN.test(drawnColor) ||
    (ownColor && getSwatchName(ownColor) === getSwatchName(drawnColor));
  return isDrawnColorIgnored ? ownColor : drawnColor;
}
