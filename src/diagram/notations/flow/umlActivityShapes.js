import {
  getDiamondOutline,
  getEllipseOutline,
  getRoundedOutline,
} from '../../shapes/outlines';
import {
  buildEllipsePath,
  buildPolygonPath,
  buildRectanglePath,
} from '../../shapes/paths';
import { drawPath } from '../../shapes/primitives';
import { createBoxShape, createSymbolShape } from '../../shapes/shapeFactories';

const BAR_LENGTH = 96;
const BAR_THICKNESS = 6;

/** Encloses a guard or state in square brackets, whether or not the user typed them. */
export function formatBracketed(text) {
  const innerText = text
    .trim()
    .replace(/^\[(.*)\]$/s, '$1')
    .trim();
  return innerText ? `[${innerText}]` : '';
}

function createCircleShape(diameter, drawInterior) {
  return createSymbolShape({
    width: diameter,
    height: diameter,
    getOutline: getEllipseOutline,
    drawSymbol: (size, { fill, stroke }) => [
      drawPath(buildEllipsePath(size), { fill, stroke }),
      drawInterior(stroke),
    ],
  });
}

export const initialNodeShape = createCircleShape(24, paint =>
  drawPath(buildEllipsePath({ width: 24, height: 24 }), { fill: paint }),
);

export const activityFinalShape = createCircleShape(28, paint =>
  drawPath(buildEllipsePath({ x: 5, y: 5, width: 18, height: 18 }), {
    fill: paint,
  }),
);

export const flowFinalShape = createCircleShape(28, paint =>
  drawPath('M4.1 4.1L23.9 23.9M23.9 4.1L4.1 23.9', { stroke: paint }),
);

export const decisionNodeShape = createSymbolShape({
  width: 36,
  height: 36,
  getOutline: getDiamondOutline,
  drawSymbol: (size, { fill, stroke }) => [
    drawPath(buildPolygonPath(getDiamondOutline(size)), { fill, stroke }),
  ],
});

function createBarShape(width, height) {
  const drawBar = (rectangle, { stroke }) => [
    drawPath(buildRectanglePath(rectangle, 2), { fill: stroke, stroke }),
  ];
  return {
    ...createSymbolShape({ width, height, drawSymbol: drawBar }),
    symbolSize: { width: 40, height: 30 },
    drawSymbol: (size, content) => [
      drawPath('M20 1V15M9 15V29M31 15V29', { stroke: 'edge' }),
      ...drawBar({ y: 13, width: size.width, height: 4 }, content),
    ],
  };
}

/** The fork and join bar of each layout direction. It lies across the flow. */
export const BAR_SHAPES = {
  down: createBarShape(BAR_LENGTH, BAR_THICKNESS),
  right: createBarShape(BAR_THICKNESS, BAR_LENGTH),
};

const getActionRadius = ({ height }) => Math.min(16, height / 3);
const ACTION_OPTIONS = {
  minHeight: 56,
  getOutline: size => getRoundedOutline(size, getActionRadius(size)),
  getPath: size => buildRectanglePath(size, getActionRadius(size)),
};

export const actionShape = createBoxShape(ACTION_OPTIONS);

/** The rake marks an action that calls another activity. */
export const callActionShape = createBoxShape({
  ...ACTION_OPTIONS,
  maxTextWidth: 96,
  paddingX: 24,
  drawDetails: ({ width, height }, { stroke }) => [
    drawPath(`M${width - 16} ${height - 18}v10m-5 0v-5h10v5`, { stroke }),
  ],
});

const objectBox = createBoxShape({
  minWidth: 112,
  minHeight: 48,
  getPath: size => buildRectanglePath(size),
});

export const objectNodeShape = {
  ...objectBox,
  measure(content) {
    const { isDataStore, state = '' } = content.object.builtIn;
    const lines = [
      isDataStore && '«datastore»',
      content.text,
      formatBracketed(state),
    ];
    return objectBox.measure({
      ...content,
      text: lines.filter(Boolean).join('\n'),
    });
  },
};

const getTipLength = width => Math.min(16, width / 4);
const SIGNAL_OPTIONS = { minHeight: 56, maxTextWidth: 100, paddingX: 22 };

export const sendSignalShape = createBoxShape({
  ...SIGNAL_OPTIONS,
  getOutline: ({ width, height }) => [
    { x: 0, y: 0 },
    { x: width - getTipLength(width), y: 0 },
    { x: width, y: height / 2 },
    { x: width - getTipLength(width), y: height },
    { x: 0, y: height },
  ],
});

export const acceptSignalShape = createBoxShape({
  ...SIGNAL_OPTIONS,
  getOutline: ({ width, height }) => [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
    { x: getTipLength(width), y: height / 2 },
  ],
});

export const timeEventShape = createSymbolShape({
  width: 28,
  height: 36,
  // The outline keeps a narrow waist, so that it does not intersect itself.
  getOutline: ({ width, height }) => [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width / 2 + 2, y: height / 2 },
    { x: width, y: height },
    { x: 0, y: height },
    { x: width / 2 - 2, y: height / 2 },
  ],
  drawSymbol: ({ width, height }, { fill, stroke }) => [
    drawPath(`M0 0H${width}L0 ${height}H${width}Z`, { fill, stroke }),
  ],
});
