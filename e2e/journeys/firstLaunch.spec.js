import { SAMPLE_IMPORT_FILE } from '../../test/helpers/sampleImportFile';
import { getControl, loadApp, openApp, tapControl } from '../helpers/app';
import { chooseFile } from '../helpers/chooseFile';
import { expect, test } from '../helpers/fixtures';

const getCanvasText = (page, text) =>
  page.locator('svg text', { hasText: text });

test('a fresh install has a labeled step after 6 taps, and keeps it', async ({
  page,
}) => {
  await openApp(page);

  await tapControl(page, 'New Project');
  await tapControl(page, 'Create');
  await tapControl(page, 'Flow chart', 'radio');
  await tapControl(page, 'Create');
  await tapControl(page, 'Add Step');
  await expect(getControl(page, 'Label', 'textbox')).toBeFocused();
  await page.keyboard.type('Check order');
  await tapControl(page, 'Done');

  await expect(getCanvasText(page, 'Check order')).toBeVisible();
  await tapControl(page, 'Back');
  await expect(
    getControl(page, 'Flow chart').getByTestId('thumbnail'),
  ).toBeVisible();

  await loadApp(page);
  await tapControl(page, 'My project');
  await tapControl(page, 'Flow chart');
  await expect(getCanvasText(page, 'Check order')).toBeVisible();
});

test('an imported project is moved, deleted with its folder, and restored', async ({
  page,
}) => {
  await openApp(page);
  await chooseFile(page, 'Import', SAMPLE_IMPORT_FILE);
  await tapControl(page, 'Close');

  await tapControl(page, 'New folder');
  await page.getByLabel('Name').fill('Insurance');
  await tapControl(page, 'Create');
  await tapControl(page, 'Actions for Claims');
  await tapControl(page, 'Move');
  await tapControl(page, 'Insurance');

  await tapControl(page, 'Actions for Insurance');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Delete contents');
  await expect(getControl(page, 'No projects yet', 'heading')).toBeVisible();

  await tapControl(page, 'More');
  await tapControl(page, 'Recently deleted');
  await tapControl(page, 'Insurance');
  await tapControl(page, 'Restore');
  await tapControl(page, 'Back');

  await tapControl(page, 'Insurance');
  await tapControl(page, 'Claims');
  await tapControl(page, 'Claim handling');
  await expect(getCanvasText(page, 'Assess claim')).toBeVisible();
});
