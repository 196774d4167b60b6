import { createStepChain } from '../../test/helpers/bundles';
import { openScreen, tapControl } from '../helpers/app';
import { getElement } from '../helpers/canvas';
import { chooseFromMenu, getOutlineRow, openDiagram } from '../helpers/editor';
import { expect, test } from '../helpers/fixtures';

const SCREEN_READER = { query: '?screenReader=on' };

test('a flow with a loop is modeled in the outline alone', async ({ page }) => {
  await openDiagram(page, {}, SCREEN_READER);
  await tapControl(page, 'Begin with “Start”');
  await page.keyboard.type('Draft ready\nReview\nApproved?\n\nPublish');
  await tapControl(page, 'Done');
  await getOutlineRow(page, 'Approved?').tap();
  await tapControl(page, 'Connect');
  await getOutlineRow(page, 'Review').tap();
  await tapControl(page, 'Done');
  await expect(page.getByTestId('outline-row')).toHaveCount(7);
  await expect(getOutlineRow(page, 'No')).toBeVisible();
  await expect(getOutlineRow(page, 'Goes back to “Review”')).toBeVisible();
  await tapControl(page, 'Diagram');
  await expect(getElement(page, 'Publish')).toBeVisible();
});

test('a long outline opens at the selection', async ({ page, t }) => {
  const labels = Array.from({ length: 200 }, (_, index) => `Step ${index + 1}`);
  await openDiagram(page, createStepChain(labels));
  for (const label of ['Step 150', 'Step 200']) {
    await openScreen(page, 'Editor', {
      diagramId: 'diagram',
      focusObjectId: label,
    });
    await chooseFromMenu(page, t, 'outline.title');
    await expect(getOutlineRow(page, label)).toBeInViewport({ ratio: 1 });
    await tapControl(page, 'Diagram');
  }
});

test('a long outline scrolls to the selection and follows typing', async ({
  page,
}) => {
  const labels = Array.from({ length: 200 }, (_, index) => `Step ${index + 1}`);
  await openDiagram(page, createStepChain(labels), SCREEN_READER);
  await getOutlineRow(page, 'Step 1').waitFor();
  await openScreen(page, 'Editor', {
    diagramId: 'diagram',
    focusObjectId: 'Step 150',
  });
  await expect(getOutlineRow(page, 'Step 150')).toBeInViewport();
  await tapControl(page, 'Add next');
  await page.keyboard.type([...'ABCDEFGHIJ'].join('\n'));
  await expect(getOutlineRow(page, 'J')).toBeInViewport({ ratio: 1 });
});
