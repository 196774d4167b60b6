// Cameras for an audience. Each function takes a view of framing.js.
import { fitRectangle, isSameCamera, MAX_SCALE } from './camera';
import { fitScene, zoomToItem } from './framing';
import { listItemsInArea } from './itemQueries';

// The scene area that a walk-through shows: the current object and its neighbors.
const SPOTLIGHT_SIZE = { width: 520, height: 320 };
const MIN_MAGNIFICATION = 1.5;
// Below this scale a room cannot read along while a label is typed.
const MIN_READING_SCALE = 0.75;

/** Centers `item` at a scale that grows with the canvas, and is the same for every step. */
export function spotlightItem({ size, clearArea }, camera, item) {
  const scale = Math.min(
    size.width / SPOTLIGHT_SIZE.width,
    size.height / SPOTLIGHT_SIZE.height,
  );
  return fitRectangle(item.bounds, clearArea, Math.max(1, scale));
}

/** Returns the largest square inside `bounds` that is nearest to `point`. */
function getSection(bounds, point) {
  const side = Math.min(bounds.width, bounds.height);
  const getStart = (axis, dimension) =>
    Math.min(
      Math.max(point[axis] - side / 2, bounds[axis]),
      bounds[axis] + bounds[dimension] - side,
    );
  return {
    x: getStart('x', 'width'),
    y: getStart('y', 'height'),
    width: side,
    height: side,
  };
}

/**
 * Zooms to `item`, visibly beyond the fit. A lane is as long as the diagram, so the section
 * around the scene `point` stands in for a container that could not grow as a whole.
 */
function magnifyItem(view, item, point) {
  const scale = Math.min(MAX_SCALE, fitScene(view).scale * MIN_MAGNIFICATION);
  const camera = zoomToItem(view, { scale }, item);
  return item.isContainer && camera.scale < scale
    ? zoomToItem(view, { scale }, { bounds: getSection(item.bounds, point) })
    : camera;
}

/** Answers a double tap: zooms to the element or the container at `point`, or else back out to the fit. */
export function toggleZoom(view, camera, elementId, point) {
  const item =
    view.scene.itemsById.get(elementId) ??
    listItemsInArea(view.scene, point)
      .filter(({ isContainer }) => isContainer)
      .pop();
  if (!item) {
    return fitScene(view);
  }
  const zoomedCamera = magnifyItem(view, item, point);
  const isZoomed = item.isContainer
    ? camera.scale >= zoomedCamera.scale
    : isSameCamera(camera, zoomedCamera);
  return isZoomed ? fitScene(view) : zoomedCamera;
}

/**
 * Returns the camera for a change while an element has the focus, or null to follow it as the
 * editor does. A fitted diagram stays whole while it can be read; then a new object comes closer.
 */
export function followLiveEdit(previousView, view, camera, wasFitted) {
  const { scene, size, focusId } = view;
  const fitCamera = fitScene(view);
  const isRotated = size.width !== previousView.size.width;
  // The label bar and the keyboard change the height.
  const isEdited =
    scene !== previousView.scene || size.height !== previousView.size.height;
  if (
    wasFitted &&
    (isRotated || (isEdited && fitCamera.scale >= MIN_READING_SCALE))
  ) {
    return fitCamera;
  }
  const item = scene.itemsById.get(focusId);
  const isAdded = item && !previousView.scene.itemsById.has(focusId);
  return isAdded && camera.scale < MIN_READING_SCALE
    ? spotlightItem(view, camera, item)
    : null;
}
