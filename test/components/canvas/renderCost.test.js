import { act } from '@testing-library/react-native';
import { Primitives } from '../../../src/components/canvas/Primitives';
import {
  addEdge,
  addObject,
  createDraft,
  updateObject,
} from '../../../src/diagram/model/draft';
import { createTestModel } from '../../helpers/bundles';
import {
  countSvgElements,
  getCanvasState,
  getElementFrame,
  getGesture,
  listMountedLines,
  pinchCanvas,
} from '../../helpers/canvas';
import { createChainModel, renderCanvas } from './renderCanvas';

jest.mock('../../../src/components/canvas/Primitives', () => ({
  Primitives: jest.fn(
    jest.requireActual('../../../src/components/canvas/Primitives').Primitives,
  ),
}));

/** Returns a flow chart of 50 parallel chains, which fills a screen at every zoom. */
function createDenseModel(objectCount) {
  const chainCount = 50;
  const objects = Array.from({ length: objectCount }, (_, index) => ({
    id: `step${index}`,
    objectType: 'flowStep',
    label: `Check the returned item ${index}`,
  }));
  const edges = objects.slice(chainCount).map(({ id }, index) => ({
    id: `edge${index}`,
    edgeType: 'flow',
    sourceId: objects[index].id,
    targetId: id,
  }));
  return createTestModel({ objects, edges });
}

/** Delivers `frameCount` updates of a pan that has not ended, letting React render after each. */
async function dragByFrames(frameCount, changeY) {
  for (let index = 0; index < frameCount; index++) {
    await act(async () =>
      getGesture('pan').handlers.onChange({ changeX: 0, changeY }),
    );
  }
}

async function renderLongChain() {
  const canvas = await renderCanvas(createChainModel(60));
  await canvas.callMethod('centerElement', 'Step 5');
  canvas.onCommit.mockClear();
  return canvas;
}

test('mounts at most 1,500 SVG elements for 5,000 objects at any zoom', async () => {
  const { callMethod } = await renderCanvas(createDenseModel(5000), {
    size: { width: 1366, height: 1024 },
  });
  await callMethod('fitToScreen');
  const elementCounts = [countSvgElements()];
  for (const scale of [0.25, 0.35, 0.6, 1, 4]) {
    await pinchCanvas(scale / getCanvasState().camera.scale);
    elementCounts.push(countSvgElements());
  }
  expect(listMountedLines()).toContain('Check the');
  expect(Math.max(...elementCounts)).toBeLessThanOrEqual(1500);
});

test('mounts only the objects near the screen', async () => {
  await renderLongChain();
  expect(listMountedLines()).toContain('Step 5');
  expect(listMountedLines()).not.toContain('Step 15');
});

test('does not render during a pan within the overscan', async () => {
  const { onCommit } = await renderLongChain();
  const { y } = getElementFrame('Step 5');
  await dragByFrames(30, -3);
  expect(getElementFrame('Step 5').y).toBe(y - 90);
  expect(onCommit).not.toHaveBeenCalled();
});

test('draws ahead of a long pan, once per 100 points', async () => {
  const { onCommit } = await renderLongChain();
  await dragByFrames(200, -5);
  expect(listMountedLines()).toContain('Step 15');
  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(10);
});

test('renders only the renamed object', async () => {
  const model = createChainModel(4);
  const { updateProps } = await renderCanvas(model);
  const draft = createDraft(model);
  updateObject(draft, 'Step 2', { label: { en: 'Renamed' } });
  Primitives.mockClear();
  await updateProps({ model: draft });
  expect(listMountedLines()).toContain('Renamed');
  expect(Primitives).toHaveBeenCalledTimes(1);
});

test('renders only the appended object and its edge', async () => {
  const model = createChainModel(3);
  const { updateProps } = await renderCanvas(model);
  const draft = createDraft(model);
  const { id } = addObject(draft, { objectType: 'flowStep' });
  addEdge(draft, { edgeType: 'flow', sourceId: 'Step 3', targetId: id });
  Primitives.mockClear();
  await updateProps({ model: draft });
  expect(Primitives).toHaveBeenCalledTimes(2);
});
