import { getIconPath } from '../../../icons/iconLibrary';
import { buildEllipsePath, buildRectanglePath } from '../../../shapes/paths';
import { drawIcon, drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel, wrapText } from '../../../text/wrapText';
import { buildHeaderPath, drawBlocks, measureBlocks } from './parts';

const CARD_WIDTH = 172;
const CARD_MIN_HEIGHT = 56;
const CARD_PADDING = 10;
const CARD_RADIUS = 6;
const AVATAR_SIZE = 34;
const SYMBOL_SIZE = { width: 44, height: 28 };

/** Returns the first letter of the first and of the last word of `name`, without titles such as "Dr.". */
export function getInitials(name) {
  const words = name.normalize().split(/[\s,]+/);
  const nameWords = words.filter(word => !/^(\p{L}{2,}\.|\(.*)$/u.test(word));
  const letters = nameWords.flatMap(word => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

function drawAvatar({ x, y, size }, { text, stroke }) {
  const frame = { x, y, width: size, height: size };
  const initials = getInitials(text);
  const disc = drawPath(buildEllipsePath(frame), { fill: stroke });
  if (!initials) {
    const square = { x: x + size / 8, y: y + size / 8, size: size * 0.75 };
    return [
      disc,
      drawIcon(getIconPath('account'), { ...square, fill: 'surface' }),
    ];
  }
  const block = wrapText(initials, {
    maxWidth: Infinity,
    font: 'bold',
    fontSize: 13,
  });
  return [disc, ...drawTextBlock(block, frame, { fill: 'surface' })];
}

/** A card shows its label above the built-in text `detailKey`, to the right of `indent`. */
function createCardShape({
  detailKey,
  indent = 0,
  dash,
  drawDetails = () => [],
}) {
  const insetX = indent + 2 * CARD_PADDING;
  const maxWidth = CARD_WIDTH - insetX;
  return {
    symbolSize: SYMBOL_SIZE,
    measure(content) {
      const detail = { text: content.object.builtIn[detailKey] ?? '' };
      const blocks = [
        wrapLabel(content, { maxWidth, font: 'bold' }),
        {
          ...wrapLabel(detail, { maxWidth, font: 'regular', fontSize: 13 }),
          fill: 'textMuted',
        },
      ];
      const { width, height } = measureBlocks(blocks);
      return {
        width: roundUpToEven(Math.max(CARD_WIDTH, width + insetX)),
        height: roundUpToEven(
          Math.max(CARD_MIN_HEIGHT, height + 2 * CARD_PADDING),
        ),
        blocks,
      };
    },
    draw(size, { blocks }, content) {
      const { fill, stroke } = content;
      const textFrame = {
        x: indent + CARD_PADDING,
        width: size.width - insetX,
        height: size.height,
      };
      return [
        drawPath(buildRectanglePath(size, CARD_RADIUS), { fill, stroke, dash }),
        ...drawDetails(size, content),
        ...drawBlocks(blocks, textFrame, indent > 0 ? 'start' : 'middle'),
      ];
    },
  };
}

export const departmentShape = createCardShape({
  drawDetails: ({ width }, { stroke }) => [
    drawPath(buildHeaderPath(width, CARD_RADIUS, CARD_RADIUS), {
      fill: stroke,
    }),
  ],
});

export const positionShape = createCardShape({ detailKey: 'holder' });

export const staffShape = createCardShape({
  detailKey: 'holder',
  dash: [5, 4],
});

export const personShape = {
  ...createCardShape({
    detailKey: 'jobTitle',
    indent: AVATAR_SIZE + 8,
    drawDetails: ({ height }, content) =>
      drawAvatar(
        { x: CARD_PADDING, y: (height - AVATAR_SIZE) / 2, size: AVATAR_SIZE },
        content,
      ),
  }),
  drawSymbol: (size, content) => [
    drawPath(buildRectanglePath(size, CARD_RADIUS), {
      fill: content.fill,
      stroke: content.stroke,
    }),
    ...drawAvatar({ x: 5, y: 6, size: 16 }, content),
    drawPath('M26 11h12M26 17h8', { stroke: content.stroke }),
  ],
};
