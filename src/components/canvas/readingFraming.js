// Cameras at which labels can be read. Each function takes a view of diagram/scene/framing.js.
import { getBoundingBox, inflateRectangle } from '../../diagram/geometry';
import { centerRectangle, fitRectangle } from '../../diagram/scene/camera';
import { centerItem, fitScene } from '../../diagram/scene/framing';
import { getFocusFrame, isNode } from '../../diagram/scene/itemGeometry';

// Below this scale a label is under 3 points high, and a fit shows nothing to work with.
const MIN_OVERVIEW_SCALE = 0.2;
const MIN_READING_SCALE = 0.55;
const READING_SCALE = 0.7;
const REGION_MARGIN = 16;

/** Centers `item` as far as that shows no more than a margin beyond the rectangle `region`. */
function frameWithinRegion({ clearArea }, item, region) {
  const bounds = inflateRectangle(region, REGION_MARGIN);
  const [itemCamera, regionCamera] = [getFocusFrame(item), bounds].map(
    rectangle => centerRectangle(rectangle, clearArea, READING_SCALE),
  );
  const limitAxis = (axis, dimension) => {
    const overflow = bounds[dimension] * READING_SCALE - clearArea[dimension];
    const maxOffset = Math.max(0, overflow / 2);
    return Math.min(
      regionCamera[axis] + maxOffset,
      Math.max(regionCamera[axis] - maxOffset, itemCamera[axis]),
    );
  };
  return {
    x: limitAxis('x', 'width'),
    y: limitAxis('y', 'height'),
    scale: READING_SCALE,
  };
}

/** Returns the first start of a flow, or else the first node that no edge leads to. */
function findFirstNode({ items }) {
  const nodes = items.filter(isNode);
  const targetIds = new Set(
    items.map(({ measurement }) => measurement.targetId),
  );
  return (
    nodes.find(({ measurement }) => measurement.objectType.role === 'start') ??
    nodes.find(({ id }) => !targetIds.has(id)) ??
    nodes[0]
  );
}

/** Fits the scene or, where that is too small to work with, shows the focus or the first node. */
export function getInitialCamera(view) {
  const { scene, focusId, isPresenting } = view;
  const camera = fitScene(view);
  if (isPresenting || camera.scale >= MIN_OVERVIEW_SCALE) {
    return camera;
  }
  const item = scene.itemsById.get(focusId) ?? findFirstNode(scene);
  const region = { x: 0, y: 0, width: scene.width, height: scene.height };
  return item ? frameWithinRegion(view, item, region) : camera;
}

/** Shows `item` together with as many of the elements `relatedIds` as stay readable. */
export function centerWithRelated(view, camera, item, relatedIds) {
  const { scene, clearArea } = view;
  const relatedItems = relatedIds
    .map(id => scene.itemsById.get(id))
    .filter(Boolean);
  if (relatedItems.length === 0) {
    return centerItem(view, camera, item);
  }
  const region = getBoundingBox([item, ...relatedItems].map(getFocusFrame));
  const regionCamera = fitRectangle(region, clearArea, 1);
  return regionCamera.scale >= MIN_READING_SCALE
    ? regionCamera
    : frameWithinRegion(view, item, region);
}
