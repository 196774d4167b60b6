// A camera is { x, y, scale }: screen point = scene point * scale + (x, y).
// Gestures call the worklets on the UI thread. A worklet may call only worklets declared above it.
import { getCenter } from '../geometry';

export const MIN_SCALE = 0.25;
export const MAX_SCALE = 4;

const FIT_MARGIN = 16;
const REVEAL_MARGIN = 36;
const MIN_CLEAR_LENGTH = 120;
// The share of the clear area, on each axis, that panning cannot move the diagram out of.
const MIN_OVERLAP_RATIO = 0.4;

function clampValue(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Keeps the rectangle `content` overlapping the screen rectangle `clearArea`. */
export function clampCamera(camera, { content, clearArea }) {
  'worklet';
  const { scale } = camera;
  const clampAxis = (axis, dimension) => {
    const length = content[dimension] * scale;
    const overlap = Math.min(length, clearArea[dimension] * MIN_OVERLAP_RATIO);
    const start = clearArea[axis] - content[axis] * scale;
    return clampValue(
      camera[axis],
      start + overlap - length,
      start + clearArea[dimension] - overlap,
    );
  };
  return { x: clampAxis('x', 'width'), y: clampAxis('y', 'height'), scale };
}

/** Multiplies the scale by `factor`, keeping what is under the screen point `focalPoint` there. */
export function zoomCamera(camera, focalPoint, factor, minScale) {
  'worklet';
  const scale = clampValue(
    camera.scale * factor,
    Math.min(minScale, camera.scale),
    MAX_SCALE,
  );
  const ratio = scale / camera.scale;
  return {
    x: focalPoint.x - (focalPoint.x - camera.x) * ratio,
    y: focalPoint.y - (focalPoint.y - camera.y) * ratio,
    scale,
  };
}

/** Returns how far the view of `camera` reaches past that of `drawnCamera`, in the latter's screen units. */
export function measureOverhang(camera, drawnCamera, size) {
  'worklet';
  const ratio = drawnCamera.scale / camera.scale;
  const left = drawnCamera.x - camera.x * ratio;
  const top = drawnCamera.y - camera.y * ratio;
  return Math.max(
    -left,
    -top,
    left + size.width * (ratio - 1),
    top + size.height * (ratio - 1),
  );
}

/** Returns the camera for coordinates whose (0, 0) lies at `origin`. */
export function addOrigin({ x, y, scale }, origin) {
  return { x: x + origin.x * scale, y: y + origin.y * scale, scale };
}

export function subtractOrigin(camera, origin) {
  return addOrigin(camera, { x: -origin.x, y: -origin.y });
}

/** Converts a screen point or rectangle to scene coordinates. */
export function convertToScene({ x, y, width = 0, height = 0 }, camera) {
  return {
    x: (x - camera.x) / camera.scale,
    y: (y - camera.y) / camera.scale,
    width: width / camera.scale,
    height: height / camera.scale,
  };
}

/** Converts a scene point or rectangle to screen coordinates. */
export function convertToScreen({ x, y, width = 0, height = 0 }, camera) {
  return {
    x: x * camera.scale + camera.x,
    y: y * camera.scale + camera.y,
    width: width * camera.scale,
    height: height * camera.scale,
  };
}

export function isSameCamera(a, b) {
  'worklet';
  return (
    Math.hypot(a.x - b.x, a.y - b.y) < 0.01 &&
    Math.abs(a.scale / b.scale - 1) < 1e-6
  );
}

/** Returns the screen rectangle that `insets` leave clear. On a small canvas the insets give way. */
export function getClearArea({ width, height }, { top, right, bottom, left }) {
  const getInsetRatio = (length, insetSum) =>
    clampValue((length - MIN_CLEAR_LENGTH) / (insetSum || 1), 0, 1);
  const ratioX = getInsetRatio(width, left + right);
  const ratioY = getInsetRatio(height, top + bottom);
  return {
    x: left * ratioX,
    y: top * ratioY,
    width: width - (left + right) * ratioX,
    height: height - (top + bottom) * ratioY,
  };
}

export function centerRectangle(rectangle, clearArea, scale) {
  const sceneCenter = getCenter(rectangle);
  const screenCenter = getCenter(clearArea);
  return {
    x: screenCenter.x - sceneCenter.x * scale,
    y: screenCenter.y - sceneCenter.y * scale,
    scale,
  };
}

/** Returns the camera that shows all of `rectangle`, as large as `maxScale` allows. */
export function fitRectangle(rectangle, clearArea, maxScale) {
  const getScale = dimension =>
    Math.max(1, clearArea[dimension] - 2 * FIT_MARGIN) / rectangle[dimension];
  const scale = Math.min(maxScale, getScale('width'), getScale('height'));
  return centerRectangle(rectangle, clearArea, scale);
}

/** Pans as little as possible to bring `rectangle` into `clearArea`; centers it where it does not fit. */
export function revealRectangle(rectangle, clearArea, camera) {
  const frame = convertToScreen(rectangle, camera);
  const revealAxis = (axis, dimension) => {
    const slack = clearArea[dimension] - frame[dimension];
    const margin = Math.min(REVEAL_MARGIN, slack / 2);
    const offset = frame[axis] - clearArea[axis];
    return camera[axis] + clampValue(offset, margin, slack - margin) - offset;
  };
  return {
    x: revealAxis('x', 'width'),
    y: revealAxis('y', 'height'),
    scale: camera.scale,
  };
}
