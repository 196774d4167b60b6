import { listChildren } from '../../../model/queries';
import { getBandHeader, measureBand } from '../../../shapes/laneShape';
import { buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { createBoxShape, roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { drawMarkerRow, MARKER_ROW_HEIGHT } from './glyphs';

const CORNER_RADIUS = 4;
const SYMBOL_SIZE = { width: 44, height: 26 };
const BLACK_BOX_PADDING = 21;

function drawMultiplicity(size, content) {
  return drawMarkerRow(
    [content.object.builtIn.isMultiInstance && 'parallel'],
    size,
    content,
  );
}

function drawPoolFrame(size, header, { stroke }) {
  // Covers the header's two inner corners, so that only the outer ones are round.
  const innerEdge =
    header.width < size.width
      ? { ...header, x: CORNER_RADIUS, width: header.width - CORNER_RADIUS + 1 }
      : {
          ...header,
          y: CORNER_RADIUS,
          height: header.height - CORNER_RADIUS + 1,
        };
  return [
    drawPath(buildRectanglePath(size, CORNER_RADIUS), {
      fill: 'surface',
      stroke,
    }),
    drawPath(
      buildRectanglePath(header, CORNER_RADIUS) + buildRectanglePath(innerEdge),
      { fill: stroke },
    ),
  ];
}

const poolShape = {
  symbolSize: SYMBOL_SIZE,
  drawSymbol: (size, content) =>
    drawPoolFrame(size, { width: 8, height: size.height }, content),
  measure(content) {
    const metrics = measureBand(content);
    const bottom = content.object.builtIn.isMultiInstance
      ? MARKER_ROW_HEIGHT + 2
      : 0;
    return { ...metrics, padding: { ...metrics.padding, bottom } };
  },
  draw(size, metrics, content) {
    const header = getBandHeader(size, metrics);
    return [
      ...drawPoolFrame(size, header, content),
      ...drawMultiplicity(size, content),
      ...drawTextBlock(metrics.text, header, {
        fill: 'surface',
        isRotated: content.direction === 'right',
      }),
    ];
  },
};

const blackBoxShape = {
  symbolSize: { width: 52, height: 22 },
  drawSymbol: (size, content) => [drawPath(buildRectanglePath(size), content)],
  measure(content) {
    const text = wrapLabel(content, {
      maxWidth: content.direction === 'right' ? 320 : 96,
      font: 'bold',
    });
    return {
      width: roundUpToEven(Math.max(120, text.width + 2 * BLACK_BOX_PADDING)),
      height: roundUpToEven(Math.max(60, text.height + 2 * BLACK_BOX_PADDING)),
      padding: { top: 0, right: 0, bottom: 0, left: 0 },
      text,
    };
  },
  draw: (size, { text }, content) => [
    drawPath(buildRectanglePath(size, CORNER_RADIUS), content),
    ...drawMultiplicity(size, content),
    ...drawTextBlock(text, size, { fill: content.stroke }),
  ],
};

export function getPoolShape(pool, model) {
  return pool.builtIn.isBlackBox && listChildren(model, pool.id).length === 0
    ? blackBoxShape
    : poolShape;
}

/** The participant of a conversation diagram. */
export const participantShape = createBoxShape({
  minHeight: 76,
  paddingY: BLACK_BOX_PADDING,
  getPath: size => buildRectanglePath(size),
  drawDetails: drawMultiplicity,
});
