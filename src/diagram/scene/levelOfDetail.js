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
// Below this scale labels cannot be read, so drawing only some of them would just look uneven.
const MIN_READABLE_SCALE = 0.3;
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

/** Returns as many of `items` as the element budget allows, outward from `center`. */
function takeWithinBudget(items, center) {
  const rankedItems = items
    .map(item => {
      const { x, y } = getCenter(item.bounds);
      const distance = Math.max(
        Math.abs(x - center.x) - item.bounds.width / 2,
        Math.abs(y - center.y) - item.bounds.height / 2,
      );
      return { item, distance };
    })
    .sort((a, b) => a.distance - b.distance);
  const takenItems = new Set();
  let elementCount = 0;
  for (const { item } of rankedItems) {
    elementCount += countElements(item);
    if (elementCount > ELEMENT_BUDGET) {
      break;
    }
    takenItems.add(item);
  }
  return takenItems;
}

function chooseDetailedItems(items, center, scale) {
  if (scale >= MIN_DETAIL_SCALE) {
    const takenItems = takeWithinBudget(items, center);
    if (takenItems.size === items.length || scale >= MIN_READABLE_SCALE) {
      return takenItems;
    }
  }
  return takeWithinBudget(
    items.filter(({ isContainer }) => isContainer),
    center,
  );
}

/** Splits `items` into { detailedItems, simplifiedItems }, each in paint order. */
export function splitByDetail(items, center, scale) {
  const detailedItems = chooseDetailedItems(items, center, scale);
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
