// Containers with a title at the top left, which is where the layouts keep edges away.
import { buildPolygonPath, buildRectanglePath } from '../../../shapes/paths';
import { drawPath, drawTextBlock } from '../../../shapes/primitives';
import { roundUpToEven } from '../../../shapes/shapeFactories';
import { wrapLabel } from '../../../text/wrapText';
import { buildHeaderPath } from './parts';

const TITLE_PADDING_X = 16;
const MIN_BODY_HEIGHT = 88;
const GROUP_RADIUS = 12;
const SYMBOL_SIZE = { width: 42, height: 32 };

function measureFrame(content, { minWidth, paddingY }) {
  const title = wrapLabel(content, { maxWidth: 220, font: 'bold' });
  const top = Math.max(title.height, title.lineHeight) + 2 * paddingY;
  return {
    width: roundUpToEven(Math.max(minWidth, title.width + 2 * TITLE_PADDING_X)),
    height: top + MIN_BODY_HEIGHT,
    padding: { top, right: 0, bottom: 0, left: 0 },
    title,
  };
}

function drawTitle({ title, padding }) {
  return drawTextBlock(
    title,
    { x: TITLE_PADDING_X, width: title.width, height: padding.top },
    { anchor: 'start' },
  );
}

export const groupShape = {
  symbolSize: SYMBOL_SIZE,
  measure: content => measureFrame(content, { minWidth: 144, paddingY: 9 }),
  draw(size, metrics, { fill }) {
    const d = buildRectanglePath(size, GROUP_RADIUS);
    return [
      drawPath(d, { fill: 'surface' }),
      drawPath(buildHeaderPath(size.width, metrics.padding.top, GROUP_RADIUS), {
        fill,
      }),
      drawPath(d, { stroke: 'divider' }),
      ...drawTitle(metrics),
    ];
  },
  drawSymbol: (size, { fill, stroke }) => [
    drawPath(buildRectanglePath(size, 4), { fill: 'surface', stroke }),
    drawPath(buildHeaderPath(size.width, 10, 4), { fill, stroke }),
  ],
};

export const systemBoundaryShape = {
  symbolSize: { width: 32, height: 36 },
  measure: content => measureFrame(content, { minWidth: 144, paddingY: 9 }),
  draw: (size, metrics, { fill, stroke }) => [
    drawPath(buildRectanglePath(size), { fill, stroke }),
    ...drawTitle(metrics),
  ],
  drawSymbol: (size, { fill, stroke }) => [
    drawPath(buildRectanglePath(size), { fill, stroke }),
    drawPath('M6 7h13', { stroke }),
  ],
};

function getPackageOutline({ width, height }, tab) {
  return [
    { x: 0, y: 0 },
    { x: tab.width, y: 0 },
    { x: tab.width, y: tab.height },
    { x: width, y: tab.height },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

function drawPackage(size, tab, { fill, stroke }) {
  const d = buildPolygonPath(getPackageOutline(size, tab));
  return [
    drawPath(d, { fill: 'surfaceAlternate', stroke }),
    drawPath(buildRectanglePath(tab), { fill, stroke }),
  ];
}

export const packageShape = {
  symbolSize: SYMBOL_SIZE,
  measure(content) {
    const frame = measureFrame(content, { minWidth: 64, paddingY: 5 });
    const tab = { width: frame.width, height: frame.padding.top };
    // The tab lies in the first half of both axes, where an enlarged outline keeps its vertices.
    const size = {
      width: 2 * tab.width + 4,
      height: Math.max(frame.height, 2 * tab.height + 4),
    };
    return { ...frame, ...size, tab, outline: getPackageOutline(size, tab) };
  },
  draw: (size, metrics, content) => [
    ...drawPackage(size, metrics.tab, content),
    ...drawTitle(metrics),
  ],
  drawSymbol: (size, content) =>
    drawPackage(size, { width: 18, height: 8 }, content),
};
