import { act } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  getGroupProps,
  getZoomPercent,
  listMountedLines,
  panCanvas,
  tapElement,
} from '../../helpers/canvas';
import { createChainModel, renderCanvas } from './renderCanvas';

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'setImmediate'] });
  useReducedMotion.mockReturnValue(false);
});

afterEach(() => jest.useRealTimers());

test('fades a new object in within 240 ms', async () => {
  const { updateProps } = await renderCanvas(createChainModel(1));
  await updateProps({ model: createChainModel(2) });
  await advanceTime(80);
  expect(getGroupProps('Step 2').fillOpacity).toBeCloseTo(0.55, 1);
  await advanceTime(160);
  expect(getGroupProps('Step 2').fillOpacity).toBe(1);
});

test('unmounts a deleted object once it has faded out', async () => {
  const { updateProps } = await renderCanvas(createChainModel(2));
  await updateProps({ model: createChainModel(1) });
  expect(listMountedLines()).toEqual(['Step 1', 'Step 2']);
  await advanceTime(240);
  expect(listMountedLines()).toEqual(['Step 1']);
});

test('changes at once under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true);
  const { updateProps } = await renderCanvas(createChainModel(1));
  await updateProps({ model: createChainModel(2) });
  expect(getGroupProps('Step 2').fillOpacity).toBe(1);
});

test('zooms to an element gradually', async () => {
  const { callMethod } = await renderCanvas(createChainModel(3), {
    size: { width: 1040, height: 700 },
  });
  await callMethod('spotlightElement', 'Step 1');
  await advanceTime(80);
  expect(getZoomPercent()).toBeGreaterThan(100);
  expect(getZoomPercent()).toBeLessThan(200);
  await advanceTime(240);
  expect(getZoomPercent()).toBe(200);
});

test('does not report the touch that stops a fling as a tap', async () => {
  const { onTap } = await renderCanvas(createChainModel(3));
  await panCanvas({ y: 10, velocityY: 400 });
  await advanceTime(80);
  await tapElement('Step 1');
  await tapElement('Step 2');
  expect(onTap.mock.calls).toEqual([['Step 2']]);
});
