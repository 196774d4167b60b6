// Touches the topmost canvas through its real gesture handlers and hit test. Await every action.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getCenter } from '../../src/diagram/geometry';
import { convertToScreen } from '../../src/diagram/scene/camera';
import {
  getEdgeMidpoint,
  getFocusFrame,
  isNode,
} from '../../src/diagram/scene/itemGeometry';
import { runInAsyncAct } from './actScope';
import {
  getCanvasState,
  getItem,
  queryEdge,
  queryViewport,
} from './canvasQueries';
import { flushPromises } from './renderApp';

export * from './canvasQueries';

// Farther from the diagram than any hit area reaches.
const BACKGROUND_DISTANCE = 30;

/** `gestureName` is 'tap', 'doubleTap', 'longPress', 'pan' or 'pinch'. */
export function getGesture(gestureName) {
  return queryViewport()
    .findByType(GestureDetector)
    .props.gesture.toGestureArray()
    .find(({ config }) => config.testId === gestureName);
}

async function fireGesture(gestureName, events) {
  await flushPromises();
  await runInAsyncAct(() =>
    fireGestureHandler(getGesture(gestureName), events),
  );
  await flushPromises();
}

/** Drags by `x` and `y`, and lifts the finger at the given velocity in points per second. */
export function panCanvas({ x = 0, y = 0, velocityX = 0, velocityY = 0 }) {
  const start = { translationX: 0, translationY: 0 };
  return fireGesture('pan', [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { translationX: x, translationY: y, velocityX, velocityY },
  ]);
}

/** Multiplies the zoom by `factor`, about the middle of the canvas by default. */
export function pinchCanvas(
  factor,
  { x, y } = getCenter(getCanvasState().clearArea),
) {
  return fireGesture('pinch', [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { scale: factor, focalX: x, focalY: y },
  ]);
}

/** As on a device, the pan handler also sees the finger go down. */
async function touchPoint(gestureName, { x, y }) {
  await flushPromises();
  await runInAsyncAct(() => getGesture('pan').handlers.onBegin({ x, y }));
  await fireGesture(gestureName, [
    { state: State.BEGAN, x, y },
    { state: State.ACTIVE, x, y },
  ]);
}

export function tapPoint(point) {
  return touchPoint('tap', point);
}

/** Waits until `getScenePoint` succeeds, pans there if it is off screen, and touches it. */
async function touchScene(gestureName, getScenePoint) {
  await flushPromises();
  const scenePoint = await waitFor(getScenePoint);
  const { camera, size } = getCanvasState();
  const start = convertToScreen(scenePoint, camera);
  const offsetX = size.width / 2 - start.x;
  const offsetY = size.height / 2 - start.y;
  if (
    Math.abs(offsetX) > size.width / 2 ||
    Math.abs(offsetY) > size.height / 2
  ) {
    await panCanvas({ x: offsetX, y: offsetY });
  }
  const point = convertToScreen(scenePoint, getCanvasState().camera);
  await touchPoint(gestureName, point);
}

function touchElement(gestureName, label) {
  return touchScene(gestureName, () => {
    const item = getItem(label);
    return getCenter(isNode(item) ? item.frame : getFocusFrame(item));
  });
}

export function tapElement(label) {
  return touchElement('tap', label);
}

export function doubleTapElement(label) {
  return touchElement('doubleTap', label);
}

export function longPressElement(label) {
  return touchElement('longPress', label);
}

function touchEdge(gestureName, sourceLabel, targetLabel) {
  return touchScene(gestureName, () => {
    const edge = queryEdge(sourceLabel, targetLabel);
    if (!edge) {
      throw new Error(`No edge runs from "${sourceLabel}" to "${targetLabel}"`);
    }
    return getEdgeMidpoint(edge);
  });
}

export function tapEdge(sourceLabel, targetLabel) {
  return touchEdge('tap', sourceLabel, targetLabel);
}

/** Taps beside the top left corner of the diagram. */
export async function tapBackground() {
  const { camera } = await waitFor(getCanvasState);
  await tapPoint({
    x: camera.x - BACKGROUND_DISTANCE,
    y: camera.y - BACKGROUND_DISTANCE,
  });
}

/** Lays the canvas out at `size`, as the keyboard or a rotation does. Until then it has the window's size. */
export async function resizeCanvas(size) {
  const canvas = screen.getAllByTestId('canvas').at(-1);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: size } });
  await flushPromises();
}
