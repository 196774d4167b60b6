// The two things that the canvas and serializeSvg can draw: a path and one line of text.
// Both draw strokes with round caps and joins.

export const STROKE_WIDTH = 1.5;
// Distance from the middle of a line to its baseline, in em.
const BASELINE_OFFSET = 0.35;
export const ANCHOR_POSITIONS = { start: 0, middle: 0.5, end: 1 };
const ICON_GRID_SIZE = 24;

/** `fill` and `stroke` are paints, `dash` is an array of lengths, `transform` is SVG syntax. */
export function drawPath(
  d,
  {
    fill = 'none',
    stroke = 'none',
    strokeWidth = STROKE_WIDTH,
    dash = null,
    transform = null,
  },
) {
  return { kind: 'path', d, fill, stroke, strokeWidth, dash, transform };
}

/** Draws path data from a 24-unit grid into the square at `x`, `y`. */
export function drawIcon(d, { x, y, size, fill }) {
  const transform = `translate(${x} ${y}) scale(${size / ICON_GRID_SIZE})`;
  return drawPath(d, { fill, transform });
}

/**
 * Returns one primitive per line of `block`, centered vertically in the rectangle.
 * `isRotated` turns the centered block so that it reads upward.
 */
export function drawTextBlock(
  block,
  { x = 0, y = 0, width, height },
  { anchor = 'middle', fill = 'text', isRotated = false } = {},
) {
  const { lines, lineHeight, font, fontSize } = block;
  const centerY = y + height / 2;
  const firstBaseline =
    centerY - (block.height - lineHeight) / 2 + fontSize * BASELINE_OFFSET;
  const transform = isRotated
    ? `rotate(-90 ${x + width / 2} ${centerY})`
    : null;
  return lines.map((text, index) => ({
    kind: 'text',
    text,
    x: x + width * ANCHOR_POSITIONS[anchor],
    y: firstBaseline + index * lineHeight,
    font,
    fontSize,
    anchor,
    fill,
    transform,
  }));
}
