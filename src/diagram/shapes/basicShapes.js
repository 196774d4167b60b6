import {
  getDiamondOutline,
  getEllipseOutline,
  getRoundedOutline,
} from './outlines';
import { buildEllipsePath, buildRectanglePath } from './paths';
import { drawPath } from './primitives';
import { createBoxShape } from './shapeFactories';

const getSlant = ({ width }) => Math.min(16, width / 5);
const getStadiumRadius = ({ height }) => Math.min(28, height / 2);
const getCurveDepth = ({ height }) => Math.min(8, height / 6);

export const rectangleShape = createBoxShape({
  getPath: size => buildRectanglePath(size),
});

export const roundedRectangleShape = createBoxShape({
  getPath: size => buildRectanglePath(size, Math.min(10, size.height / 5)),
});

export const stadiumShape = createBoxShape({
  minWidth: 100,
  minHeight: 36,
  maxTextWidth: 124,
  paddingX: 22,
  paddingY: 9,
  getOutline: size => getRoundedOutline(size, getStadiumRadius(size)),
  getPath: size => buildRectanglePath(size, getStadiumRadius(size)),
  symbolSize: { width: 44, height: 24 },
});

export const ellipseShape = createBoxShape({
  minHeight: 56,
  maxTextWidth: 104,
  paddingX: 4,
  paddingY: 6,
  textScale: Math.SQRT2,
  getOutline: getEllipseOutline,
  getPath: buildEllipsePath,
});

export const diamondShape = createBoxShape({
  minWidth: 140,
  minHeight: 80,
  maxTextWidth: 84,
  paddingX: 4,
  paddingY: 6,
  textScale: 2,
  getOutline: getDiamondOutline,
  symbolSize: { width: 38, height: 38 },
});

export const hexagonShape = createBoxShape({
  paddingX: 20,
  maxTextWidth: 104,
  getOutline: size => {
    const { width, height } = size;
    const slant = getSlant(size);
    return [
      { x: slant, y: 0 },
      { x: width - slant, y: 0 },
      { x: width, y: height / 2 },
      { x: width - slant, y: height },
      { x: slant, y: height },
      { x: 0, y: height / 2 },
    ];
  },
});

export const parallelogramShape = createBoxShape({
  paddingX: 20,
  maxTextWidth: 104,
  getOutline: size => [
    { x: getSlant(size), y: 0 },
    { x: size.width, y: 0 },
    { x: size.width - getSlant(size), y: size.height },
    { x: 0, y: size.height },
  ],
});

function getDocumentOutline(size) {
  const amplitude = getCurveDepth(size) * 0.7;
  const segmentCount = 24;
  const wave = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const ratio = index / segmentCount;
    return {
      x: size.width * ratio,
      y: size.height - amplitude * (1 - Math.sin(2 * Math.PI * ratio)),
    };
  });
  return [{ x: 0, y: 0 }, ...wave, { x: size.width, y: 0 }];
}

export const documentShape = createBoxShape({
  minHeight: 64,
  paddingY: 14,
  textOffsetY: -4,
  getOutline: getDocumentOutline,
});

export const cylinderShape = createBoxShape({
  minWidth: 112,
  minHeight: 68,
  paddingY: 17,
  textOffsetY: 5,
  getOutline: size =>
    getRoundedOutline(size, size.width / 2, getCurveDepth(size)),
  getPath: size => {
    const depth = getCurveDepth(size);
    const arc = `a${size.width / 2} ${depth} 0 0 1`;
    return `M0 ${depth}${arc} ${size.width} 0v${size.height - 2 * depth}${arc} ${-size.width} 0Z`;
  },
  drawDetails: (size, { stroke }) => {
    const depth = getCurveDepth(size);
    return [
      drawPath(`M0 ${depth}a${size.width / 2} ${depth} 0 0 0 ${size.width} 0`, {
        stroke,
      }),
    ];
  },
  symbolSize: { width: 32, height: 34 },
});

const NOTE_FOLD_SIZE = 10;

export const noteShape = createBoxShape({
  minWidth: 96,
  minHeight: 44,
  maxTextWidth: 128,
  paddingX: 14,
  getOutline: ({ width, height }) => [
    { x: 0, y: 0 },
    { x: width - NOTE_FOLD_SIZE, y: 0 },
    { x: width, y: NOTE_FOLD_SIZE },
    { x: width, y: height },
    { x: 0, y: height },
  ],
  drawDetails: ({ width }, { stroke }) => [
    drawPath(
      `M${width - NOTE_FOLD_SIZE} 0v${NOTE_FOLD_SIZE}h${NOTE_FOLD_SIZE}`,
      { stroke },
    ),
  ],
  symbolSize: { width: 38, height: 30 },
});
