// The shapes of fixed size, whose label lies outside them.
import {
  getDiamondOutline,
  getEllipseOutline,
  getRoundedOutline,
} from '../../../shapes/outlines';
import { buildPolygonPath } from '../../../shapes/paths';
import { drawPath, STROKE_WIDTH } from '../../../shapes/primitives';
import { createSymbolShape } from '../../../shapes/shapeFactories';
import {
  getEventDefinition,
  isNonInterrupting,
  isThrowingEvent,
} from '../eventDefinitions';
import {
  buildCirclePath,
  DATA_GLYPHS,
  drawGlyph,
  drawMarkerRow,
  EVENT_GLYPHS,
  GATEWAY_GLYPHS,
} from './glyphs';

export const THICK_STROKE_WIDTH = 3.5;
const EVENT_RADIUS = 19;
const GATEWAY_SIZE = 50;
const FOLD_SIZE = 11;
const STORE_CURVE_DEPTH = 7;

/** Each of `rings` is { inset, strokeWidth }, outermost first. */
function createEventShape(rings) {
  return createSymbolShape({
    width: 2 * EVENT_RADIUS,
    height: 2 * EVENT_RADIUS,
    getOutline: getEllipseOutline,
    drawSymbol(size, content) {
      const { object, fill, stroke } = content;
      const dash = isNonInterrupting(object) ? [5, 4] : null;
      const glyph = {
        ...EVENT_GLYPHS[getEventDefinition(object)],
        isSolid: isThrowingEvent(object),
      };
      return [
        ...rings.map(({ inset, strokeWidth }) =>
          drawPath(
            buildCirclePath(EVENT_RADIUS - inset, EVENT_RADIUS, EVENT_RADIUS),
            { fill, stroke, strokeWidth, dash },
          ),
        ),
        ...drawGlyph(glyph, { x: EVENT_RADIUS, y: EVENT_RADIUS }, content),
      ];
    },
  });
}

export const startEventShape = createEventShape([
  { inset: 0, strokeWidth: STROKE_WIDTH },
]);
export const intermediateEventShape = createEventShape([
  { inset: 0, strokeWidth: 1.25 },
  { inset: 3.5, strokeWidth: 1.25 },
]);

/** In a palette, a corner of the host tells a boundary event from the catch event of the same type. */
export const boundaryEventShape = {
  ...intermediateEventShape,
  symbolSize: { width: 50, height: 2 * EVENT_RADIUS },
  drawSymbol: (size, content) => [
    drawPath(`M${EVENT_RADIUS} ${EVENT_RADIUS}H${size.width - 7}q7 0 7 -7V0`, {
      stroke: 'white.stroke',
    }),
    ...intermediateEventShape.draw(size, null, content),
  ],
};

export const endEventShape = createEventShape([
  { inset: 1, strokeWidth: THICK_STROKE_WIDTH },
]);

export const gatewayShape = createSymbolShape({
  width: GATEWAY_SIZE,
  height: GATEWAY_SIZE,
  getOutline: getDiamondOutline,
  drawSymbol: (size, content) => [
    drawPath(buildPolygonPath(getDiamondOutline(size)), content),
    ...drawGlyph(
      GATEWAY_GLYPHS[content.object.builtIn.gatewayType ?? 'exclusive'],
      { x: GATEWAY_SIZE / 2, y: GATEWAY_SIZE / 2 },
      content,
    ),
  ],
});

/** Creates a symbol whose label ends with the data's state in brackets. */
function createDataShape(options) {
  const shape = createSymbolShape(options);
  return {
    ...shape,
    measure(content) {
      const { state } = content.object.builtIn;
      const hasSeparateState = state && !content.text.includes(`[${state}]`);
      return shape.measure(
        hasSeparateState
          ? { ...content, text: `${content.text}\n[${state}]` }
          : content,
      );
    },
  };
}

function getPageOutline({ width, height }) {
  return [
    { x: 0, y: height },
    { x: 0, y: 0 },
    { x: width - FOLD_SIZE, y: 0 },
    { x: width, y: FOLD_SIZE },
    { x: width, y: height },
  ];
}

export const dataObjectShape = createDataShape({
  width: 36,
  height: 48,
  getOutline: getPageOutline,
  drawSymbol(size, content) {
    const { dataKind, isCollection } = content.object.builtIn;
    return [
      drawPath(buildPolygonPath(getPageOutline(size)), content),
      drawPath(`M${size.width - FOLD_SIZE} 0v${FOLD_SIZE}h${FOLD_SIZE}`, {
        stroke: content.stroke,
      }),
      ...drawGlyph(DATA_GLYPHS[dataKind], { x: 11, y: 10 }, content),
      ...drawMarkerRow([isCollection && 'parallel'], size, content),
    ];
  },
});

export const dataStoreShape = createDataShape({
  width: 48,
  height: 48,
  getOutline: size =>
    getRoundedOutline(size, size.width / 2, STORE_CURVE_DEPTH),
  drawSymbol({ width, height }, content) {
    const buildArc = distance =>
      `a${width / 2} ${STORE_CURVE_DEPTH} 0 0 0 ${distance} 0`;
    const sideLength = height - 2 * STORE_CURVE_DEPTH;
    const rings = [0, 4, 8].map(
      offset => `M0 ${STORE_CURVE_DEPTH + offset}${buildArc(width)}`,
    );
    return [
      drawPath(
        `M0 ${STORE_CURVE_DEPTH}v${sideLength}${buildArc(width)}v${-sideLength}${buildArc(-width)}Z`,
        content,
      ),
      drawPath(rings.join(''), { stroke: content.stroke }),
    ];
  },
});

function getHexagonOutline({ width, height }) {
  return [
    [1, 0],
    [3, 0],
    [4, 1],
    [3, 2],
    [1, 2],
    [0, 1],
  ].map(([column, row]) => ({
    x: (column * width) / 4,
    y: (row * height) / 2,
  }));
}

export const conversationShape = createSymbolShape({
  width: 52,
  height: 46,
  getOutline: getHexagonOutline,
  drawSymbol(size, content) {
    const { conversationType } = content.object.builtIn;
    const strokeWidth =
      conversationType === 'call' ? THICK_STROKE_WIDTH : STROKE_WIDTH;
    return [
      drawPath(buildPolygonPath(getHexagonOutline(size)), {
        ...content,
        strokeWidth,
      }),
      ...drawMarkerRow(
        [conversationType === 'sub' && 'collapsed'],
        size,
        content,
      ),
    ];
  },
});
