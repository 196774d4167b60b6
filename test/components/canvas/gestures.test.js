import { screen, waitFor } from '@testing-library/react-native';
import { getCenter } from '../../../src/diagram/geometry';
import {
  doubleTapElement,
  getElementFrame,
  getGesture,
  getZoomPercent,
  isElementVisible,
  longPressElement,
  panCanvas,
  pinchCanvas,
  tapBackground,
  tapEdge,
  tapElement,
  tapPoint,
} from '../../helpers/canvas';
import { pressControl } from '../../helpers/renderApp';
import { createChainModel, renderCanvas } from './renderCanvas';

describe('touches', () => {
  test('reports the tapped object', async () => {
    const { onTap } = await renderCanvas(createChainModel(3));
    await tapElement('Step 2');
    expect(onTap.mock.calls).toEqual([['Step 2']]);
  });

  test('reports the tapped edge', async () => {
    const { onTap } = await renderCanvas(createChainModel(3));
    await tapEdge('Step 1', 'Step 2');
    expect(onTap.mock.calls).toEqual([['Step 1>Step 2']]);
  });

  test('reports null for the background', async () => {
    const { onTap } = await renderCanvas(createChainModel(3));
    await tapBackground();
    expect(onTap.mock.calls).toEqual([[null]]);
  });

  test('reports a long press', async () => {
    const { onLongPress } = await renderCanvas(createChainModel(3));
    await longPressElement('Step 3');
    expect(onLongPress.mock.calls).toEqual([['Step 3']]);
  });

  test('zooms in at a double tap in a presentation', async () => {
    await renderCanvas(createChainModel(9), { isPresenting: true });
    await doubleTapElement('Step 1');
    expect(getZoomPercent()).toBe(200);
  });

  test('lets a tap wait for a second one only in a presentation', async () => {
    const { updateProps } = await renderCanvas(createChainModel(3));
    expect(getGesture('tap').config.requireToFail).toEqual([]);
    await updateProps({ isPresenting: true });
    expect(getGesture('tap').config.requireToFail).toContain(
      getGesture('doubleTap').handlerTag,
    );
  });

  test('keeps a hit area of 44 points at 25%', async () => {
    const { onTap } = await renderCanvas(createChainModel(1));
    await pinchCanvas(0.25);
    const { x, y } = getCenter(getElementFrame('Step 1'));
    await tapPoint({ x, y: y + 21 });
    await tapPoint({ x, y: y + 23 });
    expect(onTap.mock.calls).toEqual([['Step 1'], [null]]);
  });
});

describe('pinch', () => {
  test.each([
    [2, '200%'],
    [10, '400%'],
    [0.01, '25%'],
  ])('by a factor of %s shows %s', async (factor, expectedText) => {
    await renderCanvas(createChainModel(3));
    await pinchCanvas(factor);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the object between the fingers in place', async () => {
    await renderCanvas(createChainModel(3));
    const focalPoint = getCenter(getElementFrame('Step 1'));
    await pinchCanvas(2, focalPoint);
    expect(getCenter(getElementFrame('Step 1'))).toEqual(focalPoint);
  });

  test('zooms out to the fit scale when that is below 25%', async () => {
    const { callMethod } = await renderCanvas(createChainModel(40));
    await callMethod('fitToScreen');
    const fitPercent = getZoomPercent();
    await pinchCanvas(5);
    await pinchCanvas(0.001);
    expect(fitPercent).toBeLessThan(25);
    expect(getZoomPercent()).toBe(fitPercent);
  });

  test('is undone by Fit to screen', async () => {
    await renderCanvas(createChainModel(3));
    const fittedFrame = getElementFrame('Step 1');
    await pinchCanvas(3);
    await pressControl('Fit to screen');
    await waitFor(() => expect(getElementFrame('Step 1')).toEqual(fittedFrame));
  });
});

describe('pan', () => {
  test('moves the diagram with the finger', async () => {
    await renderCanvas(createChainModel(3));
    const { x, y } = getElementFrame('Step 1');
    await panCanvas({ x: 30, y: -40 });
    expect(getElementFrame('Step 1')).toMatchObject({ x: x + 30, y: y - 40 });
  });

  test('continues after a fling', async () => {
    await renderCanvas(createChainModel(3));
    const { y } = getElementFrame('Step 1');
    await panCanvas({ y: 10, velocityY: 300 });
    await waitFor(() => expect(getElementFrame('Step 1').y).toBe(y + 100));
  });

  test('cannot move the diagram off the screen', async () => {
    await renderCanvas(createChainModel(3));
    await panCanvas({ x: 5000, y: 5000 });
    expect(isElementVisible('Step 1')).toBe(true);
  });
});
