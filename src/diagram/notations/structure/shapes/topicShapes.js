import { buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel, wrapText } from '../../../text/wrapText';
import { drawObjectIcon, hasIcon } from './parts';

const PART_GAP = 7;
const BADGE_SIZE = 20;

/** Returns the count that a collapsed topic shows, or null. */
function measureBadge({ object, childCount }) {
  if (!object.builtIn.isCollapsed || childCount === 0) {
    return null;
  }
  const text = wrapText(String(childCount), {
    maxWidth: Infinity,
    font: 'bold',
    fontSize: 12,
  });
  return { text, width: Math.max(BADGE_SIZE, text.width + 10) };
}

function drawBadge({ text, width }, x, topicHeight, paints) {
  const frame = {
    x,
    y: (topicHeight - BADGE_SIZE) / 2,
    width,
    height: BADGE_SIZE,
  };
  return [
    drawPath(buildRectanglePath(frame, BADGE_SIZE / 2), {
      fill: paints.accent,
    }),
    ...drawTextBlock(text, frame, { fill: paints.fill }),
  ];
}

/** A topic is one row: its icon, its label and, while it is collapsed, the number of its subtopics. */
function createTopicShape({
  textStyle,
  iconSize,
  minWidth,
  paddingX,
  paddingY,
  radius,
  getPaints,
}) {
  return {
    symbolSize: { width: 46, height: 30 },
    measure(content) {
      const text = wrapLabel(content, textStyle);
      const badge = measureBadge(content);
      const textX = hasIcon(content) ? iconSize + PART_GAP : 0;
      const rowWidth =
        textX + text.width + (badge ? PART_GAP + badge.width : 0);
      return {
        width: roundUpToEven(Math.max(minWidth, rowWidth + 2 * paddingX)),
        height: roundUpToEven(
          Math.max(text.height, text.lineHeight) + 2 * paddingY,
        ),
        text,
        textX,
        badge,
        rowWidth,
      };
    },
    draw(size, { text, textX, badge, rowWidth }, content) {
      const paints = getPaints(content);
      const left = (size.width - rowWidth) / 2;
      const textFrame = {
        x: left + textX,
        width: text.width,
        height: size.height,
      };
      return [
        drawPath(buildRectanglePath(size, radius), {
          fill: paints.fill,
          stroke: paints.stroke,
        }),
        ...drawObjectIcon(content, {
          x: left,
          y: (size.height - iconSize) / 2,
          size: iconSize,
          fill: paints.accent,
        }),
        ...drawTextBlock(text, textFrame, { fill: paints.text }),
        ...(badge
          ? drawBadge(badge, left + rowWidth - badge.width, size.height, paints)
          : []),
      ];
    },
    drawSymbol: (size, { fill, stroke }) => [
      drawPath('M1 28C9 28 6 11 15 11', { stroke, strokeWidth: 2.5 }),
      drawPath(buildRectanglePath({ x: 15, y: 2, width: 30, height: 18 }, 6), {
        fill,
        stroke,
      }),
    ],
  };
}

const rootTopicShape = createTopicShape({
  textStyle: { maxWidth: 170, font: 'bold', fontSize: 19 },
  iconSize: 28,
  minWidth: 132,
  paddingX: 22,
  paddingY: 18,
  radius: 20,
  getPaints: ({ stroke }) => ({
    fill: stroke,
    stroke,
    text: 'surface',
    accent: 'surface',
  }),
});

const mainTopicShape = createTopicShape({
  textStyle: { maxWidth: 160, font: 'bold', fontSize: 15 },
  iconSize: 20,
  minWidth: 80,
  paddingX: 14,
  paddingY: 11,
  radius: 12,
  getPaints: ({ fill, stroke }) => ({
    fill,
    stroke,
    text: 'text',
    accent: stroke,
  }),
});

const subtopicShape = createTopicShape({
  textStyle: { maxWidth: 180 },
  iconSize: 18,
  minWidth: 56,
  paddingX: 11,
  paddingY: 7,
  radius: 9,
  getPaints: ({ fill, stroke }) => ({
    fill,
    stroke: 'none',
    text: 'text',
    accent: stroke,
  }),
});

/** By depth; the last serves all deeper topics. */
export const TOPIC_SHAPES = [rootTopicShape, mainTopicShape, subtopicShape];
