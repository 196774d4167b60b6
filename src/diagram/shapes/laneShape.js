import { mapValues } from '../collections';
import { inflateRectangle } from '../geometry';
import { listChildren } from '../model/queries';
import { wrapLabel } from '../text/wrapText';
import { buildRectanglePath } from './paths';
import { drawPath, drawTextBlock, STROKE_WIDTH } from './primitives';
import { roundUpToEven } from './shapeFactories';

const MIN_HEADER_THICKNESS = 32;
const HEADER_PADDING = 7;
const MIN_BODY_LENGTH = 200;
const MIN_BREADTHS = { right: 112, down: 172 };
const MAX_TEXT_WIDTHS = { right: 120, down: 184 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const shapeCache = new Map();
// Keyed by a lane's `label`, which an edit to it replaces.
const headerThicknessCache = new WeakMap();

/** Measures a pool or lane, whose header is at the left for direction `right` and on top for `down`. */
export function measureBand(
  content,
  minHeaderThickness = MIN_HEADER_THICKNESS,
) {
  const { direction } = content;
  const text = wrapLabel(content, {
    maxWidth: MAX_TEXT_WIDTHS[direction],
    font: 'bold',
  });
  const headerThickness = roundUpToEven(
    Math.max(minHeaderThickness, text.height + 2 * HEADER_PADDING),
  );
  const length = headerThickness + MIN_BODY_LENGTH;
  const breadth = roundUpToEven(
    Math.max(MIN_BREADTHS[direction], text.width + 4 * HEADER_PADDING),
  );
  return direction === 'right'
    ? {
        width: length,
        height: breadth,
        padding: { ...NO_PADDING, left: headerThickness },
        text,
      }
    : {
        width: breadth,
        height: length,
        padding: { ...NO_PADDING, top: headerThickness },
        text,
      };
}

/** Returns the header's rectangle, given the band's `size` and the result of measureBand. */
export function getBandHeader(size, { padding }) {
  return {
    x: 0,
    y: 0,
    width: padding.left || size.width,
    height: padding.top || size.height,
  };
}

function drawLaneSymbol(size, { fill, stroke, direction }) {
  const { width, height } = size;
  const isHorizontal = direction === 'right';
  const header = isHorizontal ? { width: 8, height } : { width, height: 8 };
  const divider = isHorizontal
    ? `M0 ${height / 2}h${width}`
    : `M${width / 2} 0v${height}`;
  return [
    drawPath(buildRectanglePath(size), { fill: 'surface', stroke }),
    drawPath(buildRectanglePath(header), { fill, stroke }),
    drawPath(divider, { stroke }),
  ];
}

function drawBorder(borderKind, size, direction) {
  const leadingEdge =
    direction === 'right'
      ? `M${STROKE_WIDTH} 0H${size.width - STROKE_WIDTH}`
      : `M0 ${STROKE_WIDTH}V${size.height - STROKE_WIDTH}`;
  const d = borderKind === 'frame' ? buildRectanglePath(size) : leadingEdge;
  return borderKind === 'none' ? [] : [drawPath(d, { stroke: 'divider' })];
}

function createLaneShape({ bodyFill, borderKind, headerThickness }) {
  // Fills stop short of the lane's bounds, where the enclosing pool has drawn its border.
  const drawFill = (rectangle, fill, cornerRadius) =>
    drawPath(
      buildRectanglePath(
        inflateRectangle(rectangle, -STROKE_WIDTH / 2),
        cornerRadius,
      ),
      { fill },
    );
  return {
    symbolSize: { width: 44, height: 30 },
    drawSymbol: drawLaneSymbol,
    measure: content => measureBand(content, headerThickness),
    draw(size, metrics, { fill, direction }) {
      const header = getBandHeader(size, metrics);
      return [
        drawFill({ x: 0, y: 0, ...size }, bodyFill, 4),
        drawFill(header, fill, 0),
        ...drawBorder(borderKind, size, direction),
        ...drawTextBlock(metrics.text, header, {
          isRotated: direction === 'right',
        }),
      ];
    },
  };
}

/** Returns the header thickness that fits `label` in each of its languages. */
function getHeaderThickness(label, layoutDirection) {
  if (!headerThicknessCache.has(label)) {
    const thicknesses = mapValues(MAX_TEXT_WIDTHS, (_, direction) =>
      Object.values(label)
        .map(text => measureBand({ text, direction }).padding)
        .reduce(
          (max, { top, left }) => Math.max(max, top, left),
          MIN_HEADER_THICKNESS,
        ),
    );
    headerThicknessCache.set(label, thicknesses);
  }
  return headerThicknessCache.get(label)[layoutDirection];
}

function getBorderKind(lane, laneIndex) {
  if (lane.parentId === null) {
    return 'frame';
  }
  return laneIndex === 0 ? 'none' : 'divider';
}

/**
 * Sibling lanes alternate their background and share one header thickness.
 * A lane outside any pool draws its own frame.
 */
export function getLaneShape(lane, model) {
  const siblings = listChildren(model, lane.parentId).filter(
    ({ objectType }) => objectType === lane.objectType,
  );
  const laneIndex = siblings.filter(({ order }) => order < lane.order).length;
  const options = {
    bodyFill: laneIndex % 2 === 0 ? 'surface' : 'surfaceAlternate',
    borderKind: getBorderKind(lane, laneIndex),
    headerThickness: Math.max(
      MIN_HEADER_THICKNESS,
      ...siblings.map(({ label }) =>
        getHeaderThickness(label, model.diagram.layoutDirection),
      ),
    ),
  };
  const cacheKey = JSON.stringify(options);
  if (!shapeCache.has(cacheKey)) {
    shapeCache.set(cacheKey, createLaneShape(options));
  }
  return shapeCache.get(cacheKey);
}
