import { groupItems } from '../collections';
import { getCenter } from '../geometry';
import {
  buildPolygonPath,
  buildPolylinePath,
  buildRectanglePath,
} from '../shapes/paths';
import { drawPath, STROKE_WIDTH } from '../shapes/primitives';
import { drawItem } from './drawItem';

/** Below this scale, labels and markers are too small to see. */
export const MIN_DETAIL_SCALE = 0.1;
// Of 1,500 SVG elements, the rest is kept for silhouettes, the selection and the background.
const ELEMENT_BUDGET = 1400;
const MIN_SCREEN_STROKE_WIDTH = 0.5;

const elementCountCache = new WeakMap();

/** An item is one group. A line of text mounts two elements, a text and its span. */
function countElements(item) {
  const { measurement } = item;
  if (!elementCountCache.has(measurement)) {
    const count = drawItem(item).primitives.reduce(
      (sum, { kind }) => sum + (kind === 'text' ? 2 : 1),
      1,
    );
    elementCountCache.set(measurement, count);
  }
  return elementCountCache.get(measurement);
}

/**
 * Splits `items` into { detailedItems, simplifiedItems }, each in paint order. Items are drawn in
 * detail outward from `center` until the element budget is spent.
 */
export function splitByDetail(items, center, scale) {
  const candidates = items
    .filter(item => item.isContainer || scale >= MIN_DETAIL_SCALE)
    .map(item => {
      const { x, y } = getCenter(item.bounds);
      const distance = Math.max(
        Math.abs(x - center.x) - item.bounds.width / 2,
        Math.abs(y - center.y) - item.bounds.height / 2,
      );
      return { item, distance };
    })
    .sort((a, b) => a.distance - b.distance);
  const detailedItems = new Set();
  let elementCount = 0;
  for (const { item } of candidates) {
    elementCount += countElements(item);
    if (elementCount > ELEMENT_BUDGET) {
      break;
    }
    detailedItems.add(item);
  }
  return {
    detailedItems: items.filter(item => detailedItems.has(item)),
    simplifiedItems: items.filter(item => !detailedItems.has(item)),
  };
}

function buildSilhouettePath({ points, frame, measurement }, scale) {
  if (points) {
    return buildPolylinePath(points);
  }
  const { outline } = measurement.metrics;
  return outline && scale >= MIN_DETAIL_SCALE
    ? buildPolygonPath(
        outline.map(({ x, y }) => ({ x: frame.x + x, y: frame.y + y })),
      )
    : buildRectanglePath(frame);
}

function getSilhouettePaints({ isContainer, measurement: { content, style } }) {
  return content
    ? { fill: isContainer ? 'none' : content.fill, stroke: content.stroke }
    : { fill: 'none', stroke: style.stroke ?? 'edge' };
}

/** Draws `items` without labels or markers, merged into one path for each pair of paints. */
export function drawSilhouettes(items, scale) {
  const strokeWidth = Math.max(STROKE_WIDTH, MIN_SCREEN_STROKE_WIDTH / scale);
  const groups = groupItems(items, item => {
    const { fill, stroke } = getSilhouettePaints(item);
    return `${fill} ${stroke}`;
  });
  return Array.from(groups.values(), group =>
    drawPath(group.map(item => buildSilhouettePath(item, scale)).join(''), {
      ...getSilhouettePaints(group[0]),
      strokeWidth,
    }),
  );
}
