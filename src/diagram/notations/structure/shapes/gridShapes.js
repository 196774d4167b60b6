import { buildPolygonPath, buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { createBoxShape, roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { drawObjectIcon, hasIcon } from './parts';

const CHEVRON_TIP_LENGTH = 14;
const TILE_ICON_SIZE = 32;
const TILE_ICON_GAP = 6;
const TILE_PADDING = 10;

export const processBoxShape = createBoxShape({
  minHeight: 56,
  getPath: size => buildRectanglePath(size, 6),
});

function getChevronOutline({ width, height }, direction) {
  const [length, breadth] =
    direction === 'right' ? [width, height] : [height, width];
  const tipLength = Math.min(CHEVRON_TIP_LENGTH, length / 5);
  return [
    [0, 0],
    [length - tipLength, 0],
    [length, breadth / 2],
    [length - tipLength, breadth],
    [0, breadth],
    [tipLength, breadth / 2],
  ].map(([x, y]) => (direction === 'right' ? { x, y } : { x: y, y: x }));
}

/** Points in the diagram's direction. */
export const chevronShape = {
  symbolSize: { width: 46, height: 28 },
  measure(content) {
    const text = wrapLabel(content, { maxWidth: 100 });
    const paddingY =
      content.direction === 'right' ? 10 : CHEVRON_TIP_LENGTH + 4;
    const size = {
      width: roundUpToEven(
        Math.max(132, text.width + 2 * (CHEVRON_TIP_LENGTH + 4)),
      ),
      height: roundUpToEven(Math.max(68, text.height + 2 * paddingY)),
    };
    return {
      ...size,
      outline: getChevronOutline(size, content.direction),
      text,
    };
  },
  draw: (size, { text }, { direction, fill, stroke }) => [
    drawPath(buildPolygonPath(getChevronOutline(size, direction)), {
      fill,
      stroke,
    }),
    ...drawTextBlock(text, size),
  ],
};

export const tileShape = {
  symbolSize: { width: 36, height: 36 },
  measure(content) {
    const text = wrapLabel(content, { maxWidth: 104 });
    const iconGap = text.height > 0 ? TILE_ICON_GAP : 0;
    const iconHeight = hasIcon(content) ? TILE_ICON_SIZE + iconGap : 0;
    return {
      width: roundUpToEven(Math.max(124, text.width + 2 * TILE_PADDING)),
      height: roundUpToEven(
        Math.max(100, iconHeight + text.height + 2 * TILE_PADDING + 6),
      ),
      text,
      iconHeight,
    };
  },
  draw(size, { text, iconHeight }, content) {
    const { fill, stroke } = content;
    // The icons of a row line up, however many lines their labels have.
    const iconY =
      text.height > 0 ? TILE_PADDING + 4 : (size.height - TILE_ICON_SIZE) / 2;
    const textY = iconHeight > 0 ? iconY + iconHeight : TILE_PADDING;
    return [
      drawPath(buildRectanglePath(size, 12), { fill, stroke }),
      ...drawObjectIcon(content, {
        x: (size.width - TILE_ICON_SIZE) / 2,
        y: iconY,
        size: TILE_ICON_SIZE,
      }),
      ...drawTextBlock(text, {
        y: textY,
        width: size.width,
        height: size.height - textY - TILE_PADDING,
      }),
    ];
  },
  drawSymbol: (size, content) => [
    drawPath(buildRectanglePath(size, 7), {
      fill: content.fill,
      stroke: content.stroke,
    }),
    ...drawObjectIcon(content, { x: 7, y: 7, size: 22 }),
  ],
};
