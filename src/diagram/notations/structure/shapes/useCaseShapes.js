import { ellipseShape } from '../../../shapes/basicShapes';
import { getEllipseOutline } from '../../../shapes/outlines';
import { buildEllipsePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';

// Fits two lines, so that most use cases have one size and line up.
const USE_CASE_MIN_SIZE = { width: 156, height: 64 };
const FIGURE_SIZE = { width: 40, height: 62 };
const NAME_GAP = 4;

export const useCaseShape = {
  ...ellipseShape,
  symbolSize: { width: 46, height: 26 },
  measure(content) {
    const { width, height, text } = ellipseShape.measure(content);
    const size = {
      width: Math.max(width, USE_CASE_MIN_SIZE.width),
      height: Math.max(height, USE_CASE_MIN_SIZE.height),
    };
    return { ...size, outline: getEllipseOutline(size), text };
  },
};

function drawFigure(centerX, height, { fill, stroke }) {
  const unit = height / 7;
  const head = { x: centerX - unit, width: 2 * unit, height: 2 * unit };
  const body = `M${centerX} ${2 * unit}V${4.6 * unit}`;
  const arms = `M${centerX - 1.9 * unit} ${3 * unit}h${3.8 * unit}`;
  const legs = `M${centerX - 1.7 * unit} ${height}L${centerX} ${4.6 * unit}L${centerX + 1.7 * unit} ${height}`;
  return [
    drawPath(buildEllipsePath(head), { fill, stroke }),
    drawPath(body + arms + legs, { stroke }),
  ];
}

/** Follows the figure and then the name, so that a line reaches the figure beside a wide name. */
function getActorOutline({ width, height }) {
  const left = (width - FIGURE_SIZE.width) / 2;
  const right = width - left;
  return [
    { x: left, y: 0 },
    { x: right, y: 0 },
    { x: right, y: FIGURE_SIZE.height },
    { x: width, y: FIGURE_SIZE.height },
    { x: width, y: height },
    { x: 0, y: height },
    { x: 0, y: FIGURE_SIZE.height },
    { x: left, y: FIGURE_SIZE.height },
  ];
}

export const actorShape = {
  symbolSize: { width: 24, height: 36 },
  measure(content) {
    const text = wrapLabel(content, { maxWidth: 96 });
    const size = {
      width: roundUpToEven(
        Math.max(FIGURE_SIZE.width, text.width + 2 * NAME_GAP),
      ),
      height: roundUpToEven(FIGURE_SIZE.height + NAME_GAP + text.height),
    };
    return { ...size, outline: getActorOutline(size), text };
  },
  draw: ({ width }, { text }, content) => [
    ...drawFigure(width / 2, FIGURE_SIZE.height, content),
    ...drawTextBlock(text, {
      y: FIGURE_SIZE.height + NAME_GAP,
      width,
      height: text.height,
    }),
  ],
  drawSymbol: ({ width, height }, content) =>
    drawFigure(width / 2, height, content),
};
