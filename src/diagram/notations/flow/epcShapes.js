import { getIconPath } from '../../icons/iconLibrary';
import { getEllipseOutline } from '../../shapes/outlines';
import {
  buildEllipsePath,
  buildPolygonPath,
  buildRectanglePath,
} from '../../shapes/paths';
import { drawIcon, drawPath } from '../../shapes/primitives';
import { createBoxShape, createSymbolShape } from '../../shapes/shapeFactories';
import { createRuledRectangleShape } from './flowChartShapes';

export const DEFAULT_OPERATOR = 'xor';

const CONNECTOR_SIZE = 36;
const OPERATOR_PATHS = {
  and: 'M11 23L18 10L25 23',
  or: 'M11 13L18 26L25 13',
  xor: 'M12 12L24 24M24 12L12 24',
};

export const connectorShape = createSymbolShape({
  width: CONNECTOR_SIZE,
  height: CONNECTOR_SIZE,
  getOutline: getEllipseOutline,
  drawSymbol: (size, { object, fill, stroke }) => [
    drawPath(buildEllipsePath(size), { fill, stroke }),
    drawPath(OPERATOR_PATHS[object.builtIn.operator ?? DEFAULT_OPERATOR], {
      stroke,
      strokeWidth: 2,
    }),
  ],
});

/** A process interface is a function in front of an event. Returns the function's size. */
function getFrontSize({ width, height }) {
  return {
    width: width - Math.min(20, width / 4),
    height: height - Math.min(14, height / 4),
  };
}

/** The part of the event that the function leaves visible, clockwise from its top. */
function listVisibleEventCorners(size) {
  const { width, height } = size;
  const front = getFrontSize(size);
  const offset = height - front.height;
  const slant = (width - front.width) * 0.7;
  return [
    { x: front.width, y: offset },
    { x: width - slant, y: offset },
    { x: width, y: (height + offset) / 2 },
    { x: width - slant, y: height },
    { x: slant * 1.5, y: height },
    { x: slant, y: front.height },
  ];
}

const processInterfaceBox = createBoxShape({
  minWidth: 148,
  minHeight: 72,
  paddingX: 20,
  paddingY: 17,
  getOutline: size => [
    { x: 0, y: 0 },
    { x: getFrontSize(size).width, y: 0 },
    ...listVisibleEventCorners(size),
    { x: 0, y: getFrontSize(size).height },
  ],
  getPath: size => buildRectanglePath(size, Math.min(10, size.height / 5)),
});

export const processInterfaceShape = {
  ...processInterfaceBox,
  draw: (size, metrics, content) => [
    drawPath(buildPolygonPath(listVisibleEventCorners(size)), {
      fill: 'shade',
      stroke: content.stroke,
    }),
    ...processInterfaceBox.draw(getFrontSize(size), metrics, content),
  ],
};

const RESOURCE_SIZE = { minWidth: 124, minHeight: 48 };
const ELLIPSE_OPTIONS = {
  minHeight: 56,
  maxTextWidth: 92,
  paddingX: 8,
  paddingY: 6,
  textScale: Math.SQRT2,
  getOutline: getEllipseOutline,
  getPath: buildEllipsePath,
};

export const organizationalUnitShape = createBoxShape({
  ...ELLIPSE_OPTIONS,
  // At a tenth of its width, an ellipse spans the middle three fifths of its height.
  drawDetails: ({ width, height }, { stroke }) => [
    drawPath(`M${width / 10} ${height / 5}v${(height * 3) / 5}`, { stroke }),
  ],
});

export const positionShape = createRuledRectangleShape({
  ...RESOURCE_SIZE,
  leftLineCount: 1,
  rightLineCount: 0,
  paddingX: 18,
});

export const itSystemShape = createRuledRectangleShape({
  ...RESOURCE_SIZE,
  leftLineCount: 2,
  rightLineCount: 2,
  paddingX: 18,
});

export const informationObjectShape = createBoxShape({
  ...RESOURCE_SIZE,
  getPath: size => buildRectanglePath(size),
});

const ICON_SIZE = 16;

export const personShape = createBoxShape({
  ...RESOURCE_SIZE,
  paddingX: 22,
  getPath: size => buildRectanglePath(size),
  drawDetails: (size, { stroke }) => [
    drawIcon(getIconPath('account'), {
      x: 4,
      y: 4,
      size: ICON_SIZE,
      fill: stroke,
    }),
  ],
});

export const locationShape = createBoxShape({
  ...ELLIPSE_OPTIONS,
  paddingY: 15,
  textOffsetY: 7,
  drawDetails: ({ width }, { stroke }) => [
    drawIcon(getIconPath('mapMarker'), {
      x: (width - ICON_SIZE) / 2,
      y: 7,
      size: ICON_SIZE,
      fill: stroke,
    }),
  ],
});
