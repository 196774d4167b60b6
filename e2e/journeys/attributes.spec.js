import { getCenter } from '../../src/diagram/geometry';
import { createAttributeBundle } from '../../test/helpers/attributeBundle';
import {
  getControl,
  loadApp,
  openApp,
  openScreen,
  tapControl,
} from '../helpers/app';
import {
  dragBetween,
  getSettledBox,
  longPressElement,
} from '../helpers/canvas';
import { expect, test } from '../helpers/fixtures';

const getInput = (page, name) => getControl(page, name, 'textbox');

// On this phone, the last attribute lies below the first screenful of the inspector.
test.use({ viewport: { width: 375, height: 667 } });

test.beforeEach(async ({ page }) => {
  await openApp(page, { bundles: [createAttributeBundle()] });
  await openScreen(page, 'Attributes', { projectId: 'project' });
});

test('defines a required attribute, fills it in, and completes it in the inspector', async ({
  page,
}) => {
  await tapControl(page, 'New Attribute');
  await getInput(page, 'Name').fill('System');
  await tapControl(page, 'Required', 'switch');
  await tapControl(page, 'Save');

  await tapControl(page, 'Fill in');
  await getInput(page, 'System of Inspect').tap();
  await page.keyboard.type('Returns portal\n');
  await expect(getInput(page, 'System of Repair')).toBeFocused();
  await tapControl(page, 'Use “Returns portal”');
  await expect(getInput(page, 'System of Ship')).toBeFocused();
  await expect(page.getByText('2 of 3 filled in')).toBeVisible();

  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await longPressElement(page, 'Ship');
  await expect(getInput(page, 'System')).not.toBeInViewport();
  await tapControl(page, 'Save');
  await expect(page.getByText('System is required')).toBeInViewport();

  await getInput(page, 'System').tap();
  await tapControl(page, 'Use “Returns portal”');
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Undo')).toBeEnabled();

  await loadApp(page);
  await openScreen(page, 'Attributes', { projectId: 'project' });
  await tapControl(page, /^System/);
  await expect(page.getByText('3 of 3 filled in')).toBeVisible();
});

test('reorders attributes by dragging', async ({ page }) => {
  const getHandleCenter = async name =>
    getCenter(await getSettledBox(getControl(page, name)));
  await tapControl(page, 'Reorder Flow chart · Step');

  await dragBetween(
    page,
    await getHandleCenter('Move Owner, 1 of 5'),
    await getHandleCenter('Move Next review, 3 of 5'),
  );

  await expect(getControl(page, 'Move Owner, 3 of 5')).toBeVisible();
});
