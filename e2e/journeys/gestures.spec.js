import { getCenter } from '../../src/diagram/geometry';
import { createStepChain, createTestBundle } from '../../test/helpers/bundles';
import {
  getControl,
  loadApp,
  openApp,
  openScreen,
  tapControl,
} from '../helpers/app';
import {
  getCanvas,
  getElement,
  getLabelCenter,
  getSettledBox,
  getZoomPercent,
  longPressElement,
  panCanvas,
  pinchCanvas,
  tapBackground,
  tapEdge,
  tapElement,
} from '../helpers/canvas';
import { expect, test } from '../helpers/fixtures';

const LABELS = ['Receive', 'Inspect', 'Refund'];

function measureDistance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

async function getOffsetFromCenter(page, label) {
  const { x, y } = await getLabelCenter(page, label);
  const center = getCenter(await getSettledBox(getCanvas(page)));
  return { x: x - center.x, y: y - center.y };
}

test.beforeEach(async ({ page }) => {
  const diagrams = [createStepChain(LABELS)];
  await openApp(page, { bundles: [createTestBundle({ diagrams })] });
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
});

test('a pinch zooms about the point between the fingers', async ({ page }) => {
  const focalPoint = await getLabelCenter(page, 'Receive');
  await pinchCanvas(page, 2.5, focalPoint);
  const endPoint = await getLabelCenter(page, 'Receive');
  expect(await getZoomPercent(page)).toBeGreaterThan(150);
  expect(measureDistance(endPoint, focalPoint)).toBeLessThan(6);
});

test('a pinch stops at 400% and at 25%', async ({ page }) => {
  for (const [factor, expectedPercent] of [
    [5, 400],
    [0.1, 25],
  ]) {
    await pinchCanvas(page, factor);
    await pinchCanvas(page, factor);
    await expect.poll(() => getZoomPercent(page)).toBe(expectedPercent);
  }
});

test('a drag pans the diagram and selects nothing', async ({ page }) => {
  const start = await getLabelCenter(page, 'Inspect');
  await panCanvas(page, { x: 60, y: 120 });
  const end = await getLabelCenter(page, 'Inspect');
  expect(end.x - start.x).toBeGreaterThan(35);
  expect(end.y - start.y).toBeGreaterThan(70);
  await expect(getControl(page, 'Delete')).toBeHidden();
});

test('a fling carries the diagram past the finger', async ({ page }) => {
  const start = await getLabelCenter(page, 'Receive');
  await panCanvas(page, { y: 160, isFling: true });
  await expect
    .poll(async () => (await getLabelCenter(page, 'Receive')).y - start.y)
    .toBeGreaterThan(160);
});

test('Fit to screen restores the view', async ({ page }) => {
  const start = await getLabelCenter(page, 'Receive');
  await pinchCanvas(page, 3);
  await panCanvas(page, { y: -300, isFling: true });
  await tapControl(page, 'Fit to screen');
  await expect.poll(() => getZoomPercent(page)).toBe(100);
  const end = await getLabelCenter(page, 'Receive');
  expect(measureDistance(end, start)).toBeLessThan(1);
});

test('a tap selects an edge, and the background deselects', async ({
  page,
}) => {
  await tapEdge(page, 'Receive', 'Inspect');
  await expect(getControl(page, 'Delete')).toBeVisible();
  await tapBackground(page);
  await expect(getControl(page, 'Delete')).toBeHidden();
});

test('the gold handle leaves the next step tappable at 25%', async ({
  page,
}) => {
  await pinchCanvas(page, 0.1);
  await tapElement(page, 'Receive');
  await tapElement(page, 'Inspect');
  await expect(
    getControl(page, 'Actions for Inspect', 'toolbar'),
  ).toBeVisible();
});

test('a long press opens the inspector', async ({ page }) => {
  await longPressElement(page, 'Inspect');
  await expect(getControl(page, 'Label', 'textbox')).toHaveValue('Inspect');
});

test('rotation keeps the zoom, the center and the selection', async ({
  page,
}) => {
  await pinchCanvas(page, 2);
  await panCanvas(page, { y: -45 });
  await tapElement(page, 'Inspect');
  const zoomPercent = await getZoomPercent(page);
  const portraitOffset = await getOffsetFromCenter(page, 'Inspect');
  await page.setViewportSize({ width: 844, height: 390 });
  const landscapeOffset = await getOffsetFromCenter(page, 'Inspect');
  expect(measureDistance(landscapeOffset, portraitOffset)).toBeLessThan(2);
  expect(await getZoomPercent(page)).toBe(zoomPercent);
  await expect(getControl(page, 'Add after selection')).toBeInViewport();
});

test('a step added with the gold handle survives a reload', async ({
  page,
}) => {
  await tapElement(page, 'Inspect');
  await tapControl(page, 'Add after selection');
  await getControl(page, 'Label', 'textbox').fill('Approve');
  await tapControl(page, 'Done');
  await getLabelCenter(page, 'Approve');
  await loadApp(page);
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  for (const label of [...LABELS, 'Approve']) {
    await expect(getElement(page, label)).toBeInViewport();
  }
});
