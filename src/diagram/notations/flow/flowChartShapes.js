// The symbols of ISO 5807 that basicShapes.js lacks.
import { getRoundedOutline } from '../../shapes/outlines';
import { buildRectanglePath } from '../../shapes/paths';
import { drawPath } from '../../shapes/primitives';
import { createBoxShape } from '../../shapes/shapeFactories';

/** Creates a rectangle with the given number of vertical lines near each side. */
export function createRuledRectangleShape({
  leftLineCount,
  rightLineCount,
  ...boxOptions
}) {
  return createBoxShape({
    ...boxOptions,
    getPath: size => buildRectanglePath(size),
    drawDetails: ({ width, height }, { stroke }) => {
      const spacing = Math.min(10, width / 6) / leftLineCount;
      const listOffsets = length =>
        Array.from({ length }, (_, index) => (index + 1) * spacing);
      const positions = [
        ...listOffsets(leftLineCount),
        ...listOffsets(rightLineCount).map(offset => width - offset),
      ];
      const d = positions.map(x => `M${x} 0v${height}`).join('');
      return [drawPath(d, { stroke })];
    },
  });
}

export const predefinedProcessShape = createRuledRectangleShape({
  leftLineCount: 1,
  rightLineCount: 1,
  paddingX: 18,
  maxTextWidth: 104,
});

export const manualInputShape = createBoxShape({
  minHeight: 64,
  paddingY: 15,
  textOffsetY: 5,
  getOutline: ({ width, height }) => [
    { x: 0, y: Math.min(16, height / 3) },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ],
});

export const manualOperationShape = createBoxShape({
  paddingX: 20,
  maxTextWidth: 104,
  getOutline: ({ width, height }) => {
    const slant = Math.min(16, width / 5);
    return [
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width - slant, y: height },
      { x: slant, y: height },
    ];
  },
});

const getDelayRadius = ({ height }) => Math.min(30, height / 2);

export const delayShape = createBoxShape({
  paddingX: 20,
  maxTextWidth: 100,
  getOutline: size => [
    ...getRoundedOutline(size, getDelayRadius(size), size.height / 2)
      .filter(({ x }) => x > size.width / 2)
      .sort((a, b) => a.y - b.y),
    { x: 0, y: size.height },
    { x: 0, y: 0 },
  ],
  getPath: size => {
    const radius = getDelayRadius(size);
    return `M0 0H${size.width - radius}a${radius} ${size.height / 2} 0 0 1 0 ${size.height}H0Z`;
  },
});

export const pageConnectorShape = createBoxShape({
  minWidth: 40,
  minHeight: 40,
  paddingX: 12,
  getOutline: size => getRoundedOutline(size, 20),
  getPath: size => buildRectanglePath(size, 20),
  symbolSize: { width: 28, height: 28 },
});
