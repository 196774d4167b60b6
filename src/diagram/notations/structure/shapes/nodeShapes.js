import {
  cylinderShape,
  diamondShape,
  documentShape,
  ellipseShape,
  hexagonShape,
  noteShape,
  parallelogramShape,
  rectangleShape,
  roundedRectangleShape,
  stadiumShape,
} from '../../../shapes/basicShapes';
import { getEllipseOutline } from '../../../shapes/outlines';
import { buildEllipsePath } from '../../../shapes/paths';
import { drawPath } from '../../../shapes/primitives';
import {
  createBoxShape,
  createSymbolShape,
  roundUpToEven,
} from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { drawObjectIcon, hasIcon } from './parts';

const ICON_SIZE = 28;
// Wrapping trims blank lines, but keeps one that holds a zero-width space.
const BLANK_LINE = '\u200b';
const CLOUD_LOBE_COUNT = 8;
const CLOUD_VERTEX_COUNT = 96;

/** Returns `shape` with the object's icon in two blank lines above its label. */
function addIconSupport(shape) {
  return {
    symbolSize: shape.symbolSize,
    measure(content) {
      const text = [BLANK_LINE, BLANK_LINE, content.text].join('\n');
      return shape.measure(hasIcon(content) ? { ...content, text } : content);
    },
    draw(size, metrics, content) {
      const primitives = shape.draw(size, metrics, content);
      if (!hasIcon(content)) {
        return primitives;
      }
      const { x, y } = primitives.find(({ text }) => text === BLANK_LINE);
      return [
        ...primitives.filter(({ text }) => text !== BLANK_LINE),
        ...drawObjectIcon(content, {
          x: x - ICON_SIZE / 2,
          y: y - 10,
          size: ICON_SIZE,
        }),
      ];
    },
    drawSymbol: (size, content) => [
      ...shape.draw(size, shape.measure(content), content),
      ...drawObjectIcon(content, {
        x: size.width / 2 - 9,
        y: size.height / 2 - 9,
        size: 18,
      }),
    ],
  };
}

const circleShape = {
  ...ellipseShape,
  symbolSize: { width: 34, height: 34 },
  measure(content) {
    const text = wrapLabel(content, { maxWidth: 80 });
    const diameter = roundUpToEven(
      Math.max(80, Math.hypot(text.width, text.height) + 12),
    );
    const size = { width: diameter, height: diameter };
    return { ...size, outline: getEllipseOutline(size), text };
  },
};

const octagonShape = createBoxShape({
  minHeight: 64,
  paddingX: 18,
  getOutline({ width, height }) {
    const corner = Math.min(18, height * 0.3);
    return [
      { x: corner, y: 0 },
      { x: width - corner, y: 0 },
      { x: width, y: corner },
      { x: width, y: height - corner },
      { x: width - corner, y: height },
      { x: corner, y: height },
      { x: 0, y: height - corner },
      { x: 0, y: corner },
    ];
  },
  symbolSize: { width: 36, height: 32 },
});

const cloudShape = createBoxShape({
  minHeight: 80,
  maxTextWidth: 96,
  paddingX: 6,
  paddingY: 4,
  textScale: 1.65,
  getOutline: ({ width, height }) =>
    Array.from({ length: CLOUD_VERTEX_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / CLOUD_VERTEX_COUNT;
      const radius =
        0.82 + 0.18 * Math.abs(Math.cos((angle * CLOUD_LOBE_COUNT) / 2));
      return {
        x: (width / 2) * (1 + radius * Math.cos(angle)),
        y: (height / 2) * (1 + radius * Math.sin(angle)),
      };
    }),
  symbolSize: { width: 46, height: 32 },
});

const dotShape = createSymbolShape({
  width: 24,
  height: 24,
  getOutline: getEllipseOutline,
  drawSymbol: (size, { stroke }) => [
    drawPath(buildEllipsePath(size), { fill: stroke, stroke }),
  ],
});

const ringedDotShape = createSymbolShape({
  width: 30,
  height: 30,
  getOutline: getEllipseOutline,
  drawSymbol: (size, { stroke }) => [
    drawPath(buildEllipsePath(size), { fill: 'surface', stroke }),
    drawPath(buildEllipsePath({ x: 6, y: 6, width: 18, height: 18 }), {
      fill: stroke,
    }),
  ],
});

function createOption(value, nameKey, shape) {
  return { value, nameKey, shape: addIconSupport(shape) };
}

/** The choices for `object.shape`; the first is the default. */
export const NODE_SHAPE_OPTIONS = [
  createOption('rounded', 'structures.shapes.rounded', roundedRectangleShape),
  createOption('rectangle', 'structures.shapes.rectangle', rectangleShape),
  createOption('ellipse', 'structures.shapes.ellipse', ellipseShape),
  createOption('circle', 'structures.shapes.circle', circleShape),
  createOption('diamond', 'structures.shapes.diamond', diamondShape),
  createOption('hexagon', 'structures.shapes.hexagon', hexagonShape),
  createOption('stadium', 'structures.shapes.stadium', stadiumShape),
  createOption('octagon', 'structures.shapes.octagon', octagonShape),
  createOption(
    'parallelogram',
    'structures.shapes.parallelogram',
    parallelogramShape,
  ),
  createOption('cylinder', 'structures.shapes.cylinder', cylinderShape),
  createOption('cloud', 'structures.shapes.cloud', cloudShape),
  createOption('document', 'structures.shapes.document', documentShape),
  createOption('note', 'structures.note', noteShape),
  { value: 'dot', nameKey: 'structures.shapes.dot', shape: dotShape },
  {
    value: 'ringedDot',
    nameKey: 'structures.shapes.ringedDot',
    shape: ringedDotShape,
  },
];

export function getShapeOption(value) {
  return (
    NODE_SHAPE_OPTIONS.find(option => option.value === value) ??
    NODE_SHAPE_OPTIONS[0]
  );
}
