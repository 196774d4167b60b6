import { isDeepEqual } from '../isDeepEqual';
import { listItemsInArea } from './itemQueries';

// Each frame redraws every item in the drawn area. Above this count it would stutter.
const MAX_ANIMATED_ITEM_COUNT = 120;
const FRAME_KEYS = [
  'frame',
  'labelFrame',
  'sourceLabelFrame',
  'targetLabelFrame',
];

function shiftItem(item, shift) {
  const shiftPart = part =>
    part && { ...part, x: part.x + shift.x, y: part.y + shift.y };
  const shiftedItem = { ...item, points: item.points?.map(shiftPart) };
  for (const key of FRAME_KEYS) {
    shiftedItem[key] = shiftPart(item[key]);
  }
  return shiftedItem;
}

function hasSameGeometry(a, b) {
  return ['points', ...FRAME_KEYS].every(key => isDeepEqual(a[key], b[key]));
}

/** Interpolates each number of a point or rectangle. */
function interpolatePart(from, to, progress) {
  const part = {};
  for (const key of Object.keys(to)) {
    part[key] = from[key] + (to[key] - from[key]) * progress;
  }
  return part;
}

/** The route with fewer points repeats some, so that bends grow out of it or collapse into it. */
function interpolatePoints(from, to, progress) {
  const length = Math.max(from.length, to.length);
  const getPoint = (points, index) =>
    points[Math.round((index * (points.length - 1)) / (length - 1))];
  return Array.from({ length }, (_, index) =>
    interpolatePart(getPoint(from, index), getPoint(to, index), progress),
  );
}

function interpolateItem({ from, to }, progress) {
  if (from === to) {
    return to;
  }
  if (!from || !to) {
    const visibility = to ? progress : 1 - progress;
    return { ...(to ?? from), opacity: visibility ** 2 };
  }
  const item = { ...to };
  for (const key of FRAME_KEYS) {
    if (from[key] && to[key]) {
      item[key] = interpolatePart(from[key], to[key], progress);
    }
  }
  if (to.points) {
    item.points = interpolatePoints(from.points, to.points, progress);
  }
  return item;
}

/**
 * Returns [{ from, to }], in paint order, for the items that start or end in `area`.
 * Returns null when nothing there moves, or when there is too much to animate smoothly.
 */
export function planTransition({ scene, previousScene, shift }, area) {
  if (!previousScene) {
    return null;
  }
  const previousArea = { ...area, x: area.x - shift.x, y: area.y - shift.y };
  const ids = new Set(
    listItemsInArea(scene, area)
      .concat(listItemsInArea(previousScene, previousArea))
      .map(({ id }) => id),
  );
  if (ids.size > MAX_ANIMATED_ITEM_COUNT) {
    return null;
  }
  const pairs = Array.from(ids, id => {
    const previousItem = previousScene.itemsById.get(id);
    const from = previousItem && shiftItem(previousItem, shift);
    const to = scene.itemsById.get(id);
    return { from: from && to && hasSameGeometry(from, to) ? to : from, to };
  });
  const getLayer = ({ from, to }) => (to ?? from).layer;
  return pairs.every(({ from, to }) => from === to)
    ? null
    : pairs.sort((a, b) => getLayer(a) - getLayer(b));
}

/** Returns the items of `transition` at `progress`, from 0 to 1. Added and removed ones have an `opacity`. */
export function interpolateItems(transition, progress) {
  return transition.map(pair => interpolateItem(pair, progress));
}
