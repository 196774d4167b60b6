import { groupItems } from '../../diagram/collections';
import { drawItem } from '../../diagram/scene/drawItem';
import { drawSilhouettes } from '../../diagram/scene/levelOfDetail';
import { formatPoint } from '../../diagram/shapes/paths';
import { ANCHOR_POSITIONS, drawPath } from '../../diagram/shapes/primitives';

// The typical size of a thumbnail on screen, and the thinnest stroke at that size.
const SCREEN_SIZE = { width: 140, height: 90 };
const MIN_SCREEN_STROKE_WIDTH = 0.95;
// Keeps a diagram of one or two objects from filling its card.
const MIN_SIZE = { width: 280, height: 180 };
const MAX_WIDTH_RATIO = 4;
const MAX_HEIGHT_RATIO = 2;
const MAX_DETAILED_ITEM_COUNT = 200;
const MAX_SHAPE_PATH_COUNT = 80;
// Beyond this, items are smaller than a pixel, and a sample looks the same.
const MAX_SILHOUETTE_COUNT = 1500;
const CHARACTER_WIDTH_EM = 0.42;

/** Joins the paths that have the same paints and stroke width. */
function mergePaths(paths) {
  const groups = groupItems(paths, ({ fill, stroke, strokeWidth }) =>
    [fill, stroke, strokeWidth].join(),
  );
  return Array.from(groups.values(), group => ({
    ...group[0],
    d: group.map(({ d }) => d).join(''),
    dash: null,
  }));
}

/** A line of text is too small to read, so it becomes a bar. */
function drawTextBar({ text, x, y, fontSize, anchor }, origin) {
  const width = Math.round(text.length * fontSize * CHARACTER_WIDTH_EM);
  const start = formatPoint(
    origin.x + x - width * ANCHOR_POSITIONS[anchor],
    origin.y + y - fontSize / 3,
  );
  return drawPath(`M${start}h${width}`, { stroke: 'divider', strokeWidth: 6 });
}

function translatePath(path, { x, y }) {
  const transform = `translate(${formatPoint(x, y)}) ${path.transform ?? ''}`;
  return { ...path, transform: transform.trim() };
}

/** Returns the real shapes without their type markers, or null when they take too many paths. */
function drawMiniature(items, scale) {
  if (items.length > MAX_DETAILED_ITEM_COUNT) {
    return null;
  }
  const shapePaths = [];
  const mergeablePaths = [];
  for (const item of items) {
    const { primitives, ...origin } = drawItem(item);
    // Only icons and rotated text have a transform.
    const hasOwnIcon = Boolean(item.measurement.object?.iconId);
    const paths = primitives.filter(
      ({ kind, transform }) => kind === 'path' && (hasOwnIcon || !transform),
    );
    const texts = primitives.filter(
      ({ kind, transform }) => kind === 'text' && !transform,
    );
    if (item.kind === 'object') {
      shapePaths.push(...paths.map(path => translatePath(path, origin)));
      mergeablePaths.push(...texts.map(text => drawTextBar(text, origin)));
    } else {
      mergeablePaths.push(...paths);
    }
  }
  if (shapePaths.length > MAX_SHAPE_PATH_COUNT) {
    return null;
  }
  return shapePaths.concat(mergePaths(mergeablePaths)).map(path => ({
    ...path,
    strokeWidth: Math.max(path.strokeWidth, MIN_SCREEN_STROKE_WIDTH / scale),
  }));
}

function drawOverview(items, scale) {
  const step = Math.ceil(items.length / MAX_SILHOUETTE_COUNT);
  return drawSilhouettes(
    items.filter((item, index) => item.isContainer || index % step === 0),
    scale,
  );
}

/** A long, narrow flow would shrink to a line, so only its start is kept. The Svg clips what overhangs. */
function cropScene({ items, ...size }) {
  const width = Math.min(
    size.width,
    MAX_WIDTH_RATIO * Math.max(size.height, MIN_SIZE.height),
  );
  const height = Math.min(
    size.height,
    MAX_HEIGHT_RATIO * Math.max(size.width, MIN_SIZE.width),
  );
  return {
    width,
    height,
    items: items.filter(({ bounds }) => bounds.x < width && bounds.y < height),
  };
}

/**
 * Returns { width, height, primitives } with a bounded number of paths, or null for an empty scene.
 * Primitives name their paints, so one thumbnail serves both themes.
 */
export function drawThumbnail(wholeScene) {
  if (wholeScene.items.length === 0) {
    return null;
  }
  const scene = cropScene(wholeScene);
  const width = Math.max(scene.width, MIN_SIZE.width);
  const height = Math.max(scene.height, MIN_SIZE.height);
  const scale = Math.min(
    SCREEN_SIZE.width / width,
    SCREEN_SIZE.height / height,
  );
  const margin = MIN_SCREEN_STROKE_WIDTH / scale;
  const offset = {
    x: margin + (width - scene.width) / 2,
    y: margin + (height - scene.height) / 2,
  };
  const paths =
    drawMiniature(scene.items, scale) ?? drawOverview(scene.items, scale);
  return {
    width: width + 2 * margin,
    height: height + 2 * margin,
    primitives: paths.map(path => translatePath(path, offset)),
  };
}
