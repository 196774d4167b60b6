// Chooses where the camera looks. A view is { scene, size, clearArea, focusId, isPresenting }.
import { getCenter } from '../geometry';
import {
  centerRectangle,
  clampCamera,
  convertToScene,
  fitRectangle,
  MAX_SCALE,
  revealRectangle,
} from './camera';
import { isDeepEqual } from '../isDeepEqual';
import { getFocusFrame, isNode } from './itemGeometry';
import { findNearestItem, listItemsInArea } from './itemQueries';

const MAX_ELEMENT_SCALE = 2;
// Below this scale a label cannot be read while it is typed.
const MIN_TYPING_SCALE = 0.55;
// A canvas that loses less height has gained a banner or a safe area, and keeps its zoom.
const MIN_KEYBOARD_HEIGHT = 120;

function createFrame({ width, height }) {
  return { x: 0, y: 0, width, height };
}

function listVisibleItems({ scene, clearArea }, camera) {
  return listItemsInArea(scene, convertToScene(clearArea, camera));
}

export function isFocusVisible(view, camera) {
  return (
    view.scene.itemsById.has(view.focusId) &&
    listVisibleItems(view, camera).some(({ id }) => id === view.focusId)
  );
}

export function fitScene({ scene, clearArea, isPresenting }) {
  const maxScale = isPresenting && scene.items.length > 0 ? MAX_SCALE : 1;
  return fitRectangle(createFrame(scene), clearArea, maxScale);
}

export function revealItem({ clearArea }, camera, item) {
  return revealRectangle(getFocusFrame(item), clearArea, camera);
}

/** Centers `item`, zooming in to 100% so that it can be read, or out until it fits. */
export function centerItem({ clearArea }, camera, item) {
  const maxScale = Math.max(1, camera.scale);
  return fitRectangle(getFocusFrame(item), clearArea, maxScale);
}

export function zoomToItem({ clearArea }, camera, item) {
  const maxScale = Math.max(MAX_ELEMENT_SCALE, camera.scale);
  return fitRectangle(item.bounds, clearArea, maxScale);
}

/** Applies the pan limits, and leaves an empty corner of the diagram for the nearest object. */
export function keepSceneVisible(view, camera) {
  const { scene, clearArea } = view;
  const clampedCamera = clampCamera(camera, {
    content: createFrame(scene),
    clearArea,
  });
  if (listVisibleItems(view, clampedCamera).length > 0) {
    return clampedCamera;
  }
  const center = getCenter(convertToScene(clearArea, clampedCamera));
  const item = findNearestItem(scene, center, ({ kind }) => kind === 'object');
  return item ? revealItem(view, clampedCamera, item) : clampedCamera;
}

/** Rotation changes the width, and keeps the center. The keyboard changes only the height, and keeps the top. */
function followResize(previousSize, size, camera) {
  if (previousSize.width === size.width) {
    return camera;
  }
  const shownArea = convertToScene(createFrame(previousSize), camera);
  return centerRectangle(shownArea, createFrame(size), camera.scale);
}

function followFocus(previousView, view, camera, wasFocusVisible) {
  const item = view.scene.itemsById.get(view.focusId);
  if (!item) {
    return camera;
  }
  const isAdded = !previousView.scene.itemsById.has(item.id);
  const lostHeight =
    view.size.width === previousView.size.width
      ? previousView.size.height - view.size.height
      : 0;
  const isBeingLabeled = isAdded || lostHeight >= MIN_KEYBOARD_HEIGHT;
  if (isBeingLabeled && !view.isPresenting && camera.scale < MIN_TYPING_SCALE) {
    return centerItem(view, camera, item);
  }
  const isViewChanged =
    view.scene !== previousView.scene ||
    !isDeepEqual(view.clearArea, previousView.clearArea);
  const mustBeVisible =
    view.focusId !== previousView.focusId || (wasFocusVisible && isViewChanged);
  // Any part of a lane or edge will do: its label may be far from where the user is looking.
  const needsReveal =
    mustBeVisible && (isNode(item) || !isFocusVisible(view, camera));
  return isAdded || lostHeight > 0 || needsReveal
    ? revealItem(view, camera, item)
    : camera;
}

/** Returns the camera after the scene, size, insets or focus changed from `previousView` to `view`. */
export function followView(previousView, view, camera, wasFocusVisible) {
  const resizedCamera = followResize(previousView.size, view.size, camera);
  return keepSceneVisible(
    view,
    followFocus(previousView, view, resizedCamera, wasFocusVisible),
  );
}
