import { getControl, tapControl } from '../helpers/app';
import {
  doubleTapElement,
  getElement,
  getSettledBox,
  pinchCanvas,
  tapElement,
} from '../helpers/canvas';
import { findExample, openDiagram } from '../helpers/editor';
import { expect, test } from '../helpers/fixtures';

test.use({ viewport: { width: 1194, height: 834 } });

async function measureWidth(page, label) {
  return Math.round((await getSettledBox(getElement(page, label))).width);
}

test.beforeEach(async ({ page }) => {
  await openDiagram(page, findExample('bpmnCollaboration'), {
    query: '?display=external',
  });
  await page.getByText('External display connected').waitFor();
  await getControl(page, 'Present').last().tap();
});

test('a double tap zooms to an object, and another one back out', async ({
  page,
}) => {
  const fitWidth = await measureWidth(page, 'Check order');
  await doubleTapElement(page, 'Check order');
  await expect
    .poll(() => measureWidth(page, 'Check order'))
    .toBeGreaterThan(fitWidth * 1.5);
  await doubleTapElement(page, 'Check order');
  await expect.poll(() => measureWidth(page, 'Check order')).toBe(fitWidth);
});

test('a pinch still zooms', async ({ page }) => {
  const fitWidth = await measureWidth(page, 'Reserve items');
  await pinchCanvas(page, 2);
  expect(await measureWidth(page, 'Reserve items')).toBeGreaterThan(
    fitWidth * 1.4,
  );
});

test('a step is added live and undone', async ({ page }) => {
  await tapElement(page, 'Reserve items');
  await tapControl(page, 'Add next');
  await page.keyboard.type('Confirm the date');
  await tapControl(page, 'Done');
  await expect(getElement(page, 'Confirm the date')).toBeInViewport();
  await tapControl(page, 'Undo');
  await expect(getElement(page, 'Confirm the date')).toHaveCount(0);
  await expect(getControl(page, 'Exit presentation')).toBeVisible();
});

test('the walk-through passes a decision and a parallel split', async ({
  page,
}) => {
  const title = page.getByTestId('walk-caption').getByRole('heading');
  for (const [controlName, expectedTitle] of [
    ['Walk through', 'Order received'],
    ['Next', 'Check order'],
    ['Next', 'In stock?'],
    ['Yes', 'Reserve items'],
    ['Next', 'Parallel gateway'],
    ['Next', 'Pack and ship'],
    ['Next', 'Create invoice'],
    ['Next', 'End of day'],
    ['Next', 'Parallel gateway'],
    ['Next', 'Order shipped'],
    ['Next', 'End of the flow'],
  ]) {
    await tapControl(page, controlName);
    await expect(title).toHaveText(expectedTitle);
  }
  await tapControl(page, 'Exit presentation');
  await expect(getControl(page, 'Add Task')).toBeVisible();
});
