import { createStepChain, createTestModel } from '../../helpers/bundles';
import {
  getElementFrame,
  getZoomPercent,
  isElementCentered,
  isElementVisible,
  listCanvasLabels,
  panCanvas,
  pinchCanvas,
  resizeCanvas,
  tapElement,
} from '../../helpers/canvas';
import { CANVAS_SIZE, createChainModel, renderCanvas } from './renderCanvas';

function listHiddenLabels() {
  return listCanvasLabels().filter(label => !isElementVisible(label));
}

describe('fit', () => {
  test('opens a small diagram centered at 100%', async () => {
    await renderCanvas(createChainModel(3));
    expect(getZoomPercent()).toBe(100);
    expect(isElementCentered('Step 2')).toBe(true);
  });

  test('opens a medium diagram with every object visible', async () => {
    await renderCanvas(createChainModel(15));
    expect(listHiddenLabels()).toEqual([]);
  });

  test('opens a long diagram at its first step, at a readable zoom', async () => {
    await renderCanvas(createChainModel(60));
    expect(getZoomPercent()).toBe(70);
    expect(isElementVisible('Step 1')).toBe(true);
  });

  test('opens a long diagram at its selection', async () => {
    await renderCanvas(createChainModel(60), { selectedId: 'Step 40' });
    expect(isElementCentered('Step 40')).toBe(true);
  });

  test('shows all of a long diagram on request', async () => {
    const { callMethod } = await renderCanvas(createChainModel(60));
    await callMethod('fitToScreen');
    expect(listHiddenLabels()).toEqual([]);
  });

  test('uses the size of the first layout event', async () => {
    await renderCanvas(createChainModel(8));
    await resizeCanvas({ width: 300, height: 300 });
    expect(listHiddenLabels()).toEqual([]);
  });

  test('keeps the diagram clear of contentInsets', async () => {
    await renderCanvas(createChainModel(8), { contentInsets: { bottom: 200 } });
    const { y, height } = getElementFrame('Step 8');
    expect(y + height).toBeLessThan(400);
  });

  test('centers the first object of an empty diagram', async () => {
    const { updateProps } = await renderCanvas(createChainModel(0));
    await updateProps({ model: createChainModel(1) });
    expect(isElementCentered('Step 1')).toBe(true);
  });

  test('fits again when the layout direction changes', async () => {
    const model = createChainModel(4);
    const { updateProps } = await renderCanvas(model);
    const diagram = { ...model.diagram, layoutDirection: 'right' };
    await updateProps({ model: { ...model, diagram } });
    expect(listHiddenLabels()).toEqual([]);
  });

  test('enlarges beyond 100% for a presentation', async () => {
    const { updateProps } = await renderCanvas(createChainModel(2));
    await updateProps({ isPresenting: true });
    expect(getZoomPercent()).toBeGreaterThan(150);
  });

  test('follows the toolbars that return after a presentation', async () => {
    const { updateProps } = await renderCanvas(createChainModel(8), {
      isPresenting: true,
    });
    await resizeCanvas(CANVAS_SIZE);
    await updateProps({ isPresenting: false });
    await resizeCanvas({ width: 390, height: 400 });
    expect(listHiddenLabels()).toEqual([]);
  });
});

describe('selection', () => {
  async function insertBeforeSelection() {
    const canvas = await renderCanvas(
      createTestModel(createStepChain(['A', 'B'])),
      { selectedId: 'B' },
    );
    const initialFrame = getElementFrame('B');
    await canvas.updateProps({
      model: createTestModel(createStepChain(['A', 'New', 'B'])),
    });
    return { ...canvas, initialFrame };
  }

  test('stays in place when the layout changes', async () => {
    const { initialFrame } = await insertBeforeSelection();
    expect(getElementFrame('B')).toEqual(initialFrame);
  });

  test('leaves the moved objects tappable where they are drawn', async () => {
    const { onTap } = await insertBeforeSelection();
    await tapElement('A');
    expect(onTap.mock.calls).toEqual([['A']]);
  });

  test('is scrolled into view when it was just added', async () => {
    const { updateProps } = await renderCanvas(createChainModel(3));
    await updateProps({ model: createChainModel(9), selectedId: 'Step 9' });
    expect(isElementVisible('Step 9')).toBe(true);
    expect(getZoomPercent()).toBe(100);
  });

  test('is shown at 100% when it was added at an unreadable zoom', async () => {
    const { updateProps, callMethod } = await renderCanvas(
      createChainModel(60),
    );
    await callMethod('fitToScreen');
    await updateProps({ model: createChainModel(61), selectedId: 'Step 61' });
    expect(getZoomPercent()).toBe(100);
    expect(isElementCentered('Step 61')).toBe(true);
  });

  test.each([
    ['zooms in from 50% when the keyboard opens', 300, 100],
    ['keeps 50% when only a banner appears', 550, 50],
  ])('%s', async (_, height, expectedPercent) => {
    await renderCanvas(createChainModel(3), { selectedId: 'Step 2' });
    await resizeCanvas(CANVAS_SIZE);
    await pinchCanvas(0.5);
    await resizeCanvas({ ...CANVAS_SIZE, height });
    expect(getZoomPercent()).toBe(expectedPercent);
  });

  test('stays visible when the keyboard leaves 100 points', async () => {
    await renderCanvas(createChainModel(2), {
      selectedId: 'Step 2',
      contentInsets: { top: 60, bottom: 70 },
    });
    await resizeCanvas({ width: 760, height: 340 });
    await resizeCanvas({ width: 760, height: 100 });
    const { y, height } = getElementFrame('Step 2');
    expect(y).toBeGreaterThan(0);
    expect(y + height).toBeLessThan(100);
  });

  test('does not pull the camera back after the user pans away', async () => {
    const { updateProps, callMethod } = await renderCanvas(
      createChainModel(20),
      { selectedId: 'Step 1' },
    );
    await callMethod('centerElement', 'Step 1');
    await panCanvas({ y: -900 });
    await updateProps({ model: createChainModel(21) });
    expect(isElementVisible('Step 1')).toBe(false);
  });
});

describe('ref', () => {
  test('centerElement centers the object at a readable zoom', async () => {
    const { callMethod } = await renderCanvas(createChainModel(30));
    await callMethod('centerElement', 'Step 30');
    expect(isElementCentered('Step 30')).toBe(true);
    expect(getZoomPercent()).toBe(100);
  });

  test('spotlightElement enlarges the object on a large canvas', async () => {
    const { callMethod } = await renderCanvas(createChainModel(3), {
      size: { width: 1040, height: 700 },
    });
    await callMethod('spotlightElement', 'Step 3');
    expect(isElementCentered('Step 3')).toBe(true);
    expect(getZoomPercent()).toBe(200);
  });

  test('revealElement leaves a visible object in place', async () => {
    const { callMethod } = await renderCanvas(createChainModel(3));
    const frame = getElementFrame('Step 3');
    await callMethod('revealElement', 'Step 3');
    expect(getElementFrame('Step 3')).toEqual(frame);
  });

  test('waits for an element that is not in the scene yet', async () => {
    const { callMethod, updateProps } = await renderCanvas(createChainModel(3));
    await callMethod('revealElement', 'Step 12');
    await updateProps({ model: createChainModel(12) });
    expect(isElementVisible('Step 12')).toBe(true);
  });

  test('applies a call from before the first layout event to the measured size', async () => {
    const { callMethod } = await renderCanvas(createChainModel(12));
    await callMethod('centerElement', 'Step 9');
    await resizeCanvas({ width: 320, height: 400 });
    expect(isElementCentered('Step 9')).toBe(true);
  });
});

test('fits a fitted diagram again when a sidebar narrows the canvas', async () => {
  const { updateProps } = await renderCanvas(createChainModel(3));
  await resizeCanvas({ width: 400, height: 600 });
  await updateProps({ hasSidebar: true });
  await resizeCanvas({ width: 130, height: 600 });
  expect(listHiddenLabels()).toEqual([]);
});

test('keeps the zoom and the center when the canvas rotates', async () => {
  await renderCanvas(createChainModel(3));
  await resizeCanvas({ width: 400, height: 600 });
  await pinchCanvas(2);
  const frame = getElementFrame('Step 2');
  await resizeCanvas({ width: 700, height: 300 });
  expect(getElementFrame('Step 2')).toEqual({
    ...frame,
    x: frame.x + 150,
    y: frame.y - 150,
  });
});

test('keeps a presented diagram whole while the label bar lowers the canvas', async () => {
  const { updateProps } = await renderCanvas(createChainModel(3), {
    isPresenting: true,
  });
  await resizeCanvas(CANVAS_SIZE);
  await updateProps({ selectedId: 'Step 3' });
  await resizeCanvas({ ...CANVAS_SIZE, height: 450 });
  expect(listHiddenLabels()).toEqual([]);
});
