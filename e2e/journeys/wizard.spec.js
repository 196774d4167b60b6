import { createTestBundle } from '../../test/helpers/bundles';
import {
  getControl,
  loadApp,
  openApp,
  openScreen,
  tapControl,
} from '../helpers/app';
import { dragBetween, getElement, getSettledBox } from '../helpers/canvas';
import { getCenter } from '../../src/diagram/geometry';
import { expect, test } from '../helpers/fixtures';

const MAX_TAP_COUNT = 30;

async function openWizard(page) {
  await openScreen(page, 'Editor', { diagramId: 'diagram' });
  await getControl(page, 'Capture steps').first().tap();
  await expect(getControl(page, 'Step', 'textbox')).toBeFocused();
}

/** Counts, in the page, the taps and Returns, and each time that the input loses the focus. */
function startCounting(page) {
  return getControl(page, 'Step', 'textbox').evaluateHandle(input => {
    // Opening the wizard took one tap.
    const counts = { tapCount: 1, blurCount: 0 };
    const countReturn = ({ key }) => key === 'Enter' && counts.tapCount++;
    window.addEventListener('touchstart', () => counts.tapCount++, true);
    window.addEventListener('keydown', countReturn, true);
    input.addEventListener('blur', () => counts.blurCount++);
    return counts;
  });
}

function readSettingsText(page) {
  return page.evaluate(async () => {
    const connection = await window.preview.getConnection();
    return JSON.stringify(await connection.query('SELECT * FROM settings', []));
  });
}

test.beforeEach(async ({ page }) => {
  const diagrams = [{ type: 'bpmnCollaboration' }];
  await openApp(page, { bundles: [createTestBundle({ diagrams })] });
  await openWizard(page);
});

test('captures 12 steps with three roles, two decisions and a loop', async ({
  page,
}) => {
  const counts = await startCounting(page);
  await tapControl(page, 'Add who does this step');
  await page.keyboard.type(
    'Sales\nTake the order\nCheck the order\nDetails missing?\nAsk the customer\n',
  );
  await tapControl(page, 'Go back to…');
  await tapControl(page, 'Check the order, Task, Sales');
  await page.keyboard.type('Confirm the order\n\n');
  await tapControl(page, 'Add who does this step');
  await page.keyboard.type(
    'Warehouse\nIn stock?\nPick the goods\n\nReorder\n\nPack\nShip\n',
  );
  await tapControl(page, 'Add who does this step');
  await page.keyboard.type('Finance\nSend the invoice\n');
  await tapControl(page, 'Sales');
  await page.keyboard.type('Close the order\n');
  await expect(getControl(page, 'Close the order, Task, Sales')).toBeInViewport(
    { ratio: 1 },
  );
  await expect(getControl(page, /^Move “/)).toHaveCount(12);
  expect((await counts.jsonValue()).blurCount).toBe(0);
  await tapControl(page, 'Finish');

  const { tapCount } = await counts.jsonValue();
  test
    .info()
    .annotations.push({ type: 'tapCount', description: `${tapCount}` });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(getElement(page, 'Take the order')).toBeInViewport();
  await tapControl(page, 'More');
  await tapControl(page, 'Check diagram');
  await expect(getControl(page, 'All in order', 'heading')).toBeVisible();
});

test('drags a step into a branch', async ({ page }) => {
  const getBox = name => getSettledBox(getControl(page, name));
  await page.keyboard.type('Ship\nPaid?\nPack\nWeigh\n');
  await dragBetween(
    page,
    getCenter(await getBox('Move “Ship”')),
    getCenter(await getBox('Move “Weigh”')),
  );

  await expect(getControl(page, /, (Task|Decision)$/)).toHaveText([
    /Paid/,
    /Pack/,
    /Weigh/,
    /Ship/,
  ]);
  expect((await getBox('Ship, Task')).x).toBe((await getBox('Pack, Task')).x);
});

test('scrolls to the end of a long pasted list, and restores it after a restart', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const lines = Array.from({ length: 80 }, (_, index) => `- Step ${index + 1}`);
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    lines.join('\n'),
  );
  await tapControl(page, 'Paste a list');
  await expect(getControl(page, 'Step 80, Task')).toBeInViewport();
  await expect.poll(() => readSettingsText(page)).toContain('Step 80');

  await loadApp(page);
  await openWizard(page);
  await expect(getControl(page, 'Step 80, Task')).toBeInViewport();
});
