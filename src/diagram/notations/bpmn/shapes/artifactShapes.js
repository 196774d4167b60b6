import { buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import {
  CORNER_RADIUS,
  drawFrameTitle,
  measureTitledFrame,
} from './activityShapes';

const PADDING = 8;
const BRACKET_WIDTH = 14;

function drawBracket(size, { object, fill, stroke }) {
  return [
    drawPath(buildRectanglePath(size), { fill: object.color ? fill : 'none' }),
    drawPath(`M${BRACKET_WIDTH} 0H0V${size.height}H${BRACKET_WIDTH}`, {
      stroke,
    }),
  ];
}

export const annotationShape = {
  symbolSize: { width: 36, height: 32 },
  drawSymbol: (size, content) => [
    ...drawBracket(size, content),
    drawPath('M8 9h26M8 16h26M8 23h16', { stroke: 'divider' }),
  ],
  measure(content) {
    const text = wrapLabel(content, {
      maxWidth: 140,
      font: 'regular',
      fontSize: 13,
    });
    return {
      width: roundUpToEven(Math.max(64, text.width + 2 * PADDING)),
      height: roundUpToEven(Math.max(36, text.height + 2 * PADDING)),
      text,
    };
  },
  draw: (size, { text }, content) => [
    ...drawBracket(size, content),
    ...drawTextBlock(text, { ...size, x: PADDING }, { anchor: 'start' }),
  ],
};

export const groupShape = {
  symbolSize: { width: 50, height: 36 },
  measure: content => measureTitledFrame(content, 0),
  draw: (size, { text }, { stroke }) => [
    drawPath(buildRectanglePath(size, CORNER_RADIUS), {
      stroke,
      dash: [9, 5, 0.5, 5],
    }),
    ...drawFrameTitle(text, stroke),
  ],
};
