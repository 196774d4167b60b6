// A shape is { measure(content), draw(size, metrics, content) }. See docs/notations.md.
import { wrapLabel } from '../text/wrapText';
import { buildPolygonPath } from './paths';
import { drawPath, drawTextBlock } from './primitives';

const EXTERNAL_LABEL_STYLE = { maxWidth: 104, fontSize: 13 };

/** Even sizes keep centers, and so straight edges, on whole pixels. */
export function roundUpToEven(length) {
  return Math.ceil(length / 2) * 2;
}

/**
 * Creates a shape that grows around its label.
 * - `getOutline(size)` gives the polygon, and `getPath(size)` the path when that differs.
 * - `textScale` enlarges the text block before padding, for shapes that narrow toward their corners.
 * - `drawDetails(size, content)` adds primitives above the body.
 */
export function createBoxShape({
  minWidth = 132,
  minHeight = 60,
  maxTextWidth = 112,
  paddingX = 10,
  paddingY = 10,
  textScale = 1,
  textOffsetY = 0,
  getOutline = () => null,
  getPath = size => buildPolygonPath(getOutline(size)),
  drawDetails = () => [],
  symbolSize = { width: 44, height: 30 },
}) {
  return {
    symbolSize,
    measure(content) {
      const text = wrapLabel(content, { maxWidth: maxTextWidth });
      const width = roundUpToEven(
        Math.max(minWidth, text.width * textScale + 2 * paddingX),
      );
      const height = roundUpToEven(
        Math.max(minHeight, text.height * textScale + 2 * paddingY),
      );
      return { width, height, outline: getOutline({ width, height }), text };
    },
    draw(size, { text }, content) {
      return [
        drawPath(getPath(size), { fill: content.fill, stroke: content.stroke }),
        ...drawDetails(size, content),
        ...drawTextBlock(text, { ...size, y: textOffsetY }),
      ];
    },
  };
}

/** Creates a shape of fixed size whose label the layout puts outside it. */
export function createSymbolShape({
  width,
  height,
  getOutline = () => null,
  drawSymbol,
}) {
  const outline = getOutline({ width, height });
  return {
    symbolSize: { width, height },
    measure: content => ({
      width,
      height,
      outline,
      label: wrapLabel(content, EXTERNAL_LABEL_STYLE),
    }),
    draw: (size, metrics, content) => drawSymbol(size, content),
  };
}
